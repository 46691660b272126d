import { reasonSchema, text } from '@bedside/clinical/fields';
import { MAX_CODE_LENGTH, type Scan } from '@bedside/clinical/identification';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRuntime } from '../shell/runtime-context';
import { Button } from '../ui/button';
import { Bound } from '../ui/form';
import { ReasonField } from '../ui/reason-field';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { t } from './strings';

const formSchema = z.object({ code: text(MAX_CODE_LENGTH), reason: reasonSchema });

export function TypedEntry({ onClose }: { onClose: () => void }): ReactNode {
  const { scans } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', reason: '' },
  });

  // The code is for whoever listens beneath this sheet, so it is reported once the sheet has gone.
  const result = useRef<Scan>(null);
  useEffect(() => () => void (result.current && scans.report(result.current)), [scans]);
  const finish = (scan: Scan): void => {
    result.current = scan;
    onClose();
  };
  const submit = (): Promise<unknown> => handleSubmit((form) => finish({ method: 'typed', ...form }))();

  return (
    <Sheet
      title={t('type')}
      onClose={onClose}
      onScan={finish}
      footer={<Button label={t('useCode')} onPress={submit} />}
    >
      <Bound control={control} name="code">
        {(field) => <TextField {...field} kind="code" label={t('code')} hint={t('audited')} autoFocus />}
      </Bound>
      <Bound control={control} name="reason">
        {(field) => (
          <ReasonField
            {...field}
            label={t('why')}
            reasons={[t('damaged'), t('scannerFailed'), t('noCameraReason')]}
          />
        )}
      </Bound>
    </Sheet>
  );
}
