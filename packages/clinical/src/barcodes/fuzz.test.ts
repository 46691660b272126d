import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { daySchema } from '../time/index.ts';
import { checkDigit } from './gs1.ts';
import { normalisedCodes, readPackCode } from './index.ts';

const GTIN = '00312345678906';
const prefix = fc.constantFrom(
  '',
  ']d2',
  `01${GTIN}`,
  `]C101${GTIN}`,
  `(01)${GTIN}`,
  `https://id.test/01/${GTIN}`,
);
const fragment = fc.oneof(
  fc.constantFrom(
    '\u001d',
    '10',
    '17',
    '21',
    '(17)',
    '(',
    '/10/',
    '?17=',
    '%',
    '%E0%A4',
    '-',
    '\0',
    '\ud800',
  ),
  fc.stringMatching(/^(17)?\d{2}[01]\d[0-3]\d$/),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

test('any scanned text is read without an exception, and a pack has a valid GTIN and expiry date', async () => {
  await fc.assert(
    fc.property(prefix, fc.array(fragment, { maxLength: 4 }), (start, fragments) => {
      const text = start + fragments.join('');
      normalisedCodes(text);
      const reading = readPackCode(text);
      if (reading.kind !== 'pack') return;
      const { gtin, expires } = reading.pack;
      if (gtin) expect(gtin.slice(13)).toBe(checkDigit(gtin.slice(0, 13)));
      expect(daySchema.nullable().safeParse(expires).success).toBe(true);
    }),
    { numRuns: 3000 },
  );
});
