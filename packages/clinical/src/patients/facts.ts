import { z } from 'zod';
import { idSchema, text } from '../fields/index.ts';
import { scanSchema } from '../identification/scan.ts';
import { allergySchema } from './patient.ts';

export const patientFacts = {
  allergy: allergySchema,
  /** Charts are fetched ahead of need, so only the phone knows who looked at whom. */
  'chart-view': z.object({}),
  /** The patient's medication record was handed to a printer. */
  'chart-print': z.object({}),
  /** A band that matched. Its scan is the fact's `band`. */
  identification: z.object({}),
  /** A near miss: a scan that the app stopped. */
  mismatch: z.object({
    check: z.enum(['patient', 'drug', 'dose', 'allergy', 'witness', 'specimen', 'mother', 'milk']),
    /** The rule's own name for what was wrong, such as `other-patient` or `expired`. */
    cause: text(60),
    scan: scanSchema,
    orderId: idSchema.optional(),
  }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof patientFacts> {}
}
