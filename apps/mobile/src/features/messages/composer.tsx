import { type MessageWords, messageWordsSchema } from '@bedside/clinical/messages';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/button';
import { LeaveGuard } from '../../ui/form';
import { Row } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

interface ComposerProps {
  onSend: (words: MessageWords) => Promise<void>;
  /** The last word was someone else's, so a gloved thumb gets ready answers. */
  awaitsReply: boolean;
}

export function Composer({ onSend, awaitsReply }: ComposerProps): ReactNode {
  const [text, setText] = useState('');
  const [isUrgent, setUrgent] = useState(false);
  const isEmpty = text.trim() === '';
  const words = messageWordsSchema.safeParse({ text, isUrgent });
  const send = useAction(async () => {
    if (!words.data) return;
    await onSend(words.data);
    // Whatever was typed while it was being stored is the start of the next message.
    setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
    setUrgent(false);
  });
  return (
    <Footer>
      {awaitsReply && isEmpty && !isUrgent && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.replies}
        >
          {(['onMyWay', 'done', 'thanks'] as const).map((reply) => (
            <Button
              key={reply}
              grow
              kind="secondary"
              label={t(`reply.${reply}`)}
              onPress={() => onSend({ text: t(`reply.${reply}`), isUrgent })}
            />
          ))}
        </ScrollView>
      )}
      <Row gap="xs" style={styles.line}>
        <IconButton
          kind={isUrgent ? 'primary' : 'quiet'}
          tone={isUrgent ? 'urgent' : 'neutral'}
          icon={CircleAlert}
          label={t(isUrgent ? 'markRoutine' : 'markUrgent')}
          onPress={() => setUrgent(!isUrgent)}
        />
        <TextField
          grow
          label={t(isUrgent ? 'urgentMessage' : 'message')}
          error={isEmpty ? undefined : words.error?.issues[0]?.message}
          enterKeyHint="send"
          value={text}
          onChange={setText}
          onSubmit={send.run}
        />
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          label={t('send')}
          disabled={!words.success}
          onPress={send.run}
        />
      </Row>
      <LeaveGuard isDirty={!isEmpty} isDone={false} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  replies: { flexGrow: 1, gap: space.s },
  line: { alignItems: 'flex-end' },
});
