import { shortWords } from './table/words.ts';

const TOKEN = /[1-9]\d{0,2}(?:,\d{3})+(?![\d,])|\d+(?:[.,]\d+)*|\.\d+|\p{L}+|[%/+&,;:()[\]-]/gu;

export const isNumber = (token: string): boolean => /^\d{1,9}(\.\d{1,10})?$/.test(token);
export const isMark = (token: string): boolean => /^[/+&,;:()[\]-]$/.test(token);

/** Lower-case words, numbers and marks. "1,5" stays as it is, and so is no number. */
export function tokenise(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/([a-z])\.(?=\d)/g, '$1 ?.');
  return (plain.match(TOKEN) ?? []).map((token) => {
    if (/^[1-9]\d{0,2}(,\d{3})+$/.test(token)) return token.replaceAll(',', '');
    return token.startsWith('.') ? `0${token}` : (shortWords.get(token) ?? token);
  });
}

/** The same for every way of punctuating a name: "Solu-Medrol", "SOLU MEDROL". */
export function keyOf(text: string): string {
  return tokenise(text)
    .filter((token) => !isMark(token))
    .join(' ');
}
