import { type Alert, byUrgency, comparePriorities } from '../alerts/index.ts';
import { type MedChart, timetable } from '../medications/index.ts';
import { nextRound } from '../observations/index.ts';
import type { Patient } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import type { Cause } from '../records/index.ts';
import { type Instant, minutesBetween, shiftAt, type ShiftCalendar } from '../time/index.ts';

/** What is late at one bed. */
export interface Lateness {
  /** When each late dose was due, oldest first. */
  doses: Instant[];
  round: Instant | null;
}

/** A missed dose counts for the shift in which it was missed. One that can still be given always counts. */
export function latenessOf(chart: MedChart, now: Instant, calendar: ShiftCalendar): Lateness {
  const { startsAt } = shiftAt(now, calendar);
  const round = nextRound(chart);
  return {
    doses: timetable(chart, now, calendar.zone)
      .filter(({ state, closesAt }) => state === 'overdue' || (state === 'missed' && closesAt >= startsAt))
      .map(({ dueAt }) => dueAt),
    round: round.state === 'due' && round.alertAt < now ? round.dueAt : null,
  };
}

/** `lastHeardAt` is null for a nurse who is not signed in. */
export function isUnreachable(lastHeardAt: Instant | null, now: Instant): boolean {
  return lastHeardAt === null || minutesBetween(lastHeardAt, now) >= policy.team.unreachableMinutes;
}

/** A charge nurse can vouch for who sent a held fact, but never for one that broke a rule. */
export function canBeVouchedFor(refusals: readonly Cause[]): boolean {
  return refusals.every(({ code }) => code === 'deactivated' || code === 'lost-phone');
}

/** The `patients` with a high or critical alert in `unresolvedAlerts`, ordered by their most urgent alert. */
export function listUrgentPatients(
  patients: readonly Patient[],
  unresolvedAlerts: readonly Alert[],
): Patient[] {
  const urgentAlerts = unresolvedAlerts
    .filter(({ priority }) => comparePriorities(priority, 'high') >= 0)
    .sort(byUrgency);
  const patientIds = new Set(urgentAlerts.map(({ patientId }) => patientId));
  return [...patientIds].flatMap((patientId) => patients.filter(({ id }) => id === patientId));
}
