import type { MedOrder } from '../orders/index.ts';
import { type DoseKey, isSameDose } from './chart.ts';
import { type DoseCheck, unscheduledPhase } from './check-dose.ts';
import { matchPack, type Scanned } from './right-drug.ts';
import type { Situation } from './situation.ts';
import { type DoseSlot, nearestDose, timetable } from './timetable.ts';

/** The doses of an order that could be given now without being early. */
function openDosesOf(order: MedOrder, slots: DoseSlot[], { now }: Situation): DoseKey[] {
  const open = slots.filter((slot) => slot.order === order && (slot.state === 'due' || slot.state === 'overdue'));
  const due = nearestDose(open, now);
  const isAvailable = order.status === 'active' && unscheduledPhase(order, now) !== null;
  return [...(due ? [due.dueAt] : []), ...(isAvailable ? [null] : [])].map((dueAt) => ({ orderId: order.id, dueAt }));
}

/** With nothing open, the dose that the nurse most likely means. Its check then says what is wrong. */
function likeliestDose(orders: MedOrder[], slots: DoseSlot[], { now }: Situation): DoseKey[] {
  const slot = nearestDose(slots.filter(({ order }) => order.status === 'active'), now);
  const order = slot?.order ?? orders.find(({ status }) => status !== 'discontinued') ?? orders.at(-1);
  return order ? [{ orderId: order.id, dueAt: slot?.dueAt ?? null }] : [];
}

/**
 * Which dose a pack is for, given the doses already on the pass. With none it fills no order of this
 * patient's, and with several the nurse must say.
 */
export function dosesForPack(scanned: Scanned, onPass: readonly DoseCheck[], situation: Situation): DoseKey[] {
  const { chart, now, zone } = situation;
  const orders = chart.orders.filter((order) => matchPack(scanned, order, situation));
  const begun = onPass.filter(({ order }) => orders.some(({ id }) => id === order.id));
  const keyOf = ({ attempt: { orderId, dueAt } }: DoseCheck): DoseKey => ({ orderId, dueAt });
  const waiting = begun.find(({ findings }) => findings.some(({ code }) => code === 'no-pack' || code === 'more-packs'));
  if (waiting) return [keyOf(waiting)];

  const slots = timetable({ ...chart, orders }, now, zone);
  const others = orders.flatMap((order) => openDosesOf(order, slots, situation));
  const doses = [...begun.map(keyOf), ...others.filter((dose) => !begun.some(({ attempt }) => isSameDose(attempt, dose)))];
  return doses.length > 0 ? doses : likeliestDose(orders, slots, situation);
}
