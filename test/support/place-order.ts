import { type MedOrder, type OrderContent, orderContentSchema } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { changeOrder, saveOrder } from '@bedside/server/features/orders/store';
import { anOrder, type OrderOverrides } from './orders.ts';
import type { Ward } from './ward.ts';

/** Stores `anOrder(overrides)` for a patient: by hand or, given an `externalId`, as the hospital's. */
export function placeOrder(ward: Ward, patient: Patient, overrides: OrderOverrides = {}) {
  const content = orderContentSchema.parse(anOrder(overrides));
  const { externalId } = overrides;
  const source = externalId ? { externalId, digest: JSON.stringify({ ...content, status: null }) } : null;
  return ward.run((ctx) => saveOrder(ctx, patient, content, source));
}

/** Makes the order's next version: `amendOrder(ward, patient, order, { status: 'on-hold' })`. */
export function amendOrder(ward: Ward, patient: Patient, order: MedOrder, changes: Partial<OrderContent>) {
  return ward.run((ctx) => changeOrder(ctx, patient, order, changes));
}
