import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type InputProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  onPress: () => void;
}

function Chip({ label, role, isChosen, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const look = isChosen
    ? { backgroundColor: colors.action, borderColor: colors.action }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Tappable role={role} aria-checked={isChosen} onPress={onPress} style={[styles.chip, look]}>
      {isChosen && role === 'checkbox' && <Icon of={Check} color="onSolid" size={16} />}
      <Text variant="strong" color={isChosen ? 'onSolid' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

type Choices<Value> = { options: readonly Option<Value>[] };

export function ChoiceField<Value>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: InputProps<Value | null | undefined, Value> & Choices<Value>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function MultiChoiceField<Value>({
  options,
  value,
  onChange,
  label,
  hint,
  error,
}: InputProps<readonly Value[], Value[]> & Choices<Value>): ReactNode {
  const toggle = (one: Value): void =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isChosen={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function Checkbox({ label, value, onChange }: Omit<InputProps<boolean>, 'hint' | 'error'>): ReactNode {
  return (
    <Tappable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <Row gap="m">
        <Icon of={value ? SquareCheck : Square} color={value ? 'action' : 'muted'} size={26} />
        <Text variant="strong" grow>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.m + 2,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
});
