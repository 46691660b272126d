import { type Patient, takesOrdersByHand } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import type { ChartRecord } from '../records/index.ts';
import { addMinutes, type Instant } from '../time/index.ts';
import { placeInDraw } from './containers.ts';
import { type DrawMethod, type LabOrder, labPrioritySchema } from './lab-order.ts';
import { type LabOrderState, labOrderState } from './state.ts';

export function labOrderStates(chart: { labOrders: LabOrder[]; records: ChartRecord[] }): LabOrderState[] {
  return chart.labOrders.map((order) => labOrderState(order, chart.records));
}

/** Whatever their urgency: an additive carried into the next tube spoils a STAT result like any other. */
export function inOrderOfDraw(orders: readonly LabOrderState[], method: DrawMethod): LabOrderState[] {
  return [...orders].sort((a, b) => placeInDraw(a.container, method) - placeInDraw(b.container, method));
}

export function byUrgency(orders: readonly LabOrderState[], method: DrawMethod): LabOrderState[] {
  const drawn = inOrderOfDraw(orders, method);
  return labPrioritySchema.options.flatMap((level) => drawn.filter(({ priority }) => priority === level));
}

export function usualDrawMethod({ isInfant }: Patient): DrawMethod {
  return isInfant ? 'heel-stick' : 'venous';
}

export function specimenOverdueAt({ dueAt, priority }: LabOrder): Instant {
  return addMinutes(dueAt, policy.specimens.overdueMinutes[priority]);
}

export function isDueLater({ dueAt }: LabOrder, now: Instant): boolean {
  return dueAt > addMinutes(now, policy.specimens.earlyMinutes);
}

export function mayCancelByHand(order: LabOrder, patient: Patient): boolean {
  return order.externalId === null || takesOrdersByHand(patient);
}
