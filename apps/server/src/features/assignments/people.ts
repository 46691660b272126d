import type { Instant } from '@bedside/clinical/time';
import type { Person } from '@bedside/contract/assignments';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ValueOrPlaceholder } from '../../db/prepared-query.ts';

/** The user whom a column of the outer query names. */
export function person(column: `${string}.${string}`): RawBuilder<Person> {
  return sql`(
    select json_build_object('id', someone.id, 'displayName', someone.display_name)
    from users someone where someone.id = ${sql.ref(column)})`;
}

export function isSignedIn(
  userId: Expression<unknown>,
  now: ValueOrPlaceholder<Instant>,
): RawBuilder<boolean> {
  return sql`exists(
    select from sessions where sessions.user_id = ${userId} and ended_as is null and expires_at > ${now})`;
}
