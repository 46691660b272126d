import { hash } from 'node:crypto';
import { connectOrExplain } from '@bedside/server/db/database';
import type pg from 'pg';

const TABLE_COLUMNS = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
  group by table_name`;

interface Table {
  name: string;
  columns: string;
}

/** Foreign keys are checked at the end of a statement, so one statement restores all of `tables`. */
function buildRestoreSql(tables: Table[]) {
  // The insert counts the deleted rows only to make PostgreSQL run the delete first.
  const steps = tables.map(
    ({ name, columns }, index) => `
      deleted_${index} as (
        delete from ${name} t where t::text not in (select s::text from snapshot.${name} s) returning 1),
      inserted_${index} as (
        insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name} s
        where s::text not in (select t::text from ${name} t) and (select count(*) from deleted_${index}) >= 0)`,
  );
  return `with ${steps.join()} select`;
}

/** Disabling the append-only triggers for each restore would discard every connection's query plans. */
async function exemptFromTriggers(client: pg.Client) {
  const { rows } = await client.query(
    'select pg_get_triggerdef(oid) as sql from pg_trigger where not tgisinternal',
  );
  const condition = "WHEN (current_setting('snapshot.is_exempt', true) is null)";
  for (const { sql } of rows)
    await client.query(sql.replace('CREATE', 'CREATE OR REPLACE').replace('EXECUTE', `${condition} EXECUTE`));
  await client.query('set snapshot.is_exempt = on');
}

/** Copies every table, so that many destructive requests can share one database. */
export async function createSnapshot(databaseUrl: string) {
  const client = await connectOrExplain(databaseUrl);
  // JIT compilation of a query over every table takes far longer than running it.
  await client.query('set jit = off; create schema snapshot');
  await exemptFromTriggers(client);
  const { rows: tables } = await client.query<Table>(TABLE_COLUMNS);
  const runForEveryTable = (toSql: (name: string) => string) =>
    client.query(tables.map(({ name }) => toSql(name)).join(';'));
  await runForEveryTable((name) => `create table snapshot.${name} as table ${name}`);

  const text = tables
    .map(({ name }) => `select '${name} ' || t::text as row from ${name} t`)
    .join(' union all ');
  const readRows = async () =>
    new Set((await client.query<{ row: string }>({ name: 'read-rows', text })).rows.map(({ row }) => row));
  const originalRows = await readRows();

  /** Inserted, deleted and updated rows, each as its table's name followed by its values. */
  const listChangedRows = async () => [...(await readRows()).symmetricDifference(originalRows)];

  const restore = async () => {
    const changedRows = await listChangedRows();
    const changedTables = tables.filter(({ name }) => changedRows.some((row) => row.startsWith(`${name} `)));
    if (changedTables.length === 0) return;
    const restoreSql = buildRestoreSql(changedTables);
    await client.query({ name: hash('sha1', restoreSql), text: restoreSql });
    // A delete can cascade to a table that had not changed.
    await restore();
  };

  return {
    listChangedRows,
    restore,
    alterEveryTable: (action: string) => runForEveryTable((name) => `alter table ${name} ${action}`),
    close: () => client.end(),
  };
}
