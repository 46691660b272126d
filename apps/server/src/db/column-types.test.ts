import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTimestamp } from './column-types.ts';

test('parses every timestamp that PostgreSQL prints as Date does', async () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('9999-01-01'), noInvalidDate: true });
  const fractions = fc.stringMatching(/^(\.\d{1,6})?$/);
  const offsets = fc.constantFrom('+00', '-05', '+05:30');
  await fc.assert(
    fc.asyncProperty(dates, fractions, offsets, async (date, fraction, offset) => {
      const timestamp = date.toISOString().slice(0, 19).replace('T', ' ') + fraction + offset;
      expect(parseTimestamp(timestamp)).toBe(new Date(timestamp).toISOString());
    }),
  );
});
