import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  doseStrength,
  type Drug,
  drugSchema,
  emptyEntry,
  isHighAlert,
  knownNames,
  readDrug,
  readProductEntry,
  tallMan,
  writeIngredient,
  writeStrength,
} from './index.ts';
import { aliases } from './table/aliases.ts';

function summary({ ingredients, form, release, packSize }: Drug) {
  const contents = ingredients.map(
    (one) => `${writeIngredient(one)} ${one.strength ? writeStrength(one.strength) : '?'}`,
  );
  const pack = packSize && `${packSize.value} ${packSize.unit}`;
  return [contents.join(' + '), release !== 'immediate' && release, form, pack].filter(Boolean).join(', ');
}

describe('untidy names', () => {
  test.each([
    ['METOPROLOL TART 25MG TAB', 'metoprolol tartrate 25 mg, tablet, 1 tablet'],
    ['Toprol-XL 50 mg tablet', 'metoprolol succinate 50 mg, extended, tablet, 1 tablet'],
    ['digoxin .125mgTab', 'digoxin 0.125 mg, tablet, 1 tablet'],
    ['Lorazepam 0,5 mg tablet', 'lorazepam 0.5 mg, tablet, 1 tablet'],
    ['Losartan potassium 50 mg tablet', 'losartan potassium 50 mg, tablet, 1 tablet'],
    ['ondansetron (ZOFRAN) 4 mg/2 mL vial', 'ondansetron 4 mg/2 mL, injection, 2 mL'],
    ['Ondansetron 2mg/mL-20mL vial', 'ondansetron 2 mg/mL, injection, 20 mL'],
    ['Heparin 5,000 units/mL vial', 'heparin 5000 units/mL, injection'],
    ['Morphine 10 mg/5 mL oral solution', 'morphine 10 mg/5 mL, oral liquid'],
    [
      'Penicillin G potassium 5 million units vial',
      'penicillin g potassium 5000000 units, injection, 1 vial',
    ],
    ['Acetaminophen-hydrocodone 5-325 mg tab', 'acetaminophen 325 mg + hydrocodone 5 mg, tablet, 1 tablet'],
    ['Percocet 10/325 tablet', 'oxycodone 10 mg + acetaminophen 325 mg, tablet, 1 tablet'],
    [
      'DuoNeb 0.5-2.5 (3) mg/3 mL',
      'ipratropium 0.5 mg/3 mL + albuterol 2.5 mg/3 mL, inhalation liquid, 3 mL',
    ],
    ['Vancomycin 1 g in NS 0.9% 250 mL', 'vancomycin 1 g/250 mL, injection, 250 mL'],
    ['Lidocaine 0.4% dextrose 5% 500 mL bag', 'lidocaine 4 mg/mL, injection, 500 mL'],
    [
      '1000 ML glucose 50 MG/ML / potassium chloride 0.02 MEQ/ML Injection',
      'potassium chloride 0.02 mEq/mL, injection, 1000 mL',
    ],
    ['D5 ½NS 1 L', 'dextrose 50 mg/mL + sodium chloride 4.5 mg/mL, injection, 1000 mL'],
    ['Fentanyl 25 mcg/hr patch', 'fentanyl 25 mcg/h, patch, 1 patch'],
    ['Hydrocortisone 1% cream 30 g', 'hydrocortisone 10 mg/g, cream, 30 g'],
    ['Insulin (Humulin R) U-500 pen', 'insulin regular 500 units/mL, injection'],
    ['Vitamin D 3 mg tablet', 'vitamin d 3 mg, tablet, 1 tablet'],
    ['ACETAMIN/HYDROCODON 325MG/5MG', 'acetaminophen 325 mg + hydrocodone 5 mg'],
    ['Lidocaine 1% (Numbex) for suturing', 'lidocaine 10 mg/mL'],
  ])('%s', (name, expected) => {
    expect(summary(readDrug(name))).toBe(expected);
    expect(readDrug(name).isFullyResolved).toBe(true);
  });

  test.each([
    'Heparin 5000 units 10 mL vial',
    'Heparin 2 500 units/mL',
    'Heparin 5.000 units/mL',
    'Morphine 1-5 mg',
    'Warfarin 5 mg 2 mg tablet',
    'Lorazepam tab.5 mg',
    'Gentamicin 5 mg/kg',
    '3% NS',
  ])('the strength of "%s" is not guessed', (name) => {
    expect(readDrug(name).ingredients.map(({ strength }) => strength)).toEqual([null]);
  });

  test.each([
    'Zorbitol',
    'Amlodipine/zorbitol 5/10 mg tablet',
    'Tylenol Sinus',
    'NS 1000 mL zorbitol',
    'Aspirin (with zorbitol)',
    '',
  ])('"%s" may hold more than was found', (name) => {
    expect(readDrug(name).isFullyResolved).toBe(false);
  });

  test('any text reads as a valid drug', () => {
    const word = fc.oneof(
      fc.constantFrom(
        ...'heparin zosyn percocet ns d5w mg mL % / - ( ) in tablet patch hr million 0 sodium'.split(' '),
      ),
      fc.nat().map(String),
      fc.string({ unit: 'binary', maxLength: 6 }),
    );
    return fc.assert(
      fc.property(
        fc.array(word, { maxLength: 14 }),
        (words) => void drugSchema.parse(readDrug(words.join(' '))),
      ),
      { numRuns: 1000 },
    );
  });
});

