import {
  addMinutes,
  earliest,
  type Instant,
  LEAP_YEAR_MINUTES,
  toInstant,
  type Zone,
} from '../time/index.ts';
import { phaseOfDose, scheduledDoses } from './doses.ts';
import type { MedOrder, Phase, Schedule } from './order.ts';
import { shortestGapMinutes } from './sig/to-schedule.ts';

const LONGEST_STEP_MINUTES = LEAP_YEAR_MINUTES;

function alone(phase: Phase): Pick<MedOrder, 'phases' | 'firstSeenAt' | 'pauses'> {
  return { phases: [phase], firstSeenAt: phase.startsAt, pauses: [] };
}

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
  const last = scheduledDoses(alone(phase), span, zone).at(-1);
  if (!last) return afterEnd;
  // A clock schedule takes up at its first time that is not too soon after the last dose.
  const gap = shortestGapMinutes(next);
  return addMinutes(last.dueAt, next.kind === 'clock' ? Math.max(gap / 2, gap - 12 * 60) : gap);
}

export function earlierEnd(a: Instant | null, b: Instant | null): Instant | null {
  return a && b ? earliest(a, b) : (a ?? b);
}

/** Puts a dose at a step's start, where its schedule has none there. */
export function withFirstDoseAtStart(phase: Phase, zone: Zone): Phase[] {
  const { startsAt, schedule, count } = phase;
  if (schedule.kind !== 'clock' || phaseOfDose(alone(phase), startsAt, zone)) return [phase];
  const first: Phase = { ...phase, count: null, schedule: { kind: 'once' } };
  const resumesAt = startAfter(first, schedule, zone) ?? startsAt;
  if (count === 1 || (phase.endsAt && phase.endsAt < resumesAt)) return [first];
  return [first, { ...phase, startsAt: resumesAt, count: count && count - 1 }];
}

/** Whether two steps could both claim one dose. */
export function clash(a: Phase, b: Phase): boolean {
  if ((a.endsAt && a.endsAt <= b.startsAt) || (b.endsAt && b.endsAt <= a.startsAt)) return false;
  const [first, second] = [a.schedule, b.schedule];
  if (first.kind === 'once') return a.startsAt >= b.startsAt;
  if (first.kind !== 'clock' || second.kind !== 'clock') return true;
  const onOtherDays =
    first.weekdays.length * second.weekdays.length > 0 &&
    !first.weekdays.some((day) => second.weekdays.includes(day));
  return !onOtherDays && first.times.some((time) => second.times.includes(time));
}
