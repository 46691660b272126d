import { addHours } from '@bedside/clinical/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { amendOrder, placeOrder } from '../../../../../test/support/place-order.ts';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { orderAsOf, orderAtVersion } from './queries.ts';

test('an order can be read as of a version or an instant, but only through its own patient', async ({
  ward,
}) => {
  const [patient, other] = [await ward.admit(), await ward.admit()];
  const order = await placeOrder(ward, patient);
  ward.clock.advanceMinutes(120);
  const stopped = await amendOrder(ward, patient, order, { status: 'discontinued' });
  const key = { patientId: patient.id, orderId: order.id };
  await ward.run(async (ctx) => {
    expect(await orderAsOf(ctx, key, addHours(NOW, 1))).toEqual(order);
    expect(await orderAsOf(ctx, key, addHours(NOW, 3))).toEqual(stopped);
    expect(await orderAtVersion(ctx, key, 1)).toEqual(order);
    expect(await orderAtVersion(ctx, key, 2 ** 40)).toBeUndefined();
    expect(await orderAtVersion(ctx, { orderId: order.id, patientId: other.id }, 1)).toBeUndefined();
  });
  await expect(ward.db.deleteFrom('orderVersions').execute()).rejects.toThrow('append-only');
});

test('med_orders shows the current version to SQL', async ({ ward }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient, { startsAt: NOW });
  await amendOrder(ward, patient, order, { routes: ['oral', 'enteral-tube'] });
  expect((await sql`select * from med_orders`.execute(ward.db)).rows).toEqual([
    {
      id: order.id,
      patientId: patient.id,
      drugName: order.drugName,
      ndcBarcode: order.ndcBarcode,
      dose: '25',
      doseUnit: 'mg',
      route: 'oral/enteral-tube',
      frequency: 'Daily',
      dueAt: NOW,
      windowMinutes: 60,
      status: 'active',
      highAlert: false,
    },
  ]);
});
