import type { UserChange } from './changes.ts';
import type { StoredUser } from './users.ts';

export interface Conflict<Change> {
  change: Change;
  message: string;
}

function isActiveAdministrator(user: StoredUser | undefined): boolean {
  return user?.role === 'admin' && user.active;
}

/** Checks the state after all `changes`, so that one import can swap two badges or replace an administrator. */
export function findConflicts<Change extends UserChange>(
  storedUsers: StoredUser[],
  changes: Change[],
): Conflict<Change>[] {
  const changedIds = new Set(changes.map(({ after }) => after.id));
  const users = [
    ...storedUsers.filter(({ id }) => !changedIds.has(id)),
    ...changes.map(({ after }) => after),
  ];
  const usersBySubject = Map.groupBy(users, (user) => user.authSubject);
  const usersByBadge = Map.groupBy(users, (user) => user.badgeBarcode);
  usersByBadge.delete(null);
  const hasAdministrator = users.some(isActiveAdministrator);

  const conflicts: Conflict<Change>[] = [];
  for (const change of changes) {
    const { before, after } = change;
    const subjectOwner = usersBySubject.get(after.authSubject)?.find(({ id }) => id !== after.id);
    const badgeOwner = usersByBadge.get(after.badgeBarcode)?.find(({ id }) => id !== after.id);
    if (subjectOwner)
      conflicts.push({ change, message: `${subjectOwner.displayName} already has this sign-on ID.` });
    if (badgeOwner) conflicts.push({ change, message: `${badgeOwner.displayName} already has this badge.` });
    if (!hasAdministrator && isActiveAdministrator(before)) {
      conflicts.push({
        change,
        message: `${after.displayName} is the last administrator. Add another one first.`,
      });
    }
  }
  return conflicts;
}
