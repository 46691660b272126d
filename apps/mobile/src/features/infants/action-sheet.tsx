import { type Id, reasonSchema } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import { afterAction, isChilling, type MilkAction, type MilkContainer } from '@bedside/clinical/infants';
import { type Instant, instantSchema } from '@bedside/clinical/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useNow } from '../../shell/runtime-context';
import { useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { ReasonField } from '../../ui/reason-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { toast } from '../../ui/toasts';
import { ExpiryPreview } from './milk-card';
import { t } from './strings';
import { writeVolume } from './volume';

interface ActionSheetProps {
  patientId: Id;
  container: MilkContainer;
  label: Scan | null;
  action: MilkAction;
  onSaved: () => void;
  onClose: () => void;
}

/** Confirms one event in a container's life, and shows first what it does to the expiry. */
export function ActionSheet({
  patientId,
  container,
  label,
  action,
  onSaved,
  onClose,
}: ActionSheetProps): ReactNode {
  const [record, now] = [useRecordFacts(), useNow()];
  const needsNote = action === 'fortify' || action === 'discard';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ at: instantSchema.nullable(), note: needsNote ? reasonSchema : z.string() }),
    ),
    defaultValues: { at: null, note: '' },
  });
  const doneAt: Instant = useWatch({ control, name: 'at' }) ?? now;
  const save = handleSubmit(async ({ at, note }) => {
    const { id: containerId, motherId, origin } = container;
    const body = { motherId, containerId, action, label, note: note || null };
    await record({
      kind: 'milk-event',
      patientId,
      body,
      dependsOn: [origin.id],
      ...(at && { occurredAt: at }),
    });
    toast.success(t('eventRecord', { did: t(`did.${action}`).toLowerCase() }));
    onSaved();
  });

  return (
    <Sheet
      title={t(`action.${action}`)}
      onClose={onClose}
      footer={<Button label={t('confirm')} onPress={save} />}
    >
      {action === 'discard' ? (
        <Text>{t('discardMessage', { volume: writeVolume(container.volumeMl) })}</Text>
      ) : (
        <ExpiryPreview life={afterAction(container, action, doneAt)} />
      )}
      {needsNote && (
        <Bound control={control} name="note">
          {(field) =>
            action === 'discard' ? (
              <ReasonField {...field} label={t('reason')} reasons={t('discardReasons').split('|')} />
            ) : (
              <TextField {...field} label={t('fortifier')} autoFocus />
            )
          }
        </Bound>
      )}
      {action !== 'discard' && !isChilling(action) && (
        <Bound control={control} name="at">
          {(field) => <TimeField {...field} label={t('time')} />}
        </Bound>
      )}
    </Sheet>
  );
}
