import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { createTokenCache } from './access/tokens.ts';
import type { Clock, Services } from './context.ts';
import { createPool, Database, migrate } from './db/database.ts';
import { createPipelinedSource } from './db/pipelining.ts';
import { features } from './features/index.ts';
import { HintBus } from './feed/hint-bus.ts';
import { deriveSecrets } from './secrets.ts';

export interface ServiceDeps {
  databaseUrl: string;
  /** Signs tokens and encrypts stored credentials. Every node has the same one. */
  serverSecret: string;
  publicUrl: string;
  sentryDsn?: string;
  licencePublicKey?: string;
  clock: Clock;
  log: Logger;
}

/** Well under the pool's ten connections. */
const CONCURRENT_READ_COUNT = 4;

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** Connects to the database and brings it up to date. */
export async function openServices(deps: ServiceDeps, stopping: AbortSignal): Promise<Services> {
  const { databaseUrl, publicUrl, sentryDsn = null, licencePublicKey = null, clock, log } = deps;
  const pool = createPool(databaseUrl, log);
  const db = new Database(createPipelinedSource(pool));
  const hints = new HintBus(db, databaseUrl, log);
  await hints.listen();
  await migrate(db);
  const secrets = await deriveSecrets(deps.serverSecret);
  return {
    pool,
    db,
    hints,
    secrets,
    verifiedTokens: createTokenCache(),
    limitReads: pLimit(CONCURRENT_READ_COUNT),
    features,
    publicUrl,
    sentryDsn,
    licencePublicKey,
    clock,
    log,
    stopping,
  };
}

export async function closeServices({ hints, pool }: Services): Promise<void> {
  await hints.close();
  await pool.end();
}
