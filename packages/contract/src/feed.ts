import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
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

/** A change to one record. Phones apply it to their cached chart, which saves reading the whole chart. */
export interface RecordChange {
  /** `stored` is only for an unflagged first version of the current stay. `delivered` means that the hospital has it. */
  event: 'stored' | 'delivered';
  patientId: Id;
  recordId: Id;
}

export function formatRecordHint({ event, patientId, recordId }: RecordChange): Hint {
  return `${event}/${patientId}/${recordId}`;
}

export function parseRecordHint(hint: Hint): RecordChange | null {
  const [event, patientId, recordId] = hint.split('/');
  const isRecordEvent = event === 'stored' || event === 'delivered';
  return isRecordEvent && patientId && recordId ? { event, patientId, recordId } : null;
}

export function listRecordChanges(hints: Hint[], event: RecordChange['event']): RecordChange[] {
  return hints.flatMap((hint) => parseRecordHint(hint) ?? []).filter((change) => change.event === event);
}

export type FeedMessage =
  { type: 'ready'; subscribedAt: Instant } | { type: 'heartbeat' } | { type: 'hints'; hints: Hint[] };
