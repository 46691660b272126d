import { randomUUID } from 'node:crypto';
import { emptyEntry } from '@bedside/clinical/drugs';
import { aboutOrder, amendDose, attest, timetable, witnessSubject } from '@bedside/clinical/medications';
import { addHours, addMinutes } from '@bedside/clinical/time';
import { addProduct, changeProduct, getFormulary, getProduct } from '@bedside/contract/formulary';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { people } from '../../../../../test/stand-ins/invented-facility.ts';
import { asNeeded, doseOf, ofDrug, tryDose } from '../../../../../test/support/doses.ts';
import { anNdc, packCode } from '../../../../../test/support/drugs.ts';
import { getFlagCodes, giveDose, giveOffline } from '../../../../../test/support/give-dose.ts';
import { amendOrder, placeOrder } from '../../../../../test/support/place-order.ts';
import { newYork, NOW } from '../../../../../test/support/samples.ts';
import { test as base } from '../../../../../test/support/server-test.ts';
import { dischargePatient } from '../patients/stays.ts';
import { saveDosesGivenElsewhere } from './doses-elsewhere.ts';

const test = base.extend({
  patient: async ({ ward }, provide) => provide(await ward.admit()),
  order: async ({ ward, patient }, provide) => provide(await placeOrder(ward, patient)),
});

test('a dose is charted clean, and is a row of med_administrations', async ({ ward, patient, order }) => {
  ward.clock.advanceMinutes(90);
  const dose = await giveDose(ward, 'nurse', patient, order, { overrides: { late: 'Patient asleep' } });
  expect(await getFlagCodes(ward, dose)).toEqual([]);
  expect((await sql`select * from med_administrations`.execute(ward.db)).rows).toMatchObject([
    {
      id: dose.id,
      orderId: order.id,
      patientId: patient.id,
      userId: ward.facility.userIds.nurse,
      scannedPatientCode: patient.wristbandCode,
      scannedMedCode: dose.body.packs[0].code,
      doseGiven: '25',
      route: 'oral',
      site: null,
      status: 'given',
      reason: 'Patient asleep',
      documentedAt: dose.documentedAt,
      witnessUserId: null,
      syncState: 'sent',
    },
  ]);
});

test('a dose that no honest phone would pass is refused', async ({ ward, patient, order }) => {
  const { send, body } = await giveOffline(ward, 'nurse', patient, order);
  const expired = packCode(order.ndcBarcode, { expires: '201200' });
  for (const [changes, message] of [
    [{ doseGiven: '250' }, 'The dose is not the ordered one'],
    [{ doseUnit: 'g' }, 'The dose is not the ordered one'],
    [{ route: 'intravenous' }, 'The route is not the ordered one'],
    [{ packs: [] }, 'No pack was scanned'],
    [{ packs: [{ method: 'scanner', code: expired }] }, 'The pack had expired'],
    [{ dueAt: addHours(NOW, 24) }, 'before its window'],
    [{ ordersReadAt: addMinutes(NOW, -16) }, 'not been refreshed'],
    [{ orderVersion: 2 }, 'no such order'],
    [{ orderId: (await placeOrder(ward, await ward.admit())).id }, 'no such order'],
    [{ identifiedBy: 'unscanned' }, 'has a reason and no scans'],
  ]) {
    await expect(send(changes)).rejects.toThrow(message);
  }
  await expect(ward.as('nurse').record(patient, 'dose', body, { band: null })).rejects.toThrow(
    'No wristband',
  );
  expect((await ward.as('nurse').chart(patient)).records).toEqual([]);
});

