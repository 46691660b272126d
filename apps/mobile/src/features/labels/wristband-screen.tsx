import type { ReactNode } from 'react';
import type { ScreenProps } from '../../shell/routes';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { PatientScreen } from '../patients/patient-screen';
import { LabelPreview } from './label-preview';
import { patientLabel } from './patient-label';
import { PrintButtons } from './print-buttons';
import { t } from './strings';

export function WristbandScreen({ route }: ScreenProps<'Wristband'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('wristband')}>
      {({ patient }) => {
        const label = patientLabel(patient, { kind: 'wristband', code: patient.wristbandCode, lines: [] });
        return (
          <>
            <Body>
              <LabelPreview label={label} />
              <Notice tone="info" title={t('checkFirst')} message={t('checkFirstAdvice')} />
            </Body>
            <Footer>
              <PrintButtons patientId={patient.id} labels={[label]} />
            </Footer>
          </>
        );
      }}
    </PatientScreen>
  );
}
