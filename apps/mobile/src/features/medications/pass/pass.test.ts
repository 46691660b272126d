import { addHours } from '@bedside/clinical/time';
import { expect, test } from 'vitest';
import { aSituation, tryDose } from '../../../../../../test/support/doses.ts';
import { anOrder } from '../../../../../../test/support/orders.ts';
import { getCachedChecks } from './pass';

function createPassedDose() {
  const order = anOrder();
  const situation = aSituation({ orders: [order] });
  const lines = [tryDose(order).attempt];
  const checks = getCachedChecks(lines, situation);
  expect(checks[0]?.findings).toEqual([]);
  return { order, situation, lines, checks };
}

test('getCachedChecks reuses the checks of unchanged inputs', () => {
  const { situation, lines, checks } = createPassedDose();
  expect(getCachedChecks(lines, { ...situation })).toBe(checks);
});

test('getCachedChecks checks again when the chart changes within the same second', () => {
  const { order, situation, lines } = createPassedDose();
  const chart = { ...situation.chart, orders: [{ ...order, status: 'discontinued' as const }] };
  expect(getCachedChecks(lines, { ...situation, chart })[0]?.findings).toMatchObject([
    { code: 'discontinued' },
  ]);
});

test('getCachedChecks checks again when time passes', () => {
  const { situation, lines } = createPassedDose();
  const now = addHours(situation.now, 2);
  expect(getCachedChecks(lines, { ...situation, now })[0]?.findings).toMatchObject([{ code: 'late' }]);
});
