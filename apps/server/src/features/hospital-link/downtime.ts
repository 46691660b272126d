import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import { WORKING_SET } from '@bedside/contract/feed';
import { LINK_FOR_UNITS, type UnitLink } from '@bedside/contract/hospital-link';
import { sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { hintChart } from '../../feed/audiences.ts';
import { offersOf } from '../../hospital/client/capabilities.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { listAdmitted } from '../patients/queries.ts';
import { findLink } from './settings.ts';

const selectUnitOutages = prepareQuery(
  (db, { facilityId, unitIds }: Placeholders<{ facilityId: Id; unitIds: Id[] }>) =>
    db
      .selectFrom('units')
      .select(['id as unitId', 'name', 'downtimeSince', 'externalId'])
      .select((unit) =>
        unit
          .selectFrom('hospitalReads as reads')
          .innerJoin('patients', 'patients.externalId', 'reads.externalId')
          .innerJoin('stays', 'stays.id', 'patients.stayId')
          .select((read) => read.fn.min('failingSince').filterWhere('isOutage', '=', true).as('since'))
          .where('reads.facilityId', '=', facilityId)
          .where('patients.facilityId', '=', facilityId)
          .where('dischargedAt', 'is', null)
          .whereRef('stays.unitId', '=', 'units.id')
          .having(sql<boolean>`avg(is_outage::int) > 0.5`)
          .as('failingSince'),
      )
      .where('id', '=', anyOf(unitIds))
      .orderBy('name'),
);

/** The link is down for a unit while the hospital fails its polls, or the reads of most of its patients. */
export async function unitLinks(ctx: CallerContext, unitIds: Id[]): Promise<UnitLink[]> {
  const facilityId = ctx.caller.facility.id;
  const [link, units] = await Promise.all([
    findLink(ctx, facilityId),
    selectUnitOutages(ctx, { facilityId, unitIds }),
  ]);
  const listsWards = !link?.capabilities || offersOf(link.capabilities).includes('ward-lists');
  return units.map(({ externalId, failingSince, ...unit }) => ({
    ...unit,
    downSince: link?.outage?.since ?? failingSince,
    addsByBand: link !== undefined && (!listsWards || externalId === null),
  }));
}

/** False where another charge nurse has just done the same. */
async function setDowntime(ctx: CallerContext, unitId: Id, downtimeSince: Instant | null): Promise<boolean> {
  const changed = await ctx.db
    .updateTable('units')
    .set({ downtimeSince })
    .where('id', '=', unitId)
    .where('downtimeSince', downtimeSince === null ? 'is not' : 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!changed) return false;
  for (const hint of [LINK_FOR_UNITS, WORKING_SET]) ctx.hint(`unit:${unitId}`, hint);
  for (const patient of await listAdmitted(ctx, { unitIds: [unitId] })) hintChart(ctx, patient);
  return true;
}

export async function beginDowntime(
  ctx: CallerContext,
  { unitId, reason }: { unitId: Id; reason: string },
): Promise<void> {
  const [{ downSince = null } = {}] = await unitLinks(ctx, [unitId]);
  if (downSince === null)
    throw new Problem('refused', 'The hospital link is working, so there is no downtime to declare.');
  if (!(await setDowntime(ctx, unitId, ctx.now))) return;
  const detail = { downSince, overrides: [{ code: 'downtime', message: reason }] };
  await audit(ctx, { action: 'declare-downtime', outcome: 'override', unitId, detail });
}

export async function finishDowntime(ctx: CallerContext, unitId: Id): Promise<void> {
  if (await setDowntime(ctx, unitId, null)) await audit(ctx, { action: 'end-downtime', unitId });
}
