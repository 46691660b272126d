import { type Alert, byUrgency } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import { addHours } from '@bedside/clinical/time';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import type { Tables } from '../../db/tables.ts';

const RESOLVED_HOURS = 24;
const RESOLVED_LIMIT = 200;

export type StoredAlert = Selectable<Tables['alerts']> & Pick<Alert, 'patient'>;
type AlertQuery = SelectQueryBuilder<Tables, 'alerts', StoredAlert>;

/** Any of the units, or any of the patients. */
interface Scope {
  unitIds?: readonly Id[];
  patientIds?: readonly Id[];
}

const patient = sql<Alert['patient']>`(
  select json_build_object('name', name, 'room', room)
  from patients join stays on stays.id = patients.stay_id
  where patients.id = alerts.patient_id)`.as('patient');

/** It checks no access. */
export function selectAlerts({ db }: Context): AlertQuery {
  return db.selectFrom('alerts').selectAll().select(patient);
}

export function alertsIn(ctx: Context, { unitIds = [], patientIds = [] }: Scope): AlertQuery {
  return selectAlerts(ctx).where((alert) =>
    alert.or([alert('unitId', '=', anyOf(unitIds)), alert('patientId', '=', anyOf(patientIds))]),
  );
}

/** Most urgent first, in one query however many patients there are. */
export async function unresolvedAlerts(ctx: Context, scope: Scope): Promise<Alert[]> {
  const alerts = await alertsIn(ctx, scope).where('resolvedAt', 'is', null).orderBy('type').execute();
  return alerts.sort(byUrgency);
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
