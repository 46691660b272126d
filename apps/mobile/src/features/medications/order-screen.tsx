import { isOutstanding } from '@bedside/clinical/medications';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useDoseView } from './dose-sheet';
import { type OrderFormProps, orderScreen } from './forms/order-form';
import { t } from './strings';
import { useTimetable } from './use-timetable';
import { nameOf } from './wording';

function Order({ chart, order }: OrderFormProps): ReactNode {
  const next = useTimetable(chart).find((slot) => slot.order.id === order.id && isOutstanding(slot));
  const { summary, actions } = useDoseView(chart, order, next?.dueAt ?? null, useOpen());
  return (
    <>
      <Body>
        <Text variant="title">{nameOf(order)}</Text>
        {summary}
      </Body>
      <Footer>{actions}</Footer>
    </>
  );
}

/** One order and its next dose, for a link from elsewhere, such as a message's tag. */
export const OrderScreen = orderScreen(t('order'), Order);
