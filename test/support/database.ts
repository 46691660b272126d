import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { connectOrExplain } from '@bedside/server/db/database';
import { Problem } from '@bedside/server/problem';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

async function execute(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectOrExplain(databaseUrl);
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new database on the PostgreSQL server that `DATABASE_URL` names. The default `template` is empty. */
export async function createDatabase(
  purpose: 'dev' | 'test' | 'bench',
  template = 'template0',
): Promise<ScratchDatabase> {
  if (existsSync('.env')) process.loadEnvFile();
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_URL;
  const name = `bedside_${purpose}_${randomBytes(6).toString('hex')}`;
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
  return { name, url: url.href, drop: () => execute(serverUrl, `drop database ${name} with (force)`) };
}
