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

function isDelivered(record: ChartRecord | undefined): boolean {
  return dequal(record?.delivery, DELIVERED);
}

/** `chart.records` with the single-record changes in `cached` that may be newer than `chart`. */
function mergeRecords(chart: Chart, cached: Chart): ChartRecord[] {
  if (chart.patient.stayId !== cached.patient.stayId) return chart.records;
  // `receivedAt` precedes the commit, so a record stamped shortly before the read can be missing from it.
  const since = addMinutes(chart.readAt, -policy.records.clockSkewMinutes);
  const records = new Map(chart.records.map((record) => [record.id, record]));
  for (const record of cached.records) {
    const isRecent = record.receivedAt !== null && record.receivedAt > since;
    const mayBeNewer = records.has(record.id)
      ? isDelivered(record) && !isDelivered(records.get(record.id))
      : isRecent;
    if (mayBeNewer) records.set(record.id, record);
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

/** Adds `record` to `chart` unless it is there already. `readAt` is not renewed. */
export function addRecord(chart: Chart, record: ChartRecord): Chart {
  return hasRecord(chart, record.id) ? chart : { ...chart, records: [...chart.records, record] };
}

export function hasRecord({ records }: Chart, recordId: Id): boolean {
  return records.some(({ id }) => id === recordId);
}

export function markDelivered(chart: Chart, recordId: Id): Chart {
  const records = chart.records.map((record) =>
    record.id === recordId ? { ...record, delivery: DELIVERED } : record,
  );
  return { ...chart, records };
}
