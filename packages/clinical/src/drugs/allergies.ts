import type { Allergy, AllergyList } from '../patients/index.ts';
import { isFullyRead, readNamePhrases } from './name-phrases.ts';
import { namesOf, readPhrases, unreadRuns } from './phrases.ts';
import type { Drug } from './product.ts';
import { allergyWords } from './table/allergens.ts';
import { RELATED_CLASSES, SAME_MOIETY_GROUPS } from './table/classes.ts';
import type { DrugTerm } from './terms.ts';
import { keyOf } from './tokens.ts';
import { vocabularyWith } from './vocabulary.ts';

/** The gravest first. */
const results = {
  'same-ingredient': 'stop',
  'same-name': 'stop',
  'same-class': 'stop',
  'related-class': 'caution',
  'not-assessed': 'unchecked',
  'allergy-unresolved': 'unchecked',
  'drug-unresolved': 'unchecked',
} as const;

export interface AllergyFinding {
  result: (typeof results)[keyof typeof results];
  cause: keyof typeof results;
  /** The allergy as it was recorded. */
  allergy: string | null;
  /** The drug's ingredient or, where none is known, its name. */
  ingredient: string | null;
}

export interface AllergyVerdict {
  /** The gravest finding's. A caution may stand beside something unchecked, so see `findings` too. */
  result: 'clear' | AllergyFinding['result'];
  /** The gravest first. */
  findings: AllergyFinding[];
}

export interface Allergen {
  ingredients: string[];
  classes: string[];
  /** Foods and the like. */
  others: string[];
  /** The words that have no known meaning. */
  unread: string[];
}

interface Contents {
  name: string;
  /** The name's words between spaces, with brands written out and without what it is free of. */
  words: string;
  ingredients: string[];
  isResolved: boolean;
}

type Terms = readonly DrugTerm[] | undefined;

function finding(
  cause: AllergyFinding['cause'],
  allergy: string | null,
  ingredient: string | null,
): AllergyFinding {
  return { result: results[cause], cause, allergy, ingredient };
}

/** With the facility's names and without them, so that a facility's name can add a meaning but never hide one. */
function readTwice<Reading>(
  terms: Terms,
  read: (terms?: Terms) => Reading,
): [own: Reading, builtIn: Reading] {
  const builtIn = read();
  return [terms?.length ? read(terms) : builtIn, builtIn];
}

/** What a recorded allergy is to. */
export function readAllergen(substance: string, terms?: Terms): Allergen {
  const [own, builtIn] = readTwice(terms, (known) => readPhrases(substance, vocabularyWith(known)));
  const { classesOf } = vocabularyWith(terms);
  const ingredients = namesOf([...own, ...builtIn], 'ingredient');
  const classes = [
    ...namesOf([...own, ...builtIn], 'class'),
    ...ingredients.flatMap((name) => classesOf.get(name) ?? []),
  ];
  return {
    ingredients,
    classes: [...new Set(classes)],
    others: namesOf(own, 'non-drug'),
    unread: unreadRuns(own, allergyWords),
  };
}

/** The name is read afresh, since the facility may have learned it after the drug was stored. */
function contentsOf({ name, drug }: { name: string; drug: Drug }, terms: Terms): Contents {
  const [own, builtIn] = readTwice(terms, (known) => readNamePhrases(name, known));
  const named = namesOf([...own, ...builtIn], 'ingredient');
  const stored = [...drug.ingredients, ...(drug.diluents ?? [])].map((ingredient) => ingredient.name);
  const isLearned = isFullyRead(own) && !isFullyRead(builtIn);
  return {
    name,
    words: ` ${builtIn
      .map((phrase) => phrase.name)
      .join(' ')
      .replace(/\S+ free\b/g, '')} `,
    ingredients: [...new Set([...stored, ...named])],
    isResolved: drug.isFullyResolved || isLearned,
  };
}

function areRelated(a: readonly string[], b: readonly string[]): boolean {
  const touches = (classes: readonly string[], side: string[]): boolean =>
    classes.some((name) => side.includes(name));
  return RELATED_CLASSES.some((family) => touches(a, family) && touches(b, family));
}

/** "Magnesium" covers magnesium sulfate, and theophylline covers aminophylline. */
function coversIngredient(allergen: string, ingredient: string): boolean {
  return (
    `${ingredient} `.startsWith(`${allergen} `) ||
    SAME_MOIETY_GROUPS.some((group) => group.includes(allergen) && group.includes(ingredient))
  );
}

function findingsFor({ substance, category }: Allergy, drugs: Contents[], terms: Terms): AllergyFinding[] {
  const { ingredients, classes, others, unread } = readAllergen(substance, terms);
  const plainNames = [...others, ...unread].map(keyOf).filter((name) => name.length > 2);
  const findings = drugs.flatMap((drug) => {
    const matches = drug.ingredients.flatMap((name) => {
      const own = vocabularyWith(terms).classesOf.get(name) ?? [];
      const isSame = ingredients.some((allergen) => coversIngredient(allergen, name));
      if (isSame) return finding('same-ingredient', substance, name);
      if (own.some((one) => classes.includes(one))) return finding('same-class', substance, name);
      return areRelated(own, classes) ? finding('related-class', substance, name) : [];
    });
    const isStopped = matches.some(({ result }) => result === 'stop');
    const isNamed = !isStopped && plainNames.some((name) => drug.words.includes(` ${name} `));
    return isNamed ? [...matches, finding('same-name', substance, drug.name)] : matches;
  });
  const isResolved = unread.length === 0 && ingredients.length + classes.length + others.length > 0;
  const mayBeDrug = category === 'medication' || category === 'unknown';
  return mayBeDrug && !isResolved ? [...findings, finding('allergy-unresolved', substance, null)] : findings;
}

/** Checks a patient's allergies against the ordered drug and each scanned product. */
export function checkAllergies(
  { status, allergies }: AllergyList,
  drugs: readonly { name: string; drug: Drug }[],
  terms?: Terms,
): AllergyVerdict {
  const contents = drugs.map((drug) => contentsOf(drug, terms));
  const found = [
    ...allergies.flatMap((allergy) => findingsFor(allergy, contents, terms)),
    ...(status !== 'none-known' && allergies.length === 0 ? [finding('not-assessed', null, null)] : []),
    ...contents
      .filter(({ isResolved }) => !isResolved)
      .map(({ name }) => finding('drug-unresolved', null, name)),
  ];
  const gravity = Object.keys(results);
  const findings = [...new Map(found.map((one) => [JSON.stringify(one), one])).values()].sort(
    (a, b) => gravity.indexOf(a.cause) - gravity.indexOf(b.cause),
  );
  return { result: findings[0]?.result ?? 'clear', findings };
}
