import type { CautionCode } from '@bedside/clinical/medications';
import type { FactBodies, FactKind } from '@bedside/clinical/records';

const factLabels: Record<FactKind, string> = {
  unlock: 'Unlock by badge',
  allergy: 'Allergy',
  'chart-view': 'View chart',
  'chart-print': 'Print chart',
  identification: 'Identify patient',
  mismatch: 'Stopped scan',
  dose: 'Dose',
  'infusion-change': 'Infusion change',
  'patch-removal': 'Patch removal',
  'effect-check': 'Effect check',
  collection: 'Specimen collection',
  'collection-attempt': 'Unable to collect specimen',
  redraw: 'Specimen redraw',
  pairing: 'Mother and baby match',
  'milk-label': 'Milk label',
  'milk-event': 'Milk handling',
  'milk-transfer': 'Milk split or pooled',
  feeding: 'Feeding',
  vitals: 'Vitals',
  intake: 'Intake',
  output: 'Output',
  rounding: 'Round',
  assessment: 'Assessment',
  procedure: 'Procedure',
  'prescribed-limits': 'Prescribed limits',
  whereabouts: 'Off or back on the unit',
  addendum: 'Addendum',
  'care-goal': 'Care goal',
  'goal-outcome': 'Care goal outcome',
  'care-task': 'Care task',
  'task-outcome': 'Care task outcome',
  'task-stop': 'Stop care task',
  'help-call': 'Call for help',
  thread: 'Start conversation',
  message: 'Message',
  'handoff-note': 'Handoff note',
};

const nearMissLabels: Record<`${FactBodies['mismatch']['check']}-check`, string> = {
  'patient-check': 'Wrong patient stopped',
  'drug-check': 'Wrong drug stopped',
  'dose-check': 'Unsafe dose stopped',
  'allergy-check': 'Allergy stop',
  'witness-check': 'Invalid witness stopped',
  'specimen-check': 'Wrong specimen label stopped',
  'mother-check': 'Wrong mother stopped',
  'milk-check': 'Unsafe milk stopped',
};

const cautionLabels: Record<CautionCode, string> = {
  'other-concentration': 'Other concentration',
  'related-allergy': 'Allergy to a related drug',
  'allergy-unchecked': 'Allergies not checked',
  'split-release': 'Modified-release tablet split',
  'crushed-release': 'Modified-release drug crushed',
  'strength-unchecked': 'Strength not checked',
  'limit-unchecked': '24-hour limit not checked',
  'child-acetaminophen': "Over a child's acetaminophen limit",
  early: 'Early dose',
  late: 'Late dose',
  'too-soon': 'Too soon after the last dose',
  'same-ingredient': 'Same ingredient on another order',
  'withheld-before': 'Dose held or refused before',
  'lapsed-claim': 'Dose started by another nurse',
};

/** Only the codes that do not read well as they are. */
const otherLabels = {
  'typed-band': 'Wristband code typed',
  'typed-pack': 'Drug code typed',
  'typed-label': 'Label code typed',
  unscanned: 'Dose charted without a scan',
  'reading-is-real': 'Extreme reading confirmed',
  access: 'Not permitted',
  'sign-in': 'Sign in',
  'token-replay': 'Sign-in token used twice',
  'alert-unit-notified': 'Alert sent to the whole unit',
  'claim-dose': 'Start dose',
  'release-dose': 'Leave dose unfinished',
  'ask-break-cover': 'Ask for break cover',
  'link-patient': "Match patient to the hospital's record",
  'search-audit': 'Search audit trail',
  'export-audit': 'Export audit trail',
  charge: 'Charge nurse',
  admin: 'Administrator',
};

const labels = new Map(
  Object.entries({ ...factLabels, ...nearMissLabels, ...cautionLabels, ...otherLabels }),
);

/** The display text of an action, cause or role code. By default `publish-shift` becomes "Publish shift". */
export function getLabel(code: string): string {
  return labels.get(code) ?? code.charAt(0).toUpperCase() + code.slice(1).replaceAll('-', ' ');
}
