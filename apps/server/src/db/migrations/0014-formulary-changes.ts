import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table formulary_changes (
      facility_id uuid not null references formularies,
      version integer not null,
      changed_at timestamptz not null,
      product_ids jsonb not null,
      previous_products jsonb not null,
      previous_terms jsonb,
      primary key (facility_id, version)
    );
  `.execute(db);
}
