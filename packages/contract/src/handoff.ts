import { idSchema } from '@bedside/clinical/fields';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { personSchema, TEAM } from './assignments.ts';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const HANDOFFS: Hint = `${TEAM}/handoffs`;

const handoffSchema = z.object({
  patientId: idSchema,
  /** Null where the patient had no nurse. */
  from: personSchema.nullable(),
  /** Null until someone is assigned. */
  to: personSchema.extend({ assignmentId: idSchema }).nullable(),
  opensAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
});
export type Handoff = z.infer<typeof handoffSchema>;

export const getHandoffs = endpoint({
  method: 'GET',
  path: '/api/handoffs',
  summary: 'The patients whom the user is handing over or taking over.',
  input: nothing,
  output: z.object({ handoffs: z.array(handoffSchema) }),
});

export const acceptHandoff = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/handoff',
  summary: "Take over a patient, which ends the outgoing nurse's part in their alerts.",
  input: z.object({ patientId: idSchema, assignmentId: idSchema }),
  output: nothing,
});
