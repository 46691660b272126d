import type { Chart } from '@bedside/contract/patients';
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { AfterFirstFrame } from '../../../ui/after-first-frame';
import { Body } from '../../../ui/screen';
import { DueDoses } from '../due-doses';
import { FreshnessNotice } from '../freshness-notice';
import { t } from '../strings';
import { useRowLimit } from '../use-row-limit';
import type { Pass } from './pass';
import { StoppedScan } from './stopped-scan';

interface PassBodyProps {
  pass: Pass;
  chart: Chart;
  hasBand: boolean;
  isOpenedByScan: boolean;
}

/** The last stop, the dose cards (`children`) and the doses still due. It scrolls to the top at each scan. */
export function PassBody({
  pass,
  chart,
  hasBand,
  isOpenedByScan,
  children,
}: PropsWithChildren<PassBodyProps>): ReactNode {
  const { lines, stopped } = useStore(pass.state);
  // A verdict waits neither for the notice, which the full-screen stop covers at first, nor for the due list.
  const shownStop = useDeferredValue(stopped) && stopped;
  const deferredLines = useDeferredValue(lines);
  const topKey = shownStop ?? lines[0]?.packs;
  const { maxRowCount, onScroll } = useRowLimit(topKey);
  return (
    <Body topKey={topKey} onScroll={onScroll}>
      <FreshnessNotice chart={chart} />
      {shownStop && <StoppedScan finding={shownStop} hasBand={hasBand} />}
      {children}
      <AfterFirstFrame isEnabled={isOpenedByScan}>
        <DueDoses
          chart={chart}
          title={t(deferredLines.length > 0 ? 'stillDue' : 'dueNow')}
          except={deferredLines}
          maxRowCount={maxRowCount}
        />
      </AfterFirstFrame>
    </Body>
  );
}
