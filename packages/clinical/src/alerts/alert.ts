import { z } from 'zod';
import { idSchema } from '../fields/index.ts';
import { instantSchema } from '../time/index.ts';

export const HELP_CALL = 'help-call';
export const ROUNDING = 'rounding';

const prioritySchema = z.enum(['low', 'medium', 'high', 'critical']);
export type AlertPriority = z.infer<typeof prioritySchema>;

const alertStateSchema = z.enum(['open', 'acknowledged', 'escalated', 'resolved']);
export type AlertState = z.infer<typeof alertStateSchema>;

/** Who is told: the patient's nurse, then the charge nurses too, then everyone on the unit. */
const reachSchema = z.enum(['nurse', 'charge', 'unit']);
export type Reach = z.infer<typeof reachSchema>;

const alertEventSchema = z.object({
  action: z.enum([
    'raised',
    'raised-again',
    'repeated',
    'corrected',
    'transferred',
    'acknowledged',
    'escalated',
    'unit-notified',
    'resolved',
  ]),
  at: instantSchema,
  /** Null for what the server did on its own. */
  by: z.object({ userId: idSchema, displayName: z.string() }).nullable(),
  note: z.string().nullable(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const alertSchema = z.object({
  id: idSchema,
  patientId: idSchema.nullable(),
  /** An alert can outlast its patient's place in the census. */
  patient: z.object({ name: z.string(), room: z.string() }).nullable(),
  unitId: idSchema,
  /** The cause. A patient has one unresolved alert for each. */
  type: z.string(),
  priority: prioritySchema,
  /** Orders readings of one cause and priority: the higher, the worse. */
  severity: z.number(),
  /** What is wrong, such as "SpO2 85%". It names no patient. */
  words: z.string(),
  /** The record that `words` come from, and its time of care. */
  recordId: idSchema.nullable(),
  observedAt: instantSchema,

  state: alertStateSchema,
  createdAt: instantSchema,
  ackBy: idSchema.nullable(),
  /** When the server tells more people, unless someone has answered. */
  deadline: instantSchema.nullable(),

  reach: reachSchema,
  /** Whoever asked for others, by a call for help or by escalating. */
  calledBy: idSchema.nullable(),
  notifiedAt: instantSchema.nullable(),
  notifiedUserIds: z.array(idSchema),

  /** Oldest first. */
  history: z.array(alertEventSchema),
  version: z.int(),
});
export type Alert = z.infer<typeof alertSchema>;

/** Positive where `a` is the more urgent. */
export function comparePriorities(a: AlertPriority, b: AlertPriority): number {
  return prioritySchema.options.indexOf(a) - prioritySchema.options.indexOf(b);
}

export function getWiderReach(a: Reach, b: Reach): Reach {
  return reachSchema.options.indexOf(a) > reachSchema.options.indexOf(b) ? a : b;
}

export function isUnanswered({ state }: Pick<Alert, 'state'>): boolean {
  return state === 'open' || state === 'escalated';
}
