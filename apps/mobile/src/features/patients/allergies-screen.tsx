import { allergyList, allergySchema } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../shell/routes';
import { useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ChoiceField } from '../../ui/chips';
import { Bound } from '../../ui/form';
import { Body, Footer } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RecordList } from '../records/record-list';
import { toast } from '../../ui/toasts';
import { PatientScreen } from './patient-screen';
import { t } from './strings';

const categories = (['medication', 'food', 'environment'] as const).map((value) => ({
  value,
  label: t(`category.${value}`),
}));

function AddAllergy({ patientId, onClose }: { patientId: string; onClose: () => void }): ReactNode {
  const record = useRecordFacts();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(allergySchema),
    defaultValues: { substance: '', category: 'medication', reaction: null },
  });
  const save = handleSubmit(async (body) => {
    await record({ kind: 'allergy', patientId, body });
    toast.success(t('allergySaved'));
    onClose();
  });
  return (
    <Sheet title={t('addAllergy')} onClose={onClose} footer={<Button label={t('save')} onPress={save} />}>
      <Bound control={control} name="substance">
        {(field) => <TextField {...field} kind="name" label={t('substance')} autoFocus />}
      </Bound>
      <Bound control={control} name="category">
        {(field) => <ChoiceField {...field} label={t('category')} options={categories} />}
      </Bound>
      <Bound control={control} name="reaction">
        {(field) => (
          <TextField
            {...field}
            label={t('reaction')}
            value={field.value ?? ''}
            onChange={(text) => field.onChange(text.trimStart() || null)}
          />
        )}
      </Bound>
    </Sheet>
  );
}

function Allergies({ chart }: { chart: Chart }): ReactNode {
  const { patient, records } = chart;
  const [isAdding, setAdding] = useState(false);
  const { status } = allergyList(patient, records);
  return (
    <>
      <Body>
        {status !== 'listed' && (
          <EmptyState icon={ShieldAlert} title={t(`allergies.${status}`)} message={t('askAboutAllergies')} />
        )}
        {patient.allergies.length > 0 && (
          <Section title={t('fromAdmission')}>
            {patient.allergies.map(({ substance, reaction }, index) => (
              <Card key={index}>
                <Text variant="strong">{substance}</Text>
                {reaction ? (
                  <Text variant="caption" color="muted">
                    {reaction}
                  </Text>
                ) : null}
              </Card>
            ))}
          </Section>
        )}
        <RecordList chart={chart} kinds={['allergy']} isWholeInChart />
      </Body>
      <Footer>
        <Button icon={Plus} label={t('addAllergy')} onPress={() => setAdding(true)} />
      </Footer>
      {isAdding && <AddAllergy patientId={patient.id} onClose={() => setAdding(false)} />}
    </>
  );
}

export function AllergiesScreen({ route }: ScreenProps<'Allergies'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('allergies')}>
      {(chart) => <Allergies chart={chart} />}
    </PatientScreen>
  );
}
