import type { Scan } from '@bedside/clinical/identification';
import {
  containerWithLabel,
  isInStock,
  type MilkContainer,
  milkProblem,
  type MilkProblem,
} from '@bedside/clinical/infants';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { useState } from 'react';
import { signal } from '../../platform/signal';
import { useNow, useRuntime } from '../../shell/runtime-context';
import { useBedsideScans, warnOfScan } from '../patients/identification';
import { t } from './strings';
import { useMilk, useMilkScans } from './use-milk';

/** A scan that passed every check, and the container as it was then. */
interface PassedCheck {
  checkedAt: Instant;
  container: MilkContainer;
}

interface FeedingMilk {
  /** The id that the feeding is to be saved under. */
  feedingId: string;
  band: Scan | null;
  /** Of the milk that can be fed or thawed, the first to expire. */
  firstToUse: MilkContainer | undefined;
  milk: { label: Scan; container: MilkContainer; problem: MilkProblem | 'unverified' | null } | null;
  /** Once this is set the baby may have been fed, so no later problem blocks the record. */
  passedCheck: PassedCheck | null;
  /** True if another code was rejected after `passedCheck`, so the milk in hand may not be `milk`. */
  isLastScanRejected: boolean;
  /** Without a `passedCheck`, checks the milk at the moment of saving, and shows the stop if it fails. */
  isStillGood: () => boolean;
}

/** The container of a feeding. A correction keeps the original's, which was checked when it was fed. */
export function useFeedingMilk(
  chart: Chart,
  original: ChartRecord<'feeding'> | undefined,
  onScanned: () => void,
): FeedingMilk {
  const [{ clock, newId }, now] = [useRuntime(), useNow()];
  const [feedingId] = useState(() => newId());
  // Without this very feeding, so that the last of the milk does not read as used up once it is saved.
  const { stock } = useMilk(chart, original?.id ?? feedingId);
  const { identifyUsable } = useMilkScans(chart, stock);
  const [label, setLabel] = useState(original?.body.source === 'expressed' ? original.body.label : null);
  const [passedCheck, setPassedCheck] = useState<PassedCheck | null>(null);
  const [isLastScanRejected, setLastScanRejected] = useState(false);

  const band = useBedsideScans(chart, (scan) => {
    if (original) return warnOfScan(t('nothingToScan'));
    const scanned = identifyUsable(scan);
    const isRescan =
      passedCheck !== null && containerWithLabel(scan.code, stock)?.id === passedCheck.container.id;
    // The baby may already have had the milk that passed, so a rejected scan must not clear it.
    const keepsPassedCheck = !scanned && passedCheck !== null;
    setLastScanRejected(keepsPassedCheck && !isRescan);
    if (keepsPassedCheck) return;
    const hasPassed = scanned !== undefined && scanned.storage !== 'frozen' && clock.isVerified;
    setLabel(scanned ? scan : null);
    setPassedCheck(hasPassed ? { checkedAt: clock.now(), container: scanned } : null);
    if (!scanned) return;
    signal(hasPassed ? 'pass' : 'caution');
    onScanned();
  });

  const container = label && containerWithLabel(label.code, stock);
  const firstToUse = stock.find((stored) => isInStock(stored) && now < stored.expiresAt);
  const always = { feedingId, band, firstToUse, passedCheck, isLastScanRejected };
  if (!container) return { ...always, milk: null, isStillGood: () => false };
  if (original) return { ...always, milk: { label, container, problem: null }, isStillGood: () => true };
  const problem = milkProblem(container, now) ?? (clock.isVerified ? null : 'unverified');
  return {
    ...always,
    milk: { label, container, problem },
    isStillGood: () => passedCheck !== null || identifyUsable(label) !== undefined,
  };
}
