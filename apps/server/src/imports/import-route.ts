import type { ImportEndpoint, ImportReport } from '@bedside/contract/imports';
import type { Policy } from '../access/policy.ts';
import type { CallerContext } from '../context.ts';
import { audit } from '../features/audit/audit.ts';
import { command, type Route } from '../http/route.ts';
import type { Columns } from './columns.ts';
import { readTable, type Table, type TableRow } from './read-table.ts';

export interface ImportPlan extends Omit<ImportReport, 'isImported' | 'ignoredColumns'> {
  apply: () => Promise<void>;
}

/** One kind of file that can be imported. */
export interface Importer<Of extends Columns> {
  /** Of the audit entry. */
  action: string;
  columns: Of;
  /** Works out what the rows would change. Only the plan's `apply` changes anything. */
  plan: (ctx: CallerContext, rows: TableRow<Of>[]) => Promise<ImportPlan>;
}

/** Applies `plan`, unless this is a dry run or any row has an error. */
export async function finishImport<Of extends Columns>(
  table: Table<Of>,
  { apply, ...plan }: ImportPlan,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportReport> {
  const errors = [...table.errors, ...plan.errors].sort((a, b) => a.row - b.row);
  const warnings = plan.warnings.toSorted((a, b) => a.row - b.row);
  const isImported = !isDryRun && errors.length === 0;
  if (isImported) await apply();
  return { ...plan, isImported, errors, warnings, ignoredColumns: table.ignoredColumns };
}

export function importRoute<Of extends Columns>(
  endpoint: ImportEndpoint,
  policy: Policy,
  importer: Importer<Of>,
): Route {
  return command(endpoint, policy, async (ctx, { base64, isDryRun }) => {
    const table = readTable(Buffer.from(base64, 'base64'), importer.columns);
    const report = await finishImport(table, await importer.plan(ctx, table.rows), { isDryRun });
    const { isImported, added, updated, unchanged } = report;
    if (isImported) await audit(ctx, { action: importer.action, detail: { added, updated, unchanged } });
    return report;
  });
}
