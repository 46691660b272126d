import type { Id } from '@bedside/clinical/fields';
import type { Day } from '@bedside/clinical/time';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';

export async function activateLicence(ctx: Context, facilityId: Id, licenseExpires: Day): Promise<void> {
  await ctx.db
    .updateTable('facilities')
    .set({ licenseStatus: 'active', licenseExpires })
    .where('id', '=', facilityId)
    .execute();
  ctx.hint(`facility:${facilityId}`, WORKING_SET);
}
