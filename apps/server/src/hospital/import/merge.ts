import { currentRecords } from '@bedside/clinical/records';
import type { Context } from '../../context.ts';
import { auditAs } from '../../features/audit/audit.ts';
import { dischargePatient, generateBandCode, updatePatient } from '../../features/patients/stays.ts';
import { recordsInCharts } from '../../features/records/queries.ts';
import type { Hospital } from '../client/connect.ts';
import type { Stored } from '../client/fhir-client.ts';
import { referencedId } from '../points-at.ts';
import { readDemographics } from './demographics.ts';
import { carriedAllergies, carryAllergies, lockKnown } from './known-patients.ts';
import { wasMergedInto } from './searches.ts';

/** The hospital's ids that now mean this person. We may meet the survivor before we hear of the merge. */
export async function formerIdsOf(
  hospital: Hospital,
  { id, link = [] }: Stored<'Patient'>,
  encounterId: string | undefined,
): Promise<string[]> {
  const replaced = link.flatMap(
    ({ type, other }) => (type === 'replaces' && referencedId('Patient', other)) || [],
  );
  const { externalId: holder } =
    (await hospital.services.db
      .selectFrom('stays')
      .innerJoin('patients', 'patients.id', 'patientId')
      .select('patients.externalId')
      .where('stays.externalId', '=', encounterId ?? null)
      .where('dischargedAt', 'is', null)
      .where('facilityId', '=', hospital.facilityId)
      .where('patients.externalId', '<>', id)
      .executeTakeFirst()) ?? {};
  return holder && (await wasMergedInto(hospital, holder, id)) ? [holder, ...replaced] : replaced;
}

/** The chart that is in use goes on under the survivor's id, with its records and its nurse. */
export async function mergePatient(
  ctx: Context,
  { facilityId, settings }: Hospital,
  fromId: string,
  survivor: Stored<'Patient'>,
): Promise<void> {
  const from = await lockKnown(ctx, facilityId, fromId);
  if (!from || fromId === survivor.id) return;
  const earlier = ctx.db.selectFrom('patientMerges').select('survivorId').where('mergedId', '=', from.id);
  if (await earlier.executeTakeFirst()) return;

  const into = await lockKnown(ctx, facilityId, survivor.id);
  const keepsOwnChart = !into || (from.dischargedAt === null && into.dischargedAt !== null);
  const [kept, closed] = keepsOwnChart ? [from, into] : [into, from];
  if (closed) {
    const added = currentRecords(await recordsInCharts(ctx, [closed], 'allergy'), 'allergy');
    await carryAllergies(ctx, kept, [
      ...added.map(({ body }) => body),
      ...(await carriedAllergies(ctx, closed)),
    ]);
    // The kept chart may be about to take this one's id and band code, and each must stay unique.
    if (keepsOwnChart) await updatePatient(ctx, kept, { externalId: null });
    await dischargePatient(
      ctx,
      await updatePatient(ctx, closed, { externalId: fromId, wristbandCode: generateBandCode() }),
    );
    await ctx.db.deleteFrom('patientMerges').where('mergedId', 'in', [kept.id, closed.id]).execute();
    await ctx.db.insertInto('patientMerges').values({ mergedId: closed.id, survivorId: kept.id }).execute();
  }
  await updatePatient(ctx, kept, {
    ...readDemographics(survivor, settings.mrnSystem),
    externalId: survivor.id,
  });
  await auditAs(
    ctx,
    { facilityId, userId: null },
    {
      action: 'merge-patient',
      patientId: kept.id,
      unitId: kept.unitId,
      detail: { closedPatientId: closed?.id },
    },
  );
}
