import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { checkBand } from '../identification/index.ts';
import { addDays, addMinutes } from '../time/index.ts';
import { ageOn, allergyList, patientsWithSimilarNames } from './index.ts';

test("only a patient's own code matches, with or without a scanner's prefix", async () => {
  const code = fc.stringMatching(/^[AB01-]{1,4}$/);
  await fc.assert(
    fc.property(code, code, fc.constantFrom('', ']C0', ']d1'), (own, scanned, prefix) => {
      const patient = aPatient({ wristbandCode: own });
      expect(checkBand(prefix + own, patient, NOW)).toBe('match');
      expect(checkBand(prefix + scanned, patient, NOW)).toBe(own === scanned ? 'match' : 'mismatch');
    }),
  );
});

test('a replaced band matches only for care given before it was replaced', () => {
  const patient = aPatient({ retiredBands: [{ code: 'OLD', retiredAt: NOW }] });
  expect([checkBand('OLD', patient, addMinutes(NOW, -1)), checkBand('OLD', patient, NOW)]).toEqual([
    'match',
    'retired',
  ]);
});

test('a birthday adds a year on the day, and age never goes down', async () => {
  expect([ageOn('2027-03-06', '2011-03-07').years, ageOn('2027-03-07', '2011-03-07').years]).toEqual([
    15, 16,
  ]);
  await fc.assert(
    fc.property(fc.nat(1500), fc.nat(1500), (born, lived) => {
      const birthDate = addDays('2020-01-01', born);
      const [today, tomorrow] = [lived, lived + 1].map((days) => ageOn(addDays(birthDate, days), birthDate));
      return today.days === lived && [0, 1].includes(tomorrow.months - today.months);
    }),
  );
});

test.for([
  [{ name: 'Álvarez, Rosa' }, { name: 'ALVAREZ, Tomas' }, true],
  [{ name: 'Smith, John' }, { name: 'Smyth, Joan' }, true],
  [{ name: 'Lee, Baby A', motherId: 'mother' }, { name: 'Park, Baby B', motherId: 'mother' }, true],
  [{ name: 'Smith, John' }, { name: 'Smith, John', unitId: 'another' }, false],
  [{ name: 'Smith, John' }, { name: 'Brooks, John' }, false],
])('%o beside %o is flagged: %s', ([first, second, isFlagged]) => {
  expect(patientsWithSimilarNames([aPatient(first), aPatient(second)]).size).toBe(isFlagged ? 2 : 0);
});

test('an allergy added at the bedside ends "none known"', () => {
  const codeine = { substance: 'Codeine', category: 'medication', reaction: null } as const;
  expect(allergyList(aPatient(), [aRecord('allergy', codeine)])).toEqual({
    status: 'listed',
    allergies: [codeine],
  });
});
