import { productsFor } from '@bedside/clinical/drugs';
import {
  attest,
  excuseUnseenWitnessRule,
  isRefusedForWitness,
  type Situation,
  type Witness,
  witnessProblem,
} from '@bedside/clinical/medications';
import { flagged, type Judgement, refused } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { CallerContext } from '../../context.ts';
import { loadFormularyAsOf } from '../formulary/history.ts';

export async function judgeWitness(
  { db, caller }: CallerContext,
  witness: Witness | null,
  subject: string,
): Promise<Judgement> {
  if (!witness) return {};
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'active', 'badgeBarcode'])
    .where('id', '=', witness.userId)
    .where('facilityId', '=', caller.facility.id)
    .executeTakeFirst();
  const problem = witnessProblem(user, caller.userId);
  if (!user || problem === 'own-badge')
    return refused('no-witness', 'The witness must be another nurse of this facility.');

  // A role, an account or a badge may have changed since the phone last read the staff.
  if (problem) return flagged('witness-unverified', 'The witness is not an active nurse.');
  const isProven =
    user.badgeBarcode !== null && attest(user.id, user.badgeBarcode, subject).witness.proof === witness.proof;
  return isProven ? {} : flagged('witness-unverified', "The witness's badge does not vouch for this dose.");
}

/** Runs `judge`. A missing witness is flagged, not refused, if the formulary at `readAt` did not require one. */
export async function allowForFormularyChange(
  ctx: CallerContext,
  situation: Situation,
  readAt: Instant | null,
  judge: (situation: Situation) => Judgement,
): Promise<Judgement> {
  const judgement = judge(situation);
  if (readAt === null || !isRefusedForWitness(judgement)) return judgement;

  const formulary = await loadFormularyAsOf(ctx, ctx.caller.facility.id, readAt);
  const chart = { ...situation.chart, products: productsFor(situation.chart.orders, formulary.products) };
  return excuseUnseenWitnessRule(judgement, judge({ ...situation, chart, formulary }));
}
