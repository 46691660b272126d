import { policy } from '../policy/index.ts';
import { currentRecords } from '../records/index.ts';
import { addMinutes, type Instant, latest } from '../time/index.ts';
import type { PatientRecords } from './limits.ts';

export type NextRound =
  | { state: 'due'; dueAt: Instant; /** When a missed round becomes an alert. */ alertAt: Instant }
  | { state: 'off-unit'; since: Instant; place: string }
  | { state: 'discharged' };

/**
 * A round is due an hour after the last one, the admission or the return to the unit.
 * `records` holds at least the patient's `rounding` and `whereabouts`.
 */
export function nextRound({ patient, records }: PatientRecords): NextRound {
  if (patient.dischargedAt) return { state: 'discharged' };
  // A round also shows that the patient is back, so a forgotten "back" cannot pause rounds for ever.
  const last = currentRecords(records, 'rounding', 'whereabouts').at(-1);
  if (
    last?.kind === 'whereabouts' &&
    last.body.state === 'off-unit' &&
    last.occurredAt >= patient.admittedAt
  ) {
    return { state: 'off-unit', since: last.occurredAt, place: last.body.place };
  }
  const seenAt = latest(patient.admittedAt, last?.occurredAt ?? patient.admittedAt);
  const dueAt = addMinutes(seenAt, policy.rounding.everyMinutes);
  return { state: 'due', dueAt, alertAt: addMinutes(dueAt, policy.rounding.overdueMinutes) };
}
