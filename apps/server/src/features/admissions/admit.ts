import { type EnteredDetails, mergeReadmissionDetails } from '@bedside/clinical/admissions';
import type { Id } from '@bedside/clinical/fields';
import { plainCode } from '@bedside/clinical/identification';
import type { Patient } from '@bedside/clinical/patients';
import type * as contract from '@bedside/contract/admissions';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import { sql } from 'kysely';
import { maySeePatient } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadPatient, lockPatient, selectPatients } from '../patients/queries.ts';
import { admitPatient, generateBandCode, readmitPatient, updatePatient } from '../patients/stays.ts';
import { lockMrn, requirePastBirthDate } from './identity.ts';

async function requireManualAdmission({ db, caller }: CallerContext, unitId: Id): Promise<void> {
  if (!caller.facility.hasHospitalLink) return;
  const unit = await db
    .selectFrom('units')
    .select('downtimeSince')
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow();
  if (unit.downtimeSince === null) {
    throw new Problem(
      'refused',
      "Admit this patient in the hospital's record. Admit by hand only in downtime.",
    );
  }
}

/** A retired code stays reserved during its wearer's stay, because the old band may still be on a wrist. */
async function requireUnusedBandCode(
  ctx: CallerContext,
  code: string,
  wearerId: Id | undefined,
): Promise<void> {
  const isRetiredCode = sql<boolean>`discharged_at is null and retired_bands @> ${JSON.stringify([{ code }])}::jsonb`;
  const patients = selectPatients(ctx).where('patients.facilityId', '=', ctx.caller.facility.id);
  const holders = await patients
    .where('wristbandCode', '=', code)
    .unionAll(patients.where(isRetiredCode))
    .execute();
  if (holders.some(({ id }) => id !== wearerId)) {
    throw new Problem(
      'conflict',
      "That wristband code is another patient's. Leave it empty to print a new band.",
      'bandCode',
    );
  }
}

/** Returns the discharged patient whom `details` identify, if there is one. */
async function lockReturningPatient(
  ctx: CallerContext,
  details: EnteredDetails,
): Promise<Patient | undefined> {
  const holder = await lockMrn(ctx, details.mrn);
  if (!holder) return undefined;
  await lockPatient(ctx, holder.id);
  const patient = await loadPatient(ctx, holder.id);
  if (patient.dischargedAt === null) {
    const location = (await maySeePatient(ctx, patient))
      ? `: ${patient.name}, room ${patient.room}`
      : ' on another unit';
    throw new Problem('conflict', `A patient with this MRN is already admitted${location}.`, 'details.mrn');
  }
  if (patient.birthDate !== null && patient.birthDate !== details.birthDate) {
    throw new Problem(
      'conflict',
      'This MRN belongs to an earlier patient with another birth date. Check both.',
      'details.mrn',
    );
  }
  return patient;
}

export async function handleAdmission(
  ctx: CallerContext,
  { unitId, room, details, bandCode, confirmedPatientId }: InputOf<typeof contract.admitPatient>,
): Promise<OutputOf<typeof contract.admitPatient>> {
  await requireManualAdmission(ctx, unitId);
  requirePastBirthDate(ctx, details);
  const returning = await lockReturningPatient(ctx, details);
  const wristbandCode = plainCode(bandCode) || generateBandCode();
  await requireUnusedBandCode(ctx, wristbandCode, returning?.id);
  const stay = { unitId, room, externalId: null, admittedAt: ctx.now };

  if (!returning) {
    const identity = { ...details, wristbandCode, externalId: null, motherId: null };
    const patient = await admitPatient(ctx, ctx.caller.facility.id, identity, stay);
    await audit(ctx, { action: 'admit-patient', patientId: patient.id, unitId, detail: { room } });
    return { status: 'admitted', patient };
  }
  if (returning.id !== confirmedPatientId) return { status: 'confirm-readmission', patient: returning };

  const changes = { ...mergeReadmissionDetails(returning, details), wristbandCode };
  const patient = await readmitPatient(ctx, await updatePatient(ctx, returning, changes), stay);
  const detail = { room, previous: { name: returning.name, sex: returning.sex } };
  await audit(ctx, { action: 'readmit-patient', patientId: patient.id, unitId, detail });
  return { status: 'admitted', patient };
}
