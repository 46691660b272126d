import { randomUUID } from 'node:crypto';
import { getPatientVersion, patientDetailsSchema } from '@bedside/clinical/admissions';
import { enteredOrderSchema } from '@bedside/clinical/orders';
import type { Fact, FactBodies, FactKind } from '@bedside/clinical/records';
import * as admissions from '@bedside/contract/admissions';
import * as alerts from '@bedside/contract/alerts';
import * as board from '@bedside/contract/board';
import { getRecordVersions } from '@bedside/contract/corrections';
import { acceptHandoff, getHandoffs } from '@bedside/contract/handoff';
import { linkMother } from '@bedside/contract/infants';
import { printLabels } from '@bedside/contract/labels';
import { claimDose, releaseDose } from '@bedside/contract/medications';
import * as messages from '@bedside/contract/messages';
import * as orders from '@bedside/contract/orders';
import { getChart, getWorkingSet } from '@bedside/contract/patients';
import { getHistory, retryDelivery, submitFact } from '@bedside/contract/records';
import { cancelLabOrder, enterLabOrder } from '@bedside/contract/specimens';
import { anOrder } from '../support/orders.ts';
import { aFact, aPatient, bandOf, NOW } from '../support/samples.ts';
import { CHARGE, defineCase, NURSES, STAFF } from './route-case.ts';
import type { WardObjects } from './ward-objects.ts';

const order = enteredOrderSchema.parse(anOrder());
const labOrder = {
  test: 'Potassium',
  container: 'Green',
  priority: 'routine',
  dueAt: null,
  instructions: '',
} as const;
const details = patientDetailsSchema.parse(aPatient());
const reason = 'Entered twice';
const message = { text: 'Please call', isUrgent: false };
const allergy = { substance: 'Latex', category: 'environment', reaction: null } as const;
const getPatientKey = ({ patientId }: WardObjects) => ({ patientId });
const getVersionedPatient = ({ patient }: WardObjects) => ({
  patientId: patient.id,
  version: getPatientVersion(patient),
});
const getRecordKey = ({ patientId, recordId }: WardObjects) => ({ patientId, recordId });
const getOrderKey = ({ patientId, orderId }: WardObjects) => ({ patientId, orderId, version: 1 });
const getDoseKey = ({ patientId, orderId }: WardObjects) => ({ patientId, orderId, dueAt: NOW });

function defineFactCase<Kind extends FactKind>(
  kind: Kind,
  createBody: (objects: WardObjects) => FactBodies[Kind],
  createCorrection?: (objects: WardObjects) => Fact['correction'],
) {
  return defineCase(submitFact, NURSES, 'unit', (objects) => {
    const { patientId, patient } = objects;
    const envelope = { patientId, band: bandOf(patient), correction: createCorrection?.(objects) ?? null };
    return { fact: aFact(kind, createBody(objects), envelope) as Fact };
  });
}

