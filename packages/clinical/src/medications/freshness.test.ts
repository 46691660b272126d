import { expect, test } from 'vitest';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { addHours } from '../time/index.ts';
import { checkFreshness } from './freshness.ts';

const clock = { now: NOW, isVerified: true };
const futureInstant = addHours(NOW, 1);

test("a chart stamped before the server's clock was set back is stale", () => {
  const chart = { readAt: futureInstant, patient: aPatient() };
  expect(checkFreshness(chart, clock)).toMatchObject([{ code: 'stale-phone' }]);
});

test("a hospital read stamped before the server's clock was set back is stale", () => {
  const chart = { readAt: NOW, patient: aPatient({ externalId: 'p1', hospitalReadAt: futureInstant }) };
  expect(checkFreshness(chart, clock)).toMatchObject([{ code: 'stale-hospital' }]);
});
