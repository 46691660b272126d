import { type AlertEvent, resolution, ROUNDING, roundingConcern } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import { nextRound } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import { addMinutes } from '@bedside/clinical/time';
import { type Context, type Services, transact } from '../../context.ts';
import { loadPatient, lockPatient } from '../patients/queries.ts';
import { recordsInCharts } from '../records/queries.ts';
import { applyTransition } from './apply.ts';
import { lockUnresolved } from './queries.ts';
import { raiseAlert } from './raise.ts';

const whyResolved = {
  due: 'The patient was seen',
  'off-unit': 'The patient is off the unit',
  discharged: 'The patient was discharged',
};

/** Moves the patient's rounding deadline to match their chart, and ends an alert that no longer holds. */
export async function followRounds(ctx: Context, patient: Patient, actor: AlertEvent['by']): Promise<void> {
  const records = await recordsInCharts(ctx, [patient], 'rounding', 'whereabouts');
  const next = nextRound({ patient, records });
  if (next.state === 'due') {
    const deadline = { dueAt: next.dueAt, alertAt: next.alertAt };
    await ctx.db
      .insertInto('roundDeadlines')
      .values({ patientId: patient.id, ...deadline })
      .onConflict((conflict) => conflict.column('patientId').doUpdateSet(deadline))
      .execute();
    if (next.alertAt <= ctx.now) return;
  } else {
    await ctx.db.deleteFrom('roundDeadlines').where('patientId', '=', patient.id).execute();
  }
  const alert = await lockUnresolved(ctx, patient.id).where('type', '=', ROUNDING).executeTakeFirst();
  if (alert) await applyTransition(ctx, alert, resolution(whyResolved[next.state]), actor);
}

async function alertIfStillOverdue(ctx: Context, patientId: Id): Promise<void> {
  await lockPatient(ctx, patientId);
  // The deadline comes round again, in case someone resolves the alert without seeing the patient.
  const overdue = await ctx.db
    .updateTable('roundDeadlines')
    .set({ alertAt: addMinutes(ctx.now, policy.rounding.everyMinutes) })
    .where('patientId', '=', patientId)
    .where('alertAt', '<=', ctx.now)
    .returning('dueAt')
    .executeTakeFirst();
  if (!overdue) return;
  const { unitId } = await loadPatient(ctx, patientId);
  await raiseAlert(ctx, { patientId, unitId }, roundingConcern(overdue.dueAt));
}

export async function alertOverdueRounds(services: Services): Promise<void> {
  const overdue = await services.db
    .selectFrom('roundDeadlines')
    .select('patientId')
    .where('alertAt', '<=', services.clock.now())
    .execute();
  for (const { patientId } of overdue) {
    if (services.stopping.aborted) return;
    await transact(services, (ctx) => alertIfStillOverdue(ctx, patientId)).catch((err: unknown) =>
      services.log.error({ err }, 'rounding alert failed'),
    );
  }
}
