import { isDangerousSwap } from './dangerous-swaps.ts';
import { formCovers, formSuitsRoute } from './forms.ts';
import type { Drug, Ingredient } from './product.ts';
import { isAboutOne, strengthRatio } from './strengths.ts';
import { ALWAYS_COATED, WITHOUT_STRENGTH } from './table/classes.ts';

export type Difference =
  | 'unresolved'
  | 'ingredients'
  /** Another salt or preparation: tartrate and succinate, plain and liposomal. */
  | 'salt'
  | 'form'
  | 'release'
  | 'strength-unknown'
  | 'proportions'
  /** A concentration that no reason makes right: a heparin vial for a flush, U-500 insulin for U-100. */
  | 'concentration';

export type Comparison =
  { result: 'same' | 'other-concentration' } | { result: 'different'; why: Difference };

type Pair = [ordered: Ingredient, held: Ingredient];

const different = (why: Difference): Comparison => ({ result: 'different', why });

/** The same for any two drugs of the same ingredients. */
export function ingredientKey({ ingredients }: Pick<Drug, 'ingredients'>): string {
  return ingredients
    .map(({ name }) => name)
    .sort()
    .join(' + ');
}

function pairUp(ordered: Ingredient[], held: Ingredient[]): Pair[] | null {
  const pairs = ordered.flatMap((one) =>
    held.filter(({ name }) => name === one.name).map((other): Pair => [one, other]),
  );
  return pairs.length === ordered.length && pairs.length === held.length ? pairs : null;
}

function ratioOf([ordered, held]: Pair): number | null {
  return ordered.strength && held.strength && strengthRatio(held.strength, ordered.strength);
}

/** Whatever the amounts are per: 5 to 325 is not 10 to 325 in a tablet or in a liquid. */
function proportionsAgree(pairs: Pair[]): boolean {
  const [first = 1, ...others] = pairs.flatMap(
    ([{ strength: ordered }, { strength: held }]) =>
      (ordered &&
        held &&
        strengthRatio({ ...held, per: { ...held.per, unit: ordered.per.unit } }, ordered)) ??
      [],
  );
  return others.every((ratio) => isAboutOne(ratio / first));
}

function diluentsAgree({ diluents: ordered }: Drug, { diluents: held }: Drug): boolean {
  if (!ordered || !held) return true;
  return pairUp(ordered, held)?.every((pair) => isAboutOne(ratioOf(pair) ?? 1)) ?? false;
}

function saltsAgree([ordered, held]: Pair): boolean {
  const preparation = ({ variant }: Ingredient): string | undefined =>
    variant === 'flush' ? undefined : variant;
  if (preparation(ordered) !== preparation(held)) return false;
  const covers = (a: string, b: string): boolean => b.split(' ').every((word) => a.split(' ').includes(word));
  return !ordered.salt || !held.salt || covers(ordered.salt, held.salt) || covers(held.salt, ordered.salt);
}

function releasesAgree(ordered: Drug, product: Drug): boolean {
  const usual = ALWAYS_COATED.get(ingredientKey(ordered));
  const releaseOf = ({ release }: Drug): string => (release === 'immediate' ? (usual ?? release) : release);
  const statedHours = new Set([ordered, product].flatMap(({ releaseHours }) => releaseHours ?? []));
  return releaseOf(ordered) === releaseOf(product) && statedHours.size <= 1;
}

function compareStrengths(pairs: Pair[], ordered: Drug, product: Drug): Comparison {
  if (gapIn(product) === 'strength') return different('strength-unknown');
  if (pairs.some((pair) => isDangerousSwap(...pair, product.form))) return different('concentration');
  const totals =
    ordered.totalStrength &&
    product.totalStrength &&
    strengthRatio(product.totalStrength, ordered.totalStrength);
  const ratios = [...pairs.map(ratioOf), totals].filter((ratio) => typeof ratio === 'number');
  const [first = 1] = ratios;
  if (!proportionsAgree(pairs)) return different('proportions');
  const per = (product.totalStrength ?? product.ingredients[0]?.strength)?.per.unit ?? '';
  // Strengths in units that do not convert, such as % and mEq/mL, cannot be shown to be equal.
  const isUncompared = ratios.length === 0 && pairs.some(([{ strength }]) => strength?.per.unit === 'mL');
  if (isUncompared && per === 'mL') return { result: 'other-concentration' };
  if (isAboutOne(first) || !/^(mL|g|mg|puff|spray)$/.test(per)) return { result: 'same' };
  const isMeasuredOut = per === 'mL' && /^((oral |inhalation )?liquid|injection)$/.test(product.form ?? '');
  return isMeasuredOut ? { result: 'other-concentration' } : different('concentration');
}

function formFits(ordered: Drug, { form }: Drug, routes: readonly string[]): boolean {
  if (!form) return false;
  if (ordered.form === form) return true;
  if (ordered.form && !formCovers(ordered.form, form)) return false;
  return routes.length === 0 || routes.some((route) => formSuitsRoute(form, route));
}

/** What keeps a product from standing in for an ordered drug. It still passes for an order with its own barcode. */
export function gapIn(product: Drug): 'ingredients' | 'strength' | 'form' | null {
  if (!product.isFullyResolved) return 'ingredients';
  const needsStrength = product.ingredients.some(
    ({ name, strength }) => !strength && !WITHOUT_STRENGTH.has(name),
  );
  if (needsStrength && !product.totalStrength) return 'strength';
  return product.form ? null : 'form';
}

/** Whether a product may be given for an ordered drug. The order's routes decide the form where its name gives none. */
export function compareDrugs(ordered: Drug, product: Drug, routes: readonly string[] = []): Comparison {
  if (ordered.ingredients.length === 0 || product.ingredients.length === 0) return different('unresolved');
  const pairs = pairUp(ordered.ingredients, product.ingredients);
  if (!pairs || !diluentsAgree(ordered, product)) return different('ingredients');
  if (!ordered.isFullyResolved || !product.isFullyResolved) return different('unresolved');
  if (!pairs.every(saltsAgree)) return different('salt');
  if (!formFits(ordered, product, routes)) return different('form');
  if (!releasesAgree(ordered, product)) return different('release');
  return compareStrengths(pairs, ordered, product);
}
