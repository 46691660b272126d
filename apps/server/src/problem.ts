import type { Id } from '@bedside/clinical/fields';
import type { ProblemCode } from '@bedside/contract/problem';

/** An error for the person who asked. Its message is shown as it is, and is never logged. */
export class Problem extends Error {
  readonly code: ProblemCode;

  constructor(code: ProblemCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** The route that meets this audits it, after any transaction has rolled back. */
export class NotPermitted extends Problem {
  readonly patientId: Id | null;

  constructor(patientId: Id | null = null) {
    super('not-permitted', 'Not permitted');
    this.patientId = patientId;
  }
}
