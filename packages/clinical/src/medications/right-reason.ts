import { type MedOrder, phaseAt } from '../orders/index.ts';
import type { Patient } from '../patients/index.ts';
import type { Instant } from '../time/index.ts';
import type { Finding, StopCode } from './findings.ts';
import { type DoseSlot, hasEnded } from './timetable.ts';

/** Whether an order is in force. A dose's window may reach past its order's start or end. */
export function checkOrderInForce(
  order: MedOrder,
  patient: Patient,
  now: Instant,
  slot?: DoseSlot,
): Finding<StopCode>[] {
  const { dischargedAt } = patient;
  if (dischargedAt !== null) return [{ code: 'discharged', at: dischargedAt }];
  if (order.status !== 'active') return [{ code: order.status, at: order.inactiveSince ?? order.changedAt }];
  if (order.review) return [{ code: 'needs-review', what: order.review.message }];
  if (phaseAt(order, now) || (slot && slot.opensAt <= now && now <= slot.closesAt)) return [];
  if (hasEnded(order, now)) return [{ code: 'ended' }];
  return order.phases.every(({ startsAt }) => now < startsAt)
    ? [{ code: 'not-started', at: order.phases[0]?.startsAt }]
    : [];
}
