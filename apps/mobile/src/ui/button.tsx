import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { type Ink, radius, space, type Tone, useInk, useTheme } from './theme';
import { useAction } from './use-action';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button ignores taps. If it rejects, a toast says why. */
  onPress: () => unknown;
  kind?: 'primary' | 'secondary' | 'quiet';
  tone?: Tone;
  icon?: IconShape;
  disabled?: boolean;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  /** For a screen reader, where several buttons have the same label. */
  spokenLabel?: string;
}

function useButtonColors({ kind, tone = 'info', disabled }: Partial<ButtonProps>): {
  backgroundColor?: string;
  ink: Ink;
} {
  const { tones } = useTheme();
  if (kind === 'quiet') return { ink: disabled ? 'muted' : tone };
  if (disabled) return { backgroundColor: tones.neutral.soft, ink: 'muted' };
  return kind === 'primary'
    ? { backgroundColor: tones[tone].ink, ink: 'onSolid' }
    : { backgroundColor: tones[tone].soft, ink: tone };
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  tone,
  icon,
  disabled,
  grow,
  spokenLabel,
}: ButtonProps): ReactNode {
  const { run, isRunning } = useAction(onPress);
  const { backgroundColor, ink } = useButtonColors({ kind, tone, disabled });
  const spinnerColor = useInk(ink);
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        kind === 'primary' && styles.primary,
        grow && (kind === 'primary' ? styles.growPrimary : styles.grow),
        { backgroundColor },
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon of={icon} color={ink} size={20} />
      )}
      <Text variant={kind === 'primary' ? 'heading' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'grow' | 'spokenLabel'> & { icon: IconShape };

export function IconButton({
  label,
  onPress,
  kind = 'secondary',
  tone,
  icon,
  disabled,
}: IconButtonProps): ReactNode {
  const { run } = useAction(onPress);
  const { backgroundColor, ink } = useButtonColors({ kind, tone, disabled });
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={run}
      style={[styles.round, { backgroundColor }]}
    >
      <Icon of={icon} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
  },
  primary: { minHeight: 54 },
  grow: { flexGrow: 1, flexShrink: 1 },
  growPrimary: { flexGrow: 5, flexShrink: 1 },
  round: { alignItems: 'center', borderRadius: radius.pill },
});
