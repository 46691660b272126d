import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import { causeSchema } from '@bedside/clinical/records';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { personSchema } from './assignments.ts';
import { endpoint, nothing } from './endpoint.ts';
import { getChart } from './patients.ts';
import { chartRecordSchema, factSchema } from './records.ts';

export const getUnitCharts = endpoint({
  method: 'GET',
  path: '/api/units/:unitId/charts',
  summary: 'The charts of all patients on a unit, from which its board is drawn.',
  input: z.object({ unitId: idSchema }),
  output: z.object({ charts: z.array(getChart.output) }),
});

const staffingSchema = z.object({
  unitId: idSchema,
  chargeUserIds: z.array(idSchema),
  isNextShiftPublished: z.boolean(),
  /** This shift's. A patient who is not among them has no nurse. */
  assignments: z.array(
    z.object({ patientId: idSchema, nurse: personSchema, cover: personSchema.nullable() }),
  ),
  /** `lastHeardAt` is null for a nurse who is not signed in. */
  unreachable: z.array(personSchema.extend({ lastHeardAt: instantSchema.nullable() })),
});
export type Staffing = z.infer<typeof staffingSchema>;

export const getStaffing = endpoint({
  method: 'GET',
  path: '/api/staffing',
  summary: "Who has each patient on the user's units now, and whose phone cannot be reached.",
  input: nothing,
  output: z.object({ units: z.array(staffingSchema) }),
});

export const checkIn = endpoint({
  method: 'POST',
  path: '/api/check-in',
  summary: 'Say that this phone can be reached. The app does so once a minute.',
  input: nothing,
  output: nothing,
});

const about = z.object({
  unitId: idSchema.nullable(),
  patient: z.object({ name: z.string(), room: z.string() }).nullable(),
});
const listedRecordSchema = about.extend({ record: chartRecordSchema });
export type ListedRecord = z.infer<typeof listedRecordSchema>;

const heldFactSchema = about.extend({
  fact: factSchema,
  /** Tells apart facts that were sent under one id. */
  digest: z.string(),
  author: personSchema,
  refusals: z.array(causeSchema),
  receivedAt: instantSchema,
});
export type HeldFact = z.infer<typeof heldFactSchema>;

export const MOST_REVIEWS = 100;

export const getReviews = endpoint({
  method: 'GET',
  path: '/api/reviews',
  summary: `The records that wait for a charge nurse on their units: the oldest ${MOST_REVIEWS} of each kind.`,
  input: nothing,
  output: z.object({
    flagged: z.array(listedRecordSchema),
    held: z.array(heldFactSchema),
    undelivered: z.array(listedRecordSchema),
  }),
});
export type Reviews = z.infer<typeof getReviews.output>;

export const reviewFlaggedRecord = endpoint({
  method: 'POST',
  path: '/api/reviews/flagged/:recordId',
  summary: 'Mark a flagged record as reviewed.',
  input: z.object({ recordId: idSchema, note: reasonSchema }),
  output: nothing,
});

export const reviewHeldFact = endpoint({
  method: 'POST',
  path: '/api/reviews/held/:factId',
  summary:
    "Dismiss a held fact, or accept one from a lost phone or a closed account under its author's name.",
  input: z.object({
    factId: idSchema,
    digest: z.hash('sha256'),
    outcome: z.enum(['accept', 'dismiss']),
    note: reasonSchema,
  }),
  output: nothing,
});
