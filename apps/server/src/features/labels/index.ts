import { printLabels } from '@bedside/contract/labels';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { loadPatient } from '../patients/queries.ts';
import { sendToPrinter } from './printer.ts';
import { toZpl } from './zpl.ts';

export const labels: ServerFeature = {
  routes: [
    query(printLabels, allow.nurses, async (ctx, { patientId, labels: wanted }) => {
      const { unitId, wristbandCode, name, mrn } = await loadPatient(ctx, patientId);
      const bands = wanted.filter(({ kind }) => kind === 'wristband');
      if (bands.some((band) => band.code !== wristbandCode || band.name !== name || band.mrn !== mrn)) {
        throw new Problem(
          'conflict',
          "This wristband no longer matches the patient's record. Open it again.",
        );
      }
      const { printerAddress } = await ctx.db
        .selectFrom('units')
        .select('printerAddress')
        .where('id', '=', unitId)
        .executeTakeFirstOrThrow();
      if (!printerAddress) {
        throw new Problem('upstream', 'This unit has no label printer. An administrator can add one.');
      }
      await sendToPrinter(printerAddress, wanted.map(toZpl).join(''));
      await audit(ctx, {
        action: 'print-labels',
        patientId,
        unitId,
        detail: { kinds: wanted.map(({ kind }) => kind) },
      });
    }),
  ],
};
