import { expect, test } from 'vitest';
import { aDose, tryDose } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { amendDose, witnessProblem } from './index.ts';

test.for([
  [{}, null],
  [{ role: 'charge' }, null],
  [{ id: 'giver' }, 'own-badge'],
  [{ active: false }, 'inactive'],
  [{ role: 'admin' }, 'not-a-nurse'],
])('a witness with %o has the problem %s', ([overrides, expected]) => {
  expect(witnessProblem({ id: 'colleague', role: 'nurse', active: true, ...overrides }, 'giver')).toBe(
    expected,
  );
});

test('an order marked high-alert needs a witness, though its drug is in no high-alert class', () => {
  expect(tryDose(anOrder({ highAlert: true })).findings).toEqual([{ code: 'no-witness' }]);
});

test('correcting the amount of a charted dose voids its witness', () => {
  const body = { ...aDose().body, witness: { userId: 'colleague', proof: 'digest' } };
  expect(amendDose(body, { ...body, doseGiven: '12.5' }).witness).toBeNull();
});
