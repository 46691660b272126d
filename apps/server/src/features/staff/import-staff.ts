import { isDeepStrictEqual } from 'node:util';
import type { Id } from '@bedside/clinical/fields';
import type { RowRemark } from '@bedside/contract/imports';
import type { Context } from '../../context.ts';
import type { ImportPlan } from '../../imports/import-route.ts';
import { listUnits } from '../facility/queries.ts';
import { type Actor, applyUserChanges, type UserChange } from './changes.ts';
import { findConflicts } from './conflicts.ts';
import { findDuplicates, type StaffRow } from './staff-file.ts';
import { buildUser, lockUsers, type StoredUser } from './users.ts';

interface RowChange extends UserChange {
  row: number;
}

/** Keyed by lower-case name. */
type UnitIdsByName = Map<string, Id>;

function findUnknownUnits({ row, values }: StaffRow, unitIdsByName: UnitIdsByName): RowRemark[] {
  return values.units
    .filter((name) => !unitIdsByName.has(name.toLowerCase()))
    .map((name) => ({
      row,
      message: `There is no unit called "${name}". Correct it, or add the unit first.`,
    }));
}

/** An empty `units` or `badge` cell keeps the stored value, so a file without those columns removes nothing. */
function toChange(
  { row, values }: StaffRow,
  before: StoredUser | undefined,
  unitIdsByName: UnitIdsByName,
): RowChange {
  const unitIds = values.units.flatMap((name) => unitIdsByName.get(name.toLowerCase()) ?? []);
  const fields = {
    displayName: values.name,
    authSubject: values.subject,
    role: values.role,
    unitIds: unitIds.length > 0 ? unitIds : (before?.unitIds ?? []),
    badgeBarcode: values.badge ?? before?.badgeBarcode ?? null,
  };
  return { row, before, after: before ? { ...before, ...fields } : buildUser(fields) };
}

function isModified({ before, after }: UserChange): boolean {
  return !isDeepStrictEqual(
    { ...before, unitIds: new Set(before?.unitIds) },
    { ...after, unitIds: new Set(after.unitIds) },
  );
}

function listWarnings({ row, before, after }: RowChange): RowRemark[] {
  const { displayName, role, active, unitIds } = after;
  if (!active) return [{ row, message: `${displayName} is deactivated, and stays so.` }];
  if (role === 'admin' && before?.role !== 'admin')
    return [{ row, message: `${displayName} becomes an administrator.` }];
  if (role !== 'admin' && unitIds.length === 0) return [{ row, message: `${displayName} has no unit.` }];
  return [];
}

/** Matches rows to users by subject. Users who are not in the file stay as they are. */
export async function planStaffImport(ctx: Context, actor: Actor, rows: StaffRow[]): Promise<ImportPlan> {
  const storedUsers = await lockUsers(
    ctx,
    actor.facilityId,
    rows.map(({ values }) => ({ authSubject: values.subject, badgeBarcode: values.badge })),
  );
  const usersBySubject = new Map(storedUsers.map((user) => [user.authSubject, user]));
  const units = await listUnits(ctx, actor.facilityId);
  const unitIdsByName = new Map(units.map(({ id, name }) => [name.toLowerCase(), id]));

  const changes = rows.map((row) => toChange(row, usersBySubject.get(row.values.subject), unitIdsByName));
  const modifications = changes.filter(isModified);
  const addedCount = changes.filter(({ before }) => !before).length;

  const duplicates = findDuplicates(rows);
  // Every duplicate is a conflict too, and would be reported three times.
  const conflicts = duplicates.length > 0 ? [] : findConflicts(storedUsers, modifications);
  return {
    added: addedCount,
    updated: modifications.length - addedCount,
    unchanged: changes.length - modifications.length,
    errors: [
      ...duplicates,
      ...rows.flatMap((row) => findUnknownUnits(row, unitIdsByName)),
      ...conflicts.map(({ change, message }) => ({ row: change.row, message })),
    ],
    warnings: changes.flatMap(listWarnings),
    apply: () => applyUserChanges(ctx, actor, modifications),
  };
}
