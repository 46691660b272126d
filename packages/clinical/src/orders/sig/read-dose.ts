import { type AmountRange, readAmount, readUnit } from '../../amounts/index.ts';
import { type Phrase, phrase } from './phrases.ts';
import type { Statement } from './sig.ts';

const divisors: [RegExp, string][] = [
  [/^(kg|kilo(gram)?)$/, 'kg'],
  [/^(h|hr|hour)$/, 'h'],
  [/^min(ute)?$/, 'min'],
  [/^(d|day|24 ?(h|hr|hours))$/, 'day'],
  [/^(m2|m²|m\^2)$/, 'm2'],
];

/** Reads an amount whose unit is spelled as its source has it: "Gm", "mg/kg/dose", "mL/hr", "{tbl}". */
export function readQuantity({ low, high, unit: spelled }: AmountRange): Statement {
  const [top = '', ...below] = spelled.split(/\/| per /i).map((part) => part.trim());
  const [from, to] = [low, high].map((value) => readAmount(value, top.replace(/ of .*/i, '')));
  if (!from || !to) return { doubt: 'unknown-unit' };
  const { unit } = to;
  const range = { low: from.value, high: to.value, unit };
  const per = below
    .map((part) => part.toLowerCase())
    .filter((part) => part !== 'dose')
    .map((part) => divisors.find(([spelling]) => spelling.test(part))?.[1] ?? '?')
    .join('/');
  if (per === '' || per === 'kg') return { dose: { ...range, isPerKilogram: per === 'kg' } };
  if (/^(kg\/)?(h|min)$/.test(per)) return { rate: { ...range, unit: `${unit}/${per}` } };
  return { doubt: per.includes('m2') ? 'per-area' : per.endsWith('day') ? 'daily-total' : 'unknown-unit' };
}

// A comma counts only where it groups thousands, so "1,5" and "0,125" are never read.
const NUMBER = '(?:[1-9]\\d{0,2}(?:,\\d{3}){1,3}|\\d{1,10})(?:\\.\\d{1,8})?|\\.\\d{1,8}';
const UNIT = '(?:million |international )?(?!(?:in|each|doses?|times?)\\b)[a-zμ]{1,20}(?: pe\\b)?';
const DAY = 'day|d|24 ?h(?:(?:ou)?rs?)?';
const PER = `(?:(?: ?/ ?| per )(?:kg|kilogram|m2|dose|hour|hr|h|minute|min|${DAY})\\b){0,3}`;
const QUANTITY = `(${NUMBER})(?:(?: ?(${UNIT}) ?| ?)(?:-|to|or) ?(${NUMBER}))? ?(${UNIT}${PER})`;

function toDecimal(number: string): string {
  return number.replace(/,/g, '').replace(/^\./, '0.');
}

function quantity(low = '', lowUnit?: string, high = low, unit = ''): Statement | null {
  if (lowUnit && readUnit(lowUnit) !== readUnit(unit)) return null;
  const read = readQuantity({ low: toDecimal(low), high: toDecimal(high), unit });
  return read.doubt === 'unknown-unit' ? null : read;
}

function dailyLimit(number = '', unit = ''): Statement | null {
  if (/^(dose|time)s?$/.test(unit))
    return /^[1-9]\d?$/.test(number) ? { maxDosesPerDay: Number(number) } : null;
  const { dose } = quantity(number, undefined, number, unit) ?? {};
  return dose ? { maxPerDay: { value: dose.high, unit: dose.unit } } : null;
}

export const LIMIT =
  'max[a-z]*|nte|(?:do )?not (?:to )?exceed|(?:no|(?:do )?not(?: [a-z]+)?) more than|limit|up to';
const UP_TO = `(?:(?:up )?to an? )?(?:${LIMIT})(?: (?:more than|dose|dosage|amount|total|of|is|a|to)){0,4}:? ?`;
const A_DAY = `(?: ?/ ?| (?:per|an?|in|every|each|within) )(?:${DAY})| daily`;

export const limitPhrases: Phrase[] = [
  phrase(`${UP_TO}(${NUMBER}) ?([a-zμ]+)(?: of [a-z]+)?(?: from all sources)?(?:${A_DAY})`, dailyLimit),
  phrase(`max[a-z]* daily (?:dose|amount)(?: of| is|:)? (${NUMBER}) ?([a-zμ]+)`, dailyLimit),
  phrase(`max[a-z]* dose of [a-z]+ is (${NUMBER}) ?([a-zμ]+)(?: from all sources)?(?:${A_DAY})`, dailyLimit),
];

export const dosePhrases: Phrase[] = [
  // How strong the product is, what it is mixed in and how long it runs: none of them is the dose.
  phrase(`(?:${NUMBER}) ?[a-zμ]+ ?/ ?(?:${NUMBER})? ?ml|in (?:${NUMBER}) ?m?l(?: of)?(?: ns| d5w| water)?`),
  phrase(/over \d{1,3}(?:-\d{1,3})? ?(?:min(?:ute)?s?|h(?:ou)?rs?|h)/),
  phrase(`(${NUMBER}) ?(mg|mcg|g|meq) (?:tab(?:let)?|cap(?:sule)?)s?`, (number, unit) => ({
    packStrength: quantity(number, undefined, number, unit)?.dose,
  })),
  phrase(`${QUANTITY}(?! ?/ ?d?l\\b)`, quantity),
];
