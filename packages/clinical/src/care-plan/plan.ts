import type { Id } from '../fields/index.ts';
import type { Patient } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import { type ChartRecord, currentRecords, earlierVersions, type FactBodies } from '../records/index.ts';
import { addMinutes, compareInstants, type Instant, shiftAt, type ShiftCalendar } from '../time/index.ts';
import { nextOccurrence, type Occurrence } from './occurrences.ts';

export type OpenGoal = FactBodies['care-goal'] & { id: Id };
export type OpenTask = FactBodies['care-task'] & { id: Id; next: Occurrence };

function firstId(record: ChartRecord, records: readonly ChartRecord[]): Id {
  return (earlierVersions(record, records).at(-1) ?? record).id;
}

export function openGoals(records: readonly ChartRecord[]): OpenGoal[] {
  const closed = new Set(currentRecords(records, 'goal-outcome').map(({ body }) => body.goalId));
  return currentRecords(records, 'care-goal')
    .map((record) => ({ ...record.body, id: firstId(record, records) }))
    .filter(({ id }) => !closed.has(id));
}

/** The tasks that are still to be done, soonest first. */
export function openTasks(
  { patient, records }: { patient: Patient; records: readonly ChartRecord[] },
  now: Instant,
): OpenTask[] {
  if (patient.dischargedAt) return [];
  const stopped = new Set(currentRecords(records, 'task-stop').map(({ body }) => body.taskId));
  const outcomes = currentRecords(records, 'task-outcome').map(({ body }) => body);
  return currentRecords(records, 'care-task')
    .flatMap((record) => {
      const id = firstId(record, records);
      const charted = outcomes.filter(({ taskId }) => taskId === id).map(({ dueAt }) => dueAt);
      const next = nextOccurrence(record.body, charted, now);
      return next && !stopped.has(id) ? [{ ...record.body, id, next }] : [];
    })
    .sort((a, b) => compareInstants(a.next.overdueAt, b.next.overdueAt));
}

/** The end of the shift or, once the handoff has begun, of the next one. */
export function timelineEnd(now: Instant, calendar: ShiftCalendar): Instant {
  return shiftAt(addMinutes(now, policy.team.handoffMinutes), calendar).endsAt;
}
