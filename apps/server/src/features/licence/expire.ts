import { type Facility, isLicensed } from '@bedside/clinical/facility';
import { type Context, type Services, transact } from '../../context.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';
import { auditAs } from '../audit/audit.ts';
import { toFacility } from '../facility/queries.ts';

async function markExpired(ctx: Context, { id, licenseExpires }: Facility): Promise<void> {
  // No row matches if another node or a renewal committed first.
  const updated = await ctx.db
    .updateTable('facilities')
    .set({ licenseStatus: 'expired' })
    .where((row) => row.and({ id, licenseExpires, licenseStatus: 'active' }))
    .returning('id')
    .executeTakeFirst();
  if (!updated) return;
  await auditAs(ctx, { facilityId: id, userId: null }, { action: 'expire-licence' });
  ctx.hint(`facility:${id}`, ACCESS_CHANGED);
}

/** Audits an expiry and closes the facility's sockets. Requests check the date without this sweep. */
export async function expireLicences(services: Services): Promise<void> {
  const now = services.clock.now();
  const rows = await services.db
    .selectFrom('facilities')
    .selectAll()
    .where('licenseStatus', '=', 'active')
    .execute();
  for (const facility of rows.map((row) => toFacility(row, now))) {
    if (!isLicensed(facility, now)) await transact(services, (ctx) => markExpired(ctx, facility));
  }
}
