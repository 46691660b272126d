import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table threads (
      id uuid primary key references records,
      patient_id uuid references patients,
      unit_id uuid not null references units,
      context_type text not null check (context_type in ('patient', 'order', 'alert')),
      context_id uuid not null,
      chat_channel_id text not null,
      order_kind text check (order_kind in ('medication', 'lab')),
      subject text,
      roles text[] not null,
      last_sequence integer not null default 0,
      last_message_at timestamptz not null
    );
    create index on threads (unit_id, last_message_at);
    create index on threads (patient_id, last_message_at);

    create table messages (
      thread_id uuid not null references threads,
      sequence integer not null,
      record_id uuid not null references records,
      user_id uuid not null references users,
      is_urgent boolean not null,
      primary key (thread_id, sequence)
    );

    create table thread_people (
      thread_id uuid not null references threads,
      user_id uuid not null references users,
      is_named boolean not null,
      read_sequence integer not null,
      primary key (thread_id, user_id)
    );
  `.execute(db);
}
