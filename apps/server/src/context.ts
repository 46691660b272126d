import type { Facility } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import type { Instant } from '@bedside/clinical/time';
import type { Hint } from '@bedside/contract/feed';
import type { LRUCache } from 'lru-cache';
import type { LimitFunction } from 'p-limit';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { TokenClaims } from './access/tokens.ts';
import type { Database } from './db/database.ts';
import { runTransaction } from './db/transaction.ts';
import type { ServerFeature } from './feature.ts';
import type { Audience } from './feed/audiences.ts';
import type { HintBus } from './feed/hint-bus.ts';
import type { Secrets } from './secrets.ts';

export interface Clock {
  now: () => Instant;
}

/** What lives as long as the process. */
export interface Services {
  pool: pg.Pool;
  db: Database;
  clock: Clock;
  hints: HintBus;
  secrets: Secrets;
  verifiedTokens: LRUCache<string, TokenClaims>;
  /** Queues routine reads, so that under load they delay each other rather than writes and alerts. */
  limitReads: LimitFunction;
  log: Logger;
  features: readonly ServerFeature[];
  /** The address at which phones reach this server. */
  publicUrl: string;
  /** Where phones report crashes and traces, if anywhere. */
  sentryDsn: string | null;
  /** The publisher's Ed25519 public key. While it is null, no licence can be activated. */
  licencePublicKey: string | null;
  /** Aborted when the server starts to shut down. */
  stopping: AbortSignal;
}

/** What a use case works with. */
export interface Context {
  db: Database;
  now: Instant;
  /** Tells phones that something changed. In a transaction it waits for the commit. */
  hint: (audience: Audience, hint: Hint) => void;
  services: Services;
}

/** Who is asking, as the database has it at this request and not as their token once said. */
export interface Caller {
  userId: Id;
  sessionId: Id;
  displayName: string;
  role: Role;
  unitIds: Id[];
  facility: Facility;
  /** Changes with every edit of the facility's formulary. Null while it has none. */
  formularyStamp: string | null;
  signedInAt: Instant;
  signInEndsAt: Instant;
  /** Only an upload can come from a caller who is not `signed-in`. */
  standing: 'signed-in' | 'signed-out' | 'lost-phone' | 'deactivated';
}

export interface CallerContext extends Context {
  caller: Caller;
}

export function outsideTransaction(services: Services): Context {
  return { db: services.db, now: services.clock.now(), hint: services.hints.publish, services };
}

export async function transact<Result>(
  services: Services,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const hints: [Audience, Hint][] = [];
  const hint = (audience: Audience, changed: Hint): void => void hints.push([audience, changed]);
  const result = await runTransaction(services.pool, 'write', (db) =>
    work({ db, now: services.clock.now(), hint, services }),
  );
  for (const [audience, changed] of hints) services.hints.publish(audience, changed);
  return result;
}
