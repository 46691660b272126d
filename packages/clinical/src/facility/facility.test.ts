import { expect, test } from 'vitest';
import { sampleFacility } from '../../../../test/support/samples.ts';
import { getLicenceWarningDays, isLicensed, wardTimesSchema } from './index.ts';

const facility = { ...sampleFacility, licenseExpires: '2027-06-30' };

test("a licence is valid until midnight in the facility's zone", () => {
  expect(isLicensed(facility, '2027-07-01T03:59:59.999Z')).toBe(true);
  expect(isLicensed(facility, '2027-07-01T04:00:00.000Z')).toBe(false);
});

test.for([
  ['2027-05-30T16:00:00.000Z', null],
  ['2027-05-31T16:00:00.000Z', 30],
  ['2027-07-01T03:00:00.000Z', 0],
  ['2027-07-01T16:00:00.000Z', null],
] as const)('at %s the licence warning counts %s days', ([now, expectedDays]) => {
  expect(getLicenceWarningDays(facility, now)).toBe(expectedDays);
});

test.for([{ twiceDaily: ['09:00', '09:00'] }, { twiceDaily: ['21:00', '09:00'] }])(
  'ward times reject %o',
  (times) => {
    expect(wardTimesSchema.safeParse({ ...facility.wardTimes, ...times }).success).toBe(false);
  },
);
