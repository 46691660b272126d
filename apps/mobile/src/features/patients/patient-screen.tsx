import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useScanLayer } from '../../scanning/use-scan';
import { useFeatures } from '../../shell/feature';
import { useRuntime } from '../../shell/runtime-context';
import { useChart } from '../../sync/use-chart';
import { SAFETY_POLL_MS } from '../../sync/use-query';
import { Header, Screen } from '../../ui/screen';
import { Unloaded } from '../../ui/states';
import { useAuditTrail } from './identification';
import { PatientBanner } from './patient-banner';
import { useOpenByScan } from './scan-anywhere';

interface PatientScreenProps {
  patientId: Id;
  title: string;
  /** Buttons for the banner. */
  actions?: (chart: Chart) => ReactNode;
  children: (chart: Chart) => ReactNode;
}

/** Any screen about one patient. It keeps their chart fresh, shows the banner and audits the look. */
export function PatientScreen({ patientId, title, actions, children }: PatientScreenProps): ReactNode {
  const { presence } = useRuntime();
  const features = useFeatures();
  const isFocused = useIsFocused();
  const audit = useAuditTrail();
  const query = useChart(patientId, { refreshInterval: isFocused ? SAFETY_POLL_MS : 0 });
  const chart = query.data;
  const isShown = chart !== undefined;

  useScanLayer('patient', useOpenByScan(chart, patientId), isFocused);
  useEffect(() => {
    if (isFocused) presence.turnTo(patientId);
  }, [isFocused, presence, patientId]);
  useEffect(() => {
    if (isShown) audit({ kind: 'chart-view', patientId, body: {} });
  }, [isShown, audit, patientId]);

  return chart ? (
    <Screen>
      <PatientBanner chart={chart} title={title}>
        {features.map(
          ({ PatientAction }, index) => PatientAction && <PatientAction key={index} chart={chart} />,
        )}
        {actions?.(chart)}
      </PatientBanner>
      {children(chart)}
    </Screen>
  ) : (
    <Screen>
      <Header title={title} />
      <Unloaded query={query} />
    </Screen>
  );
}
