import { isBaby } from '@bedside/clinical/infants';
import type { Chart } from '@bedside/contract/patients';
import type { ReactNode } from 'react';
import { ScanPrompt } from '../../scanning/scan-prompt';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { PatientScreen } from '../patients/patient-screen';
import { BandCard } from './band-card';
import { t } from './strings';
import { usePairing } from './use-pairing';

function Pairing({ chart, onDone }: { chart: Chart; onDone: () => void }): ReactNode {
  const { hasOwnBand, relative } = usePairing(chart);
  const [own, other] = isBaby(chart.patient) ? (['baby', 'mother'] as const) : (['mother', 'baby'] as const);
  const names = (relative ? [relative] : chart.relatives).map(({ name }) => name).join('\n');
  const isPaired = hasOwnBand && relative !== undefined;
  return (
    <>
      <Body>
        {isPaired && <Notice tone="pass" title={t('paired')} />}
        <BandCard relation={own} wearer={chart.patient.name} isScanned={hasOwnBand} />
        <BandCard relation={other} wearer={names} isScanned={relative !== undefined} />
      </Body>
      <Footer>
        {isPaired ? (
          <Button label={t('done')} onPress={onDone} />
        ) : (
          <ScanPrompt prompt={t(`scan.${hasOwnBand ? other : own}`)} />
        )}
      </Footer>
    </>
  );
}

export function PairingScreen({ route, navigation }: ScreenProps<'Pairing'>): ReactNode {
  return (
    <PatientScreen patientId={route.params.patientId} title={t('pairing')}>
      {(chart) => <Pairing chart={chart} onDone={() => navigation.goBack()} />}
    </PatientScreen>
  );
}
