import type { CautionCode, Finding, FindingCode } from '@bedside/clinical/medications';
import { defineStrings } from '../../shell/define-strings';
import { formatDay, type Times } from '../../ui/format';
import { t } from './strings';
import { writeAmount } from './wording';

const titleOf = defineStrings<FindingCode>('medication-findings', {
  discharged: 'Patient discharged',
  'other-patient': "Another patient's medication",
  unreadable: 'Could not read, scan again',
  'unknown-code': 'Drug not recognised',
  'other-drug': 'Wrong drug',
  expired: 'Pack expired',
  allergy: 'Allergy: do not give',
  'same-pack': 'Same pack scanned twice',
  'surplus-pack': 'One pack too many',
  indivisible: 'These packs cannot make the dose',
  'too-concentrated': 'Too concentrated',
  'wrong-dose': 'Wrong dose',
  'off-the-scale': 'Glucose above the scale',
  'nothing-to-give': 'No dose at this glucose',
  'daily-maximum': 'Over the 24-hour maximum',
  'daily-count': 'Too many doses in 24 hours',
  acetaminophen: 'Too much acetaminophen',
  'wrong-route': 'Wrong route',
  'unsuitable-route': 'Wrong route for this pack',
  'none-due': 'No dose is due',
  'first-dose-open': 'The first dose comes first',
  'used-up': 'No doses left',
  'double-dose': 'Already given',
  claimed: 'Another nurse has this dose',
  'on-hold': 'Order on hold',
  discontinued: 'Order discontinued',
  'not-started': 'Order not started',
  ended: 'Order ended',
  'needs-review': 'Order needs review',
  'changed-since-scan': 'Order changed',
  'stale-phone': 'Orders are out of date',
  'stale-hospital': 'Hospital link is behind',

  'other-concentration': 'Another concentration',
  'related-allergy': 'Related allergy',
  'allergy-unchecked': 'Allergies: Not checked',
  'split-release': 'Splitting a modified-release tablet',
  'strength-unchecked': 'Strength: Not checked',
  'limit-unchecked': '24-hour total: Not checked',
  'child-acetaminophen': "High for this child's weight",
  'crushed-release': 'Modified-release tablet by tube',
  early: 'Early dose',
  late: 'Late dose',
  'too-soon': 'Too soon',
  'same-ingredient': 'Same ingredient on another order',
  'withheld-before': 'Held or refused earlier',
  'lapsed-claim': 'Another nurse started this dose',

  'no-band': 'Scan the wristband',
  'no-pack': 'Scan the pack',
  'more-packs': 'Scan {{count}} more',
  'no-dose': 'Enter the amount',
  'no-weight': 'No weight, no dose',
  'no-glucose': 'A fresh glucose is needed',
  'no-route': 'Choose the route',
  'patch-on': 'Remove the last patch first',
  'clock-unverified': 'Time not verified',
  'no-site': 'Choose the site',
  'no-indication': 'Say what it is for',
  'no-witness': 'A witness is needed',
});