describe('when the world changed under an offline nurse', () => {
  const hold = ({ ward, patient, order }) => amendOrder(ward, patient, order, { status: 'on-hold' });
  const discharge = ({ ward, patient }) => ward.run((ctx) => dischargePatient(ctx, patient));
  const halve = ({ ward, patient, order }) =>
    amendOrder(ward, patient, order, { phases: [{ ...order.phases[0], dosing: doseOf('12.5 mg') }] });
  const reword = ({ ward, patient, order }) =>
    amendOrder(ward, patient, order, { instructions: 'With food' });
  const addAllergy = ({ ward, patient }) =>
    ward
      .as('colleague')
      .record(patient, 'allergy', { substance: 'Lopressor', category: 'medication', reaction: null });

  test.for([
    ['a hold', hold, ['order-stopped']],
    ['a discharge', discharge, ['discharged', 'order-stopped']],
    ['a change of dose', halve, ['order-changed']],
    ['a new allergy', addAllergy, ['allergy']],
    ['a change of wording', reword, []],
  ])(
    'a dose given after %s is charted, with the flags that it earns',
    async ([, change, flags], { ward, patient, order }) => {
      const { body } = await giveOffline(ward, 'nurse', patient, order);
      await change({ ward, patient, order });
      ward.clock.advanceMinutes(1);
      expect(await getFlagCodes(ward, await ward.as('nurse').record(patient, 'dose', body))).toEqual(flags);
    },
  );

  test.for([
    ['a hold', hold],
    ['a discharge', discharge],
    ['a new allergy', addAllergy],
  ])('a dose given before %s is kept, and clean', async ([, change], { ward, patient, order }) => {
    const { send } = await giveOffline(ward, 'nurse', patient, order);
    ward.clock.advanceMinutes(1);
    await change({ ward, patient, order });
    expect(await getFlagCodes(ward, await send())).toEqual([]);
  });

  test('of one dose sent by two nurses at once, both are kept and one is flagged', async ({
    ward,
    patient,
    order,
  }) => {
    const offline = [
      await giveOffline(ward, 'nurse', patient, order),
      await giveOffline(ward, 'colleague', patient, order),
    ];
    const flags = await Promise.all(offline.map(async ({ send }) => getFlagCodes(ward, await send())));
    expect(flags.sort()).toEqual([[], ['double-dose']]);
  });

  test('an as-needed dose that arrives after a later one is held against it', async ({ ward, patient }) => {
    const order = await placeOrder(ward, patient, {
      schedule: asNeeded({ minIntervalMinutes: 240, maxDosesPerDay: 1 }),
    });
    const { send } = await giveOffline(ward, 'nurse', patient, order, { indication: 'pain' });
    ward.clock.advanceMinutes(5);
    await giveDose(ward, 'colleague', patient, order, { indication: 'pain' });
    expect(await getFlagCodes(ward, await send())).toEqual(['too-soon', 'daily-count']);
  });
});

describe('a high-alert dose', () => {
  async function giveWitnessed(ward, patient, who, { badge = people[who].badge, seen = '25' } = {}) {
    const [id, order] = [randomUUID(), await placeOrder(ward, patient, { highAlert: true })];
    const about = (value) => witnessSubject(id, order.id, { value, unit: 'mg' });
    const witnessed = { ...attest(ward.facility.userIds[who], badge, about(seen)), subject: about('25') };
    return giveOffline(ward, 'nurse', patient, order, { id, witnessed });
  }

  test.for([
    ['by a nurse of another unit', 'maternityNurse', {}, []],
    ['by an administrator', 'admin', {}, ['witness-unverified']],
    ['without their badge', 'colleague', { badge: 'STAFF-00000' }, ['witness-unverified']],
    ['at another amount', 'colleague', { seen: '12.5' }, ['witness-unverified']],
  ])('witnessed %s', async ([, who, how, flags], { ward, patient }) => {
    expect(await getFlagCodes(ward, await (await giveWitnessed(ward, patient, who, how)).send())).toEqual(
      flags,
    );
  });

  test('is refused with no witness, or with its giver as one', async ({ ward, patient }) => {
    const { send } = await giveWitnessed(ward, patient, 'nurse');
    await expect(send()).rejects.toThrow('another nurse');
    await expect(send({ witness: null })).rejects.toThrow('no witness');
  });
});

