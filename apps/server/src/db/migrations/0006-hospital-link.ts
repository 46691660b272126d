import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table hospital_links (
      facility_id uuid primary key references facilities,
      version integer not null,
      settings jsonb not null,
      sealed_client_secret text,
      sealed_private_key text,
      public_key jsonb,
      capabilities jsonb,
      next_poll_at timestamptz not null,
      polled_at timestamptz,
      census_at timestamptz,
      seen_changes jsonb not null,
      outage jsonb
    );

    create table hospital_reads (
      facility_id uuid not null references hospital_links on delete cascade,
      external_id text not null,
      due_at timestamptz not null,
      leased_until timestamptz,
      attempts integer not null default 0,
      cause jsonb,
      failing_since timestamptz,
      is_outage boolean not null default false,
      primary key (facility_id, external_id)
    );
    create index on hospital_reads (due_at);

    create index on stays (external_id) where discharged_at is null;

    create table patient_merges (
      merged_id uuid primary key references patients,
      survivor_id uuid not null references patients
    );

    create table carried_allergies (
      stay_id uuid not null references stays,
      allergy jsonb not null,
      primary key (stay_id, allergy)
    );

    create table delivered_parts (
      original_id uuid not null references records,
      name text not null,
      posted jsonb,
      posted_at timestamptz not null,
      resource_type text not null,
      external_id text,
      sent_version integer,
      primary key (original_id, name)
    );
    create index on delivered_parts (external_id) where external_id is not null;
  `.execute(db);
}
