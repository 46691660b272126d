import { randomUUID } from 'node:crypto';
import { ownLabel } from '@bedside/clinical/specimens';
import { addMinutes } from '@bedside/clinical/time';
import { cancelLabOrder, enterLabOrder } from '@bedside/contract/specimens';
import { describe, expect } from 'vitest';
import { orderLab } from '../../../../../test/support/order-lab.ts';
import { NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { collectionOf } from '../../../../../test/support/specimens.ts';
import { dischargePatient } from '../patients/stays.ts';
import { saveLabOrders } from './save-lab-orders.ts';

const rows = (ward) => ward.db.selectFrom('labOrders').selectAll().orderBy('test').execute();
const flagsIn = async (ward, patient) =>
  (await ward.as('charge').chart(patient)).records.flatMap(({ flags }) => flags.map(({ code }) => code));

async function anOrderedTube(ward) {
  const patient = await ward.admit();
  const order = await orderLab(ward, patient);
  const collect = (changes = {}, envelope = {}, who = 'nurse') =>
    ward.as(who).record(patient, 'collection', { ...collectionOf(order), ...changes }, envelope);
  return { patient, order, collect };
}

describe('a collection', () => {
  test('by two nurses at once is kept twice, and flagged once', async ({ ward }) => {
    const { patient, collect } = await anOrderedTube(ward);
    await Promise.all([collect(), collect({}, {}, 'colleague')]);
    expect((await ward.as('nurse').chart(patient)).records).toHaveLength(2);
    expect(await flagsIn(ward, patient)).toEqual(['collected-twice']);
  });

  test('of a cancelled order is kept and flagged', async ({ ward }) => {
    const { patient, order, collect } = await anOrderedTube(ward);
    await orderLab(ward, patient, { ...order, requestState: 'cancelled' });
    await collect();
    expect(await flagsIn(ward, patient)).toEqual(['lab-order-cancelled']);
  });

  test('made offline is clean though the laboratory has finished by the time it arrives', async ({
    ward,
  }) => {
    const { patient, order, collect } = await anOrderedTube(ward);
    ward.clock.advanceMinutes(50);
    await orderLab(ward, patient, { ...order, requestState: 'completed' });
    await collect({}, { occurredAt: addMinutes(NOW, 5) });
    expect(await flagsIn(ward, patient)).toEqual([]);
    expect(await rows(ward)).toMatchObject([{ collectedAt: addMinutes(NOW, 5) }]);
  });

  test("with another patient's label or order, or with no band, is refused", async ({ ward }) => {
    const { collect } = await anOrderedTube(ward);
    const theirs = collectionOf((await anOrderedTube(ward)).order);
    await expect(collect({ label: theirs.label })).rejects.toThrow("not that of this patient's order");
    await expect(collect(theirs)).rejects.toThrow('no such lab order');
    await expect(collect({}, { band: null })).rejects.toThrow('No wristband');
    expect(await rows(ward)).toMatchObject([{ status: 'ordered' }, { status: 'ordered' }]);
  });

  test('in another container is audited as an override', async ({ ward }) => {
    const { id } = await (
      await anOrderedTube(ward)
    ).collect({ container: 'Pink (EDTA)', containerReason: 'None in stock' });
    expect((await ward.auditTrail()).find(({ recordId }) => recordId === id).outcome).toBe('override');
  });

  test('can have its time corrected, and opens the order again when entered in error', async ({ ward }) => {
    const { collect } = await anOrderedTube(ward);
    const correction = { of: (await collect()).id, reason: 'Slip', enteredInError: false };
    await expect(collect({ draw: 2 }, { correction })).rejects.toThrow('only the time and the container');
    const second = await collect(
      {},
      { correction, occurredAt: addMinutes(NOW, -20), documentedAt: ward.clock.now() },
    );
    expect(await rows(ward)).toMatchObject([{ status: 'collected', collectedAt: addMinutes(NOW, -20) }]);
    await collect({}, { correction: { ...correction, of: second.id, enteredInError: true } });
    expect(await rows(ward)).toMatchObject([{ status: 'ordered', collectedAt: null, collectedBy: null }]);
  });

  test('takes its order with it when it leaves the chart, and a redraw stays', async ({ ward }) => {
    const { patient, order, collect } = await anOrderedTube(ward);
    await collect();
    await collect(collectionOf(await orderLab(ward, patient, { test: 'Lactate' })));
    const redraw = {
      orderId: order.id,
      test: 'CBC',
      draw: 2,
      reason: 'Clotted',
      retiredLabel: order.hospitalLabel,
    };
    await ward.as('nurse').record(patient, 'redraw', redraw);
    ward.clock.advanceMinutes(49 * 60);
    expect(await ward.as('nurse').chart(patient)).toMatchObject({
      labOrders: [{ test: 'CBC' }],
      records: [{ kind: 'redraw' }],
    });
    await collect(collectionOf(order, 2));
    expect(await flagsIn(ward, patient)).toEqual([]);
    expect((await rows(ward))[0]).toMatchObject({ status: 'collected', labelBarcode: ownLabel(order.id, 2) });
  });
});

function fromHospital(test) {
  const unstated = {
    container: null,
    hospitalLabel: null,
    dueAt: null,
    instructions: null,
    hospitalCollectedAt: null,
  };
  return { ...unstated, externalId: test, tube: 0, test, priority: 'routine', requestState: 'active' };
}

test('an order that vanishes from the hospital is cancelled, and reading the rest again changes nothing', async ({
  ward,
}) => {
  const patient = await ward.admit({ externalId: 'p1' });
  const [kept, gone] = [fromHospital('CBC'), fromHospital('Lactate')];
  await ward.run((ctx) => saveLabOrders(ctx, patient, [kept, gone]));
  const [before] = await rows(ward);
  await ward.run((ctx) => saveLabOrders(ctx, patient, [kept]));
  expect(await rows(ward)).toMatchObject([before, { status: 'cancelled', version: 2 }]);
});

test('a discharge cancels what is still to be collected', async ({ ward }) => {
  const { patient } = await anOrderedTube(ward);
  await ward.run((ctx) => dischargePatient(ctx, patient));
  expect(await rows(ward)).toMatchObject([{ status: 'cancelled' }]);
});

describe('by hand', () => {
  const entry = ({ id: patientId }) => ({
    patientId,
    orderId: randomUUID(),
    test: 'CBC',
    container: 'Lavender (EDTA)',
    priority: 'stat',
    dueAt: null,
    instructions: '',
  });

  test('a charge nurse enters an order once, however often it is sent, and cancels it', async ({ ward }) => {
    const order = entry(await ward.admit());
    await expect(ward.as('nurse').call(enterLabOrder, order)).rejects.toMatchObject({ status: 403 });
    await Promise.all([1, 2].map(() => ward.as('charge').call(enterLabOrder, order)));
    expect(await rows(ward)).toMatchObject([{ status: 'ordered', labelBarcode: ownLabel(order.orderId, 1) }]);
    const cancel = (version) =>
      ward.as('charge').call(cancelLabOrder, { ...order, version, reason: 'Duplicate' });
    await expect(cancel(0)).rejects.toMatchObject({ code: 'conflict' });
    await cancel(1);
    expect(await rows(ward)).toMatchObject([{ status: 'cancelled' }]);
  });

  test("the hospital's patients take orders only in downtime, and the next import undoes nothing", async ({
    ward,
  }) => {
    const patient = await ward.admit({ externalId: 'p1' });
    const lactate = fromHospital('Lactate');
    const importOrders = () => ward.run((ctx) => saveLabOrders(ctx, patient, [lactate]));
    await importOrders();
    const cancellation = {
      patientId: patient.id,
      orderId: (await rows(ward))[0].id,
      version: 1,
      reason: 'Prescriber',
    };
    const [enter, cancel] = [
      () => ward.as('charge').call(enterLabOrder, entry(patient)),
      () => ward.as('charge').call(cancelLabOrder, cancellation),
    ];
    for (const change of [enter, cancel]) await expect(change()).rejects.toThrow("in the hospital's record");

    await ward.db.updateTable('units').set({ downtimeSince: NOW }).execute();
    for (const step of [enter, cancel, importOrders]) await step();
    expect(await rows(ward)).toMatchObject([{ status: 'ordered' }, { status: 'cancelled' }]);
  });
});
