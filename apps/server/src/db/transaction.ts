import pg from 'pg';
import { Database } from './database.ts';
import { batchWrites } from './pipelining.ts';

const BEGIN_STATEMENTS = {
  write: 'begin',
  /** Every statement sees the database as it was at the first one. */
  snapshot: 'begin isolation level repeatable read read only',
};

const IN_FAILED_SQL_TRANSACTION = '25P02';

/** Every statement after a failed one fails too, with an error that does not name the cause. */
function isAfterFailure(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === IN_FAILED_SQL_TRANSACTION;
}

/**
 * Unlike Kysely's own transaction, this one pipelines: statements that `work` issues without awaiting
 * each other share a round trip. Prepared queries run in the order in which they were called.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isOpen = true;
  let isClientBroken = false;

  const query = (config: pg.QueryConfig | string): Promise<pg.QueryResult> => {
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
    const [, result] = await Promise.all([query(BEGIN_STATEMENTS[mode]), Promise.try(work, db)]);
    // A statement that the driver rejects never reaches PostgreSQL, which would commit the others.
    await new Promise((resolve) => process.nextTick(resolve));
    if (deferredErrors.length > 0) throw deferredErrors[0];
    const commit = query('commit');
    isOpen = false;
    const [{ command }] = await Promise.all([commit, ...deferredStatements]);
    // PostgreSQL answers ROLLBACK if a statement failed and `work` did not see its error.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back after a failed statement');
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('rollback').catch(() => (isClientBroken = true));
    throw deferredErrors.find((deferredError) => !isAfterFailure(deferredError)) ?? error;
  } finally {
    client.release(isClientBroken);
  }
}
