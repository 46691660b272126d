import Big from 'big.js';
import type { Amount } from '../amounts/index.ts';
import type { Phrase } from './phrases.ts';

/** "5 mg", "5-325 mg" or "0.5 mg/2.5 mg per 3 mL", with its place among the phrases. */
export interface Measure {
  amounts: Amount[];
  per: Amount | null;
  start: number;
  end: number;
}

const PER_THINGS = /^(tablet|capsule|patch|puff|spray|vial|bag|packet|dose|hour|day|kg|minute)$/;

/** One letter for each phrase, so that a pattern can describe a measure. */
function letterOf({ kind, name }: Phrase): string {
  if (kind === 'number') return 'n';
  if (kind === 'unit') return { mL: 'v', L: 'v', g: 'g', '%': '%' }[name] ?? 'u';
  if (kind === 'mark') return name;
  if (kind !== 'descriptor') return '_';
  return { per: '/', million: 'm' }[name] ?? (PER_THINGS.test(name) ? 't' : '_');
}

/** Numbers, their total in brackets, a unit, then what it is per. Or a volume alone. */
const MEASURE = /(n(?:[-/]n)*)(?:\(n_?\))?(m?)([ug%])(?:\/(n?[vgt]|u))?|nv/g;

function amountOf(value: string, unit: string, scale = 1): Amount {
  const inLitres = unit === 'L';
  return { value: new Big(value).times(inLitres ? 1000 : scale).toFixed(), unit: inLitres ? 'mL' : unit };
}

export function readMeasures(phrases: readonly Phrase[]): Measure[] {
  const letters = phrases.map(letterOf).join('');
  const nameAt = (at: number): string => phrases[at]?.name ?? '';
  const measures = [...letters.matchAll(MEASURE)].flatMap((match): Measure[] => {
    const [whole, numbers = 'n', million, , per = ''] = match;
    const start = match.index;
    const end = start + whole.length;
    // "2 500 units" is not 500.
    if (/^\d{1,3} \d{3}$/.test(`${nameAt(start - 1)} ${nameAt(start)}`)) return [];
    const unitAt = end - (per ? per.length + 2 : 1);
    const amounts = phrases
      .slice(start, start + numbers.length)
      .filter(({ kind }) => kind === 'number')
      .map(({ name }) => amountOf(name, nameAt(unitAt), million ? 1_000_000 : 1));
    if (!per) return [{ amounts, per: null, start, end }];
    const perAmount = amountOf(per.length === 2 ? nameAt(end - 2) : '1', nameAt(end - 1));
    if (nameAt(unitAt) !== '%') return [{ amounts, per: perAmount, start, end }];
    return [
      { amounts, per: null, start, end: unitAt + 1 },
      { amounts: [perAmount], per: null, start: unitAt + 2, end },
    ];
  });
  const isUsable = ({ value }: Amount): boolean => Number(value) > 0 && Number(value) < 1e10;
  return measures.filter(({ amounts, per }) => amounts.every(isUsable) && (!per || isUsable(per)));
}
