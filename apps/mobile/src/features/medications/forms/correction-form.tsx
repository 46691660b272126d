import { amendDose, type GivenDose } from '@bedside/clinical/medications';
import type { ChartRecord } from '@bedside/clinical/records';
import { zodResolver } from '@hookform/resolvers/zod';
import PillIcon from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../shell/routes';
import { useRuntime } from '../../../shell/runtime-context';
import { Button } from '../../../ui/button';
import { LeaveGuard } from '../../../ui/form';
import { Body, Footer } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { useSaveOrCorrect } from '../../corrections/use-save-or-correct';
import { PatientScreen } from '../../patients/patient-screen';
import { t } from '../strings';
import { nameOf } from '../wording';
import { GivenFields, givenSchema } from './given-fields';
import { WithheldForm } from './withheld-form';

function GivenCorrection({ original, body }: { original: ChartRecord; body: GivenDose }): ReactNode {
  const { clock } = useRuntime();
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  const { doseGiven, route, site } = body;
  const form = useForm({
    resolver: zodResolver(givenSchema),
    defaultValues: { doseGiven, route, site: site ?? '', occurredAt: original.occurredAt },
  });
  const submit = form.handleSubmit(({ occurredAt, ...amendment }) =>
    save({
      kind: 'dose',
      patientId: original.patientId,
      occurredAt: occurredAt ?? clock.now(),
      body: amendDose(body, amendment),
    }),
  );
  return (
    <FormProvider {...form}>
      <Body>
        <Text variant="heading">{nameOf(body)}</Text>
        <GivenFields unit={body.doseUnit} routes={[route]} />
      </Body>
      <Footer>
        <Button label={t('save')} onPress={submit} />
      </Footer>
      {reasonSheet}
      <LeaveGuard isDirty={form.formState.isDirty} isDone={isSaved} />
    </FormProvider>
  );
}

export function DoseCorrectionScreen({ route: { params } }: ScreenProps<'DoseCorrection'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('correctDose')}>
      {(chart) => {
        const original = chart.records.find(({ id }) => id === params.corrects);
        if (original?.kind !== 'dose') return <EmptyState icon={PillIcon} title={t('recordGone')} />;
        const { body } = original;
        return body.status === 'given' ? (
          <GivenCorrection original={original} body={body} />
        ) : (
          <WithheldForm chart={chart} body={body} original={original}>
            <Text variant="heading">{nameOf(body)}</Text>
          </WithheldForm>
        );
      }}
    </PatientScreen>
  );
}
