import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { type Finding, rightOf } from '@bedside/clinical/medications';
import { useAuditTrail } from '../../patients/identification';

/** Audits something that was stopped before it reached the patient. */
export function useNearMiss(patientId: Id): (finding: Finding, scan: Scan, orderId?: Id) => void {
  const audit = useAuditTrail();
  return (finding, scan, orderId) => {
    const right = rightOf(finding);
    const check =
      finding.code === 'allergy' ? 'allergy' : right === 'patient' || right === 'drug' ? right : 'dose';
    audit({ kind: 'mismatch', patientId, body: { check, cause: finding.code, scan, orderId } });
  };
}
