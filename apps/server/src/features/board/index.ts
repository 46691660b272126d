import {
  checkIn,
  getReviews,
  getStaffing,
  getUnitCharts,
  reviewFlaggedRecord,
  reviewHeldFact,
} from '@bedside/contract/board';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { loadCharts } from '../patients/charts.ts';
import { listAdmitted } from '../patients/queries.ts';
import { markReviewed, settleHeldFact } from './review.ts';
import { noteCheckIn, staffingOf } from './staffing.ts';
import { listReviews } from './waiting.ts';

export const board: ServerFeature = {
  routes: [
    query(getUnitCharts, allow.chargeNurses, async (ctx, { unitId }) => ({
      charts: await loadCharts(ctx, await listAdmitted(ctx, { unitIds: [unitId] })),
    })),
    query(getStaffing, allow.chargeNurses, async (ctx) => ({
      units: await Promise.all(ctx.caller.unitIds.map((unitId) => staffingOf(ctx, unitId))),
    })),
    query(checkIn, allow.nurses, noteCheckIn),
    query(getReviews, allow.chargeNurses, listReviews),
    command(reviewFlaggedRecord, allow.chargeNurses, markReviewed),
    command(reviewHeldFact, allow.chargeNurses, settleHeldFact),
  ],
  onRecord: async ({ db }, { id, flags }) => {
    if (flags.length > 0) await db.insertInto('flagReviews').values({ recordId: id }).execute();
  },
};
