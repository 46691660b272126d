import { writeDecimal } from '@bedside/clinical/amounts';
import {
  type Assessment,
  assessmentForms,
  intakeRouteNames,
  limitedMeasureSchema,
  measures,
  notableAnswers,
  outputRouteNames,
  type PrescribedLimits,
  roundAnswer,
  roundTopics,
  writeProcedure,
  writeResult,
  writeVitals,
} from '@bedside/clinical/observations';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import type { AppFeature } from '../../shell/feature';
import type { Destination } from '../../shell/routes';
import { type CareFormName, documentCare } from './destinations';
import { writeRange } from './limits/wording';
import { t } from './strings';

interface Description {
  title: string;
  detail?: string;
}

function listed(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function correctIn(form: CareFormName): (record: ChartRecord, chart: Chart) => Destination {
  return ({ id }, chart) => documentCare(chart, form, { corrects: id });
}

function describeFluid({ kind, body }: ChartRecord<'intake' | 'output'>): Description {
  return {
    title: t('fluidRecord', { direction: t(kind), volume: writeDecimal(body.volumeMl) }),
    detail: listed(
      kind === 'intake' ? intakeRouteNames[body.route] : outputRouteNames[body.route],
      body.note,
    ),
  };
}

function describeAssessment(body: Assessment): Description {
  if (body.form === 'note') return { title: t('assessmentNote'), detail: body.note };
  const answers = notableAnswers(body).map(({ question, words }) => `${question.label}: ${words}`);
  return {
    title: `${assessmentForms[body.form].title}: ${writeResult(body)}`,
    detail: listed(...answers, body.note),
  };
}

function describeLimits({ limits, spo2Scale, prescriber }: PrescribedLimits): Description {
  const ranges = limitedMeasureSchema.options.map((measure) => {
    const ends = limits[measure];
    return ends && `${measures[measure].name} ${writeRange([ends.low ?? 0, ends.high ?? Infinity])}`;
  });
  const prescribed = listed(...ranges, spo2Scale === 2 && t('onScale2')) || t('usualLimits');
  return { title: t('prescribedLimits'), detail: listed(prescribed, t('prescribedBy', { prescriber })) };
}

export const recordViews: AppFeature['records'] = {
  vitals: {
    describe: ({ body }) => ({
      title: t('vitals'),
      detail: listed(...writeVitals(body), body.confirmedReal && t('confirmedReal')),
    }),
    correct: correctIn('vitals'),
  },
  intake: { describe: describeFluid, correct: correctIn('fluids') },
  output: { describe: describeFluid, correct: correctIn('fluids') },
  rounding: {
    describe: ({ body }) => ({
      title: t('round'),
      detail: listed(...roundTopics.map((topic) => roundAnswer(body, topic)), body.note),
    }),
    correct: correctIn('rounding'),
  },
  assessment: {
    describe: ({ body }) => describeAssessment(body),
    correct: ({ id, body }, chart) => documentCare(chart, body.form, { corrects: id }),
  },
  procedure: {
    describe: ({ body }) => ({
      title: writeProcedure(body),
      detail: listed(body.action !== 'performed' && body.site, body.note),
    }),
    correct: ({ id, body }, chart) =>
      documentCare(chart, body.action, {
        corrects: id,
        placementId: body.action === 'removed' ? body.placementId : undefined,
      }),
  },
  'prescribed-limits': { describe: ({ body }) => describeLimits(body), correct: correctIn('limits') },
  whereabouts: {
    describe: ({ body }) => ({
      title: body.state === 'back' ? t('backOnUnit') : t('offUnitAt', { place: body.place }),
    }),
    correct: 'in-error-only',
  },
};
