import { type MedOrder, type Phase, phaseAt, type Route } from '../orders/index.ts';
import type { Instant } from '../time/index.ts';
import { checkDailyLimits } from './daily-limits.ts';
import type { GivenDose } from './facts.ts';
import type { Finding } from './findings.ts';
import { infusionsInPlace, isBag, type OpenDose } from './follow-ups.ts';
import { dosesTaken, type DoseTaken } from './given.ts';
import { type OrderedDose, orderedDose } from './ordered-dose.ts';
import { type MeasuredDose, measureDose, measureRate } from './right-dose.ts';
import {
  checkDrugAllergies,
  checkPacks,
  lookUpCode,
  type MatchedPack,
  matchPack,
  needsWitness,
  orderedDrug,
  strayPack,
} from './right-drug.ts';
import { checkOrderInForce } from './right-reason.ts';
import { checkRoute } from './right-route.ts';
import {
  checkClaims,
  checkDosesLeft,
  checkOtherOrders,
  checkTooSoon,
  checkWindow,
  intervalOf,
  patchToRemove,
} from './right-time.ts';
import type { Attempt, Situation } from './situation.ts';
import { type DoseSlot, timetable } from './timetable.ts';
import { witnessSubject } from './witness.ts';

const ROUTES_WITH_A_SITE: Route[] = ['intramuscular', 'subcutaneous', 'intradermal', 'transdermal'];

/** An attempt worked out in full: what would be given, and whatever stands against it. */
export interface DoseCheck extends MeasuredDose {
  order: MedOrder;
  attempt: Attempt;
  slot: DoseSlot | undefined;
  /** Null, like `ordered`, where the order has no such dose. */
  phase: Phase | null;
  ordered: OrderedDose | null;
  packs: MatchedPack[];
  route: Route | undefined;
  course: GivenDose['course'];
  intervalMinutes: number | null;
  lastDose: DoseTaken | undefined;
  lastPatch: OpenDose | undefined;
  needs: Record<'site' | 'indication' | 'witness', boolean>;
}

/** The phase of an as-needed dose or of a bag, neither of which has an instant. */
export function unscheduledPhase(order: MedOrder, now: Instant): Phase | null {
  const phases = order.phases.filter(
    ({ schedule }) => schedule.kind === 'as-needed' || schedule.kind === 'continuous',
  );
  return phaseAt({ phases }, now);
}

function courseOf(
  order: MedOrder,
  phase: Phase | null,
  packs: MatchedPack[],
  { chart }: Situation,
): GivenDose['course'] {
  if (phase?.dosing.kind === 'infusion') {
    return infusionsInPlace(chart).some((infusion) => infusion.order.id === order.id)
      ? 'new-bag'
      : 'infusion-start';
  }
  const form = packs[0]?.drug.form ?? order.drug.form;
  return form === 'patch' || (form === null && order.routes.includes('transdermal')) ? 'patch' : 'single';
}

function checkTime(check: DoseCheck, taken: DoseTaken[], situation: Situation): Finding[] {
  const { order, phase, slot, attempt, lastPatch } = check;
  if (!phase) return [{ code: 'none-due' }];
  const ofWindow = slot ? checkWindow(slot, situation.now) : [];
  if (ofWindow.some(({ code }) => code === 'double-dose')) return ofWindow;
  const ofPatch: Finding[] = lastPatch
    ? [{ code: 'patch-on', at: lastPatch.dose.occurredAt, what: lastPatch.dose.body.site ?? '' }]
    : [];
  return [
    ...checkClaims(attempt, situation),
    ...checkDosesLeft(order, phase, taken),
    ...ofWindow,
    ...(isBag(check) ? [] : checkTooSoon(order, phase, check.intervalMinutes, taken, situation.now)),
    ...(check.course === 'new-bag' ? [] : checkOtherOrders(order, check.contents, taken, situation)),
    ...ofPatch,
  ];
}

export function isWitnessed({ attempt, dose }: DoseCheck): boolean {
  return dose !== null && attempt.witnessed?.subject === witnessSubject(attempt.id, attempt.orderId, dose);
}

