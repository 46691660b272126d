import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import { scanSchema } from '@bedside/clinical/identification';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

export const linkMother = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/mother',
  summary: 'Link a baby to the mother whose band was scanned with theirs.',
  input: z.object({
    patientId: idSchema,
    infantBand: scanSchema,
    motherBand: scanSchema,
    /** The link that the user saw and means to replace, if there is one. */
    replaces: z.object({ motherId: idSchema, reason: reasonSchema }).nullable(),
  }),
  output: nothing,
});
