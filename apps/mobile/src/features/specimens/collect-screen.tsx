import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { currentRecords } from '@bedside/clinical/records';
import {
  drawMethodSchema,
  inOrderOfDraw,
  isDueLater,
  type LabOrderState,
  labOrderStates,
  usualDrawMethod,
} from '@bedside/clinical/specimens';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import TestTube from 'lucide-react-native/icons/test-tube';
import { type ReactNode, useState } from 'react';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useArrivingScan } from '../../scanning/use-arriving-scan';
import type { ScreenProps } from '../../shell/routes';
import { useNow } from '../../shell/runtime-context';
import { type Draft, useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { ChoiceField } from '../../ui/chips';
import { LeaveGuard } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { TimeField } from '../../ui/time-field';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { ContainerSheet } from './container-sheet';
import { LabOrderCard } from './lab-order-card';
import { OrderSheet } from './order-sheet';
import { t } from './strings';
import { type ScannedTube, useTubeScans } from './use-tube-scans';

const methods = drawMethodSchema.options.map((value) => ({ value, label: t(`method.${value}`) }));

function toDrafts(
  { patient, records }: Chart,
  tubes: ScannedTube[],
  band: Scan | null,
  at: Instant | null,
): Draft[] {
  const redraws = currentRecords(records, 'redraw');
  return tubes.map(({ order: { id: orderId, test, draw }, label, container, containerReason }) => ({
    kind: 'collection',
    patientId: patient.id,
    band,
    ...(at && { occurredAt: at }),
    body: { orderId, test, draw, label, container: container ?? '', containerReason },
    dependsOn: redraws.filter(({ body }) => body.orderId === orderId).map(({ id }) => id),
  }));
}

function Collect({ chart, route, navigation }: ScreenProps<'SpecimenCollect'> & { chart: Chart }): ReactNode {
  const [record, now] = [useRecordFacts(), useNow()];
  const [method, setMethod] = useState(usualDrawMethod(chart.patient));
  const [collectedAt, setCollectedAt] = useState<Instant | null>(null);
  const [chosenId, setChosenId] = useState<Id | null>(null);
  // The list as it was at the tap, or the nurse's own tubes would flash up as "Already collected".
  const [saving, setSaving] = useState<{ orders: LabOrderState[]; isDone: boolean } | null>(null);
  const orders = saving?.orders ?? inOrderOfDraw(labOrderStates(chart), method);
  const { band, tubes, setContainer } = useTubeScans(chart, orders);
  useArrivingScan(route.params.scan);

  const ready = tubes.filter(({ problem }) => !problem);
  const tubeOf = (id: Id | null): ScannedTube | undefined => ready.find(({ order }) => order.id === id);
  const unnamed = ready.find(({ container }) => container === null);
  const waiting = orders.filter(({ status }) => status === 'ordered');
  const due = waiting.filter((order) => tubeOf(order.id) ?? !isDueLater(order, now));
  const later = waiting.filter((order) => !due.includes(order));
  const [chosen, chosenTube] = [orders.find(({ id }) => id === chosenId), tubeOf(chosenId)];
  const close = (): void => setChosenId(null);

  const collect = async (): Promise<void> => {
    setSaving({ orders, isDone: false });
    await record(...toDrafts(chart, ready, band, collectedAt)).catch((error: unknown) => {
      setSaving(null);
      throw error;
    });
    toast.success(t('saved', { count: ready.length }));
    setSaving({ orders, isDone: true });
  };

  const card = (order: LabOrderState): ReactNode => (
    <LabOrderCard
      key={order.id}
      order={{ ...order, container: tubeOf(order.id)?.container ?? order.container }}
      records={chart.records}
      isScanned={tubeOf(order.id) !== undefined}
      onPress={() => setChosenId(order.id)}
    />
  );

  return (
    <>
      <Body>
        {tubes.map(
          ({ order, problem }) =>
            problem && (
              <Notice
                key={order.id}
                tone="stop"
                title={`${t(`stop.${problem}`)}: ${order.test}`}
                message={t(`advice.${problem}`)}
              />
            ),
        )}
        {waiting.length === 0 && <EmptyState icon={TestTube} title={t('nothingToCollect')} />}
        {chart.patient.isInfant && (
          <ChoiceField label={t('method')} options={methods} value={method} onChange={setMethod} />
        )}
        {due.length > 0 && <Section title={t('inOrderOfDraw')}>{due.map(card)}</Section>}
        {ready.length > 0 && <TimeField label={t('time')} value={collectedAt} onChange={setCollectedAt} />}
        {later.length > 0 && <Section title={t('later')}>{later.map(card)}</Section>}
      </Body>
      <Footer>
        <ScanPrompt
          prompt={t(
            !band ? 'scanBand' : ready.length > 0 && ready.length === due.length ? 'allScanned' : 'scanTube',
          )}
        />
        {unnamed ? (
          <Button label={t('chooseContainer')} onPress={() => setChosenId(unnamed.order.id)} />
        ) : (
          <Button
            label={t('collectCount', { count: ready.length })}
            disabled={!band || ready.length === 0 || saving !== null}
            onPress={collect}
          />
        )}
      </Footer>
      {chosenTube && (
        <ContainerSheet
          tube={chosenTube}
          onChange={(to) => setContainer(chosenTube.order.id, to)}
          onClose={close}
        />
      )}
      {chosen && !chosenTube && (
        <OrderSheet
          chart={chart}
          order={chosen}
          onScan={(scan) => navigation.setParams({ scan })}
          onClose={close}
        />
      )}
      <LeaveGuard isDirty={ready.length > 0} isDone={saving?.isDone ?? false} />
    </>
  );
}

export function CollectScreen(props: ScreenProps<'SpecimenCollect'>): ReactNode {
  return (
    <PatientScreen patientId={props.route.params.patientId} title={t('collect')}>
      {(chart) => <Collect {...props} chart={chart} />}
    </PatientScreen>
  );
}
