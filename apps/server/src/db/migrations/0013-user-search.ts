import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Removes case and diacritics. The unaccent extension would need more rights than creating tables does.
    create function to_search_text(value text) returns text language sql immutable
      return lower(regexp_replace(normalize(value, nfd), '[\\u0300-\\u036f]', '', 'g'));

    alter table users add column search_text text not null
      generated always as (to_search_text(display_name || ' ' || auth_subject)) stored;
    create index on users (facility_id, display_name, id);
    create index on users (facility_id) where role = 'admin';
  `.execute(db);
}
