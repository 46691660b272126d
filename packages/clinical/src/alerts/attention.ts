import type { Id } from '../fields/index.ts';
import type { StaffMember } from '../staff/index.ts';
import { compareInstants } from '../time/index.ts';
import { type Alert, comparePriorities, isUnanswered, ROUNDING } from './alert.ts';

/** By priority. Within one, what nobody has answered comes first, and then what has waited longest. */
export function byUrgency(a: Alert, b: Alert): number {
  return (
    comparePriorities(b.priority, a.priority) ||
    Number(isUnanswered(b)) - Number(isUnanswered(a)) ||
    compareInstants(a.createdAt, b.createdAt)
  );
}

/** A late round disturbs nobody, unless a person chooses to escalate it. */
export function isSilent({ type, state }: Pick<Alert, 'type' | 'state'>): boolean {
  return type === ROUNDING && state !== 'escalated';
}

/** Whether a user's phone sounds. It goes by reach too, for those who came on duty after the alert went out. */
export function soundsFor(
  alert: Alert,
  user: Pick<StaffMember, 'id' | 'role'>,
  ownPatientIds: readonly Id[],
): boolean {
  if (!isUnanswered(alert) || isSilent(alert) || alert.calledBy === user.id) return false;
  return (
    alert.reach === 'unit' ||
    (alert.reach === 'charge' && user.role === 'charge') ||
    alert.notifiedUserIds.includes(user.id) ||
    ownPatientIds.some((id) => id === alert.patientId)
  );
}
