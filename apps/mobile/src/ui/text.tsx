import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type Ink, themes, typeScale, useInk } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: Ink;
  /** Takes the rest of a row. */
  grow?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  grow,
  center,
  style,
  ...props
}: TextProps): ReactNode {
  const ink = inkStyles[useInk(color)];
  return (
    <NativeText
      {...props}
      style={[styles[variant], grow ? styles.grow : styles.wrap, center && styles.center, ink, style]}
    />
  );
}

/** A static style for each colour of each theme, keyed by the colour's value. */
const inkStyles = StyleSheet.create(
  Object.fromEntries(
    Object.values(themes)
      .flatMap(({ colors, tones }) => [
        ...Object.values(colors),
        ...Object.values(tones).map(({ ink }) => ink),
      ])
      .map((color) => [color, { color }]),
  ),
);

const styles = StyleSheet.create({
  ...typeScale,
  wrap: { flexShrink: 1 },
  // Without `minWidth`, a browser will not break a long word, and it pushes its neighbours off the screen.
  grow: { flex: 1, minWidth: 0 },
  center: { textAlign: 'center' },
});
