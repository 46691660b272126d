import { type MedOrder, type OrderContent, orderContentSchema } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { changeOrder, createOrder, saveOrders } from '@bedside/server/features/orders/store';
import { anOrder, type OrderOverrides } from './orders.ts';
import type { Ward } from './ward.ts';

/** Stores `anOrder(overrides)` for a patient: by hand or, given an `externalId`, as the hospital's. */
export function placeOrder(ward: Ward, patient: Patient, overrides: OrderOverrides = {}): Promise<MedOrder> {
  const { id, externalId, ...order } = anOrder(overrides);
  const content = orderContentSchema.parse(order);
  const digest = JSON.stringify({ ...content, status: null });
  return ward.run(async (ctx) => {
    if (externalId === null) return createOrder(ctx, patient, content, { id, externalId });
    return (await saveOrders(ctx, patient, [{ externalId, digest, content }]))[0] as MedOrder;
  });
}

/** Makes the order's next version: `amendOrder(ward, patient, order, { status: 'on-hold' })`. */
export function amendOrder(ward: Ward, patient: Patient, order: MedOrder, changes: Partial<OrderContent>) {
  return ward.run((ctx) => changeOrder(ctx, patient, order, changes));
}
