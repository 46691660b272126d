import { tallMan } from '@bedside/clinical/drugs';
import type { Scan } from '@bedside/clinical/identification';
import {
  type DoseCheck,
  type DoseKey,
  dosesForPack,
  type Finding,
  isLabelOf,
  isOutdated,
  isSameDose,
  isStop,
  lookUpCode,
  matchPack,
  openFindings,
  ordersMeant,
  checkFreshness,
  type Scanned,
  type Situation,
  stopForLastPack,
  strayPack,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import { useState } from 'react';
import { signal } from '../../../platform/signal';
import { useStop } from '../../../scanning/stop';
import { useRuntime } from '../../../shell/runtime-context';
import { useReadCachedChart } from '../../../sync/use-chart';
import { useWorkingSet } from '../../../sync/use-working-set';
import { useTimes } from '../../../ui/format';
import { toast } from '../../../ui/toasts';
import { adviceOn, headlineOf } from '../finding-words';
import { t } from '../strings';
import { getCachedTimetable } from '../use-timetable';
import { nameOf } from '../wording';
import { checkLines, getCachedChecks, type Line, type Pass, prependLine } from './pass';
import { useNearMiss } from './use-near-miss';

const MOST_NAMED = 3;

/** A pack that could be for any of several doses. */
export interface Choice {
  scan: Scan;
  doses: DoseKey[];
}

interface PackScans {
  onPack: (scan: Scan) => void;
  choice: Choice | null;
  /** Null drops the pack. */
  choose: (dose: DoseKey | null) => void;
}

function nameOrders(orders: MedOrder[]): string {
  const more = orders.length > MOST_NAMED ? [t('andMore', { count: orders.length - MOST_NAMED })] : [];
  return [...orders.slice(0, MOST_NAMED).map(nameOf), ...more].join('\n') || t('nothingOrdered');
}

function nameScanned({ product, reading }: Scanned): string | null {
  if (product) return tallMan(product.name);
  return reading.kind === 'pack' && reading.pack.ndc ? t('ndc', { ndc: reading.pack.ndc }) : null;
}

/** One sound says that nothing needs a look, so a nurse can scan on without looking down. */
function verdictOn(
  { findings, attempt, order, isPartial }: DoseCheck,
  bedside: Finding[],
): Parameters<typeof signal>[0] {
  const open = openFindings(findings, attempt.overrides);
  if (bedside.length > 0 || open.some(isStop)) return 'stop';
  return findings.length > 0 || isPartial || order.instructions ? 'caution' : 'pass';
}

/** The lines that `scanned` can be for: those that it matches, and those that may be waiting for a pack. */
function selectCandidateLines(lines: Line[], scanned: Scanned, situation: Situation): Line[] {
  const isMatch = ({ orderId }: Line): boolean =>
    situation.chart.orders.some((order) => order.id === orderId && matchPack(scanned, order, situation));
  return lines.filter((line) => !line.isRoutine || isMatch(line));
}

/** Puts each scanned pack with its dose, or stops it. */
export function usePackScans(pass: Pass, patientId: string, situationNow: () => Situation): PackScans {
  const { newId, clock, presence } = useRuntime();
  const [stop, nearMiss, times] = [useStop(), useNearMiss(patientId), useTimes()];
  const { census } = useWorkingSet();
  const readCachedChart = useReadCachedChart();
  const [choice, setChoice] = useState<Choice | null>(null);

  const refuse = (finding: Finding, scan: Scan, orders: MedOrder[], situation: Situation): void => {
    const name = nameScanned(lookUpCode(scan.code, situation));
    const details = [
      { label: t('ordered'), value: nameOrders(orders) },
      ...(name ? [{ label: t('scanned'), value: name }] : []),
    ];
    stop({ title: headlineOf(finding), details, advice: adviceOn(finding, times) });
    pass.state.setState({ stopped: finding });
    nearMiss(finding, scan, orders.length === 1 ? orders[0]?.id : undefined);
  };

  const add = (scan: Scan, dose: DoseKey, situation: Situation): void => {
    const ofOrder = checkLines(
      pass.lines.filter(({ orderId }) => orderId === dose.orderId),
      situation,
    );
    for (const { attempt } of ofOrder.filter(isOutdated)) pass.remove(attempt.id);
    const before = pass.lines.find((line) => isSameDose(line, dose)) ?? {
      ...dose,
      id: newId(),
      packs: [],
      overrides: {},
    };
    const lines = prependLine(pass.lines, {
      ...before,
      packs: [...before.packs, scan],
      witnessed: undefined,
      scannedVersion: situation.chart.orders.find(({ id }) => id === dose.orderId)?.version,
      // The usual verdict. Any other changes `lines` before the render, which then checks them again.
      isRoutine: true,
    });
    const check = getCachedChecks(lines, situation).find(({ attempt }) => attempt.id === before.id);
    if (!check) return;
    const finding = stopForLastPack(check);
    if (finding) return refuse(finding, scan, [check.order], situation);
    const verdict = verdictOn(
      check,
      checkFreshness(situation.chart, { now: situation.now, isVerified: clock.isVerified }),
    );
    // "Dose charted" from the previous pass would cover the patient's name and seem to be about this dose.
    if (lines.length === 1) toast.dismiss();
    pass.setLines(lines);
    pass.change(before.id, { isRoutine: verdict === 'pass' });
    signal(verdict);
  };

  const onPack = (scan: Scan): void => {
    const situation = situationNow();
    const scanned = lookUpCode(scan.code, situation);
    const onPass = checkLines(selectCandidateLines(pass.lines, scanned, situation), situation);
    const doses = dosesForPack(scanned, onPass, situation);
    if (doses.length > 1) {
      signal('caution');
      return setChoice({ scan, doses });
    }
    if (doses[0]) return add(scan, doses[0], situation);
    // A code of no known kind may be the band of a patient from another unit, so the right one is asked for again.
    if (!scanned.product && scanned.reading.kind === 'other') presence.identify(null);
    const isAnothers = census.some(({ id }) =>
      readCachedChart(id)?.orders.some((order) => isLabelOf(order, scan.code)),
    );
    const { chart, now, zone } = situation;
    refuse(
      isAnothers ? { code: 'other-patient' } : strayPack(scanned),
      scan,
      ordersMeant(scanned, onPass, chart, getCachedTimetable(chart, now, zone)),
      situation,
    );
  };

  const choose = (dose: DoseKey | null): void => {
    setChoice(null);
    if (choice && dose) add(choice.scan, dose, situationNow());
  };

  return { onPack, choice, choose };
}
