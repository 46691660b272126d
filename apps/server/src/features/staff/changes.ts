import type { Id } from '@bedside/clinical/fields';
import { ALERTS } from '@bedside/contract/alerts';
import { CHARTS, WORKING_SET } from '@bedside/contract/feed';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';
import { auditAs, type AuditEntry } from '../audit/audit.ts';
import { listUnits } from '../facility/queries.ts';
import { type StoredUser, upsertUsers } from './users.ts';

export interface UserChange {
  /** Undefined for a new user. */
  before: StoredUser | undefined;
  after: StoredUser;
}

/** `userId` is null for a `facility` command. */
export interface Actor {
  facilityId: Id;
  userId: Id | null;
}

/** A phone erases its cache at sign-out, so a new administrator keeps no chart and a former one no user list. */
function requiresSignOut({ before, after }: UserChange): boolean {
  if (!before) return false;
  const changesAdminRole = (before.role === 'admin') !== (after.role === 'admin');
  return !after.active || changesAdminRole || before.authSubject !== after.authSubject;
}

function getAuditAction({ before, after }: UserChange): string {
  if (!before) return 'add-user';
  if (before.active === after.active) return 'update-user';
  return after.active ? 'reactivate-user' : 'deactivate-user';
}

function getBadgeChange({ before, after }: UserChange): 'set' | 'removed' | undefined {
  if (after.badgeBarcode === (before?.badgeBarcode ?? null)) return undefined;
  return after.badgeBarcode === null ? 'removed' : 'set';
}

function toAuditEntry(change: UserChange, unitNames: Map<Id, string>): AuditEntry {
  const { before, after } = change;
  const detail = {
    targetUserId: after.id,
    name: after.displayName,
    subject: after.authSubject,
    role: after.role,
    previousRole: before?.role === after.role ? undefined : before?.role,
    units: after.unitIds.map((unitId) => unitNames.get(unitId)).join(', '),
    badgeChange: getBadgeChange(change),
  };
  return { action: getAuditAction(change), detail };
}

/** Stores and audits `changes`, and updates the users' phones and sockets. The caller holds `lockUsers`. */
export async function applyUserChanges(ctx: Context, actor: Actor, changes: UserChange[]): Promise<void> {
  await upsertUsers(
    ctx,
    actor.facilityId,
    changes.map(({ after }) => after),
  );

  const signedOutIds = changes.filter(requiresSignOut).map(({ after }) => after.id);
  await ctx.db
    .updateTable('sessions')
    .set({ endedAs: 'signed-out' })
    .where('userId', '=', anyOf(signedOutIds))
    .where('endedAs', 'is', null)
    .execute();

  const unitNames = new Map((await listUnits(ctx, actor.facilityId)).map(({ id, name }) => [id, name]));
  for (const change of changes) {
    await auditAs(ctx, actor, toAuditEntry(change, unitNames));
    if (!change.before) continue;
    for (const hint of [ACCESS_CHANGED, WORKING_SET, CHARTS, ALERTS])
      ctx.hint(`user:${change.after.id}`, hint);
  }
}
