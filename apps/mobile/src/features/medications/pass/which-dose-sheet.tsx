import { type DoseKey, isSameDose } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { Sheet } from '../../../ui/sheet';
import { OrderCard, SlotCard } from '../order-card';
import { t } from '../strings';
import { useTimetable } from '../use-timetable';

interface WhichDoseProps {
  chart: Chart;
  doses: DoseKey[];
  onChoose: (dose: DoseKey | null) => void;
}

export function WhichDoseSheet({ chart, doses, onChoose }: WhichDoseProps): ReactNode {
  const slots = useTimetable(chart);
  return (
    <Sheet title={t('whichOrder')} onClose={() => onChoose(null)}>
      {doses.map((dose, index) => {
        const slot = slots.find(({ order, dueAt }) => isSameDose({ orderId: order.id, dueAt }, dose));
        const order = chart.orders.find(({ id }) => id === dose.orderId);
        if (slot) return <SlotCard key={index} slot={slot} onPress={onChoose} />;
        return order && <OrderCard key={index} order={order} onPress={() => onChoose(dose)} />;
      })}
    </Sheet>
  );
}
