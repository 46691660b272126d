import { hash } from 'node:crypto';
import type { ProductEntry } from '@bedside/clinical/drugs';
import type { Facility } from '@bedside/clinical/facility';
import type { OrderContent } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import type { Medication, MedicationRequest, Reference } from '@medplum/fhirtypes';
import { configure } from 'safe-stable-stringify';
import type { Context } from '../../context.ts';
import { loadFormulary } from '../../features/formulary/queries.ts';
import { saveProducts } from '../../features/formulary/store.ts';
import { ordersOf } from '../../features/orders/queries.ts';
import { loadSpellings } from '../../features/orders/spellings.ts';
import { endOrders, saveOrders, type StatedOrder } from '../../features/orders/store.ts';
import { loadPinnedWardTimes, pinWardTimes } from '../../features/orders/ward-times.ts';
import { lockPatient } from '../../features/patients/queries.ts';
import { pointsAt } from '../points-at.ts';
import { readOrder } from './read-order.ts';

export interface HospitalOrder {
  request: MedicationRequest & { id: string };
  /** The Medication that it refers to, unless that is contained or could not be read. */
  medication: Medication | undefined;
  /** The Medications that are the ingredients of a mixture. */
  parts?: Medication[];
  /** It is still active, but belongs to a stay that has ended. */
  isFromEarlierStay?: boolean;
}

const stringify = configure({ maximumDepth: 20 });

/** Of what a prescriber decides. It leaves out our own reading, which changes as the facility teaches us. */
function digestOf(request: MedicationRequest, { drugName, ndcBarcode }: OrderContent): string {
  const { dosageInstruction, note, priority, modifierExtension, dispenseRequest } = request;
  const decided = [
    drugName,
    ndcBarcode,
    dosageInstruction,
    note,
    priority,
    modifierExtension,
    dispenseRequest?.validityPeriod,
  ];
  return hash('sha256', stringify(decided), 'base64');
}

/** Reads and stores some or all of one patient's requests, and ends the orders that are no longer for the ward. */
export async function importOrders(
  ctx: Context,
  facility: Facility,
  patient: Patient,
  orders: HospitalOrder[],
): Promise<void> {
  if (orders.length === 0) return;
  await lockPatient(ctx, patient.id);
  const spellings = await loadSpellings(ctx, facility.id);
  const formulary = await loadFormulary(ctx.db, facility.id);
  const known = new Map((await ordersOf(ctx, [patient])).map((order) => [order.externalId, order]));
  const pinnedWardTimes = await loadPinnedWardTimes(ctx, patient);
  const stated = new Map<string, StatedOrder>();
  const products: ProductEntry[] = [];
  const skipped = new Set<string | null>();
  for (const { request, medication, parts = [], isFromEarlierStay } of orders) {
    const findMedication = (to: Reference): Medication | undefined =>
      to.reference === request.medicationReference?.reference
        ? medication
        : parts.find((part) => pointsAt(part)(to));
    const firstSeenAt = known.get(request.id)?.firstSeenAt ?? ctx.now;
    const reading = readOrder(request, {
      ...facility,
      wardTimes: pinnedWardTimes.get(request.id) ?? facility.wardTimes,
      spellings,
      formulary,
      findMedication,
      firstSeenAt,
      isFromEarlierStay,
    });
    if (reading.outcome !== 'skipped') {
      const { content, product } = reading;
      if (product) products.push(product);
      stated.set(request.id, { externalId: request.id, digest: digestOf(request, content), content });
    } else if (known.has(request.id)) skipped.add(request.id);
  }
  await saveProducts(ctx, facility.id, products);
  await saveOrders(ctx, patient, [...stated.values()]);
  const hasNewOrders = stated.keys().some((externalId) => !known.has(externalId));
  if (hasNewOrders) await pinWardTimes(ctx, patient, facility.wardTimes);
  if (skipped.size > 0) await endOrders(ctx, patient, ({ externalId }) => skipped.has(externalId));
}
