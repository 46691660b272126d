import type { Role } from '@bedside/clinical/staff';
import type { RowRemark } from '@bedside/contract/imports';
import { badgeSchema, userFieldsSchema } from '@bedside/contract/staff';
import { z } from 'zod';
import { choiceCell, codeCell, type Columns } from '../../imports/columns.ts';
import type { TableRow } from '../../imports/read-table.ts';

const { displayName, authSubject, role } = userFieldsSchema.shape;

const roleCell = choiceCell<Role>([
  ['nurse', ['nurse', 'staff nurse', 'registered nurse', 'RN', 'clinician']],
  ['charge', ['charge', 'charge nurse', 'charge RN']],
  ['admin', ['admin', 'administrator', 'facility administrator', 'facility admin']],
]).pipe(z.enum(role.options, 'Required'));

/** A typographic dash or apostrophe looks correct, but would never match a scan or a `sub` claim. */
const asciiCodeCell = codeCell.regex(
  /^[ -~]*$/,
  'Use plain letters, digits and punctuation, with no curly quotes or long dashes',
);

function splitUnitNames(cell: string): string[] {
  const names = cell.split(/[,;|]/).map((name) => name.trim());
  return [...new Set(names.filter(Boolean))];
}

export const staffColumns = {
  name: {
    headings: ['name', 'full name', 'display name', 'staff name', 'employee name'],
    isRequired: true,
    cell: displayName,
  },
  subject: {
    headings: ['subject', 'sub', 'auth subject', 'SSO subject', 'sign-on ID', 'SSO ID'],
    isRequired: true,
    cell: asciiCodeCell.pipe(authSubject),
  },
  role: { headings: ['role'], isRequired: true, cell: roleCell },
  units: { headings: ['units', 'unit', 'wards', 'ward'], cell: z.string().transform(splitUnitNames) },
  badge: {
    headings: ['badge', 'badge barcode', 'badge code', 'badge ID', 'badge number', 'badge no'],
    cell: asciiCodeCell.transform((cell) => cell || null).pipe(badgeSchema.nullable()),
  },
} satisfies Columns;

export type StaffRow = TableRow<typeof staffColumns>;

/** Reports each row that repeats an earlier row's subject or badge. */
export function findDuplicates(rows: StaffRow[]): RowRemark[] {
  const errors: RowRemark[] = [];
  for (const column of ['subject', 'badge'] as const) {
    const firstRowByValue = new Map<string, number>();
    for (const { row, values } of rows) {
      const value = values[column];
      if (value === null) continue;
      const firstRow = firstRowByValue.get(value);
      if (firstRow === undefined) firstRowByValue.set(value, row);
      else errors.push({ row, message: `Row ${firstRow} has the same ${column}.` });
    }
  }
  return errors;
}
