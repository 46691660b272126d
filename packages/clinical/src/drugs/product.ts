import { z } from 'zod';
import { amountSchema } from '../amounts/index.ts';
import { idSchema, text } from '../fields/index.ts';
import { NOT_COUNTED_IN_DOSE } from './table/classes.ts';

/** 25 mg per 1 tablet, or 5,000 units per 1 mL. */
const strengthSchema = z.object({ amount: amountSchema, per: amountSchema });
export type Strength = z.infer<typeof strengthSchema>;

const ingredientSchema = z.object({
  /** The ingredient table's name for it, in lower case: "metoprolol". */
  name: text(100),
  /** Where the source states one: "tartrate". */
  salt: text(60).nullable(),
  /** A preparation that never stands in for the plain drug: "liposomal", "decanoate", "flush". */
  variant: text(60).optional(),
  strength: strengthSchema.nullable(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** What an order asks for, or what a pack holds. */
export const drugSchema = z.object({
  /** Empty where the name could not be resolved. */
  ingredients: z.array(ingredientSchema).max(30),
  /** The fluid that the ingredients are mixed in, where the source names one. */
  diluents: z.array(ingredientSchema).max(30).optional(),
  /** Of a combination that is dosed by its total: piperacillin-tazobactam 4.5 g. */
  totalStrength: strengthSchema.optional(),
  /** False where the name holds more than the ingredients found, which an allergy check must not pass. */
  isFullyResolved: z.boolean(),
  form: text(60).nullable(),
  release: z.enum(['immediate', 'extended', 'delayed']),
  /** Of an extended release, where the name says: bupropion SR is 12, and XL is 24. */
  releaseHours: z.int().positive().optional(),
  /** What one pack holds: 1 tablet, or 2 mL. */
  packSize: amountSchema.nullable(),
  rxNormCodes: z.array(text(20)).max(200),
});
export type Drug = z.infer<typeof drugSchema>;

/** An entry of the facility's formulary. */
export const productSchema = drugSchema.extend({
  id: idSchema,
  name: text(300),
  /** As `normalisedCodes` gives them. */
  barcodes: z.array(text(100)),
  /** Null leaves it to the ingredient table. */
  highAlert: z.boolean().nullable(),
});
export type Product = z.infer<typeof productSchema>;

/** The strength that a dose by weight or units counts in. Most combinations have none: they are dosed in tablets or mL. */
export function doseStrength({ ingredients, totalStrength }: Drug): Strength | null {
  const counted = ingredients.filter(({ name }) => !NOT_COUNTED_IN_DOSE.has(name));
  return totalStrength ?? (counted.length === 1 ? (counted[0]?.strength ?? null) : null);
}
