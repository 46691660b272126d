import { idSchema } from '@bedside/clinical/fields';
import { labelSchema } from '@bedside/clinical/labels';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

export const printLabels = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/labels',
  summary: "Print labels on the label printer of the patient's unit.",
  input: z.object({ patientId: idSchema, labels: z.array(labelSchema).min(1).max(50) }),
  output: nothing,
});
