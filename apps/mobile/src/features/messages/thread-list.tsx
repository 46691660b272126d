import type { Id } from '@bedside/clinical/fields';
import Clock from 'lucide-react-native/icons/clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useOpen } from '../../shell/routes';
import { useWorkingSet } from '../../sync/use-working-set';
import { Card } from '../../ui/card';
import { useTimes } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { List } from '../../ui/screen';
import { EmptyState, Unloaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { t } from './strings';
import { tagLook } from './tag';
import { type ShownThread, useWithQueued } from './unsent';
import type { ThreadsQuery } from './use-threads';

/** Whom the user is talking to: people by name, and then roles. */
export function othersIn({ people, roles }: ShownThread, userId: Id): string[] {
  const named = people.filter(({ id, isNamed }) => isNamed && id !== userId);
  return [...named.map(({ displayName }) => displayName), ...roles.map((role) => t(`role.${role}`))];
}

function ThreadCard({ thread, isInChart }: { thread: ShownThread; isInChart: boolean }): ReactNode {
  const [open, { when }, { me }] = [useOpen(), useTimes(), useWorkingSet()];
  const { id: threadId, patientId, patient, unread } = thread;
  const { author, text, writtenAt, delivery } = thread.lastMessage;
  const about = patient
    ? t('patientInRoom', { room: patient.room, name: patient.name })
    : tagLook(thread).label;
  const pills = [
    thread.hasUrgentUnread && (
      <Pill key="urgent" solid tone="urgent" icon={CircleAlert} label={t('urgent')} />
    ),
    unread > 0 && <Pill key="unread" solid tone="info" label={t('unread', { count: unread })} />,
    delivery?.syncState === 'pending' && <Pill key="pending" icon={Clock} label={t('pending')} />,
    delivery?.cause && (
      <Pill key="failed" tone="caution" label={t('failed', { cause: delivery.cause.message })} />
    ),
    patient && thread.contextType !== 'patient' && <Pill key="tag" {...tagLook(thread)} />,
  ].filter(Boolean);
  return (
    <Card onPress={() => open({ name: 'Thread', params: { patientId, threadId } })}>
      <Stack gap="none">
        <Row top>
          <Stack grow>
            <Text variant="strong">{isInChart ? othersIn(thread, me.id).join(', ') : about}</Text>
          </Stack>
          <Text variant="caption" color="muted">
            {when(writtenAt)}
          </Text>
        </Row>
        <Text color={unread > 0 ? 'ink' : 'muted'} numberOfLines={2}>
          {t('said', { name: author.id === me.id ? t('you') : author.displayName, text })}
        </Text>
      </Stack>
      {pills.length > 0 && (
        <Row wrap gap="xs">
          {pills}
        </Row>
      )}
    </Card>
  );
}

/** The inbox or, given a patient, their chart's threads. What is urgent and unread comes first. */
export function ThreadList({ query, patientId }: { query: ThreadsQuery; patientId?: Id }): ReactNode {
  const threads = useWithQueued(query.data?.threads ?? [])
    .filter((thread) => !patientId || thread.patientId === patientId)
    .sort((a, b) => Number(b.hasUrgentUnread) - Number(a.hasUrgentUnread));
  if (!query.data && threads.length === 0) return <Unloaded query={query} />;
  const empty = patientId ? 'emptyChart' : 'emptyInbox';
  return (
    <List
      data={threads}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadCard thread={item} isInChart={patientId !== undefined} />}
      onRefresh={query.refresh}
      ListEmptyComponent={<EmptyState icon={MessagesSquare} title={t(empty)} message={t(`${empty}Help`)} />}
    />
  );
}
