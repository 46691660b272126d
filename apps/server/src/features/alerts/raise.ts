import { afterConcern, type Alert, type AlertEvent, type Concern, opening } from '@bedside/clinical/alerts';
import type { Patient } from '@bedside/clinical/patients';
import type { Context } from '../../context.ts';
import { lockPatient } from '../patients/queries.ts';
import { applyTransition } from './apply.ts';
import { lockUnresolved } from './queries.ts';

/** Opens an alert, or joins the unresolved one of the same patient and type. Call it in a transaction. */
export async function raiseAlert(
  ctx: Context,
  { patientId, unitId }: Pick<Alert, 'patientId' | 'unitId'>,
  concern: Concern,
  actor: AlertEvent['by'] = null,
): Promise<Alert> {
  const subjectId = patientId ?? concern.calledBy ?? unitId;
  await lockPatient(ctx, subjectId);
  const unresolved = lockUnresolved(ctx, subjectId).where('type', '=', concern.type);
  const earlier = await unresolved.executeTakeFirst();
  if (earlier) {
    const isSameConcern =
      earlier.recordId === concern.recordId &&
      earlier.words === concern.words &&
      earlier.priority === concern.priority;
    if (isSameConcern) return earlier;
    return applyTransition(ctx, earlier, afterConcern(earlier, concern, unitId, ctx.now), actor);
  }

  const { type, priority, severity, words, recordId, observedAt, reach, calledBy } = concern;
  const content = { type, priority, severity, words, recordId, observedAt, reach, calledBy };
  const facilityId = ctx.db.selectFrom('units').select('facilityId').where('id', '=', unitId);
  await ctx.db
    .insertInto('alerts')
    .values({ ...content, facilityId, unitId, patientId, subjectId, createdAt: ctx.now })
    .execute();
  return applyTransition(ctx, await unresolved.executeTakeFirstOrThrow(), opening(concern, ctx.now), actor);
}

export async function raisePatientAlerts(
  ctx: Context,
  { id: patientId, unitId }: Patient,
  concerns: Concern[],
  actor: AlertEvent['by'] = null,
): Promise<void> {
  for (const concern of concerns) await raiseAlert(ctx, { patientId, unitId }, concern, actor);
}