const advice = defineStrings<FindingCode>('medication-advice', {
  discharged: 'Discharged {{at}}. No more doses can be given.',
  'other-patient': 'The pharmacy made this for someone else. Do not give it.',
  unreadable: 'The barcode was damaged or misread. Scan it again, or take another pack.',
  'unknown-code':
    'No order or formulary product has this barcode. Do not give it. It is listed for the charge nurse to review.',
  'other-drug': 'This pack fills no order of this patient. Put it aside, and check the order.',
  expired: 'It expired on {{day}}. Take another pack, and return this one to the pharmacy.',
  allergy: 'The patient is allergic to {{what}}. Call the prescriber.',
  'same-pack': 'Its serial number has been counted. Scan each pack once.',
  'surplus-pack': 'The dose does not need all of these packs. Put the extra one aside.',
  indivisible:
    'They hold {{amount}}, and cannot be divided to the dose. Get another strength from the pharmacy.',
  'too-concentrated': 'The dose would be only {{amount}} of this. Get the ordered concentration.',
  'wrong-dose': 'That is not what was ordered. Check the amount.',
  'off-the-scale': 'The scale has no dose for it. Call the prescriber.',
  'nothing-to-give': 'The scale gives nothing now. Chart this dose as held.',
  'daily-maximum': 'This would make {{amount}} in 24 hours. The order allows {{limit}}. {{again}}',
  'daily-count': 'This would make {{amount}} in 24 hours. The order allows {{limit}}. {{again}}',
  acetaminophen:
    'With every product counted, this would make {{amount}} in 24 hours. The ceiling is {{limit}}. {{again}}',
  'wrong-route': 'The order does not allow this route.',
  'unsuitable-route': 'This form is not made for that route. Change the route, or get the other form.',
  'none-due': 'This order has no such dose within 24 hours of now. Check its schedule.',
  'first-dose-open': 'This is a repeat of a dose that has not been given.',
  'used-up': 'The last one that the order allows was given by {{who}} at {{at}}.',
  'double-dose': 'Given by {{who}} at {{at}}. Do not give it again.',
  claimed: '{{who}} scanned it at {{at}}. Talk to them before giving it.',
  'on-hold': 'On hold since {{at}}. Do not give it.',
  discontinued: 'Discontinued {{at}}. Do not give it.',
  'not-started': 'It starts {{at}}.',
  ended: 'Do not give it without a new order.',
  'needs-review': '{{what}} A charge nurse must complete it first.',
  'changed-since-scan': 'It changed after you scanned. Read it, and scan the packs again.',
  'stale-phone': 'This phone last read them {{ago}}. No dose can be given until it reaches the server.',
  'stale-hospital':
    "The hospital link has not read this patient's orders in the last 15 minutes. No dose can be given. Tell the charge nurse.",

  'other-concentration': 'Scanned: {{what}}. The volume to give is not the usual one.',
  'related-allergy': 'The patient is allergic to {{what}}, which is related to this drug.',
  'allergy-unchecked': "This drug could not be checked against the patient's allergies. {{what}}",
  'split-release': 'Most of these must be swallowed whole.',
  'strength-unchecked': 'The order does not say which strength. Scanned: {{what}}.',
  'limit-unchecked': 'The limit is {{limit}}, but a strength or a weight is not known.',
  'child-acetaminophen':
    'This would make {{amount}} of acetaminophen in 24 hours. The usual limit is {{limit}}.',
  'crushed-release': 'Crushing it can release the whole dose at once. Ask the pharmacy for another form.',
  early: 'It is due at {{at}}, {{ago}}.',
  late: 'It was due at {{at}}, {{ago}}.',
  'too-soon': 'The last dose was given at {{at}}, {{ago}}, by {{who}}.',
  'same-ingredient': '{{what}} was given at {{at}}, {{ago}}, by {{who}}.',
  'withheld-before': 'By {{who}} at {{at}}: {{what}}',
  'lapsed-claim': 'Started by {{who}} at {{at}}, outcome unknown.',

  'no-band': 'The patient must be identified first.',
  'no-pack': 'Each pack is scanned, and their amounts add up.',
  'more-packs': 'So far: {{amount}}.',
  'no-dose': 'The packs do not say how much is given.',
  'no-weight': 'This dose is worked out from the weight, and none is recorded.',
  'no-glucose': 'The scale needs a reading under 30 minutes old.',
  'no-route': 'The order allows more than one.',
  'patch-on': 'On since {{at}}. {{what}}',
  'clock-unverified':
    "The app has restarted, or the phone's clock was set back. No dose can be given until the server answers.",
  'no-site': 'Injections and patches need one.',
  'no-indication': 'An as-needed dose needs an indication.',
  'no-witness': 'This is a high-alert drug.',
});

const reasons = defineStrings<CautionCode>('medication-reasons', {
  'other-concentration': 'Pharmacy supplied it|Ordered one out of stock',
  'related-allergy': 'Prescriber is aware|Has tolerated it before',
  'allergy-unchecked': 'I checked the allergies myself',
  'split-release': 'Tablet is scored|Pharmacy approved',
  'strength-unchecked': 'I checked the strength myself',
  'limit-unchecked': 'I checked the total myself',
  'child-acetaminophen': 'Prescriber confirmed|Pharmacy confirmed',
  'crushed-release': 'Pharmacy approved|Prescriber approved',
  early: 'Leaving unit|Patient asked|Prescriber asked',
  late: 'Off the unit|Not available|Asleep|Urgent care',
  'too-soon': 'Prescriber approved|Last dose vomited|Back on schedule',
  'same-ingredient': 'Both are intended|Prescriber approved',
  'withheld-before': 'Patient now agrees|Reason has passed',
  'lapsed-claim': 'They say it was not given|Dose handed over to me',
});

export function reasonsFor(code: CautionCode): string[] {
  return reasons(code).split('|');
}

export function adviceOn(finding: Finding, times: Times): string {
  const { code, at, day, who, what = '', amount, limit, isPending } = finding;
  if (isPending) return t('alsoOnPass', { drug: what });
  return advice(code, {
    what,
    who: who ?? t('someone'),
    at: at ? times.when(at) : '',
    ago: at ? times.relative(at) : '',
    again: at ? t('possibleAgain', { when: times.when(at) }) : t('callPrescriber'),
    day: day ? formatDay(day) : '',
    amount: amount ? writeAmount(amount) : '',
    limit: limit ? writeAmount(limit) : '',
  }).trim();
}

export function headlineOf({ code, count = 0 }: Finding): string {
  return titleOf(code, { count });
}
