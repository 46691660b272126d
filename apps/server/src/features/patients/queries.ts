import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { Day } from '@bedside/clinical/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

/** Patients, each with their current or last stay. It checks no access. */
export function selectPatients({
  db,
}: Pick<Context, 'db'>): SelectQueryBuilder<Tables, 'patients' | 'stays' | 'units', Patient> {
  return db
    .selectFrom('patients')
    .innerJoin('stays', 'stays.id', 'patients.stayId')
    .innerJoin('units', 'units.id', 'stays.unitId')
    .select([
      'patients.id',
      'patients.externalId',
      'mrn',
      'patients.name',
      'birthDate',
      'sex',
      'isInfant',
      'motherId',
    ])
    .select([
      'wristbandCode',
      'retiredBands',
      'allergyStatus',
      'allergies',
      'hospitalReadAt',
      'downtimeSince',
    ])
    .select(['patients.stayId', 'stays.unitId', 'room', 'admittedAt', 'registeredAt', 'dischargedAt'])
    .select(
      sql<Day | null>`(select max(birth_date) from patients baby where baby.mother_id = patients.id)`.as(
        'gaveBirthOn',
      ),
    );
}

const selectFacilityPatient = prepareQuery(
  (db, { facilityId, patientId }: Placeholders<{ facilityId: Id; patientId: Id }>) =>
    selectPatients({ db }).where('patients.id', '=', patientId).where('patients.facilityId', '=', facilityId),
);

export async function findPatient(ctx: Context, facilityId: Id, patientId: Id): Promise<Patient | undefined> {
  const [patient] = await selectFacilityPatient(ctx, { facilityId, patientId });
  return patient;
}

export const selectPatientUnit = prepareQuery(
  (db, { facilityId, patientId }: Placeholders<{ facilityId: Id; patientId: Id }>) =>
    db
      .selectFrom('patients')
      .innerJoin('stays', 'stays.id', 'patients.stayId')
      .select(['patients.id', 'unitId'])
      .where('patients.id', '=', patientId)
      .where('facilityId', '=', facilityId),
);

const selectPatient = prepareQuery((db, { patientId }: Placeholders<{ patientId: Id }>) =>
  selectPatients({ db }).where('patients.id', '=', patientId),
);

/** For an id that came from the database, or that the access policy has passed. */
export async function loadPatient(ctx: Context, patientId: Id): Promise<Patient> {
  const [patient] = await selectPatient(ctx, { patientId });
  if (!patient) throw new Error('No patient has this patientId');
  return patient;
}

const acquireLock = prepareQuery((db, { patientId }: Placeholders<{ patientId: Id }>) =>
  db.selectNoFrom(sql`pg_advisory_xact_lock(hashtextextended(${patientId}, 0))`.as('lock')),
);

/** Makes all changes to one patient's chart take turns, until the transaction ends. */
export async function lockPatient(ctx: Context, patientId: Id): Promise<void> {
  await acquireLock(ctx, { patientId });
}

const selectAdmitted = prepareQuery(
  (db, { unitIds, patientIds }: Placeholders<{ unitIds: Id[]; patientIds: Id[] }>) =>
    selectPatients({ db })
      .where('dischargedAt', 'is', null)
      .where((stay) =>
        stay.or([stay('stays.unitId', '=', anyOf(unitIds)), stay('stays.patientId', '=', anyOf(patientIds))]),
      )
      .orderBy('room')
      .orderBy('isInfant')
      .orderBy('patients.name'),
);

/** The admitted patients who are on any of the units, or are any of the patients. */
export function listAdmitted(
  ctx: Context,
  { unitIds, patientIds = [] }: { unitIds: Id[]; patientIds?: Id[] },
): Promise<Patient[]> {
  return selectAdmitted(ctx, { unitIds, patientIds });
}
