import { describe, expect, test } from 'vitest';
import { aDose, aSituation, packOf } from '../../../../test/support/doses.ts';
import { anOrder } from '../../../../test/support/orders.ts';
import { NOW } from '../../../../test/support/samples.ts';
import { judgeScannedDose, judgeUnscannedDose, unscannedDoseBody } from './index.ts';

const order = anOrder();
const situation = aSituation({ orders: [order] });

test('a typed pack code is an override with its reason', () => {
  const packs = [{ method: 'typed', code: packOf(order), reason: 'Barcode damaged' }];
  const { id, body } = aDose(order, {}, { packs });
  expect(judgeScannedDose(id, body, { seen: order, actual: order }, situation).overrides).toEqual([
    { code: 'typed-pack', message: 'Barcode damaged' },
  ]);
});

describe('a dose charted afterwards', () => {
  const id = crypto.randomUUID();
  const body = unscannedDoseBody(
    { order, amount: { value: '25', unit: 'mg' }, dueAt: NOW, route: 'oral', site: null, reason: 'Outage' },
    situation,
  );

  test('is refused without a reason', () => {
    expect(judgeUnscannedDose(id, { ...body, reason: null }, order, situation).refusals).toMatchObject([
      { code: 'no-reason' },
    ]);
  });

  test('is an override with its reason', () => {
    expect(judgeUnscannedDose(id, body, order, situation).overrides).toEqual([
      { code: 'unscanned', message: 'Outage' },
    ]);
  });

  test('is flagged, not refused, when it duplicates a given dose', () => {
    const afterDose = aSituation({ orders: [order], records: [aDose(order)] });
    expect(judgeUnscannedDose(id, body, order, afterDose)).toMatchObject({
      refusals: [],
      flags: [{ code: 'unscanned' }, { code: 'double-dose' }],
    });
  });
});
