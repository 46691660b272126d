import { type DoseKey, isDueNow, isSameDose } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { Card, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { DoseSheet } from './dose-sheet';
import { SlotCard } from './order-card';
import { t } from './strings';
import { useTimetable } from './use-timetable';

/** The rows that fit on a small phone. The rest are deferred, so that the first frame does not wait for them. */
const INITIAL_ROW_COUNT = 3;

/** The doses to give now, STAT ones first. */
export const DueDoses = memo(function DueDoses({
  chart,
  title,
  except = [],
  maxRowCount,
}: {
  chart: Chart;
  title: string;
  except?: DoseKey[];
  maxRowCount: number;
}): ReactNode {
  const [picked, setPicked] = useState<DoseKey | null>(null);
  const rowCount = useDeferredValue(maxRowCount, INITIAL_ROW_COUNT);
  const due = useTimetable(chart)
    .filter(
      (slot) =>
        isDueNow(slot) &&
        !except.some((dose) => isSameDose({ orderId: slot.order.id, dueAt: slot.dueAt }, dose)),
    )
    .sort((a, b) => Number(b.order.isStat) - Number(a.order.isStat));
  if (due.length === 0 && except.length > 0) return null;
  return (
    <Section title={title}>
      {due.slice(0, rowCount).map((slot) => (
        <SlotCard key={slot.order.id + slot.dueAt} slot={slot} onPress={setPicked} />
      ))}
      {due.length === 0 && (
        <Card>
          <Text color="muted">{t('nothingDue')}</Text>
        </Card>
      )}
      {picked && <DoseSheet chart={chart} dose={picked} onClose={() => setPicked(null)} />}
    </Section>
  );
});
