import type { Situation } from '@bedside/clinical/medications';
import type { Chart } from '@bedside/contract/patients';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { useReadCachedChart } from '../../sync/use-chart';
import { useWorkingSet } from '../../sync/use-working-set';
import { useFormulary } from '../formulary/use-formulary';

interface Situations {
  /** As of this render. */
  situation: Situation;
  /** As of the call. A scan or a Confirm must not rest on a render that is seconds old. */
  situationNow: () => Situation;
}

export function useSituation(chart: Chart): Situations {
  const { clock } = useRuntime();
  const readCachedChart = useReadCachedChart();
  const { me, facility } = useWorkingSet();
  const situation = { chart, formulary: useFormulary(), userId: me.id, now: useNow(), zone: facility.zone };

  const situationNow = (): Situation => ({
    ...situation,
    chart: readCachedChart(chart.patient.id) ?? chart,
    now: clock.now(),
  });
  return { situation, situationNow };
}
