import { type Facility, isLicensed } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { lockFacility, toFacility } from '../facility/queries.ts';
import type { Licence } from './keys.ts';

function findRejectionReason(ctx: Context, facility: Facility, licence: Licence): string | null {
  const { facilityCode, serverOrigin, expires } = licence;
  if (facilityCode !== facility.code || serverOrigin !== ctx.services.publicUrl) {
    return `This licence is for ${facilityCode} at ${serverOrigin}, not for ${facility.code} at ${ctx.services.publicUrl}.`;
  }
  if (!isLicensed({ ...facility, licenseStatus: 'active', licenseExpires: expires }, ctx.now)) {
    return 'This licence has already ended. Ask the publisher for a new one.';
  }
  if (facility.licenseExpires !== null && expires < facility.licenseExpires) {
    return 'This licence ends sooner than the one in use.';
  }
  return null;
}

/** `licence` must come from `verifyLicence`. Activating the same one twice changes nothing. */
export async function activateLicence(ctx: Context, facilityId: Id, licence: Licence): Promise<void> {
  const facility = toFacility(await lockFacility(ctx, facilityId), ctx.now);
  const reason = findRejectionReason(ctx, facility, licence);
  if (reason) throw new Problem('invalid', reason);
  await ctx.db
    .updateTable('facilities')
    .set({ licenseStatus: 'active', licenseExpires: licence.expires })
    .where('id', '=', facilityId)
    .execute();
  ctx.hint(`facility:${facilityId}`, WORKING_SET);
}
