import { type DoseKey, isSameDose } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useArrivingScan } from '../../../scanning/use-arriving-scan';
import type { ScreenProps } from '../../../shell/routes';
import { useRuntime } from '../../../shell/runtime-context';
import { AfterFirstFrame } from '../../../ui/after-first-frame';
import { LeaveGuard } from '../../../ui/form';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useBedsideScans, warnOfScan } from '../../patients/identification';
import { PatientScreen } from '../../patients/patient-screen';
import { t } from '../strings';
import { useSituation } from '../use-situation';
import { DoseCard } from './dose-card';
import { checkBedside, getCachedChecks, isScanned, Pass } from './pass';
import { PassBody } from './pass-body';
import { PassFooter } from './pass-footer';
import { useConfirm } from './use-confirm';
import { usePackScans } from './use-pack-scans';
import { WhichDoseSheet } from './which-dose-sheet';

/** From this many doses on, the cards tighten so that five fit on a small phone. */
const CROWD = 4;

/** A dose picked from a list waits on the pass for its pack. */
function usePickedDose(pass: Pass, dose: DoseKey | undefined): void {
  const { newId } = useRuntime();
  useLayoutEffect(() => {
    if (dose)
      pass.put(
        pass.lines.find((line) => isSameDose(line, dose)) ?? {
          ...dose,
          id: newId(),
          packs: [],
          overrides: {},
        },
      );
  }, [pass, newId, dose]);
}

function MedPass({
  chart,
  route: { params },
  navigation,
}: ScreenProps<'MedPass'> & { chart: Chart }): ReactNode {
  const { patientId } = params;
  const { clock } = useRuntime();
  const [pass] = useState(() => new Pass());
  const lines = useStore(pass.state, (state) => state.lines);
  const stage = useStore(pass.state, (state) => state.stage);
  const { situation, situationNow } = useSituation(chart);
  const { onPack, choice, choose } = usePackScans(pass, patientId, situationNow);
  const confirm = useConfirm(pass, situationNow);

  const band = useBedsideScans(chart, (scan, recognised) => {
    if (pass.state.getState().stage !== 'scanning') warnOfScan(t('confirming'));
    else if (recognised && recognised.destination?.name !== 'MedPass')
      warnOfScan(t('notADrug', { what: recognised.what }));
    else onPack(scan);
  });
  usePickedDose(pass, params.dose);
  useArrivingScan(params.scan);
  useEffect(() => {
    if (stage === 'charted') navigation.popTo('Chart', { patientId, tab: 'meds' });
  }, [stage, navigation, patientId]);

  const checks = getCachedChecks(lines, situation);
  const scanned = checks.filter(({ attempt }) => isScanned(attempt));
  const bedside = checkBedside(situation, band, clock.isVerified);
  const isOpenedByScan = params.scan !== undefined;
  return (
    <>
      <PassBody pass={pass} chart={chart} hasBand={band !== null} isOpenedByScan={isOpenedByScan}>
        {checks.length > 0 && (
          <Stack gap={checks.length >= CROWD ? 'xs' : 's'}>
            {checks.map((check) => (
              <DoseCard
                key={check.attempt.id}
                pass={pass}
                chart={chart}
                check={check}
                bedside={bedside}
                isCrowded={checks.length >= CROWD}
              />
            ))}
          </Stack>
        )}
        {lines.some(({ claim }) => claim === 'unanswered') && (
          <Notice tone="caution" icon={WifiOff} title={t('unclaimed')} message={t('unclaimedHelp')} />
        )}
      </PassBody>
      <AfterFirstFrame isEnabled={isOpenedByScan}>
        <PassFooter scanned={scanned} bedside={bedside} onConfirm={confirm} />
      </AfterFirstFrame>
      {choice && <WhichDoseSheet chart={chart} doses={choice.doses} onChoose={choose} />}
      <LeaveGuard isDirty={scanned.length > 0} isDone={false} />
    </>
  );
}

export function MedPassScreen(props: ScreenProps<'MedPass'>): ReactNode {
  return (
    <PatientScreen patientId={props.route.params.patientId} title={t('medPass')}>
      {(chart) => <MedPass {...props} chart={chart} />}
    </PatientScreen>
  );
}
