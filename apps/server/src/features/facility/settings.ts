import { FACILITY_SETTINGS, type FacilitySettings } from '@bedside/contract/facility';
import { CHARTS, WORKING_SET } from '@bedside/contract/feed';
import type { CallerContext } from '../../context.ts';
import { ACCESS_CHANGED } from '../../feed/audiences.ts';
import { Problem } from '../../problem.ts';
import { audit } from '../audit/audit.ts';
import { lockFacility } from './queries.ts';
import { parseZoneName } from './zone.ts';

export function loadSettings({ db, caller }: CallerContext): Promise<FacilitySettings> {
  return db
    .selectFrom('facilities')
    .select(['name', 'timeZone', 'shiftTimes', 'wardTimes', 'version'])
    .where('id', '=', caller.facility.id)
    .executeTakeFirstOrThrow();
}

/** A dose is charted against its due instant. A new zone moves those instants, so given doses would be due again. */
async function requireNoChartedDoses({ db, caller }: CallerContext): Promise<void> {
  const dose = await db
    .selectFrom('stays')
    .innerJoin('records', 'records.patientId', 'stays.patientId')
    .select('records.id')
    .where('records.facilityId', '=', caller.facility.id)
    .where('records.kind', '=', 'dose')
    .where('stays.dischargedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (dose) {
    throw new Problem(
      'refused',
      'The time zone cannot change while an admitted patient has a charted dose, because due times would move.',
    );
  }
}

export async function saveSettings(
  ctx: CallerContext,
  { version, ...settings }: FacilitySettings,
): Promise<void> {
  const stored = await lockFacility(ctx, ctx.caller.facility.id);
  if (stored.version !== version) {
    throw new Problem(
      'conflict',
      'Someone else has just changed these settings. Go back and open them again.',
    );
  }
  const timeZone = parseZoneName(settings.timeZone);
  if (timeZone !== stored.timeZone) await requireNoChartedDoses(ctx);
  await ctx.db
    .updateTable('facilities')
    .set({
      name: settings.name,
      timeZone,
      shiftTimes: JSON.stringify(settings.shiftTimes),
      wardTimes: JSON.stringify(settings.wardTimes),
      version: version + 1,
    })
    .where('id', '=', stored.id)
    .execute();
  await audit(ctx, { action: 'update-facility', detail: settings });
  // Shift times decide which assignments are current, and so which patients a socket may follow.
  for (const hint of [ACCESS_CHANGED, WORKING_SET, CHARTS, FACILITY_SETTINGS]) {
    ctx.hint(`facility:${stored.id}`, hint);
  }
}
