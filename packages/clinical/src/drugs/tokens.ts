import { shortWords } from './table/words.ts';

/** In "tab.5 mg" the point may end the word or start the number, so it stays with the word and is neither. */
const TOKEN = /\d+(?:[.,]\d+)*(?:e[-+]?\d+)?|\.\d+|\p{L}+(?:\.\d+)?|[%/+&,;:()[\]-]/gu;

export const isNumber = (token: string): boolean => /^\d{1,9}(\.\d{1,10})?$/.test(token);
export const isMark = (token: string): boolean => /^[/+&,;:()[\]-]$/.test(token);

function plainToken(token: string): string {
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(token)) return token.replaceAll(',', '');
  // "5.000" is five thousand in much of the world. Marked like this, it is no number.
  if (/^[1-9]\d{0,2}\.\d\d0$/.test(token)) return `${token}?`;
  if (/^\d*[.,]\d+$/.test(token)) return token.replace(',', '.').replace(/^\./, '0.');
  return shortWords.get(token) ?? token;
}

/** Lower-case words, numbers and marks. */
export function tokenise(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/[®™]/g, ' ')
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replaceAll('\u2044', '/')
    .replace(/\b([a-z])\.([a-z])\b\.?/g, '$1$2 ')
    .replace(/\bno\.(?=\d)/g, 'no ')
    .replace(/(\d ?(?:mg|mcg|ml|meq))(?=[a-z]{3})/g, '$1 ');
  return (plain.match(TOKEN) ?? []).map(plainToken);
}

/** The same for every way of punctuating a name: "Solu-Medrol", "SOLU MEDROL". */
export function keyOf(text: string): string {
  return tokenise(text)
    .filter((token) => !isMark(token))
    .join(' ');
}
