import { type DoseKey, isDueNow, isSameDose } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Card, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { DoseSheet } from './dose-sheet';
import { SlotCard } from './order-card';
import { t } from './strings';
import { useTimetable } from './use-timetable';

/** The doses to give now, STAT ones first. */
export function DueDoses({
  chart,
  title,
  except = [],
  initialCount,
}: {
  chart: Chart;
  title: string;
  except?: DoseKey[];
  /** The rows in the first frame. The rest are deferred, so that a scan's verdict does not wait for them. */
  initialCount: number;
}): ReactNode {
  const [picked, setPicked] = useState<DoseKey | null>(null);
  const maxCount = useDeferredValue(Infinity, initialCount);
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
      {due.slice(0, maxCount).map((slot) => (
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
}
