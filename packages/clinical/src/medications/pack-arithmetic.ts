import Big from 'big.js';
import { type Amount, type AmountRange, convert, type Decimal } from '../amounts/index.ts';
import { doseStrength, type Drug, type Strength } from '../drugs/index.ts';

export interface Pack {
  drug: Drug;
  /** It carries the order's own code, so one of its tablets is one of the order's whatever their strength. */
  isOrderedProduct?: boolean;
  /** The pharmacy made it up, and only its label says how much it holds. */
  isMadeUp?: boolean;
}

export type Tally =
  | { result: 'short'; total: Decimal; morePacks: number }
  /** `dose` is null where the packs hold more than a range allows, so the nurse must choose. */
  | { result: 'enough'; total: Decimal; dose: Decimal | null; measure: Amount | null }
  | { result: 'surplus' | 'indivisible'; total: Decimal }
  /** What a pack holds is not known, so the nurse enters the dose. */
  | { result: 'unknown'; measure: Amount | null };

/** Into how many equal parts one of each can be divided. Anything else can be measured out freely. */
const parts = new Map([
  ['tablet', 4],
  ['suppository', 2],
  ['capsule', 1],
  ['patch', 1],
  ['lozenge', 1],
  ['puff', 1],
  ['spray', 1],
  ['drop', 1],
]);
const packedSingly = new Set([
  'tablet',
  'suppository',
  'capsule',
  'patch',
  'lozenge',
  'film',
  'packet',
  'vial',
  'bag',
  'each',
]);

/** Enough places for any dose, and few enough that three thirds make one. */
const PLACES = 10;

function sum(values: Big[]): Big {
  return values.reduce((total, value) => total.plus(value), new Big(0)).round(PLACES);
}

function allKnown<Value>(values: (Value | null)[]): values is Value[] {
  return values.length > 0 && !values.includes(null);
}

/** How much of an ingredient, in `unit`, there is in a quantity of the product. */
export function amountIn(quantity: Amount, strength: Strength | null, unit: string): Big | null {
  const count = strength && convert(quantity, strength.per.unit);
  const each = strength && convert(strength.amount, unit);
  if (!strength || !count || !each || [each, strength.per.value].some((value) => Number(value) === 0))
    return null;
  return new Big(each).times(count).div(strength.per.value);
}

/** An order for "2 tablets" or "10 mL" means those of the ordered strength. */
function asOrderedQuantity(quantity: Amount, pack: Pack, ordered: Drug, unit: string): Big | null {
  const quantities = ordered.ingredients.map(({ name, strength }) => {
    if (!strength) return null;
    const own = pack.drug.ingredients.find((ingredient) => ingredient.name === name)?.strength ?? null;
    const perUnit = amountIn({ value: '1', unit }, strength, strength.amount.unit);
    return perUnit && (amountIn(quantity, own, strength.amount.unit)?.div(perUnit) ?? null);
  });
  if (allKnown(quantities)) {
    const isInProportion = new Set(quantities.map((each) => each.toFixed(PLACES))).size === 1;
    return isInProportion ? (quantities[0] ?? null) : null;
  }
  const plain = pack.isOrderedProduct ? convert(quantity, unit) : null;
  return plain === null ? null : new Big(plain);
}

/** A combination's dose may name one ingredient or their sum. Only a figure of the pack's own says which. */
function asIngredient(quantity: Amount, drug: Drug, dose: AmountRange): Big | null {
  if (doseStrength(drug)) return amountIn(quantity, doseStrength(drug), dose.unit);
  const amounts = drug.ingredients.map(({ strength }) => amountIn(quantity, strength, dose.unit));
  if (!allKnown(amounts)) return null;
  const figures = [...amounts, sum(amounts)];
  return (
    figures.find((figure) => figure.eq(dose.low)) ?? figures.find((figure) => figure.eq(dose.high)) ?? null
  );
}

