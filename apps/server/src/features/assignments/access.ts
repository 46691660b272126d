import type { Id } from '@bedside/clinical/fields';
import { type Instant, shiftAt } from '@bedside/clinical/time';
import type { SelectQueryBuilder } from 'kysely';
import type { CallerContext } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';

function publishedFor(
  { db, caller }: CallerContext,
  at: Instant,
): SelectQueryBuilder<Tables, 'assignments', { patientId: Id }> {
  const { shiftDate, shift } = shiftAt(at, caller.facility);
  return db
    .selectFrom('assignments')
    .select('assignments.patientId')
    .where((assignment) => assignment.and({ userId: caller.userId, shiftDate, shift, published: true }));
}

/** The caller's patients now. An assignment ends when its patient leaves the unit. */
export async function assignedPatientIds(ctx: CallerContext): Promise<Id[]> {
  const rows = await publishedFor(ctx, ctx.now)
    .innerJoin('stays', 'stays.patientId', 'assignments.patientId')
    .whereRef('stays.unitId', '=', 'assignments.unitId')
    .where('dischargedAt', 'is', null)
    .execute();
  return rows.map(({ patientId }) => patientId);
}

export async function wasAssigned(ctx: CallerContext, patientId: Id, at: Instant): Promise<boolean> {
  return (await publishedFor(ctx, at).where('patientId', '=', patientId).executeTakeFirst()) !== undefined;
}
