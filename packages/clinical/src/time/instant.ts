import { z } from 'zod';

/** Always in the form that `toISOString` gives, so that `<` and `>` order instants. */
export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .refine((instant) => instant >= '1900' && instant < '2400', 'The year must be from 1900 to 2399');
export type Instant = string;

/** A calendar day, YYYY-MM-DD. */
export const daySchema = z.iso.date().refine((day) => day >= '1800', 'The year must be 1800 or later');
export type Day = string;

/** A time on the wall clock, HH:MM. */
export const clockTimeSchema = z.iso.time({ precision: -1 });
export type ClockTime = string;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const LEAP_YEAR_MINUTES = 366 * DAY_MINUTES;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** Accepts year-month-day only, with or without separators, because other orders are ambiguous. */
export function parseDay(input: string): Day | null {
  const [, year, month, day] = /^(\d{4})[-/. ]?(\d\d)[-/. ]?(\d\d)$/.exec(input.trim()) ?? [];
  return daySchema.safeParse([year, month, day].join('-')).data ?? null;
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * MINUTE_MS);
}

export function addHours(instant: Instant, hours: number): Instant {
  return addMinutes(instant, hours * 60);
}

export function addDays(day: Day, days: number): Day {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

/** Negative when `to` is the earlier one. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}

export function earliest(first: Instant, ...others: Instant[]): Instant {
  return others.reduce((a, b) => (b < a ? b : a), first);
}

export function latest(first: Instant, ...others: Instant[]): Instant {
  return others.reduce((a, b) => (b > a ? b : a), first);
}

export function compareInstants(a: Instant, b: Instant): number {
  return a < b ? -1 : Number(a > b);
}
