import { getPatientVersion } from '@bedside/clinical/admissions';
import type { Patient } from '@bedside/clinical/patients';
import { replaceBand } from '@bedside/contract/admissions';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { Bound } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { ReasonField } from '../../ui/reason-field';
import { Body, Footer } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { PatientScreen } from '../patients/patient-screen';
import { evictChart } from './evict-chart';
import { t } from './strings';

const resolver = zodResolver(replaceBand.input.pick({ reason: true }));
const reasons = [t('bandReason.lost'), t('bandReason.damaged'), t('bandReason.details')];

function ReplaceBandForm({ patient, onDone }: { patient: Patient; onDone: () => void }): ReactNode {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: '' } });
  const submitReplacement = handleSubmit(async ({ reason }) => {
    await session.call(replaceBand, { patientId: patient.id, version: getPatientVersion(patient), reason });
    await evictChart(mutate, patient.id);
    toast.success(t('bandReplaced'));
    onDone();
  });
  return (
    <>
      <Body>
        <Notice tone="caution" title={t('bandWarning')} message={t('bandWarningHelp')} />
        <Bound control={control} name="reason">
          {(field) => <ReasonField {...field} label={t('bandReason')} reasons={reasons} />}
        </Bound>
      </Body>
      <Footer>
        <Button label={t('replaceBand')} onPress={submitReplacement} />
      </Footer>
    </>
  );
}

export function ReplaceBandScreen({ route: { params }, navigation }: ScreenProps<'ReplaceBand'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={params.patientId} title={t('title.band')}>
      {({ patient }) => (
        <ReplaceBandForm patient={patient} onDone={() => navigation.replace('Wristband', params)} />
      )}
    </PatientScreen>
  );
}
