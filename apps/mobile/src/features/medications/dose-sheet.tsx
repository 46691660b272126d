import type { Scan } from '@bedside/clinical/identification';
import {
  checkOrderInForce,
  type DoseKey,
  dosesTaken,
  infusionsInPlace,
  unscheduledPhase,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { type Destination, useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { adviceOn, headlineOf } from './finding-words';
import { InfusionPills } from './in-place-pills';
import { OrderMarks, SlotPill } from './order-card';
import { Instructions, LastDose } from './order-context';
import { OrderDetails } from './order-details';
import { t } from './strings';
import { useTimetable } from './use-timetable';
import { nameOf } from './wording';

interface DoseView {
  summary: ReactNode;
  actions: ReactNode;
  /** Missing where the dose cannot be given. */
  give?: (scan?: Scan) => void;
}

/** An order in full, with all that can be done about one of its doses. */
export function useDoseView(
  chart: Chart,
  order: MedOrder,
  dueAt: Instant | null,
  go: (to: Destination) => void,
): DoseView {
  const [times, { me }, slots] = [useTimes(), useWorkingSet(), useTimetable(chart)];
  const { id: orderId, patientId } = order;
  const dose = { orderId, dueAt };
  const drug = nameOf(order);
  const slot = slots.find((each) => each.order.id === orderId && each.dueAt === dueAt);
  const phase = slot?.phase ?? unscheduledPhase(order, times.now);
  const [stop] = checkOrderInForce(order, chart.patient, times.now, slot);
  const isRunning = infusionsInPlace(chart).some((infusion) => infusion.order.id === orderId);
  const isOpen = phase !== null && slot?.state !== 'given';

  const give = (scan?: Scan): void => go({ name: 'MedPass', params: { patientId, dose, scan } });
  const firstWords = dueAt
    ? t('missingWordsDue', { drug, when: times.when(dueAt) })
    : t('missingWords', { drug });
  const thread = {
    patientId,
    contextType: 'order',
    contextId: orderId,
    orderKind: 'medication',
    subject: drug,
    firstWords,
  } as const;

  const actions = (
    <>
      {isOpen && !stop && (
        <Button
          icon={ScanLine}
          label={t(phase.dosing.kind === 'infusion' ? 'scanBag' : 'scanToGive')}
          onPress={() => give()}
        />
      )}
      {isRunning && (
        <Button
          kind="secondary"
          label={t('changeInfusion')}
          onPress={() => go({ name: 'InfusionChange', params: { patientId, orderId } })}
        />
      )}
      {stop?.code === 'needs-review' && me.role === 'charge' && (
        <Button
          label={t('review')}
          onPress={() => go({ name: 'ReviewOrder', params: { patientId, orderId } })}
        />
      )}
      {isOpen && (
        <Row>
          {!isRunning && (
            <Button
              grow
              kind="secondary"
              label={t('withhold')}
              onPress={() => go({ name: 'DoseWithheld', params: { patientId, ...dose } })}
            />
          )}
          {!stop && (
            <Button
              grow
              kind="secondary"
              label={t('doseMissing')}
              onPress={() => go({ name: 'NewThread', params: thread })}
            />
          )}
        </Row>
      )}
    </>
  );
  const summary = (
    <>
      <Row wrap gap="xs">
        {slot && <SlotPill slot={slot} />}
        {isRunning && <InfusionPills chart={chart} order={order} />}
        <OrderMarks order={order} />
      </Row>
      {stop && <Notice tone="stop" title={headlineOf(stop)} message={adviceOn(stop, times)} />}
      <OrderDetails order={order} />
      <Instructions order={order} chart={chart} />
      <LastDose isBag={isRunning} dose={dosesTaken(chart).findLast((taken) => taken.orderId === orderId)} />
    </>
  );
  return { summary, actions, give: isOpen && !stop ? give : undefined };
}

interface DoseSheetProps {
  chart: Chart;
  dose: DoseKey;
  onClose: () => void;
}

function OrderSheet({ chart, order, dose, onClose }: DoseSheetProps & { order: MedOrder }): ReactNode {
  const open = useOpen();
  const { summary, actions, give } = useDoseView(chart, order, dose.dueAt, (destination) => {
    onClose();
    open(destination);
  });
  return (
    <Sheet title={nameOf(order)} onClose={onClose} onScan={give} footer={actions}>
      {summary}
    </Sheet>
  );
}

export function DoseSheet(props: DoseSheetProps): ReactNode {
  const order = props.chart.orders.find(({ id }) => id === props.dose.orderId);
  return order && <OrderSheet {...props} order={order} />;
}
