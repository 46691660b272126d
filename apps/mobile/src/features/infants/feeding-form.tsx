import { breastMinutesSchema, breastSideSchema, formulaSchema } from '@bedside/clinical/infants';
import { type ChartRecord, currentRecords } from '@bedside/clinical/records';
import { instantSchema } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { t } from './strings';
import { typedNumber, typedVolume } from './volume';

const entries = z.object({
  fedAt: instantSchema.nullable(),
  volumeMl: z.string(),
  product: z.string(),
  side: breastSideSchema,
  minutes: z.string(),
});

const formSchema = z.discriminatedUnion('source', [
  entries.extend({ source: z.literal('expressed'), volumeMl: typedVolume }),
  entries.extend({
    source: z.literal('breast'),
    minutes: typedNumber.transform(Number).pipe(breastMinutesSchema),
  }),
  entries.extend({ source: z.literal('formula'), volumeMl: typedVolume, product: formulaSchema }),
]);

type FeedingForm = UseFormReturn<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;

const sides = breastSideSchema.options.map((value) => ({ value, label: t(`side.${value}`) }));

export function useFeedingForm(
  { patient, records }: Chart,
  original: ChartRecord<'feeding'> | undefined,
): FeedingForm {
  const formulas = currentRecords(records, 'feeding').flatMap(({ body }) =>
    body.source === 'formula' ? [body.product] : [],
  );
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      source: patient.motherId ? 'expressed' : 'formula',
      volumeMl: '',
      product: formulas.at(-1) ?? '',
      side: 'both',
      ...original?.body,
      minutes: original?.body.source === 'breast' ? String(original.body.minutes) : '',
      fedAt: original?.occurredAt ?? null,
    },
  });
}

export function FeedingFields({ control }: Pick<FeedingForm, 'control'>): ReactNode {
  const source = useWatch({ control, name: 'source' });
  return (
    <>
      {source === 'formula' && (
        <Bound control={control} name="product">
          {(field) => <TextField {...field} kind="name" label={t('product')} />}
        </Bound>
      )}
      {source !== 'breast' && (
        <Bound control={control} name="volumeMl">
          {(field) => (
            <TextField
              {...field}
              kind="decimal"
              label={t('volumeFed')}
              unit={t('mlUnit')}
              autoFocus={source === 'expressed'}
            />
          )}
        </Bound>
      )}
      {source === 'breast' && (
        <>
          <Bound control={control} name="minutes">
            {(field) => <TextField {...field} kind="whole" label={t('duration')} unit={t('minutesUnit')} />}
          </Bound>
          <Bound control={control} name="side">
            {(field) => <ChoiceField {...field} label={t('side')} options={sides} />}
          </Bound>
        </>
      )}
      <Bound control={control} name="fedAt">
        {(field) => <TimeField {...field} label={t('timeFed')} />}
      </Bound>
    </>
  );
}
