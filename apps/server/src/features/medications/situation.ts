import { productsFor } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import {
  dependsOnVitals,
  givenRecords,
  type MedicationKind,
  medicationKinds,
  type OrderVersions,
  selectRecordsAsOf,
  type Situation,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { type ChartRecord, earlierVersions, type Fact } from '@bedside/clinical/records';
import { earliest, type Instant } from '@bedside/clinical/time';
import type { CallerContext } from '../../context.ts';
import { loadCallerFormulary } from '../formulary/queries.ts';
import { orderAsOf, orderAtVersion } from '../orders/queries.ts';
import { recordsInCharts } from '../records/queries.ts';
import { dosesGivenElsewhere } from './doses-elsewhere.ts';

export async function findOrderVersions(
  ctx: CallerContext,
  { body, occurredAt }: Fact<MedicationKind>,
  patient: Patient,
): Promise<OrderVersions | undefined> {
  if (body.orderId === null || body.orderVersion === null) return undefined;
  const key = { patientId: patient.id, orderId: body.orderId };
  const actual = await orderAsOf(ctx, key, occurredAt);
  const seen =
    actual?.version === body.orderVersion ? actual : await orderAtVersion(ctx, key, body.orderVersion);
  return seen && actual && { seen, actual };
}

/** A correction is not checked against the versions that it replaces. */
function recordsBearingOn(fact: Fact, records: ChartRecord[]): ChartRecord[] {
  const previous = records.find(({ id }) => id === fact.correction?.of);
  const replaced = previous ? [previous, ...earlierVersions(previous, records)] : [];
  return selectRecordsAsOf(records, fact.occurredAt).filter((record) => !replaced.includes(record));
}

/** The orders of the patches and bags in `records`, as of `now`. A dose on any order is checked against them. */
async function loadPatchAndInfusionOrders(
  ctx: CallerContext,
  patientId: Id,
  records: ChartRecord[],
  now: Instant,
): Promise<MedOrder[]> {
  const orderIds = givenRecords(records)
    .filter(({ body, occurredAt }) => body.course !== 'single' && occurredAt <= now)
    .flatMap(({ body }) => body.orderId ?? []);
  const orders = await Promise.all(
    [...new Set(orderIds)].map((orderId) => orderAsOf(ctx, { patientId, orderId }, now)),
  );
  return orders.filter((order) => order !== undefined);
}

/**
 * The patient as of the time of care. `versions` is undefined for a fact that names none of their orders.
 * Claims only keep nurses apart beforehand, so they play no part.
 */
export async function loadSituation(
  ctx: CallerContext,
  fact: Fact<MedicationKind>,
  patient: Patient,
): Promise<{ versions: OrderVersions | undefined; situation: Situation }> {
  const { facility, userId } = ctx.caller;
  const now = fact.occurredAt;
  // A fact that waited days in a queue is checked against records that have left the chart since.
  const ctxAtCare = { ...ctx, now: earliest(ctx.now, now) };
  const [versions, chartRecords, elsewhere, formulary] = await Promise.all([
    findOrderVersions(ctx, fact, patient),
    recordsInCharts(ctxAtCare, [patient], ...medicationKinds, 'allergy'),
    dosesGivenElsewhere(ctx, [patient.id]),
    loadCallerFormulary(ctx),
  ]);
  if (dependsOnVitals(versions ? [versions.seen, versions.actual] : [], patient, now, facility.zone))
    chartRecords.push(...(await recordsInCharts(ctxAtCare, [patient], 'vitals')));
  const records = recordsBearingOn(fact, chartRecords);
  const seenOrders = versions ? [versions.seen] : [];
  const otherOrders = (await loadPatchAndInfusionOrders(ctx, patient.id, records, now)).filter(
    ({ id }) => id !== versions?.seen.id,
  );
  const dischargedAt =
    patient.dischargedAt !== null && patient.dischargedAt < now ? patient.dischargedAt : null;
  const chart = {
    readAt: now,
    patient: { ...patient, dischargedAt },
    records,
    orders: [...seenOrders, ...otherOrders],
    products: productsFor(seenOrders, formulary.products),
    doseClaims: [],
    dosesElsewhere: elsewhere.get(patient.id) ?? [],
  };
  return { versions, situation: { chart, formulary, userId, now, zone: facility.zone } };
}
