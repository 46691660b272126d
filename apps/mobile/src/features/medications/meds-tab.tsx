import {
  type DoseKey,
  dosesTaken,
  effectChecks,
  groupOrders,
  isDueNow,
  medicationKinds,
  patchesInPlace,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import History from 'lucide-react-native/icons/calendar-clock';
import PillIcon from 'lucide-react-native/icons/pill';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Children, type PropsWithChildren, type ReactNode, useDeferredValue, useState } from 'react';
import { useOpen } from '../../shell/routes';
import { useRefreshChart } from '../../sync/use-refresh-chart';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body, Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { RecordList } from '../records/record-list';
import { DoseSheet } from './dose-sheet';
import { DueDoses } from './due-doses';
import { headlineOf } from './finding-words';
import { FreshnessNotice } from './freshness-notice';
import { InfusionPills, PatchPill } from './in-place-pills';
import { OrderCard, SlotCard } from './order-card';
import { t } from './strings';
import { useRowLimit } from './use-row-limit';
import { useTimetable } from './use-timetable';

function Group({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return Children.count(children) > 0 && <Section title={title}>{children}</Section>;
}

function FollowUps({ chart }: { chart: Chart }): ReactNode {
  const [open, { now, when }] = [useOpen(), useTimes()];
  const about = ({ id, patientId }: MedOrder): { patientId: string; orderId: string } => ({
    patientId,
    orderId: id,
  });
  return (
    <Group title={t('followUp')}>
      {effectChecks(chart).map(({ order, dueAt, overdueAt }) => (
        <OrderCard
          key={order.id}
          order={order}
          onPress={() => open({ name: 'EffectCheck', params: about(order) })}
        >
          <Pill
            tone={overdueAt < now ? 'caution' : 'info'}
            label={t('checkEffectAt', { when: when(dueAt) })}
          />
        </OrderCard>
      ))}
      {patchesInPlace(chart).map((patch) => (
        <OrderCard
          key={patch.dose.id}
          order={patch.order}
          onPress={() => open({ name: 'PatchRemoval', params: about(patch.order) })}
        >
          <PatchPill patch={patch} />
        </OrderCard>
      ))}
    </Group>
  );
}

function OtherOrders({ chart }: { chart: Chart }): ReactNode {
  const { now, when, relative } = useTimes();
  const [picked, setPicked] = useState<DoseKey | null>(null);
  const { infusions, asNeeded, later, stopped } = groupOrders(chart, useTimetable(chart), now);
  const lastGivenAt = new Map(dosesTaken(chart).map(({ orderId, givenAt }) => [orderId, givenAt]));
  const card = (order: MedOrder, pills: ReactNode): ReactNode => (
    <OrderCard key={order.id} order={order} onPress={() => setPicked({ orderId: order.id, dueAt: null })}>
      {pills}
    </OrderCard>
  );
  const lastGiven = ({ id }: MedOrder): ReactNode => {
    const at = lastGivenAt.get(id);
    return at && <Pill label={t('lastGiven', { when: when(at), ago: relative(at) })} />;
  };
  return (
    <>
      <Group title={t('infusions')}>
        {infusions.map((order) => card(order, <InfusionPills chart={chart} order={order} />))}
      </Group>
      <Group title={t('asNeeded')}>{asNeeded.map((order) => card(order, lastGiven(order)))}</Group>
      <Group title={t('cannotBeGiven')}>
        {stopped.map(({ order, finding }) => card(order, <Pill tone="stop" label={headlineOf(finding)} />))}
      </Group>
      <Group title={t('later')}>
        {later.map(({ order, next }) =>
          next ? (
            <SlotCard key={order.id} slot={next} onPress={setPicked} />
          ) : (
            card(order, lastGiven(order) ?? <Pill label={t('noneInADay')} />)
          ),
        )}
      </Group>
      {picked && <DoseSheet chart={chart} dose={picked} onClose={() => setPicked(null)} />}
    </>
  );
}

export function MedsTab({ chart }: { chart: Chart }): ReactNode {
  const params = { patientId: chart.patient.id };
  const [open, refresh] = [useOpen(), useRefreshChart(params.patientId)];
  const { maxRowCount, onScroll } = useRowLimit();
  const dueCount = useTimetable(chart).filter(isDueNow).length;
  // What follows the due doses is mounted after the first frame, and only once all of those are.
  const isWhole = useDeferredValue(dueCount <= maxRowCount, false);
  return (
    <>
      <Body onRefresh={refresh} onScroll={onScroll}>
        <FreshnessNotice chart={chart} />
        {chart.orders.length === 0 ? (
          <EmptyState icon={PillIcon} title={t('noOrders')} message={t('noOrdersHelp')} />
        ) : (
          <DueDoses chart={chart} title={t('dueNow')} maxRowCount={maxRowCount} />
        )}
        <FollowUps chart={chart} />
        {isWhole && <OtherOrders chart={chart} />}
        {isWhole && (chart.orders.length > 0 || chart.records.some(({ kind }) => kind === 'dose')) && (
          <Section title={t('charted')}>
            <RecordList chart={chart} kinds={medicationKinds} />
          </Section>
        )}
      </Body>
      <Footer>
        <Row>
          <Button
            kind="secondary"
            icon={History}
            label={t('day')}
            spokenLabel={t('dayRecord')}
            onPress={() => open({ name: 'MedicationRecord', params })}
          />
          <Button
            grow
            icon={ScanLine}
            label={t('startPass')}
            onPress={() => open({ name: 'MedPass', params })}
          />
        </Row>
      </Footer>
    </>
  );
}
