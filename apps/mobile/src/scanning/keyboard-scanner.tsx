import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useRuntime } from '../shell/runtime-context';
import { KeystrokeReader } from './keystrokes';

const REFOCUS_MS = 300;

/** What was put in to turn one text into the other. */
function insertion(before: string, after: string): string {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  return after.slice(start, start + Math.max(0, after.length - before.length));
}

/** A scanner types into whichever field has the focus. This takes the code back out and reports it. */
export function useScanProofInput(
  value: string,
  onChange: (text: string) => void,
  onSubmit?: () => void,
): TextInputProps {
  const { scans } = useRuntime();
  const [reader] = useState(() => new KeystrokeReader());
  // Keys arrive faster than renders, so `value` lags behind the field.
  const text = useRef(value);
  useEffect(() => {
    text.current = value;
  }, [value]);

  const takeScan = (): boolean => {
    const code = reader.finish(performance.now());
    if (code === null) return false;
    text.current = text.current.replace(code, '');
    onChange(text.current);
    scans.report({ method: 'scanner', code });
    return true;
  };

  return {
    value,
    onChangeText: (changed) => {
      const typed = insertion(text.current, changed);
      // In a field of several lines, Enter arrives as text.
      if (typed === '\n' && takeScan()) return;
      reader.press(typed, performance.now());
      text.current = changed;
      onChange(changed);
    },
    onSubmitEditing: () => {
      if (takeScan()) return;
      // `onSubmit` may put the rendered value back, and then no render follows.
      text.current = value;
      onSubmit?.();
    },
  };
}

/** React Native hears keys only in a focused field, so an unseen one holds the focus when no other does. */
export function KeyboardScanner(): ReactNode {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [typed, setTyped] = useState('');
  const scanProof = useScanProofInput(typed, setTyped, () => setTyped(''));

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      {...scanProof}
      ref={input}
      testID="keyboard-scanner"
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
