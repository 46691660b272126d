import { z } from 'zod';

export const problemStatus = {
  invalid: 400,
  'signed-out': 401,
  'licence-inactive': 402,
  'not-permitted': 403,
  'not-found': 404,
  conflict: 409,
  'too-large': 413,
  refused: 422,
  'too-many-requests': 429,
  'server-error': 500,
  /** A printer, the hospital or the identity provider failed. The server itself is well. */
  upstream: 424,
} as const;
export type ProblemCode = keyof typeof problemStatus;

/** The body of every error reply. `message` is written to be shown as it is. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The path of the input field at fault, such as `details.mrn`. */
  field: z.string().optional(),
});

/** Every reply carries the server's time in this header, and phones set their clock by it. */
export const SERVER_TIME_HEADER = 'server-time';
