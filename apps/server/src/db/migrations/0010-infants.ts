import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table mother_links (
      infant_id uuid not null references patients,
      mother_id uuid not null references patients,
      linked_by uuid references users,
      linked_at timestamptz not null,
      primary key (infant_id, mother_id)
    );

    create table milk_containers (
      id uuid primary key,
      mother_id uuid not null references patients,
      barcode text not null unique,
      expressed_at timestamptz not null,
      storage text not null check (storage in ('fresh', 'refrigerated', 'frozen', 'thawed')),
      expires_at timestamptz not null,
      volume_ml numeric not null
    );
    create index on milk_containers (mother_id);

    create index on records ((body ->> 'motherId')) where body ->> 'motherId' is not null;

    create view feedings as
      select
        id,
        patient_id as infant_id,
        (body ->> 'containerId')::uuid as container_id,
        user_id,
        (body ->> 'volumeMl')::numeric as volume_ml,
        occurred_at as fed_at
      from records
      where kind = 'feeding'
        and not coalesce((correction ->> 'enteredInError')::boolean, false)
        and not exists (
          select from records newer
          where newer.original_id = records.original_id and newer.version > records.version
        );
  `.execute(db);
}
