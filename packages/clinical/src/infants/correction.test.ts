import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { feedingFrom, someMilk } from '../../../../test/support/infants.ts';
import { aFact, aRecord } from '../../../../test/support/samples.ts';
import { judgeMilkCorrection } from './judge.ts';

test("a feeding's earlier flag does not hide one that its correction earns", () => {
  const milk = someMilk(randomUUID(), { volumeMl: '60' });
  const previous = aRecord('feeding', feedingFrom(milk, '30'), {
    flags: [{ code: 'former-mother', message: '' }],
  });
  const correction = { of: previous.id, reason: 'Wrong value', enteredInError: false };
  const corrected = aFact('feeding', feedingFrom(milk, '90'), { correction });

  const { flags } = judgeMilkCorrection(corrected, previous, [aRecord('milk-label', milk), previous]);
  expect(flags).toMatchObject([{ code: 'former-mother' }, { code: 'milk-empty' }]);
});
