import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { aRecord, NOW, sampleFacility } from '../../../../test/support/samples.ts';
import { addHours, previousShift, shiftAt } from '../time/index.ts';
import { fluidTotals } from './index.ts';

const shift = shiftAt(NOW, sampleFacility);
const drank = (volumeMl, more) => aRecord('intake', { route: 'oral', volumeMl }, more);

test('the balance is intake less output, in exact decimals', () => {
  const records = [drank(0.1), drank(0.2), aRecord('output', { route: 'urine', volumeMl: 1 })];
  expect(fluidTotals(records, shift)).toEqual({ intakeMl: 0.3, outputMl: 1, balanceMl: -0.7 });
});

test("a baby's measured feedings count as intake", () => {
  const records = [
    aRecord('feeding', { source: 'formula', product: 'Term formula', volumeMl: '30.5' }),
    aRecord('feeding', { source: 'breast', side: 'left', minutes: 10 }),
    drank(2),
  ];
  expect(fluidTotals(records, shift).intakeMl).toBe(32.5);
});

test('totals follow corrections', () => {
  const first = drank(2400);
  const second = drank(240, { correction: { of: first.id, reason: 'Typo', enteredInError: false } });
  const third = drank(240, { correction: { of: second.id, reason: 'Twice', enteredInError: true } });
  expect(fluidTotals([first, second], shift).intakeMl).toBe(240);
  expect(fluidTotals([first, second, third], shift).intakeMl).toBe(0);
});

test('an entry at the change of shift belongs to the new one', () => {
  const records = [drank(100, { occurredAt: shift.startsAt })];
  expect(fluidTotals(records, shift).intakeMl).toBe(100);
  expect(fluidTotals(records, previousShift(shift, sampleFacility)).intakeMl).toBe(0);
});

test('two shifts add up to their day', async () => {
  const before = previousShift(shift, sampleFacility);
  await fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(23), fc.nat(1000))), (entries) => {
      const records = entries.map(([hours, ml]) =>
        drank(ml, { occurredAt: addHours(before.startsAt, hours) }),
      );
      const [first, second] = [before, shift].map((period) => fluidTotals(records, period).intakeMl);
      expect(first + second).toBe(entries.reduce((sum, [, ml]) => sum + ml, 0));
    }),
  );
});
