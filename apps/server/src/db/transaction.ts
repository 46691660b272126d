import type pg from 'pg';
import { Database } from './database.ts';
import { batchWrites } from './pipelining.ts';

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
  const deferredStatements: Promise<unknown>[] = [];
  const deferredErrors: unknown[] = [];
  const db = new Database({
    query,
    defer: (statement) =>
      deferredStatements.push(statement.catch((error: unknown) => deferredErrors.push(error))),
    connect: () => Promise.resolve({ query, release: () => undefined }),
  });

  try {
    const [, result] = await Promise.all([query({ text: 'begin' }), Promise.try(work, db)]);
    const commit = query({ text: 'commit' });
    isOpen = false;
    const [{ command }] = await Promise.all([commit, ...deferredStatements]);
    // PostgreSQL answers ROLLBACK if a statement failed and `work` did not see its error.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement');
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('rollback').catch(() => (isClientBroken = true));
    // Every statement after a failed one fails too, with a message that hides the cause.
    throw deferredErrors[0] ?? error;
  } finally {
    client.release(isClientBroken);
  }
}
