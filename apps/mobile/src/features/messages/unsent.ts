import type { Patient } from '@bedside/clinical/patients';
import { type ChartRecord, type Delivery, isKind } from '@bedside/clinical/records';
import type { StaffMember } from '@bedside/clinical/staff';
import { compareInstants } from '@bedside/clinical/time';
import { channelOf, type Message, type Thread } from '@bedside/contract/messages';
import { toChartRecord } from '../../sync/queue-entry';
import { useQueued } from '../../sync/use-queue';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';

/** `delivery` is there while the message is known only from this phone's queue. */
export type ShownMessage = Message & { delivery?: Delivery };
export type ShownThread = Thread & { lastMessage: ShownMessage };

type Written = ChartRecord<'thread' | 'message'>;

function threadIdOf(record: Written): string {
  return record.kind === 'thread' ? record.id : record.body.threadId;
}

function toMessage({ id, body, userId, userName, documentedAt, delivery }: Written): ShownMessage {
  const author = { id: userId, displayName: userName };
  return {
    id,
    text: body.text,
    isUrgent: body.isUrgent,
    author,
    writtenAt: documentedAt,
    sequence: 0,
    delivery,
  };
}

function toThread(record: ChartRecord<'thread'>, census: Patient[], staff: StaffMember[]): ShownThread {
  const { id, patientId, body } = record;
  return {
    ...body.tag,
    id,
    patientId,
    patient: census.find((patient) => patient.id === patientId) ?? null,
    chatChannelId: channelOf(id),
    roles: body.to.roles,
    people: staff
      .filter((member) => body.to.userIds.includes(member.id))
      .map((member) => ({ ...member, isNamed: true, readSequence: 0 })),
    lastMessage: toMessage(record),
    unread: 0,
    hasUrgentUnread: false,
  };
}

/** What the user has written on this phone, oldest first. Whoever had the phone before keeps theirs private. */
function useWritten(): Written[] {
  const { me } = useWorkingSet();
  return useQueued(({ fact, author }) => author.userId === me.id && ['thread', 'message'].includes(fact.kind))
    .map(toChartRecord)
    .filter((record) => isKind(record, 'thread', 'message'));
}

export function useQueuedMessages(threadId: string): ShownMessage[] {
  return useWritten()
    .filter((record) => threadIdOf(record) === threadId)
    .map(toMessage);
}

/** The server's threads with the queue laid over them, newest first. */
export function useWithQueued(threads: Thread[]): ShownThread[] {
  const [written, { census }, staff] = [useWritten(), useWorkingSet(), useStaff()];
  const started = written.flatMap((record) =>
    record.kind === 'thread' && !threads.some(({ id }) => id === record.id)
      ? toThread(record, census, staff)
      : [],
  );
  return [...started, ...threads]
    .map((thread) => {
      const last = written.findLast((record) => threadIdOf(record) === thread.id);
      const isNewer = last && (!last.receivedAt || last.documentedAt > thread.lastMessage.writtenAt);
      return isNewer ? { ...thread, lastMessage: toMessage(last) } : thread;
    })
    .sort((a, b) => compareInstants(b.lastMessage.writtenAt, a.lastMessage.writtenAt));
}
