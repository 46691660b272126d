import type { Ingredient, Strength } from './product.ts';
import { isAboutOne, strengthRatio } from './strengths.ts';
import { FLUIDS } from './table/classes.ts';

const perMl = (value: string, unit: string): Strength => ({
  amount: { value, unit },
  per: { value: '1', unit: 'mL' },
});

export const NORMAL_SALINE = perMl('9', 'mg');
/** That of ordinary insulin, and of the strongest heparin flush. */
const HUNDRED_UNITS = perMl('100', 'units');
/** The strongest ready-made bag. Anything above it is a concentrate, to be diluted first. */
const POTASSIUM_BAG = perMl('0.4', 'mEq');

/** Whether the held liquid's concentration is a mix-up of the kind that has killed patients. */
export function isDangerousSwap(ordered: Ingredient, held: Ingredient, form: string | null): boolean {
  const { name } = ordered;
  const [stated, found] = [ordered, held].map(({ strength }) =>
    strength?.per.unit === 'mL' ? strength : null,
  );
  const differsFrom = (wanted: Strength): boolean =>
    !!found && !isAboutOne(strengthRatio(found, wanted) ?? 0);
  const exceeds = (strength: Strength | null | undefined, limit: Strength): boolean =>
    !!strength && (strengthRatio(strength, limit) ?? Infinity) > 1;

  if (name.startsWith('insulin')) return stated ? differsFrom(stated) : exceeds(found, HUNDRED_UNITS);
  if (name === 'sodium chloride')
    return differsFrom(stated ?? NORMAL_SALINE) && (!!stated || form !== 'nasal spray');
  if (FLUIDS.has(name)) return !!stated && differsFrom(stated);
  if (name === 'potassium chloride') {
    return form === 'injection' && exceeds(found, POTASSIUM_BAG) && !exceeds(stated, POTASSIUM_BAG);
  }
  if (name !== 'heparin') return false;
  if (stated)
    return (held.variant === 'flush' || !exceeds(stated, HUNDRED_UNITS)) && (!found || differsFrom(stated));
  return ordered.variant === 'flush' ? !found || exceeds(found, HUNDRED_UNITS) : held.variant === 'flush';
}
