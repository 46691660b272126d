import { reasonSchema } from '@bedside/clinical/fields';
import { aboutOrder, effectChecks, effectSchema } from '@bedside/clinical/medications';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/chips';
import { Bound, LeaveGuard } from '../../../ui/form';
import { Body, Footer } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { useBand } from '../../patients/identification';
import { RecordCard } from '../../records/record-card';
import { optional } from '../dose-fields';
import { OrderCard } from '../order-card';
import { t } from '../strings';
import { type OrderFormProps, orderScreen } from './order-form';

const formSchema = z.object({
  effect: z.enum(effectSchema.options, t('required')),
  note: optional(reasonSchema),
});
const effects = effectSchema.options.map((value) => ({ value, label: t(`effect.${value}`) }));

function EffectForm({ chart, order }: OrderFormProps): ReactNode {
  const { patientId } = order;
  const band = useBand(patientId);
  const { save, isSaved } = useSaveOrCorrect(undefined);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  const dose = effectChecks(chart).find((check) => check.order.id === order.id)?.dose;
  const submit = handleSubmit((entered) =>
    save({ kind: 'effect-check', patientId, band, body: { ...aboutOrder(order), ...entered } }, t('saved')),
  );
  return (
    <>
      <Body>
        {dose ? <RecordCard record={dose} /> : <OrderCard order={order} />}
        <Bound control={control} name="effect">
          {(field) => <ChoiceField {...field} label={t('effect')} options={effects} />}
        </Bound>
        <Bound control={control} name="note">
          {(field) => <TextField {...field} label={t('note')} hint={t('noteHint')} />}
        </Bound>
      </Body>
      <Footer>
        <Button label={t('save')} onPress={submit} />
      </Footer>
      <LeaveGuard isDirty={Object.keys(formState.dirtyFields).length > 0} isDone={isSaved} />
    </>
  );
}

export const EffectCheckScreen = orderScreen(t('effectCheck'), EffectForm);
