import { type DoseKey, type DoseSlot, orderNews } from '@bedside/clinical/medications';
import type { MedOrder, Phase } from '@bedside/clinical/orders';
import { dequal } from 'dequal';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { useNow } from '../../shell/runtime-context';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { writeSchedule } from '../orders/wording';
import { t } from './strings';
import { joinDetails, leadingPhase, nameOf, writeOrdered } from './wording';

export const slotTones: Record<DoseSlot['state'], Tone> = {
  upcoming: 'neutral',
  due: 'info',
  overdue: 'caution',
  missed: 'caution',
  given: 'pass',
  held: 'neutral',
  refused: 'neutral',
};

export function SlotPill({ slot: { state, dueAt, opensAt, closesAt } }: { slot: DoseSlot }): ReactNode {
  const { when, clock } = useTimes();
  const label = t(`state.${state}`, { at: when(dueAt), opens: clock(opensAt), closes: clock(closesAt) });
  return (
    <Pill tone={slotTones[state]} icon={slotTones[state] === 'caution' ? Clock : undefined} label={label} />
  );
}

export function OrderMarks({ order }: { order: MedOrder }): ReactNode {
  const news = orderNews(order, useNow());
  return (
    <>
      {order.isStat && <Pill solid tone="urgent" label={t('stat')} />}
      {news && order.status === 'active' && <Pill label={t(`news.${news}`)} />}
    </>
  );
}

interface OrderCardProps {
  order: MedOrder;
  phase?: Phase;
  onPress?: () => void;
}

/** An order in a list. Its children are pills that say where it stands. */
export function OrderCard({ order, phase, onPress, children }: PropsWithChildren<OrderCardProps>): ReactNode {
  const now = useNow();
  const shown = phase ?? leadingPhase(order, now);
  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <Text variant="heading">{nameOf(order)}</Text>
        <Text>
          {shown
            ? joinDetails(writeOrdered(order, shown), writeSchedule(shown.schedule))
            : order.originalText}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        {children}
        <OrderMarks order={order} />
        {order.highAlert && <Pill tone="caution" label={t('highAlert')} />}
      </Row>
    </Card>
  );
}

export const SlotCard = memo(function SlotCard({
  slot,
  onPress,
}: {
  slot: DoseSlot;
  onPress?: (dose: DoseKey) => void;
}): ReactNode {
  const { order, phase, dueAt } = slot;
  return (
    <OrderCard order={order} phase={phase} onPress={onPress && (() => onPress({ orderId: order.id, dueAt }))}>
      <SlotPill slot={slot} />
    </OrderCard>
  );
}, dequal);
