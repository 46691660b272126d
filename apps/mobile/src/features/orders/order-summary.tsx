import { tallMan } from '@bedside/clinical/drugs';
import {
  type EnteredOrder,
  type Phase,
  writeDosing,
  writeFrequency,
  writeRange,
} from '@bedside/clinical/orders';
import type { ReactNode } from 'react';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { t } from './strings';
import { writeRoutes } from './wording';

function writeScale({ dosing }: Phase): string[] {
  if (dosing.kind !== 'sliding-scale') return [];
  const { steps, toGlucose, unit } = dosing;
  const rows = steps.map(({ fromGlucose: from, dose }, index) => {
    const next = steps[index + 1];
    const [to, amount] = [
      next ? next.fromGlucose - 1 : toGlucose,
      writeRange({ low: dose, high: dose, unit }),
    ];
    return to === null ? t('scaleTop', { from, amount }) : t('scaleRow', { from, to, amount });
  });
  return toGlucose === null ? rows : [...rows, t('scaleAbove', { to: toGlucose })];
}

/** An order in words, as the med pass will run it. */
export function OrderSummary({ order }: { order: EnteredOrder }): ReactNode {
  const { when } = useTimes();
  const { drugName, routes, phases, maxPerDay: limit } = order;
  return (
    <>
      <Text variant="heading">{tallMan(drugName)}</Text>
      {phases.map((phase, index) => (
        <Stack key={index} gap="none">
          <Text variant="strong">{`${writeDosing(phase.dosing)} · ${writeRoutes(routes)}`}</Text>
          {writeScale(phase).map((row) => (
            <Text key={row}>{row}</Text>
          ))}
          <Text>{writeFrequency([phase])}</Text>
          <Text variant="caption" color="muted">
            {phase.endsAt
              ? t('fromUntil', { from: when(phase.startsAt), until: when(phase.endsAt) })
              : t('from', { from: when(phase.startsAt) })}
          </Text>
        </Stack>
      ))}
      {limit && (
        <Text>
          {t('atMost', { amount: writeRange({ low: limit.value, high: limit.value, unit: limit.unit }) })}
        </Text>
      )}
    </>
  );
}
