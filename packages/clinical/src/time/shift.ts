import { z } from 'zod';
import { addDays, addMinutes, clockTimeSchema, daySchema, type Instant } from './instant.ts';
import { instantAt, wallClock, type Zone } from './zone.ts';

export const shiftTimesSchema = z
  .object({ day: clockTimeSchema, night: clockTimeSchema })
  .refine(({ day, night }) => day < night, {
    path: ['night'],
    message: 'The night shift must start later in the day than the day shift',
  });
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

/** A night shift keeps the date on which it started. */
export const shiftKeySchema = z.object({ shiftDate: daySchema, shift: z.enum(['day', 'night']) });
export type ShiftKey = z.infer<typeof shiftKeySchema>;

export interface Shift extends ShiftKey {
  startsAt: Instant;
  endsAt: Instant;
}

export interface ShiftCalendar {
  zone: Zone;
  shiftTimes: ShiftTimes;
}

export function shiftOf({ shiftDate, shift }: ShiftKey, { zone, shiftTimes }: ShiftCalendar): Shift {
  const end =
    shift === 'day'
      ? { day: shiftDate, time: shiftTimes.night }
      : { day: addDays(shiftDate, 1), time: shiftTimes.day };
  const startsAt = instantAt({ day: shiftDate, time: shiftTimes[shift] }, zone);
  return { shiftDate, shift, startsAt, endsAt: instantAt(end, zone) };
}

export function shiftAt(now: Instant, calendar: ShiftCalendar): Shift {
  const today = wallClock(now, calendar.zone).day;
  const dayShift = shiftOf({ shiftDate: today, shift: 'day' }, calendar);
  if (now < dayShift.startsAt) return shiftOf({ shiftDate: addDays(today, -1), shift: 'night' }, calendar);
  return now < dayShift.endsAt ? dayShift : shiftOf({ shiftDate: today, shift: 'night' }, calendar);
}

export function nextShift(shift: Shift, calendar: ShiftCalendar): Shift {
  return shiftAt(shift.endsAt, calendar);
}

export function previousShift(shift: Shift, calendar: ShiftCalendar): Shift {
  return shiftAt(addMinutes(shift.startsAt, -1), calendar);
}
