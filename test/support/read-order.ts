import { orderContentSchema, scheduledDoses, writeDosing } from '@bedside/clinical/orders';
import { addHours, wallClock } from '@bedside/clinical/time';
import { readOrder } from '@bedside/server/hospital/orders/read-order';
import type { Dosage, Medication, MedicationRequest, TimingRepeat } from '@medplum/fhirtypes';
import { newYork, NOW, sampleFacility } from './samples.ts';

export const daily: TimingRepeat = { frequency: 1, period: 1, periodUnit: 'd' };
export const mg = (value: number) => ({ value, unit: 'mg' });
export const createDosage = (changes: Dosage = {}): Dosage => ({
  route: { text: 'PO' },
  timing: { repeat: daily },
  doseAndRate: [{ doseQuantity: mg(20) }],
  ...changes,
});

export function readRequest(
  dosageInstruction: Dosage[],
  changes: Partial<MedicationRequest> = {},
  medication?: Medication,
) {
  const request: MedicationRequest = {
    resourceType: 'MedicationRequest',
    status: 'active',
    intent: 'order',
    subject: {},
    authoredOn: NOW,
    medicationCodeableConcept: { text: 'prednisone 10 mg tablet' },
    dosageInstruction,
    ...changes,
  };
  const formulary = { products: [], terms: [] };
  return readOrder(request, {
    ...sampleFacility,
    spellings: [],
    formulary,
    firstSeenAt: NOW,
    findMedication: () => medication,
  });
}

export function readContent(...given: Parameters<typeof readRequest>) {
  return orderContentSchema.parse(readRequest(...given).content);
}

/** The order in a line, or the cause of its review. */
export function summarizeOrder(...given: Parameters<typeof readRequest>) {
  const { review, phases, routes, frequency } = readContent(...given);
  return (
    review?.code ??
    `${phases.map(({ dosing }) => writeDosing(dosing)).join(', ')} ${routes.join('/')}: ${frequency}`
  );
}

/** The next nine days' doses, as day of the month, time and amount. */
export function listDoses(...given: Parameters<typeof readRequest>) {
  const order = { ...readContent(...given), firstSeenAt: NOW, pauses: [] };
  return scheduledDoses(order, { from: NOW, to: addHours(NOW, 216) }, newYork).map(({ dueAt, phase }) => {
    const { day, time } = wallClock(dueAt, newYork);
    return `${day.slice(8)} ${time} ${writeDosing(phase.dosing)}`;
  });
}
