import { z } from 'zod';
import { idSchema, reasonSchema, text } from '../fields/index.ts';
import { instantSchema } from '../time/index.ts';

const planTitleSchema = text(200);

/** Ids here are those of a record's first version. A title is repeated so that each record reads on its own. */
export const carePlanFacts = {
  'care-goal': z.object({ title: planTitleSchema }),
  'goal-outcome': z.object({
    goalId: idSchema,
    title: planTitleSchema,
    state: z.enum(['met', 'not-met', 'dropped']),
  }),
  'care-task': z.object({
    title: planTitleSchema,
    /** Of a repeating task, the first time. */
    dueAt: instantSchema,
    everyMinutes: z
      .int()
      .min(15)
      .max(24 * 60)
      .nullable(),
    goalId: idSchema.nullable(),
  }),
  'task-outcome': z
    .object({
      taskId: idSchema,
      title: planTitleSchema,
      dueAt: instantSchema,
      repeats: z.boolean(),
      state: z.enum(['done', 'not_done']),
      note: reasonSchema.nullable(),
    })
    .refine(({ state, note }) => state === 'done' || note !== null, {
      path: ['note'],
      message: 'Say why it was not done',
    }),
  'task-stop': z.object({ taskId: idSchema, title: planTitleSchema }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof carePlanFacts> {}
}
