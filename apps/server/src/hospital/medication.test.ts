import type { Medication } from '@medplum/fhirtypes';
import { expect, test } from 'vitest';
import { aProduct } from '../../../../test/support/drugs.ts';
import { readMedication } from './medication.ts';

const NDC = 'http://hl7.org/fhir/sid/ndc';
const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';
const aMedication = (given: Partial<Medication>): Medication => ({ resourceType: 'Medication', ...given });
const strength = (value: string, unit: string, perValue: string, per: string) => ({
  amount: { value, unit },
  per: { value: perValue, unit: per },
});

test('listed ingredients resolve a brand that the table lacks', () => {
  const read = readMedication(
    aMedication({
      contained: [
        { resourceType: 'Substance', id: 's', code: { coding: [{ display: 'Busulfan (substance)' }] } },
      ],
      code: { coding: [{ system: NDC, code: '12345-6789-0', display: 'Zorbex' }] },
      form: { coding: [{ display: 'Film-coated tablet (qualifier value)' }] },
      ingredient: [
        {
          itemReference: { reference: '#s' },
          strength: { numerator: { value: 2, code: 'mg' }, denominator: { value: 1, code: 'TAB' } },
        },
        { itemCodeableConcept: { text: 'Magnesium stearate' }, isActive: false },
      ],
    }),
  );
  expect(read).toMatchObject({
    name: 'Zorbex',
    codes: ['12345-6789-0'],
    drug: {
      isFullyResolved: true,
      form: 'tablet',
      ingredients: [{ name: 'busulfan', strength: strength('2', 'mg', '1', 'tablet') }],
    },
  });
});

test('a strength that is repeated as its own denominator is read once, and outranks the dose in the name', () => {
  const code = { text: 'acetaminophen (TYLENOL) tablet 650 mg' };
  const each = { value: 325, unit: 'MG' };
  const { drug } = readMedication(
    aMedication({
      code,
      ingredient: [{ itemCodeableConcept: code, strength: { numerator: each, denominator: each } }],
    }),
  );
  expect(drug.ingredients).toMatchObject([{ strength: strength('325', 'mg', '1', 'tablet') }]);
});

test('a mix is read through its parts, and is unresolved while one of them is lost', () => {
  const named = (value: string) =>
    aMedication({ identifier: [{ system: 'https://hospital.test/medication-name', value }] });
  const parts = new Map([
    ['Medication/1', named('Meropenem')],
    ['Medication/2', named('0.9% Sodium Chloride')],
  ]);
  const mix = aMedication({
    ingredient: [...parts.keys()].map((reference) => ({ itemReference: { reference } })),
  });
  const read = () => readMedication(mix, { resolve: (reference) => parts.get(reference) }).drug;
  expect(read()).toMatchObject({
    isFullyResolved: true,
    ingredients: [{ name: 'meropenem' }],
    diluents: [{ name: 'sodium chloride' }],
  });
  parts.delete('Medication/1');
  expect(read().isFullyResolved).toBe(false);
});

test('an RxNorm code alone takes its drug from the formulary, unless it stands for several strengths', () => {
  const products = [
    aProduct('Metformin 500 mg tablet', { rxNormCodes: ['6809', '861007'] }),
    aProduct('Metformin 850 mg tablet', { rxNormCodes: ['6809'] }),
  ];
  const read = (code: string) => readMedication({ coding: [{ system: RXNORM, code }] }, { products });
  expect(read('861007')).toMatchObject({
    name: 'Metformin 500 mg tablet',
    drug: { ingredients: products[0].ingredients },
  });
  expect(read('6809')).toMatchObject({ name: '', drug: { isFullyResolved: false } });
});
