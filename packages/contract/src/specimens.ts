import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import { labPrioritySchema, labTextSchema } from '@bedside/clinical/specimens';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

export const enterLabOrder = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/lab-orders',
  summary: 'Enter a lab order by hand. Sending the same id again enters it once.',
  input: z.object({
    patientId: idSchema,
    orderId: idSchema,
    test: labTextSchema,
    container: labTextSchema,
    priority: labPrioritySchema,
    /** Null for now. */
    dueAt: instantSchema.nullable(),
    instructions: z.string().trim().max(500, 'At most 500 characters'),
  }),
  output: nothing,
});

export const cancelLabOrder = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/lab-orders/:orderId/cancel',
  summary: 'Cancel a lab order that was entered by hand or, during downtime, any lab order.',
  input: z.object({ patientId: idSchema, orderId: idSchema, version: z.int(), reason: reasonSchema }),
  output: nothing,
});
