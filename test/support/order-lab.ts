import type { Patient } from '@bedside/clinical/patients';
import type { LabOrder } from '@bedside/clinical/specimens';
import { writeLabOrders } from '@bedside/server/features/specimens/queries';
import { aLabOrder } from './specimens.ts';
import type { Ward } from './ward.ts';

/** Stores a lab order without the hospital link or, given the id of one, changes it. */
export async function orderLab(ward: Ward, patient: Patient, overrides: Partial<LabOrder> = {}) {
  const order = aLabOrder({ ...overrides, requestStateSince: ward.clock.now() });
  await ward.run((ctx) =>
    writeLabOrders(ctx, patient, [{ ...order, patientId: patient.id, tube: 0, cancelledBy: null }]),
  );
  return order;
}
