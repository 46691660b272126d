import { type DoseKey, isDueNow, isSameDose } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Card, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { DoseSheet } from './dose-sheet';
import { SlotCard } from './order-card';
import { t } from './strings';
import { useTimetable } from './use-timetable';

const FIRST_SCREENFUL = 4;

/** The doses to give now, STAT ones first. */
export function DueDoses({
  chart,
  title,
  except = [],
}: {
  chart: Chart;
  title: string;
  except?: DoseKey[];
}): ReactNode {
  const [picked, setPicked] = useState<DoseKey | null>(null);
  // The verdict on the scan that opens a screen must not wait for rows that are out of view.
  const most = useDeferredValue(Infinity, FIRST_SCREENFUL);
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
      {due.slice(0, most).map((slot) => (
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
