import type { Unit } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import { plainCode } from '@bedside/clinical/identification';
import { admitPatient } from '@bedside/contract/admissions';
import type { OutputOf } from '@bedside/contract/endpoint';
import { zodResolver } from '@hookform/resolvers/zod';
import Hospital from 'lucide-react-native/icons/hospital';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useSWRConfig } from 'swr';
import { useScan } from '../../scanning/use-scan';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Bound, LeaveGuard, showFieldError } from '../../ui/form';
import { Notice } from '../../ui/notice';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Question } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { toast } from '../../ui/toasts';
import { useUnitLinks } from '../hospital-link/use-link';
import { BedFields } from './bed-fields';
import { DetailsFields } from './details-fields';
import { evictChart } from './evict-chart';
import { t } from './strings';

const resolver = zodResolver(admitPatient.input.omit({ confirmedPatientId: true }));

type AdmitFormProps = Pick<ScreenProps<'AdmitPatient'>, 'navigation'> & { units: Unit[] };

function AdmitForm({ units, navigation }: AdmitFormProps): ReactNode {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const [reply, setReply] = useState<OutputOf<typeof admitPatient> | null>(null);
  const form = useForm({
    resolver,
    defaultValues: {
      unitId: units[0]?.id,
      room: '',
      bandCode: '',
      details: { name: '', mrn: '', birthDate: '', allergies: [] },
    },
  });
  const { control, formState, getValues, handleSubmit, setError, setValue } = form;
  useScan(({ code }) => setValue('bandCode', plainCode(code), { shouldDirty: true, shouldValidate: true }));

  const submitAdmission = (confirmedPatientId: Id | null): Promise<void> =>
    handleSubmit(async (values) => {
      try {
        const result = await session.call(admitPatient, { ...values, confirmedPatientId });
        await evictChart(mutate, result.patient.id);
        setReply(result);
      } catch (error) {
        showFieldError(error, setError, ['details.mrn', 'bandCode']);
        setReply(null);
      }
    })();

  // Navigation waits for the render in which `LeaveGuard` is released.
  const patientId = reply?.status === 'admitted' ? reply.patient.id : null;
  useEffect(() => {
    if (patientId === null) return;
    toast.success(t('admitted'));
    const needsBand = getValues('bandCode').trim() === '';
    navigation.replace('Chart', { patientId });
    if (needsBand) navigation.push('Wristband', { patientId });
  }, [patientId, navigation, getValues]);

  return (
    <FormProvider {...form}>
      <Body>
        <DetailsFields />
        <BedFields units={units} />
        <Bound control={control} name="bandCode">
          {(field) => <TextField {...field} kind="code" label={t('bandCode')} hint={t('bandCodeHint')} />}
        </Bound>
      </Body>
      <Footer>
        {formState.errors.details && <Notice tone="caution" title={t('incomplete')} />}
        <Button label={t('admit')} onPress={() => submitAdmission(null)} />
      </Footer>
      {reply?.status === 'confirm-readmission' && (
        <Question
          title={t('readmitTitle', { name: reply.patient.name })}
          message={t('readmitMessage')}
          confirmLabel={t('readmit')}
          onConfirm={() => submitAdmission(reply.patient.id)}
          onClose={() => setReply(null)}
        />
      )}
      <LeaveGuard isDirty={formState.isDirty && patientId === null} isDone={false} />
    </FormProvider>
  );
}

export function AdmitScreen({ navigation }: ScreenProps<'AdmitPatient'>): ReactNode {
  const { facility, me, units } = useWorkingSet();
  const downtimeUnitIds = useUnitLinks().flatMap(({ unitId, downtimeSince }) =>
    downtimeSince ? [unitId] : [],
  );
  const unitIds = facility.hasHospitalLink ? downtimeUnitIds : me.unitIds;
  const obstacle = facility.hasHospitalLink ? 'hospitalAdmits' : 'noUnit';
  return (
    <Screen requiresNetwork>
      <Header title={t('admitTitle')} />
      {unitIds.length > 0 ? (
        <AdmitForm units={units.filter(({ id }) => unitIds.includes(id))} navigation={navigation} />
      ) : (
        <EmptyState icon={Hospital} title={t(obstacle)} message={t(`${obstacle}Help`)} />
      )}
    </Screen>
  );
}
