import { distinctMoments, type Sig, type Statement } from './sig.ts';

/** Null where the words only looked like the phrase. */
type Meaning = (...groups: (string | undefined)[]) => Statement | null;

export interface Phrase {
  pattern: RegExp;
  meaning: Meaning;
}

export interface Reading {
  sig: Sig;
  /** The words that no phrase accounts for. */
  unread: string[];
}

/** Stands where a phrase has been read, so that the words on either side do not join up. */
const READ = ',';

/** A pattern that matches only whole words and whole numbers. */
export function phrase(pattern: RegExp | string, meaning: Statement | Meaning = {}): Phrase {
  const source = typeof pattern === 'string' ? pattern : pattern.source;
  return {
    pattern: new RegExp(`(?<![a-z\\d]|\\d[.,:/])(?:${source})(?![a-z\\d]|[.:]\\d)`, 'g'),
    meaning: typeof meaning === 'function' ? meaning : () => meaning,
  };
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g');
const FRACTION = /(?<![\d./])(?:(\d)(?: and | |-))?(1\/2|1\/4|3\/4)(?![\d./])/g;
const FRACTIONS = new Map([
  ['1/2', '.5'],
  ['1/4', '.25'],
  ['3/4', '.75'],
]);

/** "HR" before a comparison is a vital sign, unless a number or "per" makes it an hour. */
const HEART_RATE = /(?<![\d/] ?|per |every )\bhr(?= ?[<>≤≥]| (?:is|less|greater|below|above|under|over)\b)/g;

/** Lower case, numbers as digits, and abbreviations without their full stops. */
export function normalise(text: string): string {
  return text
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/[‐-―]/g, '-')
    .replace(/×/g, 'x')
    .replace(/\(s\)/g, 's')
    .replace(/\b[a-z](?:\.[a-z])+\b\.?/g, (dotted) => dotted.replace(/\./g, ''))
    .replace(/\b(q|tabs?|caps?|max|approx)\./g, '$1 ')
    .replace(/\b(?:one[ -]|a )?half(?: of)?(?: an?)?\b/g, '1/2')
    .replace(NUMBER_WORD, (word) => String(NUMBER_WORDS.indexOf(word) + 1))
    .replace(/[^\S\n]+/g, ' ')
    .replace(HEART_RATE, 'heart rate')
    .replace(/\b(?:beats|breaths)(?: per | ?\/ ?)min(?:ute)?\b/g, 'bpm')
    .replace(/\b(\d{1,2}) \(\1\)/g, '$1')
    .replace(FRACTION, (_, whole: string | undefined, part: string) => `${whole ?? 0}${FRACTIONS.get(part)}`)
    .trim();
}

/** Reads normalised text. Each phrase, in turn, takes its words away from those that follow. */
export function readPhrases(text: string, phrases: Phrase[]): Reading {
  const sig: Sig = [];
  let rest = text;
  for (const { pattern, meaning } of phrases) {
    rest = rest.replace(pattern, (words: string, ...groups: (string | undefined)[]) => {
      const statement = meaning(...groups.slice(0, -2));
      if (statement) sig.push(statement);
      return statement ? ` ${READ} ` : words;
    });
  }
  return { sig: joinLists(sig), unread: rest.match(/[\p{L}\p{N}<>≤≥=%+?]+/gu) ?? [] };
}

/** Within one text, "Monday" and "Friday" add up. Between two texts they would disagree. */
function joinLists(sig: Sig): Sig {
  const moments = [...new Set(sig.flatMap((said) => said.moments ?? []))];
  const weekdays = [...new Set(sig.flatMap((said) => said.weekdays ?? []))].sort();
  const times = [...new Set(sig.flatMap((said) => said.times ?? []))].sort();
  // "Daily" means once a day, unless the same text says more.
  const saysMore = sig.some((said) => said.perDay) || times.length > 1 || distinctMoments(moments).length > 1;
  return [
    ...(sig.some((said) => said.everyDays) && !saysMore ? [{ perDay: 1 }] : []),
    ...sig.filter((said) => !said.moments && !said.weekdays && !said.times),
    ...(moments.length > 0 ? [{ moments }] : []),
    ...(weekdays.length > 0 ? [{ weekdays }] : []),
    ...(times.length > 0 ? [{ times }] : []),
  ];
}
