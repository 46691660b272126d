import { getChart, getWorkingSet } from '@bedside/contract/patients';
import { allow, evenUnlicensed } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';
import { loadChart, loadWorkingSet } from './charts.ts';
import { loadPatient } from './queries.ts';

export const patients: ServerFeature = {
  routes: [
    query(getWorkingSet, evenUnlicensed(allow.staff), loadWorkingSet),
    query(getChart, allow.nurses, async (ctx, { patientId }) =>
      loadChart(ctx, await loadPatient(ctx, patientId)),
    ),
  ],
  facts: {
    allergy: { needs: 'patient', inChart: () => 'always', judgeCorrection: () => ({}) },
    'chart-view': { needs: 'patient' },
    'chart-print': { needs: 'patient' },
    identification: { needs: 'band' },
    mismatch: {
      needs: 'nothing',
      audit: ({ body }) => ({
        action: `${body.check}-check`,
        outcome: 'mismatch',
        detail: { cause: body.cause },
      }),
    },
  },
};
