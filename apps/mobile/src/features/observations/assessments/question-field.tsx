import { type Question, WITHIN_LIMITS } from '@bedside/clinical/observations';
import type { ReactNode } from 'react';
import { ChoiceField, MultiChoiceField } from '../../../ui/chips';
import type { InputProps } from '../../../ui/field';
import { t } from '../strings';

interface QuestionFieldProps extends Omit<InputProps<string[]>, 'label'> {
  question: Question;
  isScored: boolean;
}

export function QuestionField({ question, isScored, value, onChange, error }: QuestionFieldProps): ReactNode {
  const options = question.choices.map(({ id, label, points }) => ({
    value: id,
    label: points === undefined ? label : t('withPoints', { label, points }),
  }));
  const shared = { label: question.label, options, error };
  if (isScored) return <ChoiceField {...shared} value={value[0]} onChange={(id) => onChange([id])} />;
  // Exceptions add up, but none goes with "within limits": whichever was tapped last stays.
  const choose = (ids: string[]): void => onChange(ids.includes(WITHIN_LIMITS) ? ids.slice(-1) : ids);
  return <MultiChoiceField {...shared} value={value} onChange={choose} />;
}
