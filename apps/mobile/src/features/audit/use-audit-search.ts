import { type AuditFilter, searchAudit } from '@bedside/contract/audit';
import type { OutputOf } from '@bedside/contract/endpoint';
import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import type { Query } from '../../sync/use-query';

type AuditPage = OutputOf<typeof searchAudit>;

interface AuditSearch extends Query<AuditPage> {
  loadNextPage: () => Promise<void>;
}

/**
 * Bypasses SWR, which would persist the results and add an audit entry with each revalidation.
 * The calling component must be keyed by `filter`.
 */
export function useAuditSearch(filter: AuditFilter): AuditSearch {
  const { session } = useRuntime();
  const [data, setData] = useState<AuditPage>();
  const [error, setError] = useState<unknown>();
  const refresh = useCallback(() => session.call(searchAudit, filter).then(setData), [session, filter]);
  useEffect(() => void refresh().catch(setError), [refresh]);

  const loadNextPage = async (): Promise<void> => {
    if (!data?.nextCursor) return;
    const { rows, nextCursor } = await session.call(searchAudit, { ...filter, cursor: data.nextCursor });
    setData({ rows: [...data.rows, ...rows], nextCursor });
  };
  return { data, error, refresh, loadNextPage };
}
