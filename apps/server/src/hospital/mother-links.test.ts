import { expect, test } from 'vitest';
import { readMotherLink } from './mother-links.ts';

const identifier = [{ system: 'urn:mrn', value: '1' }];
const related = (code, rest = {}) => ({
  resourceType: 'RelatedPerson',
  id: 'r',
  patient: { reference: 'Patient/baby' },
  relationship: [{ coding: [{ code }] }],
  ...rest,
});
const linked = {
  resourceType: 'Patient',
  id: 'mom',
  link: [{ type: 'seealso', other: { reference: 'RelatedPerson/r' } }],
};
const stayWithin = (patientId) => [
  {
    resourceType: 'Encounter',
    id: 'e1',
    subject: { reference: 'Patient/baby' },
    partOf: { reference: 'Encounter/e2' },
  },
  { resourceType: 'Encounter', id: 'e2', subject: { reference: `Patient/${patientId}` } },
];
const [found, none] = [{ motherExternalId: 'mom' }, { cause: 'no-mother' }];

test.each([
  ['Patient.link names her', { relatedPersons: [related('NMTH')], patients: [linked] }, found],
  [
    'a shared identifier names her',
    { relatedPersons: [related('MTH', { identifier })], patients: [{ id: 'mom', identifier }] },
    found,
  ],
  ['Encounter.partOf names her', { encounters: stayWithin('mom') }, found],
  [
    'two sources agree',
    { relatedPersons: [related('MTH')], patients: [linked], encounters: stayWithin('mom') },
    found,
  ],
  [
    'two sources disagree',
    { relatedPersons: [related('MTH')], patients: [linked], encounters: stayWithin('other') },
    { cause: 'several-mothers' },
  ],
  ['a father is no mother', { relatedPersons: [related('FTH')], patients: [linked] }, none],
  [
    'an inactive relation counts for nothing',
    { relatedPersons: [related('MTH', { active: false })], patients: [linked] },
    none,
  ],
  [
    "another baby's mother is not this one's",
    { relatedPersons: [related('MTH', { patient: { reference: 'Patient/x' } })], patients: [linked] },
    none,
  ],
  ["a stay within the baby's own names nobody", { encounters: stayWithin('baby') }, none],
])('%s', (_, resources, expected) => {
  expect(readMotherLink('baby', { relatedPersons: [], patients: [], encounters: [], ...resources })).toEqual(
    expected,
  );
});
