import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord, Delivery, FactKind } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { hideFromPlanner, type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

const HISTORY_PAGE = 50;

// These two are subqueries because, given a join, the planner often hashes the whole table.
const userName = sql<string>`(select display_name from users where users.id = records.user_id)`.as(
  'userName',
);

/** A record that has no outbox row ends its journey on this server. */
const delivery = sql<Delivery>`coalesce(
  (select json_build_object('hop', 'hospital', 'syncState', sync_state, 'cause', cause)
    from deliveries where record_id = records.id),
  '{"hop":"server","syncState":"sent","cause":null}')`.as('delivery');

/** Records as charts show them. It checks no access. */
export function selectRecords({
  db,
}: Pick<Context, 'db'>): SelectQueryBuilder<Tables, 'records', ChartRecord> {
  const rows = db
    .selectFrom('records')
    .select([
      'records.id',
      'records.patientId',
      'records.kind',
      'records.body',
      'band',
      'correction',
      'flags',
    ])
    .select(['occurredAt', 'documentedAt', 'records.receivedAt', 'records.userId', userName, delivery]);
  // The table's types do not pair each kind with its body.
  return rows as unknown as ReturnType<typeof selectRecords>;
}

interface ChartScope {
  patientIds: Id[];
  stayIds: Id[];
  now: Instant;
}

/** A record is shown with all of its versions for as long as any of them is in the chart. */
function selectCharted(
  db: Context['db'],
  { patientIds, stayIds, now }: Placeholders<ChartScope>,
): ReturnType<typeof selectRecords> {
  const isInChart = sql`in_chart_until > ${hideFromPlanner(now, 'timestamptz')}
    and (not ends_with_stay or stay_id = ${anyOf(stayIds)})`;
  // Few records are ever corrected, so only those are searched for other versions.
  const correctedIds = sql`array(
    select original_id from records correction
    where patient_id = ${anyOf(patientIds)} and version > 1
      and (select bool_or(${isInChart}) from records where original_id = correction.original_id))`;
  return selectRecords({ db })
    .where('records.patientId', '=', anyOf(patientIds))
    .where(sql<boolean>`(${isInChart} or original_id = any(${correctedIds}))`)
    .orderBy('records.version');
}

const selectChartRecords = prepareQuery(selectCharted);

const selectChartRecordsOfKinds = prepareQuery(
  (db, scope: Placeholders<ChartScope & { kinds: FactKind[] }>) =>
    selectCharted(db, scope).where(
      'records.kind',
      '=',
      sql<FactKind>`any(${hideFromPlanner(scope.kinds, 'text[]')})`,
    ),
);

/** What phones hold for these patients, or only the given kinds. A record comes with all of its versions. */
export function recordsInCharts(
  ctx: Context,
  patients: readonly Patient[],
  ...kinds: FactKind[]
): Promise<ChartRecord[]> {
  const scope = {
    patientIds: patients.map(({ id }) => id),
    stayIds: patients.map(({ stayId }) => stayId),
    now: ctx.now,
  };
  return kinds.length > 0
    ? selectChartRecordsOfKinds(ctx, { ...scope, kinds })
    : selectChartRecords(ctx, scope);
}

/** Every version of a record, oldest first, given the id of any one of them. */
export function versionsOf(ctx: Context, recordId: Id): Promise<ChartRecord[]> {
  const original = ctx.db.selectFrom('records').select('originalId').where('id', '=', recordId);
  return selectRecords(ctx).where('originalId', '=', original).orderBy('records.version').execute();
}

export async function pageOfHistory(
  ctx: Context,
  { patientId, kinds, after }: { patientId: Id; kinds: FactKind[]; after?: Id },
): Promise<{ records: ChartRecord[]; next: Id | null }> {
  const page = await ctx.db
    .selectFrom('records')
    .select('id')
    .where('patientId', '=', patientId)
    .where('kind', 'in', kinds)
    .where('version', '=', 1)
    // What was never in the chart, such as who viewed it, is not the chart's history.
    .where('inChartUntil', 'is not', null)
    .$if(after !== undefined, (all) =>
      all.where(sql<boolean>`(occurred_at, id) < (select occurred_at, id from records where id = ${after})`),
    )
    .orderBy('occurredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(HISTORY_PAGE + 1)
    .execute();
  const ids = page.slice(0, HISTORY_PAGE).map(({ id }) => id);
  const records = await selectRecords(ctx)
    .where('originalId', '=', anyOf(ids))
    .orderBy('occurredAt', 'desc')
    .execute();
  return { records, next: page.length > HISTORY_PAGE ? (ids.at(-1) ?? null) : null };
}
