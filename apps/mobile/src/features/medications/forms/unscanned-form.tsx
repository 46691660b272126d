import { reasonSchema, text } from '@bedside/clinical/fields';
import { unscannedDoseBody } from '@bedside/clinical/medications';
import type { MedOrder, Route } from '@bedside/clinical/orders';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/button';
import { LinkCard, Section } from '../../../ui/card';
import { ChoiceField } from '../../../ui/chips';
import { Bound, LeaveGuard } from '../../../ui/form';
import { useTimes } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { Pill } from '../../../ui/pill';
import { ReasonField } from '../../../ui/reason-field';
import { Body } from '../../../ui/screen';
import { DiscardQuestion } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { useBand } from '../../patients/identification';
import { PatientScreen } from '../../patients/patient-screen';
import { headlineOf } from '../finding-words';
import { OrderCard } from '../order-card';
import { chips, t } from '../strings';
import { useSituation } from '../use-situation';
import { useTimetable } from '../use-timetable';
import { leadingPhase } from '../wording';
import { GivenFields, givenSchema } from './given-fields';
import { BandedFooter } from './order-form';

const units = ['mg', 'mcg', 'g', 'units', 'mEq', 'mL', 'tablet'].map((value) => ({ value, label: value }));
const usualRoutes: Route[] = ['intravenous', 'intramuscular', 'oral'];

const formSchema = givenSchema.extend({
  drugName: text(300),
  unit: text(40),
  dueAt: z.string(t('required')).nullable(),
  reason: reasonSchema,
});

function UnscannedForm({
  chart,
  order,
  onBack,
}: {
  chart: Chart;
  order: MedOrder | null;
  onBack: () => void;
}): ReactNode {
  const patientId = chart.patient.id;
  const [band, { now, when }, { situationNow }] = [useBand(patientId), useTimes(), useSituation(chart)];
  const { save, isSaved } = useSaveOrCorrect(undefined);
  const slots = useTimetable(chart).filter((slot) => slot.order.id === order?.id && slot.state !== 'given');
  const next = slots.find(({ state }) => state === 'upcoming');
  const doses = slots
    .filter((slot) => slot.state !== 'upcoming' || slot === next)
    .map(({ dueAt }) => ({ value: dueAt, label: when(dueAt) }));
  const orderedUnit = order && leadingPhase(order, now)?.dosing.unit;

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      drugName: order?.drugName ?? '',
      unit: orderedUnit ?? '',
      dueAt: doses.length > 0 ? undefined : null,
      doseGiven: '',
      route: order?.routes.length === 1 ? order.routes[0] : undefined,
      site: '',
      occurredAt: null,
      reason: '',
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const submit = form.handleSubmit(({ drugName, doseGiven: value, unit, occurredAt, ...entered }) => {
    const situation = { ...situationNow(), ...(occurredAt && { now: occurredAt }) };
    const body = unscannedDoseBody(
      { ...entered, order: order ?? drugName, amount: { value, unit } },
      situation,
    );
    return save({ kind: 'dose', patientId, band, occurredAt: situation.now, body }, t('saved'));
  });

  return (
    <FormProvider {...form}>
      <Body>
        {order ? (
          <OrderCard order={order} />
        ) : (
          <Bound control={control} name="drugName">
            {(field) => <TextField {...field} kind="code" label={t('drugName')} />}
          </Bound>
        )}
        {doses.length > 0 && (
          <Bound control={control} name="dueAt">
            {(field) => (
              <ChoiceField
                {...field}
                label={t('whichDose')}
                options={[...doses, { value: null, label: t('extraDose') }]}
              />
            )}
          </Bound>
        )}
        {!orderedUnit && (
          <Bound control={control} name="unit">
            {(field) => <ChoiceField {...field} label={t('unit')} options={units} />}
          </Bound>
        )}
        <GivenFields
          unit={useWatch({ control, name: 'unit' })}
          routes={order?.routes.length ? order.routes : usualRoutes}
        />
        <Bound control={control} name="reason">
          {(field) => <ReasonField {...field} label={t('reason')} reasons={chips('reasons.unscanned')} />}
        </Bound>
        <Button
          kind="quiet"
          label={t('otherOrder')}
          onPress={isDirty ? () => setConfirmingDiscard(true) : onBack}
        />
      </Body>
      <BandedFooter chart={chart} onSave={submit} />
      {isConfirmingDiscard && (
        <DiscardQuestion onConfirm={onBack} onClose={() => setConfirmingDiscard(false)} />
      )}
      <LeaveGuard isDirty={isDirty} isDone={isSaved} />
    </FormProvider>
  );
}

function WhatHappened({ chart }: { chart: Chart }): ReactNode {
  const [order, setOrder] = useState<MedOrder | null>();
  if (order !== undefined)
    return <UnscannedForm chart={chart} order={order} onBack={() => setOrder(undefined)} />;
  return (
    <Body>
      <Notice tone="caution" title={t('unscannedTitle')} message={t('unscannedHelp')} />
      <Section title={t('whichDrug')}>
        {chart.orders.map((each) => (
          <OrderCard key={each.id} order={each} onPress={() => setOrder(each)}>
            {each.status !== 'active' && <Pill label={headlineOf({ code: each.status })} />}
          </OrderCard>
        ))}
        <LinkCard title={t('noOrder')} onPress={() => setOrder(null)} />
      </Section>
    </Body>
  );
}

export function UnscannedDoseScreen({ route }: ScreenProps<'UnscannedDose'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('recordWhatHappened')}>
      {(chart) => <WhatHappened chart={chart} />}
    </PatientScreen>
  );
}
