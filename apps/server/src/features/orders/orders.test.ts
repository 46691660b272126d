import { randomUUID } from 'node:crypto';
import { emptyEntry } from '@bedside/clinical/drugs';
import { enteredOrderSchema, type MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { addHours } from '@bedside/clinical/time';
import {
  completeOrder,
  enterOrder,
  forgetOrderSpelling,
  getOrderReviews,
  getOrderSpellings,
  reopenOrderReview,
  stopOrder,
} from '@bedside/contract/orders';
import type { Dosage, MedicationRequest } from '@medplum/fhirtypes';
import { describe, expect } from 'vitest';
import { anOrder, aPhase, type OrderOverrides } from '../../../../../test/support/orders.ts';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import type { Ward } from '../../../../../test/support/ward.ts';
import { importOrders } from '../../hospital/orders/import-orders.ts';
import { loadFacility } from '../facility/queries.ts';
import { saveProducts } from '../formulary/store.ts';
import { dischargePatient, readmitPatient } from '../patients/stays.ts';
import { ordersOf } from './queries.ts';
import { endVanishedOrders } from './store.ts';

const entered = (overrides?: OrderOverrides) => enteredOrderSchema.parse(anOrder(overrides));
const seen = ({ patientId, id, version }: MedOrder) => ({ patientId, orderId: id, version });
const stored = (ward: Ward, patient: Patient) => ward.run((ctx) => ordersOf(ctx, [patient]));
const unknownSpellings: Dosage = { route: { text: 'GULLET' }, timing: { code: { text: 'QDAYDIG' } } };

async function receive(
  ward: Ward,
  patient: Patient,
  dosage: Dosage = {},
  changes: Partial<MedicationRequest> = {},
) {
  const request = {
    ...({ resourceType: 'MedicationRequest', status: 'active', intent: 'order', subject: {} } as const),
    medicationCodeableConcept: { text: 'digoxin 125 mcg tablet' },
    dosageInstruction: [
      {
        route: { text: 'PO' },
        timing: { code: { text: 'Q6H' } },
        doseAndRate: [{ doseQuantity: { value: 125, unit: 'mcg' } }],
        ...dosage,
      },
    ],
    ...changes,
    id: changes.id ?? 'rx-1',
  };
  await ward.run(async (ctx) =>
    importOrders(ctx, await loadFacility(ctx, ward.facility.id), patient, [
      { request, medication: undefined },
    ]),
  );
  return (await stored(ward, patient)).find(({ externalId }) => externalId === request.id) as MedOrder;
}

describe('the hospital’s orders', () => {
  test('reading an order again changes nothing, even one with no date', async ({ ward }) => {
    const patient = await ward.admit();
    const first = await receive(ward, patient);
    ward.clock.advanceMinutes(90);
    expect(await receive(ward, patient)).toEqual(first);
    expect(await receive(ward, patient, { route: { text: 'NG' } })).toMatchObject({
      id: first.id,
      version: 2,
      phases: first.phases,
    });
  });

  test('a hold is remembered once it ends', async ({ ward }) => {
    const patient = await ward.admit();
    await receive(ward, patient);
    const held = await receive(ward, patient, {}, { status: 'on-hold' });
    ward.clock.advanceMinutes(90);
    const resumed = await receive(ward, patient);
    expect(resumed).toMatchObject({
      inactiveSince: null,
      pauses: [{ from: held.changedAt, to: resumed.changedAt }],
    });
  });

  test('an order that vanishes is ended, and one entered by hand is left alone', async ({ ward }) => {
    const patient = await ward.admit();
    for (const externalId of ['kept', 'gone', null]) await placeOrder(ward, patient, { externalId });
    await ward.run((ctx) => endVanishedOrders(ctx, patient, ['kept']));
    expect((await stored(ward, patient)).filter(({ status }) => status !== 'active')).toMatchObject([
      { externalId: 'gone' },
    ]);
  });

  test('a discharge ends orders, and the next stay starts without them', async ({ ward }) => {
    const patient = await ward.admit();
    await receive(ward, patient);
    const gone = await ward.run((ctx) => dischargePatient(ctx, patient));
    expect(await receive(ward, gone)).toMatchObject({ status: 'discontinued', version: 2 });
    const stay = { unitId: patient.unitId, room: '1', admittedAt: NOW, externalId: null };
    expect(await stored(ward, await ward.run((ctx) => readmitPatient(ctx, gone, stay)))).toEqual([]);
  });
});

describe('review', () => {
  const complete = (ward: Ward, order: MedOrder, remember: ('frequency' | 'route')[] = []) =>
    ward.as('charge').call(completeOrder, { ...seen(order), order: entered(), remember });

  test('a completed review survives re-imports and follows the hospital’s status, until the order changes', async ({
    ward,
  }) => {
    const patient = await ward.admit();
    const waiting = await receive(ward, patient, unknownSpellings);
    expect(await ward.as('charge').call(getOrderReviews, {})).toMatchObject({
      orders: [{ id: waiting.id, unitId: patient.unitId }],
    });
    await complete(ward, waiting);

    const { phases } = entered();
    expect(await receive(ward, patient, unknownSpellings)).toMatchObject({
      version: 2,
      review: null,
      phases,
      drugName: waiting.drugName,
      ndcBarcode: null,
    });
    expect(await ward.as('charge').call(getOrderReviews, {})).toEqual({ orders: [] });
    expect(await receive(ward, patient, unknownSpellings, { status: 'on-hold' })).toMatchObject({
      status: 'on-hold',
      phases,
    });
    expect(await receive(ward, patient, { ...unknownSpellings, text: 'Crush it' })).toMatchObject({
      phases: [],
      review: { code: 'unknown-frequency' },
    });
    expect(await receive(ward, patient, unknownSpellings, { doNotPerform: true })).toMatchObject({
      status: 'discontinued',
    });
    expect(await ward.auditTrail()).toContainEqual(
      expect.objectContaining({ action: 'order-reviewed', patientId: patient.id }),
    );
  });

  test('a decision on a spelling holds for other patients, until it is forgotten', async ({ ward }) => {
    const [patient, other] = [await ward.admit(), await ward.admit()];
    await complete(ward, await receive(ward, patient, unknownSpellings), ['frequency', 'route']);
    expect(await receive(ward, other, { ...unknownSpellings, route: { text: ' gullet' } })).toMatchObject({
      review: null,
      routes: ['oral'],
      frequency: 'Daily at 10:00',
      phases: [{ dosing: { low: '125', unit: 'mcg' } }],
    });
    await ward.as('charge').call(forgetOrderSpelling, { kind: 'frequency', spelling: 'qdaydig' });
    expect(await ward.as('charge').call(getOrderSpellings, {})).toMatchObject({
      spellings: [{ kind: 'route' }],
    });
    expect((await receive(ward, other, unknownSpellings)).review?.code).toBe('unknown-frequency');
  });

  test.for(['as directed', 'Other', '3X/WEEK', 'PER PHARMACY'])(
    '"%s" means something else on each order, so it is never remembered',
    async (text, { ward }) => {
      await complete(ward, await receive(ward, await ward.admit(), { timing: { code: { text } } }), [
        'frequency',
      ]);
      expect(await ward.as('charge').call(getOrderSpellings, {})).toEqual({ spellings: [] });
    },
  );

  test('a review of a version that the hospital has replaced is refused', async ({ ward }) => {
    const patient = await ward.admit();
    const waiting = await receive(ward, patient, unknownSpellings);
    await receive(ward, patient, { ...unknownSpellings, text: 'Crush it' });
    await expect(complete(ward, waiting)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('a misread order goes back to review, and the next import does not undo that', async ({ ward }) => {
    const patient = await ward.admit();
    await ward.as('charge').call(reopenOrderReview, seen(await receive(ward, patient)));
    expect(await receive(ward, patient)).toMatchObject({
      phases: [],
      review: { code: 'reopened', draft: { dosing: { low: '125' } } },
    });
  });

  test('only a charge nurse reviews, and only on their own units', async ({ ward }) => {
    const waiting = await receive(ward, await ward.admit(), unknownSpellings);
    await expect(
      ward.as('nurse').call(completeOrder, { ...seen(waiting), order: entered(), remember: [] }),
    ).rejects.toMatchObject({ status: 403 });
    await ward.db.deleteFrom('unitMembers').where('userId', '=', ward.facility.userIds.charge).execute();
    await expect(complete(ward, waiting)).rejects.toMatchObject({ status: 403 });
    expect(await ward.as('charge').call(getOrderReviews, {})).toEqual({ orders: [] });
  });
});

describe('orders by hand', () => {
  const enter = (ward: Ward, patient: Patient, order = entered(), orderId = randomUUID()) =>
    ward.as('charge').call(enterOrder, { patientId: patient.id, orderId, order });

  test('an order is entered once however often it is sent, knows its drug, and can be stopped', async ({
    ward,
  }) => {
    const [patient, orderId] = [await ward.admit(), randomUUID()];
    const morphine = entered({ drugName: 'Morphine 15 mg tablet' });
    await Promise.allSettled([
      enter(ward, patient, morphine, orderId),
      enter(ward, patient, morphine, orderId),
    ]);
    expect(await stored(ward, patient)).toMatchObject([
      { highAlert: true, drug: { ingredients: [{ name: 'morphine' }] } },
    ]);
    await ward
      .as('charge')
      .call(stopOrder, { patientId: patient.id, orderId, version: 1, reason: 'Entered in error' });
    expect(await stored(ward, patient)).toMatchObject([{ status: 'discontinued' }]);
    expect((await ward.auditTrail()).filter(({ action }) => action.startsWith('order'))).toMatchObject([
      { action: 'order-entered' },
      { action: 'order-stopped', detail: { reason: 'Entered in error' } },
    ]);
  });

  test('a patient of the hospital takes them only in downtime, and its own orders are never stopped here', async ({
    ward,
  }) => {
    const patient = await ward.admit({ externalId: 'p-1' });
    await expect(enter(ward, patient)).rejects.toMatchObject({ code: 'refused' });
    await ward.db.updateTable('units').set({ downtimeSince: NOW }).execute();
    await enter(ward, patient);
    const theirs = await receive(ward, patient);
    await expect(ward.as('charge').call(stopOrder, { ...seen(theirs), reason: 'No' })).rejects.toMatchObject({
      code: 'refused',
    });
  });

  test('another drug’s barcode is refused', async ({ ward }) => {
    const metformin = { ...emptyEntry, name: 'Metformin 500 mg tablet', barcodes: ['12345-6789-0'] };
    await ward.run((ctx) => saveProducts(ctx, ward.facility.id, [metformin]));
    await expect(enter(ward, await ward.admit())).rejects.toThrow(
      'That barcode is for Metformin 500 mg tablet',
    );
  });

  test('an order that makes no sense is refused', async ({ ward }) => {
    const patient = await ward.admit();
    const amount = (low: string, high: string) => ({ kind: 'amount', low, high, unit: 'mg' }) as const;
    const steps = [200, 150].map((fromGlucose) => ({ fromGlucose, dose: '2' }));
    for (const phase of [
      aPhase({ dosing: amount('0', '0') }),
      aPhase({ dosing: amount('10', '5') }),
      aPhase({ dosing: amount('ten', '5') }),
      aPhase({ dosing: { kind: 'sliding-scale', unit: 'units', steps, toGlucose: null } }),
      aPhase({ schedule: { kind: 'continuous' } }),
      aPhase({ endsAt: addHours(NOW, -9) }),
    ]) {
      await expect(enter(ward, patient, { ...entered(), phases: [phase] })).rejects.toMatchObject({
        status: 400,
      });
    }
  });
});
