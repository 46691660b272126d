import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Stack({ gap = 'm', grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gapStyles[gap], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Lines children up along their tops instead of their middles. */
  top?: boolean;
}

export function Row({ gap = 's', wrap, top, style, ...props }: RowProps): ReactNode {
  return <Stack {...props} gap={gap} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
