import { type Measure, measures } from '@bedside/clinical/observations';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useScanProofInput } from '../../../scanning/keyboard-scanner';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, space, typeScale, useTheme } from '../../../ui/theme';

const NARROWEST = 88;

interface MeasureTileProps {
  measure: Measure;
  unit: string;
  value: string;
  error: string | undefined;
  /** The keypad types here. */
  isActive: boolean;
  wouldAlert: boolean;
  onChange: (text: string) => void;
  onActivate: () => void;
  onNext: () => void;
  inputRef: Ref<ComponentRef<typeof TextInput>>;
}

/** One number of a set. It is a real text field, so hardware keys and screen readers work as usual. */
export function MeasureTile(props: MeasureTileProps): ReactNode {
  const { measure, unit, value, error, isActive, wouldAlert, onChange, onActivate, onNext, inputRef } = props;
  const { colors, tones } = useTheme();
  const input = useScanProofInput(value, onChange, onNext);
  // With large text a row wraps, where squeezing it would hide digits.
  const minWidth = NARROWEST * useWindowDimensions().fontScale;
  const { name } = measures[measure];
  const backgroundColor = wouldAlert ? tones.urgent.soft : colors.surface;
  const borderColor = error ? tones.stop.ink : isActive ? colors.action : colors.outline;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onActivate}
      style={[
        styles.tile,
        isActive && styles.active,
        { minWidth, backgroundColor, borderColor, outlineColor: borderColor },
      ]}
    >
      <Text variant="label" color={isActive ? 'action' : 'muted'} aria-hidden>
        {name}
      </Text>
      <Row gap="xs">
        <TextInput
          {...input}
          ref={inputRef}
          aria-label={name}
          inputMode="none"
          showSoftInputOnFocus={false}
          autoComplete="off"
          autoFocus={isActive}
          submitBehavior="submit"
          onFocus={(event) => {
            input.onFocus?.(event);
            onActivate();
          }}
          style={[styles.input, { color: colors.ink }]}
        />
        {wouldAlert ? (
          <Icon of={TriangleAlert} color="urgent" size={18} />
        ) : (
          <Text variant="caption" color="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  active: { outlineWidth: 2, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 26,
    padding: 0,
    fontFamily: typeScale.heading.fontFamily,
    fontSize: 19,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
});
