import { carePlanFacts } from '@bedside/clinical/care-plan';
import { instantSchema } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Routes, ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { useTimes } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { ReasonField } from '../../ui/reason-field';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { findRecord, PlanForm } from './plan-form';
import { t } from './strings';

const formSchema = carePlanFacts['task-outcome'].safeExtend({ at: instantSchema.nullable() });
const states = (['done', 'not_done'] as const).map((value) => ({ value, label: t(`state.${value}`) }));

function OutcomeForm({
  chart,
  patientId,
  outcome,
  corrects,
}: Routes['TaskOutcome'] & { chart: Chart }): ReactNode {
  const [{ clock }, times] = [useRuntime(), useTimes()];
  const original = findRecord(chart, 'task-outcome', corrects);
  const saving = useSaveOrCorrect(original);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...outcome, at: original?.occurredAt ?? null },
  });
  const state = useWatch({ control, name: 'state' });
  const save = handleSubmit(({ at, ...body }) =>
    saving.save(
      { kind: 'task-outcome', patientId, body, occurredAt: at ?? clock.now(), dependsOn: [body.taskId] },
      t(`saved.${body.state}`),
    ),
  );
  return (
    <PlanForm saving={saving} isDirty={formState.isDirty} onSave={save}>
      <Stack gap="none">
        <Text variant="heading">{outcome.title}</Text>
        <Text color="muted">{t('dueAt', { when: times.when(outcome.dueAt) })}</Text>
      </Stack>
      <Bound control={control} name="state">
        {(field) => <ChoiceField {...field} label={t('outcome')} options={states} />}
      </Bound>
      <Bound control={control} name="note">
        {(field) => {
          const note = {
            ...field,
            value: field.value ?? '',
            onChange: (text: string) => field.onChange(text.trimStart() || null),
          };
          return state === 'done' ? (
            <TextField {...note} kind="note" label={t('note')} />
          ) : (
            <ReasonField {...note} label={t('whyNot')} reasons={t('whyNotReasons').split('|')} />
          );
        }}
      </Bound>
      <Bound control={control} name="at">
        {(field) => <TimeField {...field} label={t('time')} />}
      </Bound>
    </PlanForm>
  );
}

export function OutcomeScreen({ route: { params } }: ScreenProps<'TaskOutcome'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('task')}>
      {(chart) => <OutcomeForm {...params} chart={chart} />}
    </PatientScreen>
  );
}
