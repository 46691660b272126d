import { z } from 'zod';
import { noteSchema, text } from '../fields/index.ts';
import { type Judgement, refused } from '../records/index.ts';
import {
  assessmentFormIds,
  assessmentForms,
  type Choice,
  type Question,
  WITHIN_LIMITS,
} from './assessment-forms.ts';

const filledFormSchema = z.object({
  form: z.enum(assessmentFormIds),
  /** The ids of the choices made, for each question's id. Only exceptions come several at a time. */
  answers: z.record(text(40), z.array(text(40)).max(20)),
  note: noteSchema.optional(),
});
type FilledForm = z.infer<typeof filledFormSchema>;

export const assessmentSchema = z.discriminatedUnion('form', [
  z.object({ form: z.literal('note'), note: noteSchema }),
  filledFormSchema,
]);
export type Assessment = z.infer<typeof assessmentSchema>;

interface Answer {
  question: Question;
  choices: Choice[];
  /** The choices in words. */
  words: string;
}

/** The questions that have a sound answer, in the form's order. */
export function answersOf({ form, answers }: FilledForm): Answer[] {
  const { questions, bands } = assessmentForms[form];
  return questions.flatMap((question) => {
    const chosen = answers[question.id] ?? [];
    const choices = question.choices.filter(({ id }) => chosen.includes(id));
    const most = bands || chosen.includes(WITHIN_LIMITS) ? 1 : Infinity;
    const isSound = choices.length === chosen.length && chosen.length >= 1 && chosen.length <= most;
    return isSound ? [{ question, choices, words: choices.map(({ label }) => label).join(', ') }] : [];
  });
}

/** All of a scored form's answers, and only the exceptions of a form that is charted by exception. */
export function notableAnswers(filled: FilledForm): Answer[] {
  return answersOf(filled).filter(({ choices }) => choices[0]?.id !== WITHIN_LIMITS);
}

export function judgeAssessment(assessment: Assessment): Judgement {
  if (assessment.form === 'note') return {};
  const { length } = assessmentForms[assessment.form].questions;
  return answersOf(assessment).length === length && Object.keys(assessment.answers).length === length
    ? {}
    : refused('unanswered', "Each of the form's questions needs one of its own answers.");
}

/** Null unless every question has points: the sum of some of them would read as a real score. */
export function scoreAssessment(filled: FilledForm): { total: number; label: string } | null {
  const { questions, bands } = assessmentForms[filled.form];
  const points = answersOf(filled).flatMap(({ choices }) => choices[0]?.points ?? []);
  if (points.length < questions.length) return null;
  const total = points.reduce((sum, each) => sum + each, 0);
  const band = bands?.findLast(({ from }) => total >= from);
  return band ? { total, label: band.label } : null;
}

/** "45, high risk", "2 exceptions". */
export function writeResult(filled: FilledForm): string {
  if (assessmentForms[filled.form].bands) {
    const score = scoreAssessment(filled);
    return score ? `${score.total}, ${score.label.toLowerCase()}` : 'No total';
  }
  const { length } = notableAnswers(filled).flatMap(({ choices }) => choices);
  return length === 0 ? 'All within limits' : `${length} ${length === 1 ? 'exception' : 'exceptions'}`;
}
