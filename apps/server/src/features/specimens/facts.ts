import type { Patient } from '@bedside/clinical/patients';
import { type Fact, type Judgement, refused } from '@bedside/clinical/records';
import { judgeCollection, judgeCollectionCorrection } from '@bedside/clinical/specimens';
import type { Context } from '../../context.ts';
import type { FactRules } from '../../feature.ts';
import { withdrawalOnly } from '../records/withdrawal-only.ts';
import { findLabOrder, recordsOfOrders, writeLabOrders } from './queries.ts';

type OrderFact = Fact<'collection' | 'collection-attempt' | 'redraw'>;

const unknownOrder = refused('unknown-order', 'This patient has no such lab order.');

async function judgeOrder(ctx: Context, { body }: OrderFact, patient: Patient): Promise<Judgement> {
  return (await findLabOrder(ctx, patient.id, body.orderId)) ? {} : unknownOrder;
}

async function updateOrder(ctx: Context, { body }: OrderFact, patient: Patient): Promise<void> {
  const order = await findLabOrder(ctx, patient.id, body.orderId);
  if (order) await writeLabOrders(ctx, patient, [order]);
}

export const specimenRules: FactRules = {
  collection: {
    needs: 'band',
    judge: async (ctx, fact, patient) => {
      const order = await findLabOrder(ctx, patient.id, fact.body.orderId);
      return order
        ? judgeCollection(fact, order, await recordsOfOrders(ctx, patient.id, [order.id]))
        : unknownOrder;
    },
    judgeCorrection: async (ctx, fact, patient, previous) => {
      const order = await findLabOrder(ctx, patient.id, fact.body.orderId);
      return order ? judgeCollectionCorrection(fact, order, previous) : unknownOrder;
    },
    stored: updateOrder,
    goesToHospital: () => true,
  },
  'collection-attempt': { needs: 'patient', judge: judgeOrder, judgeCorrection: withdrawalOnly },
  redraw: {
    needs: 'patient',
    judge: judgeOrder,
    judgeCorrection: withdrawalOnly,
    stored: updateOrder,
    inChart: () => 'for-the-stay',
  },
};
