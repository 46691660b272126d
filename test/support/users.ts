import type { InputOf } from '@bedside/contract/endpoint';
import { getUsers, updateUser, type User } from '@bedside/contract/staff';
import type { Who } from '../stand-ins/invented-facility.ts';
import type { Ward } from './ward.ts';

/** The invented people's subjects are their `Who` keys. */
export async function findUser(ward: Ward, subject: string): Promise<User | undefined> {
  const { users } = await ward.as('admin').call(getUsers, {});
  return users.find(({ authSubject }) => authSubject === subject);
}

/** The input of `updateUser` that applies `changes` to the user's current version. */
export async function buildUserUpdate(ward: Ward, who: Who, changes: Partial<InputOf<typeof updateUser>>) {
  const user = await findUser(ward, who);
  if (!user) throw new Error(`No user has the subject ${who}`);
  return { ...user, userId: user.id, ...changes };
}

export async function changeUser(...args: Parameters<typeof buildUserUpdate>): Promise<void> {
  const [ward] = args;
  await ward.as('admin').call(updateUser, await buildUserUpdate(...args));
}
