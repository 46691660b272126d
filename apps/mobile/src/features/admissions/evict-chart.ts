import type { Id } from '@bedside/clinical/fields';
import { chartHint } from '@bedside/contract/feed';
import type { ScopedMutator } from 'swr';

/** Drops a cached chart whose band code is out of date, so that the retired code cannot be printed. */
export async function evictChart(mutate: ScopedMutator, patientId: Id): Promise<void> {
  await mutate(chartHint(patientId), undefined);
}
