import { z } from 'zod';
import { noteSchema } from '../fields/index.ts';

export const assignmentFacts = {
  /** What the outgoing nurse wants the next one to know and do. */
  'handoff-note': z.object({ note: noteSchema }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof assignmentFacts> {}
}
