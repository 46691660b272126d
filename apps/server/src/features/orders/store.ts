import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type MedOrder, type OrderContent, orderContentSchema } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { ORDER_REVIEWS } from '@bedside/contract/orders';
import type { Context } from '../../context.ts';
import { hintCareTeam, hintChart } from '../../feed/audiences.ts';
import { lockPatient } from '../patients/queries.ts';
import { ordersOf } from './queries.ts';

export interface StatedOrder {
  content: OrderContent;
  externalId: string;
  /** Differs whenever the hospital has changed the order, apart from its status. */
  digest: string;
}

function awaitsReview({ review, status }: OrderContent): boolean {
  return review !== null && status !== 'discontinued';
}

async function writeVersion(ctx: Context, patient: Patient, order: MedOrder): Promise<MedOrder> {
  const { id, patientId, externalId, firstSeenAt, version, changedAt, inactiveSince } = order;
  const current = { version, awaitsReview: awaitsReview(order) };
  await ctx.db
    .insertInto('orders')
    .values({ id, patientId, externalId, firstSeenAt, stayId: patient.stayId, ...current })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(current))
    .execute();
  const content = JSON.stringify(orderContentSchema.parse(order));
  await ctx.db
    .insertInto('orderVersions')
    .values({ orderId: id, version, changedAt, inactiveSince, content, pauses: JSON.stringify(order.pauses) })
    .execute();
  hintChart(ctx, patient);
  if (current.awaitsReview) hintCareTeam(ctx, patient, ORDER_REVIEWS);
  return order;
}

export function createOrder(
  ctx: Context,
  patient: Patient,
  content: OrderContent,
  identity: Pick<MedOrder, 'id' | 'externalId'>,
): Promise<MedOrder> {
  const inactiveSince = content.status === 'active' ? null : ctx.now;
  const history = { version: 1, firstSeenAt: ctx.now, changedAt: ctx.now, inactiveSince, pauses: [] };
  return writeVersion(ctx, patient, { ...content, ...identity, ...history, patientId: patient.id });
}

/** Adds a version, unless nothing differs. The patient must have been locked before the order was read. */
export async function changeOrder(
  ctx: Context,
  patient: Patient,
  order: MedOrder,
  changes: Partial<OrderContent>,
): Promise<MedOrder> {
  const changed = { ...order, ...orderContentSchema.parse({ ...order, ...changes }) };
  if (isDeepStrictEqual(changed, order)) return order;
  if (changed.status !== 'active') changed.inactiveSince ??= ctx.now;
  else if (order.inactiveSince !== null) {
    changed.pauses = [...order.pauses, { from: order.inactiveSince, to: ctx.now }];
    changed.inactiveSince = null;
  }
  if (awaitsReview(order)) hintCareTeam(ctx, patient, ORDER_REVIEWS);
  return writeVersion(ctx, patient, { ...changed, version: order.version + 1, changedAt: ctx.now });
}

/** Makes a charge nurse's change, which then stands for as long as the hospital says the same. */
export async function reviewOrder(
  ctx: Context,
  patient: Patient,
  order: MedOrder,
  changes: Partial<OrderContent>,
): Promise<MedOrder> {
  await ctx.db
    .updateTable('orders')
    .set((row) => ({ reviewedDigest: row.ref('sourceDigest') }))
    .where('id', '=', order.id)
    .execute();
  return changeOrder(ctx, patient, order, changes);
}

/**
 * Stores the hospital's orders, and writes nothing for those that have not changed. A charge nurse's
 * review stands until the hospital changes the order, but never against its status.
 */
export async function saveOrders(ctx: Context, patient: Patient, stated: StatedOrder[]): Promise<MedOrder[]> {
  await lockPatient(ctx, patient.id);
  const orders = await ordersOf(ctx, [patient]);
  const digests = await ctx.db
    .selectFrom('orders')
    .select(['externalId', 'sourceDigest', 'reviewedDigest'])
    .where('stayId', '=', patient.stayId)
    .execute();
  const saved: MedOrder[] = [];
  for (const { externalId, digest, content } of stated) {
    const before = orders.find((order) => order.externalId === externalId);
    const known = digests.find((row) => row.externalId === externalId);
    const status = patient.dischargedAt === null ? content.status : 'discontinued';
    const order = await (before
      ? changeOrder(ctx, patient, before, { ...(known?.reviewedDigest !== digest && content), status })
      : createOrder(ctx, patient, { ...content, status }, { id: randomUUID(), externalId }));
    if (known?.sourceDigest !== digest) {
      const unreviewed = { sourceDigest: digest, reviewedDigest: null };
      await ctx.db.updateTable('orders').set(unreviewed).where('id', '=', order.id).execute();
    }
    saved.push(order);
  }
  return saved;
}

/** Discontinues the orders of the patient's stay that `hasEnded` picks. */
export async function endOrders(
  ctx: Context,
  patient: Patient,
  hasEnded: (order: MedOrder) => boolean,
): Promise<void> {
  await lockPatient(ctx, patient.id);
  for (const order of (await ordersOf(ctx, [patient])).filter(hasEnded)) {
    await changeOrder(ctx, patient, order, { status: 'discontinued' });
  }
}

/** Only for after a complete read: ends the hospital's orders that it no longer lists. */
export function endVanishedOrders(
  ctx: Context,
  patient: Patient,
  listedExternalIds: string[],
): Promise<void> {
  const listed = new Set(listedExternalIds);
  return endOrders(ctx, patient, ({ externalId }) => externalId !== null && !listed.has(externalId));
}
