import type { Dosing, MedOrder } from '@bedside/clinical/orders';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { writeSchedule } from '../orders/wording';
import { t } from './strings';
import { joinDetails, writeAmount, writeOrdered } from './wording';

function writeScale(dosing: Dosing): string[] {
  if (dosing.kind !== 'sliding-scale') return [];
  const { steps, unit, toGlucose } = dosing;
  return [
    ...steps.map(({ fromGlucose, dose }) =>
      t('scaleStep', { glucose: fromGlucose, dose: writeAmount({ value: dose, unit }) }),
    ),
    ...(toGlucose === null ? [] : [t('scaleTop', { glucose: toGlucose })]),
  ];
}

/** Each step of an order, and the prescriber's own words to hold them against. */
export function OrderDetails({ order }: { order: MedOrder }): ReactNode {
  const { when } = useTimes();
  return (
    <Card>
      {order.phases.map((phase, index) => (
        <Stack key={index} gap="none">
          <Text variant="strong">
            {joinDetails(writeOrdered(order, phase), writeSchedule(phase.schedule))}
          </Text>
          {writeScale(phase.dosing).map((step) => (
            <Text key={step}>{step}</Text>
          ))}
          <Text variant="caption" color="muted">
            {joinDetails(
              t('from', { when: when(phase.startsAt) }),
              phase.endsAt && t('until', { when: when(phase.endsAt) }),
              phase.count !== null && t('doses', { count: phase.count }),
            )}
          </Text>
        </Stack>
      ))}
      <Text variant="caption" color="muted">
        {t('asWritten', { text: order.originalText })}
      </Text>
    </Card>
  );
}