describe('when a product starts to need a witness', () => {
  /** Returns an order for a product that needs no witness, and a function that makes it need one. */
  async function orderUnwitnessedProduct(ward, patient, content) {
    const order = await placeOrder(ward, patient, content);
    const { call } = ward.as('charge');
    const entry = { ...emptyEntry, name: order.drugName, barcodes: [order.ndcBarcode], highAlert: false };
    await call(addProduct, { entry });
    const [{ id: productId }] = (await call(getFormulary, { since: 0 })).products;
    const changeEntry = async (changes) => {
      ward.clock.advanceMinutes(1);
      const stored = await call(getProduct, { productId });
      await call(changeProduct, {
        productId,
        version: stored.version,
        entry: { ...stored.entry, ...changes },
      });
      ward.clock.advanceMinutes(1);
    };
    ward.clock.advanceMinutes(20);
    return { order, changeEntry };
  }

  describe.for([
    ['a high-alert class', ofDrug('warfarin 5 mg tablet', '5 mg', { highAlert: true })],
    ['another class', {}],
  ])('for a drug of %s', ([, content]) => {
    test('a dose from a phone that had not seen the change is charted and flagged', async ({
      ward,
      patient,
    }) => {
      const { order, changeEntry } = await orderUnwitnessedProduct(ward, patient, content);
      const { send } = await giveOffline(ward, 'nurse', patient, order);
      await changeEntry({ highAlert: true });
      expect(await getFlagCodes(ward, await send())).toEqual(['no-witness']);
    });

    test('a dose from a phone that had seen it is refused, whatever else changed since', async ({
      ward,
      patient,
    }) => {
      const { order, changeEntry } = await orderUnwitnessedProduct(ward, patient, content);
      const { body } = await giveOffline(ward, 'nurse', patient, order);
      await changeEntry({ highAlert: true });
      const ordersReadAt = ward.clock.now();
      await changeEntry({ barcodes: [order.ndcBarcode, anNdc()] });
      await expect(ward.as('nurse').record(patient, 'dose', { ...body, ordersReadAt })).rejects.toThrow(
        'no witness',
      );
    });
  });

  test('a rate change is flagged while a phone could have missed the change, and refused afterwards', async ({
    ward,
    patient,
  }) => {
    const { order, changeEntry } = await orderUnwitnessedProduct(ward, patient, {
      ...ofDrug('heparin 100 units/mL injection', '5000 units', { highAlert: true, routes: ['intravenous'] }),
      dosing: doseOf('500-1500 units/h', 'infusion'),
      schedule: { kind: 'continuous' },
    });
    await giveDose(ward, 'nurse', patient, order, { dose: '1000' });
    await changeEntry({ highAlert: true });
    const body = {
      ...aboutOrder(order),
      change: 'rate',
      rate: { value: '900', unit: 'units/h' },
      witness: null,
    };
    const changeRate = () => ward.as('nurse').record(patient, 'infusion-change', body);

    expect(await getFlagCodes(ward, await changeRate())).toEqual(['no-witness']);
    ward.clock.advanceMinutes(15);
    await expect(changeRate()).rejects.toThrow('no witness');
  });
});

test("an infusion's rate must be the order's and witnessed, and it can be stopped whatever the order says", async ({
  ward,
  patient,
}) => {
  const dosing = doseOf('500-1500 units/h', 'infusion');
  const order = await placeOrder(ward, patient, {
    dosing,
    schedule: { kind: 'continuous' },
    highAlert: true,
  });
  const setRate = (value, isWitnessed) => {
    const [id, rate] = [randomUUID(), { value, unit: 'units/h' }];
    const { witness } = attest(
      ward.facility.userIds.charge,
      people.charge.badge,
      witnessSubject(id, order.id, rate),
    );
    const body = { ...aboutOrder(order), change: 'rate', rate, witness: isWitnessed ? witness : null };
    return ward.as('nurse').record(patient, 'infusion-change', body, { id });
  };
  await expect(setRate('15000', true)).rejects.toThrow('not the ordered one');
  await expect(setRate('1000', false)).rejects.toThrow('no witness');
  expect(await getFlagCodes(ward, await setRate('1000', true))).toEqual([]);

  const ended = await amendOrder(ward, patient, order, { status: 'discontinued' });
  const stop = await ward
    .as('nurse')
    .record(patient, 'infusion-change', { ...aboutOrder(ended), change: 'stop', reason: 'Order ended' });
  expect(await getFlagCodes(ward, stop)).toEqual([]);
});

