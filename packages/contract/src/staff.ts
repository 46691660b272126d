import { idSchema, text } from '@bedside/clinical/fields';
import { MAX_CODE_LENGTH, plainCode } from '@bedside/clinical/identification';
import { roleSchema, staffMemberSchema } from '@bedside/clinical/staff';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import type { Hint } from './feed.ts';
import { importEndpoint } from './imports.ts';

export const STAFF: Hint = 'staff';

export const getStaff = endpoint({
  method: 'GET',
  path: '/api/staff',
  summary: "The whole facility's staff, since any of its nurses can witness a dose.",
  /** `stamp` comes from the last reply. If it is still current, `staff` is empty. */
  input: z.object({ stamp: idSchema.optional() }),
  output: z.object({ stamp: idSchema, staff: z.array(staffMemberSchema) }),
});

export const badgeSchema = z.string().overwrite(plainCode).pipe(text(MAX_CODE_LENGTH));

export const userFieldsSchema = z.object({
  displayName: text(100),
  /** The `sub` claim that the identity provider issues for this user. */
  authSubject: text(255),
  role: roleSchema,
  unitIds: z.array(idSchema).max(500),
  /** Null removes the stored badge, and undefined keeps it. */
  badgeBarcode: badgeSchema.nullish(),
});

/** A user as administrators see them. The badge code is write-only. */
const userSchema = staffMemberSchema
  .omit({ badgeDigest: true })
  .extend({ authSubject: z.string(), hasBadge: z.boolean(), version: z.int() });
export type User = z.infer<typeof userSchema>;

export const getUsers = endpoint({
  method: 'GET',
  path: '/api/users',
  summary: "A page of the facility's user accounts by name, deactivated ones included.",
  input: z.object({
    /** Each of its words must occur in the name, sign-on ID, role or units. Case and diacritics are ignored. */
    search: z.string().max(255, 'At most 255 characters').optional(),
    /** The `next` of the previous page. */
    after: idSchema.optional(),
  }),
  output: z.object({ users: z.array(userSchema), next: idSchema.nullable() }),
});

export const getUser = endpoint({
  method: 'GET',
  path: '/api/users/:userId',
  summary: 'One user account.',
  input: z.object({ userId: idSchema }),
  output: userSchema,
});

export const addUser = endpoint({
  method: 'POST',
  path: '/api/users',
  summary: 'Add a user.',
  input: userFieldsSchema,
  output: z.object({ userId: idSchema }),
});

export const updateUser = endpoint({
  method: 'POST',
  path: '/api/users/:userId',
  summary: 'Change, deactivate or reactivate a user, with effect on their next request and open sockets.',
  input: userFieldsSchema.extend({ userId: idSchema, active: z.boolean(), version: z.int32() }),
  output: nothing,
});

export const importStaff = importEndpoint('/api/staff/import', 'Add and update users from a CSV file.');

const userSessionSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  state: z.enum(['signed-in', 'signed-out', 'lost-phone']),
});
export type UserSession = z.infer<typeof userSessionSchema>;

export const getUserSessions = endpoint({
  method: 'GET',
  path: '/api/users/:userId/sessions',
  summary: "A user's sign-ins of the last seven days, newest first.",
  input: z.object({ userId: idSchema }),
  output: z.object({ sessions: z.array(userSessionSchema) }),
});

export const reportLostPhone = endpoint({
  method: 'POST',
  path: '/api/sessions/:sessionId/lost',
  summary: 'End a sign-in, and hold whatever its phone still uploads for the charge nurse.',
  input: z.object({ sessionId: idSchema }),
  output: nothing,
});
