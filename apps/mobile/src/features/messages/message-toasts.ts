import type { Id } from '@bedside/clinical/fields';
import { useEffect, useState } from 'react';
import { signal } from '../../platform/signal';
import { toast } from '../../ui/toasts';
import { t } from './strings';
import { threadsInView } from './use-conversation';
import { useInbox } from './use-threads';

const URGENT_TOAST_MS = 10_000;

/** Keeps the inbox fresh. Its toasts can show over the lock screen, so they name only the sender. */
export function MessageToasts(): null {
  const threads = useInbox({}).data?.threads;
  const [announced] = useState(() => new Set<Id>());
  useEffect(() => {
    const unread =
      threads?.filter((thread) => thread.unread > 0 && !announced.has(thread.lastMessage.id)) ?? [];
    for (const { lastMessage } of unread) announced.add(lastMessage.id);
    const news = unread.filter(({ id }) => !threadsInView.has(id));
    const thread = news.find(({ hasUrgentUnread }) => hasUrgentUnread) ?? news[0];
    if (!thread) return;
    const name = thread.lastMessage.author.displayName;
    if (thread.hasUrgentUnread) {
      signal('caution');
      toast.warning(t('arrivedUrgent', { name }), { duration: URGENT_TOAST_MS });
    } else toast.info(t('arrived', { name }));
  }, [threads, announced]);
  return null;
}
