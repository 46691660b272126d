import { type AmountRange, writeDecimal } from '@bedside/clinical/amounts';
import type { Dosing, Route, Schedule } from '@bedside/clinical/orders';
import { defineStrings } from '../../shell/define-strings';

const t = defineStrings('order-wording', {
  oral: 'By mouth',
  sublingual: 'Sublingual',
  buccal: 'Buccal',
  'enteral-tube': 'By tube',
  intravenous: 'IV',
  intramuscular: 'IM',
  subcutaneous: 'Subcut',
  intradermal: 'Intradermal',
  epidural: 'Epidural',
  intrathecal: 'Intrathecal',
  inhaled: 'Inhaled',
  nasal: 'Nasal',
  ophthalmic: 'Eye',
  otic: 'Ear',
  topical: 'Topical',
  transdermal: 'Transdermal',
  rectal: 'Rectal',
  vaginal: 'Vaginal',
  oromucosal: 'Mouth and throat',
  intracatheter: 'Into the catheter',
  'intra-arterial': 'Intra-arterial',
  'intra-articular': 'Into the joint',
  intraosseous: 'Intraosseous',
  intraperitoneal: 'Intraperitoneal',
  perineural: 'Nerve block',
  infiltration: 'Infiltration',
  irrigation: 'Irrigation',
  dialysis: 'Dialysis circuit',
  range: '{{low}} to {{high}}',
  perKilogram: '{{amount}}/kg',
  slidingScale: 'Sliding scale',
  once: 'Once',
  continuous: 'Continuous',
  minutes_one: 'minute',
  minutes_other: '{{count}} minutes',
  hours_one: 'hour',
  hours_other: '{{count}} hours',
  every: 'Every {{interval}}',
  everyDays_one: 'Daily',
  everyDays_other: 'Every {{count}} days',
  onWeekdays: '{{days}} on {{weekdays}}',
  weekdays: 'Mon Tue Wed Thu Fri Sat Sun',
  atTimes: '{{days}} at {{times}}',
  asNeeded: 'As needed',
  everyAsNeeded: 'Every {{interval}} as needed',
  forIndication: '{{schedule}} for {{indication}}',
  atMost_one: '{{schedule}}, at most 1 dose a day',
  atMost_other: '{{schedule}}, at most {{count}} doses a day',
});

export function routeLabel(route: Route): string {
  return t(route);
}

/** "By mouth / By tube" */
export function writeRoutes(routes: readonly Route[]): string {
  return routes.map(routeLabel).join(' / ');
}

const MEASURE = /^(g|mg|mcg|L|mL|units|mEq|mmol)$|[/%]/;

function plural(unit: string): string {
  return MEASURE.test(unit) ? unit : `${unit.replace(/ory$/, 'orie').replace(/ch$/, 'che')}s`;
}

/** "5 mg" or "1 to 2 tablets". A dash between doses can be misread. */
export function writeRange({ low, high, unit }: AmountRange): string {
  const ends = { low: writeDecimal(low), high: writeDecimal(high) };
  return `${ends.low === ends.high ? ends.low : t('range', ends)} ${Number(high) > 1 ? plural(unit) : unit}`;
}

/** "650 mg", "15 mg/kg", "125 mL/h" or "Sliding scale" */
export function writeDosing(dosing: Dosing): string {
  if (dosing.kind === 'sliding-scale') return t('slidingScale');
  return dosing.kind === 'per-kilogram'
    ? t('perKilogram', { amount: writeRange(dosing) })
    : writeRange(dosing);
}

/** Monday is 1. */
export function weekdayLabel(weekday: number): string {
  return t('weekdays').split(' ')[weekday - 1] ?? '';
}

function writeInterval(minutes: number): string {
  return minutes % 60 === 0 ? t('hours', { count: minutes / 60 }) : t('minutes', { count: minutes });
}

function writeDays({ everyDays, weekdays }: Extract<Schedule, { kind: 'clock' }>): string {
  const [days, named] = [t('everyDays', { count: everyDays }), weekdays.map(weekdayLabel).join(', ')];
  if (named === '') return days;
  return everyDays === 1 ? named : t('onWeekdays', { days, weekdays: named });
}

function writeAsNeeded(limits: Extract<Schedule, { kind: 'as-needed' }>): string {
  const { minIntervalMinutes: minutes, indication, maxDosesPerDay: count } = limits;
  const start = minutes === null ? t('asNeeded') : t('everyAsNeeded', { interval: writeInterval(minutes) });
  const schedule = indication === null ? start : t('forIndication', { schedule: start, indication });
  return count === null ? schedule : t('atMost', { schedule, count });
}

/** "Daily at 09:00, 21:00", "Every 6 hours" or "Every 4 hours as needed for pain" */
export function writeSchedule(schedule: Schedule): string {
  switch (schedule.kind) {
    case 'once':
    case 'continuous':
      return t(schedule.kind);
    case 'interval':
      return t('every', { interval: writeInterval(schedule.everyMinutes) });
    case 'clock':
      return t('atTimes', { days: writeDays(schedule), times: schedule.times.join(', ') });
    case 'as-needed':
      return writeAsNeeded(schedule);
  }
}
