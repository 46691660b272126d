import type { Id } from '@bedside/clinical/fields';
import { WORKING_SET } from '@bedside/contract/feed';
import { HOSPITAL_LINK, type LinkForm, type LinkSettings } from '@bedside/contract/hospital-link';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { hasUsableSigningKey, newSigningKey, sealClientSecret } from '../../hospital/client/credentials.ts';
import { Problem } from '../../problem.ts';
import { selectPatients } from '../patients/queries.ts';

export interface Link extends Omit<
  Selectable<Tables['hospitalLinks']>,
  'settings' | 'seenChanges' | 'hasNewSettings' | `${string}At`
> {
  settings: LinkSettings;
}

const selectLink = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db
    .selectFrom('hospitalLinks')
    .innerJoin('facilities', 'facilities.id', 'facilityId')
    .select(['facilityId', 'hospitalLinks.version', 'interfaceUrl', 'settings', 'capabilities', 'outage'])
    .select(['sealedClientSecret', 'sealedPrivateKey', 'publicKey'])
    .where('facilityId', '=', facilityId),
);

export async function findLink(ctx: Pick<Context, 'db'>, facilityId: Id): Promise<Link | undefined> {
  const [row] = await selectLink(ctx, { facilityId });
  return row?.interfaceUrl
    ? { ...row, settings: { ...row.settings, interfaceUrl: row.interfaceUrl } }
    : undefined;
}

async function lockLink(ctx: Context, facilityId: Id, seenVersion: number): Promise<Link | undefined> {
  await ctx.db.selectFrom('facilities').select('id').where('id', '=', facilityId).forNoKeyUpdate().execute();
  const link = await findLink(ctx, facilityId);
  if ((link?.version ?? 0) !== seenVersion) {
    throw new Problem('conflict', 'Someone else has just changed the link. Go back and open it again.');
  }
  return link;
}

async function setAddress(ctx: Context, facilityId: Id, interfaceUrl: string | null): Promise<void> {
  await ctx.db.updateTable('facilities').set({ interfaceUrl }).where('id', '=', facilityId).execute();
  for (const hint of [HOSPITAL_LINK, WORKING_SET]) ctx.hint(`facility:${facilityId}`, hint);
}

function requireTls({ services }: Context, { interfaceUrl, authMethod, tokenUrl }: LinkForm): void {
  const addresses = authMethod === 'none' ? [interfaceUrl] : [interfaceUrl, tokenUrl];
  // A hospital without TLS is accepted only by a server that has none itself.
  if (
    services.publicUrl.startsWith('https:') &&
    addresses.some((url) => new URL(url).protocol !== 'https:')
  ) {
    throw new Problem('invalid', "The hospital's addresses must start with https://.");
  }
}

/** A stored secret goes only where it was entered for, or changing an address would be a way to read it. */
async function secretFor(ctx: Context, form: LinkForm, before: Link | undefined): Promise<string | null> {
  if (form.authMethod !== 'client-secret') return null;
  if (form.clientSecret) return sealClientSecret(ctx.services.secrets, form.clientSecret);
  if (!before?.sealedClientSecret) throw new Problem('invalid', 'Enter the client secret.');
  if (before.settings.tokenUrl !== form.tokenUrl || before.settings.interfaceUrl !== form.interfaceUrl) {
    throw new Problem('invalid', 'An address has changed, so enter the client secret again.');
  }
  return before.sealedClientSecret;
}

export async function saveLinkSettings(ctx: Context, facilityId: Id, form: LinkForm): Promise<void> {
  requireTls(ctx, form);
  const before = await lockLink(ctx, facilityId, form.version);
  const needsKey =
    form.authMethod === 'signed-assertion' && !(await hasUsableSigningKey(ctx.services.secrets, before));
  const row = {
    version: form.version + 1,
    settings: JSON.stringify({
      ...form,
      interfaceUrl: undefined,
      clientSecret: undefined,
      version: undefined,
    }),
    sealedClientSecret: await secretFor(ctx, form, before),
    ...(needsKey && (await newSigningKey(ctx.services.secrets))),
    capabilities: null,
    nextPollAt: ctx.now,
    censusAt: null,
    seenChanges: '[]',
    hasNewSettings: true,
  };
  await ctx.db
    .insertInto('hospitalLinks')
    .values({ facilityId, ...row })
    .onConflict((conflict) => conflict.column('facilityId').doUpdateSet(row))
    .execute();
  await setAddress(ctx, facilityId, form.interfaceUrl);
}

export async function removeLinkSettings(ctx: Context, facilityId: Id, version: number): Promise<void> {
  await lockLink(ctx, facilityId, version);
  const admitted = selectPatients(ctx)
    .where('patients.facilityId', '=', facilityId)
    .where('patients.externalId', 'is not', null)
    .where('dischargedAt', 'is', null);
  if (await admitted.limit(1).executeTakeFirst()) {
    throw new Problem(
      'refused',
      'Admitted patients get their orders through this link, so it cannot be removed.',
    );
  }
  const waiting = ctx.db
    .selectFrom('deliveries')
    .innerJoin('records', 'records.id', 'recordId')
    .select('recordId')
    .where('facilityId', '=', facilityId)
    .where('syncState', '<>', 'sent')
    .where('nextAttemptAt', 'is not', null);
  if (await waiting.limit(1).executeTakeFirst()) {
    throw new Problem(
      'refused',
      'Records are still waiting to go through this link, so it cannot be removed.',
    );
  }
  await ctx.db.deleteFrom('hospitalLinks').where('facilityId', '=', facilityId).execute();
  await setAddress(ctx, facilityId, null);
}
