import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Hint } from '@bedside/contract/feed';
import { channelOf, THREADS } from '@bedside/contract/messages';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import type { Tables } from '../../db/tables.ts';
import { audit } from '../audit/audit.ts';
import { nursesOfUnit, responsibleFor } from '../assignments/responsible.ts';
import { queuePush } from '../push/queue.ts';
import { selectThreads, type StoredThread } from './queries.ts';
import { requireThread } from './reading.ts';
import { findRoleHolders } from './roles.ts';

/** Nobody is ever dropped from a thread, and nothing that was read becomes unread. */
async function notePeople({ db }: Context, people: Tables['threadPeople'][]): Promise<void> {
  if (people.length === 0) return;
  await db
    .insertInto('threadPeople')
    .values(people)
    .onConflict((conflict) =>
      conflict.columns(['threadId', 'userId']).doUpdateSet({
        isNamed: sql`thread_people.is_named or excluded.is_named`,
        readSequence: sql`greatest(thread_people.read_sequence, excluded.read_sequence)`,
      }),
    )
    .execute();
}

function hintThoseWhoSee(ctx: Context, { unitId, patientId }: StoredThread, hint: Hint): void {
  ctx.hint(`unit:${unitId}`, hint);
  if (patientId) ctx.hint(`patient:${patientId}`, hint);
}

export async function appendMessage(
  ctx: CallerContext,
  threadId: Id,
  { id: recordId, userId, body }: ChartRecord<'thread' | 'message'>,
): Promise<void> {
  const { lastSequence: sequence } = await ctx.db
    .updateTable('threads')
    .set({ lastSequence: sql`last_sequence + 1`, lastMessageAt: ctx.now })
    .where('id', '=', threadId)
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('messages')
    .values({ threadId, sequence, recordId, userId, isUrgent: body.isUrgent })
    .execute();
  // Writing is not reading: a message written offline can land after others that its author has not seen.
  await notePeople(ctx, [{ threadId, userId, isNamed: true, readSequence: 0 }]);

  const thread = await selectThreads(ctx.db, ctx.caller.userId)
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow();
  for (const hint of [THREADS, thread.chatChannelId]) hintThoseWhoSee(ctx, thread, hint);
  if (body.isUrgent) await pushUrgent(ctx, thread);
}

async function pushUrgent(ctx: CallerContext, thread: StoredThread): Promise<void> {
  const { patientId, unitId, people } = thread;
  const holders = (await findRoleHolders(ctx, [thread]))(thread);
  // Someone who is named in a thread may have no access to it, or no longer.
  const careTeam = [
    ...(await nursesOfUnit(ctx, unitId)),
    ...(patientId ? await responsibleFor(ctx, { id: patientId, unitId }) : []),
  ];
  const named = careTeam.filter((userId) => people.some(({ id, isNamed }) => id === userId && isNamed));
  const recipients = [...named, ...holders].filter((id) => id !== ctx.caller.userId);
  await queuePush(ctx, recipients, 'urgent-message');
}

export async function startThread(
  ctx: CallerContext,
  record: ChartRecord<'thread'>,
  patient: Patient | null,
): Promise<void> {
  const { id, patientId, body } = record;
  const unitOfAlert = ctx.db.selectFrom('alerts').select('unitId').where('id', '=', body.tag.contextId);
  await ctx.db
    .insertInto('threads')
    .values({
      ...body.tag,
      id,
      patientId,
      unitId: patient?.unitId ?? unitOfAlert,
      chatChannelId: channelOf(id),
      roles: [...new Set(body.to.roles)],
      lastMessageAt: ctx.now,
    })
    .execute();
  const addressed = [...new Set(body.to.userIds)];
  await notePeople(
    ctx,
    addressed.map((userId) => ({ threadId: id, userId, isNamed: true, readSequence: 0 })),
  );
  await appendMessage(ctx, id, record);
}

export async function markRead(
  ctx: CallerContext,
  { threadId, sequence }: { threadId: Id; sequence: number },
): Promise<void> {
  const { userId } = ctx.caller;
  const thread = await requireThread(ctx, threadId);
  const readSequence = Math.min(sequence, thread.lastMessage.sequence);
  await notePeople(ctx, [{ threadId, userId, isNamed: false, readSequence }]);
  const { patientId, unitId } = thread;
  await audit(ctx, { action: 'read-messages', patientId, unitId, detail: { threadId, readSequence } });
  hintThoseWhoSee(ctx, thread, thread.chatChannelId);
  ctx.hint(`user:${userId}`, THREADS);
}
