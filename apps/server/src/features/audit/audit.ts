import type { Id } from '@bedside/clinical/fields';
import type { Judgement } from '@bedside/clinical/records';
import type { Instant } from '@bedside/clinical/time';
import type { AuditOutcome } from '@bedside/contract/audit';
import type { Insertable } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';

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

export type NewAuditEvent = Required<Omit<Insertable<Tables['auditEvents']>, 'id'>>;

const insertAuditEvent = prepareQuery((db, row: Placeholders<NewAuditEvent>) =>
  db.insertInto('auditEvents').values(row),
);

/** For what happens with no caller: a sign-in, or the server acting on a deadline. */
export async function auditAs(
  ctx: Context,
  { facilityId, userId }: { facilityId: Id; userId: Id | null },
  entry: AuditEntry,
): Promise<void> {
  const insertion = insertAuditEvent(ctx, {
    facilityId,
    userId,
    patientId: entry.patientId ?? null,
    unitId: entry.unitId ?? null,
    recordId: entry.recordId ?? null,
    action: entry.action,
    outcome: entry.outcome ?? 'ok',
    detail: JSON.stringify(entry.detail ?? {}),
    at: entry.at ?? ctx.now,
    receivedAt: ctx.now,
  });
  await ctx.db.defer(insertion);
}

export function audit(ctx: CallerContext, entry: AuditEntry): Promise<void> {
  return auditAs(ctx, { facilityId: ctx.caller.facility.id, userId: ctx.caller.userId }, entry);
}
