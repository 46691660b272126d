import { expect, test } from 'vitest';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { judgeCorrection } from './index.ts';

const original = aRecord('vitals', { heartRate: 27 });

function buildCorrection(enteredInError) {
  const correction = { of: original.id, reason: 'Typo', enteredInError };
  return aRecord('vitals', { heartRate: 72 }, { occurredAt: addHours(NOW, 1), correction });
}

function listRefusals(record, records, { userId = record.userId, at = addHours(NOW, 2) } = {}) {
  return (judgeCorrection(record, records, { userId, at }).refusals ?? []).map(({ code }) => code);
}

test("another user's record cannot be corrected", () => {
  expect(listRefusals(original, [original], { userId: 'colleague' })).toEqual(['not-author']);
});

test.for([
  [24, []],
  [24.01, ['too-late']],
])('a second correction %d hours after the original has the refusals %j', ([hours, expected]) => {
  const corrected = buildCorrection(false);
  expect(listRefusals(corrected, [original, corrected], { at: addHours(NOW, hours) })).toEqual(expected);
});

test('a superseded version cannot be corrected', () => {
  expect(listRefusals(original, [original, buildCorrection(false)])).toEqual(['already-corrected']);
});

test('a record entered in error cannot be restored by a correction', () => {
  const withdrawn = buildCorrection(true);
  expect(listRefusals(withdrawn, [original, withdrawn])).toEqual(['entered-in-error']);
});
