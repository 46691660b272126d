import { enterOrder } from '@bedside/contract/orders';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { PatientScreen } from '../patients/patient-screen';
import { OrderForm } from './order-form';
import { t } from './strings';
import { useOrderCommand } from './use-order-command';

export function NewOrderScreen({ route }: ScreenProps<'NewOrder'>): ReactNode {
  const { patientId } = route.params;
  const send = useOrderCommand();
  // One id for the life of the form, so that saving again after a lost reply cannot double the order.
  const [orderId] = useState(useRuntime().newId);
  return (
    <PatientScreen requiresNetwork patientId={patientId} title={t('newOrder')}>
      {(chart) => (
        <OrderForm chart={chart} onSave={(order) => send(enterOrder, { patientId, orderId, order })} />
      )}
    </PatientScreen>
  );
}
