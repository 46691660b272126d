import { z } from 'zod';
import { text } from '../fields/index.ts';

/** What a facility adds to the built-in table. */
export const drugTermSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ingredient'), name: text(100), classes: z.array(text(100)).max(10) }),
  /** A brand or spelling, with the ingredients and classes that it means. None means that it is no drug. */
  z.object({ kind: z.literal('spelling'), name: text(200), means: z.array(text(100)).max(10) }),
]);
export type DrugTerm = z.infer<typeof drugTermSchema>;
