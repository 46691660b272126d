import type { Id } from '@bedside/clinical/fields';
import type { Cause, ChartRecord, Fact } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';

export const QUEUE_FORMAT = 1;

/** All that is needed to send a fact under its author's name after they have gone. */
export interface Author {
  userId: Id;
  userName: string;
  serverUrl: string;
  uploadGrant: string;
}

/** A stored format: a change to it, or to a fact's body, needs the next `format` and a migration. */
export interface QueueEntry {
  format: typeof QUEUE_FORMAT;
  /** Entries are sent in this order. */
  sequence: number;
  fact: Fact;
  author: Author;
  /** Facts that the server must have first. */
  dependsOn: Id[];
  /** Set once the server has it. */
  receivedAt: Instant | null;
  /** Set when the server refused it. It is then sent again only on request. */
  failure: Cause | null;
}

export function toChartRecord({ fact, author, receivedAt, failure }: QueueEntry): ChartRecord {
  const syncState = receivedAt ? 'sent' : failure ? 'failed' : 'pending';
  const { userId, userName } = author;
  return {
    ...fact,
    userId,
    userName,
    receivedAt,
    flags: [],
    delivery: { hop: 'server', syncState, cause: failure },
  };
}

/** The server rejected the entry's upload grant, so it has neither judged nor held the fact. */
export function hasInvalidGrant({ failure }: QueueEntry): boolean {
  return failure?.code === 'signed-out';
}

/** The server's records with the queue's laid over them. What the server refused is in no chart. */
export function withQueued(records: ChartRecord[], entries: readonly QueueEntry[]): ChartRecord[] {
  const known = new Set(records.map(({ id }) => id));
  const queued = entries.filter(
    (entry) => (!entry.failure || hasInvalidGrant(entry)) && !known.has(entry.fact.id),
  );
  return queued.length === 0 ? records : [...records, ...queued.map(toChartRecord)];
}
