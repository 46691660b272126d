import type { Patient } from '@bedside/clinical/patients';
import type { Fact } from '@bedside/clinical/records';
import type { Context } from '../../context.ts';
import { getFactRule } from './accept.ts';

/** Queues the open stay's records for the hospital. Those stored while `patient` had no `externalId` were not. */
export async function backfillDeliveries({ db, now, services }: Context, patient: Patient): Promise<void> {
  if (patient.dischargedAt !== null) return;
  const records = await db
    .selectFrom('records')
    .selectAll()
    .where((record) => record.and({ patientId: patient.id, stayId: patient.stayId }))
    .execute();
  const deliveries = records
    .filter((record) => getFactRule(services, record.kind).goesToHospital?.(record as Fact))
    .map(({ id }) => ({ recordId: id, nextAttemptAt: now }));
  if (deliveries.length === 0) return;
  await db
    .insertInto('deliveries')
    .values(deliveries)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
