import type { Instant } from '@bedside/clinical/time';
import pg from 'pg';

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d+))?\+00$/;

/** A working set has a thousand timestamps, and `Date` is several times slower than rewriting the text. */
export function parseTimestamp(timestamp: string): Instant {
  const match = UTC_TIMESTAMP.exec(timestamp);
  if (!match) return new Date(timestamp).toISOString();
  const [, day, time, fraction = ''] = match;
  return `${day}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}Z`;
}

export function createColumnTypes(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // pg would make a local-midnight Date of a date, which moves birth dates by a day.
  types.setTypeParser(pg.types.builtins.DATE, (day) => day);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  return types;
}
