import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import { STAFF } from '@bedside/contract/staff';
import type { Context } from '../../context.ts';

export interface NewUser {
  authSubject: string;
  displayName: string;
  role: Role;
  badgeBarcode: string | null;
  unitIds: Id[];
}

export async function createUser(ctx: Context, facilityId: Id, { unitIds, ...user }: NewUser): Promise<Id> {
  const { id } = await ctx.db
    .insertInto('users')
    .values({ facilityId, ...user })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (unitIds.length > 0) {
    await ctx.db
      .insertInto('unitMembers')
      .values(unitIds.map((unitId) => ({ userId: id, unitId })))
      .execute();
  }
  ctx.hint(`facility:${facilityId}`, STAFF);
  return id;
}
