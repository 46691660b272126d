import { useCallback, useEffect, useState } from 'react';
import type { Query } from './use-query';

interface UncachedQuery<Data> extends Query<Data> {
  setData: (data: Data) => void;
}

/** Calls `load` on mount and on `refresh`, and stores nothing. `load` must be memoized. */
export function useUncached<Data>(load: () => Promise<Data>): UncachedQuery<Data> {
  const [data, setData] = useState<Data>();
  const [error, setError] = useState<unknown>();
  const refresh = useCallback(() => load().then(setData), [load]);
  useEffect(() => void refresh().catch(setError), [refresh]);
  return { data, error, refresh, setData };
}
