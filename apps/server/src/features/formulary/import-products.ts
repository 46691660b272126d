import { isDeepStrictEqual } from 'node:util';
import { readPackCode } from '@bedside/clinical/barcodes';
import { type DrugTerm, gapIn, type ProductEntry, unreadInEntry } from '@bedside/clinical/drugs';
import type { RowRemark } from '@bedside/contract/imports';
import type { Importer } from '../../imports/import-route.ts';
import type { TableRow } from '../../imports/read-table.ts';
import { lacksZeros, productColumns } from './product-columns.ts';
import type { ProductRow } from './queries.ts';
import { changeFormulary, lockFormulary, newProduct, type ProductChange, wordingOf } from './store.ts';
import { codesScannedByCaller, OWN_SCAN } from './unknown-barcodes.ts';

type Row = TableRow<typeof productColumns>;

/** A product of the file, at the first of its rows. */
interface Listed extends ProductChange {
  row: number;
}

const union = (a: string[], b: string[]): string[] => [...new Set([...a, ...b])];

function entryOf({
  ndcs,
  gtins,
  otherCodes,
  strength,
  strengthUnit,
  release,
  ...rest
}: Row['values']): ProductEntry {
  const barcodes = [...ndcs.map((ndc) => ndc.padStart(10, '0')), ...gtins, ...otherCodes];
  return { ...rest, barcodes, release: release ?? '', strength: `${strength} ${strengthUnit}`.trim() };
}

/** What `later` leaves out stays as `earlier` has it. */
function merged<Base extends ProductChange>(earlier: Base, later: ProductChange): Base {
  const rxNormCodes = union(earlier.entry.rxNormCodes, later.entry.rxNormCodes).slice(0, 200);
  const barcodes = union(earlier.entry.barcodes, later.entry.barcodes);
  const highAlert = later.entry.highAlert ?? earlier.entry.highAlert;
  return {
    ...earlier,
    entry: { ...later.entry, barcodes, rxNormCodes, highAlert },
    drug: { ...later.drug, rxNormCodes },
  };
}

/** Rows in the same words are one product with several barcodes. */
function listProducts(
  rows: Row[],
  terms: DrugTerm[],
  ownScans: Set<string>,
): { listed: Listed[]; errors: RowRemark[] } {
  const byWording = new Map<string, Listed>();
  const claims = new Map<string, { row: number; wording: string }>();
  const errors: RowRemark[] = [];
  for (const { row, values } of rows) {
    const product = newProduct(entryOf(values), 'file', terms);
    const { barcodes, highAlert } = product.entry;
    const wording = wordingOf(product.entry);
    const earlier = byWording.get(wording);
    const refuse = (message: string): void => void errors.push({ row, message });
    if (barcodes.length + product.drug.ingredients.length === 0)
      refuse('It names no known drug, and has no barcode.');
    if (highAlert !== null && earlier?.entry.highAlert === !highAlert)
      refuse(`Its high-alert flag differs from row ${earlier.row}.`);
    for (const code of barcodes) {
      const claim = claims.get(code) ?? { row, wording };
      claims.set(code, claim);
      if (claim.wording !== wording) refuse(`Row ${claim.row} gives the barcode ${code} to another product.`);
      if (ownScans.has(code)) refuse(OWN_SCAN);
    }
    byWording.set(wording, earlier ? merged(earlier, product) : { ...product, row });
  }
  return { listed: [...byWording.values()], errors };
}

function codeWarnings({ row, values: { ndcs, otherCodes } }: Row): RowRemark[] {
  const ownCodes = otherCodes.filter((code) => /^[\d-]+$/.test(code) && readPackCode(code).kind === 'other');
  return [
    ...ndcs
      .filter(lacksZeros)
      .map((ndc) => `NDC ${ndc} has lost its leading zeros, and is read as ${ndc.padStart(10, '0')}.`),
    ...ownCodes.map((code) => `${code} is no NDC or GTIN, and is kept as the pharmacy's own code.`),
  ].map((message) => ({ row, message }));
}

function readingWarnings({ row, entry, drug }: Listed, terms: DrugTerm[]): RowRemark[] {
  const gap = gapIn(drug);
  if (!gap) return [];
  const words = unreadInEntry(entry, terms).join('", "') || entry.name;
  const cause = gap === 'ingredients' ? `"${words}" is not recognised` : `Its ${gap} is missing or unclear`;
  return [{ row, message: `${cause}, so it passes only for an order with its own barcode.` }];
}

/** A listed product replaces the one in the same words, or else one whose barcodes it takes over entirely. */
function pairWithStored(listed: Listed[], stored: ProductRow[]): [Listed, ProductRow | undefined][] {
  const byWording = new Map(stored.map((product) => [wordingOf(product.entry), product]));
  const byFirstCode = new Map(stored.map((product) => [product.entry.barcodes[0], product]));
  const worded = new Set(listed.map(({ entry }) => byWording.get(wordingOf(entry))));
  return listed.map((product) => {
    const barcodes = new Set(product.entry.barcodes);
    const takenOver = product.entry.barcodes
      .flatMap((code) => byFirstCode.get(code) ?? [])
      .find((old) => !worded.has(old) && old.entry.barcodes.every((code) => barcodes.has(code)));
    return [product, byWording.get(wordingOf(product.entry)) ?? takenOver];
  });
}

export const productImporter: Importer<typeof productColumns> = {
  action: 'import-products',
  columns: productColumns,
  plan: async (ctx, rows) => {
    const { rows: all, terms } = await lockFormulary(ctx, ctx.caller.facility.id);
    const stored = all.filter(({ isRetired }) => !isRetired);
    const { listed, errors } = listProducts(rows, terms, await codesScannedByCaller(ctx));
    const warnings = [...rows.flatMap(codeWarnings), ...listed.flatMap((one) => readingWarnings(one, terms))];

    const before = new Map(stored.map((product) => [product.id, product]));
    const after = new Map<string, ProductChange>(before);
    const owners = new Map<string, { id: string; row: number }>();
    for (const [{ row, ...product }, old] of pairWithStored(listed, stored)) {
      const id = old?.id ?? product.id;
      // Under other words it may be another drug, which must not inherit a lifted high-alert flag.
      const isSame = old && wordingOf(old.entry) === wordingOf(product.entry);
      after.set(id, { ...(isSame ? merged(old, product) : product), id, source: 'file' });
      for (const code of product.entry.barcodes) owners.set(code, { id, row });
    }

    const products = [...after.values()].flatMap((product) => {
      const barcodes = product.entry.barcodes.filter((code) => {
        const owner = owners.get(code);
        if (!owner || owner.id === product.id) return true;
        warnings.push({
          row: owner.row,
          message: `The barcode ${code} moves here from ${product.entry.name}.`,
        });
        return false;
      });
      const entry = { ...product.entry, barcodes };
      return isDeepStrictEqual(entry, before.get(product.id)?.entry) ? [] : [{ ...product, entry }];
    });
    const added = after.size - before.size;
    const updated = products.length - added;
    const unchanged = Math.max(0, listed.length - products.length);
    const apply = (): Promise<void> => changeFormulary(ctx, ctx.caller.facility.id, { products });
    return { added, updated, unchanged, errors, warnings, apply };
  },
};
