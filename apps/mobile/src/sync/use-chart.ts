import type { Id } from '@bedside/clinical/fields';
import { chartHint } from '@bedside/contract/feed';
import { type Chart, getChart } from '@bedside/contract/patients';
import { useMemo } from 'react';
import { type ScopedMutator, useSWRConfig } from 'swr';
import { useRuntime } from '../shell/runtime-context';
import { withQueued } from './queue-entry';
import { FOLLOW, type Query, type QueryOptions, useCached } from './use-query';
import { useQueued } from './use-queue';

/** Charts come alone and with the working set, in any order, and the one read last must win. */
export async function keepChart(mutate: ScopedMutator, chart: Chart): Promise<Chart> {
  const newer = (kept?: Chart): Chart => (kept && kept.readAt > chart.readAt ? kept : chart);
  return (await mutate<Chart>(chartHint(chart.patient.id), newer, { revalidate: false })) ?? chart;
}

/** A patient's chart, with this phone's unsent records in it, whoever charted them. */
export function useChart(patientId: Id | null, options: QueryOptions = FOLLOW): Query<Chart> {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const load = async (): Promise<Chart> =>
    keepChart(mutate, await session.call(getChart, { patientId: patientId ?? '' }));
  const { data: stored, error, refresh } = useCached(patientId && chartHint(patientId), load, options);
  const queued = useQueued(({ fact }) => fact.patientId === patientId);
  const data = useMemo(
    () => stored && { ...stored, records: withQueued(stored.records, queued) },
    [stored, queued],
  );
  return { data, error, refresh };
}

/** Reads what `useChart` would give, as of the call and with no request. Undefined if it is not cached. */
export function useReadCachedChart(): (patientId: Id) => Chart | undefined {
  const { queue } = useRuntime();
  const { cache } = useSWRConfig();
  return (patientId) => {
    const stored = cache.get(chartHint(patientId))?.data as Chart | undefined;
    const queued = queue.state.getState().entries.filter(({ fact }) => fact.patientId === patientId);
    return stored && { ...stored, records: withQueued(stored.records, queued) };
  };
}
