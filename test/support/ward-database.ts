import pg from 'pg';
import { createDatabase, type ScratchDatabase } from './database.ts';

const COUNT_SCHEMA_OBJECTS = `
  select (select count(*) from pg_class) + (select count(*) from pg_attribute)
    + (select count(*) from pg_constraint) + (select count(*) from pg_trigger) as count`;

const LIST_TABLES = `
  select oid::regclass::text as name,
    exists (select from pg_trigger where tgrelid = pg_class.oid and not tgisinternal) as "hasTriggers"
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace and relname not like 'kysely%'`;

/** Foreign keys are checked at the end of a statement, so one statement deletes from all of `tables`. */
function buildDeleteSql(tables: { name: string; hasTriggers: boolean }[]) {
  const setTriggers = (action: string) =>
    tables
      .filter(({ hasTriggers }) => hasTriggers)
      .map(({ name }) => `alter table ${name} ${action} trigger user`);
  const deletes = tables.map(({ name }, index) => `deleted_${index} as (delete from ${name})`);
  return [
    'set constraints all immediate',
    ...setTriggers('disable'),
    `with ${deletes.join()} select`,
    ...setTriggers('enable'),
  ].join(';');
}

interface WardDatabase {
  url: string;
  release: () => Promise<void>;
}

const idleDatabases: WardDatabase[] = [];

async function makeReusable({ url, drop }: ScratchDatabase): Promise<WardDatabase> {
  const pool = new pg.Pool({ connectionString: url, max: 1, idleTimeoutMillis: 0, allowExitOnIdle: true });
  // The global teardown drops the database under an idle connection.
  pool.on('error', () => undefined);
  const countSchemaObjects = async () => (await pool.query(COUNT_SCHEMA_OBJECTS)).rows[0].count;
  const originalCount = await countSchemaObjects();
  const deleteSql = buildDeleteSql((await pool.query(LIST_TABLES)).rows);

  const release = async () => {
    if ((await countSchemaObjects()) === originalCount) {
      await pool.query(deleteSql);
      idleDatabases.push({ url, release });
    } else {
      await pool.end();
      await drop();
    }
  };
  return { url, release };
}

/**
 * A database with no rows, for one ward. Under a test runner it is a copy of the migrated template, and is reused
 * unless the test changed its schema: deleting the rows costs far less than another copy.
 */
export async function acquireDatabase(): Promise<WardDatabase> {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  if (template) return idleDatabases.pop() ?? makeReusable(await createDatabase('test', template));
  const { url, drop } = await createDatabase('test');
  return { url, release: drop };
}
