import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type ScreenProps, useOpen } from '../../shell/routes';
import { useStaff, useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Bubble } from './bubble';
import { Composer } from './composer';
import { t } from './strings';
import { tagDestination, tagLook } from './tag';
import { ThreadFrame } from './thread-frame';
import { othersIn } from './thread-list';
import { type Conversation, useConversation, useMarkRead } from './use-conversation';

/** What the thread is about, which opens it, and who is in it. */
function TagBar({ conversation: { thread, roleHolderIds } }: { conversation: Conversation }): ReactNode {
  const [open, { me }, { icon, label }] = [useOpen(), useWorkingSet(), tagLook(thread)];
  const others = othersIn(thread, me.id).join(', ');
  const holders = useStaff()
    .filter(({ id }) => roleHolderIds.includes(id))
    .map(({ id, displayName }) => (id === me.id ? t('youAsHolder') : displayName))
    .join(', ');
  return (
    <Tappable onPress={() => open(tagDestination(thread, thread.patientId))} style={styles.tag}>
      <Row gap="m">
        <Icon of={icon} color="action" />
        <Stack gap="none" grow>
          <Text variant="strong" color="action" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {holders ? t('withHolders', { others, holders }) : others}
          </Text>
        </Stack>
        <Icon of={ChevronRight} color="muted" size={20} />
      </Row>
    </Tappable>
  );
}

function Messages({ conversation }: { conversation: Conversation }): ReactNode {
  const { thread, messages, loadEarlier, send } = conversation;
  const { me } = useWorkingSet();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const shown = useRef({ firstId: '', lastId: '', height: 0, isAtEnd: true });
  const [firstId, lastId] = [messages[0]?.id ?? '', messages.at(-1)?.id ?? ''];
  useMarkRead(conversation);

  const keepPlace = (height: number): void => {
    const before = shown.current;
    shown.current = { ...before, firstId, lastId, height };
    // Earlier messages arrive above the one that was at the top, which stays where the eye is.
    if (lastId === before.lastId && firstId !== before.firstId && !before.isAtEnd)
      list.current?.scrollTo({ y: height - before.height, animated: false });
    else if (lastId !== before.lastId || before.isAtEnd) list.current?.scrollToEnd({ animated: false });
  };
  return (
    <>
      <TagBar conversation={conversation} />
      <Divider />
      <ScrollView
        ref={list}
        tabIndex={0}
        role="log"
        aria-label={t('title')}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
        onContentSizeChange={(_, height) => keepPlace(height)}
        onLayout={() => shown.current.isAtEnd && list.current?.scrollToEnd({ animated: false })}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          shown.current.isAtEnd = contentSize.height - contentOffset.y < 1.5 * layoutMeasurement.height;
        }}
      >
        {loadEarlier && <Button kind="quiet" label={t('earlier')} onPress={loadEarlier} />}
        {messages.map((message) => (
          <Bubble key={message.id} message={message} people={thread.people} />
        ))}
      </ScrollView>
      <Composer onSend={send} awaitsReply={messages.at(-1)?.author.id !== me.id} />
    </>
  );
}

function OneThread({ threadId }: { threadId: string }): ReactNode {
  return <Loaded query={useConversation(threadId)}>{(loaded) => <Messages conversation={loaded} />}</Loaded>;
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>): ReactNode {
  return (
    <ThreadFrame patientId={params.patientId} title={t('title')}>
      <OneThread key={params.threadId} threadId={params.threadId} />
    </ThreadFrame>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.l, paddingVertical: space.xs },
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: space.s, padding: space.m },
});
