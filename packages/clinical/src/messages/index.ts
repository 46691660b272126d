import { z } from 'zod';
import { idSchema, text } from '../fields/index.ts';

/** Addressed to a role, a thread reaches whoever holds that role at the time. */
export const threadRoleSchema = z.enum(['patient-nurse', 'charge-nurse']);
export type ThreadRole = z.infer<typeof threadRoleSchema>;

/** What a thread is about. */
export const tagSchema = z.object({
  contextType: z.enum(['patient', 'order', 'alert']),
  /** The patient's id, a medication or lab order's, or an alert's. */
  contextId: idSchema,
  orderKind: z.enum(['medication', 'lab']).nullable(),
  /** Names an order or an alert: "Metoprolol 25 mg". */
  subject: text(1000).nullable(),
});
export type Tag = z.infer<typeof tagSchema>;

const addresseesSchema = z
  .object({
    userIds: z.array(idSchema).max(30, 'Choose at most 30 people'),
    roles: z.array(threadRoleSchema).max(threadRoleSchema.options.length),
  })
  .refine(({ userIds, roles }) => userIds.length + roles.length > 0, 'Choose who gets this');
export type Addressees = z.infer<typeof addresseesSchema>;

export const messageWordsSchema = z.object({ text: text(2000), isUrgent: z.boolean() });
export type MessageWords = z.infer<typeof messageWordsSchema>;

export const messageFacts = {
  /** Starts a thread with its first message, so that no thread is ever empty. Its id is the thread's. */
  thread: messageWordsSchema.extend({ tag: tagSchema, to: addresseesSchema }),
  message: messageWordsSchema.extend({ threadId: idSchema }),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof messageFacts> {}
}
