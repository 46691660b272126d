import { getPatientVersion } from '@bedside/clinical/admissions';
import type { Patient } from '@bedside/clinical/patients';
import { admitPatient, transferPatient } from '@bedside/contract/admissions';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { BedFields } from './bed-fields';
import { t } from './strings';

const resolver = zodResolver(admitPatient.input.pick({ unitId: true, room: true }));

function TransferForm({ patient, onDone }: { patient: Patient; onDone: () => void }): ReactNode {
  const { session } = useRuntime();
  const { units } = useWorkingSet();
  const form = useForm({ resolver, defaultValues: { unitId: patient.unitId, room: '' } });
  const targetUnitId = useWatch({ control: form.control, name: 'unitId' });
  const submitTransfer = form.handleSubmit(async ({ room }) => {
    const version = getPatientVersion(patient);
    await session.call(transferPatient, { patientId: patient.id, version, targetUnitId, room });
    toast.success(t('transferred'));
    onDone();
  });
  return (
    <FormProvider {...form}>
      <Body>
        <BedFields units={units} />
        {targetUnitId !== patient.unitId && (
          <Notice tone="info" title={t('otherUnit')} message={t('otherUnitHelp')} />
        )}
      </Body>
      <Footer>
        <Button label={t('transfer')} onPress={submitTransfer} />
      </Footer>
    </FormProvider>
  );
}

export function TransferScreen({ route, navigation }: ScreenProps<'TransferPatient'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={route.params.patientId} title={t('title.transfer')}>
      {({ patient }) => <TransferForm patient={patient} onDone={() => navigation.popToTop()} />}
    </PatientScreen>
  );
}
