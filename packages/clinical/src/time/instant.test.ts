import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, parseDay } from './instant.ts';

test('parseDay reads any year-month-day, with or without separators', async () => {
  const property = fc.property(
    fc.nat(50_000),
    fc.constantFrom('', '-', '/', '.', ' '),
    (offset, separator) => {
      const day = addDays('1900-01-01', offset);
      expect(parseDay(day.replaceAll('-', separator))).toBe(day);
    },
  );
  await fc.assert(property);
});

test.each(['', '03071948', '19031948', '03/07/1948', '1948-3-7', '19480230', '480307'])(
  'parseDay rejects %j',
  (input) => expect(parseDay(input)).toBeNull(),
);
