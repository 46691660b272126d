import type { Id } from '@bedside/clinical/fields';
import { policy } from '@bedside/clinical/policy';
import { addHours } from '@bedside/clinical/time';
import type { OutputOf } from '@bedside/contract/endpoint';
import type { getThread, Thread } from '@bedside/contract/messages';
import { visibleScope } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { NotPermitted } from '../../problem.ts';
import {
  pageOfMessages,
  selectRecentAddresses,
  selectThreads,
  selectThreadsByIds,
  type StoredThread,
} from './queries.ts';
import { findRoleHolders } from './roles.ts';

const PATIENT_THREADS = 200;

function isWithin(scope: { unitIds: Id[]; patientIds: Id[] }, { unitId, patientId }: StoredThread): boolean {
  return scope.unitIds.includes(unitId) || scope.patientIds.some((id) => id === patientId);
}

function isNamedIn({ people }: StoredThread, userId: Id): boolean {
  return people.some(({ id, isNamed }) => id === userId && isNamed);
}

function asSeenBy(userId: Id, thread: StoredThread, roleHolderIds: Id[]): Thread {
  const isAddressed = isNamedIn(thread, userId) || roleHolderIds.includes(userId);
  return isAddressed ? thread : { ...thread, unread: 0, hasUrgentUnread: false };
}

/** Whoever may see the patient may see the thread. One that does not exist gets the same answer. */
export async function requireThread(ctx: CallerContext, threadId: Id): Promise<StoredThread> {
  const ownUnits = ctx.db.selectFrom('units').select('id').where('facilityId', '=', ctx.caller.facility.id);
  const thread = await selectThreads(ctx.db, ctx.caller.userId)
    .where('id', '=', threadId)
    .where('threads.unitId', 'in', ownUnits)
    .executeTakeFirst();
  if (!thread || !isWithin(await visibleScope(ctx), thread)) throw new NotPermitted(thread?.patientId);
  return thread;
}

export async function readInbox(ctx: CallerContext): Promise<{ threads: Thread[] }> {
  const { userId } = ctx.caller;
  const { named, byRole } = policy.team.inboxHours;
  const scope = await visibleScope(ctx);
  const addresses = await selectRecentAddresses(ctx, { ...scope, userId, since: addHours(ctx.now, -named) });
  const holdersOf = await findRoleHolders(ctx, addresses);
  const addressedIds = addresses
    .filter((thread) => thread.isUserNamed || holdersOf(thread).includes(userId))
    .map(({ id }) => id);
  if (addressedIds.length === 0) return { threads: [] };
  const addressedThreads = await selectThreadsByIds(ctx, { threadIds: addressedIds, userId });

  // What was said to a role stays with it for as long as nobody has read it.
  const isNews = ({ lastMessageAt, lastMessage, people }: StoredThread): boolean =>
    lastMessageAt > addHours(ctx.now, -byRole) ||
    people.every(
      ({ id, readSequence }) => id === lastMessage.author.id || readSequence < lastMessage.sequence,
    );
  const own = addressedThreads.filter(
    (thread) => isWithin(scope, thread) && (isNamedIn(thread, userId) || isNews(thread)),
  );
  return { threads: own.map((thread) => asSeenBy(userId, thread, holdersOf(thread))) };
}

export async function readPatientThreads(
  ctx: CallerContext,
  { patientId }: { patientId: Id },
): Promise<{ threads: Thread[] }> {
  const threads = await selectThreads(ctx.db, ctx.caller.userId)
    .where('patientId', '=', patientId)
    .limit(PATIENT_THREADS)
    .execute();
  const holdersOf = await findRoleHolders(ctx, threads);
  return { threads: threads.map((thread) => asSeenBy(ctx.caller.userId, thread, holdersOf(thread))) };
}

export async function readThread(
  ctx: CallerContext,
  { threadId, before = Infinity }: { threadId: Id; before?: number },
): Promise<OutputOf<typeof getThread>> {
  const thread = await requireThread(ctx, threadId);
  const [holdersOf, messages] = await Promise.all([
    findRoleHolders(ctx, [thread]),
    pageOfMessages(ctx, threadId, Math.min(before, thread.lastMessage.sequence + 1)),
  ]);
  const roleHolderIds = holdersOf(thread);
  return { thread: asSeenBy(ctx.caller.userId, thread, roleHolderIds), roleHolderIds, messages };
}
