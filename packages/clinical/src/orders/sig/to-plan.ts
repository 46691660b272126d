import { convert } from '../../amounts/index.ts';
import type { Drug } from '../../drugs/index.ts';
import type { Facility } from '../../facility/index.ts';
import type { Instant } from '../../time/index.ts';
import { type Draft, MOST_PHASES, type OrderContent, type Phase, type Route } from '../order.ts';
import { clash, earlierEnd, endAfter, startAfter, withFirstDoseAtStart } from '../steps.ts';
import { attempt, type Doubt, Uncertain } from './doubts.ts';
import { agreed, allStated, type Sig, stated } from './sig.ts';
import { toDosing } from './to-dosing.ts';
import { shortestGapMinutes, toSchedule } from './to-schedule.ts';

/** One set of directions. A taper has several. */
export interface Step {
  sig: Sig;
  startsAt: Instant | null;
  endsAt: Instant | null;
  /** With no start of its own, it begins when the step before it ends, and otherwise beside it. */
  isAfterPrevious: boolean;
}

export interface PlanSetting extends Pick<Facility, 'zone' | 'wardTimes'> {
  drugName: string;
  drug: Drug;
  /** The start of an order whose directions give none. */
  orderedAt: Instant;
}

export type Plan = Pick<OrderContent, 'routes' | 'phases' | 'maxPerDay'>;

function toRoutes(sig: Sig): Route[] {
  const [routes, ...others] = allStated(sig, 'routes');
  if (!routes) throw new Uncertain('no-route');
  if (others.some((other) => !other.some((route) => routes.includes(route))))
    throw new Uncertain('routes-differ');
  agreed(allStated(sig, 'site'), 'routes-differ');
  return routes;
}

function endOf({ sig, endsAt }: Step, startsAt: Instant): Instant | null {
  const minutes = stated(sig, 'forMinutes');
  return earlierEnd(endsAt, minutes === undefined ? null : endAfter(startsAt, minutes));
}

/** Splits off the doses that stand outside a step's schedule: a first dose now, or a repeat if needed. */
function withExtraDoses(phase: Phase, sig: Sig, { zone }: PlanSetting): Phase[] {
  const { schedule } = phase;
  const repeats = stated(sig, 'mayRepeat');
  if (repeats) {
    if (schedule.kind === 'as-needed' && !schedule.minIntervalMinutes)
      return [{ ...phase, count: 1 + repeats }];
    if (schedule.kind !== 'once') throw new Uncertain('conditional');
    const limits = { indication: 'a repeat dose', minIntervalMinutes: null, maxDosesPerDay: null };
    return [phase, { ...phase, count: repeats, schedule: { kind: 'as-needed', ...limits } }];
  }
  return stated(sig, 'hasFirstDoseAtStart') ? withFirstDoseAtStart(phase, zone) : [phase];
}

function toPhases(step: Step, previous: Phase | undefined, routes: Route[], setting: PlanSetting): Phase[] {
  const { sig } = step;
  const schedule = toSchedule(sig, setting.wardTimes);
  const dosing = toDosing(sig, schedule, routes, setting.drug);
  const beside = previous?.startsAt ?? setting.orderedAt;
  const startsAt =
    step.startsAt ??
    (previous && step.isAfterPrevious ? startAfter(previous, schedule, setting.zone) : beside);
  if (startsAt === null) throw new Uncertain('unclear-steps');
  const endsAt = endOf(step, startsAt);
  // "Daily for 12 hours" says how long a patch is worn, not how long the course lasts.
  const isTooShort = (stated(sig, 'forMinutes') ?? Infinity) < shortestGapMinutes(schedule);
  const isDateUnread = stated(sig, 'isDated') && step.startsAt === null;
  if (isTooShort || isDateUnread || (endsAt && endsAt < startsAt)) throw new Uncertain('unclear-dates');
  const count = schedule.kind === 'once' ? null : (stated(sig, 'count') ?? null);
  return withExtraDoses({ startsAt, endsAt, count, dosing, schedule }, sig, setting);
}

function dailyLimit(sig: Sig): Plan['maxPerDay'] {
  const [limit, ...others] = allStated(sig, 'maxPerDay');
  if (!limit) return null;
  if (Number(limit.value) === 0 || others.some((other) => convert(other, limit.unit) !== limit.value)) {
    throw new Uncertain('unread-limit');
  }
  return limit;
}

/** Turns directions into what the med pass runs on, or throws `Uncertain`. */
export function toPlan(steps: Step[], setting: PlanSetting): Plan {
  const whole = steps.flatMap(({ sig }) => sig);
  for (const { doubt, quoted } of whole) if (doubt) throw new Uncertain(doubt, quoted);
  if (steps.length === 0) throw new Uncertain('no-dose');
  if (steps.length > MOST_PHASES) throw new Uncertain('unclear-steps');
  const routes = toRoutes(whole);
  const phases: Phase[] = [];
  let beside: Phase[] = [];
  for (const step of steps) {
    const added = toPhases(step, phases.at(-1), routes, setting);
    if (step.isAfterPrevious && step.startsAt === null) {
      agreed(
        beside.filter(({ schedule }) => schedule.kind !== 'once').map(({ endsAt }) => endsAt),
        'unclear-steps',
      );
      beside = [];
    }
    if (beside.some((phase) => added.some((other) => clash(phase, other))))
      throw new Uncertain('unclear-steps');
    beside.push(...added);
    phases.push(...added);
  }
  return { routes, phases, maxPerDay: dailyLimit(whole) };
}

function orNull<Part>(read: () => Part): Part | null {
  const part = attempt(read);
  return part instanceof Uncertain ? null : part;
}

/** The parts of uncertain directions that are plain in themselves. */
export function toDraft(steps: Step[], setting: PlanSetting): Omit<Draft, 'unknown'> & Omit<Plan, 'phases'> {
  const whole = steps.flatMap(({ sig }) => sig);
  const step = steps.length === 1 ? steps[0] : undefined;
  const despite = (...harmless: Doubt[]): Sig =>
    step && allStated(whole, 'doubt').every((doubt) => harmless.includes(doubt)) ? step.sig : [];
  const sig = despite('unknown-route', 'unknown-unit', 'per-area', 'daily-total', 'sliding-scale');
  const routes = orNull(() => toRoutes(whole)) ?? [];
  const schedule = orNull(() => toSchedule(sig, setting.wardTimes));
  const startsAt = steps[0]?.startsAt ?? setting.orderedAt;
  return {
    routes,
    schedule,
    dosing: orNull(() =>
      toDosing(despite('unknown-route', 'unknown-frequency'), schedule, routes, setting.drug),
    ),
    startsAt,
    endsAt: step ? orNull(() => endOf(step, startsAt)) : null,
    count: schedule?.kind === 'once' ? null : orNull(() => stated(sig, 'count') ?? null),
    maxPerDay: orNull(() => dailyLimit(whole)),
  };
}
