import Big from 'big.js';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { doseOf } from '../../../../test/support/doses.ts';
import { readDrug } from '../drugs/index.ts';
import { addUpPacks } from './pack-arithmetic.ts';

const tally = (ordered, dose, packs, entered?) =>
  addUpPacks(
    packs.map((name) => ({ drug: readDrug(name) })),
    readDrug(ordered),
    doseOf(dose),
    entered,
  );
const gives = (dose, value, unit) => ({ result: 'enough', dose, measure: { value, unit } });

const apap = (mg) => `acetaminophen ${mg} mg tablet`;
const norco = 'hydrocodone-acetaminophen 5-325 mg tablet';

test.for([
  [
    'the first of two tablets asks for one more',
    apap(325),
    '650 mg',
    [apap(325)],
    { result: 'short', total: '325', morePacks: 1 },
  ],
  [
    '650 mg passes on the second 325 mg tablet',
    apap(325),
    '650 mg',
    [apap(325), apap(325)],
    gives('650', '2', 'tablet'),
  ],
  ['a third is surplus', apap(325), '650 mg', Array(3).fill(apap(325)), { result: 'surplus' }],
  [
    'a pack that makes an earlier one needless is surplus',
    apap(325),
    '650 mg',
    [apap(325), apap(650)],
    { result: 'surplus' },
  ],
  [
    '500 mg tablets cannot make 650 mg',
    apap(325),
    '650 mg',
    [apap(500), apap(500)],
    { result: 'indivisible' },
  ],
  [
    '0.125 mg passes with a 125 mcg tablet',
    'digoxin',
    '0.125 mg',
    ['digoxin 125 mcg tablet'],
    gives('0.125', '1', 'tablet'),
  ],
  ['half a tablet', 'metoprolol', '12.5 mg', ['metoprolol 25 mg tablet'], gives('12.5', '0.5', 'tablet')],
  ['never half a capsule', 'gabapentin', '150 mg', ['gabapentin 300 mg capsule'], { result: 'indivisible' }],
  [
    'tablets of two strengths add up',
    'warfarin',
    '7.5 mg',
    ['warfarin 5 mg tablet', 'warfarin 2.5 mg tablet'],
    gives('7.5', '2', 'tablet'),
  ],
  [
    'part of a vial is drawn up',
    'lorazepam',
    '0.5 mg',
    ['lorazepam 2 mg/mL 1 mL vial'],
    gives('0.5', '0.25', 'mL'),
  ],
  [
    '"1 tablet" means one of the ordered strength',
    'metoprolol 25 mg tablet',
    '1 tablet',
    ['metoprolol 50 mg tablet'],
    gives('1', '0.5', 'tablet'),
  ],
  [
    '"1 tablet" of no stated strength is for the nurse to enter',
    'metoprolol',
    '1 tablet',
    ['metoprolol 50 mg tablet'],
    { result: 'unknown' },
  ],
  [
    'a combination dosed by its total',
    'Zosyn',
    '4.5 g',
    ['piperacillin-tazobactam 4.5 g vial'],
    { result: 'enough', dose: '4.5' },
  ],
  ['a combination dosed by one ingredient', norco, '5-10 mg', [norco, norco], gives('10', '2', 'tablet')],
  ['a combination dosed by no figure of the pack', norco, '7.5 mg', [norco], { result: 'unknown' }],
  [
    'a vial that holds more than a range leaves the choice open',
    'morphine',
    '2-4 mg',
    ['morphine 10 mg/mL 1 mL vial'],
    { result: 'enough', dose: null },
  ],
  ['units never become mg', 'heparin', '50 mg', ['heparin 5000 units/mL 1 mL vial'], { result: 'unknown' }],
  [
    'mEq never become mg',
    'potassium chloride',
    '20 mg',
    ['potassium chloride 20 mEq tablet'],
    { result: 'unknown' },
  ],
])('%s', ([, ordered, dose, packs, expected]) => {
  expect(tally(ordered, dose, packs)).toMatchObject(expected);
});

test('a vial of unknown size says how much of an entered dose to draw up', () => {
  expect(tally('insulin lispro', '4 units', ['insulin lispro 100 units/mL injection'], '4')).toEqual({
    result: 'unknown',
    measure: { value: '0.04', unit: 'mL' },
  });
});

test('n tablets make n times their strength exactly: one fewer is short, and one more is surplus', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 2, max: 12 }), (mcg, count) => {
      const dose = new Big(mcg).times(count).div(1000).toFixed();
      const results = [count - 1, count, count + 1].map((packs) =>
        tally('levothyroxine', `${dose} mg`, Array(packs).fill(`levothyroxine ${mcg} mcg tablet`)),
      );
      expect(results).toMatchObject([
        { morePacks: 1 },
        gives(dose, `${count}`, 'tablet'),
        { result: 'surplus' },
      ]);
    }),
  ));

test('whatever is scanned, a dose filled from the packs lies in the order and in the packs', () =>
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(1, 2.5, 5, 10, 20, 50), { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 60 }),
      fc.constantFrom(0, 0, 5, 20),
      (strengths, low, span) => {
        const packs = strengths.map((mg) => `prednisone ${mg} mg tablet`);
        const { result, dose } = tally('prednisone', `${low}-${low + span} mg`, packs);
        const held = strengths.reduce((a, b) => a + b);
        expect(result === 'short').toBe(held < low);
        expect(tally('prednisone', `${low}-${low + span} mg`, packs.reverse()).result).toBe(result);
        if (dose) expect(Number(dose)).toBe(Math.min(held, low + span));
      },
    ),
  ));
