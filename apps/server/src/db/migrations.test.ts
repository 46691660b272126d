import { createLog } from '../log.ts';
import { expect, onTestFinished, test } from 'vitest';
import { sql } from 'kysely';
import { createDatabase } from '../../../../test/support/database.ts';
import { createMigrator, createPool, Database, migrate } from './database.ts';

async function openDatabaseAt(migrationName: string) {
  const database = await createDatabase('test');
  const pool = createPool(database.url, createLog('silent'));
  onTestFinished(async () => {
    await pool.end();
    await database.drop();
  });
  const db = new Database(pool);
  const { error } = await createMigrator(db).migrateTo(migrationName);
  if (error) throw error;
  return db;
}

test('users stored before the search column keep their fields and get a search text', async () => {
  const db = await openDatabaseAt('0012-board');
  await sql`
    insert into facilities (code, name, time_zone, shift_times, ward_times) values ('ALDER', 'Alder', 'UTC', '{}', '{}');
    insert into users (facility_id, auth_subject, role, display_name, badge_barcode)
    select id, 'IDuarte', 'nurse', 'Inês Duarte', 'STAFF-1' from facilities`.execute(db);
  const storedUser = await db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
  await migrate(db);
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([
    { ...storedUser, searchText: 'ines duarte iduarte' },
  ]);
});
