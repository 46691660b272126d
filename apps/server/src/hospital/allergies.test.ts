import { allergySchema } from '@bedside/clinical/patients';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAllergies } from './allergies.ts';

const coded = (code, display?) => ({ coding: [{ code, display }] });
const entry = (code, rest = {}) => ({ resourceType: 'AllergyIntolerance', code, ...rest });
const penicillin = { text: 'Penicillin' };

test.for([
  ['an empty list', [], 'not-assessed'],
  ['patient not asked', [entry(coded('1631000175102'))], 'not-assessed'],
  ['no known food allergy', [entry(coded('429625007'))], 'not-assessed'],
  ['no known allergy', [entry(coded('716186003'))], 'none-known'],
  ['no known drug allergy', [entry(coded('409137002'))], 'none-known'],
  ['NKDA as text', [entry({ text: 'NKDA' })], 'none-known'],
  [
    'an inactive "none known"',
    [entry(coded('716186003'), { clinicalStatus: coded('inactive') })],
    'not-assessed',
  ],
  ['a refuted allergy', [entry(penicillin, { verificationStatus: coded('refuted') })], 'not-assessed'],
  [
    'one entered in error',
    [entry(penicillin, { verificationStatus: coded('entered-in-error') })],
    'not-assessed',
  ],
  ['a resolved allergy', [entry(penicillin, { clinicalStatus: coded('resolved') })], 'not-assessed'],
  ['an inactive allergy', [entry(penicillin, { clinicalStatus: coded('inactive') })], 'listed'],
  ['"none known" beside an allergy', [entry(coded('716186003')), entry(penicillin)], 'listed'],
])('%s', ([, entries, status]) => {
  expect(readAllergies(entries).allergyStatus).toBe(status);
});

test('an allergy keeps the coded drug beside vaguer text, with its reactions', () => {
  const reaction = [{ manifestation: [{ text: 'Hives' }, coded('39579001', 'Anaphylaxis')] }];
  const code = { text: 'Antibiotic', ...coded('723', 'Amoxicillin (substance)') };
  expect(readAllergies([entry(code, { reaction, category: ['food', 'medication'] })]).allergies).toEqual([
    { substance: 'Antibiotic (Amoxicillin)', category: 'medication', reaction: 'Hives, Anaphylaxis' },
  ]);
});

test.for([entry(coded('7980')), entry('penicillin'), entry(undefined)])(
  '%j is listed as unreadable',
  (unnamed) => {
    expect(readAllergies([entry(coded('716186003')), unnamed])).toMatchObject({
      allergyStatus: 'listed',
      allergies: [{ substance: expect.stringContaining('Unreadable'), category: 'unknown' }],
    });
  },
);

test('whatever the hospital sends gives allergies that phones accept', () => {
  const field = fc.oneof(fc.jsonValue(), fc.record({ text: fc.string({ maxLength: 400, size: 'max' }) }));
  const anything = fc.record({ code: field, reaction: field, category: field }, { requiredKeys: [] });
  return fc.assert(
    fc.property(fc.array(anything), (entries) => {
      for (const allergy of readAllergies(entries).allergies)
        expect(allergySchema.parse(allergy)).toEqual(allergy);
    }),
  );
});
