import { getUsers, STAFF, type User } from '@bedside/contract/staff';
import { type Query, useQuery } from '../../sync/use-query';

/** Below `STAFF`, so that the same hint refreshes it. */
export const USERS = `${STAFF}/users`;

export function useUsers(): Query<{ users: User[] }> {
  return useQuery(USERS, getUsers, {});
}
