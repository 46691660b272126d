import type pg from 'pg';
import { Database } from './database.ts';

/** Statements that are issued in the same tick leave in one write to the socket. */
function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Unlike Kysely's own transaction, this one pipelines: statements that `work` issues without awaiting
 * each other share a round trip. Prepared queries run in the order in which they were called.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isOpen = true;
  let isClientBroken = false;

  const query = (config: pg.QueryConfig): Promise<pg.QueryResult> => {
    // A branch of a rejected Promise.all keeps running, and its statements would commit on their own.
    if (!isOpen) return Promise.reject(new Error('The transaction has already ended'));
    batchWrites(client);
    return client.query(config);
  };
  const db = new Database({ query, connect: () => Promise.resolve({ query, release: () => undefined }) });

  try {
    const [, result] = await Promise.all([query({ text: 'begin' }), Promise.try(work, db)]);
    isOpen = false;
    const { command } = await client.query('commit');
    // PostgreSQL answers ROLLBACK if a statement failed and `work` caught its error.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement');
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('rollback').catch(() => (isClientBroken = true));
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
