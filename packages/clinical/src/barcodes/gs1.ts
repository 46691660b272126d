/** The values of a GS1 code, by application identifier. */
export type Elements = Map<string, string>;

export const SEPARATOR = '\u001d';

/** An identifier's first two digits decide how many digits it has. */
const IDENTIFIER =
  /^(?:0[0-3]|1[0-35-7]|2[0-2]|3[07]|9\d|(?:2[3-5]|4[0-2]|71)\d|(?:3[1-69]|43|7[02]|8[0-2])\d\d)/;

/** The values that need no separator after them, with their number of digits. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/^00/, 18],
  [/^0[1-3]/, 14],
  [/^1[1-9]/, 6],
  [/^20/, 2],
  [/^3[1-6]/, 6],
  [/^41/, 13],
];

const LONGEST = new Map([
  ['10', 20],
  ['21', 20],
  ['22', 20],
  ['235', 28],
  ['30', 8],
  ['37', 8],
]);

function fixedLength(identifier: string): number | undefined {
  return FIXED_LENGTHS.find(([pattern]) => pattern.test(identifier))?.[1];
}

function isWellFormed(identifier: string, value: string): boolean {
  if (IDENTIFIER.exec(identifier)?.[0] !== identifier) return false;
  const length = fixedLength(identifier);
  if (length) return value.length === length && /^\d+$/.test(value);
  return value.length <= (LONGEST.get(identifier) ?? 90) && /^[!"%-?A-Z_a-z]+$/.test(value);
}

/** Null where a value is malformed, or one identifier has two different values. */
function collect(pairs: [string, string][]): Elements | null {
  const elements = new Map(pairs);
  const isSound = pairs.every(([id, value]) => isWellFormed(id, value) && elements.get(id) === value);
  return isSound && pairs.length > 0 ? elements : null;
}

/** As a scanner sends it: 0100312345678906 17201200 10A17, without the spaces. */
export function readElementString(text: string): Elements | null {
  const pairs: [string, string][] = [];
  for (let rest of text.split(SEPARATOR)) {
    while (rest !== '') {
      const identifier = IDENTIFIER.exec(rest)?.[0];
      if (!identifier) return null;
      const end = identifier.length + (fixedLength(identifier) ?? rest.length);
      pairs.push([identifier, rest.slice(identifier.length, end)]);
      rest = rest.slice(end);
    }
  }
  return collect(pairs);
}

/** As it is printed under the barcode: (01)00312345678906(17)201200. */
export function readBracketed(text: string): Elements | null {
  const matches = [...text.matchAll(/\((\d{2,4})\)((?:\\\(|[^(\\])*)/g)];
  if (matches.map(([whole]) => whole).join('') !== text) return null;
  return collect(matches.map(([, id = '', value = '']) => [id, value.replaceAll('\\(', '(').trim()]));
}

/** A GS1 Digital Link: https://example.com/01/00312345678906/10/A17?17=201200. */
export const DIGITAL_LINK = /^https?:\/\/[^?#]+?(\/01\/[^?#]+)(?:\?([^#]*))?/i;

export function readDigitalLink(text: string): Elements | null {
  const [, path = '', query = ''] = DIGITAL_LINK.exec(text) ?? [];
  const matches = [...path.matchAll(/\/([^/]+)\/?([^/]*)/g), ...query.matchAll(/(?:^|&)(\d+)=([^&]*)/g)];
  const decode = (value: string): string =>
    value.replace(/%([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return collect(
    matches.map(([, id = '', value = '']) => [
      id,
      id === '01' && /^(\d{8}|\d{12,13})$/.test(value) ? value.padStart(14, '0') : decode(value),
    ]),
  );
}

export function checkDigit(digits: string): string {
  const sum = Array.from(digits)
    .reverse()
    .reduce((total, digit, place) => total + Number(digit) * (place % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}
