import { expect, test } from 'vitest';
import { fhirProblems } from '../../../../../test/support/fhir.ts';
import { feedingFrom, someMilk } from '../../../../../test/support/infants.ts';
import { aRecord } from '../../../../../test/support/samples.ts';
import { infantExporters } from './infants.ts';

const references = { subject: { reference: 'Patient/baby' }, performer: { display: 'Dana Whitfield' } };

test.each([
  [feedingFrom(someMilk('mother'), '0.3'), { value: 0.3, code: 'mL' }],
  [
    { source: 'formula', product: 'Term formula', volumeMl: '30' },
    { value: 30, code: 'mL' },
  ],
  [
    { source: 'breast', side: 'left', minutes: 20 },
    { value: 20, code: 'min' },
  ],
])('a $source feeding goes out as a valid Observation', async (body, valueQuantity) => {
  const { feeding } = await infantExporters.feeding(aRecord('feeding', body), references);
  expect(fhirProblems(feeding)).toEqual([]);
  expect(feeding).toMatchObject({ subject: references.subject, valueQuantity });
});
