import { type ChartRecord, currentRecords } from '../records/index.ts';
import type { Allergy, Patient } from './patient.ts';

export interface AllergyList {
  status: Patient['allergyStatus'];
  allergies: Allergy[];
}

/** The hospital's allergies together with those that nurses added at the bedside. */
export function allergyList(patient: Patient, records: readonly ChartRecord[]): AllergyList {
  const added = currentRecords(records, 'allergy').map((record) => record.body);
  const allergies = [...patient.allergies, ...added];
  return { status: allergies.length > 0 ? 'listed' : patient.allergyStatus, allergies };
}
