import { connectOrExplain } from '@bedside/server/db/database';

const TABLE_COLUMNS = `
  select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns join information_schema.tables using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
  group by table_name`;

/** Copies every table, so that many destructive requests can share one database. */
export async function createSnapshot(databaseUrl: string) {
  const client = await connectOrExplain(databaseUrl);
  const { rows: tables } = await client.query<{ name: string; columns: string }>(TABLE_COLUMNS);
  const joinTables = (separator: string, toSql: (name: string, columns: string, index: number) => string) =>
    tables.map(({ name, columns }, index) => toSql(name, columns, index)).join(separator);

  const readRows = async () => {
    const query = joinTables(' union all ', (name) => `select '${name} ' || t::text as text from ${name} t`);
    return new Set(
      (await client.query<{ text: string }>({ name: 'read-rows', text: query })).rows.map(({ text }) => text),
    );
  };
  await client.query('create schema snapshot');
  await client.query(joinTables(';', (name) => `create table snapshot.${name} as table ${name}`));
  const originalRows = await readRows();

  /** Inserted, deleted and updated rows, each as its table's name followed by its values. */
  const listChangedRows = async () => [...(await readRows()).symmetricDifference(originalRows)];

  // Foreign keys are checked at the end of a statement, so all tables are deleted in one and inserted in one.
  const restoreSql = `
    set constraints all immediate;
    ${joinTables(';', (name) => `alter table ${name} disable trigger user`)};
    with ${joinTables(',', (name, _, index) => `t${index} as (delete from ${name})`)} select;
    with ${joinTables(',', (name, columns, index) => `t${index} as (insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name})`)} select;
    ${joinTables(';', (name) => `alter table ${name} enable trigger user`)}`;

  return {
    listChangedRows,
    restore: async () => {
      if ((await listChangedRows()).length > 0) await client.query(restoreSql);
    },
    alterEveryTable: (action: string) =>
      client.query(joinTables(';', (name) => `alter table ${name} ${action}`)),
    close: () => client.end(),
  };
}
