import { readDrug } from '@bedside/clinical/drugs';
import type { Id } from '@bedside/clinical/fields';
import {
  contentsOf,
  type DoseElsewhere,
  getLookBackStart,
  mergeContents,
} from '@bedside/clinical/medications';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import type { Instant } from '@bedside/clinical/time';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { hintChart } from '../../feed/audiences.ts';
import { ordersOf } from '../orders/queries.ts';

/** A dose as the hospital's record states it. `drugName` is empty where it names none. */
export interface StatedDose extends Omit<DoseElsewhere, 'orderId' | 'contents'> {
  orderExternalId: string | null;
}

/** Leaves out the doses that are too old to affect a check. */
function readDoses(stated: StatedDose[], orders: MedOrder[], now: Instant): DoseElsewhere[] {
  return stated.flatMap(({ orderExternalId, ...dose }) => {
    const order = orders.find(({ externalId }) => externalId !== null && externalId === orderExternalId);
    if (dose.givenAt <= getLookBackStart(order ? [order] : [], now)) return [];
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

/** Replaces the patient's list, so `stated` holds every dose that was not charted here. Save orders first. */
export async function saveDosesGivenElsewhere(
  ctx: Context,
  patient: Patient,
  stated: StatedDose[],
): Promise<void> {
  const orders = stated.length > 0 ? await ordersOf(ctx, [patient]) : [];
  const sorted = stated.toSorted((a, b) => a.externalId.localeCompare(b.externalId));
  const doses = JSON.stringify(readDoses(sorted, orders, ctx.now));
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
