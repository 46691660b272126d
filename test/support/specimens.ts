import { randomUUID } from 'node:crypto';
import { containerNames, type LabOrder, ownLabel } from '@bedside/clinical/specimens';
import { NOW } from './samples.ts';

let orderCount = 0;

/** An active order from the hospital, due now, with a label of the hospital's own. */
export function aLabOrder(overrides: Partial<LabOrder> = {}): LabOrder {
  orderCount++;
  return {
    id: randomUUID(),
    externalId: `request-${orderCount}`,
    test: 'CBC',
    container: containerNames.edta,
    hospitalLabel: `W${5400 + orderCount}`,
    priority: 'routine',
    dueAt: NOW,
    instructions: null,
    requestState: 'active',
    requestStateSince: NOW,
    hospitalCollectedAt: null,
    version: 1,
    ...overrides,
  };
}

export function collectionOf({ id, test, container, hospitalLabel }: LabOrder, draw = 1) {
  const label = { method: 'scanner', code: (draw === 1 && hospitalLabel) || ownLabel(id, draw) } as const;
  return {
    orderId: id,
    test,
    draw,
    label,
    container: container ?? containerNames.gold,
    containerReason: null,
  };
}
