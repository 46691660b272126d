import { policy } from '@bedside/clinical/policy';
import type { Day } from '@bedside/clinical/time';
import type { SafetyWeek } from '@bedside/contract/audit';
import { type RawBuilder, sql } from 'kysely';
import { isCurrentRecord, type ReportScope, selectWeek } from './scope.ts';

type WeekFigures<Name extends keyof SafetyWeek> = Pick<SafetyWeek, 'firstDay' | Name>;
type DoseFigures = WeekFigures<'bandScans' | 'drugScans' | 'onTimeDoses'>;
type AlertFigures = WeekFigures<'acknowledgedAlerts' | 'medianAcknowledgeSeconds'>;

/** Aggregates a `Ratio`. Rows for which `condition` is null count in neither number. */
function selectRatio(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`json_build_object('count', count(*) filter (where ${condition}), 'total', count(${condition}))`;
}

function toInterval(minutes: number): RawBuilder<unknown> {
  return sql`make_interval(mins => ${minutes})`;
}

export async function queryDoseFigures(scope: ReportScope): Promise<DoseFigures[]> {
  // A correction needs no band scan, so the band comes from the first version.
  const band = sql`case version
    when 1 then band else (select band from records original where original.id = records.original_id) end`;
  const isOnTime = sql`case
    when body ->> 'dueAt' is null then null
    when body ->> 'identifiedBy' = 'unscanned'
      then abs(extract(epoch from occurred_at - (body ->> 'dueAt')::timestamptz)) <= ${policy.medications.windowMinutes * 60}
    else not body -> 'overrides' ?| array['early', 'late'] end`;
  const { rows } = await sql<DoseFigures>`
    with unit_doses as (
      select patient_id, array_agg(record_id) as record_ids from audit_events
      where unit_id = ${scope.unitId} and at >= ${scope.since} and action = 'dose' and outcome <> 'refused'
      group by patient_id
    ),
    doses as materialized (
      select ${selectWeek(scope, 'occurredAt')} as first_day,
        ${band} ->> 'method' <> 'typed' and body ->> 'identifiedBy' <> 'unscanned' as is_band_scanned,
        body ->> 'identifiedBy' = 'scan' as is_drug_scanned,
        ${isOnTime} as is_on_time
      from unit_doses cross join lateral (
        select * from records where patient_id = unit_doses.patient_id and kind = 'dose' and occurred_at >= ${scope.since}
        -- Keeps the lookup by patient. A lookup by id reads another index page for each dose.
        offset 0
      ) records
      where original_id = any(record_ids) and ${isCurrentRecord(['dose'])} and body ->> 'status' = 'given'
    )
    select first_day,
      ${selectRatio(sql`is_band_scanned`)} as band_scans,
      ${selectRatio(sql`is_drug_scanned`)} as drug_scans,
      ${selectRatio(sql`is_on_time`)} as on_time_doses
    from doses group by 1`.execute(scope.db);
  return rows;
}

/** Rounds follow `nextRound`: each is due an interval after the admission, the last round or a return. */
export async function queryRoundFigures(scope: ReportScope): Promise<WeekFigures<'roundsKept'>[]> {
  const { unitId, since, now } = scope;
  const [period, grace] = [
    toInterval(policy.rounding.everyMinutes),
    toInterval(policy.rounding.overdueMinutes),
  ];
  const { rows } = await sql<WeekFigures<'roundsKept'>>`
    with visit_ends as (
      select patient_id, at as ends_at, false as is_open from departures where unit_id = ${unitId} and at >= ${since}
      union all
      select patient_id, ${now}, true from stays where unit_id = ${unitId} and discharged_at is null
    ),
    -- A visit is a patient's continuous time on this unit.
    visits as materialized (
      select patient_id, ends_at, greatest(
        ${since},
        (select max(registered_at) from stays where patient_id = visit_ends.patient_id and (is_open or registered_at < ends_at)),
        (select max(at) from departures where patient_id = visit_ends.patient_id and (is_open or at < ends_at))
      ) as starts_at
      from visit_ends
    ),
    intervals as (
      select timeline.* from visits cross join lateral (
        select at as starts_at, is_off_unit,
          lead(at, 1, visits.ends_at) over in_order as ends_at,
          lead(kind) over in_order = 'rounding' as ends_with_round
        from (
          select visits.starts_at as at, 'arrival' as kind, false as is_off_unit
          union all
          select occurred_at, kind, body @> '{"state": "off-unit"}' from records
          where patient_id = visits.patient_id and occurred_at between visits.starts_at and visits.ends_at
            and ${isCurrentRecord(['rounding', 'whereabouts'])}
        ) events
        window in_order as (order by at, kind)
      ) timeline
    ),
    rounds as (
      select ends_at as at, true as is_kept from intervals
      where not is_off_unit and ends_with_round and ends_at <= starts_at + ${period} + ${grace}
      union all
      select due_at, false from intervals, generate_series(starts_at + ${period}, ends_at, ${period}) due_at
      where not is_off_unit and due_at + ${grace} < ends_at
    )
    select ${selectWeek(scope, 'at')} as first_day, ${selectRatio(sql`is_kept`)} as rounds_kept
    from rounds group by 1`.execute(scope.db);
  return rows;
}

export async function queryAlertFigures(scope: ReportScope): Promise<AlertFigures[]> {
  const { rows } = await sql<AlertFigures>`
    select ${selectWeek(scope, 'createdAt')} as first_day,
      ${selectRatio(sql`acknowledged_at is not null`)} as acknowledged_alerts,
      percentile_cont(0.5) within group (order by extract(epoch from acknowledged_at - created_at))
        as median_acknowledge_seconds
    from alerts
    where unit_id = ${scope.unitId} and created_at >= ${scope.since} and priority in ('high', 'critical')
      -- Implied by created_at, and lets the unit's index skip older alerts.
      and (resolved_at is null or resolved_at >= ${scope.since})
    group by 1`.execute(scope.db);
  return rows;
}

export interface CodeCount {
  firstDay: Day;
  code: string;
  count: number;
}

export async function queryNearMisses(scope: ReportScope): Promise<CodeCount[]> {
  const { rows } = await sql<CodeCount>`
    select ${selectWeek(scope, 'at')} as first_day, action as code, count(*)::integer
    from audit_events
    where unit_id = ${scope.unitId} and at >= ${scope.since} and outcome = 'mismatch' and detail ->> 'kind' = 'mismatch'
    group by 1, 2`.execute(scope.db);
  return rows;
}

export interface OverrideCount extends CodeCount {
  reason: string;
  /** How many patients have this code and reason, over all weeks. */
  patientCount: number;
}

export async function queryOverrides(scope: ReportScope): Promise<OverrideCount[]> {
  const { rows } = await sql<OverrideCount>`
    with overrides as (
      select ${selectWeek(scope, 'at')} as first_day, patient_id, code, reason
      from audit_events cross join lateral (
        select distinct code, message as reason
        from jsonb_to_recordset(detail -> 'overrides') as causes (code text, message text)
      ) causes
      where unit_id = ${scope.unitId} and at >= ${scope.since} and outcome = 'override'
        -- Both would repeat the override of the record that they belong to.
        and action not in ('identification', 'correction')
    )
    select first_day, code, reason, patient_count, count(*)::integer
    from overrides
    join (select code, reason, count(distinct patient_id)::integer as patient_count from overrides group by 1, 2) usage
      using (code, reason)
    group by 1, 2, 3, 4`.execute(scope.db);
  return rows;
}
