import { shiftsInReach } from '@bedside/clinical/assignments';
import type { getMyDuty } from '@bedside/contract/assignments';
import type { OutputOf } from '@bedside/contract/endpoint';
import type { CallerContext } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { publishedIn } from './access.ts';
import { coversOf } from './break-cover.ts';
import { responsibleForEach } from './responsible.ts';

export async function readMyDuty(ctx: CallerContext): Promise<OutputOf<typeof getMyDuty>> {
  const { userId, facility } = ctx.caller;
  const covers = await coversOf(ctx, userId);
  const onBreak = covers.filter(({ state }) => state === 'covering').map(({ nurse }) => nurse.id);
  const beds = await publishedIn(ctx, shiftsInReach(ctx.now, facility))
    .select(['patientId as id', 'unitId', 'userId as nurseId'])
    .where('userId', '=', anyOf([userId, ...onBreak]))
    .where('endedAt', 'is', null)
    .execute();
  const responsible = await responsibleForEach(ctx, beds);
  return {
    covers,
    coveredPatients: beds.filter(({ nurseId }) => nurseId !== userId),
    relievedPatientIds: [...responsible].filter(([, nurses]) => !nurses.includes(userId)).map(([id]) => id),
  };
}
