import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anOrder, aPhase } from '../../../../test/support/orders.ts';
import { newYork, NOW } from '../../../../test/support/samples.ts';
import { addHours, addMinutes } from '../time/index.ts';
import { phaseAt, phaseOfDose, scheduledDoses } from './doses.ts';
import type { MedOrder, Schedule } from './order.ts';

const clock = (times: string[], everyDays = 1, weekdays: number[] = []): Schedule => ({
  kind: 'clock',
  times,
  everyDays,
  weekdays,
});
const due = (order: MedOrder, from: string, hours: number) =>
  scheduledDoses(order, { from, to: addHours(from, hours) }, newYork).map(({ dueAt }) => dueAt.slice(5, 16));

test('daily at 14:00 follows the wall clock into summer time', () => {
  expect(due(anOrder({ schedule: clock(['14:00']) }), '2027-03-13T05:00:00.000Z', 47)).toEqual([
    '03-13T19:00',
    '03-14T18:00',
  ]);
});

test('a repeated hour gives one dose', () => {
  expect(due(anOrder({ schedule: clock(['01:30']) }), '2027-11-07T04:00:00.000Z', 25)).toEqual([
    '11-07T05:30',
  ]);
});

test('a dose in a skipped hour moves forward, and never doubles another', () => {
  const night = '2027-03-14T05:00:00.000Z';
  expect(due(anOrder({ schedule: clock(['02:30']) }), night, 12)).toEqual(['03-14T07:30']);
  expect(due(anOrder({ schedule: clock(['02:30', '03:30']) }), night, 12)).toEqual(['03-14T07:30']);
});

test('an interval counts elapsed time across a clock change', () => {
  const startsAt = '2027-03-14T02:00:00.000Z';
  const order = anOrder({ startsAt, schedule: { kind: 'interval', everyMinutes: 360 } });
  expect(due(order, startsAt, 13)).toEqual(['03-14T02:00', '03-14T08:00', '03-14T14:00']);
});

test('an order first seen today opens no dose more than 12 hours old, and the older ones use up its count', () => {
  const order = anOrder({
    startsAt: addHours(NOW, -24),
    count: 6,
    schedule: { kind: 'interval', everyMinutes: 360 },
  });
  expect(due(order, addHours(NOW, -48), 96)).toEqual([
    '02-09T03:00',
    '02-09T09:00',
    '02-09T15:00',
    '02-09T21:00',
  ]);
});

test('every other day counts from the first dose, and weekdays are kept to', () => {
  expect(due(anOrder({ startsAt: NOW, schedule: clock(['09:00'], 2) }), NOW, 96)).toEqual([
    '02-10T14:00',
    '02-12T14:00',
  ]);
  expect(due(anOrder({ schedule: clock(['21:00'], 1, [3, 7]) }), NOW, 168)).toEqual([
    '02-11T02:00',
    '02-15T02:00',
  ]);
});

test('nothing fell due while the order was on hold', () => {
  const order = anOrder({ pauses: [{ from: addHours(NOW, 1), to: addHours(NOW, 30) }] });
  expect(due(order, NOW, 72)).toEqual(['02-09T15:00', '02-11T15:00']);
});

test('where two steps of a taper meet, the dose is the later one’s', () => {
  const turn = addHours(NOW, 24);
  const phases = [
    aPhase({ endsAt: turn }),
    aPhase({
      startsAt: turn,
      endsAt: addHours(turn, 1),
      dosing: { kind: 'amount', low: '5', high: '5', unit: 'mg' },
    }),
  ];
  const order = anOrder({ phases });
  expect(
    scheduledDoses(order, { from: NOW, to: addHours(NOW, 99) }, newYork).map(({ phase }) => phase),
  ).toEqual(phases);
  expect([-4, 0, 24, 26].map((hours) => phaseAt(order, addHours(NOW, hours)))).toEqual([
    null,
    ...phases,
    null,
  ]);
  expect(phaseOfDose(order, addMinutes(NOW, -0.5), newYork)).toBeNull();
});

test('the doses of a span are the same however it is cut up, and never exceed the count', () => {
  const times = fc.subarray(['00:00', '01:30', '02:30', '03:30', '09:00', '23:59'], { minLength: 1 });
  const schedules = fc.oneof(
    fc.tuple(times, fc.integer({ min: 1, max: 9 }), fc.subarray([1, 4, 7])).map((parts) => clock(...parts)),
    fc.integer({ min: 200, max: 5000 }).map((everyMinutes): Schedule => ({ kind: 'interval', everyMinutes })),
  );
  const hours = fc.integer({ min: 0, max: 1000 });
  return fc.assert(
    fc.property(
      schedules,
      fc.option(fc.integer({ min: 1, max: 60 })),
      hours,
      hours,
      (schedule, count, start, cut) => {
        const order = anOrder({ schedule, count, startsAt: addHours(NOW, start) });
        const whole = due(order, NOW, 1000);
        expect([...due(order, NOW, cut), ...due(order, addHours(NOW, cut), 1000 - cut)]).toEqual(whole);
        expect(whole.length).toBeLessThanOrEqual(count ?? Infinity);
      },
    ),
  );
});

test.for([
  [720, ['02-09T03:00']],
  [721, []],
] as const)('a dose due %i minutes before its order was first seen opens as %j', ([minutes, expected]) => {
  const order = anOrder({ startsAt: addMinutes(NOW, -minutes), schedule: { kind: 'once' } });
  expect(due(order, addHours(NOW, -24), 48)).toEqual(expected);
});

test("two times that a skipped hour merges use one dose of the order's count", () => {
  const startsAt = '2027-03-14T05:00:00.000Z';
  const order = anOrder({ startsAt, count: 2, schedule: clock(['02:30', '03:30']) });
  expect(due(order, startsAt, 72)).toEqual(['03-14T07:30', '03-15T06:30']);
});
