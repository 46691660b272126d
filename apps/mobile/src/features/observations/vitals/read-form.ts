import {
  type Consciousness,
  type EntryProblem,
  entryProblems,
  isWithin,
  type Measure,
  measureNames,
  measures,
  toCelsius,
  toFahrenheit,
  type VitalLimits,
  type Vitals,
} from '@bedside/clinical/observations';
import type { FieldError, Resolver } from 'react-hook-form';
import { typedNumber } from '../fields';
import { t } from '../strings';

export type VitalsFields = Record<Measure, string> & {
  temperatureUnit: '°C' | '°F';
  oxygen: NonNullable<Vitals['oxygen']> | null;
  consciousness: Consciousness | null;
  /** The values that the nurse vouched for. Changing one takes that back. */
  confirmed: Partial<Record<Measure, number>>;
};

/** The type of a field's error where the nurse may answer that the reading is real. */
export const CAN_BE_REAL = 'can-be-real';

export function toFields(vitals: Vitals = {}): VitalsFields {
  const typed = measureNames.map((measure) => [measure, String(vitals[measure] ?? '')]);
  return {
    ...(Object.fromEntries(typed) as Record<Measure, string>),
    temperatureUnit: '°C',
    oxygen: vitals.oxygen ?? null,
    consciousness: vitals.consciousness ?? null,
    confirmed: vitals.confirmedReal ? vitals : {},
  };
}

function explainProblem(found: EntryProblem, { temperature, temperatureUnit }: VitalsFields): FieldError {
  if (found.problem !== 'out-of-range') return { type: found.problem, message: t(found.problem) };
  const isFahrenheit = found.measure === 'temperature' && temperatureUnit === '°F';
  const value = Number(temperature);
  if (found.measure === 'temperature' && isWithin(isFahrenheit ? value : toCelsius(value), found.range)) {
    return { type: 'other-unit', message: t('looksLike', { value, unit: isFahrenheit ? '°C' : '°F' }) };
  }
  const shown = (end: number): number => (isFahrenheit ? toFahrenheit(end) : end);
  return {
    type: found.canBeReal ? CAN_BE_REAL : found.problem,
    message: t('outOfRange', { lowest: shown(found.range[0]), highest: shown(found.range[1]) }),
  };
}

/** The set as it would be stored, and what stands in the way of that. */
export function readFields(
  fields: VitalsFields,
  limits: VitalLimits,
): { vitals: Vitals; errors: Partial<Record<Measure, FieldError>> } {
  const vitals: Vitals = {
    oxygen: fields.oxygen ?? undefined,
    consciousness: fields.consciousness ?? undefined,
  };
  const errors: Partial<Record<Measure, FieldError>> = {};
  for (const measure of measureNames) {
    const { data, error } = typedNumber(measures[measure].decimals).safeParse(fields[measure]);
    if (error) errors[measure] = { type: 'unreadable', message: error.issues[0]?.message };
    vitals[measure] = data;
  }
  if (vitals.temperature !== undefined && fields.temperatureUnit === '°F') {
    vitals.temperature = toCelsius(vitals.temperature);
  }
  for (const found of entryProblems(vitals, limits)) {
    const isConfirmed =
      found.problem === 'out-of-range' && fields.confirmed[found.measure] === vitals[found.measure];
    if (isConfirmed) vitals.confirmedReal = true;
    else errors[found.measure] ??= explainProblem(found, fields);
  }
  return { vitals, errors };
}

export function vitalsResolver(limits: VitalLimits): Resolver<VitalsFields, unknown, Vitals> {
  return (fields) => {
    const { vitals, errors } = readFields(fields, limits);
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: vitals, errors: {} };
  };
}
