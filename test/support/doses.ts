import { randomUUID } from 'node:crypto';
import { type Product, readDrug } from '@bedside/clinical/drugs';
import {
  type Attempt,
  checkDose,
  doseBody,
  dosesForPack,
  lookUpCode,
  type MedChart,
  ordersReadAt,
  type Situation,
} from '@bedside/clinical/medications';
import type { Dosing, MedOrder, Schedule } from '@bedside/clinical/orders';
import { anNdc, packCode } from './drugs.ts';
import { anOrder, type OrderOverrides } from './orders.ts';
import { aPatient, aRecord, newYork, NOW } from './samples.ts';

/** `doseOf('650 mg')`, `doseOf('1-2 tablet')` or `doseOf('15 mg', 'per-kilogram')`. */
export function doseOf(text: string, kind: Exclude<Dosing['kind'], 'sliding-scale'> = 'amount') {
  const [range = '', unit = ''] = text.split(' ');
  const [low = '', high = low] = range.split('-');
  return { kind, low, high, unit };
}

/** What makes `anOrder` or `placeOrder` one for this drug, with an NDC of its own. */
export function ofDrug(drugName: string, dose: string, rest: OrderOverrides = {}): OrderOverrides {
  const drug = readDrug(drugName);
  return {
    drugName,
    drug,
    ndcBarcode: anNdc(),
    dosing: doseOf(dose),
    originalText: `${drugName}, ${dose}`,
    ...rest,
  };
}

export function asNeeded(limits: Partial<Extract<Schedule, { kind: 'as-needed' }>> = {}): Schedule {
  return { kind: 'as-needed', indication: 'pain', minIntervalMinutes: null, maxDosesPerDay: null, ...limits };
}

export const packOf = ({ ndcBarcode }: MedOrder) => packCode(ndcBarcode ?? '');

interface World extends Partial<MedChart> {
  now?: string;
  userId?: string;
  products?: Product[];
}

export function aSituation({ now = NOW, userId = randomUUID(), ...given }: World = {}): Situation {
  const empty = { records: [], orders: [], products: [], doseClaims: [], dosesElsewhere: [] };
  const chart = { readAt: now, patient: aPatient(), ...empty, ...given };
  return { chart, formulary: { products: chart.products, terms: [] }, userId, now, zone: newYork };
}

export type Entries = Partial<Attempt> & { codes?: string[] };

/** Scans packs for an order as the med pass does: the order's own, unless `codes` are given. */
export function tryDose(
  order: MedOrder,
  world: World = {},
  { codes = [packOf(order)], ...entries }: Entries = {},
) {
  const situation = aSituation({ orders: [order], ...world });
  const [dose] = dosesForPack(
    lookUpCode(codes[0] ?? '', situation),
    [],
    aSituation({ ...world, orders: [order] }),
  );
  const packs = codes.map((code) => ({ method: 'scanner' as const, code }));
  const attempt = {
    id: randomUUID(),
    orderId: order.id,
    dueAt: NOW,
    ...dose,
    packs,
    overrides: {},
    ...entries,
  };
  return checkDose(order, attempt, situation);
}

/** The record of a dose that passed. */
export function aDose(order: MedOrder = anOrder(), world: World = {}, entries: Entries = {}) {
  const check = tryDose(order, world, entries);
  const body = doseBody(check, ordersReadAt(aSituation(world).chart));
  if (!body) throw new Error(`The dose does not pass: ${check.findings.map(({ code }) => code).join(', ')}`);
  const record = aRecord('dose', body, {
    id: check.attempt.id,
    patientId: order.patientId,
    occurredAt: world.now ?? NOW,
  });
  return { ...record, body };
}
