import { type ChartRecord, currentRecords } from '@bedside/clinical/records';
import { isDueLater, type LabOrderState, specimenOverdueAt } from '@bedside/clinical/specimens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { t } from './strings';
import { Tube } from './tube';

function StatusPill({ order }: { order: LabOrderState }): ReactNode {
  const { now, when } = useTimes();
  const { status, collectedAt, requestState, dueAt } = order;
  if (status === 'cancelled') return <Pill label={t('cancelled')} />;
  if (status === 'collected') {
    const label = collectedAt ? t('collectedAt', { when: when(collectedAt) }) : t('collected');
    return <Pill tone="pass" icon={CircleCheck} label={label} />;
  }
  if (requestState === 'on-hold') return <Pill tone="caution" label={t('onHold')} />;
  const timing = isDueLater(order, now) ? 'notDue' : now > specimenOverdueAt(order) ? 'overdue' : 'due';
  return (
    <Pill
      tone={timing === 'due' ? 'neutral' : 'caution'}
      icon={Clock}
      label={t(timing, { when: when(dueAt) })}
    />
  );
}

interface LabOrderCardProps {
  order: LabOrderState;
  records: ChartRecord[];
  isScanned?: boolean;
  onPress?: () => void;
}

export function LabOrderCard({ order, records, isScanned, onPress }: LabOrderCardProps): ReactNode {
  const { now, when } = useTimes();
  const { id, test, container, priority, instructions, draw } = order;
  const isOpen = order.status === 'ordered';
  const attempt = currentRecords(records, 'collection-attempt').findLast(
    ({ body }) => body.orderId === id && body.draw === draw,
  );
  return (
    <Card onPress={onPress} tone={isScanned ? 'pass' : undefined}>
      <Row gap="m">
        <Tube container={container} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="strong">{test}</Text>
            <Text variant="caption" color="muted">
              {container ?? t('noContainer')}
            </Text>
            {isOpen && instructions ? <Text variant="caption">{instructions}</Text> : null}
            {isOpen && attempt && (
              <Text variant="caption" color="caution">
                {t('lastTry', { when: when(attempt.occurredAt), reason: attempt.body.reason })}
              </Text>
            )}
          </Stack>
          <Row wrap gap="xs">
            {isScanned && <Pill solid tone="pass" icon={CircleCheck} label={t('scanned')} />}
            {isOpen && priority !== 'routine' && (
              <Pill tone="urgent" solid={priority === 'stat'} label={t(`priority.${priority}`)} />
            )}
            {(!isScanned || isDueLater(order, now)) && <StatusPill order={order} />}
            {draw > 1 && <Pill tone="info" label={t('redraw.title')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
