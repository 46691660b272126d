import { productsFor } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import {
  dependsOnVitals,
  medicationKinds,
  type OrderVersions,
  type Situation,
} from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import {
  type ChartRecord,
  earlierVersions,
  type Fact,
  type FactKind,
  isKind,
} from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import { loadFormulary } from '../formulary/queries.ts';
import { orderAsOf, orderAtVersion } from '../orders/queries.ts';
import { recordsInCharts } from '../records/queries.ts';
import { dosesGivenElsewhere } from './doses-elsewhere.ts';

export async function findOrderVersions(
  ctx: CallerContext,
  {
    body,
    occurredAt,
  }: Pick<Fact, 'occurredAt'> & { body: { orderId: Id | null; orderVersion: number | null } },
  patient: Patient,
): Promise<OrderVersions | undefined> {
  if (body.orderId === null || body.orderVersion === null) return undefined;
  const key = { patientId: patient.id, orderId: body.orderId };
  const actual = await orderAsOf(ctx, key, occurredAt);
  const seen =
    actual?.version === body.orderVersion ? actual : await orderAtVersion(ctx, key, body.orderVersion);
  return seen && actual && { seen, actual };
}

/** A correction is not held against the versions that it replaces, nor a dose against what was found out later. */
function recordsBearingOn(fact: Fact, records: ChartRecord[]): ChartRecord[] {
  const previous = records.find(({ id }) => id === fact.correction?.of);
  const replaced = previous ? [previous, ...earlierVersions(previous, records)] : [];
  return records.filter(
    (record) =>
      !replaced.includes(record) &&
      (record.occurredAt <= fact.occurredAt || !isKind(record, 'vitals', 'allergy')),
  );
}

/** The patient as of the time of care. Claims only keep nurses apart beforehand, so they play no part. */
export async function situationOf(
  ctx: CallerContext,
  fact: Fact,
  patient: Patient,
  { seen: order, actual }: OrderVersions,
): Promise<Situation> {
  const { facility, userId } = ctx.caller;
  const now = fact.occurredAt;
  const kinds: FactKind[] = [...medicationKinds, 'allergy'];
  if ([...order.phases, ...actual.phases].some(({ dosing }) => dependsOnVitals(dosing))) kinds.push('vitals');
  const [records, elsewhere, formulary] = await Promise.all([
    recordsInCharts(ctx, [patient], ...kinds),
    dosesGivenElsewhere(ctx, [patient.id]),
    loadFormulary(ctx.db, facility.id),
  ]);
  const dischargedAt =
    patient.dischargedAt !== null && patient.dischargedAt < now ? patient.dischargedAt : null;
  const chart = {
    readAt: now,
    patient: { ...patient, dischargedAt },
    records: recordsBearingOn(fact, records),
    orders: [order],
    products: productsFor([order], formulary.products),
    doseClaims: [],
    dosesElsewhere: elsewhere.get(patient.id) ?? [],
  };
  return { chart, formulary, userId, now, zone: facility.zone };
}
