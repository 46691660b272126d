import { expect, test } from 'vitest';
import { aDose, aSituation, asNeeded, ofDrug, tryDose } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import { checkPass } from './index.ts';

const listFindingCodes = (attempts, world) =>
  checkPass(attempts, aSituation(world)).map(({ findings }) => findings.map(({ code }) => code));

const duplicateOrders = [
  anOrder(ofDrug('lisinopril 10 mg tablet', '10 mg')),
  anOrder(ofDrug('Zestril 20 mg tablet', '20 mg')),
];

test('the second of two orders for one ingredient on a pass needs a reason', () => {
  const attempts = duplicateOrders.map((order) => tryDose(order).attempt);
  expect(listFindingCodes(attempts, { orders: duplicateOrders })).toEqual([[], ['same-ingredient']]);
});

test('a dose that was picked but not scanned does not count against the next', () => {
  const [picked, scanned] = duplicateOrders.map((order) => tryDose(order).attempt);
  const attempts = [{ ...picked, packs: [] }, scanned];
  expect(listFindingCodes(attempts, { orders: duplicateOrders })).toEqual([['no-pack'], []]);
});

test('acetaminophen on one pass is summed toward the 4 g ceiling', () => {
  const earlier = anOrder(ofDrug('acetaminophen 3000 mg tablet', '3000 mg', { schedule: asNeeded() }));
  const records = [aDose(earlier, { now: addMinutes(NOW, -150) }, { indication: 'pain' })];
  const orders = [
    anOrder(ofDrug('acetaminophen 1000 mg tablet', '1000 mg')),
    anOrder(ofDrug('acetaminophen-caffeine 500-65 mg tablet', '1 tablet')),
  ];
  const attempts = orders.map((order) => tryDose(order).attempt);
  expect(listFindingCodes(attempts, { orders, records })).toEqual([[], ['same-ingredient', 'acetaminophen']]);
});
