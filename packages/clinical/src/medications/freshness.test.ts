import { expect, test } from 'vitest';
import { tryDose } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { checkFreshness, ordersReadAt } from './freshness.ts';

const clock = { now: NOW, isVerified: true };
const futureInstant = addHours(NOW, 1);

test("a chart stamped before the server's clock was set back is stale", () => {
  const chart = { readAt: futureInstant, patient: aPatient() };
  expect(checkFreshness(chart, clock)).toMatchObject([{ code: 'stale-phone' }]);
});

test("a hospital read stamped before the server's clock was set back is stale", () => {
  const chart = { readAt: NOW, patient: aPatient({ externalId: 'p1', hospitalReadAt: futureInstant }) };
  expect(checkFreshness(chart, clock)).toMatchObject([{ code: 'stale-hospital' }]);
});

const OLDER = '2027-02-09T14:40:00.000Z';
const NEWER = '2027-02-09T14:59:00.000Z';

test.for([
  ["the phone's refresh", OLDER, NEWER],
  ["the server's read from the hospital", NEWER, OLDER],
])("the orders' age counts from %s when that is older", ([, readAt, hospitalReadAt]) => {
  expect(ordersReadAt({ readAt, patient: aPatient({ externalId: 'p1', hospitalReadAt }) })).toBe(OLDER);
});

test('packs scanned for an earlier version of the order are blocked', () => {
  expect(tryDose(anOrder({ version: 2 }), {}, { scannedVersion: 1 }).findings).toEqual([
    { code: 'changed-since-scan' },
  ]);
});
