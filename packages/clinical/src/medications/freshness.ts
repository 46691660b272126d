import { dependsOnHospital } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import { earliest, type Instant, minutesBetween } from '../time/index.ts';
import type { MedChart } from './chart.ts';
import type { Finding } from './findings.ts';

type Read = Pick<MedChart, 'readAt' | 'patient'>;

/** A `readAt` far ahead of `now` was stamped by a server clock that was wrong, so its age is unknown. */
export function isStale(readAt: Instant | null, now: Instant): boolean {
  return readAt === null || Math.abs(minutesBetween(readAt, now)) > policy.medications.freshOrdersMinutes;
}

/** Where the 15-minute rule counts from. Null if the hospital's orders have never been read in full. */
export function ordersReadAt(chart: Read): Instant | null {
  const { hospitalReadAt } = chart.patient;
  return dependsOnHospital(chart.patient)
    ? hospitalReadAt && earliest(chart.readAt, hospitalReadAt)
    : chart.readAt;
}

/** A phone that is out of touch cannot know how the hospital link is doing, so its own age comes first. */
export function checkFreshness(chart: Read, clock: { now: Instant; isVerified: boolean }): Finding[] {
  const { hospitalReadAt } = chart.patient;
  if (!clock.isVerified) return [{ code: 'clock-unverified' }];
  if (isStale(chart.readAt, clock.now)) return [{ code: 'stale-phone', at: chart.readAt }];
  return dependsOnHospital(chart.patient) && isStale(hospitalReadAt, clock.now)
    ? [{ code: 'stale-hospital', at: hospitalReadAt ?? undefined }]
    : [];
}
