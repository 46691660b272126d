import { z } from 'zod';
import { idSchema } from '../fields/index.ts';
import {
  clockTimeSchema,
  DAY_MS,
  daySchema,
  type Instant,
  shiftTimesSchema,
  wallClock,
  zoneSchema,
} from '../time/index.ts';

function isAscending(times: string[]): boolean {
  return times.every((time, index) => time > (times[index - 1] ?? ''));
}

function clockTimes(count: number): z.ZodReadonly<z.ZodArray<typeof clockTimeSchema>> {
  return z
    .array(clockTimeSchema)
    .length(count)
    .refine(isAscending, 'List different times, the earliest first')
    .readonly();
}

/** When a ward gives a dose whose order says only how often. */
export const wardTimesSchema = z.object({
  daily: clockTimes(1),
  twiceDaily: clockTimes(2),
  threeTimesDaily: clockTimes(3),
  fourTimesDaily: clockTimes(4),
  bedtime: clockTimes(1),
  meals: clockTimes(3),
});
export type WardTimes = z.infer<typeof wardTimesSchema>;

export const facilitySchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  licenseStatus: z.enum(['active', 'expired']),
  licenseExpires: daySchema.nullable(),
  hasHospitalLink: z.boolean(),
  zone: zoneSchema,
  shiftTimes: shiftTimesSchema,
  wardTimes: wardTimesSchema,
});
export type Facility = z.infer<typeof facilitySchema>;

export const unitSchema = z.object({ id: idSchema, name: z.string() });
export type Unit = z.infer<typeof unitSchema>;

/** A licence holds through the whole of its last day, in facility time. */
export function isLicensed(facility: Facility, now: Instant): boolean {
  return (
    facility.licenseStatus === 'active' &&
    facility.licenseExpires !== null &&
    wallClock(now, facility.zone).day <= facility.licenseExpires
  );
}

const LICENCE_WARNING_DAYS = 30;

/** The days until an active licence's last day, which itself is 0. Null while no warning is due. */
export function getLicenceWarningDays(facility: Facility, now: Instant): number | null {
  if (facility.licenseExpires === null || !isLicensed(facility, now)) return null;
  const today = wallClock(now, facility.zone).day;
  const dayCount = (Date.parse(facility.licenseExpires) - Date.parse(today)) / DAY_MS;
  return dayCount <= LICENCE_WARNING_DAYS ? dayCount : null;
}
