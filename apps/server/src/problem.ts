import type { Id } from '@bedside/clinical/fields';
import type { ProblemCode } from '@bedside/contract/problem';
import type { z } from 'zod';

/** An error for the person who asked. Its message is shown as it is, and is never logged. */
export class Problem extends Error {
  readonly code: ProblemCode;
  /** The path of the input field at fault, if it is one field. */
  readonly field: string | undefined;

  constructor(code: ProblemCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** A refusal that its use case has audited already, so that the error handler does not. */
export class AuditedProblem extends Problem {}

/** The route that meets this audits it, after any transaction has rolled back. */
export class NotPermitted extends Problem {
  readonly patientId: Id | null;

  constructor(patientId: Id | null = null) {
    super('not-permitted', 'Not permitted');
    this.patientId = patientId;
  }
}

export function describeInvalid({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
