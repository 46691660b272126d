import { type AlertEvent, type AlertPriority, isSilent, type Transition } from '@bedside/clinical/alerts';
import { ALERTS } from '@bedside/contract/alerts';
import type { PushKind } from '@bedside/contract/push';
import type { Context } from '../../context.ts';
import { auditAs } from '../audit/audit.ts';
import { queuePush } from '../push/queue.ts';
import type { StoredAlert } from './queries.ts';
import { findRecipients } from './recipients.ts';

const pushKindOf: Record<AlertPriority, PushKind> = {
  critical: 'critical-alert',
  high: 'high-alert',
  medium: 'alert',
  low: 'alert',
};

type Notified = Pick<StoredAlert, 'reach' | 'notifiedAt' | 'notifiedUserIds'>;

async function notify(ctx: Context, alert: StoredAlert): Promise<Notified> {
  const { reach, userIds } = await findRecipients(ctx, alert);
  await queuePush(ctx, userIds, pushKindOf[alert.priority]);
  return { reach, notifiedAt: ctx.now, notifiedUserIds: userIds };
}

/** The one way in which an alert changes: stored, audited and announced together. Lock the alert first. */
export async function applyTransition(
  ctx: Context,
  alert: StoredAlert,
  { action, changes, note, notifies }: Transition,
  actor: AlertEvent['by'],
): Promise<StoredAlert> {
  const changed = { ...alert, ...changes };
  const notified = notifies && !isSilent(changed) ? await notify(ctx, changed) : undefined;
  const by = actor && { userId: actor.userId, displayName: actor.displayName };
  const history = [...alert.history, { action, at: ctx.now, by, note: note ?? null }];
  const first = (wanted: AlertEvent['action']): AlertEvent | undefined =>
    history.find((event) => event.action === wanted);
  const stored = await ctx.db
    .updateTable('alerts')
    .set({
      ...changes,
      ...notified,
      acknowledgedAt: first('acknowledged')?.at,
      escalatedAt: first('escalated')?.at,
      resolvedAt: first('resolved')?.at,
      history: JSON.stringify(history),
      version: alert.version + 1,
    })
    .where('id', '=', alert.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const { id: alertId, facilityId, patientId, unitId, type, priority } = stored;
  const detail = { alertId, type, priority, note, notifiedUserIds: notified?.notifiedUserIds };
  await auditAs(
    ctx,
    { facilityId, userId: by?.userId ?? null },
    { action: `alert-${action}`, patientId, unitId, detail },
  );
  for (const id of new Set([alert.unitId, unitId])) ctx.hint(`unit:${id}`, ALERTS);
  if (patientId) ctx.hint(`patient:${patientId}`, ALERTS);
  return { ...stored, patient: alert.patient };
}
