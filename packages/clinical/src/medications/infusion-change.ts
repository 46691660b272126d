import type { Amount, AmountRange } from '../amounts/index.ts';
import { type MedOrder, phaseAt } from '../orders/index.ts';
import type { Instant } from '../time/index.ts';
import type { Finding, StopCode } from './findings.ts';
import { givenRecords } from './given.ts';
import { isInRange } from './ordered-dose.ts';
import { lookUpCode, needsWitness } from './right-drug.ts';
import { checkOrderInForce } from './right-reason.ts';
import type { Situation } from './situation.ts';

export function orderedRate(order: MedOrder, now: Instant): AmountRange | null {
  const dosing = phaseAt(order, now)?.dosing;
  return dosing?.kind === 'infusion' ? dosing : null;
}

/** For running on at a rate, new or not. A pause or a stop needs no check. */
export function checkRate(
  order: MedOrder,
  rate: Amount,
  { chart, now }: Pick<Situation, 'chart' | 'now'>,
): Finding<StopCode>[] {
  const notInForce = checkOrderInForce(order, chart.patient, now);
  if (notInForce.length > 0) return notInForce;
  const range = orderedRate(order, now);
  return range?.unit === rate.unit && isInRange(rate.value, range)
    ? []
    : [{ code: 'wrong-dose', amount: rate }];
}

/** As for the bag that is hanging. */
export function rateNeedsWitness(order: MedOrder, situation: Situation): boolean {
  const bag = givenRecords(situation.chart.records).findLast(({ body }) => body.orderId === order.id);
  return needsWitness(order, bag?.body.packs.map(({ code }) => lookUpCode(code, situation)) ?? [], situation);
}
