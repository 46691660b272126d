import { type DoseSlot, type MedChart, timetable } from '@bedside/clinical/medications';
import type { Instant, Zone } from '@bedside/clinical/time';
import type { Chart } from '@bedside/contract/patients';
import { shallow } from 'zustand/shallow';
import { useTimes } from '../../ui/format';

const CACHE_INTERVAL_MS = 10_000;

const cache = new WeakMap<Chart['orders'], { inputs: unknown[]; slots: DoseSlot[] }>();

/** For lists only: the result can be up to `CACHE_INTERVAL_MS` old. A verdict calls `timetable` itself. */
export function getCachedTimetable(chart: MedChart, now: Instant, zone: Zone): DoseSlot[] {
  const { patient, orders, records, dosesElsewhere } = chart;
  const inputs = [patient, records, dosesElsewhere, zone, Math.floor(Date.parse(now) / CACHE_INTERVAL_MS)];
  const cached = cache.get(orders);
  if (cached && shallow(cached.inputs, inputs)) return cached.slots;
  const slots = timetable({ patient, orders, records, dosesElsewhere }, now, zone);
  cache.set(orders, { inputs, slots });
  return slots;
}

export function useTimetable(chart: Chart): DoseSlot[] {
  const { now, zone } = useTimes();
  return getCachedTimetable(chart, now, zone);
}
