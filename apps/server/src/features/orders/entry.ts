import { findProduct } from '@bedside/clinical/barcodes';
import { drugSchema, isHighAlert, readDrug } from '@bedside/clinical/drugs';
import {
  type EnteredOrder,
  lacksDrug,
  type MedOrder,
  type OrderContent,
  soleSchedule,
  writeDosing,
  writeFrequency,
} from '@bedside/clinical/orders';
import { type Patient, takesOrdersByHand } from '@bedside/clinical/patients';
import type { InputOf } from '@bedside/contract/endpoint';
import type { completeOrder, enterOrder, reopenOrderReview, stopOrder } from '@bedside/contract/orders';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadFormulary } from '../formulary/queries.ts';
import { loadPatient, lockPatient } from '../patients/queries.ts';
import { findOrder } from './queries.ts';
import { rememberSpelling } from './spellings.ts';
import { changeOrder, createOrder, reviewOrder } from './store.ts';

type SeenOrder = InputOf<typeof reopenOrderReview>;

async function lockOrder(
  ctx: CallerContext,
  seen: SeenOrder,
): Promise<{ patient: Patient; order: MedOrder }> {
  await lockPatient(ctx, seen.patientId);
  const order = await findOrder(ctx, seen);
  if (!order) throw new Problem('not-found', 'This patient has no such order.');
  if (order.status === 'discontinued') throw new Problem('conflict', 'This order has been stopped.');
  if (order.version !== seen.version) {
    throw new Problem('conflict', 'This order has changed since you opened it. Look at it again.');
  }
  return { patient: await loadPatient(ctx, seen.patientId), order };
}

function auditOrder(
  ctx: CallerContext,
  action: string,
  patient: Patient,
  order: MedOrder,
  reason?: string,
): Promise<void> {
  const detail = { orderId: order.id, version: order.version, drugName: order.drugName, reason };
  return audit(ctx, { action, patientId: patient.id, unitId: patient.unitId, detail });
}

/** A pack with the order's own code always passes as the right drug, so the code must not be another drug's. */
async function identifyDrug(
  ctx: CallerContext,
  entered: EnteredOrder,
): Promise<Pick<OrderContent, 'drug' | 'highAlert'>> {
  const { products, terms } = await loadFormulary(ctx.db, ctx.caller.facility.id);
  const named = readDrug(entered.drugName, terms);
  const product = entered.ndcBarcode
    ? findProduct(entered.ndcBarcode, products)
    : products.find(({ name }) => name === entered.drugName);
  const isNamed = product?.name === entered.drugName;
  const holds = (name: string): boolean => product?.ingredients.some((held) => held.name === name) ?? true;
  if (product && !isNamed && !named.ingredients.every(({ name }) => holds(name))) {
    throw new Problem('invalid', `That barcode is for ${product.name}, which is another drug.`);
  }
  const drug = product && isNamed ? drugSchema.parse(product) : named;
  return {
    drug,
    highAlert: entered.highAlert || isHighAlert({ ...(product ?? drug), routes: entered.routes }, terms),
  };
}

export async function enter(ctx: CallerContext, input: InputOf<typeof enterOrder>): Promise<void> {
  const { patientId, orderId, order: entered } = input;
  await lockPatient(ctx, patientId);
  const taken = await ctx.db.selectFrom('orders').select('id').where('id', '=', orderId).executeTakeFirst();
  if (taken) throw new Problem('conflict', 'This order has already been saved. Check the patient’s orders.');
  const patient = await loadPatient(ctx, patientId);
  if (patient.dischargedAt !== null) throw new Problem('conflict', 'This patient has been discharged.');
  if (!takesOrdersByHand(patient)) {
    throw new Problem(
      'refused',
      'This patient’s orders come from the hospital. Enter them by hand only in downtime.',
    );
  }
  const frequency = writeFrequency(entered.phases);
  const doses = entered.phases.map(({ dosing }) => writeDosing(dosing)).join(', ');
  const content: OrderContent = {
    ...entered,
    ...(await identifyDrug(ctx, entered)),
    frequency,
    labelCodes: [],
    status: 'active',
    originalText: [entered.drugName, doses, entered.routes.join('/'), frequency].join(', '),
    review: null,
  };
  await auditOrder(
    ctx,
    'order-entered',
    patient,
    await createOrder(ctx, patient, content, { id: orderId, externalId: null }),
  );
}

export async function stop(ctx: CallerContext, input: InputOf<typeof stopOrder>): Promise<void> {
  const { patient, order } = await lockOrder(ctx, input);
  if (order.externalId !== null) throw new Problem('refused', 'Only the hospital can stop its own orders.');
  const stopped = await changeOrder(ctx, patient, order, { status: 'discontinued' });
  await auditOrder(ctx, 'order-stopped', patient, stopped, input.reason);
}

export async function complete(ctx: CallerContext, input: InputOf<typeof completeOrder>): Promise<void> {
  const { patient, order } = await lockOrder(ctx, input);
  const { order: entered, remember } = input;
  if (!order.review) throw new Problem('conflict', 'This order no longer waits for review.');
  const drug = lacksDrug(order)
    ? await identifyDrug(ctx, entered)
    : {
        drugName: order.drugName,
        ndcBarcode: order.ndcBarcode,
        highAlert: order.highAlert || entered.highAlert,
      };
  const changes = { ...entered, ...drug, frequency: writeFrequency(entered.phases), review: null };
  await auditOrder(ctx, 'order-reviewed', patient, await reviewOrder(ctx, patient, order, changes));

  const { route, frequency } = order.review.draft?.unknown ?? {};
  if (route && remember.includes('route')) {
    await rememberSpelling(ctx, { kind: 'route', spelling: route, meaning: entered.routes });
  }
  if (frequency && remember.includes('frequency')) {
    const schedule = soleSchedule(entered);
    if (!schedule) throw new Problem('invalid', 'A frequency cannot be remembered from several steps.');
    // The indication is this patient's own.
    const meaning = schedule.kind === 'as-needed' ? { ...schedule, indication: null } : schedule;
    await rememberSpelling(ctx, { kind: 'frequency', spelling: frequency, meaning });
  }
}

export async function reopen(ctx: CallerContext, seen: SeenOrder): Promise<void> {
  const { patient, order } = await lockOrder(ctx, seen);
  const [phase, ...others] = order.phases;
  if (order.externalId === null) throw new Problem('refused', 'Stop this order, and enter it again.');
  if (!phase) throw new Problem('conflict', 'This order already waits for review.');
  // The start is always kept, so that doses already given keep their instants.
  const blank = { dosing: null, schedule: null, startsAt: phase.startsAt, endsAt: null, count: null };
  const draft = { ...(others.length === 0 ? phase : blank), unknown: {} };
  const review = { code: 'reopened', message: 'A charge nurse sent this order back to review.', draft };
  await auditOrder(
    ctx,
    'order-reopened',
    patient,
    await reviewOrder(ctx, patient, order, { phases: [], frequency: '', review }),
  );
}
