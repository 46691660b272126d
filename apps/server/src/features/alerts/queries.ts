import { type Alert, byUrgency } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import { addHours } from '@bedside/clinical/time';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

const RESOLVED_HOURS = 24;
const RESOLVED_LIMIT = 200;

export type StoredAlert = Selectable<Tables['alerts']> & Pick<Alert, 'patient'>;
type AlertQuery = SelectQueryBuilder<Tables, 'alerts', StoredAlert>;

/** Any of the units, or any of the patients. */
interface Scope {
  unitIds: Id[];
  patientIds: Id[];
}

const patient = sql<Alert['patient']>`(
  select json_build_object('name', name, 'room', room)
  from patients join stays on stays.id = patients.stay_id
  where patients.id = alerts.patient_id)`.as('patient');

/** It checks no access. */
export function selectAlerts({ db }: Pick<Context, 'db'>): AlertQuery {
  return db
    .selectFrom('alerts')
    .select(['id', 'facilityId', 'unitId', 'patientId', 'subjectId', 'state', 'ackBy', 'deadline', 'version'])
    .select(['type', 'priority', 'severity', 'words', 'recordId', 'observedAt', 'reach', 'calledBy'])
    .select(['notifiedAt', 'notifiedUserIds', 'createdAt', 'acknowledgedAt', 'escalatedAt', 'resolvedAt'])
    .select(['history', patient]);
}

export function alertsIn(
  ctx: Pick<Context, 'db'>,
  { unitIds, patientIds }: Scope | Placeholders<Scope>,
): AlertQuery {
  return selectAlerts(ctx).where((alert) =>
    alert.or([alert('unitId', '=', anyOf(unitIds)), alert('patientId', '=', anyOf(patientIds))]),
  );
}

const selectUnresolvedAlerts = prepareQuery((db, scope: Placeholders<Scope>) =>
  alertsIn({ db }, scope).where('resolvedAt', 'is', null).orderBy('type'),
);

/** Most urgent first, in one query however many patients there are. */
export async function unresolvedAlerts(ctx: Context, scope: Scope): Promise<Alert[]> {
  return (await selectUnresolvedAlerts(ctx, scope)).sort(byUrgency);
}

export function recentlyResolvedAlerts(ctx: Context, scope: Scope): Promise<Alert[]> {
  return alertsIn(ctx, scope)
    .where('resolvedAt', '>', addHours(ctx.now, -RESOLVED_HOURS))
    .orderBy('resolvedAt', 'desc')
    .limit(RESOLVED_LIMIT)
    .execute();
}

/** A subject's unresolved alerts, locked until the transaction ends. */
export function lockUnresolved(ctx: Context, subjectId: Id): AlertQuery {
  return selectAlerts(ctx).where('subjectId', '=', subjectId).where('resolvedAt', 'is', null).forUpdate();
}
