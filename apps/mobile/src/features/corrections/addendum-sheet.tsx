import { correctionFacts } from '@bedside/clinical/corrections';
import type { ChartRecord } from '@bedside/clinical/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { t } from './strings';

interface AddendumSheetProps {
  about: ChartRecord;
  /** It stays mounted while closed, so that closing it loses no text. */
  isOpen: boolean;
  onClose: () => void;
}

const formSchema = correctionFacts.addendum.pick({ note: true });

export function AddendumSheet({ about: { id, patientId }, isOpen, onClose }: AddendumSheetProps): ReactNode {
  const record = useRecordFacts();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const save = handleSubmit(async ({ note }) => {
    await record({ kind: 'addendum', patientId, body: { recordId: id, note }, dependsOn: [id] });
    toast.success(t('addendumSaved'));
    reset();
    onClose();
  });
  return (
    isOpen && (
      <Sheet
        title={t('addAddendum')}
        onClose={onClose}
        footer={<Button label={t('saveAddendum')} onPress={save} />}
      >
        <Bound control={control} name="note">
          {(field) => (
            <TextField {...field} kind="note" label={t('addendum')} hint={t('addendumHelp')} autoFocus />
          )}
        </Bound>
      </Sheet>
    )
  );
}
