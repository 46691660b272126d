import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aRecord, NOW } from '../../../../test/support/samples.ts';
import { aLabOrder, collectionOf } from '../../../../test/support/specimens.ts';
import {
  byUrgency,
  containerKind,
  containerNames,
  inOrderOfDraw,
  labOrderStates,
  matchTube,
  ownLabel,
} from './index.ts';

const states = (labOrders, ...records) => labOrderStates({ labOrders, records });
const kinds = (orders) => orders.map(({ container }) => containerKind(container));

test.each([
  ...Object.entries(containerNames),
  ['edta', 'Lavender Top Tube'],
  ['edta', 'K2EDTA 4 mL'],
  ['gold', 'Serum Separator Tube'],
  ['heparin', 'Green Gel tube'],
  ['fluoride', 'Sodium fluoride/Na2 EDTA'],
  ['cup', 'Urine, grey top'],
  [null, 'Royal blue (trace elements)'],
  [null, 'Covered sterile jar'],
])('the kind %s is read from "%s"', (kind, name) => expect(containerKind(name)).toBe(kind));

describe('order of draw', () => {
  test.each([
    ['venous', ['culture', 'citrate', 'red', 'gold', 'heparin', 'edta', 'fluoride', 'cup']],
    ['heel-stick', ['gas', 'edta', 'heparin', 'fluoride', 'gold']],
  ])('%s tubes are listed in it, however they were ordered', async (method, expected) => {
    await fc.assert(
      fc.property(fc.shuffledSubarray(expected, { minLength: expected.length }), (shuffled) => {
        const orders = states(shuffled.map((kind) => aLabOrder({ container: containerNames[kind] })));
        expect(kinds(inOrderOfDraw(orders, method))).toEqual(expected);
      }),
    );
  });

  test('a STAT tube heads the work list, and keeps its place in the draw', () => {
    const orders = states([
      aLabOrder({ container: containerNames.gold }),
      aLabOrder({ container: containerNames.citrate }),
      aLabOrder({ priority: 'stat' }),
    ]);
    expect(kinds(byUrgency(orders, 'venous'))).toEqual(['edta', 'citrate', 'gold']);
    expect(kinds(inOrderOfDraw(orders, 'venous'))).toEqual(['citrate', 'gold', 'edta']);
  });
});

describe('a scanned label', () => {
  test("passes as the hospital's code or as ours, and as nothing else", async () => {
    const order = aLabOrder({ hospitalLabel: 'W5432' });
    for (const code of ['W5432', ']C0W5432', ownLabel(order.id, 1)]) {
      expect(matchTube(code, states([order]), [])).toMatchObject({ orders: [{ id: order.id }] });
    }
    const nearMisses = fc.string({ unit: fc.constantFrom(...'Ww5432') }).filter((code) => code !== 'W5432');
    await fc.assert(
      fc.property(nearMisses, (code) => matchTube(code, states([order]), []).problem === 'other-patient'),
    );
  });

  test.each([
    [{ requestState: 'cancelled' }, 'cancelled'],
    [{ requestState: 'on-hold' }, 'on-hold'],
    [{ requestState: 'completed' }, 'collected'],
    [{ hospitalCollectedAt: NOW }, 'collected'],
  ])('of an order with %o is stopped as %s', (state, problem) => {
    const order = aLabOrder(state);
    expect(matchTube(order.hospitalLabel, states([order]), [])).toMatchObject({ problem });
  });

  test('shared by several tests takes one scan for each tube', () => {
    const green = { hospitalLabel: 'W1', container: containerNames.heparin };
    const bottle = { hospitalLabel: 'W1', container: containerNames.culture, externalId: 'cultures' };
    const orders = states([green, green, bottle, bottle].map(aLabOrder));
    const scanned = [];
    const counts = [1, 2, 3, 4].map(() =>
      scanned.push(...matchTube('W1', orders, scanned).orders.map(({ id }) => id)),
    );
    expect(counts).toEqual([2, 3, 4, 4]);
  });

  test('is replaced by a redraw', () => {
    const order = aLabOrder();
    const redraw = {
      orderId: order.id,
      test: 'CBC',
      draw: 2,
      reason: 'Clotted',
      retiredLabel: order.hospitalLabel,
    };
    const orders = states([order], aRecord('collection', collectionOf(order)), aRecord('redraw', redraw));
    expect(orders).toMatchObject([{ status: 'ordered', labelBarcode: ownLabel(order.id, 2) }]);
    for (const old of [order.hospitalLabel, ownLabel(order.id, 1)]) {
      expect(matchTube(old, orders, [])).toMatchObject({ problem: 'old-label' });
    }
  });
});
