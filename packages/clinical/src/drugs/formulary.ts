import { findProduct, normalisedCodes } from '../barcodes/index.ts';
import { memoizeByReference } from '../memoize/index.ts';
import { ingredientKey } from './compare.ts';
import { hasKnownStrength } from './entry.ts';
import { type Drug, drugSchema, type Product } from './product.ts';
import type { DrugTerm } from './terms.ts';

export interface Formulary {
  products: Product[];
  terms: DrugTerm[];
}

interface Ordered {
  drug: Drug;
  ndcBarcode: string | null;
}

function keysOf(drug: Drug, barcodes: string[]): string[] {
  return [
    ...barcodes.map((code) => `barcode ${code}`),
    ...drug.rxNormCodes.map((code) => `rxnorm ${code}`),
    ...(drug.ingredients.length > 0 ? [`ingredients ${ingredientKey(drug)}`] : []),
  ];
}

const getProductIndex = memoizeByReference((products: readonly Product[]): Map<string, Product[]> => {
  const index = new Map<string, Product[]>();
  for (const product of products) {
    for (const key of keysOf(product, product.barcodes)) {
      if (!index.has(key)) index.set(key, []);
      index.get(key)?.push(product);
    }
  }
  return index;
});

/** The products that share an NDC, an RxNorm code or all their ingredients with one of the orders. */
export function productsFor(orders: readonly Ordered[], products: readonly Product[]): Product[] {
  const index = getProductIndex(products);
  const keys = orders.flatMap(({ drug, ndcBarcode }) => keysOf(drug, normalisedCodes(ndcBarcode ?? '')));
  return [...new Set(keys.flatMap((key) => index.get(key) ?? []))];
}

/** What an order means that gives only codes. An RxNorm code may stand for several strengths, and then means none. */
export function drugOfCodes(
  { drug, ndcBarcode }: Ordered,
  products: readonly Product[],
): { name: string; drug: Drug } | null {
  const byRxNorm = drug.rxNormCodes.flatMap((code) => getProductIndex(products).get(`rxnorm ${code}`) ?? []);
  const candidates = byRxNorm.filter(({ rxNormCodes }) =>
    drug.rxNormCodes.every((code) => rxNormCodes.includes(code)),
  );
  const kinds = new Set(
    candidates.map(({ ingredients, form, release }) => JSON.stringify([ingredients, form, release])),
  );
  const own = findProduct(ndcBarcode ?? '', products);
  const product = own ?? (kinds.size === 1 ? candidates.find(hasKnownStrength) : undefined);
  if (!product) return null;
  return { name: product.name, drug: { ...drugSchema.parse(product), packSize: own?.packSize ?? null } };
}
