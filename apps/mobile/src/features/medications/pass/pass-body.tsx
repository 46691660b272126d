import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { Body } from '../../../ui/screen';
import { FreshnessNotice } from '../freshness-notice';
import type { Pass } from './pass';
import { StoppedScan } from './stopped-scan';

interface PassBodyProps {
  pass: Pass;
  chart: Chart;
  hasBand: boolean;
}

/** Scrolls to the top at each scan. Only this subscribes to `stopped`, so a stop does not re-render the doses. */
export function PassBody({ pass, chart, hasBand, children }: PropsWithChildren<PassBodyProps>): ReactNode {
  const latestPacks = useStore(pass.state, ({ lines }) => lines[0]?.packs);
  const stopped = useStore(pass.state, (state) => state.stopped);
  // The full-screen stop covers this notice at first, and must not wait for it.
  const shownStop = useDeferredValue(stopped) && stopped;
  return (
    <Body topKey={shownStop ?? latestPacks}>
      <FreshnessNotice chart={chart} />
      {shownStop && <StoppedScan finding={shownStop} hasBand={hasBand} />}
      {children}
    </Body>
  );
}
