import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { toHttpRequest } from '@bedside/contract/endpoint';
import { getLinkKeys, LINK_STATUS, type LinkFailure, type LinkStatus } from '@bedside/contract/hospital-link';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { offersOf } from '../../hospital/client/capabilities.ts';
import { AT_ONCE } from '../../hospital/import/followed.ts';
import { audit } from '../audit/audit.ts';
import { findLink } from './settings.ts';

const MAX_FAILURES = 50;

/** Grouped by cause, which both keeps the list short and leaves out every patient. */
async function listFailures({ db }: CallerContext, facilityId: Id): Promise<LinkFailure[]> {
  const { rows } = await sql<LinkFailure>`
    select null as kind, cause, count(*)::int, min(failing_since) as since, true as is_retrying
    from hospital_reads
    where facility_id = ${facilityId} and cause is not null
    group by cause
    union all
    select kind, cause, count(*)::int, min(received_at), bool_or(next_attempt_at is not null)
    from deliveries join records on id = record_id
    where facility_id = ${facilityId} and sync_state <> 'sent' and cause is not null
    group by kind, cause
    order by since desc limit ${MAX_FAILURES}
  `.execute(db);
  return rows;
}

export async function linkStatus(ctx: CallerContext): Promise<LinkStatus | null> {
  const facilityId = ctx.caller.facility.id;
  const link = await findLink(ctx, facilityId);
  if (!link) return null;
  const [reads, backlog, failures] = await Promise.all([
    ctx.db
      .selectFrom('hospitalReads')
      .select(sql<number>`count(read_at)::int`.as('patientCount'))
      .select(sql<Instant | null>`max(read_at)`.as('lastReadAt'))
      .where('facilityId', '=', facilityId)
      .executeTakeFirstOrThrow(),
    ctx.db
      .selectFrom('deliveries')
      .innerJoin('records', 'records.id', 'recordId')
      .select([sql<number>`count(*)::int`.as('count'), sql<Instant | null>`min(received_at)`.as('since')])
      .where('facilityId', '=', facilityId)
      .where('syncState', '<>', 'sent')
      .where('nextAttemptAt', 'is not', null)
      .executeTakeFirstOrThrow(),
    listFailures(ctx, facilityId),
  ]);
  const { settings, version, outage, capabilities } = link;
  const keysUrl = ctx.services.publicUrl + toHttpRequest(getLinkKeys, { facilityId }).url;
  return {
    settings,
    version,
    keysUrl,
    outage,
    offers: capabilities && offersOf(capabilities),
    ...reads,
    backlog,
    failures,
  };
}

export async function retryFailure(
  ctx: CallerContext,
  { kind, code }: { kind: string | null; code: string },
): Promise<void> {
  const facilityId = ctx.caller.facility.id;
  const hasCause = sql<boolean>`facility_id = ${facilityId} and cause ->> 'code' = ${code}`;
  if (kind === null) {
    await ctx.db.updateTable('hospitalReads').set({ dueAt: AT_ONCE }).where(hasCause).execute();
  } else {
    await ctx.db
      .updateTable('deliveries')
      .from('records')
      .set({ syncState: 'pending', cause: null, nextAttemptAt: ctx.now })
      .whereRef('records.id', '=', 'recordId')
      .where('syncState', '=', 'failed')
      .where(sql`kind`, '=', kind)
      .where(hasCause)
      .execute();
  }
  await audit(ctx, { action: 'retry-hospital-link', detail: { kind, code } });
  ctx.hint(`facility:${facilityId}`, LINK_STATUS);
}
