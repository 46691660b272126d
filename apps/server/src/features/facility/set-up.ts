import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { UNIT_SETTINGS } from '@bedside/contract/facility';
import { WORKING_SET } from '@bedside/contract/feed';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { type IdentityProviderSettings, saveIdentityProvider } from '../sign-in/identity-provider.ts';
import { parseZoneName } from './zone.ts';

export const facilityCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z\d-]{2,32}$/, 'Use 2 to 32 letters, digits or hyphens');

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
      timeZone: parseZoneName(facility.timeZone),
      shiftTimes: JSON.stringify(policy.shiftTimes),
      wardTimes: JSON.stringify(policy.wardTimes),
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('conflict', `The facility ${facility.code} already exists.`));
  await saveIdentityProvider(ctx, id, facility.identityProvider);
  return id;
}

export interface NewUnit {
  name: string;
  externalId?: string | null;
  printerAddress?: string | null;
}

export function hintUnits(ctx: Context, facilityId: Id): void {
  ctx.hint(`facility:${facilityId}`, WORKING_SET);
  ctx.hint(`facility:${facilityId}`, UNIT_SETTINGS);
}

export async function createUnit(ctx: Context, facilityId: Id, unit: NewUnit): Promise<Id> {
  const { id } = await ctx.db
    .insertInto('units')
    .values({ facilityId, ...unit })
    .returning('id')
    .executeTakeFirstOrThrow();
  hintUnits(ctx, facilityId);
  return id;
}
