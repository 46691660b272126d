import { expect, test } from 'vitest';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { judgeBand, scanSchema } from './index.ts';

const patient = aPatient({ wristbandCode: 'CURRENT', retiredBands: [{ code: 'RETIRED', retiredAt: NOW }] });
const typeCode = (code) => ({ method: 'typed', code, reason: 'Band damaged' });

test.for([undefined, '', '  '])('a typed code with the reason %j is invalid', (reason) => {
  expect(scanSchema.safeParse({ ...typeCode('CURRENT'), reason }).success).toBe(false);
});

test('a typed band that matches is an override with its reason', () => {
  expect(judgeBand(typeCode('CURRENT'), patient, NOW)).toEqual({
    refusals: [],
    flags: [],
    overrides: [{ code: 'typed-band', message: 'Band damaged' }],
  });
});

test('a reason does not override a mismatch', () => {
  expect(judgeBand(typeCode('OTHER'), patient, NOW).refusals).toMatchObject([{ code: 'wrong-band' }]);
});

test('care under a retired band is flagged, not refused', () => {
  expect(judgeBand({ method: 'scanner', code: 'RETIRED' }, patient, NOW)).toMatchObject({
    refusals: [],
    flags: [{ code: 'retired-band' }],
  });
});
