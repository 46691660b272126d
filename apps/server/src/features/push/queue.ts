import type { Id } from '@bedside/clinical/fields';
import type { PushKind } from '@bedside/contract/push';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { liveDevices } from './devices.ts';

/**
 * Queues a push to each phone that the users are signed in on, if their facility has a gateway.
 * It takes no text, so no patient data can reach one. One transaction sends each kind once.
 */
export async function queuePush(ctx: Context, userIds: readonly Id[], kind: PushKind): Promise<void> {
  const now = sql`${ctx.now}::timestamptz`;
  const wanted = liveDevices(ctx)
    .innerJoin('pushGateways', 'pushGateways.facilityId', 'users.facilityId')
    .where('pushGateways.address', 'is not', null)
    .where('users.id', '=', anyOf(userIds))
    .select(['sessions.id', sql.val(kind).as('kind'), now.as('queuedAt'), now.as('nextAttemptAt')]);
  await ctx.db
    .insertInto('pushes')
    .columns(['sessionId', 'kind', 'queuedAt', 'nextAttemptAt'])
    .expression(wanted)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
