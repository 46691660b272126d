import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aDose, aSituation, asNeeded, ofDrug, packOf, tryDose } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { unscannedDoseBody } from './index.ts';

const at = (hours) => addHours(NOW, hours);
const forPain = { indication: 'pain' };
const findings = (order, world, entries = {}) => tryDose(order, world, { ...forPain, ...entries }).findings;
const prn = (drug, dose, limits = {}, rest = {}) =>
  anOrder(ofDrug(drug, dose, { schedule: asNeeded(limits), ...rest }));
const mg = (value) => ({ value: `${value}`, unit: 'mg' });

function chartedAfterwards(order, amount, hours) {
  const entered = { order, amount, dueAt: null, route: 'oral', site: null, reason: 'Outage' };
  return aRecord('dose', unscannedDoseBody(entered, aSituation()), { occurredAt: at(hours) });
}

test('500 mg as needed, 2 h apart and 1,000 mg a day: 09:00 asks why, 10:00 passes, 12:00 is blocked', () => {
  const order = prn('naproxen 500 mg tablet', '500 mg', { minIntervalMinutes: 120 }, { maxPerDay: mg(1000) });
  const records = [aDose(order, { now: at(-2) }, forPain)];
  expect(findings(order, { records, now: at(-1) })).toMatchObject([{ code: 'too-soon' }]);
  records.push(aDose(order, { records }, forPain));
  expect(findings(order, { records, now: at(2) })).toEqual([
    { code: 'daily-maximum', amount: mg(1500), limit: mg(1000), at: at(22) },
  ]);
  expect(findings(order, { records, now: at(22) })).toEqual([]);
});

test.for([
  ['doses', { maxDosesPerDay: 1 }, null, 'daily-count'],
  ['tablets', {}, { value: '1', unit: 'tablet' }, 'daily-maximum'],
  ['grams', {}, { value: '0.5', unit: 'g' }, 'daily-maximum'],
  ['a unit that the dose does not convert to', {}, { value: '10', unit: 'mL' }, 'limit-unchecked'],
])('a maximum in %s is never passed by a second dose', ([, limits, maxPerDay, code]) => {
  const records = [chartedAfterwards('Naprosyn', mg(500), -5)];
  expect(findings(prn('naproxen 500 mg tablet', '500 mg', limits, { maxPerDay }), { records })).toMatchObject(
    [{ code }],
  );
});

test('acetaminophen is summed across products, up to 4 g', () => {
  const norco = prn('hydrocodone-acetaminophen 5-325 mg tablet', '1-2 tablet');
  const records = [
    chartedAfterwards('Tylenol', { value: '3', unit: 'g' }, -20),
    chartedAfterwards(norco, { value: '2', unit: 'tablet' }, -5),
  ];
  const withTablets = (count) => findings(norco, { records }, { codes: Array(count).fill(packOf(norco)) });
  expect(withTablets(1)).toMatchObject([{ code: 'no-witness' }]);
  expect(withTablets(2)).toMatchObject([{ code: 'acetaminophen', amount: mg(4300) }, { code: 'no-witness' }]);
});

test('acetaminophen of unknown amount makes the total "not checked"', () => {
  const records = [chartedAfterwards('Percocet', { value: '2', unit: 'tablet' }, -5)];
  expect(findings(prn('acetaminophen 500 mg tablet', '500 mg'), { records })).toMatchObject([
    { code: 'limit-unchecked' },
  ]);
});

test("a child's acetaminophen is also held against their weight", () => {
  const order = prn('acetaminophen 500 mg tablet', '500 mg');
  const patient = aPatient({ birthDate: '2025-02-01' });
  const records = [chartedAfterwards(order, mg(500), -6), aRecord('vitals', { weight: 12 })];
  expect(findings(order, { patient })).toMatchObject([{ code: 'limit-unchecked' }]);
  expect(findings(order, { patient, records })).toMatchObject([
    { code: 'child-acetaminophen', limit: mg(900) },
  ]);
});

test('acetaminophen is "not checked" for a patient with no birth date and no weight', () => {
  const patient = aPatient({ birthDate: null });
  expect(findings(prn('acetaminophen 500 mg tablet', '500 mg'), { patient })).toMatchObject([
    { code: 'limit-unchecked' },
  ]);
});

test('in whatever order doses are checked, those that pass never exceed the maximum in any 24 hours', () => {
  const order = prn('naproxen 500 mg tablet', '500 mg', { minIntervalMinutes: 1 }, { maxPerDay: mg(1500) });
  return fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 0, max: 60 }), { minLength: 4, maxLength: 14 }), (hours) => {
      const records = [];
      for (const now of hours.map(at)) {
        if (findings(order, { records, now }).length === 0) records.push(aDose(order, { now }, forPain));
      }
      const inDayFrom = (start) =>
        records.filter(({ occurredAt }) => start <= occurredAt && occurredAt < addHours(start, 24));
      expect(records.length).toBeGreaterThanOrEqual(3);
      expect(Math.max(...records.map(({ occurredAt }) => inDayFrom(occurredAt).length))).toBeLessThanOrEqual(
        3,
      );
    }),
  );
});

test.for([
  [3500, []],
  [3501, [{ code: 'acetaminophen', limit: mg(4000) }]],
])('after %i mg of acetaminophen, an adult dose of 500 mg finds %j', ([earlierMg, expected]) => {
  const order = prn('acetaminophen 500 mg tablet', '500 mg');
  expect(findings(order, { records: [chartedAfterwards(order, mg(earlierMg), -6)] })).toMatchObject(expected);
});

test.for([
  ['the day before the 16th birthday', '2011-02-10', [{ code: 'limit-unchecked' }]],
  ['the 16th birthday', '2011-02-09', []],
])('only a child needs a weight for the acetaminophen limit: %s', ([, birthDate, expected]) => {
  const order = prn('acetaminophen 500 mg tablet', '500 mg');
  expect(findings(order, { patient: aPatient({ birthDate }) })).toMatchObject(expected);
});
