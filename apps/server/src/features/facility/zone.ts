import { DAY_MS, type Instant, MINUTE_MS, toInstant, type Zone } from '@bedside/clinical/time';
import { IANAZone } from 'luxon';
import { Problem } from '../../problem.ts';

const zones = new Map<string, Zone>();

/** The first minute after `before` at which the offset is no longer what it was then. */
function findChange(zone: IANAZone, before: number, after: number): number {
  if (after - before <= MINUTE_MS) return after;
  const middle = before + Math.floor((after - before) / 2 / MINUTE_MS) * MINUTE_MS;
  return zone.offset(middle) === zone.offset(before)
    ? findChange(zone, middle, after)
    : findChange(zone, before, middle);
}

function createZoneProblem(name: string): Problem {
  return new Problem('invalid', `"${name}" is not a time zone. Use a name such as America/New_York.`);
}

/** Rejects abbreviations and offsets, which Intl accepts: `EST` has no summer time, and `BST` is Bangladesh. */
export function parseZoneName(name: string): string {
  const isRegionName = name.includes('/') || name === 'UTC';
  if (!isRegionName || !IANAZone.isValidZone(name)) throw createZoneProblem(name);
  return name;
}

function listOffsets(name: string, year: number): Zone {
  if (!IANAZone.isValidZone(name)) throw createZoneProblem(name);
  const zone = IANAZone.create(name);
  const start = Date.UTC(year - 1);
  const changes: Zone['changes'] = [];
  for (let day = start; day < Date.UTC(year + 2); day += DAY_MS) {
    const offsetMinutes = zone.offset(day + DAY_MS);
    if (offsetMinutes !== zone.offset(day)) {
      changes.push({ at: toInstant(findChange(zone, day, day + DAY_MS)), offsetMinutes });
    }
  }
  return { name, offsetMinutes: zone.offset(start), changes };
}

/** A zone's offsets through last year, this year and next year. */
export function zoneAround(name: string, now: Instant): Zone {
  const year = now.slice(0, 4);
  const zone = zones.get(year + name) ?? listOffsets(name, Number(year));
  zones.set(year + name, zone);
  return zone;
}
