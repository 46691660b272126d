import Big from 'big.js';
import { convert } from '../amounts/index.ts';
import { fluidMeasures } from './fluids.ts';
import { formOf } from './forms.ts';
import { readMeasures } from './measures.ts';
import { isFullyRead, LONGEST_NAME, readNamePhrases } from './name-phrases.ts';
import { namesOf, type Phrase, unreadRuns } from './phrases.ts';
import type { Drug, Ingredient, Strength } from './product.ts';
import { readReleaseHours } from './release-hours.ts';
import { type Packaging, readPackSize, readStrengths, strengthRatio } from './strengths.ts';
import { DOSED_BY_TOTAL, FLUIDS, GENERAL_NAMES } from './table/classes.ts';
import type { DrugTerm } from './terms.ts';

const MOST_INGREDIENTS = 30;

/** "Insulin (Lantus)" names one drug. */
function withoutGeneralNames(phrases: readonly Phrase[]): Phrase[] {
  const names = namesOf(phrases, 'ingredient');
  const isCovered = (general: string): boolean =>
    names.some((name) => GENERAL_NAMES.get(general)?.test(name));
  return phrases.filter(({ kind, name }) => kind !== 'ingredient' || !isCovered(name));
}

/** A combination's strengths often go without their unit: Percocet 5/325, Advair 250/50. */
function withUnits(phrases: Phrase[]): Phrase[] {
  const names = namesOf(phrases, 'ingredient');
  const hasUnit = phrases.some(({ kind, name }) => kind === 'unit' && name !== 'mL');
  if (hasUnit || names.length !== 2 || names.some((name) => FLUIDS.has(name) || /calci|vitamin/.test(name)))
    return phrases;
  const unit: Phrase = {
    kind: 'unit',
    name: names.some((name) => /(me|mo|an)terol$/.test(name)) ? 'mcg' : 'mg',
  };
  const endsPair = (at: number): boolean =>
    phrases[at]?.kind === 'number' &&
    /^[-/]$/.test(phrases[at - 1]?.name ?? '') &&
    phrases[at - 2]?.kind === 'number';
  return phrases.flatMap((phrase, at) => (endsPair(at) ? [phrase, unit] : [phrase]));
}

function releaseOf({ form, descriptors }: Packaging): Drug['release'] {
  if (form === 'patch') return 'immediate';
  const lastsHours = descriptors.includes('hour') && (form === 'tablet' || form === 'capsule');
  if (descriptors.includes('extended')) return 'extended';
  if (descriptors.includes('delayed')) return 'delayed';
  return lastsHours ? 'extended' : 'immediate';
}

/** A salt belongs to the ingredient before it. A variant may also lead: "liposomal doxorubicin". */
function readIngredients(phrases: readonly Phrase[]): Ingredient[] {
  const owned = new Map(namesOf(phrases, 'ingredient').map((name): [string, Phrase[]] => [name, []]));
  let [current] = owned.values();
  for (const phrase of phrases) {
    if (phrase.kind === 'ingredient') current = owned.get(phrase.name);
    else if (phrase.name === 'flush') owned.get('heparin')?.push({ kind: 'variant', name: 'flush' });
    else current?.push(phrase);
  }
  return [...owned].map(([name, own]) => {
    const [variant] = namesOf(own, 'variant');
    const salt = [...new Set(namesOf(own, 'salt').join(' ').split(' '))].slice(0, 3).join(' ');
    return { name, salt: salt === '' ? null : salt, ...(variant && { variant }), strength: null };
  });
}

function sum([first, second, third]: readonly Strength[]): Strength | undefined {
  const added = first && second && !third && convert(second.amount, first.amount.unit);
  if (!added || first.per.value !== second.per.value) return undefined;
  return { ...first, amount: { ...first.amount, value: new Big(first.amount.value).plus(added).toFixed() } };
}

function withStrengths(
  ingredients: Ingredient[],
  strengths: Strength[],
): Pick<Drug, 'ingredients' | 'totalStrength'> {
  const isDosedByTotal = ingredients.length > 1 && ingredients.some(({ name }) => DOSED_BY_TOTAL.has(name));
  const totalStrength = isDosedByTotal && (strengths.length === 1 ? strengths[0] : sum(strengths));
  const own = strengths.length === ingredients.length ? [...strengths] : [];
  // "Acetaminophen-hydrocodone 5-325 mg" is common, and acetaminophen is always the larger part.
  const at = ingredients.findIndex(({ name }) => name === 'acetaminophen');
  const [acetaminophen, other] = [own[at], own[1 - at]];
  if (own.length === 2 && acetaminophen && other && (strengthRatio(acetaminophen, other) ?? 1) < 1)
    own.reverse();
  return {
    ingredients: ingredients.map((ingredient, place) => ({
      ...ingredient,
      strength: own[place] ?? ingredient.strength,
    })),
    ...(totalStrength && { totalStrength }),
  };
}

/** Reads a drug's name as orders, formularies and labels write it. What it cannot read stays null. */
export function readDrug(name: string, terms?: readonly DrugTerm[]): Drug {
  const phrases = withUnits(withoutGeneralNames(readNamePhrases(name, terms)));
  const descriptors = namesOf(phrases, 'descriptor');
  const measures = readMeasures(phrases);
  const ofFluids = fluidMeasures(phrases, measures);
  const named = readIngredients(phrases);
  const hasFluid = named.some((ingredient) => FLUIDS.has(ingredient.name));
  const isMixed = (hasFluid && named.length > 1) || descriptors.includes('in') || descriptors.includes('bag');
  const isInjected =
    descriptors.includes('flush') ||
    (hasFluid && named.every((one) => one.name !== 'water') && phrases.some((one) => /^m?L$/.test(one.name)));
  const packaging: Packaging = {
    form: formOf(descriptors) ?? (isInjected ? 'injection' : null),
    descriptors,
    isMixed,
  };

  const drugs = named.filter((ingredient) => !FLUIDS.has(ingredient.name)).slice(0, MOST_INGREDIENTS);
  const fluids = named
    .filter((fluid) => FLUIDS.has(fluid.name) && (fluid.name !== 'water' || named.length === 1))
    .map((fluid) => {
      const own = measures.filter((measure) => ofFluids.get(measure) === fluid.name);
      return { ...fluid, strength: readStrengths(own, 1, packaging)[0] ?? null };
    });
  const active = drugs.length > 0 ? drugs : fluids;
  const unowned = measures.filter((measure) => !ofFluids.has(measure));
  const release = releaseOf(packaging);
  const releaseHours = release === 'extended' ? readReleaseHours(name, active) : undefined;
  return {
    ...withStrengths(active, readStrengths(unowned, active.length, packaging)),
    ...(drugs.length > 0 && fluids.length > 0 && { diluents: fluids }),
    isFullyResolved: isFullyRead(phrases) && name.length <= LONGEST_NAME && named.length <= MOST_INGREDIENTS,
    form: packaging.form,
    release,
    ...(releaseHours !== undefined && { releaseHours }),
    packSize: readPackSize(measures, packaging),
    rxNormCodes: [],
  };
}

/** The words of a name that a facility would have to explain. */
export function unreadInName(name: string, terms?: readonly DrugTerm[]): string[] {
  return unreadRuns(readNamePhrases(name, terms));
}
