import type { FactKind } from './fact.ts';

const auditOnlyKinds: FactKind[] = ['chart-view', 'chart-print', 'identification', 'mismatch', 'unlock'];

/** True for kinds that the app records for the audit trail. They appear in no chart and no outbox. */
export function isAuditOnly(kind: FactKind): boolean {
  return auditOnlyKinds.includes(kind);
}
