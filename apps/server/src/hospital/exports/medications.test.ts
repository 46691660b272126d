import { aboutOrder } from '@bedside/clinical/medications';
import { addHours, minutesBetween } from '@bedside/clinical/time';
import { expect } from 'vitest';
import { aMedicationRequest } from '../../../../../test/stand-ins/hospital/resources.ts';
import { aDose } from '../../../../../test/support/doses.ts';
import { fhirProblems } from '../../../../../test/support/fhir.ts';
import { giveOffline } from '../../../../../test/support/give-dose.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { placeOrder } from '../../../../../test/support/place-order.ts';
import { aRecord, NOW } from '../../../../../test/support/samples.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { medicationExporters } from './medications.ts';

test('a dose given at 10:00 and sent at 11:30 shows 10:00 in the chart and the hospital, and the audit keeps both', async ({
  ward,
}) => {
  const hospital = await linkHospital(ward);
  const { patient, ...visit } = await hospital.admit({ admittedAt: addHours(NOW, -3) });
  await hospital.put(aMedicationRequest(visit));
  await hospital.sync();
  const [order] = (await ward.as('nurse').chart(patient)).orders;
  const { id, occurredAt, send } = await giveOffline(ward, 'nurse', patient, order);
  ward.clock.advanceMinutes(90);
  await send();
  await hospital.sync();
  await hospital.sync();

  expect(await hospital.all('MedicationAdministration')).toMatchObject([
    { effectiveDateTime: occurredAt, request: { reference: `MedicationRequest/${order.externalId}` } },
  ]);
  expect(await ward.as('nurse').chart(patient)).toMatchObject({
    records: [{ occurredAt, flags: [] }],
    dosesElsewhere: [],
  });
  const { at, receivedAt } = (await ward.auditTrail()).find(({ recordId }) => recordId === id);
  expect([at, Math.round(minutesBetween(at, receivedAt))]).toEqual([occurredAt, 90]);
});

test('every kind of medication record is valid R4', async ({ ward }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient, { externalId: 'rx-1' });
  const references = {
    subject: { reference: 'Patient/1' },
    encounter: { reference: 'Encounter/1' },
    performer: { display: 'Amara Okafor' },
  };
  const exported = async (kind, body) => {
    const record = aRecord(kind, { ...aboutOrder(order), ...body }, { patientId: patient.id });
    const [resource] = Object.values(
      JSON.parse(
        JSON.stringify(await ward.run(async (ctx) => medicationExporters[kind](record, references, ctx))),
      ),
    );
    expect(fhirProblems(resource)).toEqual([]);
    return resource;
  };
  const { body } = aDose(order);
  const witness = { userId: ward.facility.userIds.colleague, proof: '' };

  expect(await exported('dose', { ...body, witness, overrides: { late: 'Patient asleep' } })).toMatchObject({
    status: 'completed',
    medicationCodeableConcept: { text: order.drugName },
    dosage: { dose: { value: 25, code: 'mg' }, route: { coding: [{ code: '26643006' }] } },
    performer: [
      { actor: { display: 'Amara Okafor' } },
      { actor: { display: 'Ben Castillo' }, function: { coding: [{ code: 'witness' }] } },
    ],
    note: [{ text: 'Override (late): Patient asleep' }],
  });
  expect((await exported('dose', { ...body, doseGiven: '2', doseUnit: 'tablet' })).dosage.dose).toEqual({
    value: 2,
    unit: 'tablet',
  });
  for (const status of ['held', 'refused']) {
    const notGiven = await exported('dose', { status, dueAt: NOW, reason: 'Nausea' });
    expect([notGiven.status, notGiven.statusReason, notGiven.dosage]).toEqual([
      'not-done',
      [{ text: `Dose ${status}: Nausea` }],
      undefined,
    ]);
  }
  expect(
    await exported('dose', { ...body, course: 'infusion-start', doseGiven: '0.05', doseUnit: 'mcg/kg/min' }),
  ).toMatchObject({
    status: 'in-progress',
    dosage: { rateQuantity: { value: 0.05, code: 'ug/kg/min' } },
  });
  const others = [
    await exported('infusion-change', { change: 'rate', rate: { value: '75', unit: 'mL/h' }, witness: null }),
    await exported('infusion-change', { change: 'pause', reason: 'No IV access' }),
    await exported('infusion-change', { change: 'stop', reason: 'Order ended' }),
    await exported('patch-removal', {}),
    await exported('effect-check', { effect: 'partly-effective', note: null }),
  ];
  expect(others.map(({ status }) => status)).toEqual([
    'in-progress',
    'on-hold',
    'stopped',
    'stopped',
    'final',
  ]);
});
