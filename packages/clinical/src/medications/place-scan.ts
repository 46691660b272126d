import type { MedOrder } from '../orders/index.ts';
import { type DoseKey, isSameDose, type MedChart } from './chart.ts';
import { type DoseCheck, unscheduledPhase } from './check-dose.ts';
import { type Finding, isStop, type StopCode } from './findings.ts';
import { matchPack, type Scanned } from './right-drug.ts';
import type { Situation } from './situation.ts';
import { type DoseSlot, isDueNow, nearestDose, timetable } from './timetable.ts';

/** Its order has changed, so its packs must be scanned afresh. */
export function isOutdated({ findings }: DoseCheck): boolean {
  return findings.some(({ code }) => code === 'changed-since-scan');
}

function isWaitingForPack({ findings }: DoseCheck): boolean {
  return findings.some(({ code }) => code === 'no-pack' || code === 'more-packs');
}

/** The doses of an order that could be given now without being early. */
function openDosesOf(order: MedOrder, slots: DoseSlot[], { now }: Situation): DoseKey[] {
  const open = slots.filter((slot) => slot.order === order && isDueNow(slot));
  const due = nearestDose(open, now);
  const isAvailable =
    order.status === 'active' && due?.phase.schedule.kind !== 'once' && unscheduledPhase(order, now) !== null;
  return [...(due ? [due.dueAt] : []), ...(isAvailable ? [null] : [])].map((dueAt) => ({
    orderId: order.id,
    dueAt,
  }));
}

/** With nothing open, the dose that the nurse most likely means. Its check then says what is wrong. */
function likeliestDose(orders: MedOrder[], slots: DoseSlot[], { now }: Situation): DoseKey[] {
  const slot = nearestDose(
    slots.filter(({ order }) => order.status === 'active'),
    now,
  );
  const order = slot?.order ?? orders.find(({ status }) => status !== 'discontinued') ?? orders.at(-1);
  return order ? [{ orderId: order.id, dueAt: slot?.dueAt ?? null }] : [];
}

/**
 * Which dose a pack is for, given the doses already on the pass. With none it fills no order of this
 * patient's, and with several the nurse must say.
 */
export function dosesForPack(
  scanned: Scanned,
  onPass: readonly DoseCheck[],
  situation: Situation,
): DoseKey[] {
  const { chart, now, zone } = situation;
  const orders = chart.orders.filter((order) => matchPack(scanned, order, situation));
  const begun = onPass.filter(
    (check) => !isOutdated(check) && orders.some(({ id }) => id === check.order.id),
  );
  const keyOf = ({ attempt: { orderId, dueAt } }: DoseCheck): DoseKey => ({ orderId, dueAt });
  const waiting = begun.find(isWaitingForPack);
  if (waiting) return [keyOf(waiting)];

  const slots = timetable({ ...chart, orders }, now, zone);
  const others = orders.flatMap((order) => openDosesOf(order, slots, situation));
  const doses = [
    ...begun.map(keyOf),
    ...others.filter((dose) => !begun.some(({ attempt }) => isSameDose(attempt, dose))),
  ];
  return doses.length > 0 ? doses : likeliestDose(orders, slots, situation);
}

/** The orders that a stray pack was most likely taken for, so that its stop can name them. */
export function ordersMeant(
  { product }: Scanned,
  onPass: readonly DoseCheck[],
  chart: MedChart,
  slots: readonly DoseSlot[],
): MedOrder[] {
  const names = product?.ingredients.map(({ name }) => name) ?? [];
  const active = chart.orders.filter(({ status }) => status === 'active');
  const guesses = [
    onPass.filter(isWaitingForPack).map(({ order }) => order),
    active.filter(({ drug }) => drug.ingredients.some(({ name }) => names.includes(name))),
    slots.filter(isDueNow).map(({ order }) => order),
  ];
  return [...new Set(guesses.find((orders) => orders.length > 0) ?? active)];
}

const answeredOnThePass: StopCode[] = ['wrong-dose', 'wrong-route', 'nothing-to-give'];
const answeredByLess: StopCode[] = ['daily-maximum', 'acetaminophen'];

/** Why the pack just scanned must be turned away. It stays where the nurse's own entries can put things right. */
export function stopForLastPack({ findings, ordered, packs }: DoseCheck): Finding | undefined {
  const mayGiveLess = packs.length === 1 && ordered?.range?.low !== ordered?.range?.high;
  const answerable = [...answeredOnThePass, ...(mayGiveLess ? answeredByLess : [])];
  return findings.filter(isStop).find(({ code }) => !answerable.includes(code));
}
