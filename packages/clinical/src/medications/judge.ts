import { readDrug } from '../drugs/index.ts';
import type { Id } from '../fields/index.ts';
import { judgeEntryMethod } from '../identification/index.ts';
import type { MedOrder } from '../orders/index.ts';
import type { Patient } from '../patients/index.ts';
import {
  type Cause,
  combineJudgements,
  type Fact,
  flagged,
  type Judgement,
  overridden,
  refused,
} from '../records/index.ts';
import type { Instant, Zone } from '../time/index.ts';
import { checkDose, type DoseCheck } from './check-dose.ts';
import { checkAcetaminophen, hasWeightBasedLimit } from './daily-limits.ts';
import type { GivenDose, WithheldDose } from './facts.ts';
import { type Finding, type FindingCode, isStop, messageOf, openFindings } from './findings.ts';
import { isStale } from './freshness.ts';
import { amountGiven, dosesTaken, type GivenRecord } from './given.ts';
import { checkRate, rateNeedsWitness } from './infusion-change.ts';
import { checkDrugAllergies } from './right-drug.ts';
import type { Situation } from './situation.ts';
import { witnessSubject } from './witness.ts';

/** An order as the nurse saw it, and as the server had it at the time of care. */
export interface OrderVersions {
  seen: MedOrder;
  actual: MedOrder;
}

/** These follow from the order and the record alone, so the phone must have found them too. */
const plainToThePhone: FindingCode[] = [
  'no-pack',
  'expired',
  'same-pack',
  'wrong-route',
  'early',
  'late',
  'no-indication',
  'on-hold',
  'discontinued',
  'not-started',
  'ended',
  'needs-review',
];

/** These follow from the amount and the route, so a correction can earn or lose them. */
const ofEntries: FindingCode[] = [
  'wrong-dose',
  'wrong-route',
  'unsuitable-route',
  'daily-maximum',
  'daily-count',
  'acetaminophen',
  'child-acetaminophen',
  'more-packs',
  'crushed-release',
];

/** These follow from the time of care, so they are checked again when a correction changes it. */
const timingCodes: FindingCode[] = ['early', 'late', 'too-soon', 'same-ingredient'];

/** Whether any rule reads a weight or a glucose for a dose of `orders`. The server loads vitals only then. */
export function dependsOnVitals(orders: MedOrder[], patient: Patient, now: Instant, zone: Zone): boolean {
  const dosingKinds = orders.flatMap(({ phases }) => phases.map(({ dosing }) => dosing.kind));
  return (
    dosingKinds.some((kind) => kind !== 'amount' && kind !== 'infusion') ||
    hasWeightBasedLimit(patient, now, zone)
  );
}

const flag = (finding: Finding): Judgement => flagged(finding.code, messageOf(finding));
const refuse = (finding: Finding): Judgement => refused(finding.code, messageOf(finding));

/**
 * Anything else rests on allergies, other doses, vitals or the formulary, which can change unseen. For a
 * missing witness, the server also checks the formulary that the phone had.
 */
function isPlain({ code }: Finding, { ordered }: DoseCheck): boolean {
  if (code === 'wrong-dose') return ordered?.basis === undefined;
  return code === 'no-witness' || plainToThePhone.includes(code);
}

function recheck(id: Id, body: GivenDose, order: MedOrder, situation: Situation): DoseCheck {
  const { dueAt, packs, route, overrides, witness } = body;
  const entered = {
    dose: body.doseGiven,
    site: body.site ?? undefined,
    indication: body.indication ?? undefined,
  };
  const witnessed = witness
    ? { witness, subject: witnessSubject(id, order.id, amountGiven(body)) }
    : undefined;
  const check = checkDose(
    order,
    { id, orderId: order.id, dueAt, packs, route, overrides, witnessed, ...entered },
    situation,
  );
  const findings = [...check.findings];
  if (check.dose && check.dose.unit !== body.doseUnit && !findings.some(({ code }) => code === 'wrong-dose'))
    findings.push({ code: 'wrong-dose' });
  if (check.course === 'new-bag' && body.course === 'infusion-start') findings.push({ code: 'double-dose' });
  return { ...check, findings: openFindings(findings, overrides) };
}

/** The rules that need no order: allergies, and the acetaminophen total. */
function checkUnorderedDose(body: GivenDose, situation: Situation): Finding[] {
  const { drugName, contents } = body;
  const drug = readDrug(drugName, situation.formulary.terms);
  return [
    ...checkDrugAllergies({ drugName, drug }, [], situation),
    ...checkAcetaminophen({ amount: amountGiven(body), contents }, dosesTaken(situation.chart), situation),
  ];
}

function listFindings(id: Id, body: GivenDose, order: MedOrder | undefined, situation: Situation): Finding[] {
  return order ? recheck(id, body, order, situation).findings : checkUnorderedDose(body, situation);
}

