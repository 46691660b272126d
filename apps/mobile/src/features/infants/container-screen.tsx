import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import {
  allowedActions,
  containerIdsOf,
  containerWithLabel,
  isBaby,
  isChilling,
  isInStock,
  type MilkAction,
  type MilkContainer,
  milkKinds,
  milkProblem,
} from '@bedside/clinical/infants';
import { type ChartRecord, latestVersions } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import Milk from 'lucide-react-native/icons/milk';
import { type ReactNode, useState } from 'react';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useArrivingScan } from '../../scanning/use-arriving-scan';
import { useScan } from '../../scanning/use-scan';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Body, Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { LabelSheet } from '../labels/label-sheet';
import { useIdentifier } from '../patients/identification';
import { PatientScreen } from '../patients/patient-screen';
import { useOpenByScan } from '../patients/scan-anywhere';
import { RecordCard } from '../records/record-card';
import { ActionSheet } from './action-sheet';
import { MilkCard } from './milk-card';
import { milkLabel } from './milk-label';
import { t } from './strings';
import { PoolSheet, SplitSheet } from './transfer-sheets';
import { useMilk, useMilkScans } from './use-milk';

type Step = MilkAction | 'split' | 'pool';

function History({ container, records }: { container: MilkContainer; records: ChartRecord[] }): ReactNode {
  const { census } = useWorkingSet();
  const own = latestVersions(records, ...milkKinds).filter((record) =>
    containerIdsOf(record).includes(container.id),
  );
  // A record in a chart that the user may not open leads nowhere.
  const openable = ({ patientId }: ChartRecord): Id | null =>
    census.find(({ id }) => id === patientId)?.id ?? null;
  return (
    <Section title={t('history')}>
      {own.reverse().map((record) => (
        <RecordCard key={record.id} record={{ ...record, patientId: openable(record) }} />
      ))}
    </Section>
  );
}

function Steps(props: {
  container: MilkContainer;
  isScanned: boolean;
  onChoose: (step: Step) => void;
}): ReactNode {
  const { container, isScanned, onChoose } = props;
  const [{ clock }, { now }] = [useRuntime(), useTimes()];
  const transfers: Step[] = milkProblem(container, now) ? [] : ['split', 'pool'];
  // Chilling can lengthen a life, so it needs a clock that can be trusted.
  const actions = allowedActions(container, now).filter((action) => clock.isVerified || !isChilling(action));
  const steps = [
    ...actions.filter((action) => action !== 'discard'),
    ...transfers,
    ...actions.filter((action) => action === 'discard'),
  ];
  return steps.map((step) => (
    <Button
      key={step}
      kind="secondary"
      label={t(`action.${step}`)}
      disabled={!isScanned && step !== 'discard'}
      onPress={() => onChoose(step)}
    />
  ));
}

function Container({
  chart,
  route: { params },
  navigation,
}: ScreenProps<'MilkContainer'> & { chart: Chart }): ReactNode {
  const { patientId, containerId, needsLabel } = params;
  const [open, times, { records, stock }] = [useOpen(), useTimes(), useMilk(chart)];
  const [{ identify }, { wearerOf }, openByScan] = [
    useMilkScans(chart, stock),
    useIdentifier(chart),
    useOpenByScan(chart, patientId),
  ];
  const [lastScan, setLastScan] = useState<Scan | null>(null);
  const [step, setStep] = useState<Step | null>(null);

  const hear = (scan: Scan): void => {
    if (wearerOf(scan)) return openByScan(scan);
    const scanned = identify(scan);
    setLastScan(scan);
    if (!scanned) return;
    signal(milkProblem(scanned, times.now) ? 'caution' : 'pass');
    navigation.setParams({ containerId: scanned.id });
  };
  useScan(hear);
  useArrivingScan(params.scan);

  const container = stock.find(({ id }) => id === containerId);
  const label = lastScan && container && containerWithLabel(lastScan.code, [container]) ? lastScan : null;
  const problem = container && milkProblem(container, times.now);
  const onClose = (): void => setStep(null);
  const onSaved = (shownId = containerId): void => {
    onClose();
    // Warmed milk is fed at once. Any other change leaves the printed label out of date.
    navigation.setParams({ containerId: shownId, needsLabel: step !== 'warm' && step !== 'discard' });
  };
  const sheet = container && { chart, patientId, container, onSaved, onClose };

  return (
    <>
      <Body>
        {container ? (
          <>
            <MilkCard container={container} />
            <Row wrap>
              <Steps container={container} isScanned={label !== null} onChoose={setStep} />
              {isInStock(container) && (
                <Button
                  kind="secondary"
                  label={t('printLabel')}
                  onPress={() => navigation.setParams({ needsLabel: true })}
                />
              )}
            </Row>
            <History container={container} records={records} />
          </>
        ) : (
          <EmptyState icon={Milk} title={t('noContainer')} />
        )}
      </Body>
      <Footer>
        {label && !problem && isBaby(chart.patient) ? (
          <Button
            label={t('feedThis')}
            onPress={() => open({ name: 'Feeding', params: { patientId, scan: label } })}
          />
        ) : (
          <ScanPrompt
            prompt={t(!label && (problem === null || problem === 'frozen') ? 'scanToHandle' : 'scanAnother')}
          />
        )}
      </Footer>
      {sheet && label && step === 'split' && <SplitSheet {...sheet} label={label} />}
      {sheet && label && step === 'pool' && <PoolSheet {...sheet} label={label} />}
      {sheet && step && step !== 'split' && step !== 'pool' && (
        <ActionSheet {...sheet} label={label} action={step} />
      )}
      {container && needsLabel && (
        <LabelSheet
          title={t('milkLabel')}
          patientId={patientId}
          labels={[milkLabel(chart, container, times)]}
          onScan={hear}
          onClose={() => navigation.setParams({ needsLabel: false })}
        />
      )}
    </>
  );
}

export function ContainerScreen(props: ScreenProps<'MilkContainer'>): ReactNode {
  return (
    <PatientScreen patientId={props.route.params.patientId} title={t('milk')}>
      {(chart) => <Container {...props} chart={chart} />}
    </PatientScreen>
  );
}
