import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

export const getMonitoring = endpoint({
  method: 'GET',
  path: '/api/monitoring',
  summary: 'Where phones report crashes and traces, if anywhere.',
  input: nothing,
  output: z.object({ sentryDsn: z.string().nullable() }),
});
