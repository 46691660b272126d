import type { Id } from '@bedside/clinical/fields';
import { type RawBuilder, sql } from 'kysely';

/** For `where('id', '=', anyOf(ids))`. Unlike `in`, it takes an empty list and is one parameter. */
export function anyOf(ids: readonly Id[] | RawBuilder<readonly Id[]>): RawBuilder<Id> {
  return sql`any(${ids}::uuid[])`;
}
