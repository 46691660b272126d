import { reasonSchema } from '@bedside/clinical/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { ReasonField } from '../../ui/reason-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { useReviews } from './use-board';

const formSchema = z.object({ note: reasonSchema });

interface ReviewProps {
  outcome: 'reviewed' | 'accept' | 'dismiss';
  /** Names the record, since the sheet covers it. */
  subject: string;
  onConfirm: (note: string) => Promise<unknown>;
}

function ReviewSheet({ outcome, subject, onConfirm, onClose }: ReviewProps & { onClose: () => void }): ReactNode {
  const { refresh } = useReviews();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { note: '' } });
  const confirm = form.handleSubmit(async ({ note }) => {
    await onConfirm(note).finally(() => void refresh());
    toast.success(t(`${outcome}.done`));
    onClose();
  });
  const label = t(`${outcome}.button`);
  return (
    <Sheet title={label} onClose={onClose} footer={<Button label={label} onPress={confirm} />}>
      <Text variant="strong">{subject}</Text>
      <Text color="muted">{t(`${outcome}.help`)}</Text>
      <Bound control={form.control} name="note">
        {(field) => <ReasonField {...field} label={t('note')} reasons={t(`${outcome}.reasons`).split('|')} />}
      </Bound>
    </Sheet>
  );
}

/** Asks for a note, and then settles one record. */
export function ReviewButton(props: ReviewProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button grow kind="secondary" label={t(`${props.outcome}.button`)} onPress={() => setOpen(true)} />
      {isOpen && <ReviewSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
