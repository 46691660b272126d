import type { Id } from '@bedside/clinical/fields';
import type { Role } from '@bedside/clinical/staff';
import { addDays, type Day, instantAt, wallClock } from '@bedside/clinical/time';
import type { LabelCount, SafetyReport, SafetyWeek } from '@bedside/contract/audit';
import type { CallerContext } from '../../../context.ts';
import { getLabel } from '../labels.ts';
import {
  type CodeCount,
  type OverrideCount,
  queryAlertFigures,
  queryDoseFigures,
  queryNearMisses,
  queryOverrides,
  queryRoundFigures,
} from './queries.ts';

const WEEK_COUNT = 8;
/** Free text can identify a patient, so administrators read only reasons shared by this many patients. */
const MIN_PATIENTS_PER_REASON = 3;
const EMPTY_RATIO = { count: 0, total: 0 };

function listMondays(today: Day): Day[] {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const firstMonday = addDays(today, -daysSinceMonday - 7 * (WEEK_COUNT - 1));
  return Array.from({ length: WEEK_COUNT }, (_, index) => addDays(firstMonday, 7 * index));
}

function sumCounts(rows: CodeCount[]): number {
  return rows.reduce((sum, { count }) => sum + count, 0);
}

function countByLabel<Row extends CodeCount>(rows: Row[], getRowLabel: (row: Row) => string): LabelCount[] {
  return [...Map.groupBy(rows, getRowLabel)]
    .map(([label, group]) => ({ label, count: sumCounts(group) }))
    .sort((a, b) => b.count - a.count || a.label.localeCompare(b.label));
}

function getOverrideLabel({ code, reason, patientCount }: OverrideCount, role: Role): string {
  const isRedacted = role === 'admin' && patientCount < MIN_PATIENTS_PER_REASON;
  return `${getLabel(code)}: ${isRedacted ? 'uncommon reasons' : reason}`;
}

export async function buildSafetyReport(
  { db, now, caller }: CallerContext,
  { unitId }: { unitId: Id },
): Promise<SafetyReport> {
  const { zone } = caller.facility;
  const today = wallClock(now, zone).day;
  const mondays = listMondays(today);
  // The day before the first week determines when its first rounds were due.
  const since = instantAt({ day: addDays(mondays[0] ?? today, -1), time: '00:00' }, zone);
  const scope = { db, unitId, zoneName: zone.name, since, now };
  const isReported = ({ firstDay }: CodeCount): boolean => mondays.includes(firstDay);

  // Sequential, so that a report holds one pooled connection and leaves the rest to bedside requests.
  const doses = await queryDoseFigures(scope);
  const rounds = await queryRoundFigures(scope);
  const alerts = await queryAlertFigures(scope);
  const nearMisses = (await queryNearMisses(scope)).filter(isReported);
  const overrides = (await queryOverrides(scope)).filter(isReported);

  const weeks = mondays.map((firstDay): SafetyWeek => {
    const isInWeek = (row: { firstDay: Day }): boolean => row.firstDay === firstDay;
    return {
      firstDay,
      bandScans: EMPTY_RATIO,
      drugScans: EMPTY_RATIO,
      onTimeDoses: EMPTY_RATIO,
      roundsKept: EMPTY_RATIO,
      acknowledgedAlerts: EMPTY_RATIO,
      medianAcknowledgeSeconds: null,
      ...doses.find(isInWeek),
      ...rounds.find(isInWeek),
      ...alerts.find(isInWeek),
      nearMissCount: sumCounts(nearMisses.filter(isInWeek)),
      overrideCount: sumCounts(overrides.filter(isInWeek)),
    };
  });
  return {
    weeks,
    nearMisses: countByLabel(nearMisses, ({ code }) => getLabel(code)),
    overrides: countByLabel(overrides, (row) => getOverrideLabel(row, caller.role)),
  };
}
