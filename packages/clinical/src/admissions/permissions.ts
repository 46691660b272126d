import { isOwnCode } from '../labels/index.ts';
import type { Patient } from '../patients/index.ts';

export type ManualChange = 'details' | 'transfer' | 'discharge' | 'band';

/**
 * The hospital is the source of truth for its patients, and its next read would undo a manual change.
 * They can be moved and discharged here only in downtime, and only a band code generated here can be replaced.
 */
export function allowsManualChange(patient: Patient, change: ManualChange): boolean {
  if (patient.dischargedAt !== null) return false;
  if (patient.externalId === null) return true;
  if (change === 'details') return false;
  return change === 'band' ? isOwnCode('band', patient.wristbandCode) : patient.downtimeSince !== null;
}
