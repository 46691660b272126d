import { shiftsInReach } from '@bedside/clinical/assignments';
import type { Id } from '@bedside/clinical/fields';
import type { getMyDuty } from '@bedside/contract/assignments';
import type { OutputOf } from '@bedside/contract/endpoint';
import type { CallerContext } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { selectPublished, type ShiftLists, toShiftLists } from './access.ts';
import { coversOf } from './break-cover.ts';
import { responsibleForEach } from './responsible.ts';

const selectBeds = prepareQuery((db, { userIds, ...shifts }: Placeholders<ShiftLists & { userIds: Id[] }>) =>
  selectPublished(db, shifts)
    .select(['patientId as id', 'unitId', 'userId as nurseId'])
    .where('userId', '=', anyOf(userIds))
    .where('endedAt', 'is', null),
);

export async function readMyDuty(ctx: CallerContext): Promise<OutputOf<typeof getMyDuty>> {
  const { userId, facility } = ctx.caller;
  const covers = await coversOf(ctx, userId);
  const onBreak = covers.filter(({ state }) => state === 'covering').map(({ nurse }) => nurse.id);
  const shifts = toShiftLists(shiftsInReach(ctx.now, facility));
  const beds = await selectBeds(ctx, { ...shifts, userIds: [userId, ...onBreak] });
  const responsible = await responsibleForEach(ctx, beds);
  return {
    covers,
    coveredPatients: beds.filter(({ nurseId }) => nurseId !== userId),
    relievedPatientIds: [...responsible].filter(([, nurses]) => !nurses.includes(userId)).map(([id]) => id),
  };
}
