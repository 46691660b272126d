import {
  type LimitedMeasure,
  limitedMeasureSchema,
  limitsFor,
  limitsUnder,
  measures,
  observationFacts,
  type PrescribedLimits,
  UNLIMITED,
  unworkableLimits,
} from '@bedside/clinical/observations';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField } from '../../../ui/chips';
import { Bound } from '../../../ui/form';
import { useTimes } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { CareForm, type CareFormProps, useCareEntry, warnOfInvalid } from '../care-form';
import { typedNumber } from '../fields';
import { t } from '../strings';
import { writeRange } from './wording';

const ends = ['low', 'high'] as const;
const scales = ([1, 2] as const).map((value) => ({ value, label: t(`scale.${value}`) }));

const formSchema = observationFacts['prescribed-limits'].extend({
  limits: z
    .record(limitedMeasureSchema, z.object({ low: typedNumber(1), high: typedNumber(1) }))
    .transform((all): PrescribedLimits['limits'] =>
      Object.fromEntries(Object.entries(all).filter(([, { low, high }]) => (low ?? high) !== undefined)),
    ),
});
type Fields = z.input<typeof formSchema>;

function toFields(limits: PrescribedLimits['limits'] = {}): Fields['limits'] {
  const typed = (measure: LimitedMeasure): Fields['limits'][LimitedMeasure] => ({
    low: String(limits[measure]?.low ?? ''),
    high: String(limits[measure]?.high ?? ''),
  });
  return Object.fromEntries(
    limitedMeasureSchema.options.map((measure) => [measure, typed(measure)]),
  ) as Fields['limits'];
}

export function LimitsForm(props: CareFormProps<'prescribed-limits'>): ReactNode {
  const { chart, original } = props;
  const [entry, { now, zone }] = [useCareEntry(props), useTimes()];
  const { group, prescribed } = limitsFor(chart, now, zone);
  const usual = limitsUnder(null, chart.patient, now, zone).normal;
  // A new prescription replaces the whole of the last one, so it starts from it.
  const start = original?.body ?? prescribed;
  const workable = formSchema.transform((body, context) => {
    for (const measure of unworkableLimits(limitsUnder(body, chart.patient, entry.at ?? now, zone))) {
      const end = body.limits[measure]?.low === undefined ? 'high' : 'low';
      context.addIssue({ code: 'custom', path: ['limits', measure, end], message: t('unworkable') });
    }
    return body;
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(workable),
    defaultValues: {
      prescriber: original?.body.prescriber ?? '',
      spo2Scale: start?.spo2Scale ?? 1,
      limits: toFields(start?.limits),
    },
  });
  const saved = t('saved', { what: t('prescribedLimits') });
  const save = handleSubmit((body) => entry.save({ kind: 'prescribed-limits', body }, saved), warnOfInvalid);
  return (
    <CareForm entry={entry} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="prescriber">
        {(field) => <TextField {...field} kind="name" label={t('prescriber')} />}
      </Bound>
      {(group === 'adult' || start?.spo2Scale === 2) && (
        <Bound control={control} name="spo2Scale">
          {(field) => <ChoiceField {...field} label={t('spo2Scale')} options={scales} />}
        </Bound>
      )}
      <Text color="muted">{t('limitsHelp')}</Text>
      {limitedMeasureSchema.options.map((measure) => (
        <Stack key={measure} gap="xs">
          <Row top>
            {ends.map((end) => (
              <Bound key={end} control={control} name={`limits.${measure}.${end}`}>
                {(field) => (
                  <TextField
                    {...field}
                    grow
                    kind="decimal"
                    label={t(end, { name: measures[measure].name })}
                    unit={measures[measure].unit}
                  />
                )}
              </Bound>
            ))}
          </Row>
          <Text variant="caption" color="muted">
            {t('usualRange', { range: writeRange(usual[measure] ?? UNLIMITED) })}
          </Text>
        </Stack>
      ))}
    </CareForm>
  );
}
