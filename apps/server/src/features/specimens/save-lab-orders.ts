import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Patient } from '@bedside/clinical/patients';
import { earliest, type Instant } from '@bedside/clinical/time';
import type { Context } from '../../context.ts';
import { lockPatient } from '../patients/queries.ts';
import { writeLabOrders } from './queries.ts';
import type { StoredLabOrder } from './tables.ts';

export interface HospitalLabOrder extends Omit<
  StoredLabOrder,
  'id' | 'patientId' | 'dueAt' | 'requestStateSince' | 'cancelledBy' | 'version'
> {
  externalId: string;
  /** Null where the hospital gives no time. The order is then due from when it is first seen. */
  dueAt: Instant | null;
}

/** The order's next version, or nothing if the changes change nothing. */
export function revise(
  order: StoredLabOrder,
  changes: Partial<StoredLabOrder>,
  now: Instant,
): StoredLabOrder[] {
  const changed = { ...order, ...changes };
  if (isDeepStrictEqual(changed, { ...order })) return [];
  const requestStateSince = changed.requestState === order.requestState ? order.requestStateSince : now;
  return [{ ...changed, requestStateSince, version: order.version + 1 }];
}

/**
 * Takes a complete read of one patient's lab orders, in a transaction. An open order that the hospital
 * no longer lists is cancelled. Orders entered by hand are left alone.
 */
export async function saveLabOrders(ctx: Context, patient: Patient, read: HospitalLabOrder[]): Promise<void> {
  const { db, now } = ctx;
  await lockPatient(ctx, patient.id);
  const rows = await db
    .selectFrom('labOrders')
    .selectAll()
    .where('patientId', '=', patient.id)
    .where('externalId', 'is not', null)
    .execute();
  const keyOf = (order: StoredLabOrder | HospitalLabOrder): string => `${order.tube} ${order.externalId}`;
  const stored = new Map(rows.map((order) => [keyOf(order), order]));
  const listed = new Map(read.map((order) => [keyOf(order), order]));

  const changed = [...listed].flatMap(([key, order]) => {
    const known = stored.get(key);
    // What was cancelled here during downtime must not come back while the hospital catches up.
    if (known?.cancelledBy) return [];
    const dueAt = order.dueAt ?? known?.dueAt ?? now;
    if (known) return revise(known, { ...order, dueAt }, now);
    const requestStateSince = earliest(dueAt, now);
    return [
      {
        ...order,
        id: randomUUID(),
        patientId: patient.id,
        dueAt,
        requestStateSince,
        cancelledBy: null,
        version: 1,
      },
    ];
  });
  const vanished = rows
    .filter((order) => !listed.has(keyOf(order)) && order.requestState !== 'completed')
    .flatMap((order) => revise(order, { requestState: 'cancelled' }, now));
  await writeLabOrders(ctx, patient, [...changed, ...vanished]);
}
