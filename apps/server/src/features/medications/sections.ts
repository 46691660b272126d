import type { MedChart } from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import type { CallerContext } from '../../context.ts';
import { ordersOf } from '../orders/queries.ts';

type Sections = Omit<MedChart, 'readAt' | 'patient' | 'records'>;

export async function loadSections(
  ctx: CallerContext,
  patients: Patient[],
): Promise<(patient: Patient) => Sections> {
  const orders = Map.groupBy(await ordersOf(ctx, patients), ({ patientId }) => patientId);
  return ({ id }) => ({ orders: orders.get(id) ?? [], products: [], doseClaims: [], dosesElsewhere: [] });
}
