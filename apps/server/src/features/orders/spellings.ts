import type { Id } from '@bedside/clinical/fields';
import { normalise, type Spelling, spellingSchema } from '@bedside/clinical/orders';
import { ORDER_SPELLINGS } from '@bedside/contract/orders';
import type { CallerContext, Context } from '../../context.ts';
import { audit } from '../audit/audit.ts';

export async function loadSpellings({ db }: Context, facilityId: Id): Promise<Spelling[]> {
  const rows = await db
    .selectFrom('orderSpellings')
    .select(['kind', 'spelling', 'meaning'])
    .where('facilityId', '=', facilityId)
    .orderBy('spelling')
    .execute();
  return rows.map((row) => spellingSchema.parse(row));
}

export async function rememberSpelling(ctx: CallerContext, decided: Spelling): Promise<void> {
  const { facility, userId } = ctx.caller;
  const decision = { meaning: JSON.stringify(decided.meaning), decidedBy: userId, decidedAt: ctx.now };
  await ctx.db
    .insertInto('orderSpellings')
    .values({
      facilityId: facility.id,
      kind: decided.kind,
      spelling: normalise(decided.spelling),
      ...decision,
    })
    .onConflict((conflict) => conflict.columns(['facilityId', 'kind', 'spelling']).doUpdateSet(decision))
    .execute();
  await audit(ctx, { action: 'spelling-remembered', detail: decided });
  ctx.hint(`facility:${facility.id}`, ORDER_SPELLINGS);
}

export async function forgetSpelling(
  ctx: CallerContext,
  { kind, spelling }: Pick<Spelling, 'kind' | 'spelling'>,
): Promise<void> {
  const facilityId = ctx.caller.facility.id;
  await ctx.db
    .deleteFrom('orderSpellings')
    .where((row) => row.and({ facilityId, kind, spelling }))
    .execute();
  await audit(ctx, { action: 'spelling-forgotten', detail: { kind, spelling } });
  ctx.hint(`facility:${facilityId}`, ORDER_SPELLINGS);
}
