import type pg from 'pg';
import type { ConnectionSource } from './database.ts';

/** Statements that are issued in the same turn of the event loop leave in one write to the socket. */
export function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (stream.writableCorked > 0) return;
  stream.cork();
  setImmediate(() => stream.uncork());
}

interface Batch {
  client: Promise<pg.PoolClient>;
  results: Promise<pg.QueryResult>[];
}

async function releaseWhenSettled({ client, results }: Batch): Promise<void> {
  const outcomes = await Promise.allSettled(results);
  const hasFailed = outcomes.some(({ status }) => status === 'rejected');
  // If no connection was acquired, each of `results` has reported that.
  (await client.catch(() => undefined))?.release(hasFailed);
}

/**
 * Prepared queries of the same turn of the event loop share one connection and one round trip, whichever
 * requests they belong to. Each is still a transaction of its own. Other queries get a connection each.
 */
export function createPipelinedSource(pool: pg.Pool): ConnectionSource {
  let currentBatch: Batch | undefined;

  const startBatch = (): Batch => {
    const batch: Batch = { client: pool.connect(), results: [] };
    setImmediate(() => {
      currentBatch = undefined;
      void releaseWhenSettled(batch);
    });
    return batch;
  };

  return {
    connect: () => pool.connect(),
    query: (config) => {
      currentBatch ??= startBatch();
      const result = currentBatch.client.then((client) => {
        batchWrites(client);
        return client.query(config);
      });
      currentBatch.results.push(result);
      return result;
    },
  };
}
