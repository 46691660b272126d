import { judgeVitals, limitsUnder, lineOf, measures, unworkableLimits } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import { combineJudgements, type Fact, flagged, type Judgement, refused } from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import { versionsOf } from '../records/queries.ts';

export function judgeSet(
  { caller }: CallerContext,
  { body, occurredAt }: Fact<'vitals'>,
  patient: Patient,
): Judgement {
  // Entry ranges depend on age alone, so the prescribed limits need not be read.
  return judgeVitals(body, limitsUnder(null, patient, occurredAt, caller.facility.zone));
}

export async function judgeProcedure(
  ctx: CallerContext,
  { body, occurredAt }: Fact<'procedure'>,
  patient: Patient,
): Promise<Judgement> {
  if (body.action !== 'removed') return {};
  const versions = await versionsOf(ctx, body.placementId);
  const line = versions[0]?.patientId === patient.id && lineOf(body.placementId, versions, occurredAt);
  if (!line) return refused('unknown-line', "The line that this removes is not in the patient's chart.");
  // The form prevents this, unless the placement's time was corrected on another phone meanwhile.
  return occurredAt < line.placedAt
    ? flagged('before-placement', 'A line was removed before its time of placement.')
    : {};
}

export function judgeLimits(
  { caller }: CallerContext,
  { body, occurredAt }: Fact<'prescribed-limits'>,
  patient: Patient,
): Judgement {
  if (caller.role !== 'charge')
    return refused('not-permitted', 'Only a charge nurse records prescribed limits.');
  const unworkable = unworkableLimits(limitsUnder(body, patient, occurredAt, caller.facility.zone));
  return combineJudgements(
    ...unworkable.map((measure) =>
      refused('unworkable-limits', `${measures[measure].name}: no reading could meet these limits.`),
    ),
  );
}
