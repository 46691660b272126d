import type { Id } from '@bedside/clinical/fields';
import type { ChartRecord, FactKind } from '@bedside/clinical/records';
import type { Chart } from '@bedside/contract/patients';
import { getHistory } from '@bedside/contract/records';
import { useMemo, useState } from 'react';
import { useRuntime } from '../shell/runtime-context';

export interface History {
  /** The chart's own records, and the older ones loaded so far. */
  records: ChartRecord[];
  /** Null once there is nothing older. */
  loadOlder: (() => Promise<void>) | null;
}

/** Reaches back past what a chart holds, a page at a time. It needs the network. */
export function useHistory(chart: Chart, kinds: FactKind[]): History {
  const { session } = useRuntime();
  const [older, setOlder] = useState<{ records: ChartRecord[]; next?: Id | null }>({ records: [] });
  const records = useMemo(
    () => [...new Map([...older.records, ...chart.records].map((record) => [record.id, record])).values()],
    [older, chart.records],
  );

  const loadFrom = async (after: Id | undefined): Promise<void> => {
    const page = await session.call(getHistory, { patientId: chart.patient.id, kinds, after });
    setOlder((loaded) => ({ records: [...loaded.records, ...page.records], next: page.next }));
    // The first pages repeat what the chart already shows.
    const isAllKnown = page.records.every(({ id }) => records.some((known) => known.id === id));
    if (page.next && isAllKnown) await loadFrom(page.next);
  };
  const { next } = older;
  return { records, loadOlder: next === null ? null : () => loadFrom(next) };
}
