import { z } from 'zod';
import { addMinutes, type ClockTime, type Day, type Instant, instantSchema } from './instant.ts';

/**
 * A time zone as the list of its UTC offsets around today. The server works the list out, so a phone
 * shows facility time whatever its own zone is and however old its zone database.
 */
export const zoneSchema = z.object({
  name: z.string(),
  offsetMinutes: z.int(),
  changes: z.array(z.object({ at: instantSchema, offsetMinutes: z.int() })),
});
export type Zone = z.infer<typeof zoneSchema>;

export interface WallClock {
  day: Day;
  time: ClockTime;
}

function offsetAt(instant: Instant, zone: Zone): number {
  return zone.changes.findLast((change) => change.at <= instant)?.offsetMinutes ?? zone.offsetMinutes;
}

export function wallClock(instant: Instant, zone: Zone): WallClock {
  const local = addMinutes(instant, offsetAt(instant, zone));
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

/** A time in a repeated hour is its first occurrence. A time in a skipped hour moves forward. */
export function instantAt({ day, time }: WallClock, zone: Zone): Instant {
  const local = `${day}T${time}:00.000Z`;
  const before = offsetAt(addMinutes(local, -24 * 60), zone);
  const after = offsetAt(addMinutes(local, 24 * 60), zone);
  const offset = [before, after].find((tried) => offsetAt(addMinutes(local, -tried), zone) === tried);
  return addMinutes(local, -(offset ?? before));
}
