import { type Instant, instantSchema } from '@bedside/clinical/time';
import { DateTime } from 'luxon';

/** Parses a FHIR `dateTime`, in `timeZone` if it has no offset. Null if it is missing or invalid. */
export function readInstant(dateTime: string | undefined, timeZone: string): Instant | null {
  const parsed = DateTime.fromISO(String(dateTime), { zone: timeZone });
  return instantSchema.safeParse(parsed.toUTC().toISO()).data ?? null;
}
