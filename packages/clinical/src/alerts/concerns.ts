import type { ChartRecord } from '../records/index.ts';
import type { Instant } from '../time/index.ts';
import { type Alert, comparePriorities, HELP_CALL, ROUNDING } from './alert.ts';

export type AlertContent = Pick<
  Alert,
  'type' | 'priority' | 'severity' | 'words' | 'recordId' | 'observedAt' | 'reach' | 'calledBy'
>;

/** A reason for an alert. It opens one, or joins the patient's unresolved alert of the same type. */
export interface Concern extends AlertContent {
  /** It asks for a new answer even if the alert has seen worse: a second call for help, or a relapse. */
  isNews: boolean;
}

type Weighed = Pick<Concern, 'priority' | 'severity'>;

export function isWorse(a: Weighed, b: Weighed): boolean {
  return (comparePriorities(a.priority, b.priority) || a.severity - b.severity) > 0;
}

export function helpConcern({ id, body, occurredAt, userId, userName }: ChartRecord<'help-call'>): Concern {
  return {
    type: HELP_CALL,
    priority: 'critical',
    severity: 0,
    words: body.note ? `${userName} needs help: ${body.note}` : `${userName} needs help`,
    recordId: id,
    observedAt: occurredAt,
    reach: 'unit',
    calledBy: userId,
    isNews: true,
  };
}

export function flagConcerns({ id, flags, occurredAt }: ChartRecord): Concern[] {
  return flags.map(({ code, message }) => ({
    type: `flag:${code}`,
    // A dose charted afterwards needs a review, and is no sign of harm.
    priority: code === 'unscanned' ? 'medium' : 'high',
    severity: 0,
    words: message,
    recordId: id,
    observedAt: occurredAt,
    reach: 'charge',
    calledBy: null,
    isNews: true,
  }));
}

export function roundingConcern(dueAt: Instant): Concern {
  return {
    type: ROUNDING,
    priority: 'medium',
    severity: 0,
    words: 'Round overdue',
    recordId: null,
    observedAt: dueAt,
    reach: 'nurse',
    calledBy: null,
    isNews: false,
  };
}
