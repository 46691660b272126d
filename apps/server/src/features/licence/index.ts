import { submitLicence } from '@bedside/contract/licence';
import { allow, evenUnlicensed } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command } from '../../http/route.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { activateLicence } from './activate.ts';
import { expireLicences } from './expire.ts';
import { verifyLicence } from './keys.ts';

export const licence: ServerFeature = {
  routes: [
    command(submitLicence, evenUnlicensed(allow.administrators), async (ctx, { licenceKey }) => {
      const { licencePublicKey } = ctx.services;
      if (!licencePublicKey) {
        throw new Problem(
          'invalid',
          'The server cannot check a licence until its LICENCE_PUBLIC_KEY is set.',
        );
      }
      const verified = await verifyLicence(licenceKey, licencePublicKey);
      await activateLicence(ctx, ctx.caller.facility.id, verified);
      await audit(ctx, { action: 'activate-licence', detail: { expires: verified.expires } });
      return { licenseExpires: verified.expires };
    }),
  ],
  sweeps: [expireLicences],
};
