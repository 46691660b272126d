import { text } from '@bedside/clinical/fields';
import { roundingSchema, roundQuestions, roundTopics, ROUTINE_ROUND } from '@bedside/clinical/observations';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../../ui/chips';
import { Bound } from '../../../ui/form';
import { ReasonField } from '../../../ui/reason-field';
import { TextField } from '../../../ui/text-field';
import { CareForm, type CareFormProps, useCareEntry, warnOfInvalid } from '../care-form';
import { optionalNote, optionsOf } from '../fields';
import { t } from '../strings';

const roundFormSchema = roundingSchema.extend({ note: optionalNote });

/** Charted by exception: it starts as a routine round. */
export function RoundForm(props: CareFormProps<'rounding'>): ReactNode {
  const entry = useCareEntry(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(roundFormSchema),
    defaultValues: { ...ROUTINE_ROUND, ...props.original?.body, note: props.original?.body.note ?? '' },
  });
  const save = handleSubmit(
    (body) => entry.save({ kind: 'rounding', body }, t('roundCharted')),
    warnOfInvalid,
  );
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      {roundTopics.map((topic) => (
        <Bound key={topic} control={control} name={topic}>
          {(field) => (
            <ChoiceField
              {...field}
              label={roundQuestions[topic].name}
              options={optionsOf<typeof field.value>(roundQuestions[topic].answers)}
            />
          )}
        </Bound>
      ))}
      <Bound control={control} name="note">
        {(field) => <TextField {...field} label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}

const offUnitFormSchema = z.object({ place: text(100) });

export function OffUnitForm(props: CareFormProps<'whereabouts'>): ReactNode {
  const entry = useCareEntry(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(offUnitFormSchema),
    defaultValues: { place: '' },
  });
  const save = handleSubmit(({ place }) =>
    entry.save({ kind: 'whereabouts', body: { state: 'off-unit', place } }, t('offUnitAt', { place })),
  );
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="place">
        {(field) => (
          <ReasonField
            {...field}
            label={t('place')}
            otherLabel={t('otherPlace')}
            reasons={t('places').split('|')}
          />
        )}
      </Bound>
    </CareForm>
  );
}
