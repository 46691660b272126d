import type { Amount } from '../amounts/index.ts';
import { readDrug } from '../drugs/index.ts';
import type { MedOrder } from '../orders/index.ts';
import { checkDose } from './check-dose.ts';
import { contentsOf } from './contents.ts';
import { aboutOrder, countsForMinutes } from './dose-body.ts';
import type { GivenDose } from './facts.ts';
import { isBag } from './follow-ups.ts';
import { selectRecordsAsOf } from './given.ts';
import { orderedDrug } from './right-drug.ts';
import type { Situation } from './situation.ts';

export interface WhatHappened extends Pick<GivenDose, 'dueAt' | 'route' | 'site'> {
  /** Or, where there was no order, the drug's name. */
  order: MedOrder | string;
  amount: Amount;
  reason: string;
}

/** A dose charted after it was given, at `situation.now`. No rule can stop it, since it has happened. */
export function unscannedDoseBody(
  { order, amount, ...entered }: WhatHappened,
  situation: Situation,
): GivenDose {
  const body = {
    ...entered,
    status: 'given' as const,
    identifiedBy: 'unscanned' as const,
    packs: [],
    doseGiven: amount.value,
    doseUnit: amount.unit,
    overrides: {},
    witness: null,
    ordersReadAt: null,
  };
  if (typeof order === 'string') {
    const contents = contentsOf(readDrug(order, situation.formulary.terms), amount);
    const withoutOrder = { orderId: null, orderVersion: null, indication: null, countsForMinutes: null };
    return { ...body, ...withoutOrder, drugName: order, contents, course: 'single' };
  }
  const attempt = { id: order.id, orderId: order.id, dueAt: entered.dueAt, packs: [], overrides: {} };
  const records = selectRecordsAsOf(situation.chart.records, situation.now);
  const check = checkDose(order, attempt, { ...situation, chart: { ...situation.chart, records } });
  const { course, phase } = check;
  const contents = contentsOf(
    orderedDrug(order, situation.chart.products),
    isBag({ course }) ? null : amount,
  );
  const indication =
    phase?.schedule.kind === 'as-needed' ? (phase.schedule.indication ?? entered.reason) : null;
  return {
    ...body,
    ...aboutOrder(order),
    contents,
    course,
    indication,
    countsForMinutes: countsForMinutes(check),
  };
}
