import type { Allergy, AllergyList } from '../patients/index.ts';
import { namesOf, type Phrase, readPhrases } from './phrases.ts';
import type { Drug } from './product.ts';
import { allergyWords } from './table/allergens.ts';
import { RELATED_CLASSES } from './table/classes.ts';
import type { DrugTerm } from './terms.ts';
import { keyOf } from './tokens.ts';
import { type Vocabulary, vocabularyWith } from './vocabulary.ts';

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
  /** False where some of the text has no known meaning. */
  isResolved: boolean;
}

interface Contents {
  name: string;
  /** The name's words between spaces, without what it claims to be free of. */
  words: string;
  ingredients: string[];
  isResolved: boolean;
}

function finding(
  cause: AllergyFinding['cause'],
  allergy: string | null,
  ingredient: string | null,
): AllergyFinding {
  return { result: results[cause], cause, allergy, ingredient };
}

const isUnread = ({ kind, name }: Phrase): boolean => kind === 'unknown' && !allergyWords.has(name);

function allergenOf(phrases: readonly Phrase[], { classesOf }: Vocabulary): Allergen {
  const ingredients = namesOf(phrases, 'ingredient');
  const classes = [...namesOf(phrases, 'class'), ...ingredients.flatMap((name) => classesOf.get(name) ?? [])];
  const isNamed = ingredients.length + classes.length + namesOf(phrases, 'non-drug').length > 0;
  return { ingredients, classes: [...new Set(classes)], isResolved: isNamed && !phrases.some(isUnread) };
}

/** What a recorded allergy is to. */
export function readAllergen(substance: string, terms?: readonly DrugTerm[]): Allergen {
  const vocabulary = vocabularyWith(terms);
  return allergenOf(readPhrases(substance, vocabulary), vocabulary);
}

/** The name is read afresh, since the facility may have learned it after the drug was stored. */
function contentsOf({ name, drug }: { name: string; drug: Drug }, vocabulary: Vocabulary): Contents {
  const phrases = readPhrases(name, vocabulary);
  const named = namesOf(phrases, 'ingredient');
  const stored = [...drug.ingredients, ...(drug.diluents ?? [])].map((ingredient) => ingredient.name);
  const isLearned =
    named.some((one) => one !== 'water' && !stored.includes(one)) &&
    !phrases.some(({ kind }) => kind === 'unknown' || kind === 'class');
  return {
    name,
    words: ` ${keyOf(name).replace(/\S+ free\b/g, '')} `,
    ingredients: [...new Set([...stored, ...named])],
    isResolved: drug.isFullyResolved || isLearned,
  };
}

function areRelated(a: readonly string[], b: readonly string[]): boolean {
  const touches = (classes: readonly string[], side: string[]): boolean =>
    classes.some((name) => side.includes(name));
  return RELATED_CLASSES.some((family) => touches(a, family) && touches(b, family));
}

function findingsFor(
  { substance, category }: Allergy,
  drugs: Contents[],
  vocabulary: Vocabulary,
): AllergyFinding[] {
  const phrases = readPhrases(substance, vocabulary);
  const allergen = allergenOf(phrases, vocabulary);
  const plainNames = phrases
    .map((phrase) =>
      phrase.kind === 'non-drug' ? `,${keyOf(phrase.name)},` : isUnread(phrase) ? phrase.name : ',',
    )
    .join(' ')
    .split(',')
    .map((name) => name.trim())
    .filter((name) => name.length > 2);
  const findings = drugs.flatMap((drug) => {
    const matches = drug.ingredients.flatMap((name) => {
      const classes = vocabulary.classesOf.get(name) ?? [];
      if (allergen.ingredients.includes(name)) return finding('same-ingredient', substance, name);
      if (classes.some((one) => allergen.classes.includes(one)))
        return finding('same-class', substance, name);
      return areRelated(classes, allergen.classes) ? finding('related-class', substance, name) : [];
    });
    const isNamed = plainNames.some((name) => drug.words.includes(` ${name} `));
    return isNamed ? [...matches, finding('same-name', substance, drug.name)] : matches;
  });
  const mayBeDrug = category === 'medication' || category === 'unknown';
  return mayBeDrug && !allergen.isResolved
    ? [...findings, finding('allergy-unresolved', substance, null)]
    : findings;
}

/** Checks a patient's allergies against the ordered drug and each scanned product. */
export function checkAllergies(
  { status, allergies }: AllergyList,
  drugs: readonly { name: string; drug: Drug }[],
  terms?: readonly DrugTerm[],
): AllergyVerdict {
  const vocabulary = vocabularyWith(terms);
  const contents = drugs.map((drug) => contentsOf(drug, vocabulary));
  const found = [
    ...allergies.flatMap((allergy) => findingsFor(allergy, contents, vocabulary)),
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
