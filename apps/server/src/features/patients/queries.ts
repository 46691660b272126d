import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { Day } from '@bedside/clinical/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import type { Tables } from '../../db/tables.ts';

/** Patients, each with their current or last stay. It checks no access. */
export function selectPatients({
  db,
}: Context): SelectQueryBuilder<Tables, 'patients' | 'stays' | 'units', Patient> {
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

export function findPatient(ctx: Context, facilityId: Id, patientId: Id): Promise<Patient | undefined> {
  return selectPatients(ctx)
    .where('patients.id', '=', patientId)
    .where('patients.facilityId', '=', facilityId)
    .executeTakeFirst();
}

/** For an id that came from the database, or that the access policy has passed. */
export function loadPatient(ctx: Context, patientId: Id): Promise<Patient> {
  return selectPatients(ctx).where('patients.id', '=', patientId).executeTakeFirstOrThrow();
}

/** Makes all changes to one patient's chart take turns, until the transaction ends. */
export async function lockPatient({ db }: Context, patientId: Id): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${patientId}, 0))`.execute(db);
}

/** The admitted patients who are on any of the units, or are any of the patients. */
export function listAdmitted(ctx: Context, scope: { unitIds: Id[]; patientIds?: Id[] }): Promise<Patient[]> {
  return selectPatients(ctx)
    .where('dischargedAt', 'is', null)
    .where((stay) =>
      stay.or([
        stay('stays.unitId', '=', anyOf(scope.unitIds)),
        stay('stays.patientId', '=', anyOf(scope.patientIds ?? [])),
      ]),
    )
    .orderBy('room')
    .orderBy('isInfant')
    .orderBy('patients.name')
    .execute();
}
