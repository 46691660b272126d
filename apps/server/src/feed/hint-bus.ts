import { EventEmitter } from 'node:events';
import type { Hint } from '@bedside/contract/feed';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { connectOrExplain, type Database } from '../db/database.ts';
import { type Placeholders, prepareQuery } from '../db/prepared-query.ts';
import type { Audience } from './audiences.ts';

const CHANNEL = 'hints';
const COALESCE_MS = 15;
const RETRY_MS = 1000;
/** PostgreSQL takes 8,000 bytes in one notification, and a line is under 150. */
const LINES_PER_NOTIFICATION = 50;

const notifyNodes = prepareQuery((db, { payload }: Placeholders<{ payload: string }>) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${payload})`.as('result')),
);

export interface AddressedHint {
  audience: Audience;
  hint: Hint;
}

/** Carries hints to every node. `gap` means that this node may have missed some. */
export class HintBus extends EventEmitter<{ hints: [AddressedHint[]]; gap: [] }> {
  readonly #db: Database;
  readonly #databaseUrl: string;
  readonly #log: Logger;
  readonly #unsent = new Set<string>();
  #flushTimer: NodeJS.Timeout | undefined;
  #listener: pg.Client | undefined;
  #isClosed = false;

  constructor(db: Database, databaseUrl: string, log: Logger) {
    super();
    this.#db = db;
    this.#databaseUrl = databaseUrl;
    this.#log = log;
  }

  /** NOTIFY takes a lock that serialises commits, so hints are gathered and sent outside any write. */
  readonly publish = (audience: Audience, hint: Hint): void => {
    this.#unsent.add(`${audience} ${hint}`);
    this.#flushIn(COALESCE_MS);
  };

  async listen(): Promise<void> {
    const client = await connectOrExplain(this.#databaseUrl);
    client.on('error', (err) => this.#log.warn({ err }, 'hint listener lost'));
    client.on('notification', ({ payload = '' }) => this.emit('hints', payload.split('\n').map(readLine)));
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => this.#listenAgain());
    this.#listener = client;
    if (this.#isClosed) await client.end();
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#flush();
    await this.#listener?.end();
  }

  #listenAgain(): void {
    setTimeout(() => {
      if (this.#isClosed) return;
      this.listen().then(
        () => this.emit('gap'),
        () => this.#listenAgain(),
      );
    }, RETRY_MS).unref();
  }

  #flushIn(delayMs: number): void {
    if (!this.#isClosed) this.#flushTimer ??= setTimeout(() => void this.#flush(), delayMs);
  }

  async #flush(): Promise<void> {
    clearTimeout(this.#flushTimer);
    this.#flushTimer = undefined;
    const lines = [...this.#unsent];
    this.#unsent.clear();
    try {
      for (let start = 0; start < lines.length; start += LINES_PER_NOTIFICATION) {
        const payload = lines.slice(start, start + LINES_PER_NOTIFICATION).join('\n');
        await notifyNodes({ db: this.#db }, { payload });
      }
    } catch (err) {
      this.#log.warn({ err }, 'hints not sent');
      for (const line of lines) this.#unsent.add(line);
      this.#flushIn(RETRY_MS);
    }
  }
}

function readLine(line: string): AddressedHint {
  const [audience, hint] = line.split(' ') as [Audience, Hint];
  return { audience, hint };
}
