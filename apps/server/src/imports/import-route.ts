import type { ImportEndpoint, ImportReport } from '@bedside/contract/imports';
import type { Policy } from '../access/policy.ts';
import type { CallerContext } from '../context.ts';
import { audit } from '../features/audit/audit.ts';
import { command, type Route } from '../http/route.ts';
import type { Columns } from './columns.ts';
import { readTable, type TableRow } from './read-table.ts';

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

export function importRoute<Of extends Columns>(
  endpoint: ImportEndpoint,
  policy: Policy,
  importer: Importer<Of>,
): Route {
  return command(endpoint, policy, async (ctx, { base64, isDryRun }) => {
    const table = readTable(Buffer.from(base64, 'base64'), importer.columns);
    const { apply, errors: conflicts, warnings, ...counts } = await importer.plan(ctx, table.rows);
    const errors = [...table.errors, ...conflicts].sort((a, b) => a.row - b.row);
    const isImported = !isDryRun && errors.length === 0;
    if (isImported) {
      await apply();
      await audit(ctx, { action: importer.action, detail: counts });
    }
    warnings.sort((a, b) => a.row - b.row);
    return { ...counts, isImported, errors, warnings, ignoredColumns: table.ignoredColumns };
  });
}
