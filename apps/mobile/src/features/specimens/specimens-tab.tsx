import type { Id } from '@bedside/clinical/fields';
import { takesOrdersByHand } from '@bedside/clinical/patients';
import {
  byUrgency,
  isDueLater,
  type LabOrderState,
  labOrderStates,
  usualDrawMethod,
} from '@bedside/clinical/specimens';
import type { Chart } from '@bedside/contract/patients';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import TestTube from 'lucide-react-native/icons/test-tube';
import { type ReactNode, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useNow } from '../../shell/runtime-context';
import { useChart } from '../../sync/use-chart';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button, IconButton } from '../../ui/button';
import { Section } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { useOpenByScan } from '../patients/scan-anywhere';
import { RecordList } from '../records/record-list';
import { LabOrderCard } from './lab-order-card';
import { OrderSheet } from './order-sheet';
import { t } from './strings';
import { TubeLabels } from './tube-labels';

export function SpecimensTab({ chart }: { chart: Chart }): ReactNode {
  const { patient, records } = chart;
  const params = { patientId: patient.id };
  const [open, now, { me }, { refresh }] = [useOpen(), useNow(), useWorkingSet(), useChart(patient.id)];
  const onScan = useOpenByScan(chart, patient.id);
  const [chosenId, setChosenId] = useState<Id | null>(null);
  const [isPrinting, setPrinting] = useState(false);

  const orders = byUrgency(labOrderStates(chart), usualDrawMethod(patient));
  const chosen = orders.find(({ id }) => id === chosenId);
  const waiting = orders.filter(({ status }) => status === 'ordered');
  const due = waiting.filter((order) => !isDueLater(order, now));
  const others = {
    later: waiting.filter((order) => isDueLater(order, now)),
    closed: orders.filter(({ status }) => status !== 'ordered'),
  };
  const card = (order: LabOrderState): ReactNode => (
    <LabOrderCard key={order.id} order={order} records={records} onPress={() => setChosenId(order.id)} />
  );
  const isByHand = takesOrdersByHand(patient);

  return (
    <>
      <Body onRefresh={refresh}>
        {waiting.length === 0 && (
          <Notice
            tone="info"
            icon={TestTube}
            title={t('nothingToCollect')}
            message={t(isByHand ? 'ordersByHand' : 'ordersArrive')}
          />
        )}
        {due.length > 0 && <Stack gap="s">{due.map(card)}</Stack>}
        {isByHand && me.role === 'charge' && (
          <Button
            kind="secondary"
            icon={Plus}
            label={t('newOrder')}
            onPress={() => open({ name: 'NewLabOrder', params })}
          />
        )}
        {(['later', 'closed'] as const).map(
          (group) =>
            others[group].length > 0 && (
              <Section key={group} title={t(group)}>
                {others[group].map(card)}
              </Section>
            ),
        )}
        <Section title={t('history')}>
          <RecordList chart={chart} kinds={['collection', 'collection-attempt', 'redraw']} />
        </Section>
      </Body>
      {waiting.length > 0 && (
        <Footer>
          <Row>
            {due.length > 0 && (
              <IconButton icon={Printer} label={t('printLabels')} onPress={() => setPrinting(true)} />
            )}
            <Button
              grow
              icon={TestTube}
              label={t('collectSpecimens')}
              onPress={() => open({ name: 'SpecimenCollect', params })}
            />
          </Row>
        </Footer>
      )}
      {chosen && (
        <OrderSheet chart={chart} order={chosen} onScan={onScan} onClose={() => setChosenId(null)} />
      )}
      {isPrinting && (
        <TubeLabels patient={patient} orders={due} onScan={onScan} onClose={() => setPrinting(false)} />
      )}
    </>
  );
}
