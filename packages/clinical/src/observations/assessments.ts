import { z } from 'zod';
import { noteSchema, text } from '../fields/index.ts';
import {
  type AssessmentFormId,
  assessmentFormIds,
  assessmentForms,
  type Choice,
  type Question,
  WITHIN_LIMITS,
} from './assessment-forms.ts';

export interface FilledForm {
  form: AssessmentFormId;
  /** The id of the choice made for each question's id. */
  answers: Partial<Record<string, string>>;
}

/** The questions that have an answer, in the form's order. */
export function answersOf({ form, answers }: FilledForm): { question: Question; choice: Choice }[] {
  return assessmentForms[form].questions.flatMap((question) => {
    const choice = question.choices.find(({ id }) => id === answers[question.id]);
    return choice ? [{ question, choice }] : [];
  });
}

function isComplete(filled: FilledForm): boolean {
  const { length } = assessmentForms[filled.form].questions;
  return answersOf(filled).length === length && Object.keys(filled.answers).length === length;
}

export const assessmentSchema = z.discriminatedUnion('form', [
  z.object({ form: z.literal('note'), note: noteSchema }),
  z
    .object({
      form: z.enum(assessmentFormIds),
      answers: z.record(text(40), text(40)),
      note: noteSchema.optional(),
    })
    .refine(isComplete, { path: ['answers'], message: "Answer each of the form's questions" }),
]);
export type Assessment = z.infer<typeof assessmentSchema>;

export interface AssessmentScore {
  total: number;
  label: string;
}

/** Null unless every question has points: the sum of some of them would read as a real score. */
export function scoreAssessment(filled: FilledForm): AssessmentScore | null {
  const { questions, bands } = assessmentForms[filled.form];
  const points = answersOf(filled).flatMap(({ choice }) => choice.points ?? []);
  if (points.length < questions.length) return null;
  const total = points.reduce((sum, each) => sum + each, 0);
  const band = bands?.findLast(({ from }) => total >= from);
  return band ? { total, label: band.label } : null;
}

/** All of a scored form's answers, and only the exceptions of a form that is charted by exception. */
export function notableAnswers(filled: FilledForm): ReturnType<typeof answersOf> {
  return answersOf(filled).filter(({ choice }) => choice.id !== WITHIN_LIMITS);
}

/** "45, high risk", "2 exceptions". */
export function writeResult(filled: FilledForm): string {
  if (assessmentForms[filled.form].bands) {
    const score = scoreAssessment(filled);
    return score ? `${score.total}, ${score.label.toLowerCase()}` : 'No total';
  }
  const { length } = notableAnswers(filled);
  return length === 0 ? 'All within limits' : `${length} ${length === 1 ? 'exception' : 'exceptions'}`;
}
