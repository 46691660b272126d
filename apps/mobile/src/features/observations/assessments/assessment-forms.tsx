import { noteSchema } from '@bedside/clinical/fields';
import {
  type AssessmentFormId,
  assessmentForms,
  OTHER_FINDING,
  WITHIN_LIMITS,
  writeResult,
} from '@bedside/clinical/observations';
import { zodResolver } from '@hookform/resolvers/zod';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/button';
import { Bound } from '../../../ui/form';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { CareForm, type CareFormProps, useCareEntry, warnOfInvalid } from '../care-form';
import { optionalNote } from '../fields';
import { t } from '../strings';
import { QuestionField } from './question-field';

const noteFormSchema = z.object({ note: noteSchema });

export function NoteForm(props: CareFormProps<'assessment'>): ReactNode {
  const entry = useCareEntry(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: props.original?.body.note ?? '' },
  });
  const save = handleSubmit(({ note }) =>
    entry.save({ kind: 'assessment', body: { form: 'note', note } }, t('saved', { what: t('note') })),
  );
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="note">
        {(field) => <TextField {...field} kind="note" label={t('note')} autoFocus />}
      </Bound>
    </CareForm>
  );
}

const questionsFormSchema = z
  .object({ answers: z.record(z.string(), z.array(z.string()).min(1, t('chooseOne'))), note: optionalNote })
  .refine(
    ({ answers, note }) => note !== undefined || !Object.values(answers).flat().includes(OTHER_FINDING),
    {
      path: ['note'],
      message: t('describeOther'),
    },
  );

/** Draws any of the forms that are defined as data. */
export function QuestionsForm({
  form,
  ...props
}: CareFormProps<'assessment'> & { form: AssessmentFormId }): ReactNode {
  const { title, questions, bands } = assessmentForms[form];
  const entry = useCareEntry(props);
  const before = props.original?.body;
  const blank = Object.fromEntries<string[]>(questions.map(({ id }) => [id, []]));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(questionsFormSchema),
    defaultValues: {
      answers: before && before.form !== 'note' ? before.answers : blank,
      note: before?.note ?? '',
    },
  });
  const answers = useWatch({ control, name: 'answers' });
  const unanswered = questions.filter(({ id }) => !answers[id]?.length);
  const passTheRest = (): void => {
    for (const { id } of unanswered)
      setValue(`answers.${id}`, [WITHIN_LIMITS], { shouldDirty: true, shouldValidate: true });
  };
  const save = handleSubmit(
    (filled) => entry.save({ kind: 'assessment', body: { form, ...filled } }, t('saved', { what: title })),
    warnOfInvalid,
  );
  const aboveSave =
    !bands && unanswered.length > 0 ? (
      <Button
        kind="secondary"
        icon={CheckCheck}
        label={t(unanswered.length < questions.length ? 'restWithinLimits' : 'allWithinLimits')}
        onPress={passTheRest}
      />
    ) : (
      <Text variant="strong" center role="status">
        {unanswered.length > 0
          ? t('unanswered', { count: unanswered.length })
          : writeResult({ form, answers })}
      </Text>
    );
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save} aboveSave={aboveSave}>
      {questions.map((question) => (
        <Bound key={question.id} control={control} name={`answers.${question.id}`}>
          {(field) => <QuestionField {...field} question={question} isScored={bands !== undefined} />}
        </Bound>
      ))}
      <Bound control={control} name="note">
        {(field) => <TextField {...field} kind="note" label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}
