import type { Amount } from '../amounts/index.ts';
import type { Id } from '../fields/index.ts';
import type { MedOrder } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { currentRecords } from '../records/index.ts';
import { addMinutes, type Instant } from '../time/index.ts';
import type { MedChart } from './chart.ts';
import type { GivenDose } from './facts.ts';
import { amountGiven, type GivenRecord, givenRecords } from './given.ts';

type Followed = Pick<MedChart, 'records' | 'orders'>;

export function isBag({ course }: Pick<GivenDose, 'course'>): boolean {
  return course === 'infusion-start' || course === 'new-bag';
}

export interface Infusion {
  order: MedOrder;
  isPaused: boolean;
  rate: Amount;
  /** Its last start, change or new bag. */
  since: Instant;
  by: string;
}

/** Infusions that have been started and not stopped, whatever has become of their orders. */
export function infusionsInPlace({ records, orders }: Followed): Infusion[] {
  const states = new Map<Id | null, Omit<Infusion, 'order'>>();
  for (const { kind, body, occurredAt: since, userName: by } of currentRecords(
    records,
    'dose',
    'infusion-change',
  )) {
    const run = (rate: Amount, isPaused = false): unknown =>
      states.set(body.orderId, { rate, isPaused, since, by });
    const before = states.get(body.orderId);
    if (kind === 'dose') {
      if (body.status === 'given' && isBag(body)) run(amountGiven(body));
    } else if ('rate' in body) run(body.rate);
    else if (body.change === 'stop') states.delete(body.orderId);
    else if (before) run(before.rate, true);
  }
  return orders.flatMap((order) => {
    const state = states.get(order.id);
    return state ? [{ order, ...state }] : [];
  });
}

export interface OpenDose {
  order: MedOrder;
  dose: GivenRecord;
}

/** Each order's earliest dose of some sort that no record of the closing kind has followed. */
function openDoses(
  { records, orders }: Followed,
  opens: (dose: GivenDose) => boolean,
  closedBy: 'patch-removal' | 'effect-check',
): OpenDose[] {
  const closedAt = new Map<Id | null, Instant>(
    currentRecords(records, closedBy).map(({ body, occurredAt }) => [body.orderId, occurredAt]),
  );
  const open = givenRecords(records).filter(
    ({ body, occurredAt }) => opens(body) && occurredAt >= (closedAt.get(body.orderId) ?? ''),
  );
  return orders.flatMap((order) => {
    const dose = open.find(({ body }) => body.orderId === order.id);
    return dose ? [{ order, dose }] : [];
  });
}

/** Patches whose removal has not been recorded, whatever has become of their orders. */
export function patchesInPlace(chart: Followed): OpenDose[] {
  return openDoses(chart, ({ course }) => course === 'patch', 'patch-removal');
}

export interface EffectCheck extends OpenDose {
  dueAt: Instant;
  overdueAt: Instant;
}

/** As-needed doses whose effect is still to be checked. */
export function effectChecks(chart: Followed): EffectCheck[] {
  const { effectCheckMinutes: wait, effectCheckGraceMinutes: grace } = policy.medications;
  return openDoses(chart, ({ indication }) => indication !== null, 'effect-check').map(({ order, dose }) => {
    const dueAt = addMinutes(
      dose.occurredAt,
      dose.body.route === 'intravenous' ? wait.intravenous : wait.other,
    );
    return { order, dose, dueAt, overdueAt: addMinutes(dueAt, grace) };
  });
}
