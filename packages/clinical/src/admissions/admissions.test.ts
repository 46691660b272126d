import { expect, test } from 'vitest';
import { aPatient, NOW } from '../../../../test/support/samples.ts';
import { allowsManualChange } from './index.ts';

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
