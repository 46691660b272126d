import { type AmountRange, writeDecimal } from '../amounts/index.ts';
import type { Dosing, Phase, Schedule } from './order.ts';

/** Monday first. */
export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Tablets and puffs, as against milligrams and units. */
export function isCountable(unit: string): boolean {
  return !/^(g|mg|mcg|L|mL|units|mEq|mmol)\b|[/%]/.test(unit);
}

function plural(unit: string): string {
  if (!isCountable(unit) || unit === 'each') return unit;
  return `${unit.replace(/ory$/, 'orie').replace(/ch$/, 'che')}s`;
}

/** "5 mg" or "1 to 2 tablets". A dash between doses can be misread. */
export function writeRange({ low, high, unit }: AmountRange): string {
  const ends = [...new Set([low, high].map(writeDecimal))];
  return `${ends.join(' to ')} ${Number(high) > 1 ? plural(unit) : unit}`;
}

/** "650 mg", "15 mg/kg", "125 mL/h" or "Sliding scale" */
export function writeDosing(dosing: Dosing): string {
  if (dosing.kind === 'sliding-scale') return 'Sliding scale';
  return dosing.kind === 'per-kilogram' ? `${writeRange(dosing)}/kg` : writeRange(dosing);
}

function writeInterval(minutes: number): string {
  if (minutes === 60) return 'Every hour';
  return minutes % 60 === 0 ? `Every ${minutes / 60} hours` : `Every ${minutes} minutes`;
}

function writeClock({ times, everyDays, weekdays }: Extract<Schedule, { kind: 'clock' }>): string {
  const named = weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]).join(', ');
  const days = [everyDays > 1 && `Every ${everyDays} days`, named].filter(Boolean).join(' on ');
  return `${days || 'Daily'} at ${times.join(', ')}`;
}

function writeAsNeeded(limits: Extract<Schedule, { kind: 'as-needed' }>): string {
  const { minIntervalMinutes: minutes, indication, maxDosesPerDay: doses } = limits;
  return [
    minutes === null ? 'As needed' : `${writeInterval(minutes)} as needed`,
    indication === null ? '' : ` (${indication})`,
    doses === null ? '' : `, at most ${doses} a day`,
  ].join('');
}

/** "Daily at 09:00, 21:00", "Every 6 hours" or "Every 4 hours as needed (pain)" */
export function writeSchedule(schedule: Schedule): string {
  switch (schedule.kind) {
    case 'once':
      return 'Once';
    case 'continuous':
      return 'Continuous';
    case 'interval':
      return writeInterval(schedule.everyMinutes);
    case 'clock':
      return writeClock(schedule);
    case 'as-needed':
      return writeAsNeeded(schedule);
  }
}

/** An order's `frequency`. */
export function writeFrequency(phases: Phase[]): string {
  const schedules = phases.map(({ schedule, count }) =>
    count === null
      ? writeSchedule(schedule)
      : `${writeSchedule(schedule)}, ${count} dose${count > 1 ? 's' : ''}`,
  );
  const written = [...new Set(schedules)].join('; ');
  return written.length > 300 ? `${written.slice(0, 280).replace(/\S*$/, '')}…` : written;
}
