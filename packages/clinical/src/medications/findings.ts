import type { Amount } from '../amounts/index.ts';
import type { Day, Instant } from '../time/index.ts';

export const sevenRights = ['patient', 'drug', 'dose', 'route', 'time', 'documentation', 'reason'] as const;
export type Right = (typeof sevenRights)[number];

/** The right that a finding bears on, and what a record that broke the rule is told. */
type Rules = Record<string, readonly [Right, string]>;

/** Each blocks the dose, with no override. */
const stops = {
  discharged: ['patient', 'The patient had been discharged.'],
  'other-patient': ['patient', 'The label is for another patient.'],
  unreadable: ['drug', 'The barcode could not be read.'],
  'unknown-code': ['drug', 'The barcode is not in the formulary.'],
  'other-drug': ['drug', 'The pack is not the ordered drug.'],
  expired: ['drug', 'The pack had expired.'],
  allergy: ['drug', 'The patient is allergic to this drug.'],
  'same-pack': ['dose', 'One pack was scanned twice.'],
  'surplus-pack': ['dose', 'A pack more than the dose needs was scanned.'],
  indivisible: ['dose', 'The dose cannot be measured from these packs.'],
  'too-concentrated': ['dose', 'The pack is too concentrated to measure the dose from.'],
  'wrong-dose': ['dose', 'The dose is not the ordered one.'],
  'off-the-scale': ['dose', 'The glucose was outside the sliding scale.'],
  'nothing-to-give': ['dose', 'The sliding scale gave no dose for this glucose.'],
  'daily-maximum': ['dose', "The dose goes over the order's 24-hour maximum."],
  'daily-count': ['dose', 'The order allows fewer doses in 24 hours.'],
  acetaminophen: ['dose', 'The dose goes over the 24-hour ceiling for acetaminophen.'],
  'wrong-route': ['route', 'The route is not the ordered one.'],
  'unsuitable-route': ['route', "The pack's form cannot be given by this route."],
  'none-due': ['time', 'The order has no such dose.'],
  'first-dose-open': ['time', 'A repeat was given before the first dose.'],
  'used-up': ['time', 'Every dose of the order had been given.'],
  'double-dose': ['time', 'This dose was given twice.'],
  claimed: ['time', 'Another nurse had this dose.'],
  'on-hold': ['reason', 'The order was on hold.'],
  discontinued: ['reason', 'The order had been discontinued.'],
  'not-started': ['reason', 'The order had not started.'],
  ended: ['reason', 'The order had ended.'],
  'needs-review': ['reason', 'The order was waiting for review.'],
  'changed-since-scan': ['reason', 'The order changed after the packs were scanned.'],
  'stale-phone': ['reason', 'The orders had not been refreshed in time.'],
  'stale-hospital': ['reason', 'The orders had not been read from the hospital in time.'],
} as const satisfies Rules;

/** Each passes with a reason, and is audited as an override. */
const cautions = {
  'other-concentration': ['drug', 'The pack has another concentration than the order.'],
  'related-allergy': ['drug', 'The patient is allergic to a related drug.'],
  'allergy-unchecked': ['drug', 'Allergies could not be checked.'],
  'split-release': ['dose', 'A modified-release tablet was split.'],
  'strength-unchecked': ['dose', 'The order gives no strength to check the pack against.'],
  'limit-unchecked': ['dose', 'The 24-hour total could not be worked out.'],
  'child-acetaminophen': ['dose', "The dose goes over the usual acetaminophen limit for the child's weight."],
  'crushed-release': ['route', 'A modified-release tablet was given by tube.'],
  early: ['time', 'The dose was given before its window.'],
  late: ['time', 'The dose was given after its window.'],
  'too-soon': ['time', 'The dose came too soon after another.'],
  'same-ingredient': ['time', 'The same ingredient was given on another order.'],
  'withheld-before': ['time', 'This dose had been held or refused.'],
  'lapsed-claim': ['time', 'Another nurse had started this dose.'],
} as const satisfies Rules;

/** Each is something still to be done. */
const gaps = {
  'no-band': ['patient', 'No wristband was scanned.'],
  'no-pack': ['drug', 'No pack was scanned.'],
  'more-packs': ['dose', 'The packs scanned hold less than the dose.'],
  'no-dose': ['dose', 'No dose was entered.'],
  'no-weight': ['dose', 'No weight was recorded for a dose by weight.'],
  'no-glucose': ['dose', 'No recent glucose was recorded for the sliding scale.'],
  'no-route': ['route', 'No route was entered.'],
  'patch-on': ['time', "The last patch's removal was not recorded."],
  'clock-unverified': ['time', "The phone's time had not been verified."],
  'no-site': ['documentation', 'No site was entered.'],
  'no-indication': ['documentation', 'No indication was entered.'],
  'no-witness': ['documentation', 'A high-alert drug had no witness.'],
} as const satisfies Rules;

export type StopCode = keyof typeof stops;
export type CautionCode = keyof typeof cautions;
export type FindingCode = StopCode | CautionCode | keyof typeof gaps;

export const cautionCodes = Object.keys(cautions) as CautionCode[];
const rules: Record<FindingCode, Rules[string]> = { ...stops, ...cautions, ...gaps };

/** Something that keeps a right from passing, with whatever a nurse needs to understand it. */
export interface Finding<Code extends FindingCode = FindingCode> {
  code: Code;
  at?: Instant;
  day?: Day;
  who?: string | null;
  what?: string;
  amount?: Amount;
  limit?: Amount;
  count?: number;
  /** The dose that it is about is on the same pass. */
  isPending?: true;
}

export type Overrides = Partial<Record<CautionCode, string>>;

export function isStop(finding: Finding): finding is Finding<StopCode> {
  return finding.code in stops;
}

export function isCaution(finding: Finding): finding is Finding<CautionCode> {
  return finding.code in cautions;
}

export function rightOf({ code }: Finding): Right {
  return rules[code][0];
}

export function messageOf({ code }: Finding): string {
  return rules[code][1];
}

/** The findings that still keep a dose from being given. */
export function openFindings(findings: readonly Finding[], overrides: Overrides): Finding[] {
  return findings.filter((finding) => !(isCaution(finding) && overrides[finding.code]?.trim()));
}

export type RightState = 'passed' | 'overridden' | 'waiting' | 'needs-reason' | 'failed';

/** Rights that cannot be checked at all while a finding stands, and so must not show as passed. */
const leavesUnchecked: Partial<Record<FindingCode, Right[]>> = {
  'clock-unverified': ['drug', 'dose', 'reason'],
  'no-pack': ['dose', 'documentation'],
};

export function stateOfRight(right: Right, findings: readonly Finding[], overrides: Overrides): RightState {
  const open = openFindings(findings, overrides);
  const own = open.filter((finding) => rightOf(finding) === right);
  if (own.some(isStop)) return 'failed';
  if (own.some(isCaution)) return 'needs-reason';
  const isUnchecked = open.some(({ code }) => leavesUnchecked[code]?.includes(right));
  if (own.length > 0 || isUnchecked || (right === 'documentation' && open.some(isCaution))) return 'waiting';
  return findings.some((finding) => rightOf(finding) === right) ? 'overridden' : 'passed';
}
