import { isDeepStrictEqual } from 'node:util';
import {
  type DrugTerm,
  keyOf,
  knownNames,
  readAllergen,
  readProductEntry,
  unreadInName,
} from '@bedside/clinical/drugs';
import type { UnreadName } from '@bedside/contract/formulary';
import { sql } from 'kysely';
import { visibleScope } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { ordersOf } from '../orders/queries.ts';
import { listAdmitted } from '../patients/queries.ts';
import { loadFormulary, type StoredFormulary } from './queries.ts';
import { changeFormulary, lockFormulary } from './store.ts';

const MOST_TERMS = 2000;

async function replaceTerms(ctx: CallerContext, { rows }: StoredFormulary, terms: DrugTerm[]): Promise<void> {
  const products = rows.flatMap((row) => {
    const drug = readProductEntry(row.entry, terms);
    return isDeepStrictEqual(drug, row.drug) ? [] : [{ ...row, drug }];
  });
  await changeFormulary(ctx, ctx.caller.facility.id, { products, terms });
}

export async function addTerm(ctx: CallerContext, term: DrugTerm): Promise<void> {
  const formulary = await lockFormulary(ctx, ctx.caller.facility.id);
  const { terms } = formulary;
  if (terms.length >= MOST_TERMS)
    throw new Problem('too-large', `A facility can add at most ${MOST_TERMS} names.`);
  if (unreadInName(term.name, terms).length === 0)
    throw new Problem('conflict', `"${term.name}" has a meaning already.`);
  const { ingredients, classes } = knownNames(terms);
  const stranger =
    term.kind === 'ingredient'
      ? term.classes.find((name) => !classes.includes(name))
      : term.means.find((name) => !classes.includes(name) && !ingredients.includes(name));
  if (stranger) throw new Problem('invalid', `"${stranger}" is not a known ingredient or class.`);
  await replaceTerms(ctx, formulary, [...terms, term]);
  await audit(ctx, { action: 'add-drug-name', detail: { term } });
}

export async function removeTerm(ctx: CallerContext, name: string): Promise<void> {
  const formulary = await lockFormulary(ctx, ctx.caller.facility.id);
  const term = formulary.terms.find((one) => keyOf(one.name) === keyOf(name));
  if (!term) throw new Problem('not-found', `"${name}" is not one of the facility's own names.`);
  const user = formulary.terms.find(
    (one) => one.kind === 'spelling' && one.means.includes(term.name.toLowerCase()),
  );
  if (user)
    throw new Problem('conflict', `"${user.name}" stands for this ingredient. Remove that name first.`);
  await replaceTerms(
    ctx,
    formulary,
    formulary.terms.filter((one) => one !== term),
  );
  await audit(ctx, { action: 'remove-drug-name', detail: { term } });
}

/** The words, in the allergies and orders of the caller's patients, that the drug table cannot read. */
export async function listUnreadNames(ctx: CallerContext): Promise<UnreadName[]> {
  const patients = await listAdmitted(ctx, await visibleScope(ctx));
  const [{ terms }, orders, addedAtBedside] = await Promise.all([
    loadFormulary(ctx.db, ctx.caller.facility.id),
    ordersOf(ctx, patients),
    ctx.db
      .selectFrom('records')
      .select([
        sql<string>`body ->> 'substance'`.as('substance'),
        sql<string>`body ->> 'category'`.as('category'),
      ])
      .where('patientId', '=', anyOf(patients.map(({ id }) => id)))
      .where('kind', '=', 'allergy')
      .execute(),
  ]);
  const inAllergies = [...patients.flatMap(({ allergies }) => allergies), ...addedAtBedside]
    .filter(({ category }) => category === 'medication' || category === 'unknown')
    .flatMap(({ substance: text }) =>
      readAllergen(text, terms).unread.map((spelling): UnreadName => ({ kind: 'allergy', spelling, text })),
    );
  const inOrders = orders
    .filter(({ status, drug }) => status !== 'discontinued' && !drug.isFullyResolved)
    .flatMap(({ drugName: text }) =>
      unreadInName(text, terms).map((spelling): UnreadName => ({ kind: 'order', spelling, text })),
    );
  const bySpelling = Map.groupBy([...inAllergies, ...inOrders], ({ spelling }) => spelling);
  return [...bySpelling.values()].flatMap((names) => names.slice(0, 1));
}
