import type { MedOrder, Phase } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { addMinutes, type Instant, LEAP_YEAR_MINUTES, minutesBetween } from '../time/index.ts';
import { isCounted } from './right-time.ts';

const DAY_MINUTES = 24 * 60;

/** An upper bound on the interval between two doses of `schedule`. */
function getLongestIntervalMinutes({ schedule }: Phase): number {
  switch (schedule.kind) {
    case 'clock':
      return schedule.everyDays * (schedule.weekdays.length > 0 ? 7 : 1) * DAY_MINUTES;
    case 'interval':
      return schedule.everyMinutes;
    case 'as-needed':
      return schedule.minIntervalMinutes ?? 0;
    case 'once':
    case 'continuous':
      return 0;
  }
}

function getLookBackMinutes({ status, review, phases }: MedOrder, now: Instant): number {
  if (status === 'discontinued') return 0;
  if (review) return policy.medications.reviewLookBackDays * DAY_MINUTES;
  // A counted order depends on all of its doses, and a single dose in a series on the one before it.
  const dependsOnAllDoses =
    phases.some(isCounted) || (phases.length > 1 && phases.some(({ schedule }) => schedule.kind === 'once'));
  const ages = dependsOnAllDoses
    ? phases.map(({ startsAt }) => minutesBetween(startsAt, now) + DAY_MINUTES)
    : [];
  return Math.max(0, ...ages, ...phases.map(getLongestIntervalMinutes));
}

/** The time of the oldest dose that a check of any of `orders` can depend on. */
export function getLookBackStart(orders: readonly MedOrder[], now: Instant): Instant {
  const minutes = Math.max(
    policy.records.recentHours * 60,
    ...orders.map((order) => getLookBackMinutes(order, now)),
  );
  return addMinutes(now, -Math.min(minutes, LEAP_YEAR_MINUTES));
}