test('a correction can change the amount but not the scans, and withdrawing a dose makes it due again', async ({
  ward,
  patient,
  order,
}) => {
  const correct = (of, body, enteredInError = false) =>
    ward.as('nurse').record(patient, 'dose', body, {
      band: null,
      correction: { of: of.id, reason: 'Wrong value', enteredInError },
    });
  const dose = await giveDose(ward, 'nurse', patient, order);
  await expect(correct(dose, { ...dose.body, packs: [] })).rejects.toThrow('cannot be changed');

  const retimed = await correct(dose, dose.body);
  expect(await getFlagCodes(ward, retimed)).toEqual([]);
  const halved = await correct(retimed, amendDose(dose.body, { ...dose.body, doseGiven: '12.5' }));
  expect(halved.body.contents).toMatchObject([{ amount: { value: '12.5' } }]);
  expect(await getFlagCodes(ward, halved)).toEqual(['wrong-dose']);
  const restored = await correct(halved, dose.body);
  expect(await getFlagCodes(ward, restored)).toEqual([]);

  await correct(restored, dose.body, true);
  expect(timetable(await ward.as('nurse').chart(patient), NOW, newYork)).toMatchObject([{ state: 'due' }]);
  expect((await sql`select * from med_administrations`.execute(ward.db)).rows).toEqual([]);
});

test('a weekly dose and a patch stay in the chart after a daily dose and its ended order have left it', async ({
  ward,
  patient,
  order,
}) => {
  const weekly = { startsAt: NOW, schedule: { kind: 'interval', everyMinutes: 7 * 24 * 60 } };
  const methotrexate = await placeOrder(
    ward,
    patient,
    ofDrug('methotrexate 2.5 mg tablet', '2.5 mg', weekly),
  );
  const patch = await placeOrder(
    ward,
    patient,
    ofDrug('nicotine 21 mg/24 hr patch', '1 patch', { routes: ['transdermal'] }),
  );
  for (const each of [order, methotrexate, patch])
    await giveDose(ward, 'nurse', patient, each, { site: 'Left arm' });
  for (const each of [order, patch]) await amendOrder(ward, patient, each, { status: 'discontinued' });
  ward.clock.advanceMinutes(3 * 24 * 60);

  const { orders, records } = await ward.as('nurse').chart(patient);
  const kept = new Set([methotrexate.id, patch.id]);
  expect([new Set(orders.map(({ id }) => id)), new Set(records.map(({ body }) => body.orderId))]).toEqual([
    kept,
    kept,
  ]);
});

test('acetaminophen given in the emergency department counts on the ward, until the hospital withdraws it', async ({
  ward,
  patient,
}) => {
  const order = await placeOrder(ward, patient, ofDrug('acetaminophen 500 mg tablet', '500 mg'));
  const stated = {
    orderExternalId: null,
    drugName: 'Ofirmev 1000 mg/100 mL injection',
    amount: { value: '100', unit: 'mL' },
    givenBy: null,
  };
  const doses = [-19, -13, -7, -1].map((hours) => ({
    ...stated,
    externalId: `ed${hours}`,
    givenAt: addHours(NOW, hours),
  }));
  const findingsAfter = async (listed) => {
    await ward.run((ctx) => saveDosesGivenElsewhere(ctx, patient, listed));
    return tryDose(order, await ward.as('nurse').chart(patient)).findings.map(({ code }) => code);
  };
  expect(await findingsAfter(doses)).toEqual(['same-ingredient', 'acetaminophen']);
  expect(await findingsAfter([])).toEqual([]);
});

test('a dose by weight is checked against the charted weight', async ({ ward, patient }) => {
  await ward.as('nurse').record(patient, 'vitals', { weight: 50 });
  const order = await placeOrder(ward, patient, { dosing: doseOf('0.5 mg', 'per-kilogram') });

  expect(await getFlagCodes(ward, await giveDose(ward, 'nurse', patient, order))).toEqual([]);
});
