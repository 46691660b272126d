import { handoffBefore, shiftsInReach, type ShiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { Day, Instant } from '@bedside/clinical/time';
import { isExpression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import {
  hideFromPlanner,
  type Placeholders,
  prepareQuery,
  type ValueOrPlaceholder,
} from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

/** Parallel lists, so that a query has the same text for any number of shifts. */
export interface ShiftLists {
  shiftDates: Day[];
  shiftNames: string[];
}

type AssignmentQuery = SelectQueryBuilder<Tables, 'assignments', object>;

export function toShiftLists({ ended, current, coming }: Partial<ShiftsInReach>): ShiftLists {
  const shifts = [ended, current, coming].flatMap((shift) => shift ?? []);
  return {
    shiftDates: shifts.map(({ shiftDate }) => shiftDate),
    shiftNames: shifts.map(({ shift }) => shift),
  };
}

/** `publishedIn` for a prepared query. */
export function selectPublished(
  db: Context['db'],
  { shiftDates, shiftNames }: ShiftLists | Placeholders<ShiftLists>,
): AssignmentQuery {
  const dates = isExpression(shiftDates) ? hideFromPlanner(shiftDates, 'date[]') : shiftDates;
  const names = isExpression(shiftNames) ? hideFromPlanner(shiftNames, 'text[]') : shiftNames;
  // The second condition implies the first, but only the first can use an index.
  return db
    .selectFrom('assignments')
    .where('published', '=', sql.lit(true))
    .where('shiftDate', '=', sql<Day>`any(${dates}::date[])`)
    .where(
      sql<boolean>`((shift_date, shift) in (select * from unnest(${dates}::date[], ${names}::text[]))) is true`,
    );
}

/** Published assignments of these shifts, those that have been ended among them. */
export function publishedIn({ db }: Context, shifts: Partial<ShiftsInReach>): AssignmentQuery {
  return selectPublished(db, toShiftLists(shifts));
}

/** The nurse, and whoever they were covering for at some time between the two instants. */
function selfOrCovered(
  userId: ValueOrPlaceholder<Id>,
  from: ValueOrPlaceholder<Instant>,
  to: ValueOrPlaceholder<Instant>,
): RawBuilder<Id> {
  return sql`any(${userId}::uuid || array(
    select user_id from break_covers
    where cover_user_id = ${userId} and ends_at > ${from} and accepted_at <= ${to}))`;
}

const currentUnitId = sql<Id>`(
  select unit_id from stays where patient_id = assignments.patient_id and discharged_at is null)`;

const selectAssignedPatients = prepareQuery(
  (db, { userId, now, ...shifts }: Placeholders<ShiftLists & { userId: Id; now: Instant }>) =>
    selectPublished(db, shifts)
      .select('assignments.patientId')
      .distinct()
      .where('userId', '=', selfOrCovered(userId, now, now))
      .where('endedAt', 'is', null)
      .where('unitId', '=', currentUnitId),
);

/** The caller's patients now: their own, those of a handoff, and those they have during a colleague's break. */
export async function assignedPatientIds(ctx: CallerContext): Promise<Id[]> {
  const { caller, now } = ctx;
  const shifts = toShiftLists(shiftsInReach(now, caller.facility));
  const rows = await selectAssignedPatients(ctx, { ...shifts, userId: caller.userId, now });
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
