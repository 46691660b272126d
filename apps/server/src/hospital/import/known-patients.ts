import type { Id } from '@bedside/clinical/fields';
import type { Allergy, Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import type { Context } from '../../context.ts';
import { lockPatient, selectPatients } from '../../features/patients/queries.ts';
import { hintChart } from '../../feed/audiences.ts';

export function findKnown(ctx: Context, facilityId: Id, externalId: string): Promise<Patient | undefined> {
  return selectPatients(ctx)
    .where('patients.facilityId', '=', facilityId)
    .where('patients.externalId', '=', externalId)
    .executeTakeFirst();
}

/** The hospital's id is locked too, so that a patient who is new to us is admitted once. */
export async function lockKnown(
  ctx: Context,
  facilityId: Id,
  externalId: string,
): Promise<Patient | undefined> {
  await lockPatient(ctx, `${facilityId}/${externalId}`);
  const patient = await findKnown(ctx, facilityId, externalId);
  if (!patient) return undefined;
  await lockPatient(ctx, patient.id);
  return findKnown(ctx, facilityId, externalId);
}

export async function encounterIdOf({ db }: Context, { stayId }: Patient): Promise<string | null> {
  const stay = await db
    .selectFrom('stays')
    .select('externalId')
    .where('id', '=', stayId)
    .executeTakeFirstOrThrow();
  return stay.externalId;
}

/** Keeps these on the patient's list for the rest of the stay, whatever the hospital's says. */
export async function carryAllergies(
  { db }: Context,
  { stayId }: Patient,
  allergies: Allergy[],
): Promise<void> {
  if (allergies.length === 0) return;
  await db
    .insertInto('carriedAllergies')
    .values(allergies.map((allergy) => ({ stayId, allergy: JSON.stringify(allergy) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function carriedAllergies({ db }: Context, { stayId }: Patient): Promise<Allergy[]> {
  const rows = await db
    .selectFrom('carriedAllergies')
    .select('allergy')
    .where('stayId', '=', stayId)
    .orderBy('allergy')
    .execute();
  return rows.map(({ allergy }) => allergy);
}

/** Null blocks the patient's doses until a complete read. */
export async function setHospitalReadAt(
  ctx: Context,
  patient: Patient,
  hospitalReadAt: Instant | null,
): Promise<void> {
  await ctx.db.updateTable('patients').set({ hospitalReadAt }).where('id', '=', patient.id).execute();
  hintChart(ctx, patient);
}
