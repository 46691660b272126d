import type { Facility } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { earliest, type Instant } from '@bedside/clinical/time';
import type { LinkSettings } from '@bedside/contract/hospital-link';
import type { Encounter } from '@medplum/fhirtypes';
import type { Context } from '../../context.ts';
import { recheckVitals } from '../../features/alerts/recheck-vitals.ts';
import { auditAs } from '../../features/audit/audit.ts';
import { loadPatient, lockPatient, selectPatients } from '../../features/patients/queries.ts';
import {
  admitPatient,
  type Bed,
  dischargePatient,
  generateBandCode,
  movePatient,
  readmitPatient,
  updatePatient,
} from '../../features/patients/stays.ts';
import { backfillDeliveries } from '../../features/records/backfill.ts';
import { HospitalFailure } from '../client/failure.ts';
import type { Stored } from '../client/fhir-client.ts';
import { identifierIn } from '../identifiers.ts';
import { readInstant } from '../read-instant.ts';
import { type Demographics, readDemographics } from './demographics.ts';
import { carryAllergies, encounterIdOf, lockKnown } from './known-patients.ts';
import { isOpen, type Whereabouts } from './whereabouts.ts';

/** What the hospital says of who and where one patient is. */
export interface Sighting extends Whereabouts {
  facility: Facility;
  settings: LinkSettings;
  person: Stored<'Patient'>;
}

/** A patient admitted by hand, as in downtime, becomes the hospital's when both MRN and birth date agree. */
async function adopt(
  ctx: Context,
  { facility, person }: Sighting,
  who: Demographics,
): Promise<Patient | undefined> {
  const [match, another] = await selectPatients(ctx)
    .where('patients.facilityId', '=', facility.id)
    .where('patients.externalId', 'is', null)
    .where('mrn', '=', who.mrn)
    .where('birthDate', '=', who.birthDate)
    .execute();
  if (!match || another) return undefined;
  await lockPatient(ctx, match.id);
  const patient = await loadPatient(ctx, match.id);
  await carryAllergies(ctx, patient, patient.allergies);
  await backfillDeliveries(ctx, patient);
  const actor = { facilityId: facility.id, userId: null };
  await auditAs(ctx, actor, { action: 'link-patient', patientId: patient.id, unitId: patient.unitId });
  return updatePatient(ctx, patient, { externalId: person.id });
}

/** A new address can lead to another system, where the same id is a stranger's. */
function requireSamePerson(known: Patient, { mrn, name, birthDate }: Demographics): void {
  if (known.mrn === mrn || known.name === name || known.birthDate === birthDate) return;
  const message =
    "The hospital's id for a patient now has another name, MRN and birth date. Check the address.";
  throw new HospitalFailure('other-person', message);
}

/** An old stay gives up a code that the hospital has reused. Two admitted patients never share one. */
async function freeBand(
  ctx: Context,
  facilityId: Id,
  code: string,
  wearer: Patient | undefined,
): Promise<void> {
  if (wearer?.wristbandCode === code) return;
  const other = await selectPatients(ctx)
    .where('patients.facilityId', '=', facilityId)
    .where('wristbandCode', '=', code)
    .executeTakeFirst();
  if (other?.dischargedAt === null) {
    throw new HospitalFailure(
      'shared-band',
      'Two admitted patients have the same wristband code at the hospital.',
    );
  }
  if (other) await updatePatient(ctx, other, { wristbandCode: generateBandCode() });
}

function pastInstant({ now }: Context, { facility }: Sighting, dateTime: string | undefined): Instant {
  return earliest(now, readInstant(dateTime, facility.zone.name) ?? now);
}

async function putInBed(
  ctx: Context,
  sighting: Sighting,
  { encounter, bed }: { encounter: Encounter; bed: Bed },
  known: Patient | undefined,
): Promise<Patient> {
  const { facility, settings, person, former } = sighting;
  const who = readDemographics(person, settings.mrnSystem);
  let patient = known ?? (await adopt(ctx, sighting, who));
  const band = identifierIn(encounter, settings.bandSystem) ?? identifierIn(person, settings.bandSystem);
  if (band) await freeBand(ctx, facility.id, band, patient);
  const admittedAt = pastInstant(ctx, sighting, encounter.period?.start);
  const stay = { ...bed, externalId: encounter.id ?? null, admittedAt };

  if (!patient) {
    const identity = {
      ...who,
      externalId: person.id,
      wristbandCode: band ?? generateBandCode(),
      motherId: null,
    };
    return admitPatient(
      ctx,
      facility.id,
      { ...identity, allergyStatus: 'not-assessed', allergies: [] },
      stay,
    );
  }

  const formerId = await encounterIdOf(ctx, patient);
  const isNewVisit = formerId !== stay.externalId;
  if (isNewVisit && former && !isOpen(former)) {
    patient = await dischargePatient(ctx, patient, pastInstant(ctx, sighting, former.period?.end));
  }
  const isReadmission = patient.dischargedAt !== null;
  const wristbandCode = band ?? (isReadmission && isNewVisit ? generateBandCode() : patient.wristbandCode);
  const previousPatient = patient;
  patient = await updatePatient(ctx, patient, { ...who, wristbandCode });
  if (who.birthDate !== previousPatient.birthDate) await recheckVitals(ctx, facility.id, previousPatient);
  if (isReadmission) {
    await ctx.db.deleteFrom('patientMerges').where('mergedId', '=', patient.id).execute();
    return readmitPatient(ctx, patient, isNewVisit ? stay : { ...stay, admittedAt: ctx.now });
  }
  if (isNewVisit) {
    await ctx.db
      .updateTable('stays')
      .set({ externalId: stay.externalId })
      .where('id', '=', patient.stayId)
      .execute();
  }
  return movePatient(ctx, patient, bed);
}

/** Admits, moves, discharges or readmits. It gives the patient if they are now on one of our units. */
export async function storeStay(ctx: Context, sighting: Sighting): Promise<Patient | undefined> {
  const { facility, settings, person, stay, former } = sighting;
  const known = await lockKnown(ctx, facility.id, person.id);
  // While their Encounter is theirs, all three may change: an unidentified patient has been named.
  if (known && !former) requireSamePerson(known, readDemographics(person, settings.mrnSystem));
  if (stay) return putInBed(ctx, sighting, stay, known);
  if (known) await dischargePatient(ctx, known, pastInstant(ctx, sighting, former?.period?.end));
  return undefined;
}
