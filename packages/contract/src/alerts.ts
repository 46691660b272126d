import { alertActionSchema, alertSchema } from '@bedside/clinical/alerts';
import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

export const ALERTS: Hint = 'alerts';

const alertList = z.object({ alerts: z.array(alertSchema) });

export const getAlerts = endpoint({
  method: 'GET',
  path: '/api/alerts',
  summary: "The unresolved alerts of the user's units and patients, most urgent first.",
  input: nothing,
  output: alertList,
});

export const getResolvedAlerts = endpoint({
  method: 'GET',
  path: '/api/resolved-alerts',
  summary: 'Up to 200 of the alerts that were resolved in the last 24 hours, newest first.',
  input: nothing,
  output: alertList,
});

export const getAlert = endpoint({
  method: 'GET',
  path: '/api/alerts/:alertId',
  summary: 'One alert, in any state.',
  input: z.object({ alertId: idSchema }),
  output: alertSchema,
});

export const actOnAlert = endpoint({
  method: 'POST',
  path: '/api/alerts/:alertId',
  summary: 'Acknowledge, escalate or resolve the version of an alert that the user saw.',
  input: z.object({
    alertId: idSchema,
    action: alertActionSchema,
    version: z.int(),
    note: reasonSchema.optional(),
  }),
  output: alertSchema,
});
