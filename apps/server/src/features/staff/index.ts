import {
  addUser,
  getStaff,
  getUser,
  getUsers,
  getUserSessions,
  importStaff,
  reportLostPhone,
  updateUser,
} from '@bedside/contract/staff';
import { allow } from '../../access/policy.ts';
import type { ServerFeature } from '../../feature.ts';
import { command, query } from '../../http/route.ts';
import { importRoute } from '../../imports/import-route.ts';
import { saveExistingUser, saveNewUser } from './edit-users.ts';
import { planStaffImport } from './import-staff.ts';
import { readStaffIfChanged } from './queries.ts';
import { loadUser, searchUsers } from './search-users.ts';
import { endLostSession, listSessions } from './sessions.ts';
import { staffColumns } from './staff-file.ts';

export const staff: ServerFeature = {
  routes: [
    query(getStaff, allow.staff, readStaffIfChanged),
    query(getUsers, allow.administrators, searchUsers),
    query(getUser, allow.administrators, loadUser),
    command(addUser, allow.administrators, async (ctx, fields) => ({
      userId: await saveNewUser(ctx, fields),
    })),
    command(updateUser, allow.administrators, saveExistingUser),
    importRoute(importStaff, allow.administrators, {
      action: 'import-staff',
      columns: staffColumns,
      plan: (ctx, rows) =>
        planStaffImport(ctx, { facilityId: ctx.caller.facility.id, userId: ctx.caller.userId }, rows),
    }),
    query(getUserSessions, allow.administrators, async (ctx, { userId }) => ({
      sessions: await listSessions(ctx, userId),
    })),
    command(reportLostPhone, allow.administrators, (ctx, { sessionId }) => endLostSession(ctx, sessionId)),
  ],
};
