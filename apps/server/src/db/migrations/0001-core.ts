import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table facilities (
      id uuid primary key default gen_random_uuid(),
      code text not null unique check (code = upper(code)),
      name text not null,
      license_status text not null default 'expired' check (license_status in ('active', 'expired')),
      license_expires date,
      interface_url text,
      time_zone text not null,
      shift_times jsonb not null,
      ward_times jsonb not null,
      staff_stamp uuid not null default gen_random_uuid(),
      version integer not null default 1
    );

    create table identity_providers (
      facility_id uuid primary key references facilities,
      issuer text not null,
      client_id text not null,
      sealed_client_secret text not null
    );

    create table units (
      id uuid primary key default gen_random_uuid(),
      facility_id uuid not null references facilities,
      name text not null,
      external_id text,
      printer_address text,
      downtime_since timestamptz,
      version integer not null default 1,
      unique (facility_id, external_id)
    );
    create unique index on units (facility_id, lower(name));

    create table users (
      id uuid primary key default gen_random_uuid(),
      facility_id uuid not null references facilities,
      auth_subject text not null,
      role text not null check (role in ('nurse', 'charge', 'admin')),
      display_name text not null,
      badge_barcode text,
      active boolean not null default true,
      version integer not null default 1,
      unique (facility_id, auth_subject),
      unique (facility_id, badge_barcode) deferrable
    );

    create table unit_members (
      user_id uuid not null references users,
      unit_id uuid not null references units,
      primary key (user_id, unit_id)
    );
    create index on unit_members (unit_id);

    create table authorization_codes (
      digest text primary key,
      user_id uuid not null references users,
      redirect_uri text not null,
      code_challenge text not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      started_at timestamptz not null,
      expires_at timestamptz not null,
      refresh_generation integer not null default 0,
      ended_as text check (ended_as in ('signed-out', 'lost-phone'))
    );
    create index on sessions (user_id, expires_at);

    create table patients (
      id uuid primary key,
      facility_id uuid not null references facilities,
      external_id text,
      mrn text not null,
      name text not null,
      birth_date date,
      sex text not null check (sex in ('female', 'male', 'other', 'unknown')),
      wristband_code text not null,
      retired_bands jsonb not null,
      allergy_status text not null check (allergy_status in ('not-assessed', 'none-known', 'listed')),
      allergies jsonb not null,
      is_infant boolean not null,
      mother_id uuid references patients,
      stay_id uuid not null unique,
      hospital_read_at timestamptz,
      unique (facility_id, external_id),
      unique (facility_id, wristband_code)
    );
    create index on patients (facility_id, mrn);
    create index on patients (facility_id, upper(mrn));
    create index on patients using gin (retired_bands jsonb_path_ops);
    create index on patients (mother_id) where mother_id is not null;

    create table stays (
      id uuid primary key,
      patient_id uuid not null references patients,
      external_id text,
      unit_id uuid not null references units,
      room text not null,
      admitted_at timestamptz not null,
      registered_at timestamptz not null,
      discharged_at timestamptz
    );
    create unique index on stays (patient_id) where discharged_at is null;
    create index on stays (patient_id, admitted_at);
    create index on stays (unit_id) where discharged_at is null;
    alter table patients add foreign key (stay_id) references stays deferrable initially deferred;

    create table departures (
      patient_id uuid not null references patients,
      unit_id uuid not null references units,
      at timestamptz not null
    );
    create index on departures (patient_id, at);
    create index on departures (unit_id, at);

    create table records (
      id uuid primary key,
      facility_id uuid not null,
      user_id uuid not null references users,
      patient_id uuid references patients,
      stay_id uuid,
      kind text not null,
      body jsonb not null,
      band jsonb,
      occurred_at timestamptz not null,
      documented_at timestamptz not null,
      received_at timestamptz not null,
      original_id uuid not null,
      version integer not null,
      correction jsonb,
      flags jsonb not null,
      digest text not null,
      in_chart_until timestamptz,
      ends_with_stay boolean not null,
      unique (original_id, version),
      check ((version = 1) = (correction is null))
    );
    create index on records (patient_id, in_chart_until, kind) where in_chart_until is not null;
    create index on records (patient_id) where version > 1;
    create index on records (patient_id, kind, occurred_at, id);

    create table held_facts (
      id uuid not null,
      digest text not null,
      facility_id uuid not null references facilities,
      unit_id uuid references units,
      user_id uuid not null references users,
      fact jsonb not null,
      refusals jsonb not null,
      received_at timestamptz not null,
      primary key (id, digest)
    );
    create index on held_facts (unit_id, received_at);

    create table deliveries (
      record_id uuid primary key references records,
      sync_state text not null default 'pending' check (sync_state in ('pending', 'sent', 'failed')),
      cause jsonb,
      attempts integer not null default 0,
      next_attempt_at timestamptz
    );
    create index on deliveries (next_attempt_at) where sync_state <> 'sent';

    create table audit_events (
      id uuid primary key default gen_random_uuid(),
      facility_id uuid not null,
      user_id uuid,
      patient_id uuid,
      unit_id uuid,
      record_id uuid,
      action text not null,
      outcome text not null check (outcome in ('ok', 'mismatch', 'override', 'refused')),
      detail jsonb not null,
      at timestamptz not null,
      received_at timestamptz not null
    );
    create index on audit_events (facility_id, at);
    create index on audit_events (user_id, at);
    create index on audit_events (patient_id, at);
    create index on audit_events (unit_id, at);
    create index on audit_events (facility_id, outcome, at) where outcome <> 'ok';

    create function refuse_change() returns trigger language plpgsql as $$
      begin raise exception '% is append-only', tg_table_name; end
    $$;
    -- Statement triggers, because TRUNCATE passes row triggers.
    create trigger append_only before update or delete or truncate on records
      for each statement execute function refuse_change();
    create trigger append_only before update or delete or truncate on held_facts
      for each statement execute function refuse_change();
    create trigger append_only before update or delete or truncate on audit_events
      for each statement execute function refuse_change();
  `.execute(db);
}
