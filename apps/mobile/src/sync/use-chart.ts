import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { type Delivery, isAuditOnly } from '@bedside/clinical/records';
import { minutesBetween } from '@bedside/clinical/time';
import { chartHint } from '@bedside/contract/feed';
import { type Chart, getChart } from '@bedside/contract/patients';
import { dequal } from 'dequal';
import { useMemo } from 'react';
import { type Cache, type ScopedMutator, type State, useSWRConfig } from 'swr';
import { useRuntime } from '../shell/runtime-context';
import { type QueueEntry, withQueued } from './queue-entry';
import { FOLLOW, type Query, type QueryOptions, useCached } from './use-query';
import { useQueued } from './use-queue';

/** Returns `chart` with `cached`'s references for every unchanged section, so that memoized work stays valid. */
function shareUnchangedSections(chart: Chart, cached: Chart): Chart {
  const unchangedSections = Object.entries(cached).filter(([name, section]) =>
    dequal(section, chart[name as keyof Chart]),
  );
  return { ...chart, ...Object.fromEntries(unchangedSections) };
}

/** Charts come alone and with the working set, in any order, and the one read last must win. */
export async function keepChart(mutate: ScopedMutator, chart: Chart): Promise<Chart> {
  const selectNewer = (cached?: Chart): Chart => {
    if (!cached) return chart;
    const cachedLeadMinutes = minutesBetween(chart.readAt, cached.readAt);
    // No reply is delayed for longer than this. A larger lead means that the server's clock was set back.
    const isCachedNewer = cachedLeadMinutes > 0 && cachedLeadMinutes <= policy.records.clockSkewMinutes;
    return isCachedNewer ? cached : shareUnchangedSections(chart, cached);
  };
  return (await mutate<Chart>(chartHint(chart.patient.id), selectNewer, { revalidate: false })) ?? chart;
}

/** Marks a cached record as in the hospital's record. If the cache may be behind, it reads the chart instead. */
export function markDelivered(
  { cache, mutate }: { cache: Cache; mutate: ScopedMutator },
  { patientId, recordId }: { patientId: Id; recordId: Id },
): Promise<unknown> {
  const key = chartHint(patientId);
  const { data: chart, isValidating } = (cache.get(key) ?? {}) as State<Chart>;
  if (isValidating || !chart?.records.some(({ id }) => id === recordId)) return mutate(key);
  const delivery: Delivery = { hop: 'hospital', syncState: 'sent', cause: null };
  const records = chart.records.map((record) => (record.id === recordId ? { ...record, delivery } : record));
  return mutate(key, { ...chart, records }, { revalidate: false });
}

function belongsInChart({ fact }: QueueEntry, patientId: Id | null): boolean {
  return fact.patientId === patientId && !isAuditOnly(fact.kind);
}

function mergeQueued(stored: Chart, queued: QueueEntry[]): Chart {
  const records = withQueued(stored.records, queued);
  return records === stored.records ? stored : { ...stored, records };
}

/** A patient's chart, with this phone's unsent records in it, whoever charted them. */
export function useChart(patientId: Id | null, options: QueryOptions = FOLLOW): Query<Chart> {
  const { session } = useRuntime();
  const { mutate } = useSWRConfig();
  const loadChart = async (): Promise<Chart> =>
    keepChart(mutate, await session.call(getChart, { patientId: patientId ?? '' }));
  const { data: stored, error, refresh } = useCached(patientId && chartHint(patientId), loadChart, options);
  const queued = useQueued((entry) => belongsInChart(entry, patientId));
  const data = useMemo(() => stored && mergeQueued(stored, queued), [stored, queued]);
  return { data, error, refresh };
}

/** Reads what `useChart` would give, as of the call and with no request. Undefined if it is not cached. */
export function useReadCachedChart(): (patientId: Id) => Chart | undefined {
  const { queue } = useRuntime();
  const { cache } = useSWRConfig();
  return (patientId) => {
    const stored = cache.get(chartHint(patientId))?.data as Chart | undefined;
    const queued = queue.state.getState().entries.filter((entry) => belongsInChart(entry, patientId));
    return stored && mergeQueued(stored, queued);
  };
}
