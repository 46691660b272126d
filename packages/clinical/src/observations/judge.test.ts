import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPatient, newYork, NOW } from '../../../../test/support/samples.ts';
import {
  judgeVitals,
  limitsUnder,
  observationFacts,
  toCelsius,
  toFahrenheit,
  unworkableLimits,
} from './index.ts';

const limitsOf = (birthDate, prescribed = null) =>
  limitsUnder(prescribed, aPatient({ birthDate }), NOW, newYork);
const [adult, oneYearOld, underOne] = ['1980-01-01', '2026-02-09', '2026-02-10'].map((born) =>
  limitsOf(born),
);
const refusals = (vitals, limits = adult) =>
  (judgeVitals(vitals, limits).refusals ?? []).map(({ code }) => code);

test.for([
  ['heartRate', 20, 250, adult],
  ['heartRate', 20, 250, oneYearOld],
  ['heartRate', 20, 300, underOne],
  ['systolic', 50, 260, adult],
  ['systolic', 50, 260, oneYearOld],
  ['systolic', 20, 260, underOne],
  ['temperature', 30, 43, adult],
  ['spo2', 50, 100, adult],
  ['pain', 0, 10, adult],
])('%s is entered from %i to %i', ([measure, lowest, highest, limits]) => {
  const step = measure === 'temperature' ? 0.1 : 1;
  const values = [lowest - step, lowest, highest, highest + step];
  expect(values.map((value) => refusals({ [measure]: value }, limits))).toEqual([
    ['out-of-range'],
    [],
    [],
    ['out-of-range'],
  ]);
});

test('systolic must be greater than diastolic, and can stand alone', () => {
  expect(refusals({ systolic: 80, diastolic: 80 })).toEqual(['not-below-systolic']);
  expect(refusals({ systolic: 81, diastolic: 80 })).toEqual([]);
  expect(refusals({ systolic: 80 })).toEqual([]);
  expect(refusals({ diastolic: 80 })).toEqual(['needs-systolic']);
});

test('a flow of oxygen does not go with room air', () => {
  expect(refusals({ oxygen: 'air', oxygenFlow: 2 })).toEqual(['needs-oxygen']);
});

test('zero is a value, and nothing is not', () => {
  expect(refusals({ pain: 0 })).toEqual([]);
  expect(refusals({ confirmedReal: true })).toEqual(['empty']);
});

test('a reading confirmed as real is an override, but an impossible one stays refused', () => {
  expect(judgeVitals({ heartRate: 15, confirmedReal: true }, adult)).toMatchObject({
    refusals: [],
    overrides: [{ code: 'reading-is-real' }],
  });
  expect(refusals({ temperature: 98.6, confirmedReal: true })).toEqual(['out-of-range']);
  expect(refusals({ spo2: 101, confirmedReal: true })).toEqual(['out-of-range']);
});

test('no stored value can fall between two thresholds', () => {
  for (const vitals of [{ temperature: 39.05 }, { spo2: 89.5 }]) {
    expect(observationFacts.vitals.safeParse(vitals).success).toBe(false);
  }
});

test('98.6 °F is 37.0 °C, and the usual marks keep their side of each threshold', () => {
  expect([98.6, 95, 95.1, 100.3, 100.4, 102.2, 102.3].map(toCelsius)).toEqual([
    37, 35, 35.1, 37.9, 38, 39, 39.1,
  ]);
});

test('a temperature survives the trip to Fahrenheit and back', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 130, max: 470 }),
      (tenths) => toCelsius(toFahrenheit(tenths / 10)) === tenths / 10,
    ),
  );
});

test.for([
  [{ heartRate: { low: 40, high: 130 } }, []],
  [{ heartRate: { low: 100, high: 60 } }, ['heartRate']],
  [{ heartRate: { low: 130 } }, ['heartRate']],
  [{ temperature: { high: 101 } }, ['temperature']],
])('of the prescribed limits %o, these cannot work: %o', ([limits, expected]) => {
  expect(unworkableLimits(limitsOf('1980-01-01', { spo2Scale: 1, limits }))).toEqual(expected);
});
