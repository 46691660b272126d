import { type Instant, wallClock } from '@bedside/clinical/time';
import type { AuditFilter, AuditRow } from '@bedside/contract/audit';
import Papa from 'papaparse';
import type { CallerContext } from '../../context.ts';
import { Problem } from '../../problem.ts';
import { zoneAround } from '../facility/zone.ts';
import { auditTrailAccess, findAuditRows } from './search.ts';

/** Keeps the reply within the phone's request timeout. */
const MAX_EXPORT_ROWS = 20_000;
const COLUMNS = [
  'Time',
  'Person',
  'Action',
  'Outcome',
  'Unit',
  'MRN',
  'Patient',
  'Details',
  'Time (UTC)',
  'Received (UTC)',
];
/** Excel reads a CSV file as UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PREFIX = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

/** Uses cached offsets, because an `Intl` call for each row would block the event loop for seconds. */
function formatLocalTime(instant: Instant, zoneName: string): string {
  const { day, time } = wallClock(instant, zoneAround(zoneName, instant));
  return `${day} ${time}`;
}

export function formatAuditCsv(rows: AuditRow[], zoneName: string): string {
  const data = rows.map((row) => [
    formatLocalTime(row.at, zoneName),
    row.actorName,
    row.title,
    row.outcome,
    row.unitName,
    row.mrn,
    row.patientName,
    row.details.join(' | '),
    row.at,
    row.receivedAt,
  ]);
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...data], { quotes: true, escapeFormulae: FORMULA_PREFIX });
}

export async function handleExport(ctx: CallerContext, filter: AuditFilter): Promise<{ csv: string }> {
  const rows = await findAuditRows(ctx, filter, MAX_EXPORT_ROWS + 1);
  if (rows.length > MAX_EXPORT_ROWS) {
    const limit = MAX_EXPORT_ROWS.toLocaleString('en');
    throw new Problem('too-large', `An export holds at most ${limit} entries. Narrow the search.`);
  }
  await auditTrailAccess(ctx, 'export-audit', filter, rows.length);
  return { csv: formatAuditCsv(rows, ctx.caller.facility.zone.name) };
}
