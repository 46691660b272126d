import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const PAUSE_MS = 500;

/** For lists that rearrange under the thumb, where the second half of a double tap would press something else. */
export function useTapPause(): { pause: () => void; pausedStyle: ViewStyle | undefined } {
  const [isPaused, setPaused] = useState(false);
  useEffect(() => {
    if (!isPaused) return;
    const timer = setTimeout(() => setPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);
  return { pause: () => setPaused(true), pausedStyle: isPaused ? styles.deaf : undefined };
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'box-only' } });
