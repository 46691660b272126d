import type { Id } from '@bedside/clinical/fields';
import type { MedOrder, OrderContent } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import type { Tables } from '../../db/tables.ts';

type VersionRow = Omit<MedOrder, keyof OrderContent> & { content: OrderContent };
type Versions = SelectQueryBuilder<Tables, 'orders' | 'orderVersions', VersionRow>;

/** An order is always looked up with its patient, so that another patient's is never found. */
export interface OrderKey {
  patientId: Id;
  orderId: Id;
}

function selectVersions({ db }: Context): Versions {
  return db
    .selectFrom('orders')
    .innerJoin('orderVersions', 'orderVersions.orderId', 'orders.id')
    .select(['orders.id', 'orders.patientId', 'orders.externalId', 'firstSeenAt'])
    .select(['orderVersions.version', 'changedAt', 'inactiveSince', 'pauses', 'content']);
}

function toOrder({ content, ...row }: VersionRow): MedOrder {
  return { ...content, ...row };
}

async function newestOf(versions: Versions, { patientId, orderId }: OrderKey): Promise<MedOrder | undefined> {
  const row = await versions
    .where('id', '=', orderId)
    .where('patientId', '=', patientId)
    .orderBy('orderVersions.version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && toOrder(row);
}

/** Every order of the patients' current stays, ended ones too, in one query. */
export async function ordersOf(ctx: Context, patients: Pick<Patient, 'stayId'>[]): Promise<MedOrder[]> {
  const rows = await selectVersions(ctx)
    .where('stayId', '=', anyOf(patients.map(({ stayId }) => stayId)))
    .whereRef('orderVersions.version', '=', 'orders.version')
    .orderBy('firstSeenAt')
    .orderBy('id')
    .execute();
  return rows.map(toOrder);
}

/** Of the admitted patients who are on any of the units, or are any of the patients. Oldest first. */
export async function ordersAwaitingReview(
  ctx: Context,
  scope: { unitIds: Id[]; patientIds: Id[] },
): Promise<(MedOrder & { unitId: Id })[]> {
  const rows = await selectVersions(ctx)
    .innerJoin('stays', 'stays.id', 'orders.stayId')
    .select('unitId')
    .where('awaitsReview', '=', sql.lit(true))
    .whereRef('orderVersions.version', '=', 'orders.version')
    .where((row) =>
      row.or([
        row('unitId', '=', anyOf(scope.unitIds)),
        row('orders.patientId', '=', anyOf(scope.patientIds)),
      ]),
    )
    .orderBy('changedAt')
    .execute();
  return rows.map((row) => ({ ...toOrder(row), unitId: row.unitId }));
}

export function findOrder(ctx: Context, key: OrderKey): Promise<MedOrder | undefined> {
  return newestOf(selectVersions(ctx), key);
}

export function orderAtVersion(ctx: Context, key: OrderKey, version: number): Promise<MedOrder | undefined> {
  // As a bigint, since a phone may name a version too large for the column.
  const versions = selectVersions(ctx).where((row) =>
    row('orderVersions.version', '=', row.cast<number>(row.val(version), 'bigint')),
  );
  return newestOf(versions, key);
}

/** The order as this server knew it then. Before it was first seen, that is its first version. */
export function orderAsOf(ctx: Context, key: OrderKey, instant: Instant): Promise<MedOrder | undefined> {
  const versions = selectVersions(ctx).where((row) =>
    row.or([row('changedAt', '<=', instant), row('orderVersions.version', '=', 1)]),
  );
  return newestOf(versions, key);
}
