import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useDeferredValue, useEffect } from 'react';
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
  requiresNetwork?: boolean;
  /** Buttons for the banner. */
  actions?: (chart: Chart) => ReactNode;
  children: (chart: Chart) => ReactNode;
}

/** Applies while the screen has focus. It is a leaf, so that a focus change does not re-render the screen. */
function FocusEffects({ patientId }: { patientId: Id }): null {
  const { presence } = useRuntime();
  const isFocused = useIsFocused();
  const { data: chart } = useChart(patientId, { refreshInterval: isFocused ? SAFETY_POLL_MS : 0 });
  useScanLayer('patient', useOpenByScan(chart, patientId), isFocused);
  useEffect(() => {
    if (isFocused) presence.turnTo(patientId);
  }, [isFocused, presence, patientId]);
  return null;
}

const PatientContent = memo(function PatientContent({
  chart,
  title,
  actions,
  children,
}: PatientScreenProps & { chart: Chart }): ReactNode {
  const features = useFeatures();
  return (
    <>
      <PatientBanner chart={chart} title={title} hasManyButtons={actions !== undefined}>
        {features.map(
          ({ PatientAction }, index) => PatientAction && <PatientAction key={index} chart={chart} />,
        )}
        {actions?.(chart)}
      </PatientBanner>
      {children(chart)}
    </>
  );
});

/** Any screen about one patient. It keeps their chart fresh, shows the banner and audits the view. */
export function PatientScreen(props: PatientScreenProps): ReactNode {
  const { patientId, title, requiresNetwork } = props;
  const navigation = useNavigation();
  const audit = useAuditTrail();
  const query = useChart(patientId);
  const chart = query.data;
  // A covered screen follows the chart at low priority, so that it never delays the focused one.
  const deferredChart = useDeferredValue(chart);
  const isShown = chart !== undefined;
  useEffect(() => {
    if (isShown) audit({ kind: 'chart-view', patientId, body: {} });
  }, [isShown, audit, patientId]);

  return (
    <Screen requiresNetwork={requiresNetwork}>
      <FocusEffects patientId={patientId} />
      {chart ? (
        <PatientContent {...props} chart={navigation.isFocused() ? chart : (deferredChart ?? chart)} />
      ) : (
        <>
          <Header title={title} />
          <Unloaded query={query} />
        </>
      )}
    </Screen>
  );
}
