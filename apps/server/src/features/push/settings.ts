import type { Id } from '@bedside/clinical/fields';
import type { InputOf } from '@bedside/contract/endpoint';
import { PUSH, type PushGateway, type setPushGateway } from '@bedside/contract/push';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { liveDevices } from './devices.ts';

export const CREDENTIAL_PURPOSE = 'push gateway';

const selectGatewayAddress = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db.selectFrom('pushGateways').select('address').where('facilityId', '=', facilityId),
);

export async function isPushOn(ctx: CallerContext): Promise<boolean> {
  const [gateway] = await selectGatewayAddress(ctx, { facilityId: ctx.caller.facility.id });
  return Boolean(gateway?.address);
}

export async function describeGateway(ctx: CallerContext): Promise<PushGateway> {
  const facilityId = ctx.caller.facility.id;
  const row = await ctx.db
    .selectFrom('pushGateways')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  const { deviceCount } = await liveDevices(ctx)
    .select(sql<number>`count(*)::integer`.as('deviceCount'))
    .where('facilityId', '=', facilityId)
    .executeTakeFirstOrThrow();
  const {
    address = null,
    sealedCredential = null,
    lastSentAt = null,
    lastFailure = null,
    version = 0,
  } = row ?? {};
  return {
    address,
    hasCredential: sealedCredential !== null,
    deviceCount,
    lastSentAt,
    lastFailure,
    version,
  };
}

/** The credential is replaced with the address, so that a stored one never goes to a new place. */
export async function saveGateway(
  ctx: CallerContext,
  { address, credential, version }: InputOf<typeof setPushGateway>,
): Promise<PushGateway> {
  const facilityId = ctx.caller.facility.id;
  const sealedCredential =
    address && credential && (await ctx.services.secrets.seal(CREDENTIAL_PURPOSE, credential));
  const settings = { address, sealedCredential, lastSentAt: null, lastFailure: null, version: version + 1 };
  await ctx.db
    .insertInto('pushGateways')
    .values({ facilityId, ...settings })
    .onConflict((conflict) =>
      conflict.column('facilityId').doUpdateSet(settings).where('pushGateways.version', '=', version),
    )
    .returning('version')
    .executeTakeFirstOrThrow(
      () => new Problem('conflict', 'Someone else has just changed the push gateway. Look at it again.'),
    );
  await audit(ctx, { action: 'set-push-gateway', detail: { host: address && new URL(address).host } });
  ctx.hint(`facility:${facilityId}`, PUSH);
  return describeGateway(ctx);
}
