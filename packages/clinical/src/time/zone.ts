import { z } from 'zod';
import { memoizeByReference } from '../memoize/index.ts';
import {
  type ClockTime,
  type Day,
  DAY_MS,
  type Instant,
  instantSchema,
  MINUTE_MS,
  toInstant,
} from './instant.ts';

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

const parseChanges = memoizeByReference((zone: Zone) =>
  zone.changes.map(({ at, offsetMinutes }) => ({ epochMs: Date.parse(at), offsetMinutes })),
);

function getOffsetMs(epochMs: number, zone: Zone): number {
  const { offsetMinutes } = parseChanges(zone).findLast((change) => change.epochMs <= epochMs) ?? zone;
  return offsetMinutes * MINUTE_MS;
}

export function wallClock(instant: Instant, zone: Zone): WallClock {
  const epochMs = Date.parse(instant);
  const local = toInstant(epochMs + getOffsetMs(epochMs, zone));
  return { day: local.slice(0, 10), time: local.slice(11, 16) };
}

/** A time in a repeated hour is its first occurrence. A time in a skipped hour moves forward. */
export function instantAt({ day, time }: WallClock, zone: Zone): Instant {
  const localMs = Date.parse(`${day}T${time}:00.000Z`);
  const offsetBeforeMs = getOffsetMs(localMs - DAY_MS, zone);
  const offsetAfterMs = getOffsetMs(localMs + DAY_MS, zone);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidate) => getOffsetMs(localMs - candidate, zone) === candidate,
  );
  return toInstant(localMs - (offsetMs ?? offsetBeforeMs));
}
