import { judgeBand } from '@bedside/clinical/identification';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import {
  combineJudgements,
  type Fact,
  judgeCorrection,
  type Judgement,
  refused,
} from '@bedside/clinical/records';
import { addMinutes, latest } from '@bedside/clinical/time';
import { mayChartOn } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import type { PairedRule } from '../../feature.ts';
import { versionsOf } from './queries.ts';

/** A fact with its kind's rule and its patient, if it names one whom this facility has. */
export interface Submission {
  fact: Fact;
  rule: PairedRule;
  patient: Patient | null;
  digest: string;
}

async function judgeSender(ctx: CallerContext, { fact, rule, patient }: Submission): Promise<Judgement> {
  const { standing, role, signInEndsAt } = ctx.caller;
  if (standing === 'deactivated') return refused(standing, "The author's account has been deactivated.");
  if (standing === 'lost-phone')
    return refused(standing, 'It came from a phone that was signed out as lost.');
  // An upload grant outlives its sign-in only to deliver what was charted during it.
  if (fact.documentedAt > addMinutes(signInEndsAt, policy.records.clockSkewMinutes)) {
    return refused('sign-in-ended', 'It is dated in the future, or after the sign-in had ended.');
  }
  const isPermitted = patient
    ? await mayChartOn(ctx, patient, fact.occurredAt)
    : fact.patientId === null && (role !== 'admin' || rule.evenFromAdministrators);
  return isPermitted ? {} : refused('not-permitted', 'Not permitted');
}

function judgeEnvelope(ctx: CallerContext, { fact, rule, patient }: Submission): Judgement {
  if (latest(fact.occurredAt, fact.documentedAt) > addMinutes(ctx.now, policy.records.clockSkewMinutes)) {
    return refused('future', 'Care cannot be charted for a time in the future.');
  }
  if (!patient) return rule.needs === 'nothing' ? {} : refused('no-patient', 'The record names no patient.');
  if (fact.band) return judgeBand(fact.band, patient, fact.documentedAt);
  // A correction stands on the scan of the record that it corrects.
  return rule.needs === 'band' && !fact.correction ? refused('no-band', 'No wristband was scanned.') : {};
}

async function judgeContent(ctx: CallerContext, { fact, rule, patient }: Submission): Promise<Judgement> {
  if (!fact.correction) return (await rule.judge?.(ctx, fact, patient)) ?? {};
  const versions = await versionsOf(ctx, fact.correction.of);
  const previous = versions.find(({ id }) => id === fact.correction?.of);
  if (previous?.kind !== fact.kind || previous.patientId !== fact.patientId) {
    return refused('unknown-record', 'The record that this corrects is not in the chart.');
  }
  if (!rule.judgeCorrection) return refused('not-correctable', 'This kind of record cannot be corrected.');
  // A phone's own date could be made up to reopen an old record. When its user signed in could not.
  const at = latest(fact.documentedAt, ctx.caller.signedInAt);
  return combineJudgements(
    judgeCorrection(previous, versions, { userId: ctx.caller.userId, at }),
    await rule.judgeCorrection(ctx, fact, patient, previous),
  );
}

/** Stops at the first step that refuses, so a stranger learns nothing from the later ones. */
export async function judge(ctx: CallerContext, submission: Submission): Promise<Required<Judgement>> {
  let judgement = combineJudgements();
  for (const step of [judgeSender, judgeEnvelope, judgeContent]) {
    judgement = combineJudgements(judgement, await step(ctx, submission));
    if (judgement.refusals.length > 0) break;
  }
  return judgement;
}
