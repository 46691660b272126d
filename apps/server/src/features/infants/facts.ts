import type { Id } from '@bedside/clinical/fields';
import { judgeBand } from '@bedside/clinical/identification';
import {
  codeInUse,
  isBaby,
  judgeMilkCorrection,
  judgeMilkFact,
  type MilkKind,
  milkMotherId,
  milkStock,
} from '@bedside/clinical/infants';
import { ownCode } from '@bedside/clinical/labels';
import type { Patient } from '@bedside/clinical/patients';
import {
  type ChartRecord,
  combineJudgements,
  type Fact,
  flagged,
  type Judgement,
  refused,
} from '@bedside/clinical/records';
import type { Context } from '../../context.ts';
import type { FactRules } from '../../feature.ts';
import { hintChart } from '../../feed/audiences.ts';
import { findPatient, lockPatient } from '../patients/queries.ts';
import { withdrawalOnly } from '../records/withdrawal-only.ts';
import { saveContainers } from './containers.ts';
import { familiesOf, milkRecordsOf } from './queries.ts';

const wrongMother = refused('wrong-mother', 'This mother and this baby are not linked.');

/** An offline phone cannot know that a baby's link was changed. */
async function judgeMother({ db }: Context, infant: Patient, motherId: Id): Promise<Judgement> {
  if (milkMotherId(infant) === motherId) return {};
  const former = await db
    .selectFrom('motherLinks')
    .select('linkedAt')
    .where((link) => link.and({ infantId: infant.id, motherId }))
    .executeTakeFirst();
  return former
    ? flagged('former-mother', 'This was checked against a mother who is no longer linked to the baby.')
    : wrongMother;
}

/** Twins' nurses share the milk, so they take turns as if it were one more patient. */
async function lockMilk(ctx: Context, { body }: Fact<MilkKind>): Promise<ChartRecord[]> {
  if (!('motherId' in body)) return [];
  await lockPatient(ctx, `milk/${body.motherId}`);
  return milkRecordsOf(ctx, [body.motherId]);
}

async function judgeMilk(ctx: Context, fact: Fact<MilkKind>, patient: Patient): Promise<Judgement> {
  const mother = 'motherId' in fact.body ? await judgeMother(ctx, patient, fact.body.motherId) : {};
  return mother.refusals ? mother : combineJudgements(mother, judgeMilkFact(fact, await lockMilk(ctx, fact)));
}

async function judgeNewContainer(
  ctx: Context,
  fact: Fact<'milk-label' | 'milk-transfer'>,
  patient: Patient,
): Promise<Judgement> {
  const judgement = await judgeMilk(ctx, fact, patient);
  const taken = await ctx.db
    .selectFrom('milkContainers')
    .select('id')
    .where('barcode', '=', ownCode('milk', fact.body.containerId))
    .executeTakeFirst();
  return taken ? codeInUse : judgement;
}

async function judgeCorrection(
  ctx: Context,
  fact: Fact<'milk-label' | 'feeding'>,
  _patient: Patient,
  previous: ChartRecord,
): Promise<Judgement> {
  return judgeMilkCorrection(fact, previous, await lockMilk(ctx, fact));
}

async function updateStock(ctx: Context, record: ChartRecord<MilkKind>): Promise<void> {
  if (!('motherId' in record.body)) return;
  const { motherId } = record.body;
  await saveContainers(ctx, motherId, milkStock(motherId, await lockMilk(ctx, record)));
  for (const relative of await familiesOf(ctx, [motherId])) hintChart(ctx, relative);
}

export const infantRules: FactRules = {
  pairing: {
    needs: 'band',
    judge: async (ctx, { body, documentedAt }, patient) => {
      const relative = await findPatient(ctx, ctx.caller.facility.id, body.relativeId);
      if (!relative || relative.id === patient.id) return wrongMother;
      const [infant, mother] = patient.gaveBirthOn === null ? [patient, relative] : [relative, patient];
      const linked = await judgeMother(ctx, infant, mother.id);
      return linked.refusals
        ? linked
        : combineJudgements(linked, judgeBand(body.relativeBand, relative, documentedAt));
    },
  },
  'milk-label': { needs: 'band', judge: judgeNewContainer, judgeCorrection, stored: updateStock },
  'milk-event': { needs: 'patient', judge: judgeMilk, judgeCorrection: withdrawalOnly, stored: updateStock },
  'milk-transfer': {
    needs: 'patient',
    judge: judgeNewContainer,
    judgeCorrection: withdrawalOnly,
    stored: updateStock,
  },
  feeding: {
    needs: 'band',
    judge: (ctx, fact, patient) =>
      isBaby(patient)
        ? judgeMilk(ctx, fact, patient)
        : refused('not-a-baby', "A feeding belongs in the baby's chart."),
    judgeCorrection,
    stored: updateStock,
    goesToHospital: () => true,
  },
};
