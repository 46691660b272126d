import { emptyEntry } from '@bedside/clinical/drugs';
import { addMinutes } from '@bedside/clinical/time';
import { getAlerts } from '@bedside/contract/alerts';
import { askForCover } from '@bedside/contract/assignments';
import { getReviews } from '@bedside/contract/board';
import { addDrugTerm, addProduct, getFormulary } from '@bedside/contract/formulary';
import { registerDevice, setPushGateway } from '@bedside/contract/push';
import { aVisit } from '../stand-ins/hospital/resources.ts';
import { GATEWAY_CREDENTIAL, startPushGateway } from '../stand-ins/push-gateway.ts';
import { linkHospital } from '../support/hospital.ts';
import { fitPrinter } from '../support/labels.ts';
import { issueLicence } from '../support/licence.ts';
import { markedPatient, MARKER } from '../support/marked-patient.ts';
import { orderLab } from '../support/order-lab.ts';
import { placeOrder } from '../support/place-order.ts';
import { aPatient, NOW } from '../support/samples.ts';
import { unscannedDose } from '../support/team.ts';
import type { Ward } from '../support/ward.ts';

function getFirst<Item>(items: Item[]): Item {
  if (items[0] === undefined) throw new Error('Expected at least one item');
  return items[0];
}

/** Creates one object of each kind that a route can name, all on the medical unit or its marked patient. */
export async function createWardObjects(ward: Ward) {
  const [nurse, charge, admin] = [ward.as('nurse'), ward.as('charge'), ward.as('admin')];
  const { userIds, unitIds } = ward.facility;
  const gateway = await startPushGateway();
  ward.server.services.stopping.addEventListener('abort', gateway.close);
  await admin.call(setPushGateway, { address: gateway.address, credential: GATEWAY_CREDENTIAL, version: 0 });
  await nurse.call(registerDevice, { token: 'nurse-phone' });

  const patient = await ward.admit({ ...markedPatient, nurse: 'colleague' });
  await ward.assign(patient, 'nurse');
  const allergy = { substance: MARKER, category: 'medication', reaction: null } as const;
  const record = await nurse.record(patient, 'allergy', allergy);
  const flaggedRecord = await nurse.record(patient, 'dose', unscannedDose);
  // A fact that is dated in the future is refused and held.
  await nurse.record(patient, 'allergy', allergy, { occurredAt: addMinutes(NOW, 60) }).catch(() => undefined);
  await ward.as('colleague').record(patient, 'help-call', { note: MARKER });
  const thread = await charge.record(patient, 'thread', {
    text: MARKER,
    isUrgent: true,
    tag: { contextType: 'patient', contextId: patient.id, orderKind: null, subject: null },
    to: { userIds: [userIds.nurse, userIds.maternityNurse], roles: [] },
  });
  await admin.call(addProduct, {
    entry: { ...emptyEntry, name: 'Metoprolol tartrate 25 mg tablet', barcodes: ['99999-0001-1'] },
  });
  await admin.call(addDrugTerm, { term: { kind: 'spelling', name: 'metop', means: ['metoprolol'] } });
  // With a hospital link, patients and orders are entered by hand only during downtime.
  const hospital = await linkHospital(ward);
  await ward.db.updateTable('units').set({ downtimeSince: NOW }).execute();
  const hospitalPatient = aPatient();
  await hospital.put(...Object.values(aVisit('medical', hospitalPatient)));
  const assignments = ward.db.selectFrom('assignments').select('id').where('userId', '=', userIds.nurse);

  return {
    facilityId: ward.facility.id,
    unitId: unitIds.medical,
    userIds,
    patient,
    patientId: patient.id,
    recordId: record.id,
    flaggedRecordId: flaggedRecord.id,
    threadId: thread.id,
    orderId: (await placeOrder(ward, patient, { instructions: MARKER })).id,
    labOrderId: (await orderLab(ward, patient, { externalId: null })).id,
    alert: getFirst((await nurse.call(getAlerts, {})).alerts),
    heldFact: getFirst((await charge.call(getReviews, {})).held),
    coverId: (await nurse.call(askForCover, { coverUserId: userIds.colleague })).id,
    productId: getFirst((await admin.call(getFormulary, {})).products).id,
    assignmentId: getFirst(await assignments.execute()).id,
    sessionId: getFirst(
      await ward.db.selectFrom('sessions').select('id').where('userId', '=', userIds.colleague).execute(),
    ).id,
    licenceKey: await issueLicence(ward),
    printer: await fitPrinter(ward),
    hospital,
    hospitalPatient,
    gateway,
  };
}

export type WardObjects = Awaited<ReturnType<typeof createWardObjects>>;
