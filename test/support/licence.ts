import { addDays, addMinutes, instantAt } from '@bedside/clinical/time';
import { loadFacility } from '@bedside/server/features/facility/queries';
import type { Licence } from '@bedside/server/features/licence/keys';
import { FACILITY_CODE } from '../stand-ins/invented-facility.ts';
import { publisher } from '../stand-ins/publisher.ts';
import type { Ward } from './ward.ts';

/** A licence key that renews the ward's facility, unless `overrides` make it invalid. */
export function issueLicence(ward: Ward, overrides: Partial<Licence> = {}): Promise<string> {
  return publisher.issueLicence({
    facilityCode: FACILITY_CODE,
    serverOrigin: ward.url,
    expires: '2035-12-31',
    ...overrides,
  });
}

export async function setClockBeforeExpiry(ward: Ward, minutes: number): Promise<void> {
  const { licenseExpires, zone } = await ward.run((ctx) => loadFacility(ctx, ward.facility.id));
  if (!licenseExpires) throw new Error('The facility has no licence');
  const expiresAt = instantAt({ day: addDays(licenseExpires, 1), time: '00:00' }, zone);
  ward.clock.set(addMinutes(expiresAt, -minutes));
}
