import { type Formulary, fullNameOf, type Product } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import type { Selectable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { CallerContext, Context } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

export type ProductRow = Omit<Selectable<Tables['products']>, 'facilityId'>;

export interface StoredFormulary extends Formulary {
  version: number;
  /** Retired products too. */
  rows: ProductRow[];
}

const EMPTY: StoredFormulary = { version: 0, rows: [], products: [], terms: [] };
const cache = new LRUCache<Id, StoredFormulary & { stamp: string }>({ max: 50 });

export function productOf({ id, drug, entry }: ProductRow): Product {
  return { ...drug, id, name: fullNameOf(entry), barcodes: entry.barcodes, highAlert: entry.highAlert };
}

const selectHead = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db.selectFrom('formularies').select(['version', 'stamp']).where('facilityId', '=', facilityId),
);

/** One small query while the formulary is unchanged. The result is shared, so it must not be altered. */
export async function loadFormulary(db: Context['db'], facilityId: Id): Promise<StoredFormulary> {
  const [head] = await selectHead({ db }, { facilityId });
  if (!head) return EMPTY;
  const cached = cache.get(facilityId);
  if (cached?.stamp === head.stamp) return cached;

  const { terms } = await db
    .selectFrom('formularies')
    .select('terms')
    .where('facilityId', '=', facilityId)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('products')
    .select(['id', 'version', 'source', 'isRetired', 'entry', 'drug'])
    .where('facilityId', '=', facilityId)
    .orderBy('id')
    .execute();
  const formulary = { ...head, terms, rows, products: rows.filter((row) => !row.isRetired).map(productOf) };
  cache.set(facilityId, formulary);
  return formulary;
}

/** The formulary as of the start of the request, with no query while it is unchanged. Not for code that edits it. */
export async function loadCallerFormulary({ db, caller }: CallerContext): Promise<StoredFormulary> {
  const cached = cache.get(caller.facility.id);
  return cached?.stamp === caller.formularyStamp ? cached : loadFormulary(db, caller.facility.id);
}
