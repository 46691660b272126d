import type { ServerFeature } from '../../feature.ts';
import { endOrders } from './store.ts';

export const orders: ServerFeature = {
  onStayChange: async (ctx, { change, patient }) => {
    if (change === 'discharged') await endOrders(ctx, patient, () => true);
  },
};
