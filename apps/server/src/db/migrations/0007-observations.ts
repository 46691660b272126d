import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- For reports: the newest version of each observation, less those entered in error.
    create view observations as
    select
      records.id,
      patient_id,
      user_id,
      kind,
      body as "values",
      occurred_at as recorded_at,
      coalesce(deliveries.sync_state, 'sent') as sync_state
    from records
    left join deliveries on deliveries.record_id = records.id
    where kind in ('vitals', 'intake', 'output', 'rounding', 'assessment', 'procedure')
      and (correction ->> 'enteredInError') is distinct from 'true'
      and not exists (
        select from records newer
        where newer.original_id = records.original_id and newer.version > records.version
      );
  `.execute(db);
}
