import { type AuditFilter, searchAudit } from '@bedside/contract/audit';
import type { OutputOf } from '@bedside/contract/endpoint';
import { useCallback } from 'react';
import { useRuntime } from '../../shell/runtime-context';
import type { Query } from '../../sync/use-query';
import { useUncached } from '../../sync/use-uncached';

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
  const { data, error, refresh, setData } = useUncached(
    useCallback(() => session.call(searchAudit, filter), [session, filter]),
  );

  const loadNextPage = async (): Promise<void> => {
    if (!data?.nextCursor) return;
    const { rows, nextCursor } = await session.call(searchAudit, { ...filter, cursor: data.nextCursor });
    setData({ rows: [...data.rows, ...rows], nextCursor });
  };
  return { data, error, refresh, loadNextPage };
}
