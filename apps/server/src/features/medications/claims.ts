import type { Id } from '@bedside/clinical/fields';
import { type DoseClaim, type DoseKey, isSameDose, TIMETABLE_HOURS } from '@bedside/clinical/medications';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import type { ChartRecord } from '@bedside/clinical/records';
import { addHours, addMinutes, type Instant } from '@bedside/clinical/time';
import type { DeleteQueryBuilder, DeleteResult, RawBuilder } from 'kysely';
import type { CallerContext, Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { hideFromPlanner, type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { hintChart } from '../../feed/audiences.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { findOrder } from '../orders/queries.ts';
import { lockPatient } from '../patients/queries.ts';

const selectClaims = prepareQuery(
  (db, { patientIds, since }: Placeholders<{ patientIds: Id[]; since: Instant }>) =>
    db
      .selectFrom('doseClaims')
      .innerJoin('users', 'users.id', 'userId')
      .select(['patientId', 'orderId', 'dueAt', 'userId', 'displayName as userName', 'claimedAt', 'lapsesAt'])
      .where('patientId', '=', anyOf(patientIds))
      .where('claimedAt', '>', hideFromPlanner(since, 'timestamptz'))
      .orderBy('claimedAt'),
);

export function claimsOn(ctx: Context, patientIds: Id[]): Promise<(DoseClaim & { patientId: Id })[]> {
  return selectClaims(ctx, { patientIds, since: addHours(ctx.now, -TIMETABLE_HOURS) });
}

function deleteClaims(
  { db }: Pick<Context, 'db'>,
  patientId: Id | RawBuilder<Id>,
  { orderId, dueAt }: DoseKey | Placeholders<DoseKey>,
): DeleteQueryBuilder<Tables, 'doseClaims', DeleteResult> {
  return db
    .deleteFrom('doseClaims')
    .where('patientId', '=', patientId)
    .where('orderId', '=', orderId)
    .where('dueAt', 'is not distinct from', dueAt);
}

/** Does nothing while another nurse's claim is live. Claiming one's own dose again renews it. */
export async function claim(ctx: CallerContext, patient: Patient, dose: DoseKey): Promise<void> {
  const { caller, now } = ctx;
  const { id: patientId, unitId } = patient;
  await lockPatient(ctx, patientId);
  if (!(await findOrder(ctx, { patientId, orderId: dose.orderId })))
    throw new Problem('not-found', 'This patient has no such order.');
  const live = (await claimsOn(ctx, [patientId])).filter(
    (other) => isSameDose(other, dose) && now < other.lapsesAt,
  );
  if (live.some(({ userId }) => userId !== caller.userId)) return;

  const lapsesAt = addMinutes(now, policy.medications.claimMinutes);
  await deleteClaims(ctx, patientId, dose).where('userId', '=', caller.userId).execute();
  await ctx.db
    .insertInto('doseClaims')
    .values({ ...dose, patientId, userId: caller.userId, claimedAt: now, lapsesAt })
    .execute();
  await audit(ctx, { action: 'claim-dose', patientId, unitId, detail: dose });
  hintChart(ctx, patient);
}

export async function release(ctx: CallerContext, patient: Patient, dose: DoseKey): Promise<void> {
  const released = await deleteClaims(ctx, patient.id, dose)
    .where('userId', '=', ctx.caller.userId)
    .executeTakeFirst();
  if (released.numDeletedRows === 0n) return;
  await audit(ctx, { action: 'release-dose', patientId: patient.id, unitId: patient.unitId, detail: dose });
  hintChart(ctx, patient);
}

const deleteSettledClaims = prepareQuery(
  (
    db,
    { patientId, userId, now, ...dose }: Placeholders<DoseKey & { patientId: Id; userId: Id; now: Instant }>,
  ) =>
    deleteClaims({ db }, patientId, dose)
      .where((other) => other.or([other('userId', '=', userId), other('lapsesAt', '<=', now)]))
      .returning('userId'),
);

/** A dose's record answers its author's claim, and any lapsed one that it took over. */
export async function settleClaims(
  ctx: Context,
  { body, userId }: ChartRecord<'dose'>,
  patient: Patient,
): Promise<void> {
  const { orderId, dueAt } = body;
  if (orderId === null) return;
  const deletion = deleteSettledClaims(ctx, { patientId: patient.id, orderId, dueAt, userId, now: ctx.now });
  await ctx.db.defer(
    deletion.then((settled) => {
      if (settled.length > 0) hintChart(ctx, patient);
    }),
  );
}
