import {
  afterCorrection,
  concernAfterCorrection,
  concernsFrom,
  flagConcerns,
  helpConcern,
} from '@bedside/clinical/alerts';
import { evaluateVitals, limitsFor } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import { type ChartRecord, isKind, refused } from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import type { FactRule } from '../../feature.ts';
import { recordsInCharts } from '../records/queries.ts';
import { applyTransition } from './apply.ts';
import { lockUnresolved } from './queries.ts';
import { raiseAlert, raisePatientAlerts } from './raise.ts';
import { followRounds } from './rounds.ts';

export const helpCallRule: FactRule<'help-call'> = {
  needs: 'nothing',
  judge: ({ caller }, { body }, patient) =>
    patient || caller.unitIds.some((id) => id === body.unitId)
      ? {}
      : refused('no-unit', 'A call for help must name a patient or one of your units.'),
  stored: async (ctx, record, patient) => {
    const unitId = patient?.unitId ?? record.body.unitId;
    if (unitId)
      await raiseAlert(ctx, { patientId: record.patientId, unitId }, helpConcern(record), ctx.caller);
  },
};

async function followVitals(ctx: CallerContext, set: ChartRecord<'vitals'>, patient: Patient): Promise<void> {
  const { caller, now } = ctx;
  const { zone } = caller.facility;
  const prescribed = await recordsInCharts(ctx, [patient], 'prescribed-limits');
  const limits = limitsFor({ patient, records: prescribed }, set.occurredAt, zone);
  // Most sets are normal, and need no look at the others.
  if (!set.correction && evaluateVitals(set.body, limits).length === 0) return;

  // A set that waited days in a phone's queue is too old to come with the chart.
  const others = (await recordsInCharts(ctx, [patient], 'vitals')).filter(({ id }) => id !== set.id);
  const chart = { patient, records: [...prescribed, ...others, set] };
  if (set.correction) {
    const resting = await lockUnresolved(ctx, patient.id).where('recordId', '=', set.correction.of).execute();
    for (const alert of resting) {
      const concern = concernAfterCorrection(alert.type, set, chart, zone);
      await applyTransition(ctx, alert, afterCorrection(alert, concern, now), caller);
    }
  }
  await raisePatientAlerts(ctx, patient, concernsFrom(set, chart, zone), caller);
}

/** Limits that are withdrawn or corrected can leave the latest readings out of range. */
async function followLimits(
  ctx: CallerContext,
  limits: ChartRecord<'prescribed-limits'>,
  patient: Patient,
): Promise<void> {
  const records = await recordsInCharts(ctx, [patient], 'vitals', 'prescribed-limits');
  const concerns = concernsFrom(limits, { patient, records }, ctx.caller.facility.zone);
  await raisePatientAlerts(ctx, patient, concerns, ctx.caller);
}

export async function followRecord(
  ctx: CallerContext,
  record: ChartRecord,
  patient: Patient | null,
): Promise<void> {
  if (patient && isKind(record, 'vitals')) await followVitals(ctx, record, patient);
  if (patient && isKind(record, 'prescribed-limits')) await followLimits(ctx, record, patient);
  if (patient && isKind(record, 'rounding', 'whereabouts')) await followRounds(ctx, patient, ctx.caller);
  const unitId = patient?.unitId ?? ctx.caller.unitIds[0];
  if (!unitId) return;
  for (const concern of flagConcerns(record)) {
    await raiseAlert(ctx, { patientId: record.patientId, unitId }, concern, ctx.caller);
  }
}
