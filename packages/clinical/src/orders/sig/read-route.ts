import { type Route, routeSchema } from '../order.ts';
import { normalise, type Phrase, phrase, type Reading, readPhrases } from './phrases.ts';
import type { Statement } from './sig.ts';

const TUBES = 'n[gj]|og|peg|gastr(?:ic|ostomy)|jejun(?:al|ostomy)|(?:naso|oro)(?:gastric|jejunal|duodenal)';

const spellings: Record<Route, string> = {
  oromucosal:
    'oromucosal|oral swab|mouth/throat|mucous mem(?:brane)?|swish(?: (?:and|&) spit)?|dental|gargle',
  oral: 'oral(?:ly)?|po|by mouth|per os',
  sublingual: 'subling(?:ual(?:ly)?)?|sl|under the tongue',
  buccal: 'bucc(?:al(?:ly)?)?',
  'enteral-tube': `(?:(?:${TUBES}|[gj]|feeding|enteral)[ -]?)?tube?|${TUBES}|ngt|ogt|enteral(?:ly)?`,
  intravenous: '(?:iv|intraven(?:ous(?:ly)?)?)(?: (?:push|bolus|drip|flush|piggyback|infusion))?|ivpb?',
  intramuscular: 'im|intramusc(?:ular(?:ly)?)?',
  subcutaneous: 's[cq]|sub[ -]?q|subcut(?:an(?:eous(?:ly)?)?)?|under the skin',
  intradermal: 'intraderm(?:al(?:ly)?)?',
  epidural: 'epidural(?:ly)?',
  intrathecal: 'intrathecal(?:ly)?',
  inhaled: 'inhl?|inhal(?:ed?|ation)|nebuli[sz](?:ation|er|ed)|respiratory tract',
  nasal: '(?:intra)?nasal(?:ly)?',
  ophthalmic: 'ophth(?:almic)?',
  otic: 'otic',
  topical: 'topical(?:ly)?|(?:apply )?external(?:ly)?|cutaneous',
  transdermal: 'transderm(?:al(?:ly)?)?',
  rectal: 'pr|rect(?:al(?:ly)?|um)?',
  vaginal: 'pv|vag(?:inal(?:ly)?)?',
  intracatheter: 'intracatheter(?: instillation)?|dwell',
  'intra-arterial': '(?:intra-?)?arterial',
  'intra-articular': 'intra-?articular',
  intraosseous: 'intraosseous',
  intraperitoneal: 'intraperitoneal',
  perineural: 'perineural|periph(?:eral)? ?nerve|nerve block',
  infiltration: 'infiltration',
  irrigation: 'irrigation',
  dialysis: '(?:hemo)?dialys(?:is)?|crrt',
};

/** Each is also a word or another abbreviation, so it counts only in a field that holds nothing else. */
const shortSpellings: [Route, string][] = [
  ['intravenous', 'pb'],
  ['intradermal', 'id'],
  ['epidural', 'ed'],
  ['inhaled', 'ih|nebu?|svn'],
  ['nasal', 'nas|nu'],
  ['ophthalmic', 'oph|eyes?'],
  ['otic', 'ears?'],
  ['topical', 'to?p'],
  ['transdermal', 'td'],
  ['rectal', 're|rtl'],
  ['vaginal', 'vg'],
  ['irrigation', 'irrg?'],
];

const sides = new Map([
  ['d', 'right'],
  ['s', 'left'],
]);

function oneSide(side = '', organ = ''): Statement {
  const route = organ === 'eye' ? 'ophthalmic' : organ === 'ear' ? 'otic' : 'nasal';
  const name = route === 'nasal' ? 'nostril' : organ;
  return {
    routes: [route],
    site: `${side === 'left' ? 'Left' : side === 'right' ? 'Right' : 'Each'} ${name}`,
  };
}

const SIDE = '(left|right|both|each)';
const ORGAN = '(eye|ear|nare|nostril)s?';
const named = (Object.entries(spellings) as [Route, string][]).map(([route, spelling]) =>
  phrase(spelling, { routes: [route] }),
);
const ANY_ROUTE = `(?:${Object.values(spellings).join('|')})`;

function joinRoutes(sig: Statement[]): Route[] {
  return routeSchema.options.filter((route) => sig.some(({ routes }) => routes?.includes(route)));
}

export const routePhrases: Phrase[] = [
  phrase(/(?:iv ?)?pca|pcea|patient.controlled/, { doubt: 'patient-controlled' }),
  phrase(`${SIDE} ${ORGAN}`, oneSide),
  phrase(`${ORGAN} \\(?${SIDE}`, (organ, side) => oneSide(side, organ)),
  phrase(`(${ANY_ROUTE}(?:(?: ?/ ?| or (?:per |via |by )?)${ANY_ROUTE}){1,4})`, (choices = '') => ({
    routes: joinRoutes(readPhrases(choices, named).sig),
  })),
  ...named,
];

const fieldPhrases = [
  ...routePhrases,
  phrase(/([oa])([dsu])/, (organ, side = '') => oneSide(sides.get(side), organ === 'o' ? 'eye' : 'ear')),
  ...shortSpellings.map(([route, spelling]) => phrase(spelling, { routes: [route] })),
  phrase(/route|use|qualifier value|per|via|by|or/),
];

/** Reads a field that holds only a route, or a choice of routes: "PO/NG". */
export function readRoute(text: string): Reading {
  const spelling = normalise(text);
  const { sig, unread } = readPhrases(spelling, fieldPhrases);
  const routes = joinRoutes(sig);
  // "Oral inhalation" is one route, and not a choice of two.
  if (routes.length > 1 && !/[/,]| or /.test(spelling)) {
    const isInhaled = routes.join() === 'oral,inhaled';
    return isInhaled ? { sig: [{ routes: ['inhaled'] }], unread } : { sig: [], unread: [spelling] };
  }
  const others = sig.map(({ site, doubt }) => ({ site, doubt }));
  return { sig: routes.length > 0 ? [{ routes }, ...others] : others, unread };
}
