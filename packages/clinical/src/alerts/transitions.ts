import { z } from 'zod';
import type { Id } from '../fields/index.ts';
import { policy } from '../policy/index.ts';
import { addMinutes, type Instant } from '../time/index.ts';
import {
  type Alert,
  type AlertEvent,
  type AlertPriority,
  type AlertState,
  comparePriorities,
  getWiderReach,
  isUnanswered,
} from './alert.ts';
import { type AlertContent, type Concern, isWorse } from './concerns.ts';

export const alertActionSchema = z.enum(['acknowledge', 'escalate', 'resolve']);
export type AlertAction = z.infer<typeof alertActionSchema>;

/** What a person may do to an alert in each state, the usual thing first. */
export const allowedActions: Record<AlertState, readonly AlertAction[]> = {
  open: ['acknowledge', 'escalate'],
  acknowledged: ['resolve', 'escalate'],
  escalated: ['acknowledge', 'resolve'],
  resolved: [],
};

type Changes = Partial<AlertContent & Pick<Alert, 'state' | 'ackBy' | 'deadline' | 'unitId'>>;

/** One step in an alert's life. */
export interface Transition {
  action: AlertEvent['action'];
  changes: Changes;
  note?: string;
  notifies?: true;
}

function escalationDeadline(priority: AlertPriority, now: Instant): Instant | null {
  return priority === 'critical' ? addMinutes(now, policy.alerts.escalateMinutes) : null;
}

/** Asking again never puts off a deadline that is running, and never undoes an escalation. */
function reopened(alert: Alert, priority: AlertPriority, now: Instant): Changes {
  if (alert.state === 'escalated') return {};
  return { state: 'open', ackBy: null, deadline: alert.deadline ?? escalationDeadline(priority, now) };
}

function escalation({ reach }: Alert, calledBy: Id | null, now: Instant): Transition {
  const deadline = addMinutes(now, policy.alerts.notifyUnitMinutes);
  return {
    action: 'escalated',
    changes: {
      state: 'escalated',
      ackBy: null,
      deadline,
      calledBy,
      reach: reach === 'unit' ? reach : 'charge',
    },
    notifies: true,
  };
}

export function opening({ priority, words }: Concern, now: Instant): Transition {
  return {
    action: 'raised',
    changes: { deadline: escalationDeadline(priority, now) },
    note: words,
    notifies: true,
  };
}

export function resolution(note?: string): Transition {
  return { action: 'resolved', changes: { state: 'resolved', deadline: null }, note };
}

/** Null where the alert's state forbids the action. */
export function afterAction(alert: Alert, action: AlertAction, userId: Id, now: Instant): Transition | null {
  if (!allowedActions[alert.state].includes(action)) return null;
  if (action === 'escalate') return escalation(alert, userId, now);
  if (action === 'resolve') return resolution();
  return { action: 'acknowledged', changes: { state: 'acknowledged', ackBy: userId, deadline: null } };
}

export function afterDeadline(alert: Alert, now: Instant): Transition {
  if (alert.state === 'open') return escalation(alert, alert.calledBy, now);
  return { action: 'unit-notified', changes: { reach: 'unit', deadline: null }, notifies: true };
}

/** The same cause has come up again, on `unitId`, while its alert is unresolved. */
export function afterConcern(
  alert: Alert,
  { isNews, ...concern }: Concern,
  unitId: Id,
  now: Instant,
): Transition {
  const isOutranked = isUnanswered(alert) && comparePriorities(alert.priority, concern.priority) > 0;
  const needsAnswer = isWorse(concern, alert) || (isNews && !isOutranked);
  if (!needsAnswer) return { action: 'repeated', changes: {}, note: concern.words };
  // A charge nurse who acknowledged an escalated alert is notified again if it gets worse.
  const reach = getWiderReach(alert.reach, concern.reach);
  const changes = { ...concern, unitId, reach, ...reopened(alert, concern.priority, now) };
  return { action: 'raised-again', changes, note: concern.words, notifies: true };
}

/** The alert's reading was corrected, and `concern` is what is left of its cause. */
export function afterCorrection(alert: Alert, concern: Concern | undefined, now: Instant): Transition {
  if (!concern) return resolution('The reading was corrected');
  const needsAnswer = isWorse(concern, alert) || (concern.isNews && alert.state === 'acknowledged');
  if (needsAnswer) return afterConcern(alert, concern, alert.unitId, now);
  const { priority, severity, words, recordId, observedAt } = concern;
  const deadline = alert.state === 'open' && priority !== 'critical' ? null : alert.deadline;
  return {
    action: 'corrected',
    changes: { priority, severity, words, recordId, observedAt, deadline },
    note: words,
  };
}

/** Whoever acknowledged it stays behind, so the new unit has to answer it afresh. */
export function afterTransfer(alert: Alert, unitId: Id, now: Instant): Transition {
  return {
    action: 'transferred',
    changes: { unitId, ...reopened(alert, alert.priority, now) },
    notifies: true,
  };
}

/** Null for an emergency that nobody has answered: a patient discharged on paper may still be in the bed. */
export function afterDischarge(alert: Alert): Transition | null {
  return alert.priority === 'critical' && isUnanswered(alert)
    ? null
    : resolution('The patient was discharged');
}
