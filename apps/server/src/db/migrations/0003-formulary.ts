import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table formularies (
      facility_id uuid primary key references facilities,
      version integer not null default 0,
      stamp uuid not null default gen_random_uuid(),
      terms jsonb not null default '[]'
    );

    create table products (
      id uuid primary key,
      facility_id uuid not null references formularies,
      version integer not null,
      source text not null check (source in ('hospital', 'file', 'form')),
      is_retired boolean not null,
      entry jsonb not null,
      drug jsonb not null
    );
    create index on products (facility_id);

    create table unknown_scans (
      record_id uuid primary key references records,
      facility_id uuid not null references facilities,
      code text not null,
      user_id uuid not null references users,
      ordered_name text,
      scanned_at timestamptz not null,
      is_dismissed boolean not null default false
    );
    create index on unknown_scans (facility_id, code);
  `.execute(db);
}
