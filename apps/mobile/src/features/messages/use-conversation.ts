import type { Id } from '@bedside/clinical/fields';
import type { MessageWords } from '@bedside/clinical/messages';
import { channelOf, getThread, markThreadRead, type Message } from '@bedside/contract/messages';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsOnline, useRuntime } from '../../shell/runtime-context';
import { isProblem } from '../../sync/transport';
import { type Query, useQuery } from '../../sync/use-query';
import { useRecordFacts } from '../../sync/use-queue';
import { useWorkingSet } from '../../sync/use-working-set';
import { useIsInFront } from '../../ui/overlay';
import { type ShownMessage, type ShownThread, useQueuedMessages, useWithQueued } from './unsent';
import { useInbox } from './use-threads';

/** The threads that the user is looking at, whose new messages need no toast. */
export const threadsInView = new Set<Id>();

export interface Conversation {
  thread: ShownThread;
  roleHolderIds: Id[];
  /** Oldest first. */
  messages: ShownMessage[];
  /** Null once the first message is shown. */
  loadEarlier: (() => Promise<void>) | null;
  send: (words: MessageWords) => Promise<void>;
}

/** The newest page, with as much of what was loaded before it as joins on without a gap. */
function joinPages(earlier: Message[], newest: Message[]): Message[] {
  const first = newest[0]?.sequence ?? 0;
  const before = earlier.filter(({ sequence }) => sequence < first);
  return before.at(-1)?.sequence === first - 1 ? [...before, ...newest] : newest;
}

export function useConversation(threadId: Id): Query<Conversation> {
  const [{ session }, record, queued] = [useRuntime(), useRecordFacts(), useQueuedMessages(threadId)];
  const [earlier, setEarlier] = useState<Message[]>([]);
  const isOnServer = !queued.some(({ id, delivery }) => id === threadId && delivery?.syncState !== 'sent');
  const { data, error, refresh } = useQuery(isOnServer ? channelOf(threadId) : null, getThread, { threadId });
  const listed = useInbox().data?.threads.find(({ id }) => id === threadId);
  const stored = data?.thread ?? listed;
  const thread = useWithQueued(stored ? [stored] : []).find(({ id }) => id === threadId);
  if (!thread || isProblem(error, 'not-permitted')) return { data: undefined, error, refresh };

  const received = joinPages(earlier, data?.messages ?? (listed ? [listed.lastMessage] : []));
  const isAfterThose = ({ id, delivery, writtenAt }: ShownMessage): boolean =>
    !received.some((known) => known.id === id) &&
    (delivery?.syncState !== 'sent' || writtenAt > (received[0]?.writtenAt ?? ''));
  const before = received[0]?.sequence ?? 1;
  const loadEarlier = async (): Promise<void> =>
    setEarlier([...(await session.call(getThread, { threadId, before })).messages, ...received]);
  const send = (words: MessageWords): Promise<void> =>
    record({
      kind: 'message',
      patientId: thread.patientId,
      body: { ...words, threadId },
      // One that was refused must not hold back the rest, unless it is the thread itself.
      dependsOn: [
        threadId,
        ...queued.filter(({ delivery }) => delivery?.syncState === 'pending').map(({ id }) => id),
      ],
    });
  return {
    error,
    refresh,
    data: {
      thread,
      roleHolderIds: data?.roleHolderIds ?? [],
      messages: [...received, ...queued.filter(isAfterThose)],
      loadEarlier: before > 1 ? loadEarlier : null,
      send,
    },
  };
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A message counts as read only while someone can see it: not under the lock, and not in a pocket. */
export function useMarkRead({ thread, messages }: Conversation): void {
  const [{ session }, { me }, isOnline] = [useRuntime(), useWorkingSet(), useIsOnline()];
  const isAwake = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const isInView = useIsInFront() && isAwake;
  const threadId = thread.id;
  const sequence = Math.max(0, ...messages.map((message) => message.sequence));
  const isUnread = sequence > (thread.people.find(({ id }) => id === me.id)?.readSequence ?? 0);

  useEffect(() => {
    if (isInView) threadsInView.add(threadId);
    return () => void threadsInView.delete(threadId);
  }, [isInView, threadId]);
  useEffect(() => {
    // If this fails the thread stays unread, and it is tried again when the network is back.
    if (isInView && isOnline && isUnread)
      session.call(markThreadRead, { threadId, sequence }).catch(() => undefined);
  }, [session, isInView, isOnline, isUnread, threadId, sequence]);
}
