import { setTimeout as sleep } from 'node:timers/promises';
import { HospitalFailure } from '../../hospital/client/failure.ts';
import { Problem } from '../../problem.ts';

/** Under the ten seconds after which a phone gives up, and would blame its own network. */
const PATIENCE_MS = 8000;

/** Gives the hospital's answer, or says in time what went wrong. Work that is merely slow goes on. */
export function whilePhoneWaits<Result>(work: Promise<Result>): Promise<Result> {
  const tooSlow = sleep(PATIENCE_MS, undefined, { ref: false }).then(() => {
    throw new Problem('upstream', 'The hospital is slow to answer. Try again in a moment.');
  });
  return Promise.race([work, tooSlow]).catch((error: unknown) => {
    throw error instanceof HospitalFailure ? new Problem('upstream', error.message) : error;
  });
}
