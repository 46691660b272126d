import { randomUUID } from 'node:crypto';
import { normalisedCodes } from '@bedside/clinical/barcodes';
import {
  type DrugTerm,
  hasKnownStrength,
  type ProductEntry,
  productEntrySchema,
  readProductEntry,
} from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import { FORMULARY } from '@bedside/contract/formulary';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { recordFormularyChange } from './history.ts';
import { loadFormulary, type ProductRow, type StoredFormulary } from './queries.ts';

export type ProductChange = Omit<ProductRow, 'version'>;

const ROWS_PER_STATEMENT = 1000;

/** Changes take turns, which is what keeps each barcode to one product. */
export async function lockFormulary({ db }: Context, facilityId: Id): Promise<StoredFormulary> {
  await db
    .insertInto('formularies')
    .values({ facilityId })
    .onConflict((conflict) => conflict.column('facilityId').doUpdateSet({ facilityId }))
    .execute();
  return loadFormulary(db, facilityId);
}

export function newProduct(
  entry: ProductEntry,
  source: ProductRow['source'],
  terms: DrugTerm[],
): ProductChange {
  const barcodes = [...new Set(entry.barcodes.flatMap(normalisedCodes))];
  return {
    id: randomUUID(),
    source,
    isRetired: false,
    entry: { ...entry, barcodes },
    drug: readProductEntry(entry, terms),
  };
}

/** The same for two entries that describe a product in the same words. */
export function wordingOf({ name, ingredients, strength, form, release, packSize }: ProductEntry): string {
  return [name, ingredients, strength, form, release, packSize].join('|').toLowerCase().replace(/\s/g, '');
}

/** Call it with the formulary locked. */
export async function changeFormulary(
  ctx: Context,
  facilityId: Id,
  { products, terms }: { products: ProductChange[]; terms?: DrugTerm[] },
): Promise<void> {
  if (products.length === 0 && !terms) return;
  await recordFormularyChange(ctx, facilityId, {
    productIds: products.map(({ id }) => id),
    changesTerms: terms !== undefined,
  });
  const { version } = await ctx.db
    .updateTable('formularies')
    .set((row) => ({
      version: row('version', '+', 1),
      stamp: randomUUID(),
      terms: terms && JSON.stringify(terms),
    }))
    .where('facilityId', '=', facilityId)
    .returning('version')
    .executeTakeFirstOrThrow();
  for (let from = 0; from < products.length; from += ROWS_PER_STATEMENT) {
    const rows = products.slice(from, from + ROWS_PER_STATEMENT).map(({ entry, drug, ...row }) => ({
      ...row,
      facilityId,
      version,
      entry: JSON.stringify(entry),
      drug: JSON.stringify(drug),
    }));
    await ctx.db
      .insertInto('products')
      .values(rows)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({
          version,
          source: row.ref('excluded.source'),
          isRetired: row.ref('excluded.isRetired'),
          entry: row.ref('excluded.entry'),
          drug: row.ref('excluded.drug'),
        })),
      )
      .execute();
  }
  const known = products.flatMap(({ entry, isRetired }) => (isRetired ? [] : entry.barcodes));
  await ctx.db
    .deleteFrom('unknownScans')
    .where('facilityId', '=', facilityId)
    .where('code', '=', sql<string>`any(${known}::text[])`)
    .execute();
  ctx.hint(`facility:${facilityId}`, FORMULARY);
}

function missingFrom({ rows, terms }: StoredFormulary, entries: ProductEntry[]): ProductChange[] {
  const changes = new Map<Id, ProductChange>();
  for (const entry of entries) {
    const product = newProduct(entry, 'hospital', terms);
    const { barcodes } = product.entry;
    const isSame = ({ entry: other }: ProductChange): boolean =>
      barcodes.length > 0
        ? other.barcodes.some((code) => barcodes.includes(code))
        : other.name === entry.name && wordingOf(other) === wordingOf(entry);
    const known = changes.values().find(isSame) ?? rows.find(isSame);
    const hasStrength = hasKnownStrength(product.drug);
    if (!known && (hasStrength || barcodes.length > 0)) changes.set(product.id, product);
    if (known?.source === 'hospital' && hasStrength && !hasKnownStrength(known.drug)) {
      changes.set(known.id, { ...product, id: known.id });
    }
  }
  return [...changes.values()];
}

/**
 * Adds the hospital's products that the formulary lacks, in the caller's transaction. It never
 * changes what the pharmacy or a charge nurse entered, and with nothing new it writes nothing.
 */
export async function saveProducts(ctx: Context, facilityId: Id, entries: ProductEntry[]): Promise<void> {
  const valid = entries.flatMap((entry) => productEntrySchema.safeParse(entry).data ?? []);
  if (valid.length === 0 || missingFrom(await loadFormulary(ctx.db, facilityId), valid).length === 0) return;
  await changeFormulary(ctx, facilityId, {
    products: missingFrom(await lockFormulary(ctx, facilityId), valid),
  });
}
