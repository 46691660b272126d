import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { type IdentityProviderSettings, saveIdentityProvider } from '../sign-in/identity-provider.ts';
import { zoneAround } from './zone.ts';

export interface NewFacility {
  code: string;
  name: string;
  timeZone: string;
  identityProvider: IdentityProviderSettings;
}

export async function createFacility(ctx: Context, facility: NewFacility): Promise<Id> {
  const { id } = await ctx.db
    .insertInto('facilities')
    .values({
      code: facility.code.toUpperCase(),
      name: facility.name,
      timeZone: zoneAround(facility.timeZone, ctx.now).name,
      shiftTimes: JSON.stringify(policy.shiftTimes),
      wardTimes: JSON.stringify(policy.wardTimes),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await saveIdentityProvider(ctx, id, facility.identityProvider);
  return id;
}

export interface NewUnit {
  name: string;
  externalId?: string | null;
  printerAddress?: string | null;
}

export async function createUnit(ctx: Context, facilityId: Id, unit: NewUnit): Promise<Id> {
  const { id } = await ctx.db
    .insertInto('units')
    .values({ facilityId, ...unit })
    .returning('id')
    .executeTakeFirstOrThrow();
  ctx.hint(`facility:${facilityId}`, WORKING_SET);
  return id;
}
