import { readDrug } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import { contentsOf, type DoseElsewhere, mergeContents } from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import { addHours } from '@bedside/clinical/time';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { hintChart } from '../../feed/audiences.ts';
import { ordersOf } from '../orders/queries.ts';

/** A dose as the hospital's record states it. `drugName` is empty where it names none. */
export interface StatedDose extends Omit<DoseElsewhere, 'orderId' | 'contents'> {
  orderExternalId: string | null;
}

async function readDoses(ctx: Context, patient: Patient, stated: StatedDose[]): Promise<DoseElsewhere[]> {
  const orders = await ordersOf(ctx, [patient]);
  return stated.map(({ orderExternalId, ...dose }) => {
    const order = orders.find(({ externalId }) => externalId !== null && externalId === orderExternalId);
    const drugs = [readDrug(dose.drugName), ...(order ? [order.drug] : [])];
    const contents = mergeContents(...drugs.map((drug) => contentsOf(drug, dose.amount)));
    return {
      ...dose,
      contents,
      orderId: order?.id ?? null,
      drugName: dose.drugName || (order?.drugName ?? ''),
    };
  });
}

/** Replaces the patient's list, so it takes every recent dose that was not charted here. Save orders first. */
export async function saveDosesGivenElsewhere(
  ctx: Context,
  patient: Patient,
  stated: StatedDose[],
): Promise<void> {
  const since = addHours(ctx.now, -policy.records.recentHours);
  const recent = stated
    .filter(({ givenAt }) => givenAt > since)
    .sort((a, b) => a.externalId.localeCompare(b.externalId));
  const doses = JSON.stringify(recent.length > 0 ? await readDoses(ctx, patient, recent) : []);
  const changed = await ctx.db
    .insertInto('dosesElsewhere')
    .values({ patientId: patient.id, doses })
    .onConflict((conflict) =>
      conflict
        .column('patientId')
        .doUpdateSet({ doses })
        .whereRef('dosesElsewhere.doses', '<>', 'excluded.doses'),
    )
    .returning('patientId')
    .executeTakeFirst();
  if (changed) hintChart(ctx, patient);
}

const selectDosesElsewhere = prepareQuery((db, { patientIds }: Placeholders<{ patientIds: Id[] }>) =>
  db.selectFrom('dosesElsewhere').select(['patientId', 'doses']).where('patientId', '=', anyOf(patientIds)),
);

export async function dosesGivenElsewhere(ctx: Context, patientIds: Id[]): Promise<Map<Id, DoseElsewhere[]>> {
  const rows = await selectDosesElsewhere(ctx, { patientIds });
  return new Map(rows.map(({ patientId, doses }) => [patientId, doses]));
}
