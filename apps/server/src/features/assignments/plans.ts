import type { Assignments, Plan } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { SavedPlan, UnitShift } from '@bedside/contract/assignments';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';

/** Only the columns that name a shift, since a `Shift` also carries its times. */
export function keyOf({ unitId, shiftDate, shift }: UnitShift): UnitShift {
  return { unitId, shiftDate, shift };
}

/** Makes changes to the assignments of a unit, or a facility, take turns, until the transaction ends. */
export async function lockAssignments({ db }: Context, placeId: Id): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`assignments/${placeId}`}, 0))`.execute(db);
}

const assignmentsOfTeam = sql<Assignments>`(
  select coalesce(json_agg(json_build_object('patientId', patient_id, 'userId', user_id)), '[]')
  from assignments a
  where (a.unit_id, a.shift_date, a.shift, a.published)
      = (shift_teams.unit_id, shift_teams.shift_date, shift_teams.shift, shift_teams.published)
    and a.ended_at is null)`.as('assignments');

/** One statement, so that a plan and its version always belong together. */
export async function loadPlans(
  { db }: Context,
  unitShift: UnitShift,
): Promise<{ draft?: SavedPlan; published?: SavedPlan }> {
  const rows = await db
    .selectFrom('shiftTeams')
    .innerJoin('users', 'users.id', 'savedBy')
    .select(['published', 'chargeUserId', 'nurseIds', assignmentsOfTeam])
    .select(['shiftTeams.version', 'displayName as savedByName', 'savedAt'])
    .where((team) => team.and(keyOf(unitShift)))
    .execute();
  return { draft: rows.find((row) => !row.published), published: rows.find((row) => row.published) };
}

/** Stores who works a shift, under its next version. Any draft goes, since this replaces it. */
export async function replaceTeam(
  { db, now }: Context,
  target: UnitShift & { published: boolean },
  { chargeUserId, nurseIds }: Plan,
  savedBy: Id,
): Promise<number> {
  const key = keyOf(target);
  const { published } = target;
  const last = await db
    .selectFrom('shiftTeams')
    .select('version')
    .where((team) => team.and(key))
    .orderBy('version', 'desc')
    .executeTakeFirst();
  const version = (last?.version ?? 0) + 1;
  await db
    .deleteFrom('assignments')
    .where((row) => row.and({ ...key, published: false, endedAt: null }))
    .execute();
  await db
    .deleteFrom('shiftTeams')
    .where((team) => team.and(key))
    .where('published', 'in', [false, published])
    .execute();
  await db
    .insertInto('shiftTeams')
    .values({ ...key, published, chargeUserId, nurseIds, version, savedBy, savedAt: now })
    .execute();
  return version;
}

export async function addAssignments(
  { db }: Context,
  target: UnitShift & { published: boolean },
  assignments: Assignments,
): Promise<void> {
  if (assignments.length === 0) return;
  const shared = { ...keyOf(target), published: target.published };
  await db
    .insertInto('assignments')
    .values(assignments.map(({ patientId, userId }) => ({ ...shared, patientId, userId })))
    .execute();
}
