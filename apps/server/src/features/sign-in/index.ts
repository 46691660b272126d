import { isLicensed } from '@bedside/clinical/facility';
import { findFacility, signOut, uploadSignOut } from '@bedside/contract/sign-in';
import { signedOut } from '../../access/authenticate.ts';
import { allow, evenUnlicensed } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, publicQuery } from '../../http/route.ts';
import { audit } from '../audit/audit.ts';
import { facilityWithCode } from '../facility/queries.ts';
import { endSession } from './sessions.ts';

async function handleSignOut(ctx: CallerContext): Promise<void> {
  // An upload grant outlives its session, and must not overwrite `lost-phone`.
  if (ctx.caller.standing !== 'signed-in') throw signedOut();
  await endSession(ctx, ctx.caller.sessionId, 'signed-out');
  await audit(ctx, { action: 'sign-out' });
}

export const signIn: ServerFeature = {
  routes: [
    publicQuery(findFacility, async (ctx, { code }) => {
      const facility = await facilityWithCode(ctx, code);
      return { code: facility.code, name: facility.name, isLicensed: isLicensed(facility, ctx.now) };
    }),
    command(signOut, evenUnlicensed(allow.staff), handleSignOut),
    command(uploadSignOut, 'uploader', handleSignOut),
  ],
  facts: {
    unlock: {
      needs: 'nothing',
      evenFromAdministrators: true,
      audit: ({ body }) => (body.isOwnBadge ? {} : { outcome: 'mismatch' }),
    },
  },
};
