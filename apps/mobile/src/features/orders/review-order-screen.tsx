import type { Id } from '@bedside/clinical/fields';
import { completeOrder } from '@bedside/contract/orders';
import type { Chart } from '@bedside/contract/patients';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { PatientScreen } from '../patients/patient-screen';
import { OrderForm } from './order-form';
import { t } from './strings';
import { useOrderCommand } from './use-order-command';

function Review({ chart, orderId }: { chart: Chart; orderId: Id }): ReactNode {
  const send = useOrderCommand();
  const waiting = chart.orders.find(
    ({ id, review, status }) => id === orderId && review && status !== 'discontinued',
  );
  // The form stays on the version that it was opened with, so that nothing typed vanishes unannounced.
  const [seen, setSeen] = useState(waiting);
  if (!seen && waiting) setSeen(waiting);
  if (!seen?.review) return <EmptyState icon={ClipboardCheck} title={t('noLongerWaits')} />;
  const { patientId, version } = seen;

  return (
    <>
      <Card style={styles.original}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          aria-label={t('original')}
          persistentScrollbar
        >
          <Text variant="label" color="muted">
            {t('original')}
          </Text>
          <Text variant="caption" selectable>
            {seen.originalText}
          </Text>
        </ScrollView>
      </Card>
      <OrderForm
        key={version}
        chart={chart}
        reviewed={seen}
        onSave={(order, remember) => send(completeOrder, { patientId, orderId, version, order, remember })}
      >
        {waiting?.version === version ? (
          <Notice tone="caution" title={seen.review.message} />
        ) : (
          <Notice tone="caution" title={t(waiting ? 'changedMeanwhile' : 'noLongerWaits')}>
            {waiting && <Button kind="secondary" label={t('startAgain')} onPress={() => setSeen(waiting)} />}
          </Notice>
        )}
      </OrderForm>
    </>
  );
}

export function ReviewOrderScreen({ route }: ScreenProps<'ReviewOrder'>): ReactNode {
  const { patientId, orderId } = route.params;
  return (
    <PatientScreen requiresNetwork patientId={patientId} title={t('reviewOrder')}>
      {(chart) => <Review key={orderId} chart={chart} orderId={orderId} />}
    </PatientScreen>
  );
}

const styles = StyleSheet.create({
  // It stays in view while the form scrolls, but leaves room for the keyboard.
  original: {
    maxHeight: '22%',
    marginHorizontal: space.m,
    marginVertical: space.s,
    paddingVertical: space.s,
  },
});
