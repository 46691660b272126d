import { type Amount, convert } from '../amounts/index.ts';
import type { Drug, Ingredient } from '../drugs/index.ts';
import type { Content } from './facts.ts';
import { amountIn } from './pack-arithmetic.ts';

const SUBSTANCE_UNITS = ['mg', 'units', 'mEq', 'mmol'];

/** True for mg or units/h, and false for mL, tablets or mL/h, which mean nothing without a strength. */
export function isSubstanceUnit(unit: string): boolean {
  const [numerator = unit] = unit.split('/');
  return SUBSTANCE_UNITS.some((target) => convert({ value: '1', unit: numerator }, target) !== null);
}

function amountOf({ strength }: Ingredient, isAlone: boolean, dose: Amount): Amount | null {
  if (isSubstanceUnit(dose.unit)) return isAlone ? dose : null;
  const value = strength && amountIn(dose, strength, strength.amount.unit);
  return value && { value: value.round(6).toFixed(), unit: strength.amount.unit };
}

/** How much of each ingredient there is in a dose of a drug. */
export function contentsOf({ ingredients }: Drug, dose: Amount | null): Content[] {
  return ingredients.map((ingredient) => ({
    ingredient: ingredient.name,
    amount: dose && amountOf(ingredient, ingredients.length === 1, dose),
  }));
}

/** Joins several readings of one dose. For each ingredient, the first that knows its amount wins. */
export function mergeContents(...readings: Content[][]): Content[] {
  const amounts = new Map<string, Amount | null>();
  for (const { ingredient, amount } of readings.flat())
    amounts.set(ingredient, amounts.get(ingredient) ?? amount);
  return [...amounts].map(([ingredient, amount]) => ({ ingredient, amount }));
}
