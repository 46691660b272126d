import type { Id } from '@bedside/clinical/fields';
import { chartHint } from '@bedside/contract/feed';
import { useSWRConfig } from 'swr';

/** `useChart`'s `refresh` without its subscription, which would re-render a covered screen synchronously. */
export function useRefreshChart(patientId: Id): () => Promise<unknown> {
  const { mutate } = useSWRConfig();
  return () => mutate(chartHint(patientId));
}
