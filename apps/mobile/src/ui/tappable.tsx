import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { touchSize } from './theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** Anything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Tappable({ style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchSize, minWidth: touchSize, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
