import { policy } from '../policy/index.ts';
import {
  addDays,
  addHours,
  addMinutes,
  compareInstants,
  type Day,
  DAY_MS,
  type Instant,
  instantAt,
  latest,
  minutesBetween,
  wallClock,
  type Zone,
} from '../time/index.ts';
import type { MedOrder, Phase, Schedule } from './order.ts';

/** From `from` up to, but without, `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}

export interface ScheduledDose {
  dueAt: Instant;
  phase: Phase;
}

type Timetable = Pick<MedOrder, 'phases' | 'firstSeenAt' | 'pauses'>;
type ClockSchedule = Extract<Schedule, { kind: 'clock' }>;

function isWithin(instant: Instant, { from, to }: Span): boolean {
  return from <= instant && instant < to;
}

function instantsOn(day: Day, { times, weekdays }: ClockSchedule, zone: Zone): Instant[] {
  if (weekdays.length > 0 && !weekdays.includes(new Date(day).getUTCDay() || 7)) return [];
  return [...new Set(times.map((time) => instantAt({ day, time }, zone)))].sort(compareInstants);
}

function* clockInstants(phase: Phase, schedule: ClockSchedule, span: Span, zone: Zone): Generator<Instant> {
  const dueOn = (day: Day): Instant[] => instantsOn(day, schedule, zone).filter((at) => at >= phase.startsAt);
  let day = wallClock(phase.startsAt, zone).day;
  while (dueOn(day).length === 0) day = addDays(day, 1);
  if (phase.count === null) {
    // With nothing to count, the days before the span need no visit.
    const daysBefore = (Date.parse(wallClock(span.from, zone).day) - Date.parse(day)) / DAY_MS - 1;
    day = addDays(day, Math.max(0, Math.floor(daysBefore / schedule.everyDays)) * schedule.everyDays);
  }
  const lastDay = wallClock(span.to, zone).day;
  for (
    let left = phase.count ?? Infinity;
    left > 0 && day <= lastDay;
    day = addDays(day, schedule.everyDays)
  ) {
    const due = dueOn(day).slice(0, left);
    left -= due.length;
    yield* due;
  }
}

function* intervalInstants(phase: Phase, everyMinutes: number, span: Span): Generator<Instant> {
  const dosesBefore = (instant: Instant): number =>
    Math.max(0, Math.ceil(minutesBetween(phase.startsAt, instant) / everyMinutes));
  const end = Math.min(dosesBefore(span.to), phase.count ?? Infinity);
  for (let dose = dosesBefore(span.from); dose < end; dose++) {
    yield addMinutes(phase.startsAt, dose * everyMinutes);
  }
}

function instantsOf(phase: Phase, span: Span, zone: Zone): Iterable<Instant> {
  const { schedule } = phase;
  switch (schedule.kind) {
    case 'once':
      return [phase.startsAt];
    case 'clock':
      return clockInstants(phase, schedule, span, zone);
    case 'interval':
      return intervalInstants(phase, schedule.everyMinutes, span);
    case 'as-needed':
    case 'continuous':
      return [];
  }
}

function isInForce({ startsAt, endsAt }: Phase, instant: Instant): boolean {
  return startsAt <= instant && (endsAt === null || instant <= endsAt);
}

/** The doses that an order's schedule puts in a span, in order of time, whatever its status is now. */
export function scheduledDoses(order: Timetable, { from, to }: Span, zone: Zone): ScheduledDose[] {
  const span = {
    from: latest(from, addHours(order.firstSeenAt, -policy.medications.oldestNewDoseHours)),
    to,
  };
  // Where one phase ends as the next begins, the dose at that instant is the later one's.
  const phases = new Map<Instant, Phase>();
  for (const phase of order.phases) {
    for (const dueAt of instantsOf(phase, span, zone)) {
      const isPaused = order.pauses.some((pause) => isWithin(dueAt, pause));
      if (isWithin(dueAt, span) && isInForce(phase, dueAt) && !isPaused) phases.set(dueAt, phase);
    }
  }
  return [...phases]
    .map(([dueAt, phase]) => ({ dueAt, phase }))
    .sort((a, b) => compareInstants(a.dueAt, b.dueAt));
}

/** The phase of the dose due at exactly this instant. Null where the order has no such dose. */
export function phaseOfDose(order: Timetable, dueAt: Instant, zone: Zone): Phase | null {
  const [dose] = scheduledDoses(order, { from: dueAt, to: addMinutes(dueAt, 1) }, zone);
  return dose?.dueAt === dueAt ? dose.phase : null;
}

/** Null before an order starts and after it ends. A scheduled dose has a phase of its own, whenever it is given. */
export function phaseAt({ phases }: Pick<MedOrder, 'phases'>, instant: Instant): Phase | null {
  return phases.findLast((phase) => isInForce(phase, instant)) ?? null;
}
