import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table assignments (
      id uuid primary key default gen_random_uuid(),
      unit_id uuid not null references units,
      patient_id uuid not null references patients,
      user_id uuid not null references users,
      shift_date date not null,
      shift text not null check (shift in ('day', 'night')),
      published boolean not null,
      unique (unit_id, shift_date, shift, published, patient_id)
    );
    create index on assignments (user_id, shift_date);
  `.execute(db);
}
