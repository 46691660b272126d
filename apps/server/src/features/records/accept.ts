import { hash } from 'node:crypto';
import type { Id } from '@bedside/clinical/fields';
import type { Cause, Fact, FactKind } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import { stringify as canonicalJson } from 'safe-stable-stringify';
import type { CallerContext, Services } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { PairedRule } from '../../feature.ts';
import { Problem } from '../../problem.ts';
import { findPatient, lockPatient } from '../patients/queries.ts';
import { judge } from './judge.ts';
import { holdFact, storeRecord } from './store.ts';

export function getFactRule({ features }: Services, kind: FactKind): PairedRule {
  const rule = features.find(({ facts }) => facts?.[kind])?.facts?.[kind];
  if (!rule) throw new Error(`No feature has a rule for facts of kind ${kind}`);
  return rule as PairedRule;
}

const selectReceipt = prepareQuery((db, { recordId }: Placeholders<{ recordId: Id }>) =>
  db.selectFrom('records').select(['digest', 'receivedAt']).where('id', '=', recordId),
);

/** The one way into the chart, for every kind of fact. Call it in a transaction, as the fact's author. */
export async function acceptFact(
  ctx: CallerContext,
  fact: Fact,
): Promise<{ receivedAt: Instant } | { refusals: Cause[] }> {
  // The lock also makes a resend wait for the first try, which it may have overtaken. These are prepared
  // queries, so PostgreSQL runs them in this order and both reads start after the lock is held.
  const [, [first], patient = null] = await Promise.all([
    lockPatient(ctx, fact.patientId ?? fact.id),
    selectReceipt(ctx, { recordId: fact.id }),
    fact.patientId === null ? null : findPatient(ctx, ctx.caller.facility.id, fact.patientId),
  ]);

  const digest = hash('sha256', ctx.caller.userId + canonicalJson(fact));
  if (first?.digest === digest) return { receivedAt: first.receivedAt };
  if (first) throw new Problem('conflict', 'Another record is already stored under this id.');

  const submission = { fact, patient, digest, rule: getFactRule(ctx.services, fact.kind) };
  const judgement = await judge(ctx, submission);
  if (judgement.refusals.length > 0) {
    await holdFact(ctx, submission, judgement.refusals);
    return { refusals: judgement.refusals };
  }

  const record = await storeRecord(ctx, submission, judgement);
  await submission.rule.stored?.(ctx, record, patient);
  for (const feature of ctx.services.features) await feature.onRecord?.(ctx, record, patient);
  return { receivedAt: ctx.now };
}
