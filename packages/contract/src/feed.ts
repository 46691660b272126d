import { z } from 'zod';

export const FEED_PATH = '/api/feed';
export const FEED_HEARTBEAT_MS = 20_000;

/** The close code for a token that is not, or is no longer, good. */
export const FEED_ACCESS_ENDED = 4401;

/** The close code of a server that is running and wants the phone to connect again. */
export const FEED_TRY_AGAIN_LATER = 1013;

/** The phone's first message. The token travels here because URLs end up in logs. */
export const feedHelloSchema = z.object({ token: z.string().max(2048) });

/**
 * A hint names something that changed, and carries none of it: the phone reads it through the API,
 * where access is checked. Its text is the phone's cache key, and covers the keys below it, so
 * `threads` also refreshes `threads/…`.
 */
export type Hint = string;

export function coversKey(hint: Hint, key: unknown): boolean {
  return typeof key === 'string' && (key === hint || key.startsWith(`${hint}/`));
}

export const WORKING_SET: Hint = 'working-set';

export const CHARTS: Hint = 'chart';

export function chartHint(patientId: string): Hint {
  return `${CHARTS}/${patientId}`;
}

/** Says that the hospital has a record. Phones apply it to their cache, which saves a chart read for each write. */
export function formatDeliveredHint(patientId: string, recordId: string): Hint {
  return `delivered/${patientId}/${recordId}`;
}

export function parseDeliveredHint(hint: Hint): { patientId: string; recordId: string } | null {
  const [prefix, patientId, recordId] = hint.split('/');
  return prefix === 'delivered' && patientId && recordId ? { patientId, recordId } : null;
}

export type FeedMessage = { type: 'ready' } | { type: 'heartbeat' } | { type: 'hints'; hints: Hint[] };
