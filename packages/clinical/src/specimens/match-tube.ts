import type { Id } from '../fields/index.ts';
import { plainCode } from '../identification/index.ts';
import type { LabOrderState } from './state.ts';

export type TubeProblem = 'other-patient' | 'old-label' | 'collected' | 'cancelled' | 'on-hold';

/** Why this order cannot be collected under this label, or null if it can. */
export function tubeProblem(order: LabOrderState, scanned: string): TubeProblem | null {
  const code = plainCode(scanned);
  if (!order.labels.includes(code)) return order.retiredLabels.includes(code) ? 'old-label' : 'other-patient';
  if (order.status !== 'ordered') return order.status;
  return order.requestState === 'on-hold' ? 'on-hold' : null;
}

export function ordersWithLabel(scanned: string, orders: readonly LabOrderState[]): LabOrderState[] {
  return orders.filter((order) => tubeProblem(order, scanned) !== 'other-patient');
}

/** Tests under one label and container share a tube, but two tubes of one request are never the same tube. */
export function groupIntoTubes(orders: readonly LabOrderState[]): [LabOrderState, ...LabOrderState[]][] {
  const tubes: [LabOrderState, ...LabOrderState[]][] = [];
  for (const order of orders) {
    const sharesTube = ({ labelBarcode, container, externalId }: LabOrderState): boolean =>
      labelBarcode === order.labelBarcode && container === order.container && externalId !== order.externalId;
    const tube = tubes.find((tests) => tests.every(sharesTube));
    if (tube) tube.push(order);
    else tubes.push([order]);
  }
  return tubes;
}

export type TubeMatch =
  /** The tests in this tube. None if it has been scanned already. */
  { orders: LabOrderState[] } | { problem: TubeProblem; order?: LabOrderState };

/** What a scanned label is among one patient's orders. */
export function matchTube(
  scanned: string,
  orders: readonly LabOrderState[],
  scannedIds: readonly Id[],
): TubeMatch {
  const labelled = ordersWithLabel(scanned, orders);
  const open = labelled.filter((order) => tubeProblem(order, scanned) === null);
  if (open.length > 0)
    return { orders: groupIntoTubes(open.filter(({ id }) => !scannedIds.includes(id)))[0] ?? [] };
  const [order] = labelled;
  return { problem: (order && tubeProblem(order, scanned)) ?? 'other-patient', order };
}
