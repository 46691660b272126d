import { getStaff } from '@bedside/contract/staff';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';
import { listStaff } from './queries.ts';

export const staff: ServerFeature = {
  routes: [
    query(getStaff, allow.staff, async (ctx) => ({ staff: await listStaff(ctx, ctx.caller.facility.id) })),
  ],
};
