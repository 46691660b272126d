import { z } from 'zod';
import { idSchema } from '../fields/index.ts';

/** One unit's shift: who is in charge, who is working, and who has which patient. */
export const planSchema = z.object({
  chargeUserId: idSchema,
  nurseIds: z.array(idSchema).max(100),
  assignments: z.array(z.object({ patientId: idSchema, userId: idSchema })).max(500),
});
export type Plan = z.infer<typeof planSchema>;
