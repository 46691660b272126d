import type { Id } from '@bedside/clinical/fields';
import { isExpression, type RawBuilder, sql } from 'kysely';
import { hideFromPlanner } from './prepared-query.ts';

/** For `where('id', '=', anyOf(ids))`. Unlike `in`, it takes an empty list and is one parameter. */
export function anyOf(ids: readonly Id[] | RawBuilder<readonly Id[]>): RawBuilder<Id> {
  return isExpression(ids) ? sql`any(${hideFromPlanner(ids, 'uuid[]')})` : sql`any(${ids}::uuid[])`;
}
