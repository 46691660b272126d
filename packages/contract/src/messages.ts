import { type Id, idSchema } from '@bedside/clinical/fields';
import { messageWordsSchema, tagSchema, threadRoleSchema } from '@bedside/clinical/messages';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { personSchema, TEAM } from './assignments.ts';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';

/** Lists of threads. Under `TEAM`, since a thread that is addressed to a role follows the assignment. */
export const THREADS: Hint = `${TEAM}/threads`;

/** A thread's channel on the feed, which tells of its new messages and of who has read them. */
export function channelOf(threadId: Id): Hint {
  return `${TEAM}/channel/${threadId}`;
}

const sequenceSchema = z.int32().min(0);

const messageSchema = messageWordsSchema.extend({
  id: idSchema,
  /** Its place in the thread, from 1, in the order in which the server received it. */
  sequence: sequenceSchema,
  author: personSchema,
  writtenAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

const threadSchema = tagSchema.extend({
  id: idSchema,
  /** Null only for a thread about an alert that has no patient. */
  patientId: idSchema.nullable(),
  patient: z.object({ name: z.string(), room: z.string() }).nullable(),
  chatChannelId: z.string(),
  roles: z.array(threadRoleSchema),
  /** Everyone who is named in it, having been addressed or having written, or who has only read it. */
  people: z.array(personSchema.extend({ isNamed: z.boolean(), readSequence: sequenceSchema })),
  lastMessage: messageSchema,
  /** Zero in a thread that is not addressed to the user. */
  unread: z.int(),
  hasUrgentUnread: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

const threadList = z.object({ threads: z.array(threadSchema) });

export const getInbox = endpoint({
  method: 'GET',
  path: '/api/threads',
  summary: 'The recent threads that are addressed to the user, by name or by role, newest first.',
  input: nothing,
  output: threadList,
});

export const getPatientThreads = endpoint({
  method: 'GET',
  path: '/api/patients/:patientId/threads',
  summary: 'The newest 200 threads about one patient.',
  input: z.object({ patientId: idSchema }),
  output: threadList,
});

export const getThread = endpoint({
  method: 'GET',
  path: '/api/threads/:threadId',
  summary: 'A thread with one page of its messages, oldest first: the newest, or those before a given one.',
  input: z.object({ threadId: idSchema, before: z.coerce.number<number>().pipe(sequenceSchema).optional() }),
  output: z.object({
    thread: threadSchema,
    /** Who holds the thread's roles now. */
    roleHolderIds: z.array(idSchema),
    messages: z.array(messageSchema),
  }),
});

export const markThreadRead = endpoint({
  method: 'POST',
  path: '/api/threads/:threadId/read',
  summary: 'Say that the user has seen a thread up to one of its messages.',
  input: z.object({ threadId: idSchema, sequence: sequenceSchema }),
  output: nothing,
});
