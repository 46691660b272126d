import type { MedOrder } from '@bedside/clinical/orders';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { t } from './strings';
import { describePhase } from './wording';

/** Each step of an order, and the prescriber's own words to hold them against. */
export function OrderDetails({ order }: { order: MedOrder }): ReactNode {
  const { when } = useTimes();
  const phases = order.phases.map((phase) => describePhase(order, phase, when));
  return (
    <Card>
      {phases.map(({ directions, scale, period }, index) => (
        <Stack key={index} gap="none">
          <Text variant="strong">{directions}</Text>
          {scale.map((step) => (
            <Text key={step}>{step}</Text>
          ))}
          <Text variant="caption" color="muted">
            {period}
          </Text>
        </Stack>
      ))}
      <Text variant="caption" color="muted">
        {t('asWritten', { text: order.originalText })}
      </Text>
    </Card>
  );
}
