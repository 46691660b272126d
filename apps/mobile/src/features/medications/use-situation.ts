import type { Situation } from '@bedside/clinical/medications';
import { chartHint } from '@bedside/contract/feed';
import type { Chart } from '@bedside/contract/patients';
import { useSWRConfig } from 'swr';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { withQueued } from '../../sync/queue-entry';
import { useWorkingSet } from '../../sync/use-working-set';
import { useFormulary } from '../formulary/use-formulary';

interface Situations {
  /** As of this render. */
  situation: Situation;
  /** As of the call. A scan or a Confirm must not rest on a render that is seconds old. */
  situationNow: () => Situation;
}

export function useSituation(chart: Chart): Situations {
  const { clock, queue } = useRuntime();
  const { cache } = useSWRConfig();
  const { me, facility } = useWorkingSet();
  const situation = { chart, formulary: useFormulary(), userId: me.id, now: useNow(), zone: facility.zone };

  const situationNow = (): Situation => {
    const latest = (cache.get(chartHint(chart.patient.id))?.data as Chart | undefined) ?? chart;
    const queued = queue.state.getState().entries.filter(({ fact }) => fact.patientId === chart.patient.id);
    return {
      ...situation,
      chart: { ...latest, records: withQueued(latest.records, queued) },
      now: clock.now(),
    };
  };
  return { situation, situationNow };
}
