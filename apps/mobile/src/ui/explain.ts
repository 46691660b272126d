import { z } from 'zod';
import { SignedOut } from '../sync/session';
import { ServerProblem, Unreachable } from '../sync/transport';
import { NotStored } from '../sync/use-queue';
import { t } from './strings';

/** An error whose message was written for the user. */
export class Explained extends Error {}

/** Why something failed, in words for the user. */
export function explain(error: unknown): string {
  if (error instanceof Unreachable) return t('unreachable');
  if (error instanceof NotStored) return t('notStored');
  if (error instanceof SignedOut) return t('signedOut');
  if (error instanceof z.ZodError)
    return error.issues.map(({ path, message }) => `${String(path.at(-1) ?? '')}: ${message}`).join('. ');
  const isForUser = error instanceof ServerProblem || error instanceof Explained;
  return isForUser && error.message ? error.message : t('unexpected');
}
