import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useRuntime } from '../shell/runtime-context';
import { FieldScanReader, getInsertedText } from './field-scan-reader';

const REFOCUS_MS = 300;

/** A scanner types into whichever field has the focus. This takes the code back out and reports it. */
export function useScanProofInput(
  value: string,
  onChange: (text: string) => void,
  onSubmit?: () => void,
): TextInputProps {
  const { scans } = useRuntime();
  const [reader] = useState(() => new FieldScanReader());
  // Keys arrive faster than renders, so `value` lags behind the field.
  const text = useRef(value);
  useEffect(() => {
    text.current = value;
  }, [value]);

  const takeScan = (): boolean => {
    const scan = reader.finish(performance.now());
    if (!scan) return false;
    text.current = scan.originalText;
    onChange(scan.originalText);
    scans.report({ method: 'scanner', code: scan.code });
    return true;
  };

  return {
    value,
    onChangeText: (changed) => {
      reader.recordChange(text.current, changed, performance.now());
      // In a multiline field, Enter arrives as text.
      if (getInsertedText(text.current, changed).endsWith('\n') && takeScan()) return;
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
      autoComplete="off"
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
