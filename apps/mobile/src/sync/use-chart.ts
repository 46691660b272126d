import type { Id } from '@bedside/clinical/fields';
import { isAuditOnly } from '@bedside/clinical/records';
import { chartHint } from '@bedside/contract/feed';
import { type Chart, getChart } from '@bedside/contract/patients';
import { useLayoutEffect, useMemo } from 'react';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../shell/runtime-context';
import { getCachedChart, keepChart } from './chart-cache';
import { registerChartReader } from './mounted-charts';
import { type QueueEntry, withQueued } from './queue-entry';
import { FOLLOW, type Query, type QueryOptions, useCached } from './use-query';
import { useQueued } from './use-queue';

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
  useLayoutEffect(() => (patientId ? registerChartReader(patientId) : undefined), [patientId]);
  const queued = useQueued((entry) => belongsInChart(entry, patientId));
  const data = useMemo(() => stored && mergeQueued(stored, queued), [stored, queued]);
  return { data, error, refresh };
}

/** Reads what `useChart` would give, as of the call and with no request. Undefined if it is not cached. */
export function useReadCachedChart(): (patientId: Id) => Chart | undefined {
  const { queue } = useRuntime();
  const { cache } = useSWRConfig();
  return (patientId) => {
    const stored = getCachedChart(cache, patientId);
    const queued = queue.state.getState().entries.filter((entry) => belongsInChart(entry, patientId));
    return stored && mergeQueued(stored, queued);
  };
}
