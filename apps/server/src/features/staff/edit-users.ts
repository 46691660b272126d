import type { Id } from '@bedside/clinical/fields';
import type { InputOf } from '@bedside/contract/endpoint';
import type { addUser, updateUser } from '@bedside/contract/staff';
import { requireUnit } from '../../access/policy.ts';
import type { CallerContext } from '../../context.ts';
import { NotPermitted, Problem } from '../../problem.ts';
import { applyUserChanges, type UserChange } from './changes.ts';
import { findConflicts } from './conflicts.ts';
import { buildUser, lockUsers, type StoredUser } from './users.ts';

async function saveChange(ctx: CallerContext, storedUsers: StoredUser[], change: UserChange): Promise<void> {
  for (const unitId of change.after.unitIds) await requireUnit(ctx, unitId);
  const [conflict] = findConflicts(storedUsers, [change]);
  if (conflict) throw new Problem('conflict', conflict.message);
  await applyUserChanges(ctx, { facilityId: ctx.caller.facility.id, userId: ctx.caller.userId }, [change]);
}

export async function saveNewUser(
  ctx: CallerContext,
  { badgeBarcode = null, ...fields }: InputOf<typeof addUser>,
): Promise<Id> {
  const after = buildUser({ ...fields, badgeBarcode });
  await saveChange(ctx, await lockUsers(ctx, ctx.caller.facility.id, [after]), { before: undefined, after });
  return after.id;
}

export async function saveExistingUser(
  ctx: CallerContext,
  { userId, ...fields }: InputOf<typeof updateUser>,
): Promise<void> {
  const storedUsers = await lockUsers(ctx, ctx.caller.facility.id, [{ ...fields, id: userId }]);
  const before = storedUsers.find(({ id }) => id === userId);
  if (!before) throw new NotPermitted();
  if (before.version !== fields.version) {
    throw new Problem('conflict', 'Someone else has just changed this user. Go back and open them again.');
  }
  // A mistyped subject would lock the caller out, and they may be the only administrator.
  if (userId === ctx.caller.userId && fields.authSubject !== before.authSubject) {
    throw new Problem('refused', 'Ask another administrator to change your own sign-on ID.');
  }
  const { badgeBarcode = before.badgeBarcode } = fields;
  await saveChange(ctx, storedUsers, { before, after: { ...before, ...fields, badgeBarcode } });
}
