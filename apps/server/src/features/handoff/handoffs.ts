import { shiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import { handoffFor } from '@bedside/clinical/handoff';
import { nextShift, wallClock } from '@bedside/clinical/time';
import { TEAM } from '@bedside/contract/assignments';
import type { InputOf } from '@bedside/contract/endpoint';
import type { acceptHandoff, Handoff } from '@bedside/contract/handoff';
import type { CallerContext } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { hintCareTeam } from '../../feed/audiences.ts';
import { Problem } from '../../problem.ts';
import { selectPublished, type ShiftLists, toShiftLists } from '../assignments/access.ts';
import { person } from '../assignments/people.ts';
import { lockAssignments } from '../assignments/plans.ts';
import { audit } from '../audit/audit.ts';
import { loadPatient } from '../patients/queries.ts';

/** Every nurse's assignments to the patients whom `userId` has in any of the shifts. */
const selectSharedDuties = prepareQuery(
  (db, { userId, ...shifts }: Placeholders<ShiftLists & { userId: Id }>) => {
    const published = selectPublished(db, shifts);
    return published
      .innerJoin('stays', 'stays.patientId', 'assignments.patientId')
      .select([
        'assignments.id',
        'assignments.patientId',
        'userId',
        'shiftDate',
        'shift',
        'acceptedAt',
        'endedAt',
      ])
      .select(person('assignments.userId').as('nurse'))
      .where('assignments.patientId', 'in', published.select('patientId').where('userId', '=', userId))
      .whereRef('stays.unitId', '=', 'assignments.unitId')
      .where('dischargedAt', 'is', null)
      .orderBy('endedAt');
  },
);

export async function listHandoffs(ctx: CallerContext): Promise<Handoff[]> {
  const { userId, facility } = ctx.caller;
  const shifts = shiftsInReach(ctx.now, facility);
  const shiftLists = toShiftLists({ ...shifts, coming: nextShift(shifts.current, facility) });
  const duties = await selectSharedDuties(ctx, { ...shiftLists, userId });

  return [...Map.groupBy(duties, ({ patientId }) => patientId)].flatMap(([patientId, own]) => {
    const handoff = handoffFor(userId, own, ctx.now, facility);
    if (!handoff) return [];
    const { from, to, opensAt } = handoff;
    return {
      patientId,
      from: from?.nurse ?? null,
      to: to ? { ...to.nurse, assignmentId: to.id } : null,
      opensAt,
      acceptedAt: to?.acceptedAt ?? null,
    };
  });
}

export async function takeOver(
  ctx: CallerContext,
  { patientId, assignmentId }: InputOf<typeof acceptHandoff>,
): Promise<void> {
  const { db, now, caller } = ctx;
  const patient = await loadPatient(ctx, patientId);
  await lockAssignments(ctx, patient.unitId);
  const handoff = (await listHandoffs(ctx)).find((one) => one.patientId === patientId);
  if (handoff?.to?.id !== caller.userId || handoff.to.assignmentId !== assignmentId)
    throw new Problem(
      'conflict',
      'This patient is not being handed to you. The assignment may have changed.',
    );
  if (now < handoff.opensAt) {
    const { time } = wallClock(handoff.opensAt, caller.facility.zone);
    throw new Problem('refused', `This handoff can be accepted from ${time}.`);
  }
  if (handoff.acceptedAt) return;

  await db.updateTable('assignments').set({ acceptedAt: now }).where('id', '=', assignmentId).execute();
  const detail = { fromUserId: handoff.from?.id };
  await audit(ctx, { action: 'accept-handoff', patientId, unitId: patient.unitId, detail });
  hintCareTeam(ctx, patient, TEAM);
}