/** `standsAgainst` says whether the act breaks a version of the order. */
function judgeOrderChange(
  { seen, actual }: OrderVersions,
  standsAgainst: (order: MedOrder) => boolean,
): Judgement {
  if (actual.version <= seen.version) return {};
  if (actual.status !== 'active')
    return flagged('order-stopped', 'The order had been stopped or put on hold before this was given.');
  const isBroken = actual.drugName !== seen.drugName || (standsAgainst(actual) && !standsAgainst(seen));
  return isBroken ? flagged('order-changed', 'The order had been changed before this was given.') : {};
}

export function judgeScannedDose(
  id: Id,
  body: GivenDose,
  versions: OrderVersions,
  situation: Situation,
): Judgement {
  const check = recheck(id, body, versions.seen, situation);
  return combineJudgements(
    isStale(body.ordersReadAt, situation.now) ? refuse({ code: 'stale-phone' }) : {},
    ...check.findings.map((finding) => (isPlain(finding, check) ? refuse(finding) : flag(finding))),
    judgeOrderChange(versions, (order) => recheck(id, body, order, situation).findings.some(isStop)),
    ...Object.entries(body.overrides).map(([code, reason]) => overridden(code, reason)),
    ...body.packs.map((pack) => judgeEntryMethod(pack, 'pack')),
  );
}

/** It says what happened, so no rule refuses it. `order` is undefined where there was none. */
export function judgeUnscannedDose(
  id: Id,
  body: GivenDose,
  order: MedOrder | undefined,
  situation: Situation,
): Judgement {
  if (body.reason === null || body.packs.length > 0)
    return refused('no-reason', 'A dose charted afterwards has a reason and no scans.');
  const harms: FindingCode[] = [...ofEntries, 'allergy', 'double-dose'];
  const findings = listFindings(id, body, order, situation);
  return combineJudgements(
    overridden('unscanned', body.reason),
    flagged('unscanned', 'Charted afterwards, without a scan of the drug.'),
    ...findings.filter(({ code }) => harms.includes(code)).map(flag),
  );
}

/** A dose keeps its flags through a correction, but for those that its new entries decide afresh. */
export function judgeAmendedDose(
  body: GivenDose,
  previous: GivenRecord,
  order: MedOrder | undefined,
  situation: Situation,
): Judgement {
  const isRetimed = situation.now !== previous.occurredAt && body.identifiedBy !== 'unscanned';
  const recheckedCodes = new Set<string>([...ofEntries, ...(isRetimed ? timingCodes : [])]);
  return combineJudgements(
    { flags: previous.flags.filter(({ code }) => !recheckedCodes.has(code)) },
    ...listFindings(previous.id, body, order, situation)
      .filter(({ code }) => recheckedCodes.has(code))
      .map(flag),
    previous.body.witness && !body.witness
      ? flagged('witness-void', 'The dose was changed after it was witnessed.')
      : {},
  );
}

export function judgeWithheldDose(
  id: Id,
  { orderId, dueAt }: WithheldDose,
  order: MedOrder,
  situation: Situation,
): Judgement {
  const { slot } = checkDose(order, { id, orderId, dueAt, packs: [], overrides: {} }, situation);
  return slot?.outcome?.status === 'given'
    ? flagged('also-given', 'This dose is also charted as given.')
    : {};
}

export function judgeInfusionChange(
  { body }: Fact<'infusion-change'>,
  versions: OrderVersions,
  situation: Situation,
): Judgement {
  if (!('rate' in body)) return {};
  const isUnwitnessed = body.witness === null && rateNeedsWitness(versions.seen, situation);
  return combineJudgements(
    ...checkRate(versions.seen, body.rate, situation).map((finding) =>
      (finding.code === 'discharged' ? flag : refuse)(finding),
    ),
    isUnwitnessed ? refuse({ code: 'no-witness' }) : {},
    judgeOrderChange(versions, (order) => checkRate(order, body.rate, situation).length > 0),
  );
}

function isMissingWitness({ code }: Cause): boolean {
  return code === 'no-witness';
}

export function isRefusedForWitness({ refusals = [] }: Judgement): boolean {
  return refusals.some(isMissingWitness);
}

/** Flags a missing witness instead of refusing it, if `judgementAsRead`, on the phone's formulary, needs none. */
export function excuseUnseenWitnessRule(judgement: Judgement, judgementAsRead: Judgement): Judgement {
  if (!isRefusedForWitness(judgement) || isRefusedForWitness(judgementAsRead)) return judgement;
  return combineJudgements(
    { ...judgement, refusals: judgement.refusals?.filter((cause) => !isMissingWitness(cause)) },
    flagged('no-witness', 'The drug had started to need a witness before this reached the server.'),
  );
}
