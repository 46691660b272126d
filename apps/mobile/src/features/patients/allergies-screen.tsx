import { type Allergy, allergyList } from '@bedside/clinical/patients';
import type { Chart } from '@bedside/contract/patients';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { useRecordFacts } from '../../sync/use-queue';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Body, Footer } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { RecordList } from '../records/record-list';
import { toast } from '../../ui/toasts';
import { AllergySheet } from './allergy-sheet';
import { PatientScreen } from './patient-screen';
import { t } from './strings';

function Allergies({ chart }: { chart: Chart }): ReactNode {
  const { patient, records } = chart;
  const [isAdding, setAdding] = useState(false);
  const { status } = allergyList(patient, records);
  const record = useRecordFacts();
  const saveAllergy = async (body: Allergy): Promise<void> => {
    await record({ kind: 'allergy', patientId: patient.id, body });
    toast.success(t('allergySaved'));
  };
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
      {isAdding && <AllergySheet onSave={saveAllergy} onClose={() => setAdding(false)} />}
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
