import { cancelLabOrder, enterLabOrder } from '@bedside/contract/specimens';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command } from '../../http/route.ts';
import { lockPatient } from '../patients/queries.ts';
import { cancelByHand, enterByHand } from './by-hand.ts';
import { specimenRules } from './facts.ts';
import { labOrdersInCharts, writeLabOrders } from './queries.ts';
import { revise } from './save-lab-orders.ts';

export const specimens: ServerFeature = {
  routes: [
    command(enterLabOrder, allow.chargeNurses, enterByHand),
    command(cancelLabOrder, allow.chargeNurses, cancelByHand),
  ],
  facts: specimenRules,
  chartSections: async (ctx, patients) => {
    const orders = Map.groupBy(await labOrdersInCharts(ctx, patients), ({ patientId }) => patientId);
    return ({ id }) => ({ labOrders: orders.get(id) ?? [] });
  },
  onStayChange: async (ctx, { change, patient }) => {
    if (change !== 'discharged') return;
    await lockPatient(ctx, patient.id);
    const open = (await labOrdersInCharts(ctx, [patient])).filter(({ status }) => status === 'ordered');
    const cancelled = open.flatMap((order) => revise(order, { requestState: 'cancelled' }, ctx.now));
    await writeLabOrders(ctx, patient, cancelled);
  },
};
