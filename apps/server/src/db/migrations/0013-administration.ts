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

    -- The safety report reads a unit's doses from this index alone.
    create index on audit_events (unit_id, at) include (patient_id, record_id)
      where action = 'dose' and outcome <> 'refused';

    alter table hospital_links add column has_new_settings boolean not null default false;
    alter table hospital_reads add column read_at timestamptz;
    update hospital_reads reads set read_at = hospital_read_at
    from patients join stays on stays.id = stay_id
    where (patients.facility_id, patients.external_id) = (reads.facility_id, reads.external_id)
      and discharged_at is null;
    create index on hospital_reads (facility_id) where cause is not null;

    -- Without the second condition, the planner scans this whole index to list one unit's patients.
    drop index stays_external_id_idx;
    create index on stays (external_id) where discharged_at is null and external_id is not null;
  `.execute(db);
}
