import { hasEnded } from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import { takesOrdersByHand } from '@bedside/clinical/patients';
import { reopenOrderReview, stopOrder } from '@bedside/contract/orders';
import type { Chart } from '@bedside/contract/patients';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { ReasonField } from '../../ui/reason-field';
import { Body, Footer } from '../../ui/screen';
import { Question, Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { OrderSummary } from './order-summary';
import { t } from './strings';
import { useOrderCommand } from './use-order-command';

interface AboutOrder {
  order: MedOrder;
  onClose: () => void;
}

const stopReasons = [t('stop.prescriber'), t('stop.replaced'), t('stop.inHospital'), t('stop.error')];

function StopSheet({ order, onClose }: AboutOrder): ReactNode {
  const send = useOrderCommand();
  const [reason, setReason] = useState('');
  const stop = async (): Promise<void> => {
    await send(stopOrder, { patientId: order.patientId, orderId: order.id, version: order.version, reason });
    toast.success(t('stopped'));
    onClose();
  };
  const footer = <Button label={t('stopOrder')} disabled={reason.trim() === ''} onPress={stop} />;
  return (
    <Sheet title={t('stopNamed', { drug: order.drugName })} onClose={onClose} footer={footer}>
      <ReasonField label={t('reason')} reasons={stopReasons} value={reason} onChange={setReason} />
    </Sheet>
  );
}

function ReopenQuestion({ order, onClose }: AboutOrder): ReactNode {
  const send = useOrderCommand();
  const reopen = async (): Promise<void> => {
    await send(reopenOrderReview, { patientId: order.patientId, orderId: order.id, version: order.version });
    onClose();
  };
  return (
    <Question
      title={t('reopenTitle')}
      message={t('reopenHelp', { original: order.originalText })}
      confirmLabel={t('reopenConfirm')}
      onConfirm={reopen}
      onClose={onClose}
    />
  );
}

function OrderAction({ order }: { order: MedOrder }): ReactNode {
  const open = useOpen();
  const [isAsking, setAsking] = useState(false);
  const { patientId, id: orderId, drugName: drug } = order;
  if (order.review) {
    const review = (): void => open({ name: 'ReviewOrder', params: { patientId, orderId } });
    return (
      <Button
        kind="secondary"
        label={t('review')}
        spokenLabel={t('reviewNamed', { drug })}
        onPress={review}
      />
    );
  }
  const [action, Ask] =
    order.externalId === null ? (['stop', StopSheet] as const) : (['reopen', ReopenQuestion] as const);
  return (
    <>
      <Button
        kind="secondary"
        label={t(action)}
        spokenLabel={t(`${action}Named`, { drug })}
        onPress={() => setAsking(true)}
      />
      {isAsking && <Ask order={order} onClose={() => setAsking(false)} />}
    </>
  );
}

function OrderCard({ order, isOver }: { order: MedOrder; isOver: boolean }): ReactNode {
  const { when } = useTimes();
  return (
    <Card>
      <OrderSummary order={order} />
      {order.review && !isOver && <Text color="caution">{order.review.message}</Text>}
      <Row>
        <Row wrap grow gap="xs">
          {order.status !== 'active' && (
            <Pill
              tone={isOver ? 'neutral' : 'caution'}
              label={t(`status.${order.status}`, { when: when(order.inactiveSince ?? order.changedAt) })}
            />
          )}
          {order.isStat && !isOver && <Pill solid tone="urgent" label={t('stat')} />}
          {order.highAlert && !isOver && <Pill tone="caution" label={t('highAlert')} />}
          {order.externalId === null && <Pill label={t('byHand')} />}
        </Row>
        {!isOver && <OrderAction order={order} />}
      </Row>
    </Card>
  );
}

function Orders({ chart: { patient, orders } }: { chart: Chart }): ReactNode {
  const open = useOpen();
  const { now } = useTimes();
  const isByHand = takesOrdersByHand(patient);
  const groupOf = (order: MedOrder): string => {
    if (order.status === 'discontinued' || hasEnded(order, now)) return 'ended';
    return order.review ? 'waiting' : 'current';
  };
  return (
    <>
      <Body>
        {orders.length === 0 && (
          <EmptyState
            icon={ClipboardList}
            title={t('noOrders')}
            message={t(isByHand ? 'noOrdersHelp' : 'fromHospital')}
          />
        )}
        {(['waiting', 'current', 'ended'] as const).map((group) => {
          const members = orders.filter((order) => groupOf(order) === group);
          return (
            members.length > 0 && (
              <Section key={group} title={t(`group.${group}`)}>
                {members.map((order) => (
                  <OrderCard key={order.id} order={order} isOver={group === 'ended'} />
                ))}
              </Section>
            )
          );
        })}
      </Body>
      {isByHand && (
        <Footer>
          <Button
            icon={Plus}
            label={t('newOrder')}
            onPress={() => open({ name: 'NewOrder', params: { patientId: patient.id } })}
          />
        </Footer>
      )}
    </>
  );
}

export function PatientOrdersScreen({ route }: ScreenProps<'PatientOrders'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={route.params.patientId} title={t('orders')}>
      {(chart) => <Orders chart={chart} />}
    </PatientScreen>
  );
}
