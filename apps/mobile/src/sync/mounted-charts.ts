import type { Id } from '@bedside/clinical/fields';

const mountCounts = new Map<Id, number>();

/** Registers a mounted reader of a chart, and returns the function that unregisters it. */
export function registerChartReader(patientId: Id): () => void {
  mountCounts.set(patientId, (mountCounts.get(patientId) ?? 0) + 1);
  return () => {
    const remainingCount = (mountCounts.get(patientId) ?? 1) - 1;
    if (remainingCount > 0) mountCounts.set(patientId, remainingCount);
    else mountCounts.delete(patientId);
  };
}

export function isChartMounted(patientId: Id): boolean {
  return mountCounts.has(patientId);
}
