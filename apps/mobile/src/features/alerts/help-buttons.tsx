import { helpNoteSchema } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsOnline } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button, IconButton } from '../../ui/button';
import { Bound } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { t } from './strings';
import { useCallForHelp } from './use-call-for-help';

export function PatientHelpButton({ chart }: { chart: Chart }): ReactNode {
  const call = useCallForHelp();
  return (
    <IconButton
      tone="urgent"
      icon={Siren}
      label={t('helpHere')}
      onPress={() => call({ patientId: chart.patient.id })}
    />
  );
}

function WhereSheet({ unitId, onClose }: { unitId: Id; onClose: () => void }): ReactNode {
  const call = useCallForHelp();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ note: helpNoteSchema })),
    defaultValues: { note: '' },
  });
  const send = handleSubmit(async ({ note }) => {
    await call({ patientId: null, unitId, note });
    onClose();
  });
  return (
    <Sheet
      title={t('where')}
      onClose={onClose}
      footer={<Button tone="urgent" label={t('sendPlace')} onPress={send} />}
    >
      <Bound control={control} name="note">
        {(field) => <TextField {...field} label={t('whereLabel')} hint={t('whereHint')} autoFocus />}
      </Bound>
    </Sheet>
  );
}

/** Calls first and asks where afterwards. Only a nurse who belongs to several units has to choose one. */
export function UnitHelpButton(): ReactNode {
  const [{ me, units }, call, isOnline] = [useWorkingSet(), useCallForHelp(), useIsOnline()];
  const [isChoosing, setChoosing] = useState(false);
  const [calledUnitId, setCalledUnitId] = useState<Id | null>(null);
  const myUnits = units.filter(({ id }) => me.unitIds.includes(id));
  const [first, second] = myUnits;
  if (!first) return null;

  const callUnit = async (unitId: Id): Promise<void> => {
    await call({ patientId: null, unitId });
    setChoosing(false);
    if (isOnline) setCalledUnitId(unitId);
  };
  return (
    <>
      <Button
        kind="secondary"
        tone="urgent"
        icon={Siren}
        label={t('help')}
        onPress={() => (second ? setChoosing(true) : callUnit(first.id))}
      />
      {isChoosing && (
        <Sheet title={t('whichUnit')} onClose={() => setChoosing(false)}>
          {myUnits.map(({ id, name }) => (
            <Button key={id} tone="urgent" label={name} onPress={() => callUnit(id)} />
          ))}
        </Sheet>
      )}
      {calledUnitId && <WhereSheet unitId={calledUnitId} onClose={() => setCalledUnitId(null)} />}
    </>
  );
}
