import { declareDowntime, endDowntime, type UnitLink } from '@bedside/contract/hospital-link';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { ReasonField } from '../../ui/reason-field';
import { Question, Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toasts';
import { t } from './strings';

function DeclareSheet({ unit, onClose }: { unit: UnitLink; onClose: () => void }): ReactNode {
  const { session } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(declareDowntime.input),
    defaultValues: { unitId: unit.unitId, reason: '' },
  });
  const declare = handleSubmit(async (declaration) => {
    await session.call(declareDowntime, declaration);
    toast.success(t('declared'));
    onClose();
  });
  return (
    <Sheet
      title={t('declareTitle', { unit: unit.name })}
      onClose={onClose}
      footer={<Button label={t('declare')} onPress={declare} />}
    >
      <Text>{t('declareHelp')}</Text>
      <Bound control={control} name="reason">
        {(field) => <ReasonField {...field} label={t('reason')} reasons={[t('unplanned'), t('planned')]} />}
      </Bound>
    </Sheet>
  );
}

export function DeclareDowntime({ unit }: { unit: UnitLink }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button tone="caution" label={t('declare')} onPress={() => setOpen(true)} />
      {isOpen && <DeclareSheet unit={unit} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Asks first only while the link is still down, when ending it blocks the unit's doses. */
export function EndDowntime({ unit: { unitId, downSince } }: { unit: UnitLink }): ReactNode {
  const { session } = useRuntime();
  const [isAsking, setAsking] = useState(false);
  const end = async (): Promise<void> => {
    await session.call(endDowntime, { unitId });
    toast.success(t('ended'));
  };
  if (downSince === null) return <Button label={t('end')} onPress={end} />;
  return (
    <>
      <Button kind="quiet" tone="caution" label={t('end')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Question
          title={t('endTitle')}
          message={t('endMessage')}
          confirmLabel={t('end')}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
