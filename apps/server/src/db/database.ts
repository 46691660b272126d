import { promises as fs } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient, sql } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';
import type { Logger } from 'pino';
import { Problem } from '../problem.ts';
import { createColumnTypes } from './column-types.ts';
import type { Tables } from './tables.ts';

type Query = (config: pg.QueryConfig | pg.QueryArrayConfig) => Promise<pg.QueryResult>;

/** The pool, or the one connection of a transaction. */
export interface ConnectionSource {
  query: Query;
  /** Only a transaction has this. */
  defer?: (statement: Promise<unknown>) => void;
  connect: () => Promise<{ query: Query; release: (isBroken?: boolean) => void }>;
}

class ColumnNames extends CamelCasePlugin {
  getPropertyName(columnName: string): string {
    return this.camelCase(columnName);
  }
}

const columnNames = new ColumnNames({ maintainNestedObjectKeys: true });

function createDialect(source: ConnectionSource): PostgresDialect {
  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await source.connect();
    // The cast leaves out the overload for cursors, which a pipelined connection does not support.
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({ text, values });
    return { query, release: client.release } as unknown as PostgresPoolClient;
  };
  return new PostgresDialect({ pool: { connect, end: () => Promise.resolve(), options: {} } });
}

export class Database extends Kysely<Tables> {
  readonly #source: ConnectionSource;

  constructor(source: ConnectionSource) {
    super({ dialect: createDialect(source), plugins: [columnNames] });
    this.#source = source;
  }

  /**
   * Lets a transaction carry on without the result of a prepared query that it has just called, which saves a
   * round trip. If `statement` fails, so does the transaction. Outside a transaction it waits as usual.
   */
  async defer(statement: Promise<unknown>): Promise<void> {
    if (this.#source.defer) this.#source.defer(statement);
    else await statement;
  }

  /** For `prepareQuery`. Kysely's driver cannot name a statement. */
  async executePrepared<Row>(statement: pg.QueryConfig): Promise<Row[]> {
    const { fields, rows } = await this.#source.query({ ...statement, rowMode: 'array' });
    const propertyNames = fields.map(({ name }) => columnNames.getPropertyName(name));
    return rows.map((values: unknown[]) => {
      const row: Record<string, unknown> = {};
      propertyNames.forEach((name, index) => (row[name] = values[index]));
      return row as Row;
    });
  }
}

/** With PostgreSQL's default costs, which assume spinning disks, it scans every user to find five of them. */
const SESSION_SETTINGS = `set random_page_cost = 1.1; set jit = off; set time zone 'UTC'`;

export function createPool(databaseUrl: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: createColumnTypes(),
    connectionTimeoutMillis: 10_000,
    pipeline: true,
    // A new connection has to prepare every statement again.
    idleTimeoutMillis: 300_000,
  });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.query(SESSION_SETTINGS).catch((err: unknown) => log.warn({ err }, 'session settings not applied'));
  });
  return pool;
}

/** One connection, or one line that says why not and what to do. */
export async function connectOrExplain(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A connection can be lost before the caller can listen, and an unhandled error event ends the process.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const cause = error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new Problem(
      'upstream',
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in .env.',
    );
  }
}

const migrationFolder = path.join(import.meta.dirname, 'migrations');
const migrationProvider = new FileMigrationProvider({ fs, path, migrationFolder });

export function createMigrator(db: Database): Migrator {
  return new Migrator({ db, provider: migrationProvider });
}

async function listAppliedMigrations(db: Database): Promise<string[]> {
  const { rows: tables } =
    await sql`select from pg_class where oid = to_regclass('kysely_migration')`.execute(db);
  if (tables.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

/** Safe to run from several nodes at once: Kysely takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const applied = new Set(await listAppliedMigrations(db));
  const available = new Set(Object.keys(await migrationProvider.getMigrations()));
  // The migrator reads every column of the database twice, even when it has nothing to do.
  if (applied.symmetricDifference(available).size === 0) return;
  const { error } = await createMigrator(db).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
