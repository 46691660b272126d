import type { Id } from '@bedside/clinical/fields';
import { addHours } from '@bedside/clinical/time';
import type { UserSession } from '@bedside/contract/staff';
import type { CallerContext } from '../../context.ts';
import { NotPermitted } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { endSession } from '../sign-in/sessions.ts';
import { listStaff } from './queries.ts';

const LISTED_HOURS = 7 * 24;

/** Ended sessions are listed too, because their upload grants stay valid until the phone is reported lost. */
export async function listSessions(ctx: CallerContext, userId: Id): Promise<UserSession[]> {
  const [user] = await listStaff(ctx, ctx.caller.facility.id, [userId]);
  if (!user) throw new NotPermitted();
  const sessions = await ctx.db
    .selectFrom('sessions')
    .select(['id', 'startedAt', 'expiresAt', 'endedAs'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', addHours(ctx.now, -LISTED_HOURS))
    .orderBy('startedAt', 'desc')
    .execute();
  return sessions.map(({ id, startedAt, expiresAt, endedAs }) => ({
    id,
    startedAt,
    state: endedAs ?? (ctx.now < expiresAt ? 'signed-in' : 'signed-out'),
  }));
}

export async function endLostSession(ctx: CallerContext, sessionId: Id): Promise<void> {
  const owner = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id as targetUserId', 'displayName as name'])
    .where('sessions.id', '=', sessionId)
    .where('facilityId', '=', ctx.caller.facility.id)
    .executeTakeFirstOrThrow(() => new NotPermitted());
  await endSession(ctx, sessionId, 'lost-phone');
  await audit(ctx, { action: 'report-lost-phone', detail: owner });
}
