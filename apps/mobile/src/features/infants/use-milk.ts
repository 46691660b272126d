import { allVersions } from '@bedside/clinical/corrections';
import type { Id } from '@bedside/clinical/fields';
import type { Scan } from '@bedside/clinical/identification';
import {
  containerWithLabel,
  isMilkOf,
  type MilkContainer,
  milkMotherId,
  milkProblem,
  type MilkProblem,
  milkStock,
  type Relative,
} from '@bedside/clinical/infants';
import { isOwnCode } from '@bedside/clinical/labels';
import type { ChartRecord } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { useMemo } from 'react';
import { type Stop, useStop } from '../../scanning/stop';
import { useRuntime } from '../../shell/runtime-context';
import { withQueued } from '../../sync/queue-entry';
import { useQueued } from '../../sync/use-queue';
import { useTimes } from '../../ui/format';
import { useAuditTrail, useIdentifier, warnOfScan } from '../patients/identification';
import { t } from './strings';

/** The chart's own patient where she is the mother. */
export function motherIn({ patient, relatives }: Chart): Omit<Relative, 'relation'> | undefined {
  return [patient, ...relatives].find(({ id }) => id === milkMotherId(patient));
}

/** The mother's milk, with what this phone has yet to send from any chart of her family. */
export function useMilk(
  { patient, milkRecords }: Chart,
  withoutRecordId?: Id,
): { records: ChartRecord[]; stock: MilkContainer[] } {
  const motherId = milkMotherId(patient);
  const queued = useQueued(({ fact }) => isMilkOf(motherId, fact));
  return useMemo(() => {
    const all = withQueued(milkRecords, queued);
    const leftOut = withoutRecordId ? allVersions(withoutRecordId, all) : [];
    const records = all.filter((record) => !leftOut.includes(record));
    return { records, stock: milkStock(motherId, records) };
  }, [motherId, milkRecords, queued, withoutRecordId]);
}

/** Each gives the container, or shows why not and audits the near miss. */
interface MilkScans {
  identify: (scan: Scan) => MilkContainer | undefined;
  /** Also stops milk that can never be used again. Frozen milk only needs thawing, so it is let through. */
  identifyUsable: (scan: Scan) => MilkContainer | undefined;
}

export function useMilkScans(chart: Chart, stock: MilkContainer[]): MilkScans {
  const [{ clock }, stop, audit, { when, relative }] = [useRuntime(), useStop(), useAuditTrail(), useTimes()];
  const { recognise, wearerOf } = useIdentifier(chart);

  const refuse = (scan: Scan, cause: MilkProblem | 'other-mother', details: Stop['details']): undefined => {
    audit({ kind: 'mismatch', patientId: chart.patient.id, body: { check: 'milk', cause, scan } });
    stop({ title: t(`stop.${cause}`), details, advice: t(`advice.${cause}`) });
  };

  const identify: MilkScans['identify'] = (scan) => {
    const container = containerWithLabel(scan.code, stock);
    if (container) return container;
    const what = wearerOf(scan) ? t('aBand') : recognise(scan)?.what;
    if (what && !isOwnCode('milk', scan.code)) return void warnOfScan(t('notMilk', { what }));
    const mother = motherIn(chart);
    return refuse(scan, 'other-mother', [
      { label: t('expected'), value: mother ? t('milkOf', { name: mother.name }) : t('noMother') },
      { label: t('scanned'), value: t('notHers') },
    ]);
  };

  const identifyUsable: MilkScans['identifyUsable'] = (scan) => {
    const container = identify(scan);
    const problem = container && milkProblem(container, clock.now());
    if (!problem || problem === 'frozen') return container;
    return refuse(scan, problem, [
      { label: t('container'), value: container.barcode },
      { label: t('useBy'), value: `${when(container.expiresAt)} (${relative(container.expiresAt)})` },
    ]);
  };
  return { identify, identifyUsable };
}
