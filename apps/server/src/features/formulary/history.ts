import type { Formulary } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { Context } from '../../context.ts';
import { loadFormulary } from './queries.ts';

/** Stores what the next version replaces. Call it with the formulary locked, before the change. */
export async function recordFormularyChange(
  { db, now }: Context,
  facilityId: Id,
  { productIds, changesTerms }: { productIds: Id[]; changesTerms: boolean },
): Promise<void> {
  const { version, products, terms } = await loadFormulary(db, facilityId);
  const changedIds = new Set(productIds);
  await db
    .insertInto('formularyChanges')
    .values({
      facilityId,
      version: version + 1,
      changedAt: now,
      productIds: JSON.stringify(productIds),
      previousProducts: JSON.stringify(products.filter(({ id }) => changedIds.has(id))),
      previousTerms: changesTerms ? JSON.stringify(terms) : null,
    })
    .execute();
}

/** The formulary without the changes that were made at or after `instant`. */
export async function loadFormularyAsOf(
  { db }: Pick<Context, 'db'>,
  facilityId: Id,
  instant: Instant,
): Promise<Formulary> {
  let { products, terms } = await loadFormulary(db, facilityId);
  const changes = await db
    .selectFrom('formularyChanges')
    .select(['productIds', 'previousProducts', 'previousTerms'])
    .where('facilityId', '=', facilityId)
    .where('changedAt', '>=', instant)
    .orderBy('version', 'desc')
    .execute();
  for (const { productIds, previousProducts, previousTerms } of changes) {
    const changedIds = new Set(productIds);
    products = [...products.filter(({ id }) => !changedIds.has(id)), ...previousProducts];
    terms = previousTerms ?? terms;
  }
  return { products, terms };
}
