import type { Scan } from '@bedside/clinical/identification';
import { useEffect } from 'react';
import { useRuntime } from '../shell/runtime-context';

/** Hands the scan that opened a screen to that screen's own listener, to be checked like any other. */
export function useArrivingScan(scan: Scan | undefined): void {
  const { scans } = useRuntime();
  useEffect(() => {
    if (scan) scans.report(scan);
  }, [scans, scan]);
}
