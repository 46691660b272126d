import { randomUUID } from 'node:crypto';
import type { Drug } from '@bedside/clinical/drugs';
import type { MedOrder, Phase } from '@bedside/clinical/orders';
import { addHours } from '@bedside/clinical/time';
import { NOW } from './samples.ts';

const tablet = { value: '1', unit: 'tablet' };

const metoprolol: Drug = {
  ingredients: [
    { name: 'metoprolol', salt: 'tartrate', strength: { amount: { value: '25', unit: 'mg' }, per: tablet } },
  ],
  isFullyResolved: true,
  form: 'tablet',
  release: 'immediate',
  packSize: tablet,
  rxNormCodes: [],
};

/** 25 mg daily at 10:00, which is `NOW`, from three hours before it. */
export function aPhase(overrides: Partial<Phase> = {}): Phase {
  const {
    startsAt = addHours(NOW, -3),
    endsAt = null,
    count = null,
    dosing = { kind: 'amount', low: '25', high: '25', unit: 'mg' },
    schedule = { kind: 'clock', times: ['10:00'], everyDays: 1, weekdays: [] },
  } = overrides;
  return { startsAt, endsAt, count, dosing, schedule };
}

export type OrderOverrides = Partial<MedOrder & Phase>;

/** One metoprolol tablet by mouth, due at `NOW`. A field of a phase goes to the order's only phase. */
export function anOrder(overrides: OrderOverrides = {}): MedOrder {
  const { startsAt, endsAt, count, dosing, schedule, ...order } = overrides;
  return {
    id: randomUUID(),
    patientId: randomUUID(),
    version: 1,
    firstSeenAt: NOW,
    changedAt: NOW,
    inactiveSince: (order.status ?? 'active') === 'active' ? null : (order.changedAt ?? NOW),
    pauses: [],
    externalId: null,
    drugName: 'metoprolol tartrate 25 mg tablet',
    drug: metoprolol,
    ndcBarcode: '12345-6789-0',
    labelCodes: [],
    routes: ['oral'],
    frequency: 'Daily',
    phases: order.review ? [] : [aPhase({ startsAt, endsAt, count, dosing, schedule })],
    maxPerDay: null,
    windowMinutes: 60,
    status: 'active',
    isStat: false,
    highAlert: false,
    instructions: null,
    originalText: 'metoprolol tartrate 25 mg PO daily',
    review: null,
    ...order,
  };
}
