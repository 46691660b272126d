import { allowsManualChange, getPatientVersion, type ManualChange } from '@bedside/clinical/admissions';
import type { Patient } from '@bedside/clinical/patients';
import type * as contract from '@bedside/contract/admissions';
import type { InputOf } from '@bedside/contract/endpoint';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { recheckVitals } from '../alerts/recheck-vitals.ts';
import { audit, type AuditDetail } from '../audit/audit.ts';
import { listUnits } from '../facility/queries.ts';
import { loadPatient, lockPatient } from '../patients/queries.ts';
import { dischargePatient, generateBandCode, movePatient, updatePatient } from '../patients/stays.ts';
import { lockMrn, requirePastBirthDate } from './identity.ts';

async function lockForChange(
  ctx: CallerContext,
  { patientId, version }: contract.VersionedPatient,
  change: ManualChange,
): Promise<Patient> {
  await lockPatient(ctx, patientId);
  const patient = await loadPatient(ctx, patientId);
  if (patient.dischargedAt !== null) throw new Problem('conflict', 'This patient has been discharged.');
  if (!allowsManualChange(patient, change))
    throw new Problem('refused', "Change this in the hospital's record.");
  if (getPatientVersion(patient) !== version) {
    throw new Problem('conflict', 'Someone changed this patient since you opened the screen. Open it again.');
  }
  return patient;
}

function auditChange(
  ctx: CallerContext,
  action: string,
  patient: Patient,
  detail: AuditDetail,
): Promise<void> {
  return audit(ctx, { action, patientId: patient.id, unitId: patient.unitId, detail });
}

export async function handleEdit(
  ctx: CallerContext,
  input: InputOf<typeof contract.editPatient>,
): Promise<void> {
  requirePastBirthDate(ctx, input.details);
  // An admission takes these two locks in the same order.
  const mrnHolder = await lockMrn(ctx, input.details.mrn);
  const patient = await lockForChange(ctx, input, 'details');
  if (input.details.mrn !== patient.mrn && mrnHolder && mrnHolder.id !== patient.id) {
    throw new Problem('conflict', 'Another patient has this MRN.', 'details.mrn');
  }
  await updatePatient(ctx, patient, input.details);
  if (input.details.birthDate !== patient.birthDate)
    await recheckVitals(ctx, ctx.caller.facility.id, patient);
  const { mrn, name, birthDate, sex, allergyStatus, allergies } = patient;
  await auditChange(ctx, 'edit-patient', patient, {
    previous: { mrn, name, birthDate, sex, allergyStatus, allergies },
  });
}

export async function handleTransfer(
  ctx: CallerContext,
  input: InputOf<typeof contract.transferPatient>,
): Promise<void> {
  const { targetUnitId, room } = input;
  const units = await listUnits(ctx, ctx.caller.facility.id);
  if (!units.some(({ id }) => id === targetUnitId))
    throw new Problem('not-found', 'This facility has no such unit.');
  const patient = await lockForChange(ctx, input, 'transfer');
  if (targetUnitId === patient.unitId && room === patient.room) {
    throw new Problem('invalid', 'The patient is already in that room.');
  }
  await movePatient(ctx, patient, { unitId: targetUnitId, room });
  await auditChange(ctx, 'transfer-patient', patient, {
    targetUnitId,
    room,
    previous: { room: patient.room },
  });
}

export async function handleDischarge(ctx: CallerContext, input: contract.VersionedPatient): Promise<void> {
  const patient = await lockForChange(ctx, input, 'discharge');
  await dischargePatient(ctx, patient);
  await auditChange(ctx, 'discharge-patient', patient, {});
}

export async function handleBandReplacement(
  ctx: CallerContext,
  input: InputOf<typeof contract.replaceBand>,
): Promise<void> {
  const patient = await lockForChange(ctx, input, 'band');
  await updatePatient(ctx, patient, { wristbandCode: generateBandCode() });
  await auditChange(ctx, 'replace-band', patient, { reason: input.reason });
}
