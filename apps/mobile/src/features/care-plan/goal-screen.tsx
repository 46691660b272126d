import { carePlanFacts } from '@bedside/clinical/care-plan';
import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { Bound } from '../../ui/form';
import { TextField } from '../../ui/text-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { findRecord, PlanForm } from './plan-form';
import { t } from './strings';

function GoalForm({ chart, corrects }: { chart: Chart; corrects?: Id }): ReactNode {
  const original = findRecord(chart, 'care-goal', corrects);
  const saving = useSaveOrCorrect(original);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(carePlanFacts['care-goal']),
    defaultValues: original?.body ?? { title: '' },
  });
  const save = handleSubmit((body) =>
    saving.save({ kind: 'care-goal', patientId: chart.patient.id, body }, t('goalSaved')),
  );
  return (
    <PlanForm saving={saving} isDirty={formState.isDirty} onSave={save}>
      <Bound control={control} name="title">
        {(field) => (
          <TextField {...field} kind="note" label={t('goal')} placeholder={t('goalExample')} autoFocus />
        )}
      </Bound>
    </PlanForm>
  );
}

export function GoalScreen({ route: { params } }: ScreenProps<'CareGoal'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('goal')}>
      {(chart) => <GoalForm chart={chart} corrects={params.corrects} />}
    </PatientScreen>
  );
}
