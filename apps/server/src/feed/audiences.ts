import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { chartHint, formatRecordHint, type Hint, type RecordChange } from '@bedside/contract/feed';
import type { Context } from '../context.ts';

/** Whose phones get a hint. A patient's audience is the nurses assigned to them. */
export type Audience = `${'facility' | 'unit' | 'user' | 'patient'}:${Id}`;

/** Not passed on: it makes each node check again what the audience's sockets may hear, if anything. */
export const ACCESS_CHANGED: Hint = 'access-changed';

/** Tells everyone who may see the patient. */
export function hintCareTeam(ctx: Context, patient: Pick<Patient, 'id' | 'unitId'>, hint: Hint): void {
  ctx.hint(`unit:${patient.unitId}`, hint);
  ctx.hint(`patient:${patient.id}`, hint);
}

export function hintChart(ctx: Context, patient: Pick<Patient, 'id' | 'unitId'>): void {
  hintCareTeam(ctx, patient, chartHint(patient.id));
}

export function hintRecord(
  ctx: Context,
  patient: Pick<Patient, 'id' | 'unitId'>,
  { event, recordId }: Omit<RecordChange, 'patientId'>,
): void {
  hintCareTeam(ctx, patient, formatRecordHint({ event, patientId: patient.id, recordId }));
}
