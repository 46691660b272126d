import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './chips';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface SegmentedProps<Value> {
  /** For a screen reader. On the screen the options speak for themselves. */
  label: string;
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  grow?: boolean;
}

/** One of a few short options, in a single row. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  grow,
}: SegmentedProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, grow && styles.grow, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.spokenLabel}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.grow, styles.segment]}
          >
            <View style={[styles.grow, styles.thumb, isChosen && { backgroundColor: colors.action }]}>
              <Text variant="label" color={isChosen ? 'onSolid' : 'ink'} center>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field },
  grow: { flexGrow: 1 },
  segment: { padding: 3 },
  thumb: { justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radius.field - 3 },
});
