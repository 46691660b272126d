import type pg from 'pg';

/** Statements that are issued in the same tick leave in one write to the socket. */
export function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}
