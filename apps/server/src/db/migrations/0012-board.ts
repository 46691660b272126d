import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table check_ins (
      session_id uuid primary key references sessions on delete cascade,
      at timestamptz not null
    );

    create table flag_reviews (
      record_id uuid primary key references records,
      reviewed_by uuid references users,
      reviewed_at timestamptz,
      note text
    );
    create index on flag_reviews (record_id) where reviewed_at is null;

    create table held_fact_reviews (
      fact_id uuid not null,
      digest text not null,
      outcome text not null check (outcome in ('accept', 'dismiss')),
      reviewed_by uuid not null references users,
      reviewed_at timestamptz not null,
      note text not null,
      primary key (fact_id, digest)
    );
  `.execute(db);
}
