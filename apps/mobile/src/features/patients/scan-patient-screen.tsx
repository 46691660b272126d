import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useEffect } from 'react';
import { CameraScanner } from '../../scanning/camera-scanner';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { Header, Screen } from '../../ui/screen';
import { useBedsideScans } from './identification';
import { PatientScreen } from './patient-screen';
import { t } from './strings';

function ExpectedBandScanner({ chart }: { chart: Chart }): ReactNode {
  const open = useOpen();
  const band = useBedsideScans(chart, () => undefined);
  const patientId = chart.patient.id;
  useEffect(() => {
    if (band) open({ name: 'Chart', params: { patientId } });
  }, [band, open, patientId]);
  return <CameraScanner instructions={t('aim')} />;
}

export function ScanPatientScreen({ route: { params } }: ScreenProps<'ScanPatient'>): ReactNode {
  return params ? (
    <PatientScreen patientId={params.patientId} title={t('scanPatient')}>
      {(chart) => <ExpectedBandScanner chart={chart} />}
    </PatientScreen>
  ) : (
    <Screen>
      <Header title={t('scanPatient')} />
      <CameraScanner instructions={t('aim')} />
    </Screen>
  );
}
