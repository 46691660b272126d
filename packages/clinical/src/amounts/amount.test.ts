import { expect, test } from 'vitest';
import { readTypedDecimal, writeDecimal } from './amount.ts';

test.for([
  ['5.0', '5'],
  ['.5', '0.5'],
  ['5000', '5,000'],
])('the dose %s is written as %s', ([value, expected]) => {
  expect(writeDecimal(value)).toBe(expected);
});

test.for(['1,500', '1,5'])('the typed dose "%s" is rejected as ambiguous', (text) => {
  expect(readTypedDecimal(text)).toEqual({ problem: 'comma' });
});
