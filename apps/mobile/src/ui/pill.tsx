import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
  solid?: boolean;
  maxFontScale?: number;
}

/** A short status. It cannot be tapped. */
export function Pill({ label, tone = 'neutral', icon, solid, maxFontScale }: PillProps): ReactNode {
  const { soft, ink } = useTheme().tones[tone];
  const color = solid ? 'onSolid' : tone;
  return (
    <View style={[styles.pill, { backgroundColor: solid ? ink : soft }]}>
      {icon && <Icon of={icon} color={color} size={15} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </View>
  );
}

/** How many things wait. It shows nothing for none. */
export function Count({ value, style }: { value: number; style?: ViewProps['style'] }): ReactNode {
  const backgroundColor = useTheme().tones.urgent.ink;
  if (value === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor }, style]}>
      <Text variant="label" color="onSolid" center maxFontSizeMultiplier={1.3}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.s + 2,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  count: { minWidth: 18, paddingHorizontal: space.xs + 1, borderRadius: radius.pill },
});
