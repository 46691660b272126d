import { isStale } from '@bedside/clinical/medications';
import { getRecordVersions } from '@bedside/contract/corrections';
import { chartHint, type RecordChange } from '@bedside/contract/feed';
import type { Cache, ScopedMutator } from 'swr';
import { getCachedChart, keepRecord, markDelivered } from './chart-cache';
import type { ServerClock } from './server-clock';
import type { Session } from './session';

interface RecordChangeDeps {
  cache: Cache;
  mutate: ScopedMutator;
  session: Session;
  clock: ServerClock;
}

/** Brings one record of a cached chart up to date. Where that is not possible, a mounted chart is read whole. */
export async function applyRecordChange(
  { cache, mutate, session, clock }: RecordChangeDeps,
  { event, patientId, recordId }: RecordChange,
): Promise<unknown> {
  const revalidateChart = (): Promise<unknown> => mutate(chartHint(patientId));
  const chart = getCachedChart(cache, patientId);
  // A stale chart is one that nobody has opened lately, so it gets no request unless it is mounted.
  if (!chart || isStale(chart.readAt, clock.now())) return revalidateChart();

  const known = chart.records.find(({ id }) => id === recordId);
  if (known) return event === 'delivered' && keepRecord(mutate, patientId, markDelivered(known));

  const reply = await session.call(getRecordVersions, { patientId, recordId }).catch(() => undefined);
  const record = reply?.versions.find(({ id }) => id === recordId);
  return record ? keepRecord(mutate, patientId, record) : revalidateChart();
}
