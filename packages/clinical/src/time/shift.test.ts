import { expect, test } from 'vitest';
import { sampleFacility } from '../../../../test/support/samples.ts';
import { shiftAt } from './index.ts';

test.for([
  ['2027-02-09T07:00', 'day'],
  ['2027-02-09T18:59', 'day'],
  ['2027-02-09T19:00', 'night'],
  ['2027-02-10T00:10', 'night'],
  ['2027-02-10T06:59', 'night'],
])('with the default shift times, %s in New York is in the %s shift of 9 February', ([localTime, shift]) => {
  const now = new Date(`${localTime}-05:00`).toISOString();
  expect(shiftAt(now, sampleFacility)).toMatchObject({ shiftDate: '2027-02-09', shift });
});
