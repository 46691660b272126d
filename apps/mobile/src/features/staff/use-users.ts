import type { Id } from '@bedside/clinical/fields';
import type { OutputOf } from '@bedside/contract/endpoint';
import { getUser, getUsers, STAFF, type User } from '@bedside/contract/staff';
import { useCallback } from 'react';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../shell/runtime-context';
import { type Query, useCached } from '../../sync/use-query';
import { useUncached } from '../../sync/use-uncached';

/** Below `STAFF`, so that the same hint refreshes it. */
export const USERS = `${STAFF}/users`;

/** The pages that have been loaded so far, concatenated. */
type UserPages = OutputOf<typeof getUsers>;

interface UserSearch {
  query: Query<UserPages>;
  loadNextPage: () => Promise<void>;
}

/** Does not use `useSWRInfinite`, whose keys the feed's hints cannot revalidate. */
export function useUserSearch(search: string): UserSearch {
  const { session } = useRuntime();
  const { cache, mutate } = useSWRConfig();
  const key = `${USERS}/search/${search}`;
  const getCachedPages = (): UserPages | undefined => cache.get(key)?.data as UserPages | undefined;

  const appendPage = async (users: User[], after?: Id): Promise<UserPages> => {
    const page = await session.call(getUsers, { search, after });
    // A user who was renamed between two requests can be on both pages.
    const usersById = new Map([...users, ...page.users].map((user) => [user.id, user]));
    return { users: [...usersById.values()], next: page.next };
  };

  // Reloads as many users as the list has, so that it keeps its scroll position.
  const query = useCached(key, async () => {
    const loadedCount = getCachedPages()?.users.length ?? 0;
    let pages = await appendPage([]);
    while (pages.next && pages.users.length < loadedCount) pages = await appendPage(pages.users, pages.next);
    return pages;
  });

  const loadNextPage = async (): Promise<void> => {
    const loadedPages = getCachedPages();
    if (!loadedPages?.next) return;
    const pages = await appendPage(loadedPages.users, loadedPages.next);
    // The mutation discards a reload that is in flight or has just ended, so that one is repeated.
    const isOutdated = cache.get(key)?.isValidating === true || getCachedPages() !== loadedPages;
    await mutate(key, pages, { revalidate: isOutdated });
  };
  return { query, loadNextPage };
}

/** Bypasses SWR, because a form that started from a cached version would be refused as a conflict. */
export function useUser(userId: Id): Query<User> {
  const { session } = useRuntime();
  return useUncached(useCallback(() => session.call(getUser, { userId }), [session, userId]));
}
