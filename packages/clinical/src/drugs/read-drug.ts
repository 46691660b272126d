import Big from 'big.js';
import { convert } from '../amounts/index.ts';
import { formOf } from './forms.ts';
import { type Measure, readMeasures } from './measures.ts';
import { namesOf, type Phrase, readPhrases, unreadRuns } from './phrases.ts';
import type { Drug, Ingredient, Strength } from './product.ts';
import { type Packaging, readPackSize, readStrengths, strengthRatio } from './strengths.ts';
import { DOSED_BY_TOTAL, FLUIDS } from './table/classes.ts';
import type { DrugTerm } from './terms.ts';
import { vocabularyWith } from './vocabulary.ts';

const LONGEST_NAME = 1000;
const MOST_INGREDIENTS = 30;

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

/** Each fluid's percentage, which may lead ("0.9% sodium chloride") or follow. */
function fluidMeasures(phrases: readonly Phrase[], measures: readonly Measure[]): Map<Measure, string> {
  const owners = new Map<Measure, string>();
  const isBeside = (from: number, to: number): boolean =>
    from <= to && phrases.slice(from, to).every(({ kind, name }) => kind === 'mark' && name !== '/');
  for (const [at, { kind, name }] of phrases.entries()) {
    if (kind !== 'ingredient' || !FLUIDS.has(name)) continue;
    const free = measures.filter((measure) => measure.amounts[0]?.unit === '%' && !owners.has(measure));
    const own = free.find(({ end }) => end === at) ?? free.find(({ start }) => isBeside(at + 1, start));
    if (own) owners.set(own, name);
  }
  return owners;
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
  const phrases = readPhrases(name.slice(0, LONGEST_NAME), vocabularyWith(terms));
  const descriptors = namesOf(phrases, 'descriptor');
  const measures = readMeasures(phrases);
  const percentages = fluidMeasures(phrases, measures);
  const named = readIngredients(phrases);
  const hasFluid = named.some((ingredient) => FLUIDS.has(ingredient.name));
  const isMixed = (hasFluid && named.length > 1) || descriptors.includes('in') || descriptors.includes('bag');
  const packaging: Packaging = { form: formOf(descriptors), descriptors, isMixed };

  const drugs = named.filter((ingredient) => !FLUIDS.has(ingredient.name)).slice(0, MOST_INGREDIENTS);
  const fluids = named
    .filter((fluid) => FLUIDS.has(fluid.name) && (fluid.name !== 'water' || named.length === 1))
    .map((fluid) => {
      const own = measures.filter((measure) => percentages.get(measure) === fluid.name);
      return { ...fluid, strength: readStrengths(own, 1, packaging)[0] ?? null };
    });
  const active = drugs.length > 0 ? drugs : fluids;
  const unowned = measures.filter((measure) => !percentages.has(measure));
  const hasUnread = phrases.some(({ kind }) => kind === 'unknown' || kind === 'class');
  return {
    ...withStrengths(active, readStrengths(unowned, active.length, packaging)),
    ...(drugs.length > 0 && fluids.length > 0 && { diluents: fluids }),
    isFullyResolved:
      active.length > 0 && !hasUnread && name.length <= LONGEST_NAME && named.length <= MOST_INGREDIENTS,
    form: packaging.form,
    release:
      (['extended', 'delayed'] as const).find((release) => descriptors.includes(release)) ?? 'immediate',
    packSize: readPackSize(measures, packaging),
    rxNormCodes: [],
  };
}

/** The words of a name that a facility would have to explain. */
export function unreadInName(name: string, terms?: readonly DrugTerm[]): string[] {
  return unreadRuns(readPhrases(name.slice(0, LONGEST_NAME), vocabularyWith(terms)));
}
