import { distance } from 'fastest-levenshtein';
import { normalisedCodes } from '../barcodes/index.ts';
import type { Formulary } from './formulary.ts';
import type { Product } from './product.ts';
import { readDrug } from './read-drug.ts';
import type { DrugTerm } from './terms.ts';
import { knownNames } from './vocabulary.ts';

/** By barcode, by parts of the name, or by what a brand contains. The result is in alphabetical order. */
export function searchProducts(query: string, { products, terms }: Formulary): Product[] {
  const codes = normalisedCodes(query);
  const words = query
    .toLowerCase()
    .split(/\s+/)
    .map((word) => ({ word, contents: readDrug(word, terms).ingredients }));
  return products
    .map((product) => ({
      product,
      text: [product, ...product.ingredients]
        .map(({ name }) => name)
        .join(' ')
        .toLowerCase(),
    }))
    .filter(
      ({ product, text }) =>
        codes.some((code) => product.barcodes.includes(code)) ||
        words.every(
          ({ word, contents }) =>
            text.includes(word) || (contents.length > 0 && contents.every(({ name }) => text.includes(name))),
        ),
    )
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)))
    .map(({ product }) => product);
}

const MOST_SUGGESTED = 6;

/** The known ingredients and classes that hold a text or are spelled nearly like it, the nearest first. */
export function suggestNames(
  text: string,
  { terms, isClassOnly }: { terms: DrugTerm[]; isClassOnly: boolean },
): string[] {
  const sought = text.trim().toLowerCase();
  if (sought.length < 2) return [];
  const { ingredients, classes } = knownNames(terms);
  return [...classes, ...(isClassOnly ? [] : ingredients)]
    .map((name) => ({ name, edits: distance(name.toLowerCase(), sought) }))
    .filter(({ name, edits }) => edits <= sought.length / 3 || name.toLowerCase().includes(sought))
    .sort((a, b) => a.edits - b.edits)
    .slice(0, MOST_SUGGESTED)
    .map(({ name }) => name);
}
