import type { ServerFeature } from '../../feature.ts';
import { labOrdersInCharts } from './queries.ts';

export const specimens: ServerFeature = {
  chartSections: async (ctx, patients) => {
    const orders = Map.groupBy(await labOrdersInCharts(ctx, patients), ({ patientId }) => patientId);
    return ({ id }) => ({ labOrders: orders.get(id) ?? [] });
  },
};
