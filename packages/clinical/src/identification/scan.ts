import { z } from 'zod';
import { reasonSchema } from '../fields/index.ts';

export const MAX_CODE_LENGTH = 512;

const code = z.string().min(1).max(MAX_CODE_LENGTH);

/** A code as it reached the phone. One typed by hand cannot exist without its reason. */
export const scanSchema = z.discriminatedUnion('method', [
  z.object({ method: z.enum(['camera', 'scanner']), code }),
  z.object({ method: z.literal('typed'), code, reason: reasonSchema }),
]);
export type Scan = z.infer<typeof scanSchema>;

/** A code without the symbology identifier (such as `]C0`) that a scanner may put before it. */
export function plainCode(scanned: string): string {
  return scanned.replace(/^\][A-Za-z][0-9A-Za-z]/, '').trim();
}
