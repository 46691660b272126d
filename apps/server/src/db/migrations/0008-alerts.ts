import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      facility_id uuid not null references facilities,
      unit_id uuid not null references units,
      patient_id uuid references patients,
      subject_id uuid not null,
      type text not null,
      priority text not null check (priority in ('low', 'medium', 'high', 'critical')),
      severity double precision not null,
      words text not null,
      record_id uuid references records,
      observed_at timestamptz not null,
      state text not null default 'open' check (state in ('open', 'acknowledged', 'escalated', 'resolved')),
      ack_by uuid references users,
      deadline timestamptz,
      reach text not null check (reach in ('nurse', 'charge', 'unit')),
      called_by uuid references users,
      notified_at timestamptz,
      notified_user_ids uuid[] not null default '{}',
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      escalated_at timestamptz,
      resolved_at timestamptz,
      history jsonb not null default '[]',
      version integer not null default 0,
      check ((state = 'resolved') = (resolved_at is not null)),
      check (deadline is null or state in ('open', 'escalated'))
    );
    create unique index on alerts (subject_id, type) where resolved_at is null;
    create index on alerts (unit_id, resolved_at);
    create index on alerts (patient_id, resolved_at);
    create index on alerts (facility_id, created_at);
    create index on alerts (deadline) where deadline is not null;

    create table round_deadlines (
      patient_id uuid primary key references patients,
      due_at timestamptz not null,
      alert_at timestamptz not null
    );
    create index on round_deadlines (alert_at);

    create table push_gateways (
      facility_id uuid primary key references facilities,
      address text,
      sealed_credential text,
      last_sent_at timestamptz,
      last_failure text,
      version integer not null
    );

    create table push_devices (
      token text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_devices (session_id);

    create table pushes (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      kind text not null,
      queued_at timestamptz not null,
      next_attempt_at timestamptz not null,
      unique (session_id, kind, queued_at)
    );
    create index on pushes (next_attempt_at);
  `.execute(db);
}
