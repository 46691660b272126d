import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Id } from '@bedside/clinical/fields';
import { ownCode } from '@bedside/clinical/labels';
import { isInfantOn, type Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import type { StayChange } from '../../feature.ts';
import { ACCESS_CHANGED, hintCareTeam, hintChart } from '../../feed/audiences.ts';
import { loadPatient } from './queries.ts';

export type PatientDetails = Pick<
  Patient,
  | 'externalId'
  | 'mrn'
  | 'name'
  | 'birthDate'
  | 'sex'
  | 'wristbandCode'
  | 'allergyStatus'
  | 'allergies'
  | 'motherId'
>;

export type Bed = Pick<Patient, 'unitId' | 'room'>;

export interface NewStay extends Bed {
  externalId: string | null;
  admittedAt: Instant;
}

export function generateBandCode(): string {
  return ownCode('band', randomUUID());
}

function isInfant({ birthDate }: Pick<Patient, 'birthDate'>, now: Instant): boolean {
  return isInfantOn(now.slice(0, 10), birthDate);
}

function hintPatient(ctx: Context, patient: Pick<Patient, 'id' | 'unitId'>): void {
  hintCareTeam(ctx, patient, WORKING_SET);
  hintChart(ctx, patient);
}

async function announce(
  ctx: Context,
  change: StayChange['change'],
  patientId: Id,
  fromUnitId: Id,
): Promise<Patient> {
  if (change !== 'admitted') {
    await ctx.db.insertInto('departures').values({ patientId, unitId: fromUnitId, at: ctx.now }).execute();
  }
  const patient = await loadPatient(ctx, patientId);
  for (const feature of ctx.services.features)
    await feature.onStayChange?.(ctx, { change, patient, fromUnitId });
  hintPatient(ctx, patient);
  hintPatient(ctx, { id: patientId, unitId: fromUnitId });
  ctx.hint(`patient:${patientId}`, ACCESS_CHANGED);
  return patient;
}

export async function admitPatient(
  ctx: Context,
  facilityId: Id,
  details: PatientDetails,
  stay: NewStay,
): Promise<Patient> {
  const [id, stayId] = [randomUUID(), randomUUID()];
  const lists = { allergies: JSON.stringify(details.allergies), retiredBands: '[]' };
  await ctx.db
    .insertInto('patients')
    .values({ ...details, ...lists, id, facilityId, stayId, isInfant: isInfant(details, ctx.now) })
    .execute();
  await ctx.db
    .insertInto('stays')
    .values({ ...stay, id: stayId, patientId: id, registeredAt: ctx.now })
    .execute();
  return announce(ctx, 'admitted', id, stay.unitId);
}

/** Opens a new stay for a patient who was discharged. */
export async function readmitPatient(ctx: Context, patient: Patient, stay: NewStay): Promise<Patient> {
  const stayId = randomUUID();
  await ctx.db
    .insertInto('stays')
    .values({ ...stay, id: stayId, patientId: patient.id, registeredAt: ctx.now })
    .execute();
  await ctx.db
    .updateTable('patients')
    .set({ stayId, isInfant: isInfant(patient, ctx.now), hospitalReadAt: null })
    .where('id', '=', patient.id)
    .execute();
  return announce(ctx, 'admitted', patient.id, stay.unitId);
}

/** Does nothing where nothing differs. A new wristband code retires the old one. */
export async function updatePatient(
  ctx: Context,
  patient: Patient,
  changes: Partial<PatientDetails>,
): Promise<Patient> {
  const changed = { ...patient, ...changes };
  if (isDeepStrictEqual(changed, patient)) return patient;
  changed.isInfant = isInfant(changed, ctx.now);
  if (changed.wristbandCode !== patient.wristbandCode) {
    changed.retiredBands = [...patient.retiredBands, { code: patient.wristbandCode, retiredAt: ctx.now }];
  }
  const lists = {
    allergies: JSON.stringify(changed.allergies),
    retiredBands: JSON.stringify(changed.retiredBands),
  };
  await ctx.db
    .updateTable('patients')
    .set({ ...changes, ...lists, isInfant: changed.isInfant })
    .where('id', '=', patient.id)
    .execute();
  hintPatient(ctx, patient);
  return changed;
}

/** Moves a patient to another room, on their own unit or another. */
export async function movePatient(ctx: Context, patient: Patient, { unitId, room }: Bed): Promise<Patient> {
  if (unitId === patient.unitId && room === patient.room) return patient;
  await ctx.db.updateTable('stays').set({ unitId, room }).where('id', '=', patient.stayId).execute();
  if (unitId !== patient.unitId) return announce(ctx, 'transferred', patient.id, patient.unitId);
  hintPatient(ctx, patient);
  return { ...patient, room };
}

export async function dischargePatient(
  ctx: Context,
  patient: Patient,
  dischargedAt: Instant = ctx.now,
): Promise<Patient> {
  if (patient.dischargedAt !== null) return patient;
  await ctx.db.updateTable('stays').set({ dischargedAt }).where('id', '=', patient.stayId).execute();
  return announce(ctx, 'discharged', patient.id, patient.unitId);
}
