import { expect, test } from 'vitest';
import { feedingFrom, labelOf, someMilk } from '../../../../test/support/infants.ts';
import { aFact, aRecord, NOW } from '../../../../test/support/samples.ts';
import { addMinutes } from '../time/index.ts';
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

test.for([
  [60, []],
  [61, ['milk-expired']],
])(
  'a feeding saved %d minutes after a scan just before the expiry has the flags %j',
  ([minutes, expected]) => {
    const checkedAt = addMinutes(NOW, 4 * 60 - 1);
    const savedAt = addMinutes(checkedAt, minutes);
    const body = { ...feedingFrom(ownMilk, '10'), checkedAt };
    const fact = aFact('feeding', body, { occurredAt: savedAt, documentedAt: savedAt });
    const { flags = [] } = judgeMilkFact(fact, [aRecord('milk-label', ownMilk)]);
    expect(flags.map(({ code }) => code)).toEqual(expected);
  },
);
