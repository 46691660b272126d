import type { ChartRecord } from '@bedside/clinical/records';
import { getRecordVersions } from '@bedside/contract/corrections';
import { chartHint, type Hint, listRecordChanges, type RecordChange } from '@bedside/contract/feed';
import type { Cache, ScopedMutator } from 'swr';
import { addRecord, getCachedChart, hasRecord, markDelivered } from './chart-cache';
import { isChartMounted } from './mounted-charts';
import type { Queue } from './queue';
import { toChartRecord } from './queue-entry';
import type { Session } from './session';

interface RecordHintDeps {
  cache: Cache;
  mutate: ScopedMutator;
  session: Session;
  queue: Queue;
}

/** Undefined if the record cannot be read, or has been corrected since. */
async function loadRecord(
  { session, queue }: RecordHintDeps,
  { patientId, recordId }: RecordChange,
): Promise<ChartRecord | undefined> {
  // A hinted record has no flags, so the phone that sent it already has all of it.
  const sentEntry = queue.state
    .getState()
    .entries.find(({ fact, receivedAt }) => fact.id === recordId && receivedAt);
  if (sentEntry) return toChartRecord(sentEntry);
  const reply = await session.call(getRecordVersions, { patientId, recordId }).catch(() => undefined);
  return reply?.versions.length === 1 ? reply.versions[0] : undefined;
}

async function applyStored(deps: RecordHintDeps, change: RecordChange): Promise<void> {
  const { cache, mutate } = deps;
  const { patientId } = change;
  // An unmounted chart is not revalidated for a correction, so it must not get the record either.
  if (!isChartMounted(patientId)) return;
  const record = await loadRecord(deps, change);
  const chart = getCachedChart(cache, patientId);
  if (chart && record) await mutate(chartHint(patientId), addRecord(chart, record), { revalidate: false });
  else await mutate(chartHint(patientId));
}

/** An unknown record is not fetched, because it may belong to an earlier stay. */
async function applyDelivered(
  { cache, mutate }: RecordHintDeps,
  { patientId, recordId }: RecordChange,
): Promise<void> {
  const chart = getCachedChart(cache, patientId);
  if (chart && hasRecord(chart, recordId))
    await mutate(chartHint(patientId), markDelivered(chart, recordId), { revalidate: false });
  else await mutate(chartHint(patientId));
}

/** Updates single records in cached charts. Where that is not possible, a mounted chart is read whole. */
export async function applyRecordHints(deps: RecordHintDeps, hints: Hint[]): Promise<void> {
  // `mutate` rejects if the user signs out meanwhile, which leaves nothing to update.
  await Promise.allSettled(listRecordChanges(hints, 'stored').map((change) => applyStored(deps, change)));
  await Promise.allSettled(
    listRecordChanges(hints, 'delivered').map((change) => applyDelivered(deps, change)),
  );
}
