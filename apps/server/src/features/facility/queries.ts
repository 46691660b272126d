import type { Facility, Unit } from '@bedside/clinical/facility';
import type { Id } from '@bedside/clinical/fields';
import type { Instant } from '@bedside/clinical/time';
import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import type { Tables } from '../../db/tables.ts';
import { Problem } from '../../problem.ts';
import { zoneAround } from './zone.ts';

/** What `toFacility` reads, for a query that joins `facilities`. */
export const facilityColumns = [
  'facilities.id',
  'code',
  'facilities.name',
  'licenseStatus',
  'licenseExpires',
  'interfaceUrl',
  'timeZone',
  'shiftTimes',
  'wardTimes',
] as const;

export function toFacility(
  row: Omit<Selectable<Tables['facilities']>, 'version' | 'staffStamp'>,
  now: Instant,
): Facility {
  const { id, code, name, licenseStatus, licenseExpires, shiftTimes, wardTimes } = row;
  const zone = zoneAround(row.timeZone, now);
  const hasHospitalLink = row.interfaceUrl !== null;
  return { id, code, name, licenseStatus, licenseExpires, shiftTimes, wardTimes, zone, hasHospitalLink };
}

export async function loadFacility({ db, now }: Context, facilityId: Id): Promise<Facility> {
  const row = await db
    .selectFrom('facilities')
    .selectAll()
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow();
  return toFacility(row, now);
}

/** Serialises administrative changes until the transaction ends. Reads and foreign-key checks are not blocked. */
export function lockFacility({ db }: Context, facilityId: Id): Promise<Selectable<Tables['facilities']>> {
  return db
    .selectFrom('facilities')
    .selectAll()
    .where('id', '=', facilityId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function facilityWithCode({ db, now }: Context, code: string): Promise<Facility> {
  const row = await db
    .selectFrom('facilities')
    .selectAll()
    .where('code', '=', code.toUpperCase())
    .executeTakeFirst();
  if (!row) throw new Problem('not-found', 'No facility has this code. Check it with your administrator.');
  return toFacility(row, now);
}

const selectUnits = prepareQuery((db, { facilityId }: Placeholders<{ facilityId: Id }>) =>
  db.selectFrom('units').select(['id', 'name']).where('facilityId', '=', facilityId).orderBy('name'),
);

export function listUnits(ctx: Context, facilityId: Id): Promise<Unit[]> {
  return selectUnits(ctx, { facilityId });
}
