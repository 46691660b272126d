import { readUnit } from '../amounts/index.ts';
import { isMark, isNumber, tokenise } from './tokens.ts';
import type { Meaning, Vocabulary } from './vocabulary.ts';

/** A stretch of a name that has one meaning. */
export interface Phrase {
  kind: Exclude<Meaning['kind'], 'alias'> | 'number' | 'unit' | 'mark' | 'unknown';
  name: string;
}

const MEASURES = new Set(['g', 'mg', 'mcg', 'L', 'mL', 'units', 'mEq', 'mmol']);

/** Ingredients in their own right, but a salt when they follow another: "losartan potassium". */
const SALTS_TOO = new Set(['calcium', 'magnesium', 'potassium', 'zinc', 'sodium phosphate']);

function measureOf(token: string): string | null {
  const unit = token === '%' ? token : readUnit(token);
  return unit && (unit === '%' || MEASURES.has(unit)) ? unit : null;
}

type Lookup = (key: string) => Meaning | undefined;

function longestMatch(
  tokens: string[],
  start: number,
  lookUp: Lookup,
  beginnings: Set<string>,
): { meaning: Meaning; end: number } | null {
  let match = null;
  let key = '';
  for (let end = start + 1; end <= tokens.length; end++) {
    const token = tokens[end - 1] ?? '';
    if (isMark(token)) {
      if (key === '' || '+&;'.includes(token)) break;
      continue;
    }
    key = key === '' ? token : `${key} ${token}`;
    const meaning = lookUp(key);
    // The number in "vitamin D 3 mg" is a strength, and no part of the name.
    if (meaning && !(isNumber(token) && measureOf(tokens[end] ?? ''))) match = { meaning, end };
    if (!beginnings.has(key)) break;
  }
  return match;
}

function looseToken(token: string): Phrase {
  if (isMark(token)) return { kind: 'mark', name: token };
  if (isNumber(token)) return { kind: 'number', name: token };
  const unit = measureOf(token);
  return unit ? { kind: 'unit', name: unit } : { kind: 'unknown', name: token };
}

function split(text: string, vocabulary: Vocabulary, lookUp: Lookup): Phrase[] {
  const tokens = tokenise(text);
  const phrases: Phrase[] = [];
  for (let at = 0; at < tokens.length;) {
    const match = longestMatch(tokens, at, lookUp, vocabulary.beginnings);
    if (!match) phrases.push(looseToken(tokens[at] ?? ''));
    else if (match.meaning.kind !== 'alias') phrases.push(match.meaning);
    else phrases.push(...split(match.meaning.name, vocabulary, (key) => vocabulary.meanings.get(key)));
    at = match?.end ?? at + 1;
  }
  return phrases;
}

/** Whole words only, the longest phrase first, so "sulfate" is never "sulfa". */
export function readPhrases(text: string, vocabulary: Vocabulary): Phrase[] {
  const phrases = split(
    text,
    vocabulary,
    (key) => vocabulary.aliases.get(key) ?? vocabulary.meanings.get(key),
  );
  return phrases.map((phrase, at) => {
    const before = phrases[at - 1];
    const isSalt = SALTS_TOO.has(phrase.name) && before?.kind === 'ingredient' && before.name !== phrase.name;
    return isSalt ? { kind: 'salt', name: phrase.name } : phrase;
  });
}

export function namesOf(phrases: readonly Phrase[], kind: Phrase['kind']): string[] {
  return [...new Set(phrases.filter((phrase) => phrase.kind === kind).map((phrase) => phrase.name))];
}

/** Each stretch of words that has no known meaning. */
export function unreadRuns(phrases: readonly Phrase[], ignored?: ReadonlySet<string>): string[] {
  const words = phrases.map(({ kind, name }) => (kind === 'unknown' && !ignored?.has(name) ? name : '|'));
  return [...new Set(words.join(' ').split(/ ?\| ?/))].filter(Boolean);
}
