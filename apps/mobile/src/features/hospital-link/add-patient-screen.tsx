import type { Scan } from '@bedside/clinical/identification';
import { addPatientByBand } from '@bedside/contract/hospital-link';
import { type ReactNode, useState } from 'react';
import { signal } from '../../platform/signal';
import { useScan } from '../../scanning/use-scan';
import { CameraScanner } from '../../scanning/camera-scanner';
import type { ScreenProps } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { explain } from '../../ui/explain';
import { Notice } from '../../ui/notice';
import { Header, Screen } from '../../ui/screen';
import { toast } from '../../ui/toasts';
import { t } from './strings';

type LookUp = { state: 'idle' | 'asking' } | { state: 'failed'; why: string };

export function AddPatientScreen({ route, navigation }: ScreenProps<'AddPatientByBand'>): ReactNode {
  const { session } = useRuntime();
  const [lookUp, setLookUp] = useState<LookUp>({ state: 'idle' });

  const add = async (scan: Scan): Promise<void> => {
    setLookUp({ state: 'asking' });
    try {
      const { patientId } = await session.call(addPatientByBand, { unitId: route.params.unitId, scan });
      toast.success(t('added'));
      setLookUp({ state: 'idle' });
      // The nurse may have turned to another patient while the hospital answered.
      if (!navigation.isFocused()) return;
      signal('pass');
      navigation.replace('Chart', { patientId });
    } catch (error) {
      signal('caution');
      setLookUp({ state: 'failed', why: explain(error) });
    }
  };
  useScan((scan) => {
    if (lookUp.state !== 'asking') void add(scan);
  });

  return (
    <Screen requiresNetwork>
      <Header title={t('addPatient')} />
      <CameraScanner instructions={t('addPatientHelp')}>
        {lookUp.state === 'asking' && <Notice tone="info" title={t('lookingUp')} />}
        {lookUp.state === 'failed' && <Notice tone="caution" title={t('notAdded')} message={lookUp.why} />}
      </CameraScanner>
    </Screen>
  );
}
