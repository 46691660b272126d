import { drugTermSchema, productEntrySchema, productSchema } from '@bedside/clinical/drugs';
import { idSchema, text } from '@bedside/clinical/fields';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';
import { importEndpoint } from './imports.ts';

export const FORMULARY: Hint = 'formulary';
export const UNKNOWN_BARCODES: Hint = 'formulary/unknown-barcodes';

export const getFormulary = endpoint({
  method: 'GET',
  path: '/api/formulary',
  summary: "The products that changed since a version of the formulary, and the facility's own drug names.",
  input: z.object({ since: z.coerce.number<number>().int().min(0).default(0) }),
  output: z.object({
    version: z.int(),
    products: z.array(productSchema),
    retiredIds: z.array(idSchema),
    /** All of them, unless the version is the one asked about. */
    terms: z.array(drugTermSchema),
  }),
});

const storedProductSchema = z.object({
  version: z.int(),
  source: z.enum(['hospital', 'file', 'form']),
  entry: productEntrySchema,
});

export const getProduct = endpoint({
  method: 'GET',
  path: '/api/formulary/products/:productId',
  summary: 'A product as it was entered.',
  input: z.object({ productId: idSchema }),
  output: storedProductSchema,
});

export const addProduct = endpoint({
  method: 'POST',
  path: '/api/formulary/products',
  summary: 'Adds a product.',
  input: z.object({ entry: productEntrySchema }),
  output: nothing,
});

export const changeProduct = endpoint({
  method: 'POST',
  path: '/api/formulary/products/:productId',
  summary: 'Changes a product.',
  input: z.object({ productId: idSchema, version: z.int(), entry: productEntrySchema }),
  output: nothing,
});

export const retireProduct = endpoint({
  method: 'POST',
  path: '/api/formulary/products/:productId/retire',
  summary: 'Takes a product out of the formulary.',
  input: z.object({ productId: idSchema, version: z.int() }),
  output: nothing,
});

export const importProducts = importEndpoint(
  '/api/formulary/import',
  "Imports a pharmacy's CSV file of products.",
);

const unknownBarcodeSchema = z.object({
  code: z.string(),
  scans: z.int(),
  lastScannedAt: instantSchema,
  scannedBy: z.array(z.string()),
  /** The orders that it was scanned for. */
  orderedNames: z.array(z.string()),
  /** The caller scanned it, and so cannot approve it. */
  isOwn: z.boolean(),
});
export type UnknownBarcode = z.infer<typeof unknownBarcodeSchema>;

export const getUnknownBarcodes = endpoint({
  method: 'GET',
  path: '/api/formulary/unknown-barcodes',
  summary: 'The barcodes that the med pass stopped as unknown, latest first.',
  input: nothing,
  output: z.array(unknownBarcodeSchema),
});

export const reviewBarcode = endpoint({
  method: 'POST',
  path: '/api/formulary/unknown-barcodes/review',
  summary: 'Approves an unknown barcode for a product or, with no product, dismisses it.',
  input: z.object({ code: text(100), productId: idSchema.nullable() }),
  output: nothing,
});

const unreadNameSchema = z.object({
  kind: z.enum(['allergy', 'order']),
  /** The words that have no known meaning. */
  spelling: z.string(),
  /** The whole text in which they stand. */
  text: z.string(),
});
export type UnreadName = z.infer<typeof unreadNameSchema>;

export const getUnreadNames = endpoint({
  method: 'GET',
  path: '/api/formulary/unread-names',
  summary: "The spellings that leave allergies not checked for the caller's patients.",
  input: nothing,
  output: z.array(unreadNameSchema),
});

export const addDrugTerm = endpoint({
  method: 'POST',
  path: '/api/formulary/terms',
  summary: 'Adds an ingredient, or remembers what a spelling means.',
  input: z.object({ term: drugTermSchema }),
  output: nothing,
});

export const removeDrugTerm = endpoint({
  method: 'POST',
  path: '/api/formulary/terms/remove',
  summary: "Forgets one of the facility's own ingredients or spellings.",
  input: z.object({ name: text(200) }),
  output: nothing,
});
