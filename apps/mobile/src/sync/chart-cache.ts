import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import type { ChartRecord, Delivery } from '@bedside/clinical/records';
import { addMinutes, minutesBetween } from '@bedside/clinical/time';
import { chartHint } from '@bedside/contract/feed';
import type { Chart } from '@bedside/contract/patients';
import { dequal } from 'dequal';
import type { Cache, ScopedMutator } from 'swr';

const DELIVERED: Delivery = { hop: 'hospital', syncState: 'sent', cause: null };

export function getCachedChart(cache: Cache, patientId: Id): Chart | undefined {
  return cache.get(chartHint(patientId))?.data as Chart | undefined;
}

export function markDelivered(record: ChartRecord): ChartRecord {
  return { ...record, delivery: DELIVERED };
}

/** `chart.records` with the single-record changes that overtook its read on their way into `cached`. */
function mergeRecords(chart: Chart, cached: Chart): ChartRecord[] {
  if (chart.patient.stayId !== cached.patient.stayId) return chart.records;
  // `receivedAt` precedes the commit, so a record stamped shortly before the read can be missing from it.
  const since = addMinutes(chart.readAt, -policy.records.clockSkewMinutes);
  const recentRecords = cached.records.filter(({ receivedAt }) => receivedAt !== null && receivedAt > since);
  const records = new Map(chart.records.map((record) => [record.id, record]));
  for (const record of recentRecords) {
    if (!records.has(record.id) || dequal(record.delivery, DELIVERED)) records.set(record.id, record);
  }
  return [...records.values()];
}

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
    if (isCachedNewer) return cached;
    return shareUnchangedSections({ ...chart, records: mergeRecords(chart, cached) }, cached);
  };
  return (await mutate<Chart>(chartHint(chart.patient.id), selectNewer, { revalidate: false })) ?? chart;
}

/** Adds `record` to a cached chart, or settles its pending delivery there. `readAt` is not renewed. */
export async function keepRecord(mutate: ScopedMutator, patientId: Id, record: ChartRecord): Promise<void> {
  const addRecord = (chart: Chart): Chart => {
    const known = chart.records.find(({ id }) => id === record.id);
    if (!known) return { ...chart, records: [...chart.records, record] };
    if (known.delivery.syncState !== 'pending' || record.delivery.syncState === 'pending') return chart;
    return { ...chart, records: chart.records.map((other) => (other === known ? record : other)) };
  };
  await mutate<Chart>(chartHint(patientId), (cached) => cached && addRecord(cached), { revalidate: false });
}
