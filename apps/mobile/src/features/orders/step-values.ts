import { readTypedDecimal, readUnit } from '@bedside/clinical/amounts';
import type { WardTimes } from '@bedside/clinical/facility';
import { type Dosing, readQuantity, type Schedule } from '@bedside/clinical/orders';
import { type ClockTime, clockTimeSchema } from '@bedside/clinical/time';
import { t } from './strings';

/** One step of the order form, as typed. */
export interface StepValues {
  kind: Dosing['kind'];
  low: string;
  high: string;
  unit: string;
  rows: { fromGlucose: string; dose: string }[];
  toGlucose: string;
  schedule: keyof WardTimes | 'once' | 'interval' | 'clock' | 'as-needed' | null;
  times: string;
  everyDays: string;
  weekdays: number[];
  every: string;
  everyUnit: 'hours' | 'minutes';
  indication: string;
  maxDosesPerDay: string;
  lasts: 'open' | 'days' | 'doses';
  length: string;
  isAfterPrevious: boolean;
}

/** Puts an error beside a field. The reading goes on, so that all errors show at once. */
export type Complain = (field: string, message: string) => void;

export const emptyRow = { fromGlucose: '', dose: '' };

export const emptyStep: StepValues = {
  kind: 'amount',
  low: '',
  high: '',
  unit: '',
  rows: [emptyRow],
  toGlucose: '',
  schedule: null,
  times: '',
  everyDays: '1',
  weekdays: [],
  every: '',
  everyUnit: 'hours',
  indication: '',
  maxDosesPerDay: '',
  lasts: 'open',
  length: '',
  isAfterPrevious: true,
};

export const wardSchedules = [
  'daily',
  'twiceDaily',
  'threeTimesDaily',
  'fourTimesDaily',
  'bedtime',
  'meals',
] as const;

export function dosingValues(dosing: Dosing): Partial<StepValues> {
  if (dosing.kind !== 'sliding-scale')
    return { ...dosing, high: dosing.high === dosing.low ? '' : dosing.high };
  const rows = dosing.steps.map(({ fromGlucose, dose }) => ({ fromGlucose: String(fromGlucose), dose }));
  return { kind: dosing.kind, rows, toGlucose: String(dosing.toGlucose ?? '') };
}

function intervalValues(minutes: number | null): Partial<StepValues> {
  if (minutes === null) return {};
  return minutes % 60 === 0
    ? { every: String(minutes / 60) }
    : { every: String(minutes), everyUnit: 'minutes' };
}

export function scheduleValues(schedule: Schedule, ward: WardTimes): Partial<StepValues> {
  switch (schedule.kind) {
    case 'continuous':
      return { kind: 'infusion' };
    case 'once':
      return { schedule: 'once' };
    case 'interval':
      return { schedule: 'interval', ...intervalValues(schedule.everyMinutes) };
    case 'as-needed':
      return {
        schedule: 'as-needed',
        indication: schedule.indication ?? '',
        maxDosesPerDay: String(schedule.maxDosesPerDay ?? ''),
        ...intervalValues(schedule.minIntervalMinutes),
      };
    case 'clock': {
      const { everyDays, weekdays } = schedule;
      const times = schedule.times.join(' ');
      const usual = wardSchedules.find((name) => ward[name].join(' ') === times);
      if (usual && everyDays === 1 && weekdays.length === 0) return { schedule: usual };
      return { schedule: 'clock', times, everyDays: String(everyDays), weekdays };
    }
  }
}

export function readDecimal(typed: string, field: string, complain: Complain): string {
  const read = readTypedDecimal(typed);
  if ('value' in read) return read.value;
  complain(field, t(`number.${read.problem}`));
  return '0';
}

export function readWhole(
  typed: string,
  field: string,
  complain: Complain,
  [min, max]: [number, number],
): number {
  const number = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  if (number >= min && number <= max) return number;
  complain(field, t('number.between', { min, max }));
  return min;
}

function readTimes(typed: string, complain: Complain): ClockTime[] {
  const times = typed
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((time) => time.replace(/^(\d{1,2})[:.]?(\d{2})$/, '$1:$2').padStart(5, '0'));
  if (
    times.length > 0 &&
    times.length <= 48 &&
    times.every((time) => clockTimeSchema.safeParse(time).success)
  ) {
    return [...new Set(times)].sort();
  }
  complain('times', t('timesInvalid'));
  return ['00:00'];
}

const GLUCOSE: [number, number] = [0, 1000];

export function readDosing(step: StepValues, complain: Complain): Dosing {
  const { kind } = step;
  if (kind === 'sliding-scale') {
    const steps = step.rows.map(({ fromGlucose, dose }, index) => ({
      fromGlucose: readWhole(fromGlucose, `rows.${index}.fromGlucose`, complain, GLUCOSE),
      dose: readDecimal(dose, `rows.${index}.dose`, complain),
    }));
    const toGlucose = step.toGlucose.trim()
      ? readWhole(step.toGlucose, 'toGlucose', complain, GLUCOSE)
      : null;
    return { kind, unit: 'units', steps, toGlucose };
  }
  const low = readDecimal(step.low, 'low', complain);
  const high = step.high.trim() ? readDecimal(step.high, 'high', complain) : low;
  const unit = kind === 'infusion' ? undefined : readUnit(step.unit);
  const range = unit
    ? { low, high, unit }
    : kind === 'infusion' && readQuantity({ low, high, unit: step.unit }).rate;
  if (!range) complain('unit', t(step.unit ? 'unitUnknown' : 'unitMissing'));
  return { kind, ...(range || { low, high, unit: step.unit }) };
}

export function readSchedule(step: StepValues, ward: WardTimes, complain: Complain): Schedule {
  if (step.kind === 'infusion') return { kind: 'continuous' };
  const minutes = (): number =>
    step.everyUnit === 'hours'
      ? 60 * readWhole(step.every, 'every', complain, [1, 720])
      : readWhole(step.every, 'every', complain, [step.schedule === 'interval' ? 5 : 1, 1440]);
  switch (step.schedule) {
    case null:
      complain('schedule', t('scheduleMissing'));
      return { kind: 'once' };
    case 'once':
      return { kind: 'once' };
    case 'interval':
      return { kind: 'interval', everyMinutes: minutes() };
    case 'as-needed':
      return {
        kind: 'as-needed',
        indication: step.indication.trim() || null,
        minIntervalMinutes: step.every.trim() ? minutes() : null,
        maxDosesPerDay: step.maxDosesPerDay.trim()
          ? readWhole(step.maxDosesPerDay, 'maxDosesPerDay', complain, [1, 99])
          : null,
      };
    case 'clock':
      return {
        kind: 'clock',
        times: readTimes(step.times, complain),
        everyDays: step.weekdays.length > 0 ? 1 : readWhole(step.everyDays, 'everyDays', complain, [1, 366]),
        weekdays: [...step.weekdays].sort(),
      };
    default:
      return { kind: 'clock', times: [...ward[step.schedule]], everyDays: 1, weekdays: [] };
  }
}
