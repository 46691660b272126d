import Big from 'big.js';
import type { AmountRange, Decimal } from '../amounts/index.ts';
import { latestReading, type Reading } from '../observations/index.ts';
import type { Dosing } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import type { ChartRecord } from '../records/index.ts';
import { type Instant, minutesBetween } from '../time/index.ts';

/** `basis` is the weight or the glucose that the dose follows from. */
export type OrderedDose =
  | { range: AmountRange; basis?: Reading }
  | {
      range: null;
      basis?: Reading;
      problem: 'no-weight' | 'no-glucose' | 'off-the-scale' | 'nothing-to-give';
    };

function byWeight({ low, high, unit }: AmountRange, basis: Reading | undefined): OrderedDose {
  if (!basis) return { range: null, problem: 'no-weight' };
  const times = (perKilogram: Decimal): Decimal => new Big(perKilogram).times(basis.value).round(8).toFixed();
  return { range: { low: times(low), high: times(high), unit }, basis };
}

function byGlucose(
  scale: Extract<Dosing, { kind: 'sliding-scale' }>,
  basis: Reading | undefined,
  now: Instant,
): OrderedDose {
  if (!basis || minutesBetween(basis.at, now) >= policy.medications.glucoseMinutes)
    return { range: null, problem: 'no-glucose' };
  const step = scale.steps.findLast(({ fromGlucose }) => fromGlucose <= basis.value);
  if (basis.value > (scale.toGlucose ?? Infinity)) return { range: null, basis, problem: 'off-the-scale' };
  if (!step || Number(step.dose) === 0) return { range: null, basis, problem: 'nothing-to-give' };
  return { range: { low: step.dose, high: step.dose, unit: scale.unit }, basis };
}

/** What an order's dosing comes to for this patient now. For an infusion it is a rate. */
export function orderedDose(dosing: Dosing, records: readonly ChartRecord[], now: Instant): OrderedDose {
  if (dosing.kind === 'sliding-scale') return byGlucose(dosing, latestReading(records, 'glucose'), now);
  return dosing.kind === 'per-kilogram'
    ? byWeight(dosing, latestReading(records, 'weight'))
    : { range: dosing };
}

export function isInRange(value: Decimal, { low, high }: AmountRange): boolean {
  const amount = new Big(value);
  return amount.gt(0) && amount.gte(low) && amount.lte(high);
}
