import type { Id } from '@bedside/clinical/fields';
import type { Tag } from '@bedside/clinical/messages';
import type { ChartRecord } from '@bedside/clinical/records';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type AppFeature, NURSING_ROLES } from '../../shell/feature';
import { InboxScreen, MessagesTab, UnreadPill } from './inbox-screen';
import { MessageToasts } from './message-toasts';
import { NewThreadScreen } from './new-thread-screen';
import { t } from './strings';
import { ThreadScreen } from './thread-screen';
import { useUnreadCount } from './use-threads';

declare module '../../shell/routes' {
  interface Routes {
    /** `patientId` is null only for an alert that has no patient. `firstWords` start the message. */
    NewThread: Pick<Tag, 'contextType' | 'contextId'> &
      Partial<Tag> & { patientId: Id | null; firstWords?: string };
    Thread: { patientId: Id | null; threadId: Id };
  }
}

function describe({ body }: ChartRecord<'thread' | 'message'>): { title: string; detail: string } {
  return { title: t(body.isUrgent ? 'urgentMessage' : 'message'), detail: body.text };
}

export const messages: AppFeature = {
  screens: { NewThread: NewThreadScreen, Thread: ThreadScreen },
  homeTabs: [
    {
      name: 'Messages',
      label: t('title'),
      icon: MessagesSquare,
      roles: NURSING_ROLES,
      Screen: InboxScreen,
      useCount: useUnreadCount,
    },
  ],
  chartTabs: [{ name: 'messages', label: t('title'), Content: MessagesTab }],
  PatientPills: UnreadPill,
  records: { thread: { describe }, message: { describe } },
  Listener: MessageToasts,
};
