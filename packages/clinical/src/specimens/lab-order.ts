import { z } from 'zod';
import { idSchema, reasonSchema, text } from '../fields/index.ts';
import { scanSchema } from '../identification/index.ts';
import { instantSchema } from '../time/index.ts';

export const MAX_LAB_TEXT = 200;
export const labTextSchema = text(MAX_LAB_TEXT);

/** Most urgent first. */
export const labPrioritySchema = z.enum(['stat', 'urgent', 'routine']);

export const drawMethodSchema = z.enum(['venous', 'heel-stick']);
export type DrawMethod = z.infer<typeof drawMethodSchema>;

/** One tube of one test, as it was asked for. `labOrderState` adds what has happened at the bedside. */
const labOrderSchema = z.object({
  id: idSchema,
  /** The id of the hospital's ServiceRequest. Null for an order entered by hand. */
  externalId: z.string().nullable(),
  test: z.string(),
  /** Null where the order names none, so that the nurse chooses. */
  container: z.string().nullable(),
  /** The code on the hospital's own label, if it prints one. */
  hospitalLabel: z.string().nullable(),
  priority: labPrioritySchema,
  dueAt: instantSchema,
  instructions: z.string().nullable(),
  requestState: z.enum(['active', 'on-hold', 'cancelled', 'completed']),
  requestStateSince: instantSchema,
  /** When the hospital's record says that the tube was collected. */
  hospitalCollectedAt: instantSchema.nullable(),
  version: z.int(),
});
export type LabOrder = z.infer<typeof labOrderSchema>;

export const specimenSections = { labOrders: z.array(labOrderSchema) };

/** `draw` is 1 for the first tube, and one more for each redraw. */
const ofOrder = { orderId: idSchema, test: labTextSchema, draw: z.int().min(1).max(99) };

export const specimenFacts = {
  collection: z.object({
    ...ofOrder,
    label: scanSchema,
    container: labTextSchema,
    /** Why the container is not the one that was ordered. */
    containerReason: reasonSchema.nullable(),
  }),
  'collection-attempt': z.object({ ...ofOrder, reason: reasonSchema }),
  redraw: z.object({ ...ofOrder, reason: reasonSchema, retiredLabel: text(512) }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof specimenFacts> {}
}
