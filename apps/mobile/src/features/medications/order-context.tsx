import type { DoseTaken } from '@bedside/clinical/medications';
import { latestReading, listLatestVitalSets, writeVitals } from '@bedside/clinical/observations';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { useTimes } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { t } from './strings';
import { joinDetails, writeAmount } from './wording';

/** "Hold if pulse under 60" is only of use beside the pulse. */
export function Instructions({ order, chart: { records } }: { order: MedOrder; chart: Chart }): ReactNode {
  const { relative } = useTimes();
  if (!order.instructions) return null;
  const [sets, glucose] = [listLatestVitalSets(records), latestReading(records, 'glucose')];
  const vitalsLines = sets.map(({ occurredAt, body }) =>
    t('vitalsAt', { ago: relative(occurredAt), values: writeVitals(body).join(', ') }),
  );
  const readings = [
    ...(sets.length > 0 ? vitalsLines : [t('noVitals')]),
    ...(glucose &&
    !sets.some(({ occurredAt, body }) => occurredAt === glucose.at && body.glucose === glucose.value)
      ? [t('glucoseAt', { ago: relative(glucose.at), value: glucose.value })]
      : []),
  ];
  return <Notice tone="info" title={order.instructions} message={readings.join('\n')} />;
}

export function LastDose({ dose, isBag }: { dose: DoseTaken | undefined; isBag?: boolean }): ReactNode {
  const { when, relative } = useTimes();
  const details =
    dose &&
    joinDetails(
      dose.amount && writeAmount(dose.amount),
      `${when(dose.givenAt)} (${relative(dose.givenAt)})`,
      dose.givenBy,
    );
  return (
    <Text variant="label">
      {details ? t(isBag ? 'lastBag' : 'lastDose', { details }) : t('notGivenLately')}
    </Text>
  );
}
