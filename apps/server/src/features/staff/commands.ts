import type { Id } from '@bedside/clinical/fields';
import { type ImportReport, MAX_IMPORT_BYTES, type RowRemark } from '@bedside/contract/imports';
import { Command } from 'commander';
import { readInputFile } from '../../command-line.ts';
import type { Context } from '../../context.ts';
import { finishImport } from '../../imports/import-route.ts';
import { readTable, type Table } from '../../imports/read-table.ts';
import { Problem } from '../../problem.ts';
import { transactOnce } from '../../transact-once.ts';
import { facilityWithCode } from '../facility/queries.ts';
import { planStaffImport } from './import-staff.ts';
import { findDuplicates, staffColumns } from './staff-file.ts';

type StaffTable = Table<typeof staffColumns>;

interface ImportOptions {
  facility?: string;
  dryRun?: true;
  json?: true;
}

function formatRemark({ row, message }: RowRemark): string {
  return `Row ${row}: ${message}`;
}

function requireNoErrors(errors: RowRemark[]): void {
  if (errors.length === 0) return;
  const lines = errors.toSorted((a, b) => a.row - b.row).map(formatRemark);
  throw new Problem('invalid', [...lines, 'Nothing was imported.'].join('\n'));
}

async function resolveFacilityId(ctx: Context, code: string | undefined): Promise<Id> {
  if (code !== undefined) return (await facilityWithCode(ctx, code)).id;
  const [first, second] = await ctx.db.selectFrom('facilities').select('id').limit(2).execute();
  if (!first) throw new Problem('invalid', 'The database has no facility. Run `facility create` first.');
  if (second)
    throw new Problem('invalid', 'The database has several facilities. Choose one with --facility.');
  return first.id;
}

function printRows(table: StaffTable, { json }: ImportOptions): void {
  requireNoErrors([...table.errors, ...findDuplicates(table.rows)]);
  const rows = table.rows.map(({ values }) => values);
  if (json) console.log(JSON.stringify(rows, null, 2));
  else console.table(rows.map((row) => ({ ...row, units: row.units.join('; ') })));
}

async function importRows(table: StaffTable, { facility, json }: ImportOptions): Promise<void> {
  const report = await transactOnce(async (ctx): Promise<ImportReport> => {
    const actor = { facilityId: await resolveFacilityId(ctx, facility), userId: null };
    return finishImport(table, await planStaffImport(ctx, actor, table.rows), { isDryRun: false });
  });
  requireNoErrors(report.errors);
  for (const warning of report.warnings) console.warn(formatRemark(warning));
  const summary = `Imported: ${report.added} new, ${report.updated} changed, ${report.unchanged} unchanged.`;
  console.log(json ? JSON.stringify(report, null, 2) : summary);
}

async function importStaffFile(file: string, options: ImportOptions): Promise<void> {
  const table = readTable(await readInputFile(file, MAX_IMPORT_BYTES), staffColumns);
  if (table.ignoredColumns.length > 0) console.warn(`Ignored columns: ${table.ignoredColumns.join(', ')}`);
  if (options.dryRun) printRows(table, options);
  else await importRows(table, options);
}

export const staffCommands: Command[] = [
  new Command('import-staff')
    .description('Add and update users from a CSV file: every row, or none if one has an error.')
    .argument('<file>', 'CSV with the columns name, subject, role, units and badge')
    .option('--dry-run', 'print the rows as understood, without a database')
    .option('--json', 'print JSON: the rows after a dry run, and otherwise the import report')
    .option('--facility <code>', 'required if the database has several facilities')
    .action(importStaffFile),
];
