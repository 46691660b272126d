import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './chips';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

const LABEL_OVERLAP = 19;

interface SegmentedProps<Value> {
  label: string;
  /** A `field` shows its label and draws every option as a button, since it can start with none chosen. */
  variant?: 'switch' | 'field';
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  value: Value | null;
  onChange: (value: Value) => void;
  grow?: boolean;
}

/** One of a few short options, in a single row. */
export function Segmented<Value extends string | number>({
  label,
  variant = 'switch',
  options,
  value,
  onChange,
  grow,
}: SegmentedProps<Value>): ReactNode {
  const { colors, tones } = useTheme();
  const isField = variant === 'field';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        grow && styles.grow,
        isField && styles.fieldTrack,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {isField && (
        <Text variant="label" color="muted" aria-hidden style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.segments, isField && styles.fieldSegments]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-label={option.spokenLabel}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.grow, styles.segment, isField && styles.fieldSegment]}
            >
              <View
                style={[
                  styles.grow,
                  styles.thumb,
                  isField && { backgroundColor: tones.info.soft },
                  isChosen && { backgroundColor: colors.action },
                ]}
              >
                <Text variant="label" color={isChosen ? 'onSolid' : isField ? 'info' : 'ink'} center>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.field },
  fieldTrack: { borderWidth: 1, paddingHorizontal: 2 },
  label: { paddingTop: 3, paddingHorizontal: space.s - 2 },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  // The touch targets overlap the label, which keeps them 48 high in a field of 52.
  fieldSegments: { marginTop: -LABEL_OVERLAP },
  fieldSegment: { paddingTop: LABEL_OVERLAP + 1, paddingHorizontal: 1.5 },
  grow: { flexGrow: 1 },
  segment: { padding: 3 },
  thumb: { justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radius.field - 3 },
});
