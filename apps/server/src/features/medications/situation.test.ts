import { aboutOrder, amendDose, unscannedDoseBody } from '@bedside/clinical/medications';
import { addHours } from '@bedside/clinical/time';
import { expect } from 'vitest';
import { aSituation, doseOf, ofDrug } from '../../../../../test/support/doses.ts';
import { getFlagCodes, giveDose, giveOffline } from '../../../../../test/support/give-dose.ts';
import { amendOrder, placeOrder } from '../../../../../test/support/place-order.ts';
import { test } from '../../../../../test/support/server-test.ts';

const metoprololInfusion = ofDrug('metoprolol 5 mg/5 mL injection', '2 mg', {
  routes: ['intravenous'],
  dosing: doseOf('2 mg/h', 'infusion'),
  schedule: { kind: 'continuous' },
});

test("a child's fixed dose of acetaminophen is checked against the charted weight", async ({ ward }) => {
  const patient = await ward.admit({ birthDate: '2015-02-01' });
  await ward.as('nurse').record(patient, 'vitals', { weight: 40 });
  const order = await placeOrder(ward, patient, ofDrug('acetaminophen 500 mg tablet', '500 mg'));

  expect(await getFlagCodes(ward, await giveDose(ward, 'nurse', patient, order))).toEqual([]);
});

test('a double dose is flagged when it is uploaded after the first has left the chart', async ({ ward }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const { send } = await giveOffline(ward, 'nurse', patient, order);
  await giveDose(ward, 'colleague', patient, order);
  ward.clock.advanceMinutes(3 * 24 * 60);

  expect(await getFlagCodes(ward, await send())).toEqual(['double-dose']);
});

test("a dose is checked against another order's running infusion", async ({ ward }) => {
  const patient = await ward.admit();
  const infusion = await placeOrder(ward, patient, metoprololInfusion);
  const infusionStart = await giveOffline(ward, 'colleague', patient, infusion, { dose: '2' });
  ward.clock.advanceMinutes(180);
  const order = await placeOrder(ward, patient, { startsAt: ward.clock.now(), schedule: { kind: 'once' } });
  const tablet = await giveOffline(ward, 'nurse', patient, order);
  await infusionStart.send();

  expect(await getFlagCodes(ward, await tablet.send())).toEqual(['same-ingredient']);
});

test('a patch is checked against the patch of the order that it replaced', async ({ ward }) => {
  const patient = await ward.admit();
  const placePatchOrder = (drugName) =>
    placeOrder(ward, patient, ofDrug(drugName, '1 patch', { routes: ['transdermal'] }));
  const oldOrder = await placePatchOrder('nicotine 21 mg/24 hr patch');
  const oldPatch = await giveOffline(ward, 'colleague', patient, oldOrder, { site: 'Left arm' });
  ward.clock.advanceMinutes(24 * 60);
  await amendOrder(ward, patient, oldOrder, { status: 'discontinued' });
  const newOrder = await placePatchOrder('nicotine 14 mg/24 hr patch');
  const newPatch = await giveOffline(ward, 'nurse', patient, newOrder, { site: 'Right arm' });
  await oldPatch.send();

  expect(await getFlagCodes(ward, await newPatch.send())).toEqual(['patch-on']);
});

test.for([
  ['amoxicillin', 'allergy'],
  ['acetaminophen', 'acetaminophen'],
])('5 g of %s charted without an order is flagged as %s', async ([drugName, code], { ward }) => {
  const allergies = [{ substance: 'Penicillin', category: 'medication', reaction: null }];
  const patient = await ward.admit({ allergies });
  const amount = { value: '5', unit: 'g' };
  const entries = { order: drugName, amount, dueAt: null, route: 'oral', site: null, reason: 'Emergency' };
  const dose = await ward.as('nurse').record(patient, 'dose', unscannedDoseBody(entries, aSituation()));

  expect(await getFlagCodes(ward, dose)).toEqual(['unscanned', code]);
});

test('a bag charted after its infusion has stopped is a new bag, not a second start', async ({ ward }) => {
  const [patient, nurse] = [await ward.admit(), ward.as('nurse')];
  const order = await placeOrder(ward, patient, metoprololInfusion);
  const start = await giveDose(ward, 'nurse', patient, order, { dose: '2' });
  ward.clock.advanceMinutes(120);
  await nurse.record(patient, 'infusion-change', {
    ...aboutOrder(order),
    change: 'stop',
    reason: 'Finished',
  });
  const occurredAt = addHours(start.occurredAt, 1);
  const amount = { value: '2', unit: 'mg/h' };
  const entries = { order, amount, dueAt: null, route: 'intravenous', site: null, reason: 'Outage' };
  const body = unscannedDoseBody(entries, aSituation({ ...(await nurse.chart(patient)), now: occurredAt }));

  expect(body.course).toBe('new-bag');
  expect(await getFlagCodes(ward, await nurse.record(patient, 'dose', body, { occurredAt }))).toEqual([
    'unscanned',
  ]);
});

function correctDose(ward, patient, dose, { body = dose.body, occurredAt = dose.occurredAt }) {
  const correction = { of: dose.id, reason: 'Wrong value', enteredInError: false };
  return ward.as('nurse').record(patient, 'dose', body, { occurredAt, correction });
}

test('a dose is flagged only while its corrected time is outside its window', async ({ ward }) => {
  const patient = await ward.admit();
  const dose = await giveDose(ward, 'nurse', patient, await placeOrder(ward, patient));

  const moved = await correctDose(ward, patient, dose, { occurredAt: addHours(dose.occurredAt, -2) });
  expect(await getFlagCodes(ward, moved)).toEqual(['early']);
  const restored = await correctDose(ward, patient, moved, { occurredAt: dose.occurredAt });
  expect(await getFlagCodes(ward, restored)).toEqual([]);
});

test('a dose corrected to more than its scanned packs hold is flagged', async ({ ward }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient, { dosing: doseOf('25-50 mg') });
  const dose = await giveDose(ward, 'nurse', patient, order);
  const body = amendDose(dose.body, { ...dose.body, doseGiven: '50' });

  expect(await getFlagCodes(ward, await correctDose(ward, patient, dose, { body }))).toEqual(['more-packs']);
});
