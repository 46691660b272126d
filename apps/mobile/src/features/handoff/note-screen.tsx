import { assignmentFacts } from '@bedside/clinical/assignments';
import { isKind } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Bound, LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { t } from './strings';

function NoteForm({ chart, corrects }: { chart: Chart; corrects: string | undefined }): ReactNode {
  const original = chart.records
    .filter((record) => isKind(record, 'handoff-note'))
    .find(({ id }) => id === corrects);
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(assignmentFacts['handoff-note']),
    defaultValues: { note: original?.body.note ?? '' },
  });
  const submit = handleSubmit((body) =>
    save({ kind: 'handoff-note', patientId: chart.patient.id, body }, t('noteSaved')),
  );
  return (
    <>
      <Body>
        <Bound control={control} name="note">
          {(field) => <TextField {...field} kind="note" label={t('noteLabel')} autoFocus />}
        </Bound>
      </Body>
      <Footer>
        <Button label={t('save')} onPress={submit} />
      </Footer>
      {reasonSheet}
      <LeaveGuard isDirty={formState.isDirty} isDone={isSaved} />
    </>
  );
}

export function NoteScreen({ route: { params } }: ScreenProps<'HandoffNote'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('note')}>
      {(chart) => <NoteForm key={params.corrects} chart={chart} corrects={params.corrects} />}
    </PatientScreen>
  );
}
