import { z } from 'zod';
import { type Endpoint, endpoint } from './endpoint.ts';

/** As base64 this still fits the server's limit on a request. */
export const MAX_IMPORT_BYTES = 750_000;
export const MAX_IMPORT_ROWS = 10_000;
export const IMPORT_TOO_LARGE = `A file can be at most ${MAX_IMPORT_BYTES / 1000} kB. Split it, and import each part.`;

const importSchema = z.object({
  /** The file's bytes. */
  base64: z.string().max((MAX_IMPORT_BYTES / 3) * 4, IMPORT_TOO_LARGE),
  /** Reports what would happen, and changes nothing. */
  isDryRun: z.boolean(),
});

/** `row` is the number that a spreadsheet shows. */
const remarkSchema = z.object({ row: z.int(), message: z.string() });
export type RowRemark = z.infer<typeof remarkSchema>;

const reportSchema = z.object({
  /** False after a dry run, and whenever there is an error: a file is imported whole or not at all. */
  isImported: z.boolean(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  errors: z.array(remarkSchema),
  /** These do not stop the import. */
  warnings: z.array(remarkSchema),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.infer<typeof reportSchema>;

export type ImportEndpoint = Endpoint<typeof importSchema, typeof reportSchema>;

export function importEndpoint(path: Endpoint['path'], summary: string): ImportEndpoint {
  return endpoint({ method: 'POST', path, summary, input: importSchema, output: reportSchema });
}
