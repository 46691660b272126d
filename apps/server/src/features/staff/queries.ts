import type { Id } from '@bedside/clinical/fields';
import { digestBadge, type StaffMember } from '@bedside/clinical/staff';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';

/** For a query that has `users` in it. */
export const unitIdsOfUser = sql<Id[]>`array(select unit_id from unit_members where user_id = users.id)`.as(
  'unitIds',
);

/** A facility's staff, or only those of them with the given ids. */
export async function listStaff({ db }: Context, facilityId: Id, ids?: Id[]): Promise<StaffMember[]> {
  const everyone = db
    .selectFrom('users')
    .select(['id', 'displayName', 'role', 'active', 'badgeBarcode', unitIdsOfUser])
    .where('facilityId', '=', facilityId)
    .orderBy('displayName');
  const rows = await (ids ? everyone.where('id', '=', anyOf(ids)) : everyone).execute();
  return rows.map(({ badgeBarcode, ...member }) => ({
    ...member,
    badgeDigest: badgeBarcode === null ? null : digestBadge(badgeBarcode, facilityId),
  }));
}
