import Big from 'big.js';
import { type Amount, type AmountRange, convert, type Decimal } from '../../amounts/index.ts';
import { doseStrength, type Drug } from '../../drugs/index.ts';
import type { Dosing, Route, Schedule } from '../order.ts';
import { isCountable } from '../wording.ts';
import { Uncertain } from './doubts.ts';
import { allStated, type Sig, type StatedDose } from './sig.ts';

/** "5-325 mg" is a combination's two strengths. No real range is this wide. */
const WIDEST_RANGE = 10;

/** An amount in another unit, directly or through the drug's strength. */
function inUnit(amount: Amount, unit: string, drug: Drug): Decimal | null {
  const strength = doseStrength(drug);
  const direct = convert(amount, unit);
  if (direct !== null || !strength) return direct;
  const [packs, each] = [convert(amount, strength.per.unit), convert(strength.amount, unit)];
  if (packs === null || each === null || Number(strength.per.value) === 0) return null;
  return new Big(packs).times(each).div(strength.per.value).toFixed();
}

/** Undefined where nothing relates the two units. */
function areEqual(a: AmountRange, b: AmountRange, drug: Drug): boolean | undefined {
  for (const [from, to] of [
    [a, b],
    [b, a],
  ] as const) {
    const [low, high] = [from.low, from.high].map((value) =>
      inUnit({ value, unit: from.unit }, to.unit, drug),
    );
    if (low && high) return new Big(low).eq(to.low) && new Big(high).eq(to.high);
  }
  return isCountable(a.unit) && isCountable(b.unit) ? a.low === b.low && a.high === b.high : undefined;
}

function soleDose(sig: Sig, drug: Drug): StatedDose | undefined {
  const doses = allStated(sig, 'dose');
  const [dose, ...others] = doses.length > 1 ? doses : [...doses, ...allStated(sig, 'packStrength')];
  if (!dose) return undefined;
  const comparable = others.filter(({ isPerKilogram }) => isPerKilogram === dose.isPerKilogram);
  if (comparable.some((other) => areEqual(dose, other, drug) === false)) throw new Uncertain('doses-differ');
  return dose;
}

/** "500 mg, 2 tablets" may be 500 mg or 1,000 mg, unless the strength says which. */
export function hasUnrelatedDoses(sig: Sig, drug: Drug): boolean {
  const [dose, ...others] = [...allStated(sig, 'dose'), ...allStated(sig, 'packStrength')];
  return others.some(
    (other) => dose && (other.isPerKilogram !== dose.isPerKilogram || !areEqual(dose, other, drug)),
  );
}

function soleRate(sig: Sig): AmountRange | undefined {
  const [rate, ...others] = allStated(sig, 'rate');
  const isVolume = ({ unit }: AmountRange): boolean => /^m?L\//.test(unit);
  // "5 mcg/kg/min (12 mL/h)" says one rate in two ways.
  const rivals = others.filter((other) => rate && isVolume(other) === isVolume(rate));
  if (rivals.some((other) => JSON.stringify(other) !== JSON.stringify(rate)))
    throw new Uncertain('doses-differ');
  return rate;
}

function checkRange({ low, high }: AmountRange): void {
  if (Number(high) === 0) throw new Uncertain('zero-dose');
  if (new Big(low).gt(high)) throw new Uncertain('odd-range');
}

function checkDose(dose: StatedDose, schedule: Schedule | null, drug: Drug): void {
  const { low, high, unit } = dose;
  checkRange(dose);
  if (low === high) return;
  const isInsulin = drug.ingredients.every(({ name }) => name.includes('insulin'));
  if (unit === 'units' && isInsulin) throw new Uncertain('sliding-scale');
  if (Number(low) === 0) {
    if (schedule?.kind !== 'as-needed') throw new Uncertain('zero-dose');
  } else if (
    unit.endsWith('g') &&
    (drug.ingredients.length > 1 || new Big(low).times(WIDEST_RANGE).lt(high))
  ) {
    throw new Uncertain('odd-range');
  }
}

export function toDosing(sig: Sig, schedule: Schedule | null, routes: Route[], drug: Drug): Dosing {
  const [dose, rate] = [soleDose(sig, drug), soleRate(sig)];
  if (rate && (schedule?.kind === 'continuous' || !dose)) {
    checkRange(rate);
    // A patch is named by what it releases in an hour.
    if (drug.form === 'patch' || routes.includes('transdermal')) {
      if (schedule?.kind === 'continuous') throw new Uncertain('no-frequency');
      return { kind: 'amount', ...rate };
    }
    if (schedule && schedule.kind !== 'continuous') throw new Uncertain('rate-without-amount');
    return { kind: 'infusion', ...rate };
  }
  if (!dose) throw new Uncertain('no-dose');
  checkDose(dose, schedule, drug);
  if (schedule?.kind === 'continuous') throw new Uncertain('no-rate');

  const { isPerKilogram, ...range } = dose;
  for (const limit of allStated(sig, 'maxPerDose')) {
    const highest = inUnit({ value: dose.high, unit: dose.unit }, limit.unit, drug);
    if (isPerKilogram || (highest && new Big(highest).gt(limit.value))) throw new Uncertain('unread-limit');
  }
  return { kind: isPerKilogram ? 'per-kilogram' : 'amount', ...range };
}
