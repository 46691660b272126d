import { expect, test } from 'vitest';
import { assessmentForms, judgeAssessment, notableAnswers, WITHIN_LIMITS, writeResult } from './index.ts';

/** One choice for each question, in the form's order. */
function filled(form, choices) {
  const ids = assessmentForms[form].questions.map(({ id }) => id);
  return {
    form,
    answers: Object.fromEntries(choices.split(' ').map((choice, index) => [ids[index], choice.split('+')])),
  };
}

const headToToe = (neurological) => filled('head-to-toe', neurological + ` ${WITHIN_LIMITS}`.repeat(7));

test.for([
  ['morse', 'no no none no normal aware', '0, low risk'],
  ['morse', 'no no none yes normal aware', '20, low risk'],
  ['morse', 'yes no none no normal aware', '25, moderate risk'],
  ['morse', 'no yes aid no weak aware', '40, moderate risk'],
  ['morse', 'yes no none yes normal aware', '45, high risk'],
  ['morse', 'yes yes furniture yes impaired forgets', '125, high risk'],
  ['glasgow', 'none none none', '3, severe impairment'],
  ['glasgow', 'pressure sounds withdraws', '8, severe impairment'],
  ['glasgow', 'sound words flexion', '9, moderate impairment'],
  ['glasgow', 'sound confused localises', '12, moderate impairment'],
  ['glasgow', 'sound confused obeys', '13, mild impairment'],
  ['glasgow', 'spontaneous confused obeys', '14, mild impairment'],
  ['glasgow', 'spontaneous oriented obeys', '15, fully conscious'],
  ['glasgow', 'spontaneous untestable obeys', 'No total'],
])('%s answered "%s" gives %s', ([form, choices, result]) => {
  expect(judgeAssessment(filled(form, choices))).toEqual({});
  expect(writeResult(filled(form, choices))).toBe(result);
});

test('a head-to-toe reports only its exceptions, of which a system can have several', () => {
  expect(writeResult(headToToe(WITHIN_LIMITS))).toBe('All within limits');
  expect(writeResult(headToToe('drowsy+weakness'))).toBe('2 exceptions');
  expect(notableAnswers(headToToe('drowsy+weakness'))).toMatchObject([{ words: 'Drowsy, Weakness' }]);
});

test.for([
  ['a question left out', filled('morse', 'no no none no normal')],
  ['an answer that the question does not have', filled('glasgow', 'none none oriented')],
  ['two scores for one question', filled('glasgow', 'none+sound none none')],
  ['a question that the form does not have', filled('glasgow', 'none none none none')],
  ['an exception to a system that is within limits', headToToe(`drowsy+${WITHIN_LIMITS}`)],
])('%s is refused', ([, assessment]) => {
  expect(judgeAssessment(assessment).refusals).toHaveLength(1);
});
