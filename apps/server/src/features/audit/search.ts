import type { Id } from '@bedside/clinical/fields';
import type { Day } from '@bedside/clinical/time';
import type { AuditCursor, AuditFilter, AuditRow, searchAudit } from '@bedside/contract/audit';
import type { InputOf, OutputOf } from '@bedside/contract/endpoint';
import { type RawBuilder, sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { audit } from './audit.ts';
import { describeEvent } from './describe.ts';

const PAGE_SIZE = 50;

/** A hospital can list two patients under one MRN until it merges them. */
async function findPatientIds({ db, caller }: CallerContext, mrn: string): Promise<Id[]> {
  const patients = await db
    .selectFrom('patients')
    .select('id')
    .where('facilityId', '=', caller.facility.id)
    .where(sql`upper(mrn)`, '=', sql`upper(${mrn})`)
    .execute();
  return patients.map(({ id }) => id);
}

function getLocalMidnight({ caller }: CallerContext, day: Day, dayOffset: number): RawBuilder<string> {
  return sql`(${day}::date + ${dayOffset}::integer)::timestamp at time zone ${caller.facility.zone.name}`;
}

/** The newest `limit` entries that match `filter`, follow `cursor` and are visible to the caller. */
export async function findAuditRows(
  ctx: CallerContext,
  { staffId, mrn, outcome, firstDay, lastDay }: AuditFilter,
  limit: number,
  cursor?: AuditCursor,
): Promise<AuditRow[]> {
  const { db, caller } = ctx;
  const unitIds = caller.role === 'admin' ? undefined : caller.unitIds;
  const patientIds = mrn === undefined ? undefined : await findPatientIds(ctx, mrn);
  if (unitIds?.length === 0 || patientIds?.length === 0) return [];

  let events = db.selectFrom('auditEvents').selectAll().where('facilityId', '=', caller.facility.id);
  // PostgreSQL plans a one-element `in` as an equality, which reads the index in order. `= any` would sort.
  if (unitIds) events = events.where('unitId', 'in', unitIds);
  if (patientIds) events = events.where('patientId', 'in', patientIds);
  if (staffId) events = events.where('userId', '=', staffId);
  if (outcome) events = events.where('outcome', '=', outcome);
  if (firstDay) events = events.where('at', '>=', getLocalMidnight(ctx, firstDay, 0));
  if (lastDay) events = events.where('at', '<', getLocalMidnight(ctx, lastDay, 1));
  if (cursor) events = events.where(sql<boolean>`(at, id) < (${cursor.at}, ${cursor.id})`);

  const rows = await db
    .selectFrom(events.orderBy('at', 'desc').orderBy('id', 'desc').limit(limit).as('events'))
    .leftJoin('users', 'users.id', 'events.userId')
    .leftJoin('units', 'units.id', 'events.unitId')
    .leftJoin('patients', 'patients.id', 'events.patientId')
    .select(['events.id', 'at', 'receivedAt', 'action', 'outcome', 'detail', 'mrn'])
    .select(['displayName as actorName', 'units.name as unitName', 'patients.name as patientName'])
    .orderBy('at', 'desc')
    .orderBy('events.id', 'desc')
    .execute();
  return rows.map((row) => describeEvent(ctx, row));
}

/** Reading the trail is audited too, and a search by MRN appears in that patient's own trail. */
export async function auditTrailAccess(
  ctx: CallerContext,
  action: 'search-audit' | 'export-audit',
  { mrn, ...filter }: AuditFilter,
  rowCount?: number,
): Promise<void> {
  const [patientId] = mrn === undefined ? [] : await findPatientIds(ctx, mrn);
  await audit(ctx, { action, patientId, unitId: null, detail: { filter, rowCount } });
}

export async function handleSearch(
  ctx: CallerContext,
  { cursor, ...filter }: InputOf<typeof searchAudit>,
): Promise<OutputOf<typeof searchAudit>> {
  const rows = await findAuditRows(ctx, filter, PAGE_SIZE + 1, cursor);
  await auditTrailAccess(ctx, 'search-audit', filter);
  const page = rows.slice(0, PAGE_SIZE);
  return { rows: page, nextCursor: rows.length > PAGE_SIZE ? (page.at(-1) ?? null) : null };
}
