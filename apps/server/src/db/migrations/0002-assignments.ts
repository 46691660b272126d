import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table shift_teams (
      unit_id uuid not null references units,
      shift_date date not null,
      shift text not null check (shift in ('day', 'night')),
      published boolean not null,
      charge_user_id uuid not null references users,
      nurse_ids uuid[] not null,
      version integer not null,
      saved_by uuid not null references users,
      saved_at timestamptz not null,
      primary key (unit_id, shift_date, shift, published)
    );

    create table assignments (
      id uuid primary key default gen_random_uuid(),
      unit_id uuid not null references units,
      patient_id uuid not null references patients,
      user_id uuid not null references users,
      shift_date date not null,
      shift text not null check (shift in ('day', 'night')),
      published boolean not null,
      accepted_at timestamptz,
      ended_at timestamptz
    );
    create unique index on assignments (unit_id, shift_date, shift, published, patient_id) where ended_at is null;
    create index on assignments (user_id, shift_date);
    create index on assignments (patient_id, shift_date);

    create table break_covers (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      cover_user_id uuid not null references users check (cover_user_id <> user_id),
      state text not null check (state in ('asked', 'declined', 'covering', 'ended')),
      asked_at timestamptz not null,
      accepted_at timestamptz,
      ends_at timestamptz not null
    );
    create index on break_covers (user_id, ends_at);
    create index on break_covers (cover_user_id, ends_at);
  `.execute(db);
}
