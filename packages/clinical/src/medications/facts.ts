import { z } from 'zod';
import { amountSchema, decimalSchema } from '../amounts/index.ts';
import { idSchema, reasonSchema, text } from '../fields/index.ts';
import { scanSchema } from '../identification/index.ts';
import { routeSchema } from '../orders/index.ts';
import { instantSchema, LEAP_YEAR_MINUTES } from '../time/index.ts';
import { cautionCodes } from './findings.ts';

const MAX_PACKS = 100;

/** Records reach other phones, so they hold a proof of the witness's badge and never its code. */
const witnessSchema = z.object({ userId: idSchema, proof: z.hash('sha256') });
export type Witness = z.infer<typeof witnessSchema>;

/** How much of one ingredient a dose held. Null where that cannot be worked out. */
export const contentSchema = z.object({ ingredient: text(100), amount: amountSchema.nullable() });
export type Content = z.infer<typeof contentSchema>;

const aboveZero = decimalSchema.regex(/[1-9]/, 'Must be more than zero');
export const siteSchema = text(100);

const aboutOrder = {
  orderId: idSchema,
  /** The version that the nurse saw. */
  orderVersion: z.int().positive(),
  drugName: text(300),
};

const givenDoseSchema = z.object({
  ...aboutOrder,
  status: z.literal('given'),
  /** Null, like `orderVersion`, only for an unscanned dose that had no order. */
  orderId: aboutOrder.orderId.nullable(),
  orderVersion: aboutOrder.orderVersion.nullable(),
  /** The scheduled instant. Null for an as-needed dose, an infusion or an extra dose. */
  dueAt: instantSchema.nullable(),
  /** `typed` if any pack's code was. `unscanned` is a dose charted after it was given. */
  identifiedBy: z.enum(['scan', 'typed', 'unscanned']),
  packs: z.array(scanSchema).max(MAX_PACKS),
  /** For an infusion, its rate. */
  doseGiven: aboveZero,
  doseUnit: amountSchema.shape.unit,
  contents: z.array(contentSchema).max(30),
  course: z.enum(['single', 'patch', 'infusion-start', 'new-bag']),
  route: routeSchema,
  site: siteSchema.nullable(),
  /** What an as-needed dose was for. It schedules an effect check. */
  indication: reasonSchema.nullable(),
  /** Why an unscanned dose was. */
  reason: reasonSchema.nullable(),
  /** The reason for each caution that the nurse passed. */
  overrides: z.partialRecord(z.enum(cautionCodes), reasonSchema),
  witness: witnessSchema.nullable(),
  /** How long later doses are checked against it. A weekly dose stays in the chart longer than a daily one. */
  countsForMinutes: z.number().positive().max(LEAP_YEAR_MINUTES).nullable(),
  /** How old the orders were that the dose was checked against. */
  ordersReadAt: instantSchema.nullable(),
});
export type GivenDose = z.infer<typeof givenDoseSchema>;

const withheldDoseSchema = z.object({
  ...aboutOrder,
  status: z.enum(['held', 'refused']),
  dueAt: instantSchema.nullable(),
  reason: reasonSchema,
});
export type WithheldDose = z.infer<typeof withheldDoseSchema>;

export const effectSchema = z.enum(['effective', 'partly-effective', 'not-effective', 'adverse', 'asleep']);

export const medicationFacts = {
  dose: z.discriminatedUnion('status', [givenDoseSchema, withheldDoseSchema]),
  /** An infusion's start and its new bags are scanned, and so are doses. */
  'infusion-change': z.discriminatedUnion('change', [
    z.object({
      ...aboutOrder,
      change: z.enum(['rate', 'resume']),
      rate: amountSchema.extend({ value: aboveZero }),
      witness: witnessSchema.nullable(),
    }),
    z.object({ ...aboutOrder, change: z.enum(['pause', 'stop']), reason: reasonSchema }),
  ]),
  'patch-removal': z.object(aboutOrder),
  'effect-check': z.object({ ...aboutOrder, effect: effectSchema, note: reasonSchema.nullable() }),
};

export type MedicationKind = keyof typeof medicationFacts;
export const medicationKinds = Object.keys(medicationFacts) as MedicationKind[];

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof medicationFacts> {}
}
