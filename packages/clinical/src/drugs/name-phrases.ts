import { type Phrase, readPhrases } from './phrases.ts';
import { FLUIDS } from './table/classes.ts';
import { wardWords } from './table/ward-words.ts';
import type { DrugTerm } from './terms.ts';
import { type Vocabulary, vocabularyWith } from './vocabulary.ts';

export const LONGEST_NAME = 1000;
const SHORTEST_STUMP = 7;
const MOST_UNKNOWN = 12;
const MOST_REMEMBERED = 500;
const JOINS = new Set(['/', '+', '&', 'with', 'w', 'and', 'plus', 'in']);

const isUnknown = ({ kind }: Phrase): boolean => kind === 'unknown';
const isDrug = ({ kind, name }: Phrase): boolean => kind === 'ingredient' && !FLUIDS.has(name);

/** Pharmacy systems cut names short to fit a field: "acetamin/hydrocodon". */
function completed(stump: string, { classesOf }: Vocabulary): Phrase | null {
  if (stump.length < SHORTEST_STUMP) return null;
  const [name, other] = [...classesOf.keys()].filter((one) => one.startsWith(stump));
  return name && !other && !name.includes(' ') ? { kind: 'ingredient', name } : null;
}

/** Whether an unknown word stands where names put a brand, a purpose or the packaging, and never an ingredient. */
function isAside(phrases: readonly Phrase[], at: number): boolean {
  const start = phrases.slice(0, at).findLastIndex(({ kind }) => kind !== 'unknown') + 1;
  const item = phrases.slice(0, start).findLastIndex(({ name }) => name === '+' || name === ';') + 1;
  const before = phrases.slice(item, start);
  const after = phrases.slice(at).filter(({ kind }) => kind !== 'unknown');
  const last = before.at(-1);
  const hasStrength = after[0]?.kind === 'number' && after[1]?.kind === 'unit' && after[1].name !== 'mL';
  if (
    hasStrength ||
    JOINS.has(last?.name ?? '') ||
    JOINS.has(after[0]?.name ?? '') ||
    /\d/.test(phrases[at]?.name ?? '')
  )
    return false;
  // "Lemtrada (alemtuzumab)"
  if (!last) return after[0]?.name === '(' && after[1] !== undefined && isDrug(after[1]);
  // "Alemtuzumab (Lemtrada)", "lidocaine for suturing", "25 mg tablet blisterpak"
  const followsStrength = before.some(({ kind }) => kind === 'unit');
  const followsForm = last.kind === 'descriptor' && /^(tablet|capsule|patch|vial)$/.test(last.name);
  return (
    before.some(isDrug) && (last.name === '(' || last.name === 'for' || (followsStrength && followsForm))
  );
}

function settleUnknown(phrases: Phrase[], vocabulary: Vocabulary): Phrase[] {
  const asFiller = (phrase: Phrase): Phrase => ({ ...phrase, kind: 'filler' });
  const worded = phrases.map((one) => (isUnknown(one) && wardWords.has(one.name) ? asFiller(one) : one));
  if (worded.filter(isUnknown).length > MOST_UNKNOWN) return worded;
  return worded
    .map((one) => (isUnknown(one) && completed(one.name, vocabulary)) || one)
    .map((one, at, all) => (isUnknown(one) && isAside(all, at) ? asFiller(one) : one));
}

/** Every scan checks the same few names again. */
const remembered = new WeakMap<Vocabulary, Map<string, readonly Phrase[]>>();

/** The phrases of a drug's name. What is left unknown might be an ingredient. */
export function readNamePhrases(name: string, terms?: readonly DrugTerm[]): readonly Phrase[] {
  const vocabulary = vocabularyWith(terms);
  const text = name.slice(0, LONGEST_NAME);
  const names = remembered.get(vocabulary) ?? new Map<string, readonly Phrase[]>();
  const phrases = names.get(text) ?? settleUnknown(readPhrases(text, vocabulary), vocabulary);
  if (names.size >= MOST_REMEMBERED) names.clear();
  remembered.set(vocabulary, names.set(text, phrases));
  return phrases;
}

export function isFullyRead(phrases: readonly Phrase[]): boolean {
  return (
    phrases.some(({ kind }) => kind === 'ingredient') &&
    !phrases.some(({ kind }) => kind === 'unknown' || kind === 'class')
  );
}
