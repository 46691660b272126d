import type { Id } from '@bedside/clinical/fields';
import { type HeldFact, type ListedRecord, MOST_REVIEWS, type Reviews } from '@bedside/contract/board';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import type { Tables } from '../../db/tables.ts';
import { person } from '../assignments/people.ts';
import { selectRecords } from '../records/queries.ts';

const nameAndRoom = sql<
  ListedRecord['patient']
>`json_build_object('name', patients.name, 'room', stays.room)`;

/** Those of the records whose patients are, or last were, on the caller's units. */
export async function listOnOwnUnits(
  ctx: CallerContext,
  recordIds: Id[] | SelectQueryBuilder<Tables, never, { recordId: Id }>,
): Promise<ListedRecord[]> {
  const rows = await selectRecords(ctx)
    .innerJoin('patients', 'patients.id', 'records.patientId')
    .innerJoin('stays', 'stays.id', 'patients.stayId')
    .select(['stays.unitId', nameAndRoom.as('patient')])
    .where('records.id', 'in', recordIds)
    .where('stays.unitId', '=', anyOf(ctx.caller.unitIds))
    .orderBy('records.receivedAt')
    .limit(MOST_REVIEWS)
    .execute();
  return rows.map((record) => ({ record, unitId: record.unitId, patient: record.patient }));
}

/** A held fact goes with its patient, as access does. One of no unit at all is any charge nurse's. */
export function heldOnOwnUnits({
  db,
  caller,
}: CallerContext): SelectQueryBuilder<Tables, 'heldFacts', HeldFact> {
  const itsStay = sql`
    from patients join stays on stays.id = patients.stay_id
    where patients.id = (fact ->> 'patientId')::uuid and patients.facility_id = held_facts.facility_id`;
  const unitId = sql<Id | null>`coalesce((select stays.unit_id ${itsStay}), held_facts.unit_id)`;
  return db
    .selectFrom('heldFacts')
    .select(['fact', 'digest', 'refusals', 'receivedAt', person('heldFacts.userId').as('author')])
    .select([unitId.as('unitId'), sql<HeldFact['patient']>`(select ${nameAndRoom} ${itsStay})`.as('patient')])
    .where('facilityId', '=', caller.facility.id)
    .where(sql<boolean>`coalesce(${unitId} = ${anyOf(caller.unitIds)}, true)`);
}

export async function listReviews(ctx: CallerContext): Promise<Reviews> {
  const { db } = ctx;
  // A fact that its author sent again, with success, has left the hold by itself.
  const isStillHeld = sql<boolean>`
    not exists(select from held_fact_reviews r where r.fact_id = held_facts.id and r.digest = held_facts.digest)
    and not exists(select from records r where r.id = held_facts.id and r.digest = held_facts.digest)`;
  const [flagged, undelivered, held] = await Promise.all([
    listOnOwnUnits(ctx, db.selectFrom('flagReviews').select('recordId').where('reviewedAt', 'is', null)),
    listOnOwnUnits(ctx, db.selectFrom('deliveries').select('recordId').where('syncState', '=', 'failed')),
    heldOnOwnUnits(ctx).where(isStillHeld).orderBy('receivedAt').limit(MOST_REVIEWS).execute(),
  ]);
  return { flagged, undelivered, held };
}
