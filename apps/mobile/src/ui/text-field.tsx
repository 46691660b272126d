import { type ComponentRef, createContext, type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useScanProofInput } from '../scanning/keyboard-scanner';
import { useRuntime } from '../shell/runtime-context';
import { Field, type InputProps } from './field';
import { Text } from './text';
import { radius, space, touchSize, typeScale, useTheme } from './theme';

/** Called whenever the user types in a `TextField` inside the provider. */
export const TypingListenerContext = createContext<(() => void) | null>(null);

const verbatim: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { multiline: true, textAlignVertical: 'top' },
  code: verbatim,
  url: { ...verbatim, inputMode: 'url' },
  secret: { ...verbatim, secureTextEntry: true },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

type PassedOn = Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'enterKeyHint' | 'selectTextOnFocus'>;

interface TextFieldProps extends InputProps<string>, PassedOn {
  kind?: keyof typeof kinds;
  /** Stands after the value: "mg". */
  unit?: string;
  grow?: boolean;
  onBlur?: () => void;
  onSubmit?: () => void;
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    hint,
    error,
    grow,
    value,
    onChange,
    onBlur,
    onSubmit,
    kind = 'text',
    unit,
    inputRef,
    ...passedOn
  } = props;
  const { colors, tones } = useTheme();
  const { presence } = useRuntime();
  const [isFocused, setFocused] = useState(false);
  const notifyTyping = use(TypingListenerContext);
  const onType = (text: string): void => {
    presence.touch();
    notifyTyping?.();
    onChange(text);
  };
  const input = useScanProofInput(value, onType, onSubmit);
  const borderColor = error ? tones.stop.ink : isFocused ? colors.action : colors.outline;
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View
        style={[
          styles.box,
          { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
          isFocused && styles.focused,
        ]}
      >
        <TextInput
          {...kinds[kind]}
          {...passedOn}
          {...input}
          ref={inputRef}
          aria-label={label}
          // A shared handheld must not offer one patient's values in another's form.
          autoComplete="off"
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
            onBlur?.();
          }}
          style={[styles.input, kind === 'note' && styles.note, { color: colors.ink }]}
        />
        {unit ? (
          <Text variant="caption" color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchSize,
    padding: space.m,
    fontFamily: typeScale.body.fontFamily,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  note: { minHeight: 96 },
  unit: { flexShrink: 0, paddingRight: space.m },
});
