import { type MedOrder, type Phase, scheduledDoses } from '../orders/index.ts';
import { policy } from '../policy/index.ts';
import { addHours, type Instant, minutesBetween, type Zone } from '../time/index.ts';
import { type DoseKey, isSameDose } from './chart.ts';
import type { Content } from './facts.ts';
import type { Finding } from './findings.ts';
import { infusionsInPlace, type OpenDose, patchesInPlace } from './follow-ups.ts';
import type { DoseTaken } from './given.ts';
import type { Situation } from './situation.ts';
import type { DoseSlot } from './timetable.ts';

/** They carry other drugs, and two lines of them are no double dose. */
const CARRIERS = new Set(['sodium chloride', 'dextrose', 'glucose', 'water']);
const SEARCH_DAYS = [2, 8, 32];

function shareAnIngredient(a: Content[], b: Content[]): boolean {
  return a.some(
    ({ ingredient }) => !CARRIERS.has(ingredient) && b.some((other) => other.ingredient === ingredient),
  );
}

export function checkWindow(slot: DoseSlot, now: Instant): Finding[] {
  const { outcome, dueAt: at } = slot;
  if (outcome?.status === 'given') return [{ code: 'double-dose', at: outcome.at, who: outcome.by }];
  const findings: Finding[] = [];
  if (outcome)
    findings.push({ code: 'withheld-before', at: outcome.at, who: outcome.by, what: outcome.reason ?? '' });
  if (now < slot.opensAt) findings.push({ code: 'early', at });
  if (now > slot.closesAt) findings.push({ code: 'late', at });
  return findings;
}

export function checkClaims(dose: DoseKey, { chart, userId, now }: Situation): Finding[] {
  const others = chart.doseClaims.filter((claim) => isSameDose(claim, dose) && claim.userId !== userId);
  const live = others.find(({ lapsesAt }) => now < lapsesAt);
  const claim = live ?? others[0];
  return claim ? [{ code: live ? 'claimed' : 'lapsed-claim', who: claim.userName, at: claim.claimedAt }] : [];
}

export function isCounted({ schedule, count }: Phase): boolean {
  return schedule.kind === 'as-needed' && count !== null;
}

/** "Twice as needed" allows two doses in all. "Once, may repeat" allows its repeat only after the first. */
export function checkDosesLeft(order: MedOrder, phase: Phase, taken: DoseTaken[]): Finding[] {
  if (!isCounted(phase)) return [];
  const firstDoses = order.phases.filter(({ schedule }) => schedule.kind === 'once').length;
  const given = taken.filter(({ orderId, dueAt }) => orderId === order.id && (firstDoses > 0 || !dueAt));
  if (given.length < firstDoses) return [{ code: 'first-dose-open' }];
  const last = given.length >= firstDoses + (phase.count ?? 0) ? given.at(-1) : undefined;
  return last ? [{ code: 'used-up', at: last.givenAt, who: last.givenBy }] : [];
}

/** The gap that the order leaves before this dose. Null where it sets none. */
export function intervalOf(
  order: MedOrder,
  { schedule }: Phase,
  dueAt: Instant | null,
  zone: Zone,
): number | null {
  if (schedule.kind === 'as-needed') return schedule.minIntervalMinutes;
  if (dueAt === null) return null;
  for (const days of SEARCH_DAYS) {
    const around = scheduledDoses(
      order,
      { from: addHours(dueAt, -24 * days), to: addHours(dueAt, 24 * days) },
      zone,
    );
    const neighbour =
      around.findLast((dose) => dose.dueAt < dueAt) ?? around.find((dose) => dose.dueAt > dueAt);
    if (neighbour) return Math.abs(minutesBetween(neighbour.dueAt, dueAt));
  }
  return null;
}

/** On either side, because a dose given offline can reach the server after the one that followed it. */
function findWithin(minutes: number, doses: DoseTaken[], now: Instant): DoseTaken | undefined {
  // In whole minutes, as the nurse reads them: 08:00 to 10:00 is two hours, whatever the seconds.
  const minuteOf = (instant: Instant): Instant => `${instant.slice(0, 16)}:00.000Z`;
  return doses.findLast(
    ({ givenAt }) => Math.abs(minutesBetween(minuteOf(givenAt), minuteOf(now))) < minutes,
  );
}

function describeDose({ givenAt, givenBy, drugName, isPending }: DoseTaken): Omit<Finding, 'code'> {
  return { at: givenAt, who: givenBy, what: drugName, isPending };
}

export function checkTooSoon(
  order: MedOrder,
  { schedule }: Phase,
  interval: number | null,
  taken: DoseTaken[],
  now: Instant,
): Finding[] {
  const { tooSoonShare, sameIngredientMinutes } = policy.medications;
  const least =
    interval === null ? sameIngredientMinutes : interval * (schedule.kind === 'as-needed' ? 1 : tooSoonShare);
  const last = findWithin(
    least,
    taken.filter(({ orderId }) => orderId === order.id),
    now,
  );
  return last ? [{ code: 'too-soon', ...describeDose(last) }] : [];
}

export function checkOtherOrders(
  order: MedOrder,
  contents: Content[],
  taken: DoseTaken[],
  { chart, now }: Situation,
): Finding[] {
  const others = taken.filter(
    (dose) => dose.orderId !== order.id && shareAnIngredient(contents, dose.contents),
  );
  const running = infusionsInPlace(chart).filter(({ isPaused }) => !isPaused);
  const last =
    findWithin(policy.medications.sameIngredientMinutes, others, now) ??
    others.findLast(({ orderId }) => running.some((infusion) => infusion.order.id === orderId));
  return last ? [{ code: 'same-ingredient', ...describeDose(last) }] : [];
}

/** The order's last patch, or that of an order for the same drug which this one has replaced. */
export function patchToRemove(
  order: MedOrder,
  contents: Content[],
  { chart }: Situation,
): OpenDose | undefined {
  return patchesInPlace(chart).find(
    (patch) =>
      patch.order.id === order.id ||
      (patch.order.status !== 'active' && shareAnIngredient(contents, patch.dose.body.contents)),
  );
}
