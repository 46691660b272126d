import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { addHours, addMinutes } from '@bedside/clinical/time';
import type { TokenResponse } from '@bedside/contract/sign-in';
import type { Selectable } from 'kysely';
import { loadCaller } from '../../access/authenticate.ts';
import { readToken, signToken } from '../../access/tokens.ts';
import type { CallerContext, Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';
import { audit } from '../audit/audit.ts';

const ACCESS_MINUTES = 15;

type Session = Selectable<Tables['sessions']>;

async function issueTokens(ctx: CallerContext, session: Session): Promise<TokenResponse> {
  const { userId, displayName, role, facility } = ctx.caller;
  const claims = { sub: userId, sid: session.id };
  const accessExpiresAt = addMinutes(ctx.now, ACCESS_MINUTES);
  return {
    access_token: await signToken(ctx, 'access', { ...claims, role, facility: facility.id }, accessExpiresAt),
    expires_in: ACCESS_MINUTES * 60,
    refresh_token: await signToken(
      ctx,
      'refresh',
      { ...claims, generation: session.refreshGeneration },
      session.expiresAt,
    ),
    // A phone can lie in a drawer for months with a record in its queue.
    upload_grant: await signToken(ctx, 'upload', claims, null),
    session_expires_at: session.expiresAt,
    user: { id: userId, displayName, role },
  };
}

export async function startSession(ctx: Context, userId: Id): Promise<TokenResponse> {
  const session = await ctx.db
    .insertInto('sessions')
    .values({ userId, startedAt: ctx.now, expiresAt: addHours(ctx.now, policy.sessions.signInHours) })
    .returningAll()
    .executeTakeFirstOrThrow();
  const signedIn = { ...ctx, caller: await loadCaller(ctx, session.id) };
  await audit(signedIn, { action: 'sign-in' });
  return issueTokens(signedIn, session);
}

export async function endSession(
  ctx: Context,
  sessionId: Id,
  endedAs: NonNullable<Session['endedAs']>,
): Promise<void> {
  const { userId } = await ctx.db
    .updateTable('sessions')
    .set({ endedAs })
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirstOrThrow();
  ctx.hint(`user:${userId}`, ACCESS_CHANGED);
}

/**
 * Rotates a refresh token. The one before the newest still works, since the reply that replaced it may
 * have been lost. An older one can only be a copy, and ends the sign-in.
 */
export async function refreshSession(ctx: Context, refreshToken: string): Promise<TokenResponse | null> {
  const claims = await readToken(ctx, 'refresh', refreshToken);
  if (claims?.generation === undefined) return null;
  const signedIn = { ...ctx, caller: await loadCaller(ctx, claims.sid) };
  if (signedIn.caller.standing !== 'signed-in') return null;
  const session = await ctx.db
    .updateTable('sessions')
    .set({ refreshGeneration: claims.generation + 1 })
    .where('id', '=', claims.sid)
    .where('refreshGeneration', 'in', [claims.generation, claims.generation + 1])
    .returningAll()
    .executeTakeFirst();
  if (session) return issueTokens(signedIn, session);
  await endSession(ctx, claims.sid, 'lost-phone');
  await audit(signedIn, { action: 'token-replay', outcome: 'refused' });
  return null;
}
