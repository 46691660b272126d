import { expect, test } from 'vitest';
import { anOrder } from '../../../../test/support/orders.ts';
import { aPatient, aRecord, NOW, sampleFacility } from '../../../../test/support/samples.ts';
import { latenessOf } from '../board/index.ts';
import { addHours, addMinutes } from '../time/index.ts';
import { medicationReport, vitalTrends } from './sbar.ts';

const aChart = (given) => ({ patient: aPatient(), records: [], orders: [], dosesElsewhere: [], ...given });
const at = (times) => anOrder({ schedule: { kind: 'clock', times, everyDays: 1, weekdays: [] } });
const [BEFORE_SEVEN, AFTER_SEVEN] = [addHours(NOW, 8.75), addHours(NOW, 9.25)];

test.for([BEFORE_SEVEN, AFTER_SEVEN])(
  'on either side of 19:00 the report covers the day and looks through the night',
  (now) => {
    const order = at(['10:00', '14:00', '22:00']);
    const asNeeded = anOrder({
      schedule: { kind: 'as-needed', indication: null, minIntervalMinutes: null, maxDosesPerDay: null },
    });
    const onHold = anOrder({ status: 'on-hold' });
    const held = aRecord('dose', {
      status: 'held',
      orderId: order.id,
      orderVersion: 1,
      drugName: order.drugName,
      dueAt: NOW,
      reason: 'Pulse 52',
    });
    const orders = [order, asNeeded, onHold, anOrder({ status: 'discontinued' })];
    expect(medicationReport(aChart({ orders, records: [held] }), now, sampleFacility)).toMatchObject({
      due: [
        { dueAt: addHours(NOW, 4), state: 'overdue' },
        { dueAt: addHours(NOW, 12), state: 'upcoming' },
      ],
      withheld: [held],
      asNeeded: [{ order: asNeeded, last: undefined }],
      blocked: [onHold],
    });
  },
);

test('a trend is the last three readings of the last day, and one reading is no trend', () => {
  const records = [
    aRecord('vitals', { spo2: 99 }, { occurredAt: addHours(NOW, -25) }),
    ...[70, 80, 95].map((heartRate, index) =>
      aRecord('vitals', { heartRate }, { occurredAt: addHours(NOW, index - 3) }),
    ),
    aRecord('vitals', { heartRate: 118, spo2: 93 }),
  ];
  expect(vitalTrends(records, NOW)).toMatchObject([
    { measure: 'heartRate', readings: [{ value: 80 }, { value: 95 }, { value: 118 }] },
  ]);
});

test('the board counts a dose once its window has closed, and a round once it is 15 minutes late', () => {
  const chart = aChart({ orders: [at(['10:00', '14:00'])] });
  expect(
    [59, 61, 76, 302].map((minutes) => latenessOf(chart, addMinutes(NOW, minutes), sampleFacility)),
  ).toEqual([
    { doses: [], round: null },
    { doses: [NOW], round: null },
    { doses: [NOW], round: addHours(NOW, 1) },
    { doses: [NOW, addHours(NOW, 4)], round: addHours(NOW, 1) },
  ]);
});
