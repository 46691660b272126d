import { type DoseSlot, timetable } from '@bedside/clinical/medications';
import type { Instant, Zone } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { useTimes } from '../../ui/format';

const worked = new WeakMap<Chart, { tick: string; slots: DoseSlot[] }>();

/** Worked out once every ten seconds for each chart, so that a scan redraws no list that it did not change. */
export function timetableOf(chart: Chart, now: Instant, zone: Zone): DoseSlot[] {
  const tick = now.slice(0, 'YYYY-MM-DDThh:mm:s'.length);
  const known = worked.get(chart);
  if (known?.tick === tick) return known.slots;
  const slots = timetable(chart, now, zone);
  worked.set(chart, { tick, slots });
  return slots;
}

export function useTimetable(chart: Chart): DoseSlot[] {
  const { now, zone } = useTimes();
  return timetableOf(chart, now, zone);
}
