import type { MedOrder } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { addHours, type Instant } from '../time/index.ts';
import type { MedChart } from './chart.ts';
import { unscheduledPhase } from './check-dose.ts';
import type { Finding } from './findings.ts';
import { infusionsInPlace } from './follow-ups.ts';
import { checkOrderInForce } from './right-reason.ts';
import { type DoseSlot, hasEnded, isOutstanding } from './timetable.ts';

export interface OrderGroups {
  infusions: MedOrder[];
  asNeeded: MedOrder[];
  later: { order: MedOrder; next: DoseSlot | undefined }[];
  stopped: { order: MedOrder; finding: Finding }[];
}

/** An order that is over stays in view for a shift, so that nobody wonders where it went. */
function isLongOver(order: MedOrder, now: Instant): boolean {
  const shiftAgo = addHours(now, -policy.medications.newOrderHours);
  return order.status === 'discontinued' ? order.changedAt < shiftAgo : hasEnded(order, shiftAgo);
}

/** Where each order stands, apart from the doses that are due now. */
export function groupOrders(chart: MedChart, slots: readonly DoseSlot[], now: Instant): OrderGroups {
  const groups: OrderGroups = { infusions: [], asNeeded: [], later: [], stopped: [] };
  const inPlace = new Set(infusionsInPlace(chart).map(({ order }) => order.id));
  for (const order of chart.orders) {
    const next = slots.find((slot) => slot.order.id === order.id && isOutstanding(slot));
    const [finding] = checkOrderInForce(order, chart.patient, now, next);
    const unscheduled = finding ? undefined : unscheduledPhase(order, now)?.schedule.kind;
    if (inPlace.has(order.id) || unscheduled === 'continuous') groups.infusions.push(order);
    else if (finding && finding.code !== 'not-started') {
      if (!isLongOver(order, now)) groups.stopped.push({ order, finding });
    } else if (unscheduled) groups.asNeeded.push(order);
    else if (!next || next.state === 'upcoming') groups.later.push({ order, next });
  }
  const rank = ({ next }: OrderGroups['later'][number]): number =>
    next ? slots.indexOf(next) : slots.length;
  groups.later.sort((a, b) => rank(a) - rank(b));
  return groups;
}
