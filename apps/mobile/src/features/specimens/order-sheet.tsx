import { type LabOrderState, mayCancelByHand } from '@bedside/clinical/specimens';
import type { Chart } from '@bedside/contract/patients';
import { cancelLabOrder } from '@bedside/contract/specimens';
import Ban from 'lucide-react-native/icons/ban';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import type { ScanListener } from '../../scanning/scan-router';
import { useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useRecordFacts } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { LinkCard } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ReasonQuestion } from '../../ui/reason-question';
import { Sheet } from '../../ui/sheet';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { TubeLabels } from './tube-labels';

interface OrderSheetProps {
  chart: Chart;
  order: LabOrderState;
  onScan: ScanListener;
  onClose: () => void;
}

type Change = 'unable' | 'redraw' | 'cancel';

function useChanges(
  patientId: string,
  order: LabOrderState,
): Record<Change, (reason: string) => Promise<unknown>> {
  const [{ session }, record] = [useRuntime(), useRecordFacts()];
  const { id: orderId, test, draw, version, labelBarcode: retiredLabel } = order;
  return {
    unable: (reason) =>
      record({ kind: 'collection-attempt', patientId, body: { orderId, test, draw, reason } }),
    redraw: (reason) =>
      record({ kind: 'redraw', patientId, body: { orderId, test, draw: draw + 1, reason, retiredLabel } }),
    cancel: (reason) => session.call(cancelLabOrder, { patientId, orderId, version, reason }),
  };
}

/** All that can be done with an order, short of collecting it. */
export function OrderSheet({ chart: { patient }, order, onScan, onClose }: OrderSheetProps): ReactNode {
  const [open, { me }, changes] = [useOpen(), useWorkingSet(), useChanges(patient.id, order)];
  const [step, setStep] = useState<Change | 'label' | null>(null);
  const { id, test, status, requestState } = order;

  if (step === 'label')
    return <TubeLabels patient={patient} orders={[order]} onScan={onScan} onClose={onClose} />;
  if (step) {
    const confirm = async (reason: string): Promise<void> => {
      await changes[step](reason);
      toast.success(t(`${step}.done`));
      if (step === 'redraw') setStep('label');
      else onClose();
    };
    return (
      <ReasonQuestion
        title={t(`${step}.title`)}
        message={t(`${step}.message`, { test })}
        label={t('reason')}
        reasons={t(`${step}.reasons`).split('|')}
        confirmLabel={t(`${step}.confirm`)}
        onConfirm={confirm}
        onClose={onClose}
      />
    );
  }

  const message = (): void => {
    onClose();
    open({
      name: 'NewThread',
      params: { patientId: patient.id, contextType: 'order', contextId: id, orderKind: 'lab', subject: test },
    });
  };
  return (
    <Sheet title={test} onClose={onClose}>
      <Stack gap="s">
        {status === 'ordered' && (
          <>
            <LinkCard icon={Printer} title={t('printLabel')} onPress={() => setStep('label')} />
            <LinkCard icon={CircleSlash} title={t('unable.title')} onPress={() => setStep('unable')} />
          </>
        )}
        {status === 'collected' && requestState === 'active' && (
          <LinkCard icon={RotateCcw} title={t('redraw.title')} onPress={() => setStep('redraw')} />
        )}
        <LinkCard icon={MessageSquare} title={t('message')} onPress={message} />
        {status === 'ordered' && me.role === 'charge' && mayCancelByHand(order, patient) && (
          <LinkCard icon={Ban} title={t('cancel.title')} onPress={() => setStep('cancel')} />
        )}
      </Stack>
    </Sheet>
  );
}
