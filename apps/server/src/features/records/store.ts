import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import { policy } from '@bedside/clinical/policy';
import {
  type Cause,
  type ChartRecord,
  type Delivery,
  type Fact,
  isAuditOnly,
  type Judgement,
} from '@bedside/clinical/records';
import { addHours, type Instant } from '@bedside/clinical/time';
import { RECORDS_FOR_REVIEW } from '@bedside/contract/records';
import { type Insertable, sql } from 'kysely';
import type { CallerContext } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { hintChart, hintRecord } from '../../feed/audiences.ts';
import { audit, type AuditEntry, type NewAuditEvent } from '../audit/audit.ts';
import type { Submission } from './judge.ts';

const FOR_EVER: Instant = '9999-01-01T00:00:00.000Z';

function lifetime({ fact, rule }: Submission): { inChartUntil: Instant | null; endsWithStay: boolean } {
  const inChart = isAuditOnly(fact.kind) ? 'never' : (rule.inChart?.(fact) ?? 'while-recent');
  if (typeof inChart === 'object') return { inChartUntil: inChart.until, endsWithStay: false };
  const until = {
    never: null,
    'while-recent': addHours(fact.documentedAt, policy.records.recentHours),
    'for-the-stay': FOR_EVER,
    always: FOR_EVER,
  };
  return { inChartUntil: until[inChart], endsWithStay: inChart === 'for-the-stay' };
}

/** Care that arrives late can belong to a stay before the current one. */
async function stayAt({ db }: CallerContext, patient: Patient, at: Instant): Promise<Id> {
  if (at >= patient.admittedAt) return patient.stayId;
  const earlier = await db
    .selectFrom('stays')
    .select('id')
    .where('patientId', '=', patient.id)
    .where('admittedAt', '<=', at)
    .orderBy('admittedAt', 'desc')
    .executeTakeFirst();
  return earlier?.id ?? patient.stayId;
}

async function lineage(
  ctx: CallerContext,
  { fact, patient }: Submission,
): Promise<{ originalId: Id; version: number; stayId: Id | null }> {
  if (!fact.correction) {
    return {
      originalId: fact.id,
      version: 1,
      stayId: patient && (await stayAt(ctx, patient, fact.documentedAt)),
    };
  }
  const previous = await ctx.db
    .selectFrom('records')
    .select(['originalId', 'version', 'stayId'])
    .where('id', '=', fact.correction.of)
    .executeTakeFirstOrThrow();
  return { ...previous, version: previous.version + 1 };
}

function auditEntry({ caller }: CallerContext, fact: Fact, patient: Patient | null): AuditEntry {
  return {
    action: fact.correction ? 'correction' : fact.kind,
    patientId: patient?.id,
    // A scan of an unknown band has no patient, but belongs in a unit's trail and report.
    unitId: patient?.unitId ?? caller.unitIds[0],
    recordId: fact.id,
    detail: { kind: fact.kind, documentedAt: fact.documentedAt, ...fact.correction },
  };
}

type NewRecord = Required<Insertable<Tables['records']>>;
type AuditColumns = Pick<NewAuditEvent, 'unitId' | 'action' | 'outcome' | 'detail' | 'at'>;

/** One statement rather than three, since the driver's work for a statement exceeds that for its row. */
const insertRecord = prepareQuery(
  (db, values: Placeholders<NewRecord & AuditColumns & { goesToHospital: boolean }>) => {
    const { unitId, action, outcome, detail, at, goesToHospital, ...record } = values;
    const { id: recordId, facilityId, userId, patientId, receivedAt } = record;
    const auditEvent = {
      recordId,
      facilityId,
      userId,
      patientId,
      receivedAt,
      unitId,
      action,
      outcome,
      detail,
      at,
    };
    return db
      .with('newRecord', (query) => query.insertInto('records').values(record))
      .with('newAuditEvent', (query) => query.insertInto('auditEvents').values(auditEvent))
      .insertInto('deliveries')
      .columns(['recordId', 'nextAttemptAt'])
      .expression(sql`select ${recordId}, ${receivedAt} where ${goesToHospital}`);
  },
);

/** Stores the record, its audit entry and its place in the hospital's outbox. */
export async function storeRecord(
  ctx: CallerContext,
  submission: Submission,
  { flags, overrides }: Required<Judgement>,
): Promise<ChartRecord> {
  const { fact, rule, patient, digest } = submission;
  const { now: receivedAt, caller } = ctx;
  const row = {
    ...fact,
    ...lifetime(submission),
    ...(await lineage(ctx, submission)),
    body: JSON.stringify(fact.body),
    band: fact.band && JSON.stringify(fact.band),
    correction: fact.correction && JSON.stringify(fact.correction),
    flags: JSON.stringify(flags),
    facilityId: caller.facility.id,
    userId: caller.userId,
    receivedAt,
    digest,
  };

  const entry = auditEntry(ctx, fact, patient);
  const own = rule.audit?.(fact);
  const goesToHospital = Boolean(patient?.externalId && rule.goesToHospital?.(fact));
  const auditColumns: AuditColumns = {
    unitId: entry.unitId ?? null,
    action: own?.action ?? entry.action,
    outcome: own?.outcome ?? (overrides.length > 0 ? 'override' : 'ok'),
    detail: JSON.stringify({ ...entry.detail, ...own?.detail, flags, overrides }),
    at: fact.correction ? fact.documentedAt : fact.occurredAt,
  };
  await ctx.db.defer(insertRecord(ctx, { ...row, ...auditColumns, goesToHospital }));

  const delivery: Delivery = goesToHospital
    ? { hop: 'hospital', syncState: 'pending', cause: null }
    : { hop: 'server', syncState: 'sent', cause: null };

  if (patient && row.inChartUntil) {
    // A correction can bring earlier versions back into the chart, an earlier stay's record may stay out of
    // it, and the author's phone does not have the flags.
    const isPlainAddition = row.version === 1 && row.stayId === patient.stayId && flags.length === 0;
    if (isPlainAddition) hintRecord(ctx, patient, { event: 'stored', recordId: fact.id });
    else hintChart(ctx, patient);
  }
  if (patient && flags.length > 0) ctx.hint(`unit:${patient.unitId}`, RECORDS_FOR_REVIEW);
  return { ...fact, userId: caller.userId, userName: caller.displayName, receivedAt, flags, delivery };
}

/** Keeps a refused fact out of the chart and for the charge nurse. A resend adds nothing. */
export async function holdFact(
  ctx: CallerContext,
  { fact, patient, digest }: Submission,
  refusals: Cause[],
): Promise<void> {
  const { userId, facility, unitIds } = ctx.caller;
  const unitId = patient?.unitId ?? unitIds[0] ?? null;
  const content = { fact: JSON.stringify(fact), refusals: JSON.stringify(refusals) };
  const held = await ctx.db
    .insertInto('heldFacts')
    .values({ ...content, id: fact.id, digest, facilityId: facility.id, unitId, userId, receivedAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!held) return;
  const entry = auditEntry(ctx, fact, patient);
  await audit(ctx, { ...entry, outcome: 'refused', detail: { ...entry.detail, refusals } });
  if (unitId) ctx.hint(`unit:${unitId}`, RECORDS_FOR_REVIEW);
}
