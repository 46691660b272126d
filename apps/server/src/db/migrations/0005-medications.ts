import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table dose_claims (
      patient_id uuid not null references patients,
      order_id uuid not null,
      due_at timestamptz,
      user_id uuid not null references users,
      claimed_at timestamptz not null,
      lapses_at timestamptz not null
    );
    create unique index on dose_claims (patient_id, order_id, coalesce(due_at, 'infinity'), user_id);

    create table doses_elsewhere (
      patient_id uuid primary key references patients,
      doses jsonb not null
    );

    create view med_administrations as
      select
        records.id,
        (body ->> 'orderId')::uuid as order_id,
        patient_id,
        user_id,
        (select band ->> 'code' from records original where original.id = records.original_id) as scanned_patient_code,
        body -> 'packs' -> 0 ->> 'code' as scanned_med_code,
        body ->> 'identifiedBy' as identified_by,
        (body ->> 'doseGiven')::numeric as dose_given,
        body ->> 'doseUnit' as dose_unit,
        body ->> 'route' as route,
        body ->> 'site' as site,
        body ->> 'status' as status,
        coalesce(
          body ->> 'reason',
          (select string_agg(value, '; ' order by key) from jsonb_each_text(body -> 'overrides'))
        ) as reason,
        (body ->> 'dueAt')::timestamptz as due_at,
        occurred_at,
        documented_at,
        (body -> 'witness' ->> 'userId')::uuid as witness_user_id,
        coalesce(sync_state, 'sent') as sync_state
      from records
      left join deliveries on record_id = records.id
      where kind = 'dose'
        and (correction ->> 'enteredInError')::boolean is not true
        and not exists (
          select from records later where later.original_id = records.original_id and later.version > records.version
        );
  `.execute(db);
}
