import Big from 'big.js';
import { type Amount, convert } from '../amounts/index.ts';
import type { MedOrder, Phase } from '../orders/index.ts';
import { latestReading } from '../observations/index.ts';
import { ageOn, type Patient } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import { addHours, type Instant, wallClock, type Zone } from '../time/index.ts';
import type { Finding } from './findings.ts';
import type { DoseTaken } from './given.ts';
import { amountIn } from './pack-arithmetic.ts';
import type { Situation } from './situation.ts';

const ACETAMINOPHEN = 'acetaminophen';

type Dose = Pick<DoseTaken, 'amount' | 'contents'>;

interface Limit {
  code: 'daily-maximum' | 'daily-count' | 'acetaminophen' | 'child-acetaminophen';
  most: Amount;
  counted: DoseTaken[];
  /** What a dose counts for, in the limit's unit. Null where that is not known. */
  sizeOf: (dose: Dose) => Big | string | null;
}

function checkLimit({ code, most, counted, sizeOf }: Limit, dose: Dose, now: Instant): Finding[] {
  const near = counted.filter(({ givenAt }) => addHours(now, -24) < givenAt && givenAt < addHours(now, 24));
  const totalUpTo = (end: Instant): Big =>
    [dose, ...near.filter(({ givenAt }) => addHours(end, -24) < givenAt && givenAt <= end)].reduce(
      (total, each) => total.plus(sizeOf(each) ?? 0),
      new Big(0),
    );
  // A dose that reaches the server late can also tip over the day that a later dose ends.
  const ends = [now, ...near.map(({ givenAt }) => givenAt).filter((at) => at > now)];
  const excess = ends.map(totalUpTo).find((total) => total.round(6).gt(most.value));
  if (!excess)
    return [dose, ...near].some((each) => sizeOf(each) === null)
      ? [{ code: 'limit-unchecked', limit: most }]
      : [];
  const at = near.map(({ givenAt }) => addHours(givenAt, 24)).find((end) => totalUpTo(end).lte(most.value));
  return [{ code, amount: { value: excess.round(6).toFixed(), unit: most.unit }, limit: most, at }];
}

/** A combination's maximum by weight is taken for its largest ingredient, which errs on the safe side. */
function sizeIn(unit: string, { drug }: MedOrder, { amount, contents }: Dose): Big | string | null {
  const direct = amount && convert(amount, unit);
  if (direct && (contents.length <= 1 || convert(amount, 'mg') === null)) return direct;
  const sizes = contents.map((content) => content.amount && convert(content.amount, unit));
  if (sizes.length > 0 && sizes.every((size) => size !== null))
    return sizes.reduce((a, b) => (new Big(a).gt(b) ? a : b));
  const strength = drug.ingredients.length === 1 ? (drug.ingredients[0]?.strength ?? null) : null;
  const perUnit = amount && amountIn({ value: '1', unit }, strength, amount.unit);
  return perUnit && new Big(amount.value).div(perUnit);
}

function ingredientsOf({ contents }: Dose): string {
  return contents
    .map(({ ingredient }) => ingredient)
    .sort()
    .join();
}

function limitsOfOrder(order: MedOrder, { schedule }: Phase, dose: Dose, taken: DoseTaken[]): Limit[] {
  const isSameDrug = (other: Dose): boolean =>
    dose.contents.length > 0 && ingredientsOf(other) === ingredientsOf(dose);
  const counted = taken.filter(
    (other) => other.orderId === order.id || (other.orderId === null && isSameDrug(other)),
  );
  const { maxPerDay: most } = order;
  const limits: Limit[] = [];
  if (most)
    limits.push({ code: 'daily-maximum', most, counted, sizeOf: (each) => sizeIn(most.unit, order, each) });
  if (schedule.kind === 'as-needed' && schedule.maxDosesPerDay !== null) {
    limits.push({
      code: 'daily-count',
      most: { value: String(schedule.maxDosesPerDay), unit: 'dose' },
      counted,
      sizeOf: () => '1',
    });
  }
  return limits;
}

/** A patient with no birth date may be a child, so the adult ceiling alone does not clear their dose. */
export function hasWeightBasedLimit({ birthDate }: Patient, now: Instant, zone: Zone): boolean {
  const { adultFromYears } = policy.medications.acetaminophen;
  return birthDate === null || ageOn(wallClock(now, zone).day, birthDate).years < adultFromYears;
}

export function checkAcetaminophen(
  dose: Dose,
  taken: DoseTaken[],
  { chart, now, zone }: Situation,
): Finding[] {
  const contentOf = ({ contents }: Dose): Dose['contents'][number] | undefined =>
    contents.find(({ ingredient }) => ingredient === ACETAMINOPHEN);
  if (!contentOf(dose)) return [];
  const sizeOf = (each: Dose): string | null => {
    const amount = contentOf(each)?.amount;
    return amount ? convert(amount, 'mg') : null;
  };
  const against = (code: Limit['code'], mg: Big): Finding[] =>
    checkLimit(
      { code, most: { value: mg.toFixed(), unit: 'mg' }, counted: taken.filter(contentOf), sizeOf },
      dose,
      now,
    );

  const { adultMgPerDay, childMgPerKgPerDay } = policy.medications.acetaminophen;
  const overCeiling = against('acetaminophen', new Big(adultMgPerDay));
  if (overCeiling.length > 0 || !hasWeightBasedLimit(chart.patient, now, zone)) return overCeiling;
  const weight = latestReading(chart.records, 'weight');
  return weight
    ? against('child-acetaminophen', new Big(weight.value).times(childMgPerKgPerDay))
    : [{ code: 'limit-unchecked', limit: { value: String(childMgPerKgPerDay), unit: 'mg/kg' } }];
}

/** The order's own maximum, and acetaminophen across every product, over any 24 hours that hold this dose. */
export function checkDailyLimits(
  order: MedOrder,
  phase: Phase,
  dose: Dose,
  taken: DoseTaken[],
  situation: Situation,
): Finding[] {
  return [
    ...limitsOfOrder(order, phase, dose, taken).flatMap((limit) => checkLimit(limit, dose, situation.now)),
    ...checkAcetaminophen(dose, taken, situation),
  ];
}
