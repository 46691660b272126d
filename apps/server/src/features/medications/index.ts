import { claimDose, releaseDose } from '@bedside/contract/medications';
import { allow } from '../../access/policy.ts';
import { transact } from '../../context.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { loadChart } from '../patients/charts.ts';
import { loadPatient } from '../patients/queries.ts';
import { claim, release } from './claims.ts';
import { medicationRules } from './rules.ts';
import { loadSections } from './sections.ts';

export const medications: ServerFeature = {
  facts: medicationRules,
  chartSections: loadSections,
  routes: [
    query(claimDose, allow.nurses, async (ctx, { patientId, ...dose }) => {
      const { services, caller } = ctx;
      const patient = await loadPatient(ctx, patientId);
      await transact(services, (inside) => claim({ ...inside, caller }, patient, dose));
      // Stamped after the commit, so that on the phone no chart read before the claim can replace this one.
      return loadChart({ ...ctx, now: services.clock.now() }, patient);
    }),

    command(releaseDose, allow.nurses, async (ctx, { patientId, ...dose }) =>
      release(ctx, await loadPatient(ctx, patientId), dose),
    ),
  ],
};
