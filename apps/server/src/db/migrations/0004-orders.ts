import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table orders (
      id uuid primary key,
      patient_id uuid not null references patients,
      stay_id uuid not null references stays,
      external_id text,
      first_seen_at timestamptz not null,
      version integer not null,
      awaits_review boolean not null,
      source_digest text,
      ward_times jsonb,
      reviewed_digest text,
      unique (stay_id, external_id)
    );
    create index on orders (stay_id) where awaits_review;

    create table order_versions (
      order_id uuid not null references orders,
      version integer not null,
      changed_at timestamptz not null,
      content jsonb not null,
      inactive_since timestamptz,
      pauses jsonb not null,
      primary key (order_id, version)
    );
    create trigger append_only before update or delete or truncate on order_versions
      for each statement execute function refuse_change();

    create table order_spellings (
      facility_id uuid not null references facilities,
      kind text not null check (kind in ('frequency', 'route')),
      spelling text not null,
      meaning jsonb not null,
      decided_by uuid not null references users,
      decided_at timestamptz not null,
      primary key (facility_id, kind, spelling)
    );

    -- For reports. Dose and due time are those at which the order starts.
    create view med_orders as
      select
        id,
        patient_id,
        content ->> 'drugName' as drug_name,
        content ->> 'ndcBarcode' as ndc_barcode,
        (content #>> '{phases,0,dosing,low}')::numeric as dose,
        (content #>> '{phases,0,dosing,unit}')
          || case content #>> '{phases,0,dosing,kind}' when 'per-kilogram' then '/kg' else '' end as dose_unit,
        (select string_agg(route, '/') from jsonb_array_elements_text(content -> 'routes') route) as route,
        content ->> 'frequency' as frequency,
        (content #>> '{phases,0,startsAt}')::timestamptz as due_at,
        (content ->> 'windowMinutes')::integer as window_minutes,
        content ->> 'status' as status,
        (content ->> 'highAlert')::boolean as high_alert
      from orders
      join order_versions on order_id = id and order_versions.version = orders.version;
  `.execute(db);
}
