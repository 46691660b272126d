import { nonDrugAllergens } from './table/allergens.ts';
import { aliases } from './table/aliases.ts';
import { classSpellings } from './table/classes.ts';
import { heartAndBlood } from './table/heart-and-blood.ts';
import { infection } from './table/infection.ts';
import { nervesAndPain } from './table/nerves-and-pain.ts';
import { nutrition } from './table/nutrition.ts';
import { otherSystems } from './table/other-systems.ts';
import { descriptors, fillers, salts, variants } from './table/words.ts';
import type { DrugTerm } from './terms.ts';
import { keyOf } from './tokens.ts';

export type Meaning =
  | { kind: 'ingredient' | 'class' | 'salt' | 'variant' | 'descriptor' | 'non-drug' | 'filler'; name: string }
  /** Stands for other text: "Toprol" for "metoprolol succinate extended release". */
  | { kind: 'alias'; name: string };

export interface Vocabulary {
  meanings: Map<string, Meaning>;
  aliases: Map<string, Meaning>;
  /** Every proper beginning of a phrase, so that a search knows when to stop. */
  beginnings: Set<string>;
  classesOf: Map<string, string[]>;
}

const ingredientLines = [infection, heartAndBlood, nervesAndPain, otherSystems, nutrition].flatMap(linesOf);

/** Each ingredient as the table writes it, tall-man letters included. */
export const writtenNames = ingredientLines.flatMap((line) =>
  line.startsWith('#') ? [] : line.split('; ').map((entry) => entry.replace(/:.*/, '')),
);

function linesOf(table: string): string[] {
  return table.split('\n').filter(Boolean);
}

function listOf(text: string): string[] {
  return text.split(/\s*[,\n]\s*/).filter(Boolean);
}

function define(vocabulary: Vocabulary, spelling: string, meaning: Meaning): void {
  const words = keyOf(spelling).split(' ');
  const entries = meaning.kind === 'alias' ? vocabulary.aliases : vocabulary.meanings;
  entries.set(words.join(' '), meaning);
  if (words.length > 1 && /^[a-z]{6,}$/.test(words.join(''))) entries.set(words.join(''), meaning);
  for (let count = 1; count < words.length; count++)
    vocabulary.beginnings.add(words.slice(0, count).join(' '));
}

function defineIngredients(vocabulary: Vocabulary): void {
  let classes: string[] = [];
  for (const line of ingredientLines) {
    if (line.startsWith('#')) {
      classes = listOf(line.slice(1).trim());
      for (const name of classes) define(vocabulary, name, { kind: 'class', name });
      continue;
    }
    for (const entry of line.toLowerCase().split('; ')) {
      const [name = '', others = ''] = entry.split(': ');
      vocabulary.classesOf.set(name, classes);
      for (const spelling of [name, ...listOf(others)])
        define(vocabulary, spelling, { kind: 'ingredient', name });
    }
  }
}

function buildVocabulary(): Vocabulary {
  const built: Vocabulary = {
    meanings: new Map(),
    aliases: new Map(),
    beginnings: new Set(),
    classesOf: new Map(),
  };
  const lists = [
    ['filler', fillers],
    ['non-drug', nonDrugAllergens],
    ['salt', salts],
  ] as const;
  for (const [kind, list] of lists) for (const name of listOf(list)) define(built, name, { kind, name });
  defineIngredients(built);
  const tables = [
    ['variant', variants],
    ['descriptor', descriptors],
    ['alias', aliases + classSpellings],
  ] as const;
  for (const [kind, table] of tables) {
    for (const [spellings = '', name = ''] of linesOf(table).map((line) => line.split(' = '))) {
      for (const spelling of listOf(spellings)) define(built, spelling, { kind, name });
      if (kind !== 'alias') define(built, name, { kind, name });
    }
  }
  return built;
}

function extend(base: Vocabulary, terms: readonly DrugTerm[]): Vocabulary {
  const extended: Vocabulary = {
    meanings: new Map(base.meanings),
    aliases: new Map(base.aliases),
    beginnings: new Set(base.beginnings),
    classesOf: new Map(base.classesOf),
  };
  for (const term of terms) {
    // A facility adds names. It cannot change what a built-in one means, and so lift a stop.
    if (base.meanings.has(keyOf(term.name)) || base.aliases.has(keyOf(term.name))) continue;
    const name = term.name.toLowerCase();
    if (term.kind === 'ingredient') {
      define(extended, name, { kind: 'ingredient', name });
      extended.classesOf.set(name, term.classes);
    } else if (term.means.length > 0) define(extended, name, { kind: 'alias', name: term.means.join(' + ') });
    else define(extended, name, { kind: 'non-drug', name });
  }
  return extended;
}

let builtIn: Vocabulary | undefined;
const byTerms = new WeakMap<readonly DrugTerm[], Vocabulary>();

/** Built on first use, and once for each list of a facility's terms. */
export function vocabularyWith(terms: readonly DrugTerm[] = []): Vocabulary {
  builtIn ??= buildVocabulary();
  if (terms.length === 0) return builtIn;
  const vocabulary = byTerms.get(terms) ?? extend(builtIn, terms);
  byTerms.set(terms, vocabulary);
  return vocabulary;
}

/** What a facility's own term may refer to. */
export function knownNames(terms?: readonly DrugTerm[]): { ingredients: string[]; classes: string[] } {
  const { classesOf } = vocabularyWith(terms);
  return {
    ingredients: [...classesOf.keys()].sort(),
    classes: [...new Set([...classesOf.values()].flat())].sort(),
  };
}
