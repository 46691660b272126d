import { type ChartRecord, currentRecords } from '../records/index.ts';
import type { Instant } from '../time/index.ts';
import type { Vitals } from './facts.ts';
import { consciousnessLevels } from './findings.ts';
import { type Measure, measures, writeMeasure } from './measures.ts';

export interface Reading {
  value: number;
  at: Instant;
}

/** Every value of one measure, oldest first. */
export function readingsOf(records: readonly ChartRecord[], measure: Measure): Reading[] {
  return currentRecords(records, 'vitals').flatMap(({ body, occurredAt }) => {
    const value = body[measure];
    return value === undefined ? [] : [{ value, at: occurredAt }];
  });
}

/** Sets can be partial, so the latest weight or glucose need not be in the latest set. */
export function latestReading(records: readonly ChartRecord[], measure: Measure): Reading | undefined {
  return readingsOf(records, measure).at(-1);
}

const signs: Measure[] = ['heartRate', 'systolic', 'respiratoryRate', 'spo2', 'temperature'];

/** The latest set with a vital sign in it, passing over a lone weight, glucose or pain score. */
export function latestVitals(records: readonly ChartRecord[]): ChartRecord<'vitals'> | undefined {
  return currentRecords(records, 'vitals').findLast(({ body }) =>
    signs.some((sign) => body[sign] !== undefined),
  );
}

/** The sets that hold the latest value of any vital sign, newest first. A lone temperature hides no pulse. */
export function listLatestVitalSets(records: readonly ChartRecord[]): ChartRecord<'vitals'>[] {
  const sets = currentRecords(records, 'vitals').reverse();
  const latestSets = new Set(signs.map((sign) => sets.find(({ body }) => body[sign] !== undefined)));
  return sets.filter((set) => latestSets.has(set));
}

export const oxygenNames = { air: 'Room air', oxygen: 'On oxygen' };

/** A set in words, such as `['Pulse 72/min', 'BP 120/80 mmHg']`. */
export function writeVitals(vitals: Vitals): string[] {
  const { systolic, diastolic, oxygen, consciousness } = vitals;
  const write = (measure: Measure): string | undefined => {
    const value = vitals[measure];
    return value === undefined ? undefined : `${measures[measure].name} ${writeMeasure(measure, value)}`;
  };
  return [
    write('heartRate'),
    systolic !== undefined && diastolic !== undefined
      ? `BP ${systolic}/${diastolic} mmHg`
      : write('systolic'),
    write('respiratoryRate'),
    write('spo2'),
    write('oxygenFlow') ?? (oxygen && oxygenNames[oxygen]),
    write('temperature'),
    consciousness && consciousnessLevels[consciousness].words,
    write('pain'),
    write('glucose'),
    write('weight'),
  ].filter((words) => words !== undefined);
}
