import Big from 'big.js';
import { z } from 'zod';
import { type Decimal, decimalSchema } from '../amounts/index.ts';
import { idSchema, reasonSchema, text } from '../fields/index.ts';
import { scanSchema } from '../identification/index.ts';
import { policy } from '../policy/index.ts';
import { instantSchema } from '../time/index.ts';

const MAX_VOLUME_ML = 1000;
export const MAX_POOLED = 12;

export const volumeMlSchema = decimalSchema.pipe(
  z
    .string()
    .refine((volume) => new Big(volume).gt(0), 'Must be more than 0')
    .refine((volume) => new Big(volume).lte(MAX_VOLUME_ML), 'At most 1,000 mL'),
);

export const breastMinutesSchema = z
  .int('Whole minutes only')
  .min(1, 'At least 1 minute')
  .max(policy.infants.maxBreastMinutes, `At most ${policy.infants.maxBreastMinutes} minutes`);

export const breastSideSchema = z.enum(['left', 'right', 'both']);
export const formulaSchema = text(120);

export const storageSchema = z.enum(['fresh', 'refrigerated', 'frozen', 'thawed']);
export type Storage = z.infer<typeof storageSchema>;

export const milkActionSchema = z.enum(['refrigerate', 'freeze', 'thaw', 'warm', 'fortify', 'discard']);
export type MilkAction = z.infer<typeof milkActionSchema>;

/** Milk belongs to its mother, whichever chart of her family it was recorded in. */
const container = { motherId: idSchema, containerId: idSchema };

export const infantFacts = {
  /** Two bands that belong together. The fact's own patient and `band` are one of the pair. */
  pairing: z.object({ relativeId: idSchema, relativeBand: scanSchema }),
  'milk-label': z.object({
    ...container,
    volumeMl: volumeMlSchema,
    expressedAt: instantSchema,
    storage: storageSchema,
    /** When it left room temperature. Null if that was straight away, or if it is still fresh. */
    chilledAt: instantSchema.nullable(),
    thawedAt: instantSchema.nullable(),
  }),
  /** `note` is the fortifier, or the reason for a discard. Only a discard needs no scan of the label. */
  'milk-event': z.object({
    ...container,
    action: milkActionSchema,
    label: scanSchema.nullable(),
    note: reasonSchema.nullable(),
  }),
  /** A new container: split from one source, or pooled from several. */
  'milk-transfer': z.object({
    ...container,
    sources: z
      .array(z.object({ containerId: idSchema, volumeMl: volumeMlSchema, label: scanSchema }))
      .min(1)
      .max(MAX_POOLED),
  }),
  feeding: z.discriminatedUnion('source', [
    z.object({
      source: z.literal('expressed'),
      ...container,
      label: scanSchema,
      volumeMl: volumeMlSchema,
      /** When the label's scan passed the checks. Omitted if they first passed as the feeding was saved. */
      checkedAt: instantSchema.optional(),
    }),
    z.object({ source: z.literal('breast'), side: breastSideSchema, minutes: breastMinutesSchema }),
    z.object({ source: z.literal('formula'), product: formulaSchema, volumeMl: volumeMlSchema }),
  ]),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof infantFacts> {}
}

export type Feeding = z.infer<typeof infantFacts.feeding>;

/** What a feeding adds to the baby's intake. A feed at the breast is not measured. */
export function feedingVolumeMl(feeding: Feeding): Decimal | null {
  return feeding.source === 'breast' ? null : feeding.volumeMl;
}
