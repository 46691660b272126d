import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useRuntime } from '../shell/runtime-context';
import { KeystrokeReader } from './keystrokes';

const GROUP_SEPARATOR = '\u001d';

const focusedFields = new Set<(code: string) => void>();

/** A scanner types into whichever field has the focus. This takes the code back out. */
export function useScanProofInput(
  value: string,
  onChange: (text: string) => void,
  onSubmit?: () => void,
): TextInputProps {
  const [isFocused, setFocused] = useState(false);
  const takeOut = useEffectEvent((code: string) =>
    onChange(value.replace(code.replaceAll(GROUP_SEPARATOR, ''), '')),
  );
  useEffect(() => {
    if (!isFocused) return;
    const field = (code: string): void => takeOut(code);
    focusedFields.add(field);
    return () => void focusedFields.delete(field);
  }, [isFocused]);
  return {
    value,
    onChangeText: onChange,
    onSubmitEditing: onSubmit,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
}

export function KeyboardScanner(): null {
  const { scans } = useRuntime();
  useEffect(() => {
    const reader = new KeystrokeReader();
    const onKey = (event: KeyboardEvent): void => {
      if (event.repeat) return;
      // Scanners send GS1's field separator as Ctrl+].
      if (event.key.length === 1)
        reader.press(event.ctrlKey && event.key === ']' ? GROUP_SEPARATOR : event.key, event.timeStamp);
      const code = event.key === 'Enter' || event.key === 'Tab' ? reader.finish(event.timeStamp) : null;
      if (code === null) return;
      // Otherwise the scanner's Enter would press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
      for (const takeOut of focusedFields) takeOut(code);
      scans.report({ method: 'scanner', code });
    };
    window.addEventListener('keydown', onKey, { capture: true });
    return () => window.removeEventListener('keydown', onKey, { capture: true });
  }, [scans]);
  return null;
}
