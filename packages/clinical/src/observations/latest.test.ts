import { expect, test } from 'vitest';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
import { listLatestVitalSets } from './latest.ts';

const createSet = (minutesAgo, body) => aRecord('vitals', body, { occurredAt: addMinutes(NOW, -minutesAgo) });

test('a later temperature does not hide the latest pulse', () => {
  const [pulse, temperature] = [createSet(10, { heartRate: 52 }), createSet(5, { temperature: 37 })];
  expect(listLatestVitalSets([pulse, temperature])).toEqual([temperature, pulse]);
});

test('a set is omitted once all of its signs have been measured again', () => {
  const [older, newer] = [createSet(10, { heartRate: 80 }), createSet(5, { heartRate: 52, spo2: 97 })];
  expect(listLatestVitalSets([older, newer])).toEqual([newer]);
});
