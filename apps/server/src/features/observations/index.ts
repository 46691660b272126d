import { judgeAssessment } from '@bedside/clinical/observations';
import type { Patient } from '@bedside/clinical/patients';
import type { Fact, FactKind, Judgement } from '@bedside/clinical/records';
import type { CallerContext } from '../../context.ts';
import type { FactRule, ServerFeature } from '../../feature.ts';
import { judgeLimits, judgeProcedure, judgeSet } from './judge.ts';

type Judge<Kind extends FactKind> = (
  ctx: CallerContext,
  fact: Fact<Kind>,
  patient: Patient,
) => Judgement | Promise<Judgement>;

/** A new version meets the same rules as a first one, but a record can always be withdrawn. */
function correctable<Kind extends FactKind>(judge: Judge<Kind> = () => ({})): FactRule<Kind> {
  return {
    needs: 'patient',
    judge,
    judgeCorrection: (ctx, fact, patient) =>
      fact.correction?.enteredInError ? {} : judge(ctx, fact, patient),
  };
}

function observation<Kind extends FactKind>(judge?: Judge<Kind>): FactRule<Kind> {
  return { ...correctable(judge), goesToHospital: () => true };
}

export const observations: ServerFeature = {
  facts: {
    vitals: {
      ...observation(judgeSet),
      // Doses by weight need the latest weight, however old it is.
      inChart: ({ body }) => (body.weight === undefined ? 'while-recent' : 'for-the-stay'),
    },
    intake: observation(),
    output: observation(),
    rounding: observation(),
    assessment: observation<'assessment'>((_ctx, { body }) => judgeAssessment(body)),
    procedure: {
      ...observation(judgeProcedure),
      inChart: ({ body }) => (body.action === 'performed' ? 'while-recent' : 'for-the-stay'),
    },
    'prescribed-limits': { ...correctable(judgeLimits), inChart: () => 'for-the-stay' },
    whereabouts: { ...correctable<'whereabouts'>(), inChart: () => 'for-the-stay' },
  },
};
