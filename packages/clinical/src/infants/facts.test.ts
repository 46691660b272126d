import { expect, test } from 'vitest';
import { breastMinutesSchema } from './index.ts';

test.for([
  [0, false],
  [1, true],
  [120, true],
  [121, false],
])('a breast feeding lasts from 1 to 120 minutes: %d is %s', ([minutes, expected]) => {
  expect(breastMinutesSchema.safeParse(minutes).success).toBe(expected);
});
