import { expect, test } from 'vitest';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { addHours, addMinutes } from '../time/index.ts';
import { linesInPlace } from './index.ts';

const iv = { device: 'peripheral-iv', site: 'Left forearm' };
const placed = aRecord('procedure', { action: 'placed', ...iv });
const removed = aRecord('procedure', { action: 'removed', placementId: placed.id, ...iv });
const nextVersion = (record, changes, enteredInError = false) =>
  aRecord(
    'procedure',
    { ...record.body, ...changes },
    { correction: { of: record.id, reason: 'Typo', enteredInError } },
  );

test('days in place count whole periods of 24 hours', () => {
  const daysAt = (now) => linesInPlace([placed], now)[0].daysInPlace;
  expect([addMinutes(NOW, 24 * 60 - 1), addHours(NOW, 24), addHours(NOW, 80)].map(daysAt)).toEqual([0, 1, 3]);
});

test('a removal takes out only the line that it names, and a dressing change is no line', () => {
  const second = aRecord('procedure', placed.body);
  const dressing = aRecord('procedure', { action: 'performed', name: 'Dressing change' });
  expect(linesInPlace([placed, second, dressing, removed], NOW)).toMatchObject([{ placementId: second.id }]);
});

test('a removed line stays out when its placement is corrected', () => {
  const corrected = nextVersion(placed, { site: 'Right forearm' });
  expect(linesInPlace([placed, corrected], NOW)).toMatchObject([{ site: 'Right forearm' }]);
  expect(linesInPlace([placed, removed, corrected], NOW)).toEqual([]);
});

test('what was entered in error neither placed nor removed anything', () => {
  expect(linesInPlace([placed, nextVersion(placed, {}, true)], NOW)).toEqual([]);
  expect(linesInPlace([placed, removed, nextVersion(removed, {}, true)], NOW)).toHaveLength(1);
});
