import { memoizeByReference } from '../memoize/index.ts';
import { tenDigitNdcs } from './ndc.ts';
import { bareCode, readPackCode } from './pack-code.ts';

/**
 * What a code identifies, whatever its layout: a 10-digit NDC, else a 14-digit GTIN, else a
 * pharmacy's own text. An 11-digit NDC may stand for two, and a damaged code stands for none.
 */
export function normalisedCodes(code: string): string[] {
  const reading = readPackCode(code);
  // Pharmacy systems write zeros where a product has no code.
  if (reading.kind === 'damaged' || /^[0-]*$/.test(bareCode(code))) return [];
  if (reading.kind === 'other') return [bareCode(code)];
  const identity = reading.pack.ndc ?? reading.pack.gtin;
  return identity ? [identity] : tenDigitNdcs(bareCode(code));
}

export function codesMatch(scanned: string, known: string): boolean {
  const codes = normalisedCodes(known);
  return normalisedCodes(scanned).some((code) => codes.includes(code));
}

const getBarcodeSet = memoizeByReference(
  (products: readonly { barcodes: readonly string[] }[]) =>
    new Set(products.flatMap(({ barcodes }) => barcodes)),
);

/** A code that two products claim names neither. */
export function findProduct<Coded extends { barcodes: readonly string[] }>(
  scanned: string,
  products: readonly Coded[],
): Coded | undefined {
  const codes = normalisedCodes(scanned).filter((code) => getBarcodeSet(products).has(code));
  if (codes.length === 0) return undefined;
  const found = products.filter(({ barcodes }) => codes.some((code) => barcodes.includes(code)));
  return found.length === 1 ? found[0] : undefined;
}
