import type { WardTimes } from '../../facility/index.ts';
import { type ClockTime, DAY_MINUTES } from '../../time/index.ts';
import type { Schedule } from '../order.ts';
import { Uncertain } from './doubts.ts';
import { agreed, allStated, distinctMoments, type Moment, type Sig, stated, statesRepeats } from './sig.ts';

function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function shift(time: ClockTime, minutes: number): ClockTime {
  return new Date((toMinutes(time) + minutes) * 60_000).toISOString().slice(11, 16);
}

function timesOf(moments: Moment[], perDay: number | undefined, ward: WardTimes): ClockTime[] {
  const [breakfast, lunch, dinner] = ward.meals;
  const mealCount = moments.length === 1 ? perDay : undefined;
  const times: Record<Moment, readonly (ClockTime | undefined)[]> = {
    morning: ward.daily,
    breakfast: [breakfast],
    noon: ['12:00'],
    lunch: [lunch],
    afternoon: [ward.threeTimesDaily[1]],
    dinner: [dinner],
    evening: [ward.twiceDaily[1]],
    bedtime: ward.bedtime,
    meals: mealCount === 1 ? [breakfast] : mealCount === 2 ? [breakfast, dinner] : ward.meals,
  };
  return moments.flatMap((moment) => times[moment]).filter((time) => time !== undefined);
}

function partOfDay(time: ClockTime): string {
  return time < '11:00' ? 'morning' : time < '16:00' ? 'midday' : 'evening';
}

/** The times that the order names, by the clock or by the day's events. */
function namedTimes(sig: Sig, ward: WardTimes): ClockTime[] | undefined {
  const [exact, perDay] = [stated(sig, 'times'), stated(sig, 'perDay')];
  const byMoment = allStated(sig, 'moments').map((moments) =>
    timesOf(distinctMoments(moments), perDay, ward)
      .map((time) => shift(time, stated(sig, 'minutesAfterMoment') ?? 0))
      .sort(),
  );
  const lists = exact ? [exact, ...byMoment] : byMoment;
  agreed(
    lists.map((times) => times.map(partOfDay)),
    'frequencies-differ',
  );
  return lists[0];
}

/** The mean time between doses, which every way of saying how often must agree on. */
function meanMinutes(sig: Sig, times: ClockTime[] | undefined): number | undefined {
  const perDay = agreed(
    [...allStated(sig, 'perDay'), ...(times ? [times.length] : [])],
    'frequencies-differ',
  );
  const [everyMinutes, perWeek] = [stated(sig, 'everyMinutes'), stated(sig, 'perWeek')];
  const days = agreed(
    [...allStated(sig, 'everyDays'), ...(perWeek ? [7 / perWeek] : [])],
    'frequencies-differ',
  );
  // "Every 48 hours at 09:00" names a time, but not a number of doses a day.
  const isDayStated = days !== undefined || stated(sig, 'perDay') !== undefined;
  if (everyMinutes && everyMinutes % DAY_MINUTES === 0 && perDay === 1 && !isDayStated) return everyMinutes;
  const byDays = (perDay ?? days) && (DAY_MINUTES * (days ?? 1)) / (perDay ?? 1);
  return agreed(
    [everyMinutes, byDays].filter((minutes) => minutes !== undefined),
    'frequencies-differ',
  );
}

function onTheClock(sig: Sig, times: readonly ClockTime[] | undefined): Schedule {
  const [weekdays = [], perWeek] = [stated(sig, 'weekdays'), stated(sig, 'perWeek')];
  if (!times || (perWeek && perWeek !== Math.max(weekdays.length, 1))) throw new Uncertain('no-times');
  const days =
    stated(sig, 'everyDays') ?? (perWeek ? 7 : Math.ceil((stated(sig, 'everyMinutes') ?? 1) / DAY_MINUTES));
  const everyDays = days === 7 && weekdays.length > 0 ? 1 : days;
  if (everyDays > 1 && weekdays.length > (everyDays % 7 === 0 ? 1 : 0)) throw new Uncertain('no-times');
  return { kind: 'clock', times: [...times], everyDays, weekdays };
}

