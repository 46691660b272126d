import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useRuntime } from '../shell/runtime-context';
import type { ScanLayer, ScanListener } from './scan-router';

export function useScanLayer(layer: ScanLayer, listener: ScanListener, isListening = true): void {
  const { scans } = useRuntime();
  const hear = useEffectEvent(listener);
  // A layout effect, so that no scan falls between a screen showing and its listening.
  useLayoutEffect(
    () => (isListening ? scans.listen(layer, (scan) => hear(scan)) : undefined),
    [scans, layer, isListening],
  );
}

/** Hears scans while this screen is in front and no dialog is open. */
export function useScan(listener: ScanListener): void {
  useScanLayer('screen', listener, useIsFocused());
}
