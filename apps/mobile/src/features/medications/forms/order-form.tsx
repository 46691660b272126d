import type { Id } from '@bedside/clinical/fields';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import PillIcon from 'lucide-react-native/icons/pill';
import type { ComponentType, ReactNode } from 'react';
import { ScanPrompt } from '../../../scanning/scan-prompt';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { useBedsideScans, warnOfScan } from '../../patients/identification';
import { PatientScreen } from '../../patients/patient-screen';
import { t } from '../strings';

export interface AboutOrder {
  patientId: Id;
  orderId: Id;
}

export interface OrderFormProps<Params = AboutOrder> {
  chart: Chart;
  order: MedOrder;
  params: Params;
}

/** Makes a screen of a form about one order. */
export function orderScreen<Params extends AboutOrder>(
  title: string,
  Form: ComponentType<OrderFormProps<Params>>,
): (props: { route: { params: Params } }) => ReactNode {
  return function OrderScreen({ route: { params } }) {
    return (
      <PatientScreen patientId={params.patientId} title={title}>
        {(chart) => {
          const order = chart.orders.find(({ id }) => id === params.orderId);
          return order ? (
            <Form key={order.id} chart={chart} order={order} params={params} />
          ) : (
            <EmptyState icon={PillIcon} title={t('orderGone')} />
          );
        }}
      </PatientScreen>
    );
  };
}

/** Save, which is off until the patient's band has been scanned. */
export function BandedFooter({
  chart,
  onSave,
  disabled,
}: {
  chart: Chart;
  onSave: () => unknown;
  disabled?: boolean;
}): ReactNode {
  const band = useBedsideScans(chart, () => warnOfScan(t('onlyTheBand')));
  return (
    <Footer>
      {!band && <ScanPrompt prompt={t('scanBand')} />}
      <Button label={t('save')} disabled={!band || disabled} onPress={onSave} />
    </Footer>
  );
}
