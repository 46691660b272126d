import { expect, test } from 'vitest';
import { aPatient, aRecord, newYork, NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import { concernAfterCorrection, concernsFrom, isWorse } from './index.ts';

const patient = aPatient();
const set = (minutesAgo, body) => aRecord('vitals', body, { occurredAt: addMinutes(NOW, -minutesAgo) });
const corrected = (old, body) =>
  aRecord('vitals', body ?? old.body, {
    occurredAt: old.occurredAt,
    correction: { of: old.id, reason: 'Typing error', enteredInError: body === null },
  });
const concerns = (latest, ...others) =>
  concernsFrom(latest, { patient, records: [...others, latest] }, newYork);
const causes = (latest, ...others) => concerns(latest, ...others).map(({ type }) => type);
const left = (latest, ...others) =>
  concernAfterCorrection('spo2', latest, { patient, records: [...others, latest] }, newYork);

test('a back-dated value alerts unless that sign has been measured since', () => {
  expect(causes(set(30, { spo2: 85, temperature: 39.5 }), set(10, { spo2: 97 }))).toEqual([
    'temperature',
    'news2',
  ]);
});

const diastolicLimit = aRecord(
  'prescribed-limits',
  { limits: { diastolic: { high: 100 } } },
  { occurredAt: addMinutes(NOW, -60) },
);

test('a back-dated high diastolic alerts when the later reading has only a systolic', () => {
  const backDated = set(30, { systolic: 160, diastolic: 125 });
  expect(concerns(backDated, set(10, { systolic: 130 }), diastolicLimit)).toMatchObject([
    { type: 'blood-pressure', recordId: backDated.id, words: expect.stringContaining('Diastolic 125') },
  ]);
});

test('a later diastolic supersedes a back-dated one', () => {
  const later = set(10, { systolic: 130, diastolic: 80 });
  expect(causes(set(30, { systolic: 160, diastolic: 125 }), later, diastolicLimit)).toEqual([]);
});

test('a normal systolic does not raise the diastolic before it a second time', () => {
  expect(
    causes(set(0, { systolic: 130 }), set(30, { systolic: 230, diastolic: 125 }), diastolicLimit),
  ).toEqual([]);
});

test('only a complete score supersedes an earlier NEWS2', () => {
  const scoring = set(30, { heartRate: 115, respiratoryRate: 22, temperature: 38.5 });
  const partial = { heartRate: 70, respiratoryRate: 14, temperature: 37 };
  const complete = { ...partial, systolic: 120, spo2: 98, oxygen: 'air', consciousness: 'alert' };
  expect(causes(scoring, set(5, partial))).toEqual(['news2']);
  expect(causes(scoring, set(5, complete))).toEqual([]);
});

test('a new set does not bring up what an earlier one found', () => {
  expect(causes(set(0, { heartRate: 125 }), set(10, { spo2: 85 }))).toEqual(['pulse']);
});

test.each([
  [{ glucose: 450 }, { glucose: 60 }, true],
  [{ heartRate: 145 }, { heartRate: 45 }, true],
  [{ systolic: 240 }, { systolic: 88 }, true],
  [{ glucose: 450 }, { glucose: 420 }, false],
])('after %o, %o needs a new answer: %s', (previous, next, isNews) => {
  expect(concerns(set(0, next), set(60, previous))).toMatchObject([{ isNews }]);
});

test('a correction alerts only for what it changes', () => {
  const first = set(10, { spo2: 85, glucose: 100 });
  expect(causes(corrected(first, { spo2: 85, glucose: 60 }), first)).toEqual(['glucose']);
});

test('withdrawing a good reading brings back the bad one before it', () => {
  const [bad, good] = [set(20, { spo2: 85 }), set(10, { spo2: 98 })];
  expect(concerns(corrected(good, null), bad, good)).toMatchObject([{ type: 'spo2', recordId: bad.id }]);
});

test('an alert outlives the withdrawal of its reading only if another one supports it', () => {
  const worst = set(20, { spo2: 70 });
  expect(left(corrected(worst, null), worst)).toBeUndefined();
  expect(left(corrected(worst, null), worst, set(10, { spo2: 86 }))).toMatchObject({ priority: 'high' });
});

test('correcting another value of the set leaves its alert standing, even after a good reading', () => {
  const first = set(20, { spo2: 85, pain: 2 });
  expect(left(corrected(first, { spo2: 85, pain: 3 }), first, set(10, { spo2: 97 }))).toMatchObject({
    priority: 'high',
  });
});

test.each([
  [{ spo2: 88 }, { spo2: 82 }],
  [{ heartRate: 48 }, { heartRate: 42 }],
  [{ heartRate: 122 }, { heartRate: 128 }],
  [{ consciousness: 'pain' }, { consciousness: 'unresponsive' }],
  [
    { heartRate: 115, respiratoryRate: 22, temperature: 38.5 },
    { heartRate: 115, respiratoryRate: 22, temperature: 38.5, spo2: 95 },
  ],
])('within one priority, %o is milder than %o', (mild, bad) => {
  const [[milder], [worse]] = [concerns(set(0, mild)), concerns(set(0, bad))];
  expect(worse.priority).toBe(milder.priority);
  expect([isWorse(worse, milder), isWorse(milder, worse)]).toEqual([true, false]);
});
