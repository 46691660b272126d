import { expect, test } from 'vitest';
import { policy } from './index.ts';

test('the default ward times are the documented ones', () => {
  expect(policy.wardTimes).toEqual({
    daily: ['09:00'],
    twiceDaily: ['09:00', '21:00'],
    threeTimesDaily: ['09:00', '14:00', '21:00'],
    fourTimesDaily: ['09:00', '13:00', '17:00', '21:00'],
    bedtime: ['21:00'],
    meals: ['08:00', '12:00', '17:00'],
  });
});
