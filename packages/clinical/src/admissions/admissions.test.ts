import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { addDays } from '../time/index.ts';
import { allowsManualChange, parseBirthDate } from './index.ts';

test('parseBirthDate reads any year-month-day, with or without separators', async () => {
  const property = fc.property(
    fc.nat(50_000),
    fc.constantFrom('', '-', '/', '.', ' '),
    (offset, separator) => {
      const day = addDays('1900-01-01', offset);
      expect(parseBirthDate(day.replaceAll('-', separator))).toBe(day);
    },
  );
  await fc.assert(property);
});

test.each(['', '03071948', '19031948', '03/07/1948', '1948-3-7', '19480230', '480307'])(
  'parseBirthDate rejects %j',
  (input) => expect(parseBirthDate(input)).toBeNull(),
);

test.each([
  [{}, ['details', 'transfer', 'discharge', 'band']],
  [{ dischargedAt: NOW }, []],
  [{ externalId: 'p1', wristbandCode: 'CSN-1' }, []],
  [{ externalId: 'p1', wristbandCode: 'PT-0123456789AB' }, ['band']],
  [{ externalId: 'p1', wristbandCode: 'CSN-1', downtimeSince: NOW }, ['transfer', 'discharge']],
])('a patient with %j allows %j', (fields, expected) => {
  const changes = ['details', 'transfer', 'discharge', 'band'] as const;
  expect(changes.filter((change) => allowsManualChange(aPatient(fields), change))).toEqual(expected);
});
