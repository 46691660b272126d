import { plainCode, type Scan } from '@bedside/clinical/identification';
import { couldBeMother } from '@bedside/clinical/infants';
import { linkMother } from '@bedside/contract/infants';
import type { Chart } from '@bedside/contract/patients';
import { type ReactNode, useState } from 'react';
import { signal } from '../../platform/signal';
import { ScanPrompt } from '../../scanning/scan-prompt';
import { useScan } from '../../scanning/use-scan';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { ReasonField } from '../../ui/reason-field';
import { Body, Footer } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { useBand, useIdentifier, warnOfScan } from '../patients/identification';
import { formatIdentifiers } from '../patients/identity';
import { PatientScreen } from '../patients/patient-screen';
import { BandCard } from './band-card';
import { t } from './strings';
import { motherIn } from './use-milk';

function LinkMother({ chart, onDone }: { chart: Chart; onDone: () => void }): ReactNode {
  const { patient } = chart;
  const [{ session }, infantBand] = [useRuntime(), useBand(patient.id)];
  const { today } = useTimes();
  const { wearerOf, recognise, identify } = useIdentifier(chart);
  const [motherBand, setMotherBand] = useState<Scan | null>(null);
  const [former] = useState(() => motherIn(chart));
  const [reason, setReason] = useState('');

  useScan((scan) => {
    const wearer = wearerOf(scan);
    const other = wearer ? null : recognise(scan);
    if (wearer?.isInfant) return void identify(scan, patient);
    if (wearer && !couldBeMother(wearer, patient)) return warnOfScan(t('notAMother'));
    if (other && !other.isByShapeAlone) return warnOfScan(t('notABand', { what: other.what }));
    signal(wearer ? 'pass' : 'caution');
    setMotherBand(scan);
  });

  const link = async (): Promise<void> => {
    if (!infantBand || !motherBand) return;
    const replaces = former ? { motherId: former.id, reason } : null;
    await session.call(linkMother, { patientId: patient.id, infantBand, motherBand, replaces });
    toast.success(t('linked'));
    onDone();
  };

  const mother = motherBand && wearerOf(motherBand);
  const unnamedMother = motherBand ? t('elsewhere', { code: plainCode(motherBand.code) }) : t('anyMother');
  const hasBoth = infantBand !== null && motherBand !== null;
  return (
    <>
      <Body>
        <BandCard relation="baby" wearer={patient.name} isScanned={infantBand !== null} />
        <BandCard
          relation="mother"
          wearer={mother?.name ?? unnamedMother}
          identifiers={mother ? formatIdentifiers(mother, today) : undefined}
          isScanned={motherBand !== null}
        />
        {former && hasBoth && (
          <ReasonField
            label={t('whyChange', { name: former.name })}
            reasons={t('changeReasons').split('|')}
            value={reason}
            onChange={setReason}
          />
        )}
      </Body>
      <Footer>
        {!hasBoth && <ScanPrompt prompt={t(infantBand ? 'scan.mother' : 'scan.baby')} />}
        <Button label={t('link')} disabled={!hasBoth || (former && reason.trim() === '')} onPress={link} />
      </Footer>
    </>
  );
}

export function LinkMotherScreen({ route, navigation }: ScreenProps<'LinkMother'>): ReactNode {
  return (
    <PatientScreen requiresNetwork patientId={route.params.patientId} title={t('linkMother')}>
      {(chart) => <LinkMother chart={chart} onDone={() => navigation.goBack()} />}
    </PatientScreen>
  );
}
