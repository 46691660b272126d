import { idSchema } from '@bedside/clinical/fields';
import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { chartRecordSchema } from './records.ts';

export const getRecordVersions = endpoint({
  method: 'GET',
  path: '/api/patients/:patientId/records/:recordId',
  summary: 'Every version of one record, oldest first, given the id of any of them.',
  input: z.object({ patientId: idSchema, recordId: idSchema }),
  output: z.object({ versions: z.array(chartRecordSchema) }),
});
