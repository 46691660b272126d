import { isLicensed } from '@bedside/clinical/facility';
import { findFacility, signOut } from '@bedside/contract/sign-in';
import { allow, evenUnlicensed } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, publicQuery } from '../../http/route.ts';
import { audit } from '../audit/audit.ts';
import { facilityWithCode } from '../facility/queries.ts';
import { endSession } from './sessions.ts';

export const signIn: ServerFeature = {
  routes: [
    publicQuery(findFacility, async (ctx, { code }) => {
      const facility = await facilityWithCode(ctx, code);
      return { code: facility.code, name: facility.name, isLicensed: isLicensed(facility, ctx.now) };
    }),
    command(signOut, evenUnlicensed(allow.staff), async (ctx) => {
      await endSession(ctx, ctx.caller.sessionId, 'signed-out');
      await audit(ctx, { action: 'sign-out' });
    }),
  ],
  facts: {
    unlock: {
      needs: 'nothing',
      evenFromAdministrators: true,
      inChart: () => 'never',
      audit: ({ body }) => (body.isOwnBadge ? {} : { outcome: 'mismatch' }),
    },
  },
};
