import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import type { ChartRecord } from '@bedside/clinical/records';
import { labOrderState } from '@bedside/clinical/specimens';
import { addHours, type Instant } from '@bedside/clinical/time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { hintChart } from '../../feed/audiences.ts';
import { selectRecords } from '../records/queries.ts';
import type { StoredLabOrder } from './tables.ts';

export function findLabOrder(
  { db }: Context,
  patientId: Id,
  id: Id,
): Promise<Tables['labOrders'] | undefined> {
  return db
    .selectFrom('labOrders')
    .selectAll()
    .where((order) => order.and({ id, patientId }))
    .executeTakeFirst();
}

const selectChartLabOrders = prepareQuery(
  (db, { patientIds, since }: Placeholders<{ patientIds: Id[]; since: Instant }>) =>
    db
      .selectFrom('labOrders')
      .select(['id', 'patientId', 'externalId', 'tube', 'test', 'container', 'hospitalLabel', 'priority'])
      .select(['dueAt', 'instructions', 'requestState', 'requestStateSince', 'hospitalCollectedAt'])
      .select(['cancelledBy', 'version', 'labelBarcode', 'status', 'collectedAt', 'collectedBy'])
      .where('patientId', '=', anyOf(patientIds))
      .where((order) =>
        order('status', '=', 'ordered').or(order.fn.coalesce('collectedAt', 'requestStateSince'), '>', since),
      )
      .orderBy('dueAt')
      .orderBy('test')
      .orderBy('tube'),
);

/** A collected order leaves the chart no later than its collection does, or it would look open again. */
export function labOrdersInCharts(ctx: Context, patients: Patient[]): Promise<Tables['labOrders'][]> {
  const since = addHours(ctx.now, -policy.records.recentHours);
  return selectChartLabOrders(ctx, { patientIds: patients.map(({ id }) => id), since });
}

export function recordsOfOrders(ctx: Context, patientId: Id, orderIds: Id[]): Promise<ChartRecord[]> {
  return selectRecords(ctx)
    .where('records.patientId', '=', patientId)
    .where('kind', 'in', ['collection', 'redraw'])
    .where(sql`body ->> 'orderId'`, 'in', orderIds)
    .execute();
}

/** Stores orders of a patient who is locked, each with the status that its records give it. */
export async function writeLabOrders(
  ctx: Context,
  patient: Patient,
  orders: StoredLabOrder[],
): Promise<void> {
  if (orders.length === 0) return;
  const ids = orders.map(({ id }) => id);
  const records = await recordsOfOrders(ctx, patient.id, ids);
  for (const order of orders) {
    const { labelBarcode, status, collectedAt, collection } = labOrderState(order, records);
    const row = { ...order, labelBarcode, status, collectedAt, collectedBy: collection?.userId ?? null };
    await ctx.db
      .insertInto('labOrders')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
  }
  hintChart(ctx, patient);
}
