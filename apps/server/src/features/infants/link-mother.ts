import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { hintCareTeam, hintChart } from '../../feed/audiences.ts';
import { recheckVitals } from '../alerts/recheck-vitals.ts';
import { auditAs, type AuditEntry } from '../audit/audit.ts';
import { loadPatient, selectPatients } from '../patients/queries.ts';
import { updatePatient } from '../patients/stays.ts';

export async function link(
  ctx: Context,
  actor: { facilityId: Id; userId: Id | null },
  { infant, mother }: { infant: Patient; mother: Patient },
  { outcome, detail }: Pick<AuditEntry, 'outcome' | 'detail'> = {},
): Promise<void> {
  const former = infant.motherId === null ? [] : [await loadPatient(ctx, infant.motherId)];
  const made = { linkedBy: actor.userId, linkedAt: ctx.now };
  await ctx.db
    .insertInto('motherLinks')
    .values({ infantId: infant.id, motherId: mother.id, ...made })
    .onConflict((conflict) => conflict.columns(['infantId', 'motherId']).doUpdateSet(made))
    .execute();
  await updatePatient(ctx, infant, { motherId: mother.id });
  await auditAs(ctx, actor, {
    action: 'link-mother',
    outcome,
    patientId: infant.id,
    unitId: infant.unitId,
    detail: { ...detail, motherId: mother.id, formerMotherId: infant.motherId },
  });
  for (const woman of [mother, ...former]) {
    await recheckVitals(ctx, actor.facilityId, woman);
    hintCareTeam(ctx, woman, WORKING_SET);
    hintChart(ctx, woman);
  }
}

/** Follows the hospital's link. False while the mother has never been a patient here, so try again later. */
export async function linkHospitalMother(
  ctx: Context,
  facilityId: Id,
  infant: Patient,
  motherExternalId: string,
): Promise<boolean> {
  const mother = await selectPatients(ctx)
    .where('patients.facilityId', '=', facilityId)
    .where('patients.externalId', '=', motherExternalId)
    .executeTakeFirst();
  if (mother && mother.id !== infant.motherId)
    await link(ctx, { facilityId, userId: null }, { infant, mother });
  return mother !== undefined;
}
