import { isDeepStrictEqual } from 'node:util';
import {
  amendDose,
  amountGiven,
  judgeAmendedDose,
  judgeInfusionChange,
  judgeScannedDose,
  judgeUnscannedDose,
  judgeWithheldDose,
  type MedicationKind,
  witnessSubject,
} from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import {
  type ChartRecord,
  combineJudgements,
  type Fact,
  type Judgement,
  refused,
} from '@bedside/clinical/records';
import { addMinutes } from '@bedside/clinical/time';
import type { CallerContext } from '../../context.ts';
import type { FactRule, FactRules } from '../../feature.ts';
import { withdrawalOnly } from '../records/withdrawal-only.ts';
import { settleClaims } from './claims.ts';
import { findOrderVersions, loadSituation } from './situation.ts';
import { allowForFormularyChange, judgeWitness } from './witness.ts';

const unknownOrder = refused('unknown-order', 'This patient has no such order.');
const notAmendable = refused(
  'not-amendable',
  'That cannot be changed. Mark the record as entered in error, and chart a new one.',
);

async function judgeDose(ctx: CallerContext, fact: Fact<'dose'>, patient: Patient): Promise<Judgement> {
  const { id, body } = fact;
  const { versions, situation } = await loadSituation(ctx, fact, patient);
  if (body.status === 'given' && body.identifiedBy === 'unscanned' && body.orderId === null)
    return judgeUnscannedDose(id, body, undefined, situation);
  if (!versions) return unknownOrder;
  if (body.status !== 'given') return judgeWithheldDose(id, body, versions.seen, situation);
  if (body.identifiedBy === 'unscanned') return judgeUnscannedDose(id, body, versions.seen, situation);
  return combineJudgements(
    await allowForFormularyChange(ctx, situation, body.ordersReadAt, (candidate) =>
      judgeScannedDose(id, body, versions, candidate),
    ),
    await judgeWitness(ctx, body.witness, witnessSubject(id, body.orderId, amountGiven(body))),
  );
}

async function judgeCorrectedDose(
  ctx: CallerContext,
  fact: Fact<'dose'>,
  patient: Patient,
  previous: ChartRecord<'dose'>,
): Promise<Judgement> {
  const [before, { body }] = [previous.body, fact];
  if (before.status !== 'given' || body.status !== 'given') {
    const isAmendment =
      before.status !== 'given' &&
      isDeepStrictEqual(body, { ...before, status: body.status, reason: body.reason });
    if (!isAmendment) return notAmendable;
    return fact.correction?.enteredInError ? {} : { flags: previous.flags };
  }
  if (!isDeepStrictEqual(body, amendDose(before, body))) return notAmendable;
  if (fact.correction?.enteredInError) return {};

  const { versions, situation } = await loadSituation(ctx, fact, patient);
  return judgeAmendedDose(body, { ...previous, body: before }, versions?.seen, situation);
}

const inChart: FactRule<'dose'>['inChart'] = ({ body, documentedAt }) => {
  if (body.status !== 'given') return 'while-recent';
  if (body.course !== 'single') return 'for-the-stay';
  return {
    until: addMinutes(documentedAt, Math.max(policy.records.recentHours * 60, body.countsForMinutes ?? 0)),
  };
};

/** What follows a dose. It can be withdrawn, but not reworded. */
const followUp = {
  needs: 'band',
  judge: async (ctx: CallerContext, fact: Fact<MedicationKind>, patient: Patient) =>
    (await findOrderVersions(ctx, fact, patient)) ? {} : unknownOrder,
  judgeCorrection: withdrawalOnly,
  goesToHospital: () => true,
} as const;

export const medicationRules: FactRules = {
  dose: {
    needs: 'band',
    judge: judgeDose,
    judgeCorrection: judgeCorrectedDose,
    stored: settleClaims,
    inChart,
    goesToHospital: () => true,
    audit: ({ body }) => ({
      detail: { status: body.status, ...(body.status === 'given' && { identifiedBy: body.identifiedBy }) },
    }),
  },
  'infusion-change': {
    ...followUp,
    inChart: () => 'for-the-stay',
    judge: async (ctx: CallerContext, fact: Fact<'infusion-change'>, patient: Patient) => {
      const { id, body } = fact;
      const { versions, situation } = await loadSituation(ctx, fact, patient);
      if (!versions) return unknownOrder;
      // The fact has no read time, but a phone sets no rate from a chart that is older than this.
      const readAt = addMinutes(fact.occurredAt, -policy.medications.freshOrdersMinutes);
      return combineJudgements(
        await allowForFormularyChange(ctx, situation, readAt, (candidate) =>
          judgeInfusionChange(fact, versions, candidate),
        ),
        'rate' in body
          ? await judgeWitness(ctx, body.witness, witnessSubject(id, body.orderId, body.rate))
          : {},
      );
    },
  },
  'patch-removal': { ...followUp, inChart: () => 'for-the-stay' },
  'effect-check': { ...followUp, needs: 'patient' },
};
