import {
  answersOf,
  type Assessment,
  type AssessmentFormId,
  assessmentForms,
  intakeRouteNames,
  outputRouteNames,
  roundAnswer,
  roundQuestions,
  roundTopics,
  scoreAssessment,
  writeProcedure,
  writeResult,
} from '@bedside/clinical/observations';
import type { FactBodies } from '@bedside/clinical/records';
import type { Observation } from '@medplum/fhirtypes';
import type { Exporters } from './exporter.ts';
import { absent, loinc, observation, ucum } from './observations-common.ts';
import { exportVitals } from './observations-vitals.ts';

const intakeCodes: Partial<Record<FactBodies['intake']['route'], string>> = {
  oral: '9000-1',
  iv: '8975-5',
  tube: '8953-2',
};

const outputCodes: Partial<Record<FactBodies['output']['route'], string>> = {
  urine: '9187-6',
  stool: '9217-1',
  emesis: '9137-1',
  drain: '9203-1',
  blood: '81661-1',
};

/** For a form's total, and for each of its questions by id. */
const assessmentCodes: Partial<Record<AssessmentFormId, Record<string, string>>> = {
  morse: { total: '59460-6' },
  glasgow: { total: '9269-2', eyes: '9267-6', verbal: '9270-0', motor: '9268-4' },
};

function assessed(body: Assessment): Partial<Observation> & Pick<Observation, 'code'> {
  if (body.form === 'note')
    return { code: loinc('Nursing assessment note', '34746-8'), valueString: body.note, note: undefined };
  const { title, bands } = assessmentForms[body.form];
  const codes = assessmentCodes[body.form];
  const answered = {
    code: loinc(title, codes?.total),
    component: answersOf(body).map(({ question, words }) => ({
      code: loinc(question.label, codes?.[question.id]),
      valueCodeableConcept: { text: words },
    })),
  };
  if (!bands) return { ...answered, valueString: writeResult(body) };
  const score = scoreAssessment(body);
  return score
    ? {
        ...answered,
        valueQuantity: ucum(score.total, '{score}', 'points'),
        interpretation: [{ text: score.label }],
      }
    : { ...answered, ...absent('not-applicable') };
}

export const observationExporters = {
  vitals: exportVitals,

  intake: (record, references) => ({
    volume: observation(record, references, 'exam', {
      code: loinc(`Intake: ${intakeRouteNames[record.body.route]}`, intakeCodes[record.body.route]),
      valueQuantity: ucum(record.body.volumeMl, 'mL'),
    }),
  }),

  output: (record, references) => ({
    volume: observation(record, references, 'exam', {
      code: loinc(`Output: ${outputRouteNames[record.body.route]}`, outputCodes[record.body.route]),
      valueQuantity: ucum(record.body.volumeMl, 'mL'),
    }),
  }),

  rounding: (record, references) => ({
    round: observation(record, references, 'survey', {
      code: { text: 'Hourly round' },
      component: roundTopics.map((topic) => ({
        code: { text: roundQuestions[topic].name },
        valueCodeableConcept: { text: roundAnswer(record.body, topic) },
      })),
    }),
  }),

  assessment: (record, references) => ({
    assessment: observation(record, references, 'survey', assessed(record.body)),
  }),

  procedure: (record, references) => ({
    procedure: observation(record, references, 'procedure', {
      code: { text: 'Nursing procedure' },
      valueCodeableConcept: { text: writeProcedure(record.body) },
      bodySite: record.body.action === 'performed' ? undefined : { text: record.body.site },
    }),
  }),
} satisfies Exporters;
