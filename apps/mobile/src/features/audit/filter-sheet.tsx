import { addDays, parseDay } from '@bedside/clinical/time';
import { type AuditFilter, auditOutcomeSchema } from '@bedside/contract/audit';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStaff } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { matchesSearch } from '../../ui/matches-search';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { t } from './strings';

const MAX_STAFF_OPTIONS = 6;

const dayInputSchema = z
  .string()
  .trim()
  .refine((input) => input === '' || parseDay(input) !== null, t('dayInvalid'))
  .transform((input) => parseDay(input) ?? undefined);

const formSchema = z
  .object({
    staffName: z.string().trim(),
    staffId: z.string(),
    mrn: z.string().trim(),
    outcome: z.enum(['any', ...auditOutcomeSchema.options]),
    firstDay: dayInputSchema,
    lastDay: dayInputSchema,
  })
  .refine(({ staffName, staffId }) => staffName === '' || staffId !== '', {
    path: ['staffName'],
    message: t('personNotChosen'),
  })
  .refine(({ firstDay, lastDay }) => !firstDay || !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    message: t('dayOrder'),
  });

const outcomeOptions = formSchema.shape.outcome.options.map((value) => ({
  value,
  label: value === 'any' ? t('anyOutcome') : t(`outcome.${value}`),
}));

interface FilterSheetProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const [staff, { today }] = [useStaff(), useTimes()];
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      staffName: staff.find(({ id }) => id === filter.staffId)?.displayName ?? '',
      staffId: filter.staffId ?? '',
      mrn: filter.mrn ?? '',
      outcome: filter.outcome ?? ('any' as const),
      firstDay: filter.firstDay ?? '',
      lastDay: filter.lastDay ?? '',
    },
  });
  const [staffName, firstDay, lastDay] = useWatch({ control, name: ['staffName', 'firstDay', 'lastDay'] });
  const staffQuery = staffName.trim();
  const staffOptions = staff
    .filter(({ displayName }) => staffQuery !== '' && matchesSearch(displayName, staffQuery))
    .slice(0, MAX_STAFF_OPTIONS)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  const periodOptions = [
    { value: '', label: t('anyTime') },
    ...[1, 7, 30].map((count) => ({ value: addDays(today, 1 - count), label: t('lastDays', { count }) })),
  ];

  const applyFilter = (applied: AuditFilter): void => {
    onChange(applied);
    onClose();
  };
  const submitFilter = handleSubmit((values) =>
    applyFilter({
      staffId: values.staffId || undefined,
      mrn: values.mrn || undefined,
      outcome: values.outcome === 'any' ? undefined : values.outcome,
      firstDay: values.firstDay,
      lastDay: values.lastDay,
    }),
  );
  const footer = (
    <Row>
      <Button kind="secondary" label={t('clearFilter')} onPress={() => applyFilter({})} />
      <Button grow label={t('search')} onPress={submitFilter} />
    </Row>
  );

  return (
    <Sheet title={t('filter')} onClose={onClose} footer={footer}>
      <Bound control={control} name="staffName">
        {(field) => (
          <TextField
            {...field}
            kind="name"
            label={t('person')}
            placeholder={t('personHint')}
            onChange={(text) => {
              setValue('staffId', '');
              field.onChange(text);
            }}
          />
        )}
      </Bound>
      {staffOptions.length > 0 && (
        <Bound control={control} name="staffId">
          {(field) => <ChoiceField {...field} label={t('matchingStaff')} options={staffOptions} />}
        </Bound>
      )}
      <Bound control={control} name="mrn">
        {(field) => <TextField {...field} kind="code" label={t('patientMrn')} />}
      </Bound>
      <Bound control={control} name="outcome">
        {(field) => <Segmented {...field} label={t('outcome')} options={outcomeOptions} />}
      </Bound>
      <Segmented
        label={t('period')}
        options={periodOptions}
        value={lastDay === '' ? firstDay : null}
        onChange={(day) => {
          setValue('firstDay', day);
          setValue('lastDay', '');
        }}
      />
      <Row top>
        {(['firstDay', 'lastDay'] as const).map((name) => (
          <Bound key={name} control={control} name={name}>
            {(field) => (
              <TextField {...field} grow kind="whole" label={t(name)} placeholder={t('dayFormat')} />
            )}
          </Bound>
        ))}
      </Row>
    </Sheet>
  );
}
