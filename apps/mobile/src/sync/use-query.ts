import type { Endpoint, InputOf, OutputOf } from '@bedside/contract/endpoint';
import type { Hint } from '@bedside/contract/feed';
import useSWR, { type SWRConfiguration } from 'swr';
import { useRuntime } from '../shell/runtime-context';

/** Hints keep lists current. This only makes up for one that was lost. */
export const SAFETY_POLL_MS = 120_000;

export interface Query<Data> {
  /** The last answer, from this run of the app or an earlier one. */
  data: Data | undefined;
  error: unknown;
  refresh: () => Promise<unknown>;
}

export type QueryOptions = Pick<
  SWRConfiguration,
  'refreshInterval' | 'dedupingInterval' | 'revalidateIfStale' | 'keepPreviousData'
>;

/** For readers of something that another mounted hook keeps fresh. */
export const FOLLOW: QueryOptions = { revalidateIfStale: false, refreshInterval: 0 };

export function useCached<Data>(
  key: Hint | null,
  load: () => Promise<Data>,
  options?: QueryOptions,
): Query<Data> {
  const swr = useSWR<Data, unknown>(key, load, { refreshInterval: SAFETY_POLL_MS, ...options });
  return {
    data: swr.data,
    // A getter, because SWR renders again only for what a component has read.
    get error() {
      return swr.error;
    },
    refresh: () => swr.mutate(),
  };
}

/** Reads an endpoint under `key`, and again whenever the server hints at that key. A null key waits. */
export function useQuery<E extends Endpoint>(
  key: Hint | null,
  endpoint: E,
  input: InputOf<E>,
  options?: QueryOptions,
): Query<OutputOf<E>> {
  const { session } = useRuntime();
  return useCached(key, () => session.call(endpoint, input), options);
}
