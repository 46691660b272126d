import { text } from '@bedside/clinical/fields';
import { deviceNames, deviceSchema, type Line } from '@bedside/clinical/observations';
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
import { LineCard } from './line-card';

const procedureFormSchema = z.object({ action: z.literal('performed'), name: text(100), note: optionalNote });

export function ProcedureForm(props: CareFormProps<'procedure'>): ReactNode {
  const entry = useCareEntry(props);
  const before = props.original?.body.action === 'performed' ? props.original.body : undefined;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(procedureFormSchema),
    defaultValues: { action: 'performed' as const, name: before?.name ?? '', note: before?.note ?? '' },
  });
  const saved = t('saved', { what: t('procedure') });
  const save = handleSubmit((body) => entry.save({ kind: 'procedure', body }, saved), warnOfInvalid);
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="name">
        {(field) => (
          <ReasonField
            {...field}
            label={t('procedure')}
            otherLabel={t('otherProcedure')}
            reasons={t('procedures').split('|')}
          />
        )}
      </Bound>
      <Bound control={control} name="note">
        {(field) => <TextField {...field} kind="note" label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}

const placementFormSchema = z.object({
  action: z.literal('placed'),
  device: z.enum(deviceSchema.options, t('chooseOne')),
  site: text(100),
  note: optionalNote,
});

export function PlacementForm(props: CareFormProps<'procedure'>): ReactNode {
  const entry = useCareEntry(props);
  const before = props.original?.body.action === 'placed' ? props.original.body : undefined;
  const { control, formState, handleSubmit } = useForm<
    z.input<typeof placementFormSchema>,
    unknown,
    z.output<typeof placementFormSchema>
  >({
    resolver: zodResolver(placementFormSchema),
    defaultValues: {
      action: 'placed' as const,
      device: before?.device,
      site: before?.site ?? '',
      note: before?.note ?? '',
    },
  });
  const saved = t('saved', { what: t('placement') });
  const save = handleSubmit((body) => entry.save({ kind: 'procedure', body }, saved), warnOfInvalid);
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="device">
        {(field) => <ChoiceField {...field} label={t('device')} options={optionsOf(deviceNames)} />}
      </Bound>
      <Bound control={control} name="site">
        {(field) => <TextField {...field} label={t('site')} hint={t('siteExample')} />}
      </Bound>
      <Bound control={control} name="note">
        {(field) => <TextField {...field} label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}

const removalFormSchema = z.object({ note: optionalNote });

export function RemovalForm({ line, ...props }: CareFormProps<'procedure'> & { line: Line }): ReactNode {
  const { placementId, device, site, placedAt } = line;
  const entry = useCareEntry(props);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(removalFormSchema),
    defaultValues: { note: props.original?.body.note ?? '' },
  });
  const save = handleSubmit(({ note }) => {
    const body = { action: 'removed' as const, placementId, device, site, note };
    return entry.save(
      { kind: 'procedure', body, dependsOn: [placementId] },
      t('saved', { what: t('removal') }),
    );
  });
  const timeError = entry.at && entry.at < placedAt ? t('beforePlacement') : undefined;
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save} timeError={timeError}>
      <LineCard line={line} />
      <Bound control={control} name="note">
        {(field) => <TextField {...field} kind="note" label={t('optionalNote')} />}
      </Bound>
    </CareForm>
  );
}
