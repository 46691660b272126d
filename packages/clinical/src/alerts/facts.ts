import { z } from 'zod';
import { idSchema, text } from '../fields/index.ts';

export const helpNoteSchema = text(200);

export const alertFacts = {
  /** "I need help here". A call that names no patient names the unit to be called. */
  'help-call': z.object({ note: helpNoteSchema.optional(), unitId: idSchema.optional() }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof alertFacts> {}
}
