import type { WardTimes } from '@bedside/clinical/facility';
import type { Patient } from '@bedside/clinical/patients';
import type { Context } from '../../context.ts';

/** The ward times that each hospital order was first imported with, by its external id. */
export async function loadPinnedWardTimes(
  { db }: Context,
  { stayId }: Patient,
): Promise<Map<string | null, WardTimes | null>> {
  const rows = await db
    .selectFrom('orders')
    .select(['externalId', 'wardTimes'])
    .where('stayId', '=', stayId)
    .execute();
  return new Map(rows.map(({ externalId, wardTimes }) => [externalId, wardTimes]));
}

/** Hospital orders are parsed again at every read. New ward times would repeat or skip a dose of a running order. */
export async function pinWardTimes(
  { db }: Context,
  { stayId }: Patient,
  wardTimes: WardTimes,
): Promise<void> {
  await db
    .updateTable('orders')
    .set({ wardTimes: JSON.stringify(wardTimes) })
    .where('stayId', '=', stayId)
    .where('externalId', 'is not', null)
    .where('wardTimes', 'is', null)
    .execute();
}