export function toSchedule(sig: Sig, ward: WardTimes): Schedule {
  const [repeats, occasion] = [statesRepeats(sig), stated(sig, 'occasion')];
  const isOnCall = stated(sig, 'isOnCall') ?? (occasion !== undefined && stated(sig, 'count') === 1);
  const isAsNeeded = stated(sig, 'isAsNeeded') || isOnCall;
  // "Every 8 hours post-op" starts at a time that the order does not give.
  if (occasion && !isAsNeeded) throw new Uncertain('unclear-dates');
  const hasOnlyRate = sig.some(({ rate }) => rate) && !repeats && stated(sig, 'count') === undefined;
  if (stated(sig, 'isContinuous') ?? (hasOnlyRate && !isAsNeeded)) {
    if (repeats) throw new Uncertain('frequencies-differ');
    return { kind: 'continuous' };
  }
  if (stated(sig, 'isAsDirected') && !repeats) throw new Uncertain('as-directed');

  const times = namedTimes(sig, ward);
  const minutes = meanMinutes(sig, times);
  if (isAsNeeded) {
    if (stated(sig, 'weekdays')) throw new Uncertain('unread-limit');
    const when = allStated(sig, 'moments').map(distinctMoments)[0] ?? times;
    return {
      kind: 'as-needed',
      indication:
        [allStated(sig, 'indication')[0], occasion, when && `at ${when.join(', ')}`]
          .filter(Boolean)
          .join(', ') || null,
      minIntervalMinutes: minutes ? Math.floor(minutes) : null,
      maxDosesPerDay: agreed(allStated(sig, 'maxDosesPerDay'), 'unread-limit') ?? null,
    };
  }
  if (!repeats) {
    if ((stated(sig, 'count') ?? (stated(sig, 'hasFirstDoseAtStart') && 1)) === 1) return { kind: 'once' };
    throw new Uncertain('no-frequency');
  }
  if (stated(sig, 'isFrequencyRange')) throw new Uncertain('frequency-range');
  const everyMinutes = stated(sig, 'everyMinutes');
  if (everyMinutes && !times) {
    if (stated(sig, 'weekdays')) throw new Uncertain('no-times');
    return { kind: 'interval', everyMinutes };
  }
  if (!times && !minutes) return onTheClock(sig, ward.daily);
  const usual = [ward.daily, ward.twiceDaily, ward.threeTimesDaily, ward.fourTimesDaily];
  return onTheClock(sig, times ?? usual[(stated(sig, 'perDay') ?? 1) - 1]);
}

/** The shortest time from one scheduled dose to the next. Zero where doses do not repeat. */
export function shortestGapMinutes(schedule: Schedule): number {
  if (schedule.kind === 'interval') return schedule.everyMinutes;
  if (schedule.kind !== 'clock') return 0;
  const minutes = schedule.times.map(toMinutes).sort((a, b) => a - b);
  const nextRound = (minutes[0] ?? 0) + schedule.everyDays * DAY_MINUTES;
  return Math.min(...minutes.map((minute, index) => (minutes[index + 1] ?? nextRound) - minute));
}

/** Says a schedule again as directions, so that a remembered one must agree with the rest of its order. */
export function restate(schedule: Schedule): Sig {
  switch (schedule.kind) {
    case 'once':
      return [{ count: 1 }];
    case 'continuous':
      return [{ isContinuous: true }];
    case 'interval':
      return [{ everyMinutes: schedule.everyMinutes }];
    case 'clock': {
      const { times, everyDays, weekdays } = schedule;
      return [{ times, everyDays, weekdays: weekdays.length > 0 ? weekdays : undefined }];
    }
    case 'as-needed': {
      const { minIntervalMinutes: minutes, maxDosesPerDay: doses } = schedule;
      return [{ isAsNeeded: true, everyMinutes: minutes ?? undefined, maxDosesPerDay: doses ?? undefined }];
    }
  }
}