test('every ingredient reads as itself, and every alias in full', () => {
  const contents = (name: string) =>
    readDrug(name)
      .ingredients.map((one) => one.name)
      .join();
  expect(knownNames().ingredients.filter((name) => contents(name) !== name)).toEqual([]);
  const spellings = aliases
    .trim()
    .split('\n')
    .flatMap((line) => line.replace(/ = .*/, '').split(', '));
  expect(spellings.filter((name) => !readDrug(`aspirin + ${name}`).isFullyResolved)).toEqual([]);
});

test.each([
  ['Zosyn 4.5 g vial', '4.5 g'],
  ['Piperacillin 3000 mg / tazobactam 375 mg injection', '3375 mg'],
  ['Augmentin 875-125 mg tablet', '875 mg'],
  ['Norco 5-325 mg tablet', null],
])('a dose of %s counts in %s', (name, expected) => {
  const strength = doseStrength(readDrug(name));
  expect(strength && writeStrength(strength)).toBe(expected);
});

test("an entry's fields fill in what its name leaves out, but a contradiction is not settled", () => {
  const brand = readProductEntry({
    ...emptyEntry,
    name: 'Zorbex',
    ingredients: 'diltiazem',
    strength: '120 mg',
    form: 'capsule',
    release: 'extended',
  });
  expect([summary(brand), brand.isFullyResolved]).toEqual([
    'diltiazem 120 mg, extended, capsule, 1 capsule',
    true,
  ]);
  expect(
    doseStrength(readProductEntry({ ...emptyEntry, name: 'Warfarin 5 mg tablet', strength: '1 mg' })),
  ).toBeNull();
});

describe('high-alert drugs', () => {
  test.each([
    ['Lantus', true],
    ['Eliquis 5 mg tablet', true],
    ['Norco 5-325 mg tablet', true],
    ['Potassium chloride 2 mEq/mL vial', true],
    ['Sodium chloride 3% bag', true],
    ['Potassium chloride 20 mEq in 1000 mL NS', false],
    ['Potassium chloride 20 mEq ER tablet', false],
    ['Sodium chloride 0.9% bag', false],
    ['Naloxone', false],
  ])('%s: %s', (name, expected) => {
    expect(isHighAlert(readDrug(name))).toBe(expected);
  });

  test("the formulary's flag decides, and the route where the name gives no form", () => {
    expect(isHighAlert({ ...readDrug('Heparin flush'), highAlert: false })).toBe(false);
    expect(isHighAlert({ ...readDrug('Digoxin'), highAlert: true })).toBe(true);
    expect(
      ['oral', 'intravenous'].map((route) => isHighAlert({ ...readDrug('KCl'), routes: [route] })),
    ).toEqual([false, true]);
  });
});

test('look-alike names get tall-man letters', () => {
  expect(tallMan('HYDROXYZINE 25 mg, Hydralazine, aspirin')).toBe('hydrOXYzine 25 mg, hydrALAZINE, aspirin');
});
