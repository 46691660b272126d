import { getMonitoring } from '@bedside/contract/monitoring';
import { allow, evenUnlicensed } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';

export const monitoring: ServerFeature = {
  routes: [
    query(getMonitoring, evenUnlicensed(allow.staff), ({ services }) =>
      Promise.resolve({ sentryDsn: services.sentryDsn }),
    ),
  ],
};
