import { addMinutes, earliest, type Instant, toInstant, type Zone } from '../time/index.ts';
import { scheduledDoses } from './doses.ts';
import type { Phase, Schedule } from './order.ts';
import { shortestGapMinutes } from './sig/to-schedule.ts';

const LONGEST_STEP_MINUTES = 366 * 24 * 60;

/** The end of "for 3 days": just before the dose that would open day four. */
export function endAfter(startsAt: Instant, minutes: number): Instant {
  return toInstant(Date.parse(addMinutes(startsAt, minutes)) - 1);
}

/** When the step after this one begins, or null where this one never ends. */
export function startAfter(phase: Phase, next: Schedule, zone: Zone): Instant | null {
  const { startsAt, endsAt, count, schedule } = phase;
  const afterEnd = endsAt && toInstant(Date.parse(endsAt) + 1);
  if (count === null && schedule.kind !== 'once') return afterEnd;
  const span = { from: startsAt, to: addMinutes(startsAt, LONGEST_STEP_MINUTES) };
  const last = scheduledDoses({ phases: [phase], firstSeenAt: startsAt, pauses: [] }, span, zone).at(-1);
  if (!last) return afterEnd;
  // A clock schedule takes up at its first time that is not too soon after the last dose.
  return addMinutes(last.dueAt, shortestGapMinutes(next) / (next.kind === 'clock' ? 2 : 1));
}

export function earlierEnd(a: Instant | null, b: Instant | null): Instant | null {
  return a && b ? earliest(a, b) : (a ?? b);
}
