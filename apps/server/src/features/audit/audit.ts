import type { Id } from '@bedside/clinical/fields';
import type { Judgement } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { AuditOutcome } from '@bedside/contract/audit';
import type { CallerContext, Context } from '../../context.ts';

export type AuditDetail = Judgement & Record<string, unknown>;

export interface AuditEntry {
  action: string;
  outcome?: AuditOutcome;
  patientId?: Id | null;
  unitId?: Id | null;
  recordId?: Id;
  detail?: AuditDetail;
  at?: Instant;
}

/** For what happens with no caller: a sign-in, or the server acting on a deadline. */
export async function auditAs(
  { db, now }: Context,
  actor: { facilityId: Id; userId: Id | null },
  { outcome = 'ok', detail = {}, at = now, ...entry }: AuditEntry,
): Promise<void> {
  const { facilityId, userId } = actor;
  await db
    .insertInto('auditEvents')
    .values({ ...entry, facilityId, userId, outcome, detail: JSON.stringify(detail), at, receivedAt: now })
    .execute();
}

export function audit(ctx: CallerContext, entry: AuditEntry): Promise<void> {
  return auditAs(ctx, { facilityId: ctx.caller.facility.id, userId: ctx.caller.userId }, entry);
}
