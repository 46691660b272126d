import { type Amount, type AmountRange, convert, type Decimal } from '../amounts/index.ts';
import { type Drug, hasKnownStrength } from '../drugs/index.ts';
import { policy } from '../policy/index.ts';
import { contentsOf, isSubstanceUnit, mergeContents } from './contents.ts';
import type { Content } from './facts.ts';
import type { Finding } from './findings.ts';
import { isInRange } from './ordered-dose.ts';
import { addUpPacks, type Tally } from './pack-arithmetic.ts';
import type { MatchedPack } from './right-drug.ts';
import type { Attempt } from './situation.ts';

export interface MeasuredDose {
  /** As entered, or else as the packs add up. */
  dose: Amount | null;
  /** The same in tablets or mL of what was scanned. Insulin stays in units. */
  measure: Amount | null;
  /** Not all that was scanned is to be given. */
  isPartial: boolean;
  contents: Content[];
  findings: Finding[];
}

function checkAmount(value: Decimal | null, range: AmountRange): Finding[] {
  if (value === null) return [{ code: 'no-dose' }];
  return isInRange(value, range) ? [] : [{ code: 'wrong-dose', amount: { value, unit: range.unit } }];
}

function checkTally(tally: Tally, unit: string): Finding[] {
  if (tally.result === 'enough' || tally.result === 'unknown') return [];
  const amount = { value: tally.total, unit };
  if (tally.result === 'short') return [{ code: 'more-packs', count: tally.morePacks, amount }];
  return [{ code: tally.result === 'surplus' ? 'surplus-pack' : 'indivisible', amount }];
}

function checkMeasure(measure: Amount | null, packs: MatchedPack[]): Finding[] {
  if (!measure) return [];
  const isTiny = Number(convert(measure, 'mL') ?? Infinity) < policy.medications.smallestDrawMl;
  if (isTiny && packs.some(({ isOtherConcentration }) => isOtherConcentration))
    return [{ code: 'too-concentrated', amount: measure }];
  const isSplit = measure.unit === 'tablet' && !Number.isInteger(Number(measure.value));
  return isSplit && packs.some(({ drug }) => drug.release !== 'immediate') ? [{ code: 'split-release' }] : [];
}

/** "Ceftriaxone, 50 mL" fits a 1 g bag and a 2 g bag alike. Only the order's own code or label says which. */
function checkStrength(packs: MatchedPack[], ordered: Drug, { unit }: AmountRange): Finding[] {
  if (isSubstanceUnit(unit) || hasKnownStrength(ordered)) return [];
  const equivalent = packs.find(
    (pack) => !pack.isOrderedProduct && !pack.isMadeUp && hasKnownStrength(pack.drug),
  );
  return equivalent ? [{ code: 'strength-unchecked', what: equivalent.product?.name }] : [];
}

/** Insulin syringes and pens are marked in units, and a volume invites a tenfold error. */
function isMeasuredInUnits({ ingredients }: Drug, { unit }: AmountRange): boolean {
  return unit === 'units' && ingredients.some(({ name }) => name.startsWith('insulin'));
}

function doseFrom(tally: Tally): Decimal | null {
  if (tally.result === 'short') return tally.total;
  return tally.result === 'enough' ? tally.dose : null;
}

function contentsFrom(
  ordered: Drug,
  packs: MatchedPack[],
  dose: Amount | null,
  measure: Amount | null,
): Content[] {
  const drugs = [...new Set(packs.map(({ drug }) => drug))];
  const quantity = drugs.length === 1 ? (measure ?? dose) : null;
  return mergeContents(contentsOf(ordered, dose), ...drugs.map((drug) => contentsOf(drug, quantity)));
}

/** The dose comes from the packs or from the nurse, and never from the order that it is checked against. */
export function measureDose(
  packs: MatchedPack[],
  ordered: Drug,
  range: AmountRange,
  entered: Attempt['dose'],
): MeasuredDose {
  const isUsable = typeof entered === 'string' && isInRange(entered, range);
  const tally = addUpPacks(packs, ordered, range, isUsable ? entered : null);
  const ofPacks = checkTally(tally, range.unit);
  const value = entered === undefined ? doseFrom(tally) : entered;
  const ofAmount =
    packs.length === 0 || (entered === undefined && ofPacks.length > 0) ? [] : checkAmount(value, range);
  const dose = value === null ? null : { value, unit: range.unit };
  const measure = 'measure' in tally && ofAmount.length === 0 ? tally.measure : null;
  const findings = [
    ...ofAmount,
    ...ofPacks,
    ...checkMeasure(measure, packs),
    ...checkStrength(packs, ordered, range),
  ];
  const isPartial = tally.result === 'unknown' || (tally.result === 'enough' && tally.total !== value);
  return {
    dose,
    measure: measure && isMeasuredInUnits(ordered, range) ? dose : measure,
    isPartial,
    contents: contentsFrom(ordered, packs, dose, measure),
    findings,
  };
}

/** One bag is hung at a time, and its rate is read off the pump. */
export function measureRate(
  packs: MatchedPack[],
  ordered: Drug,
  range: AmountRange,
  entered: Attempt['dose'],
): MeasuredDose {
  const findings = packs.length === 0 ? [] : checkAmount(entered ?? null, range);
  findings.push(...checkStrength(packs, ordered, range));
  const other = packs.find(({ isOtherConcentration }) => isOtherConcentration);
  // At a rate in mL, a bag of another concentration is another dose.
  if (other && range.unit.startsWith('mL')) findings.push({ code: 'other-drug', what: other.product?.name });
  if (packs.length > 1) findings.push({ code: 'surplus-pack' });
  const dose = entered ? { value: entered, unit: range.unit } : null;
  return {
    dose,
    measure: null,
    isPartial: false,
    contents: contentsFrom(ordered, packs, null, null),
    findings,
  };
}
