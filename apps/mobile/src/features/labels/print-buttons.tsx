import type { Id } from '@bedside/clinical/fields';
import { type Label, LABEL_MM } from '@bedside/clinical/labels';
import { printLabels } from '@bedside/contract/labels';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { printHtml } from '../../platform/print';
import { useIsOnline, useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { explain } from '../../ui/explain';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { labelsAsHtml } from './label-html';
import { t } from './strings';

export interface PrintJob {
  patientId: Id;
  labels: Label[];
}

export function PrintButtons({ patientId, labels }: PrintJob): ReactNode {
  const { session } = useRuntime();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<string>();
  const print = async (): Promise<void> => {
    setFailure(undefined);
    toast.dismiss();
    try {
      await session.call(printLabels, { patientId, labels });
      toast.success(t('sent'));
    } catch (error) {
      setFailure(explain(error));
    }
  };
  return (
    <>
      {failure ? <Notice tone="caution" title={t('notPrinted')} message={failure} /> : null}
      {!isOnline && (
        <Text variant="caption" color="muted" center>
          {t('needsNetwork')}
        </Text>
      )}
      <Button
        icon={Printer}
        label={t('toPrinter', { count: labels.length })}
        disabled={!isOnline}
        onPress={print}
      />
      <Button
        kind="secondary"
        label={t('viaDialog')}
        onPress={async () => printHtml(await labelsAsHtml(labels), LABEL_MM)}
      />
    </>
  );
}
