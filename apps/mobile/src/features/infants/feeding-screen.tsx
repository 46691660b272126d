import { type Feeding, holdsAtLeast } from '@bedside/clinical/infants';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useArrivingScan } from '../../scanning/use-arriving-scan';
import { type Routes, type ScreenProps, useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Bound, LeaveGuard } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { FeedingFields, useFeedingForm } from './feeding-form';
import { MilkCard } from './milk-card';
import { t } from './strings';
import { useFeedingMilk } from './use-feeding-milk';
import { writeVolume } from './volume';

const sources = (['expressed', 'breast', 'formula'] as const).map((value) => ({
  value,
  label: t(`source.${value}`),
}));

function Feed({ chart, patientId, scan, original }: Routes['Feeding'] & { chart: Chart }): ReactNode {
  const [open, { clock }] = [useOpen(), useRuntime()];
  const { control, handleSubmit, setValue, setError, formState } = useFeedingForm(chart, original);
  const onScanned = (): void => setValue('source', 'expressed');
  const {
    feedingId: id,
    band,
    milk,
    firstToUse,
    passedCheck,
    isLastScanRejected,
    isStillGood,
  } = useFeedingMilk(chart, original, onScanned);
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  useArrivingScan(scan);

  const submit = handleSubmit(async ({ fedAt, ...entries }) => {
    const store = (body: Feeding, dependsOn?: string[]): Promise<void> =>
      save(
        { id, kind: 'feeding', patientId, band, body, dependsOn, occurredAt: fedAt ?? clock.now() },
        t('feedingSaved'),
      );
    if (entries.source !== 'expressed') return store(entries);
    if (!milk || !isStillGood()) return;
    const { container } = passedCheck ?? milk;
    if (!holdsAtLeast(container, entries.volumeMl)) {
      return setError('volumeMl', { message: t('tooMuch', { volume: writeVolume(container.volumeMl) }) });
    }
    const checkedAt =
      original?.body.source === 'expressed' ? original.body.checkedAt : passedCheck?.checkedAt;
    await store(
      { ...entries, label: milk.label, checkedAt, motherId: container.motherId, containerId: container.id },
      [container.origin.id],
    );
  });

  const isExpressed = useWatch({ control, name: 'source' }) === 'expressed';
  const needsBand = !band && !original;
  const needsMilk = isExpressed && !(milk && (passedCheck || !milk.problem));
  return (
    <>
      <Body>
        {!original && (
          <Bound control={control} name="source">
            {(field) => <Segmented {...field} label={t('source')} options={sources} />}
          </Bound>
        )}
        {isExpressed &&
          !milk &&
          (firstToUse ? (
            <Section title={t('useFirst')}>
              <MilkCard container={firstToUse} />
            </Section>
          ) : (
            <Notice tone="info" title={t('noUsableMilk')} message={t('noMilkAdvice')} />
          ))}
        {isExpressed && isLastScanRejected && (
          <Notice tone="caution" title={t('lastScanRejected')} message={t('lastScanRejectedHelp')} />
        )}
        {isExpressed && milk?.problem && (
          <Notice
            tone={milk.problem === 'frozen' ? 'caution' : 'stop'}
            title={t(`stop.${milk.problem}`)}
            message={t(passedCheck ? 'feedNoMore' : `advice.${milk.problem}`)}
          />
        )}
        {isExpressed && milk && !original && (
          <MilkCard
            container={milk.container}
            isPassed={!milk.problem && !needsBand && !isLastScanRejected}
            onPress={() => open({ name: 'MilkContainer', params: { patientId, scan: milk.label } })}
          />
        )}
        {!needsMilk && <FeedingFields control={control} />}
      </Body>
      <Footer>
        {(needsBand || needsMilk) && <ScanPrompt prompt={t(needsBand ? 'scan.baby' : 'scanMilk')} />}
        <Button
          label={t(original ? 'saveCorrection' : 'recordFeeding')}
          disabled={needsBand || needsMilk}
          onPress={submit}
        />
      </Footer>
      {reasonSheet}
      <LeaveGuard isDirty={formState.isDirty} isDone={isSaved} />
    </>
  );
}

export function FeedingScreen({ route: { params } }: ScreenProps<'Feeding'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('feeding')}>
      {(chart) => <Feed {...params} chart={chart} />}
    </PatientScreen>
  );
}
