import { checkDigit } from './gs1.ts';

const TEN_DIGITS = /^(?:\d{10}|\d{4}-\d{4}-\d{2}|\d{5}-\d{3}-\d{2}|\d{5}-\d{4}-\d)$/;
const ELEVEN_DIGITS = /^(?:\d{11}|\d{5}-\d{4}-\d{2})$/;

/**
 * The ten digits that a pack carries for a written NDC. Billing systems pad one of its three parts
 * with a zero, and where both later parts start with one, either may be the padding.
 */
export function tenDigitNdcs(written: string): string[] {
  const text = written.replace(/^NDC[:\s]*/i, '');
  const digits = text.replaceAll('-', '');
  if (TEN_DIGITS.test(text)) return [digits];
  if (!ELEVEN_DIGITS.test(text)) return [];
  // No five-digit labeler code starts with a zero.
  const places = digits.startsWith('0') ? [0] : [5, 9].filter((place) => digits[place] === '0');
  return [...new Set(places.map((place) => digits.slice(0, place) + digits.slice(place + 1)))];
}

export function gtinOfNdc(ndc: string): string {
  return `003${ndc}${checkDigit(`3${ndc}`)}`;
}

/** The first digit is the packaging level, and "03" marks a United States drug. */
export function ndcOfGtin(gtin: string): string | null {
  return /^\d03(\d{10})\d$/.exec(gtin)?.[1] ?? null;
}
