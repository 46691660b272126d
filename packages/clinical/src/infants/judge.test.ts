import { expect, test } from 'vitest';
import { feedingFrom, labelOf, someMilk } from '../../../../test/support/infants.ts';
import { aFact, aRecord } from '../../../../test/support/samples.ts';
import { judgeMilkFact } from './index.ts';

const ownMilk = someMilk(crypto.randomUUID());
const otherMilk = someMilk(crypto.randomUUID());

test.for([
  ["another mother's container", feedingFrom(otherMilk, '10')],
  [
    "the right container and another container's label",
    { ...feedingFrom(ownMilk, '10'), label: labelOf(otherMilk) },
  ],
])('a feeding with %s is refused', ([, body]) => {
  const { refusals } = judgeMilkFact(aFact('feeding', body), [aRecord('milk-label', ownMilk)]);
  expect(refusals).toMatchObject([{ code: 'wrong-milk' }]);
});
