import type { Id } from '@bedside/clinical/fields';
import { labPrioritySchema, usualContainer } from '@bedside/clinical/specimens';
import { enterLabOrder } from '@bedside/contract/specimens';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/chips';
import { Bound, LeaveGuard } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { containerOptions } from './container-fields';
import { t } from './strings';

const priorities = labPrioritySchema.options.map((value) => ({ value, label: t(`priority.${value}`) }));
const resolver = zodResolver(enterLabOrder.input.omit({ patientId: true, orderId: true }));

function OrderForm({ patientId }: { patientId: Id }): ReactNode {
  const { session, newId } = useRuntime();
  const [orderId] = useState(() => newId());
  const [isSaved, setSaved] = useState(false);
  const [hasChosenContainer, setChosenContainer] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver,
    defaultValues: { test: '', container: '', priority: 'routine', dueAt: null, instructions: '' },
  });
  const save = handleSubmit(async (order) => {
    await session.call(enterLabOrder, { ...order, patientId, orderId });
    toast.success(t('orderSaved'));
    setSaved(true);
  });
  return (
    <>
      <Body>
        <Bound control={control} name="test">
          {(field) => (
            <TextField
              {...field}
              label={t('test')}
              autoFocus
              onChange={(test) => {
                field.onChange(test);
                if (!hasChosenContainer) setValue('container', usualContainer(test.trim()) ?? '');
              }}
            />
          )}
        </Bound>
        <Bound control={control} name="priority">
          {(field) => <ChoiceField {...field} label={t('urgency')} options={priorities} />}
        </Bound>
        <Bound control={control} name="dueAt">
          {(field) => <TimeField {...field} label={t('dueLabel')} allowsFuture />}
        </Bound>
        <Bound control={control} name="container">
          {(field) => (
            <ChoiceField
              {...field}
              label={t('container')}
              options={containerOptions(null)}
              onChange={(container) => {
                field.onChange(container);
                setChosenContainer(true);
              }}
            />
          )}
        </Bound>
        <Bound control={control} name="instructions">
          {(field) => <TextField {...field} kind="note" label={t('instructions')} />}
        </Bound>
      </Body>
      <Footer>
        {formState.errors.container && <Notice tone="caution" title={t('chooseContainer')} />}
        <Button label={t('saveOrder')} onPress={save} />
      </Footer>
      <LeaveGuard isDirty={formState.isDirty} isDone={isSaved} />
    </>
  );
}

export function NewLabOrderScreen({ route: { params } }: ScreenProps<'NewLabOrder'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={params.patientId} title={t('newOrderTitle')}>
      {() => <OrderForm patientId={params.patientId} />}
    </PatientScreen>
  );
}