function checkDocumentation(check: DoseCheck): Finding[] {
  const { needs, attempt } = check;
  const findings: Finding[] = [];
  if (needs.indication && !attempt.indication?.trim()) findings.push({ code: 'no-indication' });
  if (needs.site && !attempt.site?.trim()) findings.push({ code: 'no-site' });
  if (needs.witness && !isWitnessed(check)) findings.push({ code: 'no-witness' });
  return findings;
}

function workOut(
  order: MedOrder,
  attempt: Attempt,
  packs: MatchedPack[],
  taken: DoseTaken[],
  situation: Situation,
): DoseCheck {
  const { chart, now, zone } = situation;
  // As if in force, so that an order which is stopped under the nurse still shows its dose beside the stop.
  const asIfInForce = {
    ...chart,
    patient: { ...chart.patient, dischargedAt: null },
    orders: [{ ...order, inactiveSince: null }],
  };
  const slot = timetable(asIfInForce, now, zone).find(({ dueAt }) => dueAt === attempt.dueAt);
  const phase = attempt.dueAt === null ? unscheduledPhase(order, now) : (slot?.phase ?? null);
  const ordered = phase && orderedDose(phase.dosing, chart.records, now);
  const course = courseOf(order, phase, packs, situation);
  const measured: MeasuredDose = ordered?.range
    ? (isBag({ course }) ? measureRate : measureDose)(
        packs,
        orderedDrug(order, chart.products),
        ordered.range,
        attempt.dose,
      )
    : {
        dose: null,
        measure: null,
        isPartial: false,
        contents: [],
        findings: ordered ? [{ code: ordered.problem }] : [],
      };
  const route = attempt.route ?? (order.routes.length === 1 ? order.routes[0] : undefined);
  return {
    ...measured,
    order,
    attempt,
    slot,
    phase,
    ordered,
    packs,
    route,
    course,
    intervalMinutes: phase && intervalOf(order, phase, attempt.dueAt, zone),
    lastDose: taken.findLast(({ orderId }) => orderId === order.id),
    lastPatch: course === 'patch' ? patchToRemove(order, measured.contents, situation) : undefined,
    needs: {
      site: course === 'patch' || (route !== undefined && ROUTES_WITH_A_SITE.includes(route)),
      indication: phase?.schedule.kind === 'as-needed',
      witness: needsWitness(order, packs, situation),
    },
  };
}

/** Every rule about one dose, but for the wristband and the age of the orders, which hold for a whole pass. */
export function checkDose(
  order: MedOrder,
  attempt: Attempt,
  situation: Situation,
  pendingDoses: readonly DoseTaken[] = [],
): DoseCheck {
  const scanned = attempt.packs.map(({ code }) => lookUpCode(code, situation));
  const matches = scanned.map((each) => matchPack(each, order, situation));
  const packs = matches.filter((pack) => pack !== null);
  const chartedDoses = dosesTaken(situation.chart);
  const taken = [...chartedDoses, ...pendingDoses];
  const check = workOut(order, attempt, packs, chartedDoses, situation);
  const { phase, dose: amount, contents } = check;

  const findings: Finding[] = [
    ...checkOrderInForce(order, situation.chart.patient, situation.now, check.slot),
    ...((attempt.scannedVersion ?? order.version) < order.version
      ? [{ code: 'changed-since-scan' } as const]
      : []),
    ...checkDrugAllergies(order, scanned, situation),
    ...(scanned.length === 0 ? [{ code: 'no-pack' } as const] : []),
    ...scanned.filter((_, index) => !matches[index]).map(strayPack),
    ...checkPacks(packs, situation),
    ...checkTime(check, taken, situation),
    ...check.findings,
    ...(phase && amount && !isBag(check)
      ? checkDailyLimits(order, phase, { amount, contents }, taken, situation)
      : []),
    ...checkRoute(order, check.route, packs),
    ...checkDocumentation(check),
  ];
  return {
    ...check,
    findings: findings.filter((finding) => findings.find(({ code }) => code === finding.code) === finding),
  };
}
