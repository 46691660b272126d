import type { Measure } from './measures.ts';
import { namesOf, type Phrase } from './phrases.ts';
import { FLUIDS } from './table/classes.ts';

const isFluid = (phrase?: Phrase): boolean => phrase?.kind === 'ingredient' && FLUIDS.has(phrase.name);
const isDrugOrSalt = (phrase?: Phrase): boolean =>
  !isFluid(phrase) && (phrase?.kind === 'ingredient' || phrase?.kind === 'salt');

/**
 * The measures that are a fluid's own, and so no drug's. A percentage may lead ("0.9% sodium chloride")
 * or follow. Any other measure after a fluid is the drug's ("dopamine in dextrose 400 mg/250 mL"),
 * unless each ingredient has one.
 */
export function fluidMeasures(
  phrases: readonly Phrase[],
  measures: readonly Measure[],
): Map<Measure, string> {
  const strengths = measures.filter(({ amounts }) => amounts[0]?.unit !== 'mL');
  const eachHasOne = strengths.length > 1 && strengths.length === namesOf(phrases, 'ingredient').length;
  const isPercent = (measure: Measure): boolean => measure.amounts[0]?.unit === '%';
  const owners = new Map<Measure, string>();
  for (const [at, phrase] of phrases.entries()) {
    if (!isFluid(phrase)) continue;
    const leading = strengths.find((one) => one.end === at && isPercent(one) && !owners.has(one));
    if (leading && !isDrugOrSalt(phrases[leading.start - 1])) owners.set(leading, phrase.name);
    let next = at + 1;
    for (const measure of strengths.filter(({ start }) => start > at)) {
      const hasOwn = [...owners.values()].includes(phrase.name);
      const isBeside = phrases
        .slice(next, measure.start)
        .every(({ name }) => /^([(),;-]|monohydrate|anhydrous)$/.test(name));
      const isOwn = isPercent(measure) ? !hasOwn || !isFluid(phrases[measure.end]) : eachHasOne && !hasOwn;
      if (!isBeside || !isOwn) break;
      owners.set(measure, phrase.name);
      next = measure.end;
    }
  }
  return owners;
}
