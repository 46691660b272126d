import type { SelectQueryBuilder } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';

/** Phones on which someone is still signed in. */
export function liveDevices({
  db,
  now,
}: Context): SelectQueryBuilder<Tables, 'pushDevices' | 'sessions' | 'users', object> {
  return db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.endedAs', 'is', null)
    .where('sessions.expiresAt', '>', now)
    .where('users.active', '=', true);
}

export async function claimDevice(
  { db, caller: { sessionId } }: CallerContext,
  token: string,
): Promise<void> {
  await db.deleteFrom('pushDevices').where('sessionId', '=', sessionId).execute();
  await db
    .insertInto('pushDevices')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}
