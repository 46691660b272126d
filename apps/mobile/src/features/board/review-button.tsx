import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { ReasonQuestion } from '../../ui/reason-question';
import { toast } from '../../ui/toasts';
import { t } from './strings';

interface ReviewButtonProps {
  outcome: 'reviewed' | 'accept' | 'dismiss';
  /** Names the record, since the sheet covers it. */
  subject: string;
  onConfirm: (note: string) => Promise<unknown>;
}

/** Asks for a note, and then settles one record. */
export function ReviewButton({ outcome, subject, onConfirm }: ReviewButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const label = t(`${outcome}.button`);
  const confirm = async (note: string): Promise<void> => {
    await onConfirm(note);
    toast.success(t(`${outcome}.done`));
    setOpen(false);
  };
  return (
    <>
      <Button grow kind="secondary" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <ReasonQuestion
          title={label}
          message={`${subject}\n\n${t(`${outcome}.help`)}`}
          label={t('note')}
          reasons={t(`${outcome}.reasons`).split('|')}
          confirmLabel={label}
          onConfirm={confirm}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
