import { expect, test } from 'vitest';
import { aSituation, doseOf, ofDrug, packOf, tryDose } from '../../../../test/support/doses.ts';
import { aProduct } from '../../../../test/support/drugs.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { checkRate } from './index.ts';

const order = anOrder(
  ofDrug('diltiazem 1 mg/mL injection', '', {
    dosing: doseOf('5-15 mL/h', 'infusion'),
    schedule: { kind: 'continuous' },
    routes: ['intravenous'],
  }),
);
const listCodes = (findings) => findings.map(({ code }) => code);

test('a second bag is surplus', () => {
  const { findings } = tryDose(order, {}, { codes: [packOf(order), packOf(order)], dose: '10' });
  expect(listCodes(findings)).toEqual(['surplus-pack']);
});

test('a bag of another concentration is blocked where the rate is a volume', () => {
  const bag = aProduct('diltiazem 2 mg/mL injection');
  const { findings } = tryDose(order, { products: [bag] }, { codes: bag.barcodes, dose: '10' });
  expect(listCodes(findings)).toEqual(['other-concentration', 'other-drug']);
});

test.for([
  ['15', 'mL/h', []],
  ['15.1', 'mL/h', ['wrong-dose']],
  ['15', 'mg/h', ['wrong-dose']],
])('for 5 to 15 mL/h, a change to %s %s finds %j', ([value, unit, expected]) => {
  expect(listCodes(checkRate(order, { value, unit }, aSituation()))).toEqual(expected);
});

test('the rate cannot be changed while the order is on hold', () => {
  const findings = checkRate({ ...order, status: 'on-hold' }, { value: '10', unit: 'mL/h' }, aSituation());
  expect(listCodes(findings)).toEqual(['on-hold']);
});
