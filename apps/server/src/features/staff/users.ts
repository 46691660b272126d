import { randomUUID } from 'node:crypto';
import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import { STAFF } from '@bedside/contract/staff';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { anyOf } from '../../db/any-of.ts';
import type { Tables } from '../../db/tables.ts';
import { lockFacility } from '../facility/queries.ts';
import { unitIdsOfUser } from './queries.ts';

export interface NewUser {
  authSubject: string;
  displayName: string;
  role: Role;
  badgeBarcode: string | null;
  unitIds: Id[];
}

export interface StoredUser extends NewUser {
  id: Id;
  active: boolean;
  version: number;
}

export function buildUser(fields: NewUser): StoredUser {
  return { ...fields, id: randomUUID(), active: true, version: 1 };
}

export function selectUsers(
  { db }: Context,
  facilityId: Id,
): SelectQueryBuilder<Tables, 'users', StoredUser> {
  return db
    .selectFrom('users')
    .select(['id', 'authSubject', 'displayName', 'role', 'badgeBarcode', 'active', 'version', unitIdsOfUser])
    .where('facilityId', '=', facilityId);
}

/**
 * Serialises changes to a facility's users, so that two administrators cannot remove each other. Returns the
 * administrators, and the users who share an id, a subject or a badge with one of `changedUsers`.
 */
export async function lockUsers(
  ctx: Context,
  facilityId: Id,
  changedUsers: { id?: Id; authSubject: string; badgeBarcode?: string | null }[],
): Promise<StoredUser[]> {
  const subjects = changedUsers.map(({ authSubject }) => authSubject);
  const badges = changedUsers.flatMap(({ badgeBarcode }) => badgeBarcode ?? []);
  await lockFacility(ctx, facilityId);
  return selectUsers(ctx, facilityId)
    .where((eb) =>
      eb.or([
        eb('role', '=', 'admin'),
        eb('id', '=', anyOf(changedUsers.flatMap(({ id }) => id ?? []))),
        eb('authSubject', '=', sql<string>`any(${subjects}::text[])`),
        eb('badgeBarcode', '=', sql<string>`any(${badges}::text[])`),
      ]),
    )
    .execute();
}

/** Inserts or updates `users`. They travel as one JSON value, since a statement takes at most 65,535 parameters. */
export async function upsertUsers({ db, hint }: Context, facilityId: Id, users: StoredUser[]): Promise<void> {
  const rows = sql`jsonb_to_recordset(${JSON.stringify(users)}) as given (
    id uuid, "authSubject" text, "displayName" text, role text, "badgeBarcode" text, active boolean, "unitIds" uuid[])`;
  await sql`
    insert into users (id, facility_id, auth_subject, display_name, role, badge_barcode, active)
    select id, ${facilityId}, "authSubject", "displayName", role, "badgeBarcode", active from ${rows}
    on conflict (id) do update set
      auth_subject = excluded.auth_subject, display_name = excluded.display_name, role = excluded.role,
      badge_barcode = excluded.badge_barcode, active = excluded.active, version = users.version + 1
  `.execute(db);
  const userIds = users.map(({ id }) => id);
  await db.deleteFrom('unitMembers').where('userId', '=', anyOf(userIds)).execute();
  await sql`
    insert into unit_members (user_id, unit_id) select distinct id, unnest("unitIds") from ${rows}
  `.execute(db);
  await db.updateTable('facilities').set({ staffStamp: randomUUID() }).where('id', '=', facilityId).execute();
  hint(`facility:${facilityId}`, STAFF);
}

export async function createUser(ctx: Context, facilityId: Id, fields: NewUser): Promise<Id> {
  const user = buildUser(fields);
  await upsertUsers(ctx, facilityId, [user]);
  return user.id;
}
