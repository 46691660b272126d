import { createDatabase } from './database.ts';

/** Runs before any test, so that a missing PostgreSQL is one line and not a failure in every file. */
export default async function checkDatabase() {
  try {
    await (await createDatabase('test')).drop();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
