import { policy } from '../policy/index.ts';
import { currentRecords } from '../records/index.ts';
import { addMinutes, type Instant, latest } from '../time/index.ts';
import type { Rounding } from './facts.ts';
import type { PatientRecords } from './limits.ts';

export const roundTopics = ['pain', 'position', 'potty', 'possessions'] as const;
type RoundTopic = (typeof roundTopics)[number];

export const roundQuestions: {
  [Topic in RoundTopic]: { name: string; answers: Record<Rounding[Topic], string> };
} = {
  pain: { name: 'Pain', answers: { comfortable: 'No pain', asleep: 'Asleep', 'in-pain': 'In pain' } },
  position: {
    name: 'Position',
    answers: {
      comfortable: 'No turn needed',
      left: 'Turned left',
      right: 'Turned right',
      back: 'On back',
      chair: 'In chair',
    },
  },
  potty: {
    name: 'Potty',
    answers: { 'not-needed': 'No toileting needed', assisted: 'Toileted', changed: 'Pad changed' },
  },
  possessions: {
    name: 'Possessions',
    answers: { 'in-reach': 'Items in reach', 'moved-closer': 'Items moved closer' },
  },
};

export const ROUTINE_ROUND: Rounding = {
  pain: 'comfortable',
  position: 'comfortable',
  potty: 'not-needed',
  possessions: 'in-reach',
};

export function roundAnswer<Topic extends RoundTopic>(round: Rounding, topic: Topic): string {
  return roundQuestions[topic].answers[round[topic]];
}

export type NextRound =
  | { state: 'due'; dueAt: Instant; /** When a missed round becomes an alert. */ alertAt: Instant }
  | { state: 'off-unit'; since: Instant; place: string }
  | { state: 'discharged' };

/**
 * A round is due an hour after the last one, the return to the unit or `patient.registeredAt`.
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
  const seenAt = latest(patient.registeredAt, last?.occurredAt ?? patient.registeredAt);
  const dueAt = addMinutes(seenAt, policy.rounding.everyMinutes);
  return { state: 'due', dueAt, alertAt: addMinutes(dueAt, policy.rounding.overdueMinutes) };
}
