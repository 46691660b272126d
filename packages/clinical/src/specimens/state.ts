import { ownCode } from '../labels/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import type { Instant } from '../time/index.ts';
import type { LabOrder } from './lab-order.ts';

export interface LabOrderState extends LabOrder {
  status: 'ordered' | 'collected' | 'cancelled';
  draw: number;
  /** The code to print for this draw. */
  labelBarcode: string;
  /** Every code that stands for this draw: ours may be on the tube before the hospital issues its own. */
  labels: string[];
  retiredLabels: string[];
  /** Null also where the tube was collected outside this app. */
  collection: ChartRecord<'collection'> | null;
  collectedAt: Instant | null;
}

export function ownLabel(orderId: string, draw: number): string {
  const code = ownCode('specimen', orderId);
  return draw === 1 ? code : `${code}-${draw}`;
}

export function labOrderState(order: LabOrder, records: readonly ChartRecord[]): LabOrderState {
  const { id, hospitalLabel, requestState } = order;
  const redraws = currentRecords(records, 'redraw').filter(({ body }) => body.orderId === id);
  const collections = currentRecords(records, 'collection').filter(({ body }) => body.orderId === id);
  const draw = Math.max(1, ...[...redraws, ...collections].map(({ body }) => body.draw));
  const retiredLabels = [
    ...Array.from({ length: draw - 1 }, (_, earlier) => ownLabel(id, earlier + 1)),
    ...redraws.map(({ body }) => body.retiredLabel),
  ];
  const ours = ownLabel(id, draw);
  const labelBarcode = hospitalLabel === null || retiredLabels.includes(hospitalLabel) ? ours : hospitalLabel;

  const collection = collections.find(({ body }) => body.draw === draw) ?? null;
  const collectedAt = collection?.occurredAt ?? (draw === 1 ? order.hospitalCollectedAt : null);
  const isCollected = collectedAt !== null || requestState === 'completed';
  const status = isCollected ? 'collected' : requestState === 'cancelled' ? 'cancelled' : 'ordered';
  const labels = [labelBarcode, ours];
  const dueAt = redraws.at(-1)?.occurredAt ?? order.dueAt;
  return { ...order, dueAt, status, draw, labelBarcode, labels, retiredLabels, collection, collectedAt };
}
