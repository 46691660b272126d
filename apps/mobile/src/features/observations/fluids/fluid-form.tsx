import { writeDecimal } from '@bedside/clinical/amounts';
import {
  intakeRouteNames,
  intakeRouteSchema,
  MAX_VOLUME_ML,
  outputRouteNames,
  outputRouteSchema,
} from '@bedside/clinical/observations';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../../ui/chips';
import { Bound } from '../../../ui/form';
import { Segmented } from '../../../ui/segmented';
import { TextField } from '../../../ui/text-field';
import { CareForm, type CareFormProps, useCareEntry, warnOfInvalid } from '../care-form';
import { optionalNote, optionsOf, typedNumber } from '../fields';
import { t } from '../strings';

const tooMuch = t('outOfRange', { lowest: 0, highest: writeDecimal(MAX_VOLUME_ML) });
const amount = {
  volumeMl: typedNumber(1).pipe(z.number(t('required')).max(MAX_VOLUME_ML, tooMuch)),
  note: optionalNote,
};
const formSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('intake'), body: z.object({ route: intakeRouteSchema, ...amount }) }),
  z.object({ kind: z.literal('output'), body: z.object({ route: outputRouteSchema, ...amount }) }),
]);
type Fields = z.input<typeof formSchema>;

const directions = optionsOf({ intake: t('intake'), output: t('output') });
const routes = { intake: optionsOf(intakeRouteNames), output: optionsOf(outputRouteNames) };
const usualVolumes = ['30', '60', '120', '240', '500'].map((value) => ({ value, label: value }));

export function FluidForm(props: CareFormProps<'intake' | 'output'>): ReactNode {
  const { original } = props;
  const entry = useCareEntry(props);
  const body = {
    route: 'oral',
    note: '',
    ...original?.body,
    volumeMl: String(original?.body.volumeMl ?? ''),
  };
  const { control, formState, handleSubmit, setValue } = useForm<
    Fields,
    unknown,
    z.output<typeof formSchema>
  >({
    resolver: zodResolver(formSchema),
    defaultValues: { kind: original?.kind ?? 'intake', body } as Fields,
  });
  const kind = useWatch({ control, name: 'kind' });
  const turn = (direction: Fields['kind']): void => {
    if (direction === kind) return;
    setValue('kind', direction);
    setValue('body.route', direction === 'intake' ? 'oral' : 'urine');
  };
  const save = handleSubmit((fluid) => entry.save(fluid, t('saved', { what: t(fluid.kind) })), warnOfInvalid);
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      {/* A record keeps its kind, so an intake that was really an output is withdrawn and charted anew. */}
      {!original && <Segmented label={t('direction')} options={directions} value={kind} onChange={turn} />}
      <Bound control={control} name="body.route">
        {(field) => (
          <ChoiceField<Fields['body']['route']> {...field} label={t('route')} options={routes[kind]} />
        )}
      </Bound>
      <Bound control={control} name="body.volumeMl">
        {(field) => (
          <>
            <TextField {...field} kind="decimal" label={t('volume')} unit={t('ml')} />
            <Segmented
              variant="field"
              label={t('usualVolumes')}
              options={usualVolumes}
              value={field.value}
              onChange={field.onChange}
            />
          </>
        )}
      </Bound>
      <Bound control={control} name="body.note">
        {(field) => <TextField {...field} label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}
