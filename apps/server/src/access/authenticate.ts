import type { Id } from '@bedside/clinical/fields';
import type { Caller, Context } from '../context.ts';
import { type Placeholders, prepareQuery } from '../db/prepared-query.ts';
import { facilityColumns, toFacility } from '../features/facility/queries.ts';
import { unitIdsOfUser } from '../features/staff/queries.ts';
import { Problem } from '../problem.ts';
import { readToken, type TokenUse } from './tokens.ts';

export function signedOut(): Problem {
  return new Problem('signed-out', 'Your sign-in has ended. Sign in again.');
}

const selectCaller = prepareQuery((db, { sessionId }: Placeholders<{ sessionId: Id }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('facilities', 'facilities.id', 'users.facilityId')
    .leftJoin('formularies', 'formularies.facilityId', 'facilities.id')
    .select([...facilityColumns, 'formularies.stamp as formularyStamp'])
    .select(['userId', 'startedAt', 'expiresAt', 'endedAs', 'displayName', 'role', 'active', unitIdsOfUser])
    .where('sessions.id', '=', sessionId),
);

/** Read afresh for every request, so that a change of role, units or standing takes effect at once. */
export async function loadCaller(ctx: Context, sessionId: Id): Promise<Caller> {
  const { now } = ctx;
  const [row] = await selectCaller(ctx, { sessionId });
  if (!row) throw signedOut();
  const { userId, displayName, role, unitIds, startedAt: signedInAt, expiresAt: signInEndsAt } = row;
  const session = row.endedAs ?? (now < row.expiresAt ? 'signed-in' : 'signed-out');
  const standing = row.active ? session : 'deactivated';
  return {
    userId,
    sessionId,
    displayName,
    role,
    unitIds,
    signedInAt,
    signInEndsAt,
    standing,
    facility: toFacility(row, now),
    formularyStamp: row.formularyStamp,
  };
}

/** Says who holds a token. What they may do is for `policy.ts`. */
export async function authenticate(ctx: Context, token: string, use: TokenUse): Promise<Caller> {
  const claims = await readToken(ctx, use, token);
  if (!claims) throw signedOut();
  return loadCaller(ctx, claims.sid);
}
