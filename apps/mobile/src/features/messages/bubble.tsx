import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../shell/runtime-context';
import { useWorkingSet } from '../../sync/use-working-set';
import { Button } from '../../ui/button';
import { useTimes } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { t } from './strings';
import type { ShownMessage, ShownThread } from './unsent';

interface BubbleProps {
  message: ShownMessage;
  people: ShownThread['people'];
}

function Receipt({ message: { id, author, sequence, delivery }, people }: BubbleProps): ReactNode {
  const { queue } = useRuntime();
  if (delivery?.cause) {
    return (
      <Row>
        <Text variant="label" color="caution">
          {t('failed', { cause: delivery.cause.message })}
        </Text>
        <Button kind="secondary" label={t('retry')} onPress={() => queue.retry(id)} />
      </Row>
    );
  }
  const names = people
    .filter((one) => !delivery && one.id !== author.id && one.readSequence >= sequence)
    .map(({ displayName }) => displayName)
    .join(', ');
  const state = delivery?.syncState === 'pending' ? 'pending' : names ? 'readBy' : 'sent';
  return (
    <Row gap="xs" style={styles.receipt}>
      <Icon of={{ pending: Clock, sent: Check, readBy: CheckCheck }[state]} color="muted" size={14} />
      <Text variant="caption" color="muted">
        {t(state, { names })}
      </Text>
    </Row>
  );
}

export function Bubble({ message, people }: BubbleProps): ReactNode {
  const [{ colors, tones }, { when }] = [useTheme(), useTimes()];
  const { author, text, isUrgent, writtenAt } = message;
  const isMine = author.id === useWorkingSet().me.id;
  const backgroundColor = isUrgent ? tones.urgent.soft : isMine ? tones.info.soft : colors.surface;
  const byline = [isUrgent && t('urgent'), isMine ? t('you') : author.displayName, when(writtenAt)];
  return (
    <Stack gap="xs" role="article" style={isMine ? styles.mine : styles.theirs}>
      <View style={[styles.bubble, isMine ? styles.tailRight : styles.tailLeft, { backgroundColor }]}>
        <Row gap="xs">
          {isUrgent && <Icon of={CircleAlert} color="urgent" size={15} />}
          <Text variant="label" color={isUrgent ? 'urgent' : 'muted'}>
            {byline.filter(Boolean).join(' · ')}
          </Text>
        </Row>
        <Text>{text}</Text>
      </View>
      {isMine && <Receipt message={message} people={people} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  mine: { alignItems: 'flex-end' },
  theirs: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.m + 2,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  tailRight: { borderBottomRightRadius: space.xs },
  tailLeft: { borderBottomLeftRadius: space.xs },
  receipt: { maxWidth: '100%' },
});
