import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Allergy } from '../patients/index.ts';
import { checkAllergies, type DrugTerm, knownNames, readAllergen, readDrug } from './index.ts';
import { classSpellings } from './table/classes.ts';

const drugs = (...names: string[]) => names.map((name) => ({ name, drug: readDrug(name) }));

function listed(substances: string[], category: Allergy['category'] = 'unknown') {
  return {
    status: 'listed' as const,
    allergies: substances.map((substance) => ({ substance, category, reaction: null })),
  };
}

const verdict = (allergy: string, drug: string, terms?: DrugTerm[]) =>
  checkAllergies(listed([allergy]), drugs(drug), terms).result;

test.each([
  ['PCN', 'Zosyn 4.5 g', 'stop'],
  ['Allergy to penicillin (hives)', 'Amoxicillin', 'stop'],
  ['Tylenol', 'Norco 5-325', 'stop'],
  ['Sulfa (Sulfonamide Antibiotics)', 'Bactrim DS', 'stop'],
  ['ASA', 'Ketorolac', 'stop'],
  ['Theophylline', 'Aminophylline', 'stop'],
  ['Benadryl', 'Dramamine', 'stop'],
  ['ACE inhibitors', 'Lisinopril-HCTZ', 'stop'],
  ['Codeine', 'Morphine', 'stop'],
  ['Opiates', 'Fentanyl', 'stop'],
  ['Heparin', 'Lovenox', 'stop'],
  ['Magnesium', 'Milk of Magnesia', 'stop'],
  ['Zorbitol - rash', 'Zorbitol 5 mg tablet', 'stop'],
  ['Peanut', 'Peanut oil enema', 'stop'],
  ['penicillin', 'Cefazolin', 'caution'],
  ['Keflex', 'Meropenem', 'caution'],
  ['Morphine', 'Fentanyl', 'caution'],
  ['sulfa', 'Morphine sulfate', 'clear'],
  ['Morphine sulfate', 'Magnesium sulfate', 'clear'],
  ['Statins', 'Nystatin', 'clear'],
  ['Latex', 'Heparin latex-free syringe', 'clear'],
  ['Milk', 'Milk of Magnesia', 'clear'],
  ['NKDA', 'Aspirin', 'clear'],
  ['Penicilin', 'Amoxicillin', 'unchecked'],
  ['Penicillin and zorbitol', 'Aspirin', 'unchecked'],
  ['Antibiotics', 'Aspirin', 'unchecked'],
  ['Penicillin', 'Zorbitol', 'unchecked'],
])('allergy "%s" with %s: %s', (allergy, drug, expected) => {
  expect(verdict(allergy, drug)).toBe(expected);
});

test('allergies that were not assessed are not checked, and none known is clear', () => {
  expect(checkAllergies({ status: 'not-assessed', allergies: [] }, drugs('Aspirin')).findings).toMatchObject([
    { result: 'unchecked', cause: 'not-assessed' },
  ]);
  expect(checkAllergies({ status: 'none-known', allergies: [] }, drugs('Aspirin'))).toEqual({
    result: 'clear',
    findings: [],
  });
});

test('an unknown food leaves drugs checked, and a drug filed as a food still stops', () => {
  expect(checkAllergies(listed(['Durian'], 'food'), drugs('Aspirin')).result).toBe('clear');
  expect(checkAllergies(listed(['Aspirin'], 'food'), drugs('Aspirin')).result).toBe('stop');
});

test('the scanned product is checked as well as the order, and a caution does not hide what is unchecked', () => {
  expect(checkAllergies(listed(['Codeine']), drugs('Acetaminophen', 'Tylenol #3')).result).toBe('stop');
  expect(checkAllergies(listed(['Zorbitol', 'PCN']), drugs('Ancef')).findings).toEqual([
    { result: 'caution', cause: 'related-class', allergy: 'PCN', ingredient: 'cefazolin' },
    { result: 'unchecked', cause: 'allergy-unresolved', allergy: 'Zorbitol', ingredient: null },
  ]);
});

test('an allergy to an ingredient stops any name that holds it, among any other allergies', () => {
  const ingredient = fc.constantFrom(...knownNames().ingredients);
  return fc.assert(
    fc.property(ingredient, ingredient, fc.string(), (name, other, noise) => {
      const { result } = checkAllergies(
        listed([noise, name.toUpperCase()]),
        drugs(`${other} + ${name} 5 mg tablet`),
      );
      expect(result).toBe('stop');
    }),
  );
});

test('every class and each of its spellings is read', () => {
  const spellings = classSpellings
    .trim()
    .split('\n')
    .flatMap((line) => line.replace(/ = .*/, '').split(', '));
  const unread = [...spellings, ...knownNames().classes].filter((name) => {
    const allergen = readAllergen(name);
    return allergen.classes.length === 0 || allergen.unread.length > 0;
  });
  expect(unread).toEqual([]);
});

test("a facility's names resolve allergies and drugs that were stored before, and can lift no stop", () => {
  const terms: DrugTerm[] = [
    { kind: 'spelling', name: 'penicilin', means: ['penicillins'] },
    { kind: 'spelling', name: 'Durian', means: [] },
    { kind: 'spelling', name: 'codeine linctus', means: [] },
    { kind: 'ingredient', name: 'Temocillin', classes: ['penicillins'] },
  ];
  expect(verdict('PENICILIN (rash)', 'Amoxicillin', terms)).toBe('stop');
  expect(verdict('PCN', 'Temocillin 1 g vial', terms)).toBe('stop');
  expect(verdict('Durian', 'Temocillin 1 g vial', terms)).toBe('clear');
  expect(verdict('Codeine linctus', 'Morphine', terms)).toBe('stop');
});

test('an unknown name matches as a whole word, not as a substring', () => {
  expect([verdict('zorb', 'Zorb 5 mg'), verdict('zorb', 'Zorbitrex 5 mg')]).toEqual(['stop', 'unchecked']);
});
