import { z } from 'zod';
import { amountSchema } from '../amounts/index.ts';
import { productSchema } from '../drugs/index.ts';
import { type Id, idSchema } from '../fields/index.ts';
import { medOrderSchema } from '../orders/index.ts';
import type { Patient } from '../patients/index.ts';
import type { BodiesOf, ChartRecord } from '../records/index.ts';
import { type Instant, instantSchema } from '../time/index.ts';
import { contentSchema } from './facts.ts';

/** A dose is an order and a scheduled instant. An as-needed dose or a bag has no instant. */
export const doseKeySchema = z.object({ orderId: idSchema, dueAt: instantSchema.nullable() });
export type DoseKey = z.infer<typeof doseKeySchema>;

export function isSameDose(a: { orderId: Id | null; dueAt: Instant | null }, b: DoseKey): boolean {
  return a.orderId === b.orderId && a.dueAt === b.dueAt;
}

/** A nurse has scanned a pack for this dose, and has neither charted it nor put it back. */
const doseClaimSchema = doseKeySchema.extend({
  userId: idSchema,
  userName: z.string(),
  claimedAt: instantSchema,
  lapsesAt: instantSchema,
});
export type DoseClaim = z.infer<typeof doseClaimSchema>;

/** A dose that the hospital's record has and that was not charted here. */
const doseElsewhereSchema = z.object({
  externalId: z.string(),
  orderId: idSchema.nullable(),
  drugName: z.string(),
  amount: amountSchema.nullable(),
  contents: z.array(contentSchema),
  givenAt: instantSchema,
  givenBy: z.string().nullable(),
});
export type DoseElsewhere = z.infer<typeof doseElsewhereSchema>;

export const medicationSections = {
  orders: z.array(medOrderSchema),
  /** The formulary's products that these orders could be filled with. */
  products: z.array(productSchema),
  doseClaims: z.array(doseClaimSchema),
  dosesElsewhere: z.array(doseElsewhereSchema),
};

/** The part of a patient's chart that medication rules read. */
export interface MedChart extends BodiesOf<typeof medicationSections> {
  readAt: Instant;
  patient: Patient;
  records: ChartRecord[];
}
