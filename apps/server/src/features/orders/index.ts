import {
  completeOrder,
  enterOrder,
  forgetOrderSpelling,
  getOrderReviews,
  getOrderSpellings,
  ORDER_REVIEWS,
  reopenOrderReview,
  stopOrder,
} from '@bedside/contract/orders';
import { allow, visibleScope } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { complete, enter, reopen, stop } from './entry.ts';
import { ordersAwaitingReview } from './queries.ts';
import { forgetSpelling, loadSpellings } from './spellings.ts';
import { endOrders } from './store.ts';

export const orders: ServerFeature = {
  routes: [
    query(getOrderReviews, allow.chargeNurses, async (ctx) => ({
      orders: await ordersAwaitingReview(ctx, await visibleScope(ctx)),
    })),
    query(getOrderSpellings, allow.chargeNurses, async (ctx) => ({
      spellings: await loadSpellings(ctx, ctx.caller.facility.id),
    })),
    command(completeOrder, allow.chargeNurses, complete),
    command(reopenOrderReview, allow.chargeNurses, reopen),
    command(enterOrder, allow.chargeNurses, enter),
    command(stopOrder, allow.chargeNurses, stop),
    command(forgetOrderSpelling, allow.chargeNurses, forgetSpelling),
  ],
  onStayChange: async (ctx, { change, patient, fromUnitId }) => {
    if (change === 'discharged') await endOrders(ctx, patient, () => true);
    if (change === 'transferred')
      for (const id of [fromUnitId, patient.unitId]) ctx.hint(`unit:${id}`, ORDER_REVIEWS);
  },
};
