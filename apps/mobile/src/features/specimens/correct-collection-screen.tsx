import type { ChartRecord } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { LeaveGuard } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TimeField } from '../../ui/time-field';
import { useSaveOrCorrect } from '../corrections/use-save-or-correct';
import { PatientScreen } from '../patients/patient-screen';
import { useContainerForm } from './container-fields';
import { t } from './strings';

function Correction({ chart, original }: { chart: Chart; original: ChartRecord<'collection'> }): ReactNode {
  const { clock } = useRuntime();
  const { kind, body, patientId } = original;
  const [at, setAt] = useState<Instant | null>(original.occurredAt);
  const ordered = chart.labOrders.find(({ id }) => id === body.orderId)?.container ?? null;
  const { fields, isDirty, submit } = useContainerForm(ordered, body);
  const { save, isSaved, reasonSheet } = useSaveOrCorrect(original);
  const correct = (): Promise<unknown> =>
    submit((chosen) =>
      save({ kind, patientId, body: { ...body, ...chosen }, occurredAt: at ?? clock.now() }),
    );
  return (
    <>
      <Body>
        <Text variant="heading">{body.test}</Text>
        <TimeField label={t('time')} value={at} onChange={setAt} />
        {fields}
      </Body>
      <Footer>
        <Button label={t('saveCorrection')} onPress={correct} />
      </Footer>
      {reasonSheet}
      <LeaveGuard isDirty={isDirty || at !== original.occurredAt} isDone={isSaved} />
    </>
  );
}

export function CorrectCollectionScreen({ route: { params } }: ScreenProps<'CorrectCollection'>): ReactNode {
  return (
    <PatientScreen patientId={params.patientId} title={t('correctCollection')}>
      {(chart) => <Correction chart={chart} original={params.original} />}
    </PatientScreen>
  );
}
