import { createPool, Database, migrate } from '@bedside/server/db/database';
import { createLog } from '@bedside/server/log';
import { createDatabase, dropTemplateAndCopies } from './database.ts';

/**
 * Global setup. Migrates one database, which each worker copies, and returns its teardown.
 * An unreachable PostgreSQL is reported here in one line, and not as a failure in every file.
 */
export default async function createTemplateDatabase() {
  const template = await createDatabase('test').catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
  const pool = createPool(template.url, createLog('error'));
  await migrate(new Database(pool));
  await pool.end();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return () => dropTemplateAndCopies(template.name);
}
