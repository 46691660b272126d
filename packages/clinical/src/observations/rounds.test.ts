import { expect, test } from 'vitest';
import { aPatient, aRecord, NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import { nextRound, ROUTINE_ROUND } from './index.ts';

const after = (minutes) => addMinutes(NOW, minutes);
const round = (minutes, more) => aRecord('rounding', ROUTINE_ROUND, { occurredAt: after(minutes), ...more });
const left = (minutes) =>
  aRecord('whereabouts', { state: 'off-unit', place: 'Imaging' }, { occurredAt: after(minutes) });
const back = (minutes) => aRecord('whereabouts', { state: 'back' }, { occurredAt: after(minutes) });
const next = (...records) => nextRound({ patient: aPatient(), records });
const dueAfter = (minutes) => ({ state: 'due', dueAt: after(minutes), alertAt: after(minutes + 15) });

test('a round is due an hour after admission, and then an hour after the latest one', () => {
  expect(next()).toEqual(dueAfter(60));
  expect(next(round(50), round(20, { documentedAt: after(55) }))).toEqual(dueAfter(110));
});

test('the first round of a stay imported days after its admission counts from its registration', () => {
  const patient = aPatient({ admittedAt: after(-3 * 24 * 60), registeredAt: NOW });
  expect(nextRound({ patient, records: [] })).toEqual(dueAfter(60));
});

test('a round entered in error was never made', () => {
  const mistaken = round(50);
  const correction = { of: mistaken.id, reason: 'Wrong patient', enteredInError: true };
  expect(next(mistaken, round(50, { correction }))).toEqual(dueAfter(60));
});

test('rounds pause off the unit, until the patient is back or is seen on a round', () => {
  expect(next(round(10), left(30))).toEqual({ state: 'off-unit', since: after(30), place: 'Imaging' });
  expect(next(left(30), back(200))).toEqual(dueAfter(260));
  expect(next(left(30), round(210))).toEqual(dueAfter(270));
});

test('an earlier stay neither pauses nor hurries the rounds of this one', () => {
  expect(next(left(-30))).toEqual(dueAfter(60));
  expect(next(round(-30))).toEqual(dueAfter(60));
});

test('a discharge ends rounds', () => {
  expect(nextRound({ patient: aPatient({ dischargedAt: NOW }), records: [] })).toEqual({
    state: 'discharged',
  });
});
