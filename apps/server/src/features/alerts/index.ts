import { actOnAlert, getAlert, getAlerts, getResolvedAlerts } from '@bedside/contract/alerts';
import { allow, visibleScope } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { bypassReadQueue, command, query } from '../../http/route.ts';
import { NotPermitted } from '../../problem.ts';
import { deliverPushes } from '../push/deliver.ts';
import { pushRoutes } from '../push/routes.ts';
import { act } from './act.ts';
import { escalateUnanswered } from './escalate.ts';
import { followRecord, helpCallRule } from './from-records.ts';
import { alertsIn, recentlyResolvedAlerts, unresolvedAlerts } from './queries.ts';
import { alertOverdueRounds } from './rounds.ts';
import { followStay } from './stays.ts';

export const alerts: ServerFeature = {
  routes: [
    bypassReadQueue(
      query(getAlerts, allow.nurses, async (ctx) => ({
        alerts: await unresolvedAlerts(ctx, await visibleScope(ctx)),
      })),
    ),
    query(getResolvedAlerts, allow.nurses, async (ctx) => ({
      alerts: await recentlyResolvedAlerts(ctx, await visibleScope(ctx)),
    })),
    bypassReadQueue(
      query(getAlert, allow.nurses, async (ctx, { alertId }) =>
        alertsIn(ctx, await visibleScope(ctx))
          .where('id', '=', alertId)
          .executeTakeFirstOrThrow(() => new NotPermitted()),
      ),
    ),
    command(actOnAlert, allow.nurses, act),
    ...pushRoutes,
  ],
  facts: { 'help-call': helpCallRule },
  onRecord: followRecord,
  onStayChange: followStay,
  sweeps: [escalateUnanswered, alertOverdueRounds, deliverPushes],
};
