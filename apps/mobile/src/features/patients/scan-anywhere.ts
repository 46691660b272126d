import type { Id } from '@bedside/clinical/fields';
import type { Chart } from '@bedside/contract/patients';
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import { useStore } from 'zustand';
import type { ScanListener } from '../../scanning/scan-router';
import { useScanLayer } from '../../scanning/use-scan';
import { useOpen } from '../../shell/routes';
import { useRuntime } from '../../shell/runtime-context';
import { useChart } from '../../sync/use-chart';
import { useIdentifier, warnOfScan } from './identification';
import { t } from './strings';

/** Opens a chart with only the home screen beneath it, so that Back never lands on the last patient. */
function useTurnToPatient(): (patientId: Id) => void {
  const root = use(NavigationContainerRefContext);
  return (patientId) => {
    const state = root?.getRootState();
    if (!state) return;
    const routes = [
      ...state.routes.slice(0, 1),
      { key: `chart-${patientId}`, name: 'Chart', params: { patientId, isOpenedByScan: true } },
    ];
    root?.dispatch({ ...CommonActions.reset({ ...state, routes, index: 1 }), target: state.key });
  };
}

/** A band opens its patient. A pack, tube or label scanned next starts its flow. */
export function useOpenByScan(chart: Chart | undefined, shownPatientId?: Id): ScanListener {
  const { presence } = useRuntime();
  const { wearerOf, recognise, identify } = useIdentifier(chart);
  const open = useOpen();
  const turnToPatient = useTurnToPatient();

  return (scan) => {
    const wearer = wearerOf(scan);
    const recognised = wearer ? null : recognise(scan);
    if (!recognised) {
      if (identify(scan, wearer) && wearer && wearer.id !== shownPatientId) turnToPatient(wearer.id);
      return;
    }
    const isIdentified = chart && presence.state.getState().identified?.patientId === chart.patient.id;
    if (isIdentified && recognised.destination) open(recognised.destination);
    else warnOfScan(t(isIdentified ? 'notUsableHere' : 'notABand', { what: recognised.what }));
  };
}

/** Hears the scans that no screen does. */
export function ScanAnywhere(): null {
  const identifiedId = useStore(
    useRuntime().presence.state,
    ({ identified }) => identified?.patientId ?? null,
  );
  useScanLayer('app', useOpenByScan(useChart(identifiedId).data));
  return null;
}
