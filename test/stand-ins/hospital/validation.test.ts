import { expect, test } from 'vitest';
import { fhirProblems } from '../../support/fhir.ts';

const dose = {
  resourceType: 'MedicationAdministration',
  status: 'completed',
  subject: { reference: 'Patient/123' },
  medicationCodeableConcept: { text: 'Heparin 5000 unit' },
  effectiveDateTime: '2025-03-01T09:05:00Z',
  note: undefined,
};

test('a valid resource has no problems', () => {
  expect(fhirProblems(dose)).toEqual([]);
});

test.for([
  [{ status: 'given' }, /status/],
  [{ subject: undefined }, /subject/],
  [{ effectiveDateTime: 'yesterday' }, /effective/],
  [{ dosage: { text: 'no dose or rate' } }, /mad-1/],
  [{ colour: 'blue' }, /colour/],
])('%j is invalid', ([change, problem]) => {
  expect(fhirProblems({ ...dose, ...change }).join()).toMatch(problem);
});
