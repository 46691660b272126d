import { instantAt, minutesBetween, nextShift, shiftAt, toInstant, wallClock } from '@bedside/clinical/time';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { NOW } from '../../../../../test/support/samples.ts';
import { zoneAround } from './zone.ts';

const newYork = zoneAround('America/New_York', NOW);
const shiftTimes = { day: '07:00', night: '19:00' };

/** A zone, and an instant within two days of one of its clock changes. */
const nearAChange = fc
  .tuple(
    fc.constantFrom(
      'America/New_York',
      'Europe/London',
      'Australia/Lord_Howe',
      'America/Santiago',
      'Asia/Kathmandu',
    ),
    fc.nat(5),
    fc.integer({ min: -192, max: 192 }),
  )
  .map(([name, change, quarters]) => {
    const zone = zoneAround(name, NOW);
    return { zone, instant: toInstant(Date.parse(zone.changes[change]?.at ?? NOW) + quarters * 900_000) };
  });

test('a list of offsets tells the same wall time as the zone database', async () => {
  await fc.assert(
    fc.property(nearAChange, ({ zone, instant }) => {
      const expected = DateTime.fromISO(instant, { zone: zone.name });
      const wall = wallClock(instant, zone);
      expect(wall).toEqual({ day: expected.toISODate(), time: expected.toFormat('HH:mm') });
      expect(wallClock(instantAt(wall, zone), zone)).toEqual(wall);
    }),
    { numRuns: 500 },
  );
});

test('every instant is in one shift, and shifts leave no gap', async () => {
  await fc.assert(
    fc.property(nearAChange, ({ zone, instant }) => {
      const shift = shiftAt(instant, { zone, shiftTimes });
      expect(shift.startsAt <= instant && instant < shift.endsAt).toBe(true);
      expect(nextShift(shift, { zone, shiftTimes }).startsAt).toBe(shift.endsAt);
    }),
  );
});

test('a skipped hour moves forward, and a repeated hour is its first occurrence', () => {
  expect(instantAt({ day: '2027-03-14', time: '02:30' }, newYork)).toBe('2027-03-14T07:30:00.000Z');
  expect(instantAt({ day: '2027-11-07', time: '01:30' }, newYork)).toBe('2027-11-07T05:30:00.000Z');
});

test('a night shift keeps its date past midnight, and is 13 hours long when the clocks go back', () => {
  const shift = shiftAt('2027-11-07T04:10:00.000Z', { zone: newYork, shiftTimes });
  expect([shift.shiftDate, shift.shift, minutesBetween(shift.startsAt, shift.endsAt) / 60]).toEqual([
    '2027-11-06',
    'night',
    13,
  ]);
});

test('a name that is no zone is refused', () => {
  expect(() => zoneAround('Eastern', NOW)).toThrow('"Eastern" is not a time zone');
});
