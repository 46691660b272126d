import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { Message, Thread } from '@bedside/contract/messages';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import {
  hideFromPlanner,
  type Placeholders,
  prepareQuery,
  type ValueOrPlaceholder,
} from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { person } from '../assignments/people.ts';

const MESSAGE_PAGE = 30;

/** Its unread count is one user's, whether or not it is addressed to them. */
export interface StoredThread extends Thread {
  /** Where the patient is at this moment. */
  unitId: Id;
  lastMessageAt: Instant;
}

const message = sql<Message>`json_build_object(
  'id', records.id,
  'sequence', messages.sequence,
  'text', records.body -> 'text',
  'isUrgent', records.body -> 'isUrgent',
  'author', ${person('records.userId')},
  'writtenAt', to_char(records.documented_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

const lastMessage = sql<Message>`(
  select ${message} from messages join records on records.id = messages.record_id
  where messages.thread_id = threads.id and messages.sequence = threads.last_sequence)`.as('lastMessage');

const people = sql<Thread['people']>`(
  select json_agg(
    json_build_object('id', users.id, 'displayName', display_name, 'isNamed', is_named, 'readSequence', read_sequence)
    order by display_name)
  from thread_people join users on users.id = thread_people.user_id
  where thread_people.thread_id = threads.id)`.as('people');

const itsStay = sql`from patients join stays on stays.id = patients.stay_id where patients.id = threads.patient_id`;
const patient = sql<Thread['patient']>`(select json_build_object('name', name, 'room', room) ${itsStay})`;
const unitId = sql<Id>`coalesce((select stays.unit_id ${itsStay}), threads.unit_id)`;

/** Newest first. It checks no access. */
export function selectThreads(
  db: Context['db'],
  userId: ValueOrPlaceholder<Id>,
): SelectQueryBuilder<Tables, 'threads', StoredThread> {
  const unread = sql`
    from messages
    where thread_id = threads.id and user_id <> ${userId} and sequence > coalesce(
      (select read_sequence from thread_people where thread_id = threads.id and user_id = ${userId}), 0)`;
  return db
    .selectFrom('threads')
    .select(['id', 'patientId', 'contextType', 'contextId', 'orderKind', 'subject', 'chatChannelId', 'roles'])
    .select(['lastMessageAt', lastMessage, people])
    .select([patient.as('patient'), unitId.as('unitId')])
    .select(sql<number>`(select count(*)::integer ${unread})`.as('unread'))
    .select(sql<boolean>`exists(select ${unread} and is_urgent)`.as('hasUrgentUnread'))
    .orderBy('lastMessageAt', 'desc');
}

export const selectThreadsByIds = prepareQuery(
  (db, { threadIds, userId }: Placeholders<{ threadIds: Id[]; userId: Id }>) =>
    selectThreads(db, userId).where('id', '=', anyOf(threadIds)),
);

/** Enough to decide whom a thread is for. It costs a small fraction of a `StoredThread`. */
export type ThreadAddress = Pick<StoredThread, 'id' | 'patientId' | 'unitId' | 'roles'>;

export const selectRecentAddresses = prepareQuery(
  (
    db,
    {
      unitIds,
      patientIds,
      userId,
      since,
    }: Placeholders<{ unitIds: Id[]; patientIds: Id[]; userId: Id; since: Instant }>,
  ) =>
    db
      .selectFrom('threads')
      .select(['id', 'patientId', 'unitId', 'roles'])
      .select(
        sql<
          boolean | null
        >`(select is_named from thread_people where thread_id = threads.id and user_id = ${userId})`.as(
          'isUserNamed',
        ),
      )
      .where((thread) =>
        thread.or([thread('unitId', '=', anyOf(unitIds)), thread('patientId', '=', anyOf(patientIds))]),
      )
      .where('lastMessageAt', '>', hideFromPlanner(since, 'timestamptz')),
);

export async function pageOfMessages({ db }: Context, threadId: Id, before: number): Promise<Message[]> {
  const rows = await db
    .selectFrom('messages')
    .innerJoin('records', 'records.id', 'messages.recordId')
    .select(message.as('message'))
    .where('threadId', '=', threadId)
    .where('sequence', '<', before)
    .where('sequence', '>=', before - MESSAGE_PAGE)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => row.message);
}
