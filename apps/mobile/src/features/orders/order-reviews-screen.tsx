import { tallMan } from '@bedside/clinical/drugs';
import type { MedOrder } from '@bedside/clinical/orders';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { t } from './strings';
import { useOrderReviews } from './use-order-reviews';

function WaitingOrder({ order }: { order: MedOrder }): ReactNode {
  const { patientId, id: orderId } = order;
  const patient = useWorkingSet().census.find(({ id }) => id === patientId);
  const open = useOpen();
  const { relative } = useTimes();
  return (
    <Card onPress={() => open({ name: 'ReviewOrder', params: { patientId, orderId } })}>
      {patient && (
        <Text variant="label" color="action">
          {[patient.room, patient.name].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Row top>
        <Text variant="heading" grow>
          {tallMan(order.drugName)}
        </Text>
        {order.isStat && <Pill solid tone="urgent" label={t('stat')} />}
      </Row>
      <Text color="caution">{order.review?.message}</Text>
      <Text variant="caption" color="muted">
        {relative(order.changedAt)}
      </Text>
    </Card>
  );
}

export function OrderReviewsScreen({ route }: ScreenProps<'OrderReviews'>): ReactNode {
  const query = useOrderReviews(route.params?.unitId);
  const open = useOpen();
  return (
    <Screen requiresNetwork>
      <Header
        title={t('reviews')}
        subtitle={query.data?.length ? t('waiting', { count: query.data.length }) : undefined}
      />
      <Loaded query={query}>
        {(orders) => (
          <Body onRefresh={query.refresh}>
            {orders.length === 0 && (
              <EmptyState icon={ClipboardCheck} title={t('noReviews')} message={t('noReviewsHelp')} />
            )}
            {orders.map((order) => (
              <WaitingOrder key={order.id} order={order} />
            ))}
          </Body>
        )}
      </Loaded>
      <Footer>
        <Button kind="secondary" label={t('spellings')} onPress={() => open({ name: 'OrderSpellings' })} />
      </Footer>
    </Screen>
  );
}
