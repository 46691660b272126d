import { getPatientVersion } from '@bedside/clinical/admissions';
import type { Patient } from '@bedside/clinical/patients';
import { editPatient } from '@bedside/contract/admissions';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { LeaveGuard, showFieldError } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { DetailsFields } from './details-fields';
import { t } from './strings';

const resolver = zodResolver(editPatient.input);

function EditForm({ patient }: { patient: Patient }): ReactNode {
  const { session } = useRuntime();
  const [isSaved, setSaved] = useState(false);
  const form = useForm({
    resolver,
    defaultValues: { patientId: patient.id, version: getPatientVersion(patient), details: patient },
  });
  const saveDetails = form.handleSubmit(async (input) => {
    try {
      await session.call(editPatient, input);
      toast.success(t('detailsSaved'));
      setSaved(true);
    } catch (error) {
      showFieldError(error, form.setError, ['details.mrn']);
    }
  });
  const { name, mrn, birthDate } = form.formState.dirtyFields.details ?? {};
  return (
    <FormProvider {...form}>
      <Body>
        <DetailsFields />
      </Body>
      <Footer>
        {[name, mrn, birthDate].includes(true) && (
          <Notice tone="caution" title={t('reprintBand')} message={t('reprintBandHelp')} />
        )}
        <Button label={t('saveDetails')} onPress={saveDetails} />
      </Footer>
      <LeaveGuard isDirty={form.formState.isDirty} isDone={isSaved} />
    </FormProvider>
  );
}

export function EditPatientScreen({ route }: ScreenProps<'EditPatient'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={route.params.patientId} title={t('title.details')}>
      {({ patient }) => <EditForm patient={patient} />}
    </PatientScreen>
  );
}
