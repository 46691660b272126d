import { emptyEntry, readProductEntry } from '@bedside/clinical/drugs';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../../../test/support/database.ts';
import { loadFormularyAsOf } from '../features/formulary/history.ts';
import { createLog } from '../log.ts';
import { createMigrator, createPool, Database, migrate } from './database.ts';

/** Has one facility. */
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
  await sql`
    insert into facilities (code, name, time_zone, shift_times, ward_times)
    values ('ALDER', 'Alder', 'UTC', '{}', '{}')`.execute(db);
  return db;
}

test('users stored before the search column keep their fields and get a search text', async () => {
  const db = await openDatabaseAt('0012-board');
  await sql`
    insert into users (facility_id, auth_subject, role, display_name, badge_barcode)
    select id, 'IDuarte', 'nurse', 'Inês Duarte', 'STAFF-1' from facilities`.execute(db);
  const storedUser = await db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
  await migrate(db);
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([
    { ...storedUser, searchText: 'ines duarte iduarte' },
  ]);
});

test("followed patients keep their schedule and get their patient's last read", async () => {
  const db = await openDatabaseAt('0012-board');
  const readAt = '2027-02-10T15:00:00.000Z';
  await sql
    .raw(
      `
    insert into units (facility_id, name) select id, '4 West' from facilities;
    insert into patients (id, facility_id, external_id, mrn, name, sex, wristband_code, retired_bands,
      allergy_status, allergies, is_infant, stay_id, hospital_read_at)
    select gen_random_uuid(), id, 'admitted', '1', 'Doe, Jane', 'female', '1', '[]', 'none-known', '[]', false,
      gen_random_uuid(), '${readAt}' from facilities;
    insert into stays (id, patient_id, unit_id, room, admitted_at, registered_at)
    select stay_id, patients.id, units.id, '401', now(), now() from patients, units;
    insert into hospital_links (facility_id, version, settings, next_poll_at, seen_changes)
    select id, 1, '{}', now(), '[]' from facilities;
    insert into hospital_reads (facility_id, external_id, due_at)
    select id, unnest(array['admitted', 'unread']), now() from facilities`,
    )
    .execute(db);
  const selectReads = db.selectFrom('hospitalReads').selectAll().orderBy('externalId');
  const [admitted, unread] = await selectReads.execute();
  await migrate(db);
  expect(await selectReads.execute()).toEqual([
    { ...admitted, readAt },
    { ...unread, readAt: null },
  ]);
});

test('a product stored before the change history is in the formulary as of any time', async () => {
  const db = await openDatabaseAt('0012-board');
  const entry = { ...emptyEntry, name: 'Digoxin 125 mcg tablet', highAlert: true };
  const [entryJson, drugJson] = [JSON.stringify(entry), JSON.stringify(readProductEntry(entry, []))];
  await sql`insert into formularies (facility_id, version) select id, 1 from facilities`.execute(db);
  await sql`
    insert into products (id, facility_id, version, source, is_retired, entry, drug)
    select gen_random_uuid(), id, 1, 'form', false, ${entryJson}::jsonb, ${drugJson}::jsonb from facilities`.execute(
    db,
  );
  await migrate(db);
  const { id } = await db.selectFrom('facilities').select('id').executeTakeFirstOrThrow();
  const { products } = await loadFormularyAsOf({ db }, id, '2020-01-01T00:00:00.000Z');
  expect(products).toMatchObject([{ name: entry.name, highAlert: true }]);
});
