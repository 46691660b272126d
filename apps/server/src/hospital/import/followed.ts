import type { Id } from '@bedside/clinical/fields';
import { addMinutes, type Instant, toInstant } from '@bedside/clinical/time';
import { LINK_FOR_UNITS } from '@bedside/contract/hospital-link';
import { type RawBuilder, sql } from 'kysely';
import type { Context, Services } from '../../context.ts';
import { LEASE_MINUTES } from '../client/connect.ts';
import type { HospitalFailure } from '../client/failure.ts';
import { addMs, backOffMs } from '../jobs.ts';

/** Long overdue, which puts a patient ahead of all whose turn has merely come round. */
export const AT_ONCE = toInstant(0);
const LONGEST_WAIT_MS = 60_000;

/** The right to read and store one of the hospital's patients, which one node holds at a time. */
export interface Turn {
  facilityId: Id;
  externalId: string;
  leasedUntil: Instant;
  attempts: number;
  isOutage: boolean;
}

function isHeld({ facilityId, externalId, leasedUntil }: Turn): RawBuilder<boolean> {
  return sql`facility_id = ${facilityId} and external_id = ${externalId} and leased_until = ${leasedUntil}`;
}

export async function followedIds({ db }: Pick<Context, 'db'>, facilityId: Id): Promise<Set<string>> {
  const rows = await db
    .selectFrom('hospitalReads')
    .select('externalId')
    .where('facilityId', '=', facilityId)
    .execute();
  return new Set(rows.map(({ externalId }) => externalId));
}

/** Has these patients read next, and followed from then on. One who is being read now is read again. */
export async function readAtOnce(
  { db }: Pick<Context, 'db'>,
  facilityId: Id,
  ids: Iterable<string>,
): Promise<void> {
  const rows = [...new Set(ids)].sort().map((externalId) => ({ facilityId, externalId, dueAt: AT_ONCE }));
  if (rows.length === 0) return;
  await db
    .insertInto('hospitalReads')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['facilityId', 'externalId']).doUpdateSet({ dueAt: AT_ONCE }))
    .execute();
}

export async function markAllDue({ db, clock }: Services, facilityId: Id): Promise<void> {
  await db
    .updateTable('hospitalReads')
    .set({ dueAt: clock.now() })
    .where('facilityId', '=', facilityId)
    .where('dueAt', '>', clock.now())
    .execute();
}

export async function claimTurns(
  { db, now }: Context,
  count: number,
  only?: Pick<Turn, 'facilityId' | 'externalId'>,
): Promise<Turn[]> {
  const until = addMinutes(now, LEASE_MINUTES);
  const isWanted = only
    ? sql`facility_id = ${only.facilityId} and external_id = ${only.externalId}`
    : sql`true`;
  const { rows } = await sql<Turn>`
    with due as materialized (
      select facility_id, external_id from hospital_reads
      where due_at <= ${now} and (leased_until is null or leased_until <= ${now}) and ${isWanted}
      order by due_at limit ${count}
      for update skip locked
    )
    update hospital_reads reads set due_at = ${until}, leased_until = ${until}, attempts = attempts + 1
    from due where (reads.facility_id, reads.external_id) = (due.facility_id, due.external_id)
    returning due.*, leased_until, attempts, is_outage
  `.execute(db);
  return rows;
}

/** Locks the turn for this transaction. False if it lapsed, and another node may have stored newer data. */
export async function holdTurn({ db }: Context, turn: Turn): Promise<boolean> {
  const row = await db
    .selectFrom('hospitalReads')
    .select('dueAt')
    .where(isHeld(turn))
    .forUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

export interface TurnResult {
  /** Null for a patient who is on none of our units. */
  againInMs: number | null;
  /** Undefined keeps the stored value. */
  readAt?: Instant | null;
  failure?: HospitalFailure;
  isOutage?: boolean;
}

/** A change that was noticed during the turn has moved `dueAt`, and then the patient stays due. */
export async function endTurn(ctx: Context, turn: Turn, result: TurnResult): Promise<void> {
  const { againInMs, readAt, failure, isOutage = false } = result;
  if (againInMs === null && !failure) {
    await ctx.db
      .deleteFrom('hospitalReads')
      .where(isHeld(turn))
      .whereRef('dueAt', '=', 'leasedUntil')
      .execute();
  }
  const waitMs = failure ? backOffMs(turn.attempts, againInMs ?? LONGEST_WAIT_MS, failure) : (againInMs ?? 0);
  await ctx.db
    .updateTable('hospitalReads')
    .set({
      dueAt: sql`case when due_at = leased_until then ${addMs(ctx.now, waitMs)} else due_at end`,
      leasedUntil: null,
      readAt,
      attempts: failure ? turn.attempts : 0,
      cause: failure ? JSON.stringify(failure.toCause()) : null,
      failingSince: failure
        ? sql`coalesce(case when is_outage = ${isOutage} then failing_since end, ${ctx.now})`
        : null,
      isOutage,
    })
    .where(isHeld(turn))
    .execute();
  if (isOutage !== turn.isOutage) await hintUnitOf(ctx, turn);
}

async function hintUnitOf(ctx: Context, { facilityId, externalId }: Turn): Promise<void> {
  const stay = await ctx.db
    .selectFrom('patients')
    .innerJoin('stays', 'stays.id', 'stayId')
    .select('unitId')
    .where('facilityId', '=', facilityId)
    .where('patients.externalId', '=', externalId)
    .executeTakeFirst();
  if (stay) ctx.hint(`unit:${stay.unitId}`, LINK_FOR_UNITS);
}
