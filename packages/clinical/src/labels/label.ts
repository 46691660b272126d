import { z } from 'zod';
import { text } from '../fields/index.ts';

/** Every label has the same form, and so cannot be without its two identifiers. */
export const labelSchema = z.object({
  kind: z.enum(['wristband', 'specimen', 'milk']),
  code: text(100),
  name: text(200),
  mrn: text(64),
  lines: z.array(text(240)).max(6),
});
export type Label = z.infer<typeof labelSchema>;

/** The words under the name. The code is among them, to be typed if its picture is damaged. */
export function labelLines({ code, mrn, lines }: Label): string[] {
  return [`MRN ${mrn}`, ...lines, code];
}
