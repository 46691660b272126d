import { getRecordVersions } from '@bedside/contract/corrections';
import { chartHint, type Hint, listRecordChanges, type RecordChange } from '@bedside/contract/feed';
import type { Cache, ScopedMutator } from 'swr';
import { addRecord, getCachedChart, hasRecord, markDelivered } from './chart-cache';
import { isChartMounted } from './mounted-charts';
import type { Session } from './session';

interface RecordHintDeps {
  cache: Cache;
  mutate: ScopedMutator;
  session: Session;
}

async function applyStored(
  { cache, mutate, session }: RecordHintDeps,
  { patientId, recordId }: RecordChange,
): Promise<void> {
  // An unmounted chart is not revalidated for a correction, so it must not get the record either.
  if (!isChartMounted(patientId)) return;
  const reply = await session.call(getRecordVersions, { patientId, recordId }).catch(() => undefined);
  const [record, correction] = reply?.versions ?? [];
  const chart = getCachedChart(cache, patientId);
  if (chart && record && !correction)
    await mutate(chartHint(patientId), addRecord(chart, record), { revalidate: false });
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