/** What a quantity of a pack counts for, in the order's unit. */
function worth(quantity: Amount, pack: Pack, ordered: Drug, dose: AmountRange): Big | null {
  const value =
    asOrderedQuantity(quantity, pack, ordered, dose.unit) ?? asIngredient(quantity, pack.drug, dose);
  return value?.gt(0) ? value : null;
}

/** What a drug's strength is stated for: 1 tablet, or 5 mL. */
function basisOf(drug: Drug): Amount | undefined {
  return (doseStrength(drug) ?? drug.ingredients[0]?.strength)?.per;
}

function sizeOf({ drug, isMadeUp }: Pack): Amount | null {
  if (isMadeUp) return null;
  const unit = [basisOf(drug)?.unit, drug.form].find((each) => packedSingly.has(each ?? ''));
  return drug.packSize ?? (unit ? { value: '1', unit } : null);
}

function measured(quantity: Big, unit: string): Amount {
  return { value: (quantity.lt(1) ? quantity.prec(3) : quantity.round(2)).toFixed(), unit };
}

interface Counted {
  size: Amount;
  holds: Big;
}

/** Every pack goes in whole, but for one that is divided. Undefined where no pack can be divided so. */
function measureOut(packs: Counted[], leftOver: Big): Amount | null | undefined {
  for (const divided of packs) {
    const { unit, value } = divided.size;
    const unused = leftOver.times(value).div(divided.holds).round(PLACES);
    if (
      !unused
        .times(parts.get(unit) ?? 0)
        .mod(1)
        .eq(0)
    )
      continue;
    if (packs.some(({ size }) => size.unit !== unit)) return null;
    // With packs of different strengths, a bare total would not say which one to divide.
    if (
      leftOver.gt(0) &&
      packs.some(({ size, holds }) => !holds.times(value).eq(divided.holds.times(size.value)))
    )
      return null;
    return measured(sum(packs.map(({ size }) => new Big(size.value))).minus(unused), unit);
  }
  return undefined;
}

/** A vial of unknown size still says, by its strength, how much to draw up. */
function measureFromBulk(
  packs: readonly Pack[],
  ordered: Drug,
  range: AmountRange,
  dose: Decimal | null,
): Amount | null {
  const [pack] = packs;
  const per = pack && basisOf(pack.drug);
  if (
    !pack ||
    !per ||
    dose === null ||
    packs.some(({ drug, isMadeUp }) => isMadeUp === true || drug !== pack.drug)
  )
    return null;
  const holds = worth(per, pack, ordered, range);
  return holds && measured(new Big(dose).times(per.value).div(holds), per.unit);
}

/** Adds up packs of an ordered drug against its dose or, if there is one, the dose that the nurse entered. */
export function addUpPacks(
  packs: readonly Pack[],
  ordered: Drug,
  range: AmountRange,
  entered: Decimal | null = null,
): Tally {
  const counted = packs.map((pack) => {
    const size = sizeOf(pack);
    const holds = size && worth(size, pack, ordered, range);
    return holds && { size, holds };
  });
  if (!allKnown(counted))
    return { result: 'unknown', measure: measureFromBulk(packs, ordered, range, entered) };

  const [low, high] = [new Big(entered ?? range.low), new Big(entered ?? range.high)];
  const amounts = counted.map(({ holds }) => holds);
  const held = sum(amounts);
  const total = held.toFixed();
  if (held.lt(low)) {
    const more = low.minus(held).div(amounts.at(-1) ?? held);
    return { result: 'short', total, morePacks: Math.max(1, Math.ceil(more.round(6).toNumber())) };
  }
  if (amounts.some((amount) => held.minus(amount).round(PLACES).gte(high)))
    return { result: 'surplus', total };
  if (held.gt(high) && low.lt(high)) return { result: 'enough', total, dose: null, measure: null };

  const dose = held.gt(high) ? high : held;
  const measure = measureOut(counted, held.minus(dose));
  return measure === undefined
    ? { result: 'indivisible', total }
    : { result: 'enough', total, dose: dose.toFixed(), measure };
}
