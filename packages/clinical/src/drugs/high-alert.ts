import { NORMAL_SALINE } from './dangerous-swaps.ts';
import { formSuitsRoute } from './forms.ts';
import type { Drug, Ingredient, Strength } from './product.ts';
import { strengthRatio } from './strengths.ts';
import { CONCENTRATED_ELECTROLYTES, HIGH_ALERT_CLASSES } from './table/classes.ts';
import type { DrugTerm } from './terms.ts';
import { vocabularyWith } from './vocabulary.ts';

/** The most potassium that a ready-made bag of maintenance fluid holds. */
const MAINTENANCE_FLUID: Strength = {
  amount: { value: '40', unit: 'mEq' },
  per: { value: '1000', unit: 'mL' },
};

function isConcentrated({ name, strength }: Ingredient): boolean {
  if (name === 'sodium chloride') {
    return strength?.per.unit === 'mL' && (strengthRatio(strength, NORMAL_SALINE) ?? Infinity) > 1.01;
  }
  return (
    CONCENTRATED_ELECTROLYTES.has(name) &&
    ((strength && strengthRatio(strength, MAINTENANCE_FLUID)) ?? Infinity) > 1
  );
}

/** Insulins, anticoagulants, opioids and concentrated electrolytes, unless the formulary's `highAlert` says otherwise. */
export function isHighAlert(
  drug: Drug & { highAlert?: boolean | null; routes?: readonly string[] },
  terms?: readonly DrugTerm[],
): boolean {
  const { classesOf } = vocabularyWith(terms);
  const { routes = [] } = drug;
  const mayBeInjected =
    (drug.form === 'liquid' || formSuitsRoute(drug.form, 'intravenous')) &&
    (routes.length === 0 || routes.some((route) => formSuitsRoute('injection', route)));
  const isListed = (ingredient: Ingredient): boolean =>
    (classesOf.get(ingredient.name) ?? []).some((name) => HIGH_ALERT_CLASSES.has(name)) ||
    (mayBeInjected && isConcentrated(ingredient));
  return drug.highAlert ?? drug.ingredients.some(isListed);
}
