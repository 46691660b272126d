import { carePlanFacts, openGoals } from '@bedside/clinical/care-plan';
import type { Id } from '@bedside/clinical/fields';
import { instantSchema } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { formatDuration } from '../../ui/format';
import { TextField } from '../../ui/text-field';
import { TimeField } from '../../ui/time-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { findRecord, PlanForm } from './plan-form';
import { t } from './strings';

const formSchema = carePlanFacts['care-task'].extend({ dueAt: instantSchema.nullable() });

const repeats = [
  { value: null, label: t('noRepeat') },
  ...[15, 30, 60, 120, 240, 360, 480, 720, 1440].map((value) => ({ value, label: formatDuration(value) })),
];

function TaskForm({ chart, corrects }: { chart: Chart; corrects?: Id }): ReactNode {
  const { clock } = useRuntime();
  const original = findRecord(chart, 'care-task', corrects);
  const saving = useSaveOrCorrect(original);
  const goals = openGoals(chart.records).map(({ id, title }) => ({ value: id, label: title }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: '', dueAt: null, everyMinutes: null, goalId: null, ...original?.body },
  });
  const save = handleSubmit((values) => {
    const body = { ...values, dueAt: values.dueAt ?? clock.now() };
    const dependsOn = body.goalId ? [body.goalId] : [];
    return saving.save({ kind: 'care-task', patientId: chart.patient.id, body, dependsOn }, t('taskSaved'));
  });
  return (
    <PlanForm saving={saving} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="title">
        {(field) => (
          <TextField {...field} label={t('task')} placeholder={t('taskExample')} autoFocus={!original} />
        )}
      </Bound>
      <Bound control={control} name="dueAt">
        {(field) => <TimeField {...field} label={t('due')} allowsFuture />}
      </Bound>
      <Bound control={control} name="everyMinutes">
        {(field) => <ChoiceField<number | null> {...field} label={t('repeat')} options={repeats} />}
      </Bound>
      {goals.length > 0 && (
        <Bound control={control} name="goalId">
          {(field) => (
            <ChoiceField<Id | null>
              {...field}
              label={t('forGoal')}
              options={[{ value: null, label: t('noGoal') }, ...goals]}
            />
          )}
        </Bound>
      )}
    </PlanForm>
  );
}

export function TaskScreen({ route: { params } }: ScreenProps<'CareTask'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('task')}>
      {(chart) => <TaskForm chart={chart} corrects={params.corrects} />}
    </PatientScreen>
  );
}
