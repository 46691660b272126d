import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { connectOrExplain } from '@bedside/server/db/database';
import { Problem } from '@bedside/server/problem';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const EMPTY_TEMPLATE = 'template0';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function execute(databaseUrl: string, statement: string) {
  const client = await connectOrExplain(databaseUrl);
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

function getServerUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env.DATABASE_URL ?? DEFAULT_URL;
}

async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await execute(serverUrl, `drop database ${name} with (force)`);
}

/** Drops `template` and every database that `createDatabase` copied from it. */
export async function dropTemplateAndCopies(template: string): Promise<void> {
  const serverUrl = getServerUrl();
  const { rows } = await execute(
    serverUrl,
    `select datname from pg_database where starts_with(datname, '${template}')`,
  );
  for (const { datname } of rows) await dropDatabase(serverUrl, datname);
}

/** A new database on the PostgreSQL server that `DATABASE_URL` names. The default `template` is empty. */
export async function createDatabase(
  purpose: 'dev' | 'test' | 'bench',
  template = EMPTY_TEMPLATE,
): Promise<ScratchDatabase> {
  const serverUrl = getServerUrl();
  const prefix = template === EMPTY_TEMPLATE ? `bedside_${purpose}` : template;
  const name = `${prefix}_${randomBytes(6).toString('hex')}`;
  await execute(serverUrl, `create database ${name} encoding 'UTF8' template ${template}`).catch(
    (error: unknown) => {
      if (error instanceof Problem) throw error;
      throw new Problem(
        'upstream',
        `Cannot create a database (${String(error)}). Give DATABASE_URL's user CREATEDB.`,
      );
    },
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => dropDatabase(serverUrl, name) };
}
