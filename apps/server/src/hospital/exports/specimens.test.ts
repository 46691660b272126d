import { labOrderStates } from '@bedside/clinical/specimens';
import { expect } from 'vitest';
import { aServiceRequest } from '../../../../../test/stand-ins/hospital/resources.ts';
import { fhirProblems } from '../../../../../test/support/fhir.ts';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { test } from '../../../../../test/support/server-test.ts';
import { collectionOf } from '../../../../../test/support/specimens.ts';

async function anOrderAtTheHospital(ward) {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit();
  const request = aServiceRequest(visit, 'TUBE-1');
  await hospital.put(request, aServiceRequest(visit, 'X-1', { category: [{ text: 'Imaging' }] }));
  const syncedOrders = async () => {
    await hospital.sync();
    return labOrderStates(await ward.as('nurse').chart(visit.patient));
  };
  return { hospital, patient: visit.patient, request, syncedOrders };
}

test("the hospital's laboratory order arrives without its X-ray, and its cancellation follows", async ({
  ward,
}) => {
  const { hospital, request, syncedOrders } = await anOrderAtTheHospital(ward);
  expect(await syncedOrders()).toMatchObject([
    { status: 'ordered', labelBarcode: 'TUBE-1', container: 'Lavender (EDTA)' },
  ]);
  await hospital.put({ ...request, status: 'revoked' });
  expect(await syncedOrders()).toMatchObject([{ status: 'cancelled' }]);
});

test('a collection goes out as a valid Specimen tied to its order, and is withdrawn there too', async ({
  ward,
}) => {
  const { hospital, patient, request, syncedOrders } = await anOrderAtTheHospital(ward);
  const [order] = await syncedOrders();
  const { id, body, occurredAt } = await ward.as('nurse').record(patient, 'collection', collectionOf(order));
  await hospital.sync();
  expect(await syncedOrders()).toMatchObject([{ status: 'collected' }]);
  const [specimen] = await hospital.all('Specimen');
  expect(fhirProblems(specimen)).toEqual([]);
  expect(specimen).toMatchObject({
    subject: { reference: `Patient/${patient.externalId}` },
    request: [{ reference: `ServiceRequest/${request.id}` }],
    collection: { collectedDateTime: occurredAt },
    container: [{ identifier: [{ value: 'TUBE-1' }] }],
  });

  const correction = { of: id, reason: 'Not drawn', enteredInError: true };
  await ward.as('nurse').record(patient, 'collection', body, { correction });
  expect(await syncedOrders()).toMatchObject([{ status: 'ordered' }]);
  expect(await hospital.all('Specimen')).toMatchObject([{ status: 'entered-in-error' }]);
});
