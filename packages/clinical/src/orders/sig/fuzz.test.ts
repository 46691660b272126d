import { inspect } from 'node:util';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDirections } from './read-directions.ts';
import { readFrequency } from './read-frequency.ts';

const NUMBERS = [
  '0',
  '1',
  '.5',
  '0.000001',
  '1/0',
  '1/3',
  '0/0',
  '1,000',
  '9'.repeat(400),
  '1e999',
  '½',
  'half',
];
const WORDS =
  'mg units tab mL kg mcg/kg/min q every h hours min x times daily bid weekly for days then prn max at to'.split(
    ' ',
  );
const SYMBOLS = ['-', '/', '.', ':', '(', '\0', '\ud800', 'constructor', '__proto__'];
const text = fc
  .array(fc.tuple(fc.constantFrom(...NUMBERS, ...WORDS, ...SYMBOLS), fc.constantFrom(' ', ' ', '')))
  .map((tokens) => tokens.flat().join(''));

test.each([
  ['frequency', readFrequency],
  ['dose with directions', (words: string) => readDirections(words, 'digoxin 125 mcg tablet')],
])('any %s is read without an exception or a non-finite number', async (_, read) => {
  await fc.assert(
    fc.property(text, (words) => {
      expect(inspect(read(words), { depth: null })).not.toMatch(/NaN|Infinity|\[Function/);
    }),
    { numRuns: 2000 },
  );
});
