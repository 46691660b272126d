import type { Id } from '@bedside/clinical/fields';
import { digestBadge, type StaffMember } from '@bedside/clinical/staff';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import type { getStaff } from '@bedside/contract/staff';
import { sql } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';

/** For a query that has `users` in it. */
export const unitIdsOfUser = sql<Id[]>`array(select unit_id from unit_members where user_id = users.id)`.as(
  'unitIds',
);

const staffSelection = ['id', 'displayName', 'role', 'active', 'badgeBarcode', unitIdsOfUser] as const;

const selectAllStaff = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db.selectFrom('users').select(staffSelection).where('facilityId', '=', facilityId).orderBy('displayName'),
);

const selectStaffByIds = prepareQuery(
  (db, { facilityId, ids }: Placeholders<{ facilityId: Id; ids: Id[] }>) =>
    db
      .selectFrom('users')
      .select(staffSelection)
      .where('facilityId', '=', facilityId)
      .where('id', '=', anyOf(ids))
      .orderBy('displayName'),
);

/** A facility's staff, or only those of them with the given ids. */
export async function listStaff(ctx: Context, facilityId: Id, ids?: Id[]): Promise<StaffMember[]> {
  const rows = await (ids ? selectStaffByIds(ctx, { facilityId, ids }) : selectAllStaff(ctx, { facilityId }));
  return rows.map(({ badgeBarcode, ...member }) => ({
    ...member,
    badgeDigest: badgeBarcode === null ? null : digestBadge(badgeBarcode, facilityId),
  }));
}

const selectStaffStamp = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db.selectFrom('facilities').select('staffStamp').where('id', '=', facilityId),
);

/** Every phone asks for the staff when it reconnects, and 2,000 users are half a megabyte. */
export async function readStaffIfChanged(
  ctx: CallerContext,
  input: InputOf<typeof getStaff>,
): Promise<OutputOf<typeof getStaff>> {
  const facilityId = ctx.caller.facility.id;
  // The stamp is read first, so the list is never older than the stamp that it goes with.
  const [{ staffStamp: stamp }] = (await selectStaffStamp(ctx, { facilityId })) as [{ staffStamp: Id }];
  return { stamp, staff: stamp === input.stamp ? [] : await listStaff(ctx, facilityId) };
}
