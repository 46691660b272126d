import type { Id } from '@bedside/clinical/fields';
import type { MedOrder } from '@bedside/clinical/orders';
import { getOrderReviews, ORDER_REVIEWS } from '@bedside/contract/orders';
import { type Query, useQuery } from '../../sync/use-query';
import { useWorkingSet } from '../../sync/use-working-set';

/** For a charge nurse: the orders that wait on one unit, or on all of theirs. STAT ones come first. */
export function useOrderReviews(unitId?: Id): Query<MedOrder[]> {
  const isCharge = useWorkingSet().me.role === 'charge';
  const { data, error, refresh } = useQuery(isCharge ? ORDER_REVIEWS : null, getOrderReviews, {});
  const orders = data?.orders
    .filter((order) => unitId === undefined || order.unitId === unitId)
    .sort((a, b) => Number(b.isStat) - Number(a.isStat));
  return { data: orders, error, refresh };
}
