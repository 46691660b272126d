import type { Instant } from '@bedside/clinical/time';
import Clock from 'lucide-react-native/icons/clock';
import Delete from 'lucide-react-native/icons/delete';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimes } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Tappable } from '../../../ui/tappable';
import { Text } from '../../../ui/text';
import { radius, space, touchSize, useTheme } from '../../../ui/theme';
import { useAction } from '../../../ui/use-action';
import { t } from '../strings';

const digitRows = ['123', '456', '789'];
/** Larger keys would push the fields that they fill off the screen. */
const MAX_FONT_SCALE = 1.4;

interface KeyProps {
  label: string;
  onPress: () => void;
  color?: string;
  isTall?: boolean;
}

function Key({ label, onPress, color, isTall, children }: PropsWithChildren<KeyProps>): ReactNode {
  const { surface } = useTheme().colors;
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.key, isTall && styles.tall, { backgroundColor: color ?? surface }]}
    >
      {children}
    </Tappable>
  );
}

interface KeypadProps {
  onType: (character: string) => void;
  onDelete: () => void;
  /** The time of the set. Null is now. */
  at: Instant | null;
  onTime: () => void;
  onNext: () => void;
  onSave: () => Promise<unknown>;
}

/** A phone's own number pad has no Next on iOS, covers half of the set, and may offer a comma for a point. */
export function Keypad({ onType, onDelete, at, onTime, onNext, onSave }: KeypadProps): ReactNode {
  const { colors, tones } = useTheme();
  const [save, times] = [useAction(onSave), useTimes()];
  const characterKey = (character: string, label = character): ReactNode => (
    <Key key={character} label={label} onPress={() => onType(character)}>
      <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {character}
      </Text>
    </Key>
  );
  return (
    <Row role="group" aria-label={t('keypad')} style={styles.pad}>
      <Stack gap="xs" style={styles.digits}>
        {digitRows.map((row) => (
          <Row key={row} gap="xs">
            {[...row].map((digit) => characterKey(digit))}
          </Row>
        ))}
        <Row gap="xs">
          {characterKey('.', t('point'))}
          {characterKey('0')}
          <Key label={t('delete')} onPress={onDelete}>
            <Icon of={Delete} />
          </Key>
        </Row>
      </Stack>
      <Stack gap="xs" grow>
        <Key
          label={t('timeIs', { when: at ? times.when(at) : t('now') })}
          onPress={onTime}
          color={tones[at ? 'caution' : 'neutral'].soft}
        >
          <Row gap="xs">
            <Icon of={Clock} size={16} />
            <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {at ? times.clock(at) : t('now')}
            </Text>
          </Row>
        </Key>
        <Key isTall label={t('next')} onPress={onNext} color={tones.info.soft}>
          <Text variant="heading" color="info" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('next')}
          </Text>
        </Key>
        <Key label={t('save')} onPress={save.run} color={colors.action}>
          <Text variant="heading" color="onSolid" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('save')}
          </Text>
        </Key>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'stretch' },
  digits: { flex: 3 },
  key: { flex: 1, alignItems: 'center', borderRadius: radius.field },
  tall: { minHeight: 2 * touchSize + space.xs },
});
