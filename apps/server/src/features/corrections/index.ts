import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { type Fact, type Judgement, refused } from '@bedside/clinical/records';
import { getRecordVersions } from '@bedside/contract/corrections';
import { allow } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { ServerFeature } from '../../feature.ts';
import { query } from '../../http/route.ts';
import { Problem } from '../../problem.ts';
import { selectRecords } from '../records/queries.ts';

const NOT_IN_CHART = "That record is not in this patient's chart.";

/** Empty for another patient's record, and for one that no chart shows, such as a message. */
const selectChartedVersions = prepareQuery(
  (db, { patientId, recordId }: Placeholders<{ patientId: Id; recordId: Id }>) => {
    const original = db
      .selectFrom('records')
      .select('originalId')
      .where('id', '=', recordId)
      .where('patientId', '=', patientId)
      .where('inChartUntil', 'is not', null);
    return selectRecords({ db }).where('originalId', '=', original).orderBy('records.version');
  },
);

async function judgeAddendum(
  ctx: CallerContext,
  { body }: Fact<'addendum'>,
  patient: Patient,
): Promise<Judgement> {
  if (ctx.caller.role !== 'charge') return refused('not-permitted', 'Only a charge nurse adds an addendum.');
  const versions = await selectChartedVersions(ctx, { patientId: patient.id, recordId: body.recordId });
  return versions.length > 0 ? {} : refused('unknown-record', NOT_IN_CHART);
}

export const corrections: ServerFeature = {
  routes: [
    query(getRecordVersions, allow.nurses, async (ctx, recordKey) => {
      const versions = await selectChartedVersions(ctx, recordKey);
      if (versions.length === 0) throw new Problem('not-found', NOT_IN_CHART);
      return { versions };
    }),
  ],
  facts: {
    addendum: {
      needs: 'patient',
      judge: judgeAddendum,
      judgeCorrection: judgeAddendum,
      // However old a record is, it is never shown without its addenda.
      inChart: () => 'always',
      audit: ({ body }) => ({ detail: { about: body.recordId } }),
    },
  },
};
