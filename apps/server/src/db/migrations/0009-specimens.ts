import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lab_orders (
      id uuid primary key,
      patient_id uuid not null references patients,
      external_id text,
      tube integer not null,
      test text not null,
      container text,
      hospital_label text,
      priority text not null check (priority in ('stat', 'urgent', 'routine')),
      due_at timestamptz not null,
      instructions text,
      request_state text not null check (request_state in ('active', 'on-hold', 'cancelled', 'completed')),
      request_state_since timestamptz not null,
      hospital_collected_at timestamptz,
      cancelled_by uuid references users,
      version integer not null,
      label_barcode text not null,
      status text not null check (status in ('ordered', 'collected', 'cancelled')),
      collected_at timestamptz,
      collected_by uuid references users,
      unique (patient_id, external_id, tube)
    );
  `.execute(db);
}
