import type { Id } from '@bedside/clinical/fields';
import { roleSchema } from '@bedside/clinical/staff';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import type { getUsers, User } from '@bedside/contract/staff';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { NotPermitted } from '../../problem.ts';
import { getLabel } from '../audit/labels.ts';
import { selectUsers, type StoredUser } from './users.ts';

const PAGE_SIZE = 50;
/** What the Staff screen shows for a nurse without units. */
const NO_UNIT_LABEL = 'No unit';

function toUser({ badgeBarcode, ...user }: StoredUser): User {
  return { ...user, hasBadge: badgeBarcode !== null };
}

/** Whether `term` occurs in a user's name, subject, role or unit names, ignoring case and diacritics. */
function matchesTerm(facilityId: Id, term: string): RawBuilder<boolean> {
  const containsTerm = (text: unknown): RawBuilder<boolean> =>
    sql`strpos(to_search_text(${text}), to_search_text(${term})) > 0`;
  const roleConditions = roleSchema.options.map(
    (role) => sql`(role = ${role} and ${containsTerm(getLabel(role))})`,
  );
  return sql`(
    strpos(search_text, to_search_text(${term})) > 0
    or ${sql.join(roleConditions, sql` or `)}
    or role <> 'admin' and (
      users.id in (
        select user_id from unit_members join units on units.id = unit_id
        where units.facility_id = ${facilityId} and ${containsTerm(sql`units.name`)})
      or ${containsTerm(NO_UNIT_LABEL)} and not exists (select from unit_members where user_id = users.id)))`;
}

export async function searchUsers(
  ctx: CallerContext,
  { search = '', after }: InputOf<typeof getUsers>,
): Promise<OutputOf<typeof getUsers>> {
  const facilityId = ctx.caller.facility.id;
  let query = selectUsers(ctx, facilityId);
  for (const term of new Set(search.match(/\S+/g))) query = query.where(matchesTerm(facilityId, term));
  if (after) {
    query = query.where(sql<boolean>`
      (display_name, id) > (select display_name, id from users where id = ${after} and facility_id = ${facilityId})`);
  }
  const rows = await query
    .orderBy('displayName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const users = rows.slice(0, PAGE_SIZE).map(toUser);
  return { users, next: rows.length > PAGE_SIZE ? (users.at(-1)?.id ?? null) : null };
}

export async function loadUser(ctx: CallerContext, { userId }: { userId: Id }): Promise<User> {
  const user = await selectUsers(ctx, ctx.caller.facility.id)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotPermitted());
  return toUser(user);
}
