import { policy } from '../policy/index.ts';
import { addHours, addMinutes, type Instant, minutesBetween } from '../time/index.ts';

export interface TaskSchedule {
  dueAt: Instant;
  everyMinutes: number | null;
}

/** One time at which a task is to be done. */
export interface Occurrence {
  dueAt: Instant;
  overdueAt: Instant;
  /** How many times before this one went by lately with nothing charted. */
  missed: number;
}

function occurrenceAt(dueAt: Instant): Occurrence {
  return { dueAt, overdueAt: addMinutes(dueAt, policy.carePlan.overdueMinutes), missed: 0 };
}

/**
 * The one occurrence that is to be charted next, given the due times that have been. A patient is turned
 * once however many turns were missed, so a later time takes the place of an earlier one, and stays overdue.
 */
export function nextOccurrence(
  { dueAt, everyMinutes }: TaskSchedule,
  charted: readonly Instant[],
  now: Instant,
): Occurrence | null {
  if (everyMinutes === null) return charted.length > 0 ? null : occurrenceAt(dueAt);
  const indexAt = (instant: Instant): number => Math.floor(minutesBetween(dueAt, instant) / everyMinutes);
  const nth = (index: number): Occurrence => occurrenceAt(addMinutes(dueAt, index * everyMinutes));
  const settled = [...charted, addHours(now, -policy.carePlan.missedHours)];
  const firstOpen = Math.max(0, ...settled.map((instant) => indexAt(instant) + 1));
  const current = Math.max(firstOpen, indexAt(now));
  return { dueAt: nth(current).dueAt, overdueAt: nth(firstOpen).overdueAt, missed: current - firstOpen };
}

/** `next`, and the times that follow it before `until`. */
export function occurrencesUntil(
  { everyMinutes }: TaskSchedule,
  next: Occurrence,
  until: Instant,
): Occurrence[] {
  if (everyMinutes === null) return [next];
  const length = Math.max(0, Math.ceil(minutesBetween(next.dueAt, until) / everyMinutes) - 1);
  return [
    next,
    ...Array.from({ length }, (_, index) => occurrenceAt(addMinutes(next.dueAt, (index + 1) * everyMinutes))),
  ];
}

/** A repeating task opens half an interval ahead, so that a second tap cannot chart the time after. */
export function isOpenToChart({ everyMinutes }: TaskSchedule, { dueAt }: Occurrence, now: Instant): boolean {
  return everyMinutes === null || minutesBetween(now, dueAt) <= everyMinutes / 2;
}
