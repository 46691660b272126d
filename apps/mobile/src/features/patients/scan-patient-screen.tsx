import type { Chart } from '@bedside/contract/patients';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useEffect, useState } from 'react';
import { TypedEntry } from '../../scanning/typed-entry';
import { Viewfinder } from '../../scanning/viewfinder';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { Button } from '../../ui/button';
import { useIsInFront } from '../../ui/overlay';
import { Body, Footer, Header, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useBedsideScans } from './identification';
import { PatientScreen } from './patient-screen';
import { t } from './strings';

function BandScanner(): ReactNode {
  const [isTyping, setTyping] = useState(false);
  return (
    <>
      <Body>
        {useIsInFront() && <Viewfinder />}
        <Text color="muted" center>
          {t('aim')}
        </Text>
      </Body>
      <Footer>
        <Button kind="secondary" icon={Keyboard} label={t('typeCode')} onPress={() => setTyping(true)} />
      </Footer>
      {isTyping && <TypedEntry onClose={() => setTyping(false)} />}
    </>
  );
}

function ExpectedBandScanner({ chart }: { chart: Chart }): ReactNode {
  const open = useOpen();
  const band = useBedsideScans(chart, () => undefined);
  const patientId = chart.patient.id;
  useEffect(() => {
    if (band) open({ name: 'Chart', params: { patientId } });
  }, [band, open, patientId]);
  return <BandScanner />;
}

export function ScanPatientScreen({ route: { params } }: ScreenProps<'ScanPatient'>): ReactNode {
  return params ? (
    <PatientScreen patientId={params.patientId} title={t('scanPatient')}>
      {(chart) => <ExpectedBandScanner chart={chart} />}
    </PatientScreen>
  ) : (
    <Screen>
      <Header title={t('scanPatient')} />
      <BandScanner />
    </Screen>
  );
}
