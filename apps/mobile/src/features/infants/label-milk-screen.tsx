import {
  impossibleTime,
  isBaby,
  lifeAtLabelling,
  milkMotherId,
  storageSchema,
  type StorageSoFar,
} from '@bedside/clinical/infants';
import type { ChartRecord } from '@bedside/clinical/records';
import { type Instant, instantSchema } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ScanPrompt } from '../../scanning/scan-prompt';
import type { ScreenProps } from '../../shell/routes';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Checkbox, ChoiceField } from '../../ui/chips';
import { Bound, LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { useBedsideScans, warnOfScan } from '../patients/identification';
import { PatientScreen } from '../patients/patient-screen';
import { ExpiryPreview } from './milk-card';
import { t } from './strings';
import { typedVolume } from './volume';

const time = instantSchema.nullable();
const formSchema = z.object({
  volumeMl: typedVolume,
  storage: storageSchema,
  expressedAt: time,
  wasChilledLater: z.boolean(),
  chilledAt: time,
  thawedAt: time,
});
type Entries = z.input<typeof formSchema>;

const storages = storageSchema.options.map((value) => ({ value, label: t(`storage.${value}`) }));

function toEntries(original: ChartRecord<'milk-label'> | undefined): Entries {
  if (original) return { ...original.body, wasChilledLater: original.body.chilledAt !== null };
  return {
    volumeMl: '',
    storage: 'fresh',
    expressedAt: null,
    wasChilledLater: false,
    chilledAt: null,
    thawedAt: null,
  };
}

function storageSoFar({ storage = 'fresh', ...entries }: Partial<Entries>, now: Instant): StorageSoFar {
  return {
    storage,
    expressedAt: entries.expressedAt ?? now,
    chilledAt: storage !== 'fresh' && entries.wasChilledLater ? (entries.chilledAt ?? now) : null,
    thawedAt: storage === 'thawed' ? (entries.thawedAt ?? now) : null,
  };
}

function LabelMilk({ chart, route, navigation }: ScreenProps<'LabelMilk'> & { chart: Chart }): ReactNode {
  const { patientId, original } = route.params;
  const [{ clock, newId }, now] = [useRuntime(), useNow()];
  const band = useBedsideScans(chart, () => warnOfScan(t('nothingToScan')));
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  const [containerId] = useState(() => original?.body.containerId ?? newId());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toEntries(original),
  });
  const entries = useWatch({ control });
  const soFar = storageSoFar(entries, now);

  useEffect(() => {
    if (isSaved) navigation.replace('MilkContainer', { patientId, containerId, needsLabel: true });
  }, [isSaved, navigation, patientId, containerId]);

  const submit = handleSubmit(async (valid) => {
    // "Now" is the default, and for milk that has been stored it would give too late an expiry.
    if (valid.storage !== 'fresh' && valid.expressedAt === null) {
      return setError('expressedAt', { message: t('needsTimeExpressed') });
    }
    if (valid.storage === 'thawed' && valid.thawedAt === null) {
      return setError('thawedAt', { message: t('needsTimeThawed') });
    }
    const labelledAt = clock.now();
    const stored = storageSoFar(valid, labelledAt);
    const wrong = impossibleTime(stored, labelledAt);
    if (wrong) return setError(wrong, { message: t(`impossible.${wrong}`) });
    const motherId = original?.body.motherId ?? milkMotherId(chart.patient) ?? '';
    const body = { ...stored, motherId, containerId, volumeMl: valid.volumeMl };
    await save({ kind: 'milk-label', patientId, band, body });
  });

  return (
    <>
      <Body>
        <Bound control={control} name="volumeMl">
          {(field) => <TextField {...field} kind="decimal" label={t('volume')} unit={t('mlUnit')} />}
        </Bound>
        <Bound control={control} name="expressedAt">
          {(field) => <TimeField {...field} label={t('timeExpressed')} />}
        </Bound>
        <Bound control={control} name="storage">
          {(field) => <ChoiceField {...field} label={t('storage')} options={storages} />}
        </Bound>
        {soFar.thawedAt && (
          <Bound control={control} name="thawedAt">
            {(field) => <TimeField {...field} label={t('timeThawed')} />}
          </Bound>
        )}
        {soFar.storage !== 'fresh' && (
          <Bound control={control} name="wasChilledLater">
            {(field) => <Checkbox {...field} label={t('chilledLater')} />}
          </Bound>
        )}
        {soFar.chilledAt && (
          <Bound control={control} name="chilledAt">
            {(field) => <TimeField {...field} label={t('timeChilled')} />}
          </Bound>
        )}
        <ExpiryPreview life={lifeAtLabelling(soFar)} />
      </Body>
      <Footer>
        {band || original ? (
          <Button label={t(original ? 'saveCorrection' : 'makeLabel')} onPress={submit} />
        ) : (
          <ScanPrompt prompt={t(isBaby(chart.patient) ? 'scan.baby' : 'scan.mother')} />
        )}
      </Footer>
      {reasonSheet}
      <LeaveGuard isDirty={formState.isDirty && !isSaved} isDone={false} />
    </>
  );
}

export function LabelMilkScreen(props: ScreenProps<'LabelMilk'>): ReactNode {
  return (
    <PatientScreen patientId={props.route.params.patientId} title={t('labelMilk')}>
      {(chart) => <LabelMilk {...props} chart={chart} />}
    </PatientScreen>
  );
}
