import type { Id } from '@bedside/clinical/fields';
import type { LabOrder, LabOrderState } from '@bedside/clinical/specimens';

export interface StoredLabOrder extends LabOrder {
  patientId: Id;
  /** Counts from 0, and tells apart the tubes of a request that has several. */
  tube: number;
  /** The charge nurse who cancelled it by hand. */
  cancelledBy: Id | null;
}

declare module '../../db/tables.ts' {
  interface Tables {
    /** The columns beyond the order itself follow from its records. Only `writeLabOrders` sets them. */
    labOrders: StoredLabOrder &
      Pick<LabOrderState, 'labelBarcode' | 'status' | 'collectedAt'> & { collectedBy: Id | null };
  }
}
