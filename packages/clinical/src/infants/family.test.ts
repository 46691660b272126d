import { expect, test } from 'vitest';
import { aPatient } from '../../../../test/support/samples.ts';
import { couldBeMother } from './index.ts';

const infant = aPatient({ birthDate: '2027-02-07', isInfant: true });

test.for([
  ['2017-02-07', true],
  ['2017-02-08', false],
])('a mother is at least 10 years older than her baby: born %s is %s', ([birthDate, expected]) => {
  expect(couldBeMother(aPatient({ birthDate }), infant)).toBe(expected);
});
