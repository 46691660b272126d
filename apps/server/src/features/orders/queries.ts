import type { Id } from '@bedside/clinical/fields';
import type { MedOrder, OrderContent } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

type VersionRow = Omit<MedOrder, keyof OrderContent> & { content: OrderContent };
type Versions = SelectQueryBuilder<Tables, 'orders' | 'orderVersions', VersionRow>;

/** An order is always looked up with its patient, so that another patient's is never found. */
export interface OrderKey {
  patientId: Id;
  orderId: Id;
}

function selectVersions({ db }: Pick<Context, 'db'>): Versions {
  return db
    .selectFrom('orders')
    .innerJoin('orderVersions', 'orderVersions.orderId', 'orders.id')
    .select(['orders.id', 'orders.patientId', 'orders.externalId', 'firstSeenAt'])
    .select(['orderVersions.version', 'changedAt', 'inactiveSince', 'pauses', 'content']);
}

function toOrder({ content, ...row }: VersionRow): MedOrder {
  return { ...content, ...row };
}

function selectNewest(
  versions: Versions,
  { patientId, orderId }: OrderKey | Placeholders<OrderKey>,
): Versions {
  return versions
    .where('id', '=', orderId)
    .where('patientId', '=', patientId)
    .orderBy('orderVersions.version', 'desc')
    .limit(sql.lit(1));
}

async function newestOf(versions: Versions, key: OrderKey): Promise<MedOrder | undefined> {
  const row = await selectNewest(versions, key).executeTakeFirst();
  return row && toOrder(row);
}

const selectStayOrders = prepareQuery((db, { stayIds }: Placeholders<{ stayIds: Id[] }>) =>
  selectVersions({ db })
    .where('stayId', '=', anyOf(stayIds))
    .whereRef('orderVersions.version', '=', 'orders.version')
    .orderBy('firstSeenAt')
    .orderBy('id'),
);

/** Every order of the patients' current stays, ended ones too, in one query. */
export async function ordersOf(ctx: Context, patients: Pick<Patient, 'stayId'>[]): Promise<MedOrder[]> {
  const rows = await selectStayOrders(ctx, { stayIds: patients.map(({ stayId }) => stayId) });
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

const selectOrderAsOf = prepareQuery(
  (db, { instant, ...key }: Placeholders<OrderKey & { instant: Instant }>) =>
    selectNewest(selectVersions({ db }), key).where((row) =>
      row.or([row('changedAt', '<=', instant), row('orderVersions.version', '=', sql.lit(1))]),
    ),
);

/** The order as this server knew it then. Before it was first seen, that is its first version. */
export async function orderAsOf(
  ctx: Context,
  key: OrderKey,
  instant: Instant,
): Promise<MedOrder | undefined> {
  const [row] = await selectOrderAsOf(ctx, { ...key, instant });
  return row && toOrder(row);
}
