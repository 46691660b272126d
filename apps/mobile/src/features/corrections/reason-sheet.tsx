import { type Id, reasonSchema } from '@bedside/clinical/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { type Draft, useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { ReasonField } from '../../ui/reason-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { t } from './strings';

const formSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  purpose: 'correct' | 'withdraw';
  /** The version that `draft` replaces. */
  of: Id;
  draft: Draft;
  onSaved?: () => void;
  onClose: () => void;
}

/** Asks why a record changes, and stores its next version. Every correction ends here. */
export function ReasonSheet({ purpose, of, draft, onSaved, onClose }: ReasonSheetProps): ReactNode {
  const record = useRecordFacts();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const save = handleSubmit(async ({ reason }) => {
    await record({ ...draft, correction: { of, reason, enteredInError: purpose === 'withdraw' } });
    toast.success(t(`${purpose}.done`));
    onClose();
    onSaved?.();
  });
  return (
    <Sheet
      title={t(`${purpose}.title`)}
      onClose={onClose}
      footer={<Button label={t(`${purpose}.confirm`)} onPress={save} />}
    >
      <Text>{t(`${purpose}.help`)}</Text>
      <Bound control={control} name="reason">
        {(field) => (
          <ReasonField {...field} label={t('reason')} reasons={t(`${purpose}.reasons`).split('|')} />
        )}
      </Bound>
    </Sheet>
  );
}
