import { getHistory, retryDelivery, submitFact } from '@bedside/contract/records';
import { allow } from '../../access/policy.ts';
import { transact } from '../../context.ts';
import type { ServerFeature } from '../../feature.ts';
import { hintChart } from '../../feed/audiences.ts';
import { command, query } from '../../http/route.ts';
import { AuditedProblem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadPatient } from '../patients/queries.ts';
import { acceptFact } from './accept.ts';
import { pageOfHistory } from './queries.ts';

export const records: ServerFeature = {
  routes: [
    query(submitFact, 'uploader', async ({ services, caller }, { fact }) => {
      const result = await transact(services, (ctx) => acceptFact({ ...ctx, caller }, fact));
      // Thrown after the commit, which holds the fact and audits its refusal.
      if ('refusals' in result)
        throw new AuditedProblem('refused', result.refusals.map(({ message }) => message).join(' '));
      return result;
    }),

    query(getHistory, allow.nurses, pageOfHistory),

    command(retryDelivery, allow.nurses, async (ctx, { patientId, recordId }) => {
      const own = ctx.db
        .selectFrom('records')
        .select('id')
        .where('id', '=', recordId)
        .where('patientId', '=', patientId);
      await ctx.db
        .updateTable('deliveries')
        .set({ syncState: 'pending', cause: null, nextAttemptAt: ctx.now })
        .where('recordId', '=', own)
        .where('syncState', '=', 'failed')
        .execute();
      const patient = await loadPatient(ctx, patientId);
      await audit(ctx, { action: 'retry-delivery', patientId, unitId: patient.unitId, recordId });
      hintChart(ctx, patient);
    }),
  ],
};
