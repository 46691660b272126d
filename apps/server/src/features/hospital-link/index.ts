import {
  addPatientByBand,
  declareDowntime,
  endDowntime,
  getLinkKeys,
  getLinkStatus,
  getUnitLinks,
  removeLink,
  retryLinkFailure,
  saveLink,
  testLink,
} from '@bedside/contract/hospital-link';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { connect } from '../../hospital/client/connect.ts';
import { pollHospitals } from '../../hospital/import/poll.ts';
import { readDuePatients } from '../../hospital/import/read-patient.ts';
import { relayRecords } from '../../hospital/relay/relay.ts';
import { command, publicQuery, query } from '../../http/route.ts';
import { audit } from '../audit/audit.ts';
import { addByBand } from './add-by-band.ts';
import { beginDowntime, finishDowntime, unitLinks } from './downtime.ts';
import { findLink, removeLinkSettings, saveLinkSettings } from './settings.ts';
import { linkStatus, retryFailure } from './status.ts';
import { whilePhoneWaits } from './while-phone-waits.ts';

export const hospitalLink: ServerFeature = {
  sweeps: [pollHospitals, readDuePatients, relayRecords],
  routes: [
    query(getLinkStatus, allow.administrators, async (ctx) => ({ link: await linkStatus(ctx) })),

    command(saveLink, allow.administrators, async (ctx, form) => {
      await saveLinkSettings(ctx, ctx.caller.facility.id, form);
      const { clientSecret, ...settings } = form;
      await audit(ctx, {
        action: 'save-hospital-link',
        detail: { ...settings, hasNewSecret: clientSecret !== '' },
      });
    }),

    command(removeLink, allow.administrators, async (ctx, { version }) => {
      await removeLinkSettings(ctx, ctx.caller.facility.id, version);
      await audit(ctx, { action: 'remove-hospital-link' });
    }),

    query(testLink, allow.administrators, async (ctx) => {
      await audit(ctx, { action: 'test-hospital-link' });
      await whilePhoneWaits(connect(ctx.services, ctx.caller.facility.id, 0));
    }),

    command(retryLinkFailure, allow.administrators, retryFailure),

    publicQuery(getLinkKeys, async (ctx, { facilityId }) => {
      const key = (await findLink(ctx, facilityId))?.publicKey;
      return { keys: key ? [key] : [] };
    }),

    query(getUnitLinks, allow.nurses, async (ctx) => ({ units: await unitLinks(ctx, ctx.caller.unitIds) })),

    query(addPatientByBand, allow.nurses, (ctx, input) => whilePhoneWaits(addByBand(ctx, input))),

    command(declareDowntime, allow.chargeNurses, beginDowntime),

    command(endDowntime, allow.chargeNurses, (ctx, { unitId }) => finishDowntime(ctx, unitId)),
  ],
};
