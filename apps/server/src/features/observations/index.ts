import { judgeVitals, limitsUnder, measures, unworkableLimits } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import { combineJudgements, type Fact, type Judgement, refused } from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import type { ServerFeature } from '../../feature.ts';
import { versionsOf } from '../records/queries.ts';

function judgeSet(
  { caller }: CallerContext,
  { body, occurredAt }: Fact<'vitals'>,
  patient: Patient,
): Judgement {
  // Entry ranges depend on age alone, so the prescribed limits need not be read.
  return judgeVitals(body, limitsUnder(null, patient, occurredAt, caller.facility.zone));
}

async function judgeProcedure(
  ctx: CallerContext,
  { body }: Fact<'procedure'>,
  patient: Patient,
): Promise<Judgement> {
  if (body.action !== 'removed') return {};
  const versions = await versionsOf(ctx, body.placementId);
  const placement = versions.find(({ id }) => id === body.placementId);
  const isPlacement = placement?.kind === 'procedure' && placement.body.action === 'placed';
  return isPlacement && placement.patientId === patient.id
    ? {}
    : refused('unknown-line', "The line that this removes is not in the patient's chart.");
}

function judgeLimits(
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

const correctable = { needs: 'patient', judgeCorrection: (): Judgement => ({}) } as const;
const observation = { ...correctable, goesToHospital: (): boolean => true };

export const observations: ServerFeature = {
  facts: {
    vitals: {
      ...observation,
      judge: judgeSet,
      judgeCorrection: judgeSet,
      // Doses by weight need the latest weight, however old it is.
      inChart: ({ body }) => (body.weight === undefined ? 'while-recent' : 'for-the-stay'),
    },
    intake: observation,
    output: observation,
    rounding: observation,
    assessment: observation,
    procedure: {
      ...observation,
      judge: judgeProcedure,
      judgeCorrection: judgeProcedure,
      inChart: ({ body }) => (body.action === 'performed' ? 'while-recent' : 'for-the-stay'),
    },
    'prescribed-limits': {
      needs: 'patient',
      judge: judgeLimits,
      judgeCorrection: judgeLimits,
      inChart: () => 'for-the-stay',
    },
    whereabouts: { ...correctable, inChart: () => 'for-the-stay' },
  },
};
