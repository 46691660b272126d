import { handoffBefore, shiftsInReach, type ShiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';

/** Published assignments of these shifts, those that have been ended among them. */
export function publishedIn(
  { db }: Context,
  { ended, current, coming }: Partial<ShiftsInReach>,
): SelectQueryBuilder<Tables, 'assignments', object> {
  const shifts = [ended, current, coming].flatMap((shift) => shift ?? []);
  return db
    .selectFrom('assignments')
    .where('published', '=', true)
    .where((row) => row.or(shifts.map(({ shiftDate, shift }) => row.and({ shiftDate, shift }))));
}

/** The nurse, and whoever they were covering for at some time between the two instants. */
function selfOrCovered(userId: Id, from: Instant, to: Instant): RawBuilder<Id> {
  return sql`any(${userId}::uuid || array(
    select user_id from break_covers
    where cover_user_id = ${userId} and ends_at > ${from} and accepted_at <= ${to}))`;
}

/** The caller's patients now: their own, those of a handoff, and those they have during a colleague's break. */
export async function assignedPatientIds(ctx: CallerContext): Promise<Id[]> {
  const { caller, now } = ctx;
  const rows = await publishedIn(ctx, shiftsInReach(now, caller.facility))
    .innerJoin('stays', 'stays.patientId', 'assignments.patientId')
    .select('assignments.patientId')
    .distinct()
    .where('userId', '=', selfOrCovered(caller.userId, now, now))
    .where('endedAt', 'is', null)
    .whereRef('stays.unitId', '=', 'assignments.unitId')
    .where('dischargedAt', 'is', null)
    .execute();
  return rows.map(({ patientId }) => patientId);
}

/** A nurse who loses a patient has as long to finish charting as one whose shift ends. */
export async function wasAssigned(ctx: CallerContext, patientId: Id, at: Instant): Promise<boolean> {
  const since = handoffBefore(at);
  const assignment = await publishedIn(ctx, shiftsInReach(at, ctx.caller.facility))
    .select('id')
    .where('patientId', '=', patientId)
    .where('userId', '=', selfOrCovered(ctx.caller.userId, since, at))
    .where((row) => row.or([row('endedAt', 'is', null), row('endedAt', '>', since)]))
    .executeTakeFirst();
  return assignment !== undefined;
}
