import { z } from 'zod';
import { text } from '../fields/index.ts';
import type { Drug, Ingredient, Strength } from './product.ts';
import { readDrug, unreadInName } from './read-drug.ts';
import type { DrugTerm } from './terms.ts';
import { keyOf } from './tokens.ts';

const optionalText = (max: number): z.ZodString => z.string().trim().max(max, `At most ${max} characters`);

/** A product in the words of a pharmacy's file, the hospital or the form. Whatever the name says may be left empty. */
export const productEntrySchema = z.object({
  name: text(300),
  ingredients: optionalText(600),
  strength: optionalText(100),
  form: optionalText(100),
  release: optionalText(40),
  packSize: optionalText(40),
  barcodes: z.array(text(100)),
  rxNormCodes: z.array(text(20)).max(200),
  highAlert: z.boolean().nullable(),
});
export type ProductEntry = z.infer<typeof productEntrySchema>;

export const emptyEntry: ProductEntry = {
  name: '',
  ingredients: '',
  strength: '',
  form: '',
  release: '',
  packSize: '',
  barcodes: [],
  rxNormCodes: [],
  highAlert: null,
};

export function hasKnownStrength({ ingredients, totalStrength }: Drug): boolean {
  return (
    totalStrength !== undefined || (ingredients.length > 0 && ingredients.every(({ strength }) => strength))
  );
}

export function readProductEntry(entry: ProductEntry, terms?: readonly DrugTerm[]): Drug {
  const { name, ingredients, strength, form, release, packSize, rxNormCodes } = entry;
  const read = (...parts: string[]): Drug => readDrug([...parts, form, release, packSize].join(' ; '), terms);
  const whole = read(name, ingredients, strength);
  const isWhole = (part: Drug): boolean => part.ingredients.length === whole.ingredients.length;
  const listed = read(ingredients, whole.form ?? '');
  // A combination's strengths are told apart by their order, which holds only within one field.
  const parts =
    whole.ingredients.length > 1
      ? [read(ingredients, strength, whole.form ?? ''), whole, read(name)]
      : [whole];
  const source = [listed, ...parts].find((part) => isWhole(part) && hasKnownStrength(part)) ?? whole;
  const strengths = new Map(source.ingredients.map((ingredient) => [ingredient.name, ingredient.strength]));
  return {
    ...whole,
    ...(source.totalStrength && { totalStrength: source.totalStrength }),
    ingredients: whole.ingredients.map((one) => ({ ...one, strength: strengths.get(one.name) ?? null })),
    // A full list of ingredients makes up for a brand that the table lacks.
    isFullyResolved: whole.isFullyResolved || (listed.isFullyResolved && isWhole(listed)),
    rxNormCodes,
  };
}

/** The name with whatever tells the product from its namesakes, which a file may keep in other columns. */
export function fullNameOf({ name, strength, release, form, packSize }: ProductEntry): string {
  const parts = [strength, release && `${release} release`, form, /[a-z]/i.test(packSize) ? packSize : ''];
  const unsaid = parts.filter((part) => !` ${keyOf(name)} `.includes(` ${keyOf(part)} `));
  return [name, ...unsaid].filter(Boolean).join(' ').slice(0, 300).trim();
}

export function unreadInEntry(
  { name, ingredients, strength, form, packSize }: ProductEntry,
  terms?: readonly DrugTerm[],
): string[] {
  return unreadInName([name, ingredients, strength, form, packSize].join(' ; '), terms);
}

/** "25 mg" or "4 mg/2 mL". `writeNumber` may group the digits. */
export function writeStrength(
  { amount, per }: Strength,
  writeNumber: (value: string) => string = String,
): string {
  const written = `${writeNumber(amount.value)} ${amount.unit}`;
  if (per.value !== '1') return `${written}/${writeNumber(per.value)} ${per.unit}`;
  return /^(mL|g|mg)$/.test(per.unit) ? `${written}/${per.unit}` : written;
}

export function writeIngredient({ name, salt, variant }: Ingredient): string {
  return [name, salt, variant].filter(Boolean).join(' ');
}
