import { expect, test } from 'vitest';
import { anOrder } from '../../../../test/support/orders.ts';
import { NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { getLookBackStart } from './look-back.ts';

const daysAgo = (days) => addHours(NOW, -24 * days);
const clock = { kind: 'clock', times: ['09:00'], everyDays: 1, weekdays: [] };
const asNeeded = { kind: 'as-needed', indication: null, minIntervalMinutes: null, maxDosesPerDay: null };

function createOrder(phase, content = {}) {
  const order = anOrder();
  return { ...order, phases: [{ ...order.phases[0], ...phase }], ...content };
}

test.for([
  ['a daily order', createOrder({ schedule: clock }), 2],
  ['an order for Mondays', createOrder({ schedule: { ...clock, weekdays: [1] } }), 7],
  ['an order for every 90 days', createOrder({ schedule: { ...clock, everyDays: 90 } }), 90],
  [
    'an as-needed order at most every 3 days',
    createOrder({ schedule: { ...asNeeded, minIntervalMinutes: 4320 } }),
    3,
  ],
  [
    'a counted order that started 5 days ago',
    createOrder({ schedule: asNeeded, count: 2, startsAt: daysAgo(5) }),
    6,
  ],
  [
    'an order that waits for review',
    createOrder({}, { phases: [], review: { code: 'x', message: 'x' } }),
    35,
  ],
  [
    'a discontinued weekly order',
    createOrder({ schedule: { ...clock, everyDays: 7 } }, { status: 'discontinued' }),
    2,
  ],
])('the look-back for %s', ([, order, expectedDays]) => {
  expect(getLookBackStart([order], NOW)).toBe(daysAgo(expectedDays));
});
