import {
  addDays,
  type Day,
  type Instant,
  minutesBetween,
  wallClock,
  type Zone,
} from '@bedside/clinical/time';
import { useNow } from '../shell/runtime-context';
import { useWorkingSet } from '../sync/use-working-set';
import { t } from './strings';

/** "7 Mar 1948": a month in letters cannot be taken for a day. */
export function formatDay(day: Day): string {
  const month = t('months').split(' ')[Number(day.slice(5, 7)) - 1] ?? '';
  return `${Number(day.slice(8))} ${month} ${day.slice(0, 4)}`;
}

export function formatDuration(exactMinutes: number): string {
  const total = Math.floor(Math.abs(exactMinutes));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('minutes', { minutes });
  if (hours >= 48) return t('days', { days: Math.floor(hours / 24) });
  return minutes === 0 || hours >= 6 ? t('hours', { hours }) : t('hoursMinutes', { hours, minutes });
}

/** Times in the facility's zone, 24-hour. */
export interface Times {
  now: Instant;
  zone: Zone;
  today: Day;
  /** "09:05" */
  clock: (instant: Instant) => string;
  /** "Today", "Yesterday" or "5 Jan" */
  day: (day: Day) => string;
  /** "09:05" today, and otherwise "yesterday 21:00" */
  when: (instant: Instant) => string;
  /** "12 min ago" or "in 2 h" */
  relative: (instant: Instant) => string;
}

function timesAt(now: Instant, zone: Zone): Times {
  const today = wallClock(now, zone).day;
  const day = (shown: Day): string => {
    if (shown === today) return t('today');
    if (shown === addDays(today, -1)) return t('yesterday');
    if (shown === addDays(today, 1)) return t('tomorrow');
    return formatDay(shown).replace(` ${today.slice(0, 4)}`, '');
  };
  const when = (instant: Instant): string => {
    const wall = wallClock(instant, zone);
    if (wall.day === today) return wall.time;
    if (wall.day === addDays(today, -1)) return t('yesterdayAt', { time: wall.time });
    if (wall.day === addDays(today, 1)) return t('tomorrowAt', { time: wall.time });
    return `${day(wall.day)} ${wall.time}`;
  };
  const relative = (instant: Instant): string => {
    const minutes = minutesBetween(now, instant);
    return Math.abs(minutes) < 1
      ? t('justNow')
      : t(minutes < 0 ? 'ago' : 'in', { duration: formatDuration(minutes) });
  };
  return { now, zone, today, day, when, relative, clock: (instant) => wallClock(instant, zone).time };
}

export function useTimes(): Times {
  return timesAt(useNow(), useWorkingSet().facility.zone);
}
