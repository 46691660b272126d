import { takesOrdersByHand } from '@bedside/clinical/patients';
import { mayCancelByHand } from '@bedside/clinical/specimens';
import type { InputOf } from '@bedside/contract/endpoint';
import type { cancelLabOrder, enterLabOrder } from '@bedside/contract/specimens';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadPatient, lockPatient } from '../patients/queries.ts';
import { findLabOrder, writeLabOrders } from './queries.ts';
import { revise } from './save-lab-orders.ts';
import type { StoredLabOrder } from './tables.ts';

export async function enterByHand(ctx: CallerContext, input: InputOf<typeof enterLabOrder>): Promise<void> {
  const { patientId, orderId, test, container, priority, dueAt, instructions } = input;
  await lockPatient(ctx, patientId);
  const patient = await loadPatient(ctx, patientId);
  if (!takesOrdersByHand(patient)) {
    const why = patient.dischargedAt
      ? 'This patient has been discharged.'
      : "Order this in the hospital's record.";
    throw new Problem('refused', why);
  }
  const first = await ctx.db.selectFrom('labOrders').selectAll().where('id', '=', orderId).executeTakeFirst();
  const wanted = { patientId, test, container, priority, instructions: instructions || null };
  if (first) {
    if (revise(first, { ...wanted, dueAt: dueAt ?? first.dueAt }, ctx.now).length === 0) return;
    throw new Problem('conflict', 'This order was already entered, with other details. Check the list.');
  }
  const order: StoredLabOrder = {
    ...wanted,
    id: orderId,
    externalId: null,
    tube: 0,
    hospitalLabel: null,
    hospitalCollectedAt: null,
    dueAt: dueAt ?? ctx.now,
    requestState: 'active',
    requestStateSince: ctx.now,
    cancelledBy: null,
    version: 1,
  };
  await writeLabOrders(ctx, patient, [order]);
  await audit(ctx, { action: 'enter-lab-order', patientId, unitId: patient.unitId, detail: { orderId } });
}

export async function cancelByHand(ctx: CallerContext, input: InputOf<typeof cancelLabOrder>): Promise<void> {
  const { patientId, orderId, version, reason } = input;
  await lockPatient(ctx, patientId);
  const patient = await loadPatient(ctx, patientId);
  const order = await findLabOrder(ctx, patientId, orderId);
  if (!order) throw new Problem('not-found', 'This patient has no such lab order.');
  if (!mayCancelByHand(order, patient)) throw new Problem('refused', "Cancel this in the hospital's record.");
  if (order.version !== version || order.status !== 'ordered') {
    throw new Problem('conflict', 'This order has been collected or changed since you opened it.');
  }
  const cancelled = revise(order, { requestState: 'cancelled', cancelledBy: ctx.caller.userId }, ctx.now);
  await writeLabOrders(ctx, patient, cancelled);
  await audit(ctx, {
    action: 'cancel-lab-order',
    patientId,
    unitId: patient.unitId,
    detail: { orderId, reason },
  });
}
