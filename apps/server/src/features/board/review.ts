import { canBeVouchedFor } from '@bedside/clinical/board';
import type { HeldFact, reviewFlaggedRecord, reviewHeldFact } from '@bedside/contract/board';
import type { InputOf } from '@bedside/contract/endpoint';
import { RECORDS_FOR_REVIEW } from '@bedside/contract/records';
import type { Caller, CallerContext } from '../../context.ts';
import { NotPermitted, Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { acceptFact } from '../records/accept.ts';
import { unitIdsOfUser } from '../staff/queries.ts';
import { heldOnOwnUnits, listOnOwnUnits } from './waiting.ts';

function alreadyReviewed(): Problem {
  return new Problem('conflict', 'This has already been reviewed.');
}

export async function markReviewed(
  ctx: CallerContext,
  { recordId, note }: InputOf<typeof reviewFlaggedRecord>,
): Promise<void> {
  const [listed] = await listOnOwnUnits(ctx, [recordId]);
  if (!listed?.unitId || listed.record.flags.length === 0) throw new NotPermitted();
  const { unitId, record } = listed;
  await ctx.db
    .updateTable('flagReviews')
    .set({ reviewedBy: ctx.caller.userId, reviewedAt: ctx.now, note })
    .where((review) => review.and({ recordId, reviewedAt: null }))
    .returning('recordId')
    .executeTakeFirstOrThrow(alreadyReviewed);
  await audit(ctx, {
    action: 'review-flagged-record',
    patientId: record.patientId,
    unitId,
    recordId,
    detail: { reason: note },
  });
  ctx.hint(`unit:${unitId}`, RECORDS_FOR_REVIEW);
}

/** Every rule runs as it would have for the author. Only the doubt about who sent it is lifted. */
async function chartAsAuthor(ctx: CallerContext, { fact, author, refusals }: HeldFact): Promise<void> {
  if (!canBeVouchedFor(refusals))
    throw new Problem('refused', 'This record failed a safety check, so it cannot be accepted.');
  const user = await ctx.db
    .selectFrom('users')
    .select(['id as userId', 'displayName', 'role', unitIdsOfUser])
    .where('id', '=', author.id)
    .executeTakeFirstOrThrow();
  const caller: Caller = { ...ctx.caller, ...user, standing: 'signed-out' };
  const result = await acceptFact({ ...ctx, caller }, fact);
  if ('refusals' in result)
    throw new Problem(
      'refused',
      `It cannot be charted: ${result.refusals.map(({ message }) => message).join(' ')}`,
    );
}

export async function settleHeldFact(
  ctx: CallerContext,
  { factId, digest, outcome, note }: InputOf<typeof reviewHeldFact>,
): Promise<void> {
  const { db, now, caller } = ctx;
  const held = await heldOnOwnUnits(ctx)
    .where('id', '=', factId)
    .where('digest', '=', digest)
    .executeTakeFirst();
  if (!held) throw new NotPermitted();
  await db
    .insertInto('heldFactReviews')
    .values({ factId, digest, outcome, note, reviewedBy: caller.userId, reviewedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('factId')
    .executeTakeFirstOrThrow(alreadyReviewed);
  if (outcome === 'accept') await chartAsAuthor(ctx, held);

  const { unitId, patient, fact, author } = held;
  await audit(ctx, {
    action: `${outcome}-held-record`,
    patientId: patient && fact.patientId,
    unitId,
    recordId: factId,
    detail: { kind: fact.kind, authorId: author.id, reason: note },
  });
  ctx.hint(unitId ? `unit:${unitId}` : `facility:${caller.facility.id}`, RECORDS_FOR_REVIEW);
}
