import { promises as fs } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';
import type { Logger } from 'pino';
import { Problem } from '../problem.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

function columnTypes(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // pg would make a local-midnight Date of a date, which moves birth dates by a day.
  types.setTypeParser(pg.types.builtins.DATE, (day) => day);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
  return types;
}

export function connectDatabase(databaseUrl: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types: columnTypes(),
    connectionTimeoutMillis: 10_000,
  });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => undefined);
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** One connection, or one line that says why not and what to do. */
export async function connectOrExplain(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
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

/** Safe to run from several nodes at once: Kysely takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
