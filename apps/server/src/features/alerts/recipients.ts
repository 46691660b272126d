import type { Alert, Reach } from '@bedside/clinical/alerts';
import type { Id } from '@bedside/clinical/fields';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { chargeNursesOnDuty, nursesOfUnit, responsibleFor } from '../assignments/responsible.ts';

async function thoseSignedIn({ db, now }: Context, userIds: Id[]): Promise<Id[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select('userId')
    .distinct()
    .where('userId', '=', anyOf(userIds))
    .where('endedAs', 'is', null)
    .where('expiresAt', '>', now)
    .execute();
  return sessions.map(({ userId }) => userId);
}

/** Who can be told now. Where nobody whom an alert is meant for is signed in, it goes to the whole unit. */
export async function findRecipients(
  ctx: Context,
  { reach, patientId, unitId, calledBy }: Alert,
): Promise<{ reach: Reach; userIds: Id[] }> {
  const reachable = (userIds: Id[]): Promise<Id[]> =>
    thoseSignedIn(
      ctx,
      userIds.filter((id) => id !== calledBy),
    );
  if (reach !== 'unit') {
    const nurses = patientId ? await reachable(await responsibleFor(ctx, { id: patientId, unitId })) : [];
    if (reach === 'nurse' && nurses.length > 0) return { reach, userIds: nurses };
    const charges = await reachable(await chargeNursesOnDuty(ctx, unitId));
    if (charges.length > 0) return { reach: 'charge', userIds: [...new Set([...charges, ...nurses])] };
  }
  return { reach: 'unit', userIds: await reachable(await nursesOfUnit(ctx, unitId)) };
}
