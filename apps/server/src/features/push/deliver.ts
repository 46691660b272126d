import type { Id } from '@bedside/clinical/fields';
import { addMinutes, MINUTE_MS } from '@bedside/clinical/time';
import { type Context, outsideTransaction, type Services } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { liveDevices } from './devices.ts';
import {
  failed,
  GATEWAY_TIMEOUT_MS,
  type GatewayAnswer,
  type Push,
  PUSH_LIFE_MINUTES,
  sendToGateway,
} from './gateway.ts';
import { CREDENTIAL_PURPOSE } from './settings.ts';

const BATCH_SIZE = 100;
/** Longer than a request can take, so that a push is with one node at a time. */
const RETRY_MINUTES = (2 * GATEWAY_TIMEOUT_MS) / MINUTE_MS;

async function claimDue({ db, now }: Context): Promise<Id[]> {
  const due = db
    .selectFrom('pushes')
    .select('id')
    .where('nextAttemptAt', '<=', now)
    .orderBy('queuedAt', 'desc')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const claimed = await db
    .with(
      (cte) => cte('due').materialized(),
      () => due,
    )
    .updateTable('pushes')
    .from('due')
    .set({ nextAttemptAt: addMinutes(now, RETRY_MINUTES) })
    .whereRef('pushes.id', '=', 'due.id')
    .returning('pushes.id')
    .execute();
  return claimed.map(({ id }) => id);
}

async function askGateway(
  { db, services }: Context,
  facilityId: Id,
  pushes: Push[],
): Promise<GatewayAnswer | null> {
  const { address, sealedCredential } = await db
    .selectFrom('pushGateways')
    .select(['address', 'sealedCredential'])
    .where('facilityId', '=', facilityId)
    .executeTakeFirstOrThrow();
  if (!address) return null;
  const credential =
    sealedCredential &&
    (await services.secrets.unseal(CREDENTIAL_PURPOSE, sealedCredential).catch(() => undefined));
  return credential === undefined
    ? failed("The server's secret has changed. Enter the access token again.")
    : sendToGateway({ address, credential }, pushes, services.stopping);
}

/** Returns the pushes that are to be tried again. */
async function deliver(ctx: Context, facilityId: Id, pushes: (Push & { id: Id })[]): Promise<Id[]> {
  const answer = await askGateway(ctx, facilityId, pushes);
  if (!answer) return [];
  const { failure, shouldRetry, goneTokens } = answer;
  await ctx.db
    .updateTable('pushGateways')
    .set({ lastSentAt: ctx.now, lastFailure: failure })
    .where('facilityId', '=', facilityId)
    .execute();
  if (failure) ctx.services.log.warn({ facilityId, failure }, 'push failed');
  if (goneTokens.length > 0)
    await ctx.db.deleteFrom('pushDevices').where('token', 'in', goneTokens).execute();
  return shouldRetry ? pushes.map(({ id }) => id) : [];
}

/** It holds no lock and no connection while it waits on a gateway. */
export async function deliverPushes(services: Services): Promise<void> {
  const ctx = outsideTransaction(services);
  const claimed = await claimDue(ctx);
  if (claimed.length === 0) return;
  const wanted = await liveDevices(ctx)
    .innerJoin('pushes', 'pushes.sessionId', 'sessions.id')
    .select(['pushes.id', 'kind', 'token', 'facilityId'])
    .where('pushes.id', '=', anyOf(claimed))
    .where('queuedAt', '>', addMinutes(ctx.now, -PUSH_LIFE_MINUTES))
    .execute();
  const byFacility = [...Map.groupBy(wanted, ({ facilityId }) => facilityId)];
  const retries = (
    await Promise.all(byFacility.map(([facilityId, pushes]) => deliver(ctx, facilityId, pushes)))
  ).flat();
  const finished = claimed.filter((id) => !retries.includes(id));
  await ctx.db.deleteFrom('pushes').where('id', '=', anyOf(finished)).execute();
}