/** Routes that read or change patient data. */
export const patientRoutes = [
  defineCase(getWorkingSet, STAFF),
  defineCase(getChart, NURSES, 'unit', getPatientKey),
  defineCase(getHistory, NURSES, 'unit', ({ patientId, flaggedRecordId }) => ({
    patientId,
    kinds: ['allergy' as const],
    after: flaggedRecordId,
  })),
  defineCase(getRecordVersions, NURSES, 'unit', getRecordKey),
  defineCase(retryDelivery, NURSES, 'unit', getRecordKey),
  defineFactCase('allergy', () => allergy),
  defineFactCase(
    'allergy',
    () => allergy,
    ({ recordId }) => ({ of: recordId, reason, enteredInError: true }),
  ),
  defineFactCase('message', ({ threadId }) => ({ ...message, threadId })),
  defineFactCase('thread', ({ alert }) => ({
    ...message,
    tag: { contextType: 'alert', contextId: alert.id, orderKind: null, subject: null },
    to: { userIds: [], roles: ['charge-nurse'] },
  })),

  defineCase(admissions.admitPatient, CHARGE, 'unit', ({ unitId }) => ({
    unitId,
    room: '7',
    details,
    bandCode: 'BAND-NEW-1',
    confirmedPatientId: null,
  })),
  defineCase(admissions.admitPatient, CHARGE, 'unit', ({ unitId, patient }) => ({
    unitId,
    room: '7',
    details: { ...details, mrn: patient.mrn },
    bandCode: patient.wristbandCode,
    confirmedPatientId: patient.id,
  })),
  defineCase(admissions.editPatient, CHARGE, 'unit', (objects) => ({
    ...getVersionedPatient(objects),
    details: patientDetailsSchema.parse(objects.patient),
  })),
  defineCase(admissions.transferPatient, CHARGE, 'unit', (objects) => ({
    ...getVersionedPatient(objects),
    targetUnitId: objects.unitId,
    room: '8',
  })),
  defineCase(admissions.dischargePatient, CHARGE, 'unit', getVersionedPatient),
  defineCase(admissions.replaceBand, CHARGE, 'unit', (objects) => ({
    ...getVersionedPatient(objects),
    reason,
  })),

  defineCase(alerts.getAlerts, NURSES),
  defineCase(alerts.getResolvedAlerts, NURSES),
  defineCase(alerts.getAlert, NURSES, 'unit', ({ alert }) => ({ alertId: alert.id })),
  defineCase(alerts.actOnAlert, NURSES, 'unit', ({ alert }) => ({
    alertId: alert.id,
    version: alert.version,
    action: 'acknowledge' as const,
  })),

  defineCase(messages.getInbox, NURSES),
  defineCase(messages.getPatientThreads, NURSES, 'unit', getPatientKey),
  defineCase(messages.getThread, NURSES, 'unit', ({ threadId }) => ({ threadId, before: 2 })),
  defineCase(messages.markThreadRead, NURSES, 'unit', ({ threadId }) => ({ threadId, sequence: 1 })),

  defineCase(orders.getOrderReviews, CHARGE),
  defineCase(orders.enterOrder, CHARGE, 'unit', ({ patientId }) => ({
    patientId,
    orderId: randomUUID(),
    order,
  })),
  defineCase(orders.enterOrder, CHARGE, 'unit', ({ patientId, orderId }) => ({ patientId, orderId, order })),
  defineCase(orders.completeOrder, CHARGE, 'unit', (objects) => ({
    ...getOrderKey(objects),
    order,
    remember: [],
  })),
  defineCase(orders.stopOrder, CHARGE, 'unit', (objects) => ({ ...getOrderKey(objects), reason })),
  defineCase(orders.reopenOrderReview, CHARGE, 'unit', getOrderKey),
  defineCase(claimDose, NURSES, 'unit', getDoseKey),
  defineCase(releaseDose, NURSES, 'unit', getDoseKey),

  defineCase(enterLabOrder, CHARGE, 'unit', ({ patientId }) => ({
    ...labOrder,
    patientId,
    orderId: randomUUID(),
  })),
  defineCase(enterLabOrder, CHARGE, 'unit', ({ patientId, labOrderId }) => ({
    ...labOrder,
    patientId,
    orderId: labOrderId,
  })),
  defineCase(cancelLabOrder, CHARGE, 'unit', ({ patientId, labOrderId }) => ({
    patientId,
    orderId: labOrderId,
    version: 1,
    reason,
  })),
  defineCase(printLabels, NURSES, 'unit', ({ patientId, patient: { name, mrn, wristbandCode } }) => ({
    patientId,
    labels: [{ kind: 'wristband' as const, code: wristbandCode, name, mrn, lines: [] }],
  })),
  defineCase(linkMother, CHARGE, 'unit', ({ patientId, patient }) => ({
    patientId,
    infantBand: bandOf(patient),
    motherBand: bandOf(patient),
    replaces: null,
  })),

  defineCase(getHandoffs, NURSES),
  defineCase(acceptHandoff, NURSES, 'unit', ({ patientId, assignmentId }) => ({ patientId, assignmentId })),

  defineCase(board.getUnitCharts, CHARGE, 'unit', ({ unitId }) => ({ unitId })),
  defineCase(board.getReviews, CHARGE),
  defineCase(board.reviewFlaggedRecord, CHARGE, 'unit', ({ flaggedRecordId }) => ({
    recordId: flaggedRecordId,
    note: reason,
  })),
  defineCase(board.reviewHeldFact, CHARGE, 'unit', ({ heldFact: { fact, digest } }) => ({
    factId: fact.id,
    digest,
    outcome: 'dismiss' as const,
    note: reason,
  })),
];
