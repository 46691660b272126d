import { notAmong, type Plan } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { TEAM, type UnitShift } from '@bedside/contract/assignments';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';
import { addAssignments, keyOf, loadPlans, lockAssignments, replaceTeam } from './plans.ts';

/** Tells nurses that they have gained or lost patients. */
export function hintNurses(ctx: Context, userIds: Iterable<Id>): void {
  for (const userId of new Set(userIds)) {
    for (const hint of [ACCESS_CHANGED, WORKING_SET, TEAM]) ctx.hint(`user:${userId}`, hint);
  }
}

/** Makes a plan the one that nurses see, and returns its version. Unchanged assignments keep their handoff. */
export async function publishShift(ctx: Context, unitShift: UnitShift, plan: Plan, by: Id): Promise<number> {
  await lockAssignments(ctx, unitShift.unitId);
  const before = (await loadPlans(ctx, unitShift)).published?.assignments ?? [];
  const [lost, gained] = [notAmong(before, plan.assignments), notAmong(plan.assignments, before)];
  const target = { ...keyOf(unitShift), published: true };

  const version = await replaceTeam(ctx, target, plan, by);
  await ctx.db
    .updateTable('assignments')
    .set({ endedAt: ctx.now })
    .where((row) => row.and({ ...target, endedAt: null }))
    .where('patientId', '=', anyOf(lost.map(({ patientId }) => patientId)))
    .execute();
  await addAssignments(ctx, target, gained);

  const changed = [...lost, ...gained].map(({ userId }) => userId);
  const covers = await ctx.db
    .selectFrom('breakCovers')
    .select('coverUserId')
    .where('userId', '=', anyOf(changed))
    .where('endsAt', '>', ctx.now)
    .execute();
  hintNurses(ctx, [...changed, ...covers.map(({ coverUserId }) => coverUserId)]);
  ctx.hint(`unit:${unitShift.unitId}`, TEAM);
  return version;
}
