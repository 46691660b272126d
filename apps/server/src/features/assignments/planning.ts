import { isSameShift, planProblem } from '@bedside/clinical/assignments';
import { isOutstanding, timetable } from '@bedside/clinical/medications';
import { addDays, nextShift, shiftAt, shiftOf } from '@bedside/clinical/time';
import {
  type getDosesDue,
  type saveShiftDraft,
  SHIFT_PLANS,
  type ShiftPlans,
  type UnitShift,
} from '@bedside/contract/assignments';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadCharts } from '../patients/charts.ts';
import { listAdmitted } from '../patients/queries.ts';
import { listStaff } from '../staff/queries.ts';
import { addAssignments, loadPlans, lockAssignments, replaceTeam } from './plans.ts';
import { publishShift } from './publish.ts';

type PlanChange = InputOf<typeof saveShiftDraft>;

export async function readShiftPlans(ctx: CallerContext, unitShift: UnitShift): Promise<ShiftPlans> {
  const { unitId, shiftDate, shift } = unitShift;
  const last = await ctx.db
    .selectFrom('shiftTeams')
    .select(['unitId', 'shiftDate', 'shift'])
    .where((team) => team.and({ unitId, published: true }))
    // "day" sorts before "night", as it comes before it.
    .where(sql<boolean>`(shift_date, shift) < (${shiftDate}, ${shift})`)
    .orderBy('shiftDate', 'desc')
    .orderBy('shift', 'desc')
    .limit(1)
    .executeTakeFirst();
  const [own, lastShift, yesterday] = await Promise.all([
    loadPlans(ctx, unitShift),
    last && loadPlans(ctx, last),
    loadPlans(ctx, { unitId, shift, shiftDate: addDays(shiftDate, -1) }),
  ]);
  return { ...own, lastShift: lastShift?.published, yesterday: yesterday.published };
}

export async function countDosesDue(
  ctx: CallerContext,
  unitShift: UnitShift,
): Promise<OutputOf<typeof getDosesDue>> {
  const { now, caller } = ctx;
  const { startsAt, endsAt } = shiftOf(unitShift, caller.facility);
  // What is overdue falls to the shift that is on.
  const fallsToShift = ({ dueAt }: { dueAt: string }): boolean =>
    dueAt < endsAt && (dueAt >= startsAt || now >= startsAt);
  const charts = await loadCharts(ctx, await listAdmitted(ctx, { unitIds: [unitShift.unitId] }));
  return {
    patients: charts.map((chart) => ({
      id: chart.patient.id,
      doses: timetable(chart, now, caller.facility.zone).filter(isOutstanding).filter(fallsToShift).length,
    })),
  };
}

async function checkChange(ctx: CallerContext, change: PlanChange): Promise<void> {
  const { facility } = ctx.caller;
  const { unitId, plan } = change;
  const current = shiftAt(ctx.now, facility);
  if (![current, nextShift(current, facility)].some((shift) => isSameShift(shift, change)))
    throw new Problem('refused', 'Only this shift and the next can be assigned.');

  await lockAssignments(ctx, unitId);
  const { draft, published } = await loadPlans(ctx, change);
  const latest = draft ?? published;
  if (latest && latest.version !== change.version) {
    throw new Problem(
      'conflict',
      `${latest.savedByName} changed these assignments first. Check them, then make your change again.`,
    );
  }

  const census = await listAdmitted(ctx, { unitIds: [unitId] });
  const staff = await listStaff(ctx, facility.id, [plan.chargeUserId, ...plan.nurseIds]);
  const problem = planProblem(plan, { id: unitId, census, staff });
  if (problem) throw new Problem('refused', problem);
}

export async function saveDraft(ctx: CallerContext, change: PlanChange): Promise<{ version: number }> {
  await checkChange(ctx, change);
  const { unitId, shiftDate, shift, plan } = change;
  const target = { unitId, shiftDate, shift, published: false };
  const version = await replaceTeam(ctx, target, plan, ctx.caller.userId);
  await addAssignments(ctx, target, plan.assignments);
  await audit(ctx, { action: 'draft-shift', unitId, detail: { shiftDate, shift } });
  ctx.hint(`unit:${unitId}`, SHIFT_PLANS);
  return { version };
}

export async function publishPlan(ctx: CallerContext, change: PlanChange): Promise<{ version: number }> {
  await checkChange(ctx, change);
  const { unitId, shiftDate, shift, plan } = change;
  const version = await publishShift(ctx, change, plan, ctx.caller.userId);
  await audit(ctx, { action: 'publish-shift', unitId, detail: { shiftDate, shift, plan } });
  return { version };
}
