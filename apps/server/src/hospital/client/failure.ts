import type { Cause } from '@bedside/clinical/records';
import type { Logger } from 'pino';

interface FailureTraits {
  /** The hospital is failing or busy, so the same request may succeed later. */
  isPassing?: boolean;
  /** No answer said that the hospital did not act on the request. */
  mayHaveArrived?: boolean;
  status?: number;
  /** The least time to leave before trying again. */
  waitMs?: number;
}

/** Its message is shown to nurses and administrators, so it never quotes the hospital's free text. */
export class HospitalFailure extends Error {
  readonly code: string;
  readonly traits: FailureTraits;

  constructor(code: string, message: string, traits: FailureTraits = {}) {
    super(message);
    this.code = code;
    this.traits = traits;
  }

  toCause(): Cause {
    return { code: this.code, message: this.message };
  }
}

export function asFailure(err: unknown, log: Logger): HospitalFailure {
  if (err instanceof HospitalFailure) return err;
  log.error({ err }, 'hospital link failed');
  return new HospitalFailure('unexpected', 'Bedside met an unexpected error. The server log has its trace.', {
    isPassing: true,
  });
}

/** For `.catch`, where the hospital's settled "no" means only that it has nothing to give. */
export function unlessRefused(error: unknown): undefined {
  if (error instanceof HospitalFailure && !error.traits.isPassing) return undefined;
  throw error;
}

/** For `.catch` of a read, where the resource may have been deleted. */
export function unlessGone(error: unknown): undefined {
  if (error instanceof HospitalFailure && [404, 410].includes(error.traits.status ?? 0)) return undefined;
  throw error;
}
