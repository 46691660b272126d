import { reasonSchema } from '@bedside/clinical/fields';
import { aboutOrder, type DoseKey, type WithheldDose } from '@bedside/clinical/medications';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/chips';
import { Bound, LeaveGuard } from '../../../ui/form';
import { ReasonField } from '../../../ui/reason-field';
import { Body, Footer } from '../../../ui/screen';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { useBand } from '../../patients/identification';
import { OrderCard, SlotCard } from '../order-card';
import { chips, t } from '../strings';
import { useTimetable } from '../use-timetable';
import { type AboutOrder, BandedFooter, type OrderFormProps, orderScreen } from './order-form';

const formSchema = z.object({ status: z.enum(['held', 'refused']), reason: reasonSchema });
const statuses = formSchema.shape.status.options.map((value) => ({ value, label: t(`state.${value}`) }));

interface WithheldFormProps {
  chart: Chart;
  body: WithheldDose;
  /** The record that this corrects. */
  original?: ChartRecord;
  disabled?: boolean;
}

export function WithheldForm({
  chart,
  body,
  original,
  disabled,
  children,
}: PropsWithChildren<WithheldFormProps>): ReactNode {
  const patientId = chart.patient.id;
  const band = useBand(patientId);
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { status: body.status, reason: body.reason },
  });
  const status = useWatch({ control, name: 'status' });
  const chooseStatus = (chosen: WithheldDose['status']): void => {
    if (chosen !== status) setValue('reason', '');
    setValue('status', chosen);
  };
  const submit = handleSubmit((entered) =>
    save({ kind: 'dose', patientId, band, body: { ...body, ...entered } }, t('saved')),
  );
  return (
    <>
      <Body>
        {children}
        <ChoiceField label={t('whatHappened')} options={statuses} value={status} onChange={chooseStatus} />
        <Bound control={control} name="reason">
          {(field) => (
            <ReasonField {...field} key={status} label={t('reason')} reasons={chips(`reasons.${status}`)} />
          )}
        </Bound>
      </Body>
      {original ? (
        <Footer>
          <Button label={t('save')} onPress={submit} />
        </Footer>
      ) : (
        <BandedFooter chart={chart} onSave={submit} disabled={disabled} />
      )}
      {reasonSheet}
      <LeaveGuard isDirty={formState.isDirty} isDone={isSaved} />
    </>
  );
}

function NewWithheldForm({
  chart,
  order,
  params: { dueAt },
}: OrderFormProps<AboutOrder & DoseKey>): ReactNode {
  const slot = useTimetable(chart).find((each) => each.order.id === order.id && each.dueAt === dueAt);
  return (
    <WithheldForm
      chart={chart}
      body={{ ...aboutOrder(order), dueAt, status: 'held', reason: '' }}
      disabled={slot?.state === 'given'}
    >
      {slot ? <SlotCard slot={slot} /> : <OrderCard order={order} />}
    </WithheldForm>
  );
}

export const DoseWithheldScreen = orderScreen(t('withhold'), NewWithheldForm);
