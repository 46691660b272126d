import type { Id } from '@bedside/clinical/fields';
import type { FactKind } from '@bedside/clinical/records';
import type { Day, Instant } from '@bedside/clinical/time';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../db/database.ts';

export interface ReportScope {
  db: Database;
  unitId: Id;
  zoneName: string;
  since: Instant;
  now: Instant;
}

/** The Monday of the facility week that contains the timestamp in `column`. */
export function selectWeek({ zoneName }: ReportScope, column: string): RawBuilder<Day> {
  return sql`date_trunc('week', ${sql.ref(column)} at time zone ${zoneName})::date`;
}

/** Restricts `records` to the newest version of each record of `kinds`, less those entered in error. */
export function isCurrentRecord(kinds: FactKind[]): RawBuilder<boolean> {
  return sql`
    records.kind in (${sql.join(kinds)})
    and (records.correction is null or not (records.correction ->> 'enteredInError')::boolean)
    and not exists (
      select from records newer
      -- The first two conditions are implied, and select the small index of corrections.
      where newer.patient_id = records.patient_id and newer.version > 1
        and newer.original_id = records.original_id and newer.version > records.version)`;
}
