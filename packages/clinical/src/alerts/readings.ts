import {
  consciousnessSchema,
  evaluateVitals,
  type Finding,
  type LimitedMeasure,
  limitsFor,
  news2,
  type PatientRecords,
  UNLIMITED,
  type VitalLimits,
  type Vitals,
} from '../observations/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import type { Zone } from '../time/index.ts';
import { type Concern, isWorse } from './concerns.ts';

/** How bad a set is for one cause. Undefined where the set cannot rule that cause out. */
type Gauge = (vitals: Vitals, limits: VitalLimits) => number | undefined;

function distanceOutside(...measures: LimitedMeasure[]): Gauge {
  return (vitals, { normal }) => {
    const distances = measures.flatMap((measure) => {
      const value = vitals[measure];
      const [low, high] = normal[measure] ?? UNLIMITED;
      return value === undefined ? [] : [Math.max(low - value, value - high)];
    });
    return distances.length > 0 ? Math.max(...distances) : undefined;
  };
}

const gauges: Record<Finding['cause'], Gauge> = {
  pulse: distanceOutside('heartRate'),
  'blood-pressure': distanceOutside('systolic', 'diastolic'),
  respirations: distanceOutside('respiratoryRate'),
  spo2: distanceOutside('spo2'),
  temperature: distanceOutside('temperature'),
  glucose: distanceOutside('glucose'),
  consciousness: ({ consciousness }) => consciousness && consciousnessSchema.options.indexOf(consciousness),
  news2: (vitals, limits) => news2(vitals, limits)?.total,
  'age-unknown': () => undefined,
};

interface Reading {
  record: ChartRecord<'vitals'>;
  limits: VitalLimits;
}

function supersedes({ record, limits }: Reading, cause: Finding['cause']): boolean {
  // An incomplete score is never a low one.
  if (cause === 'news2') return news2(record.body, limits)?.isComplete ?? false;
  return gauges[cause](record.body, limits) !== undefined;
}

function concernsIn({ record, limits }: Reading, later: Reading[] = []): Concern[] {
  return evaluateVitals(record.body, limits)
    .filter(({ cause }) => !later.some((reading) => supersedes(reading, cause)))
    .map(({ cause, priority, words }) => ({
      type: cause,
      priority,
      severity: gauges[cause](record.body, limits) ?? 0,
      words,
      recordId: record.id,
      observedAt: record.occurredAt,
      reach: 'nurse',
      calledBy: null,
      isNews: false,
    }));
}

function readingsIn(chart: PatientRecords, zone: Zone): Reading[] {
  return currentRecords(chart.records, 'vitals').map((record) => ({
    record,
    limits: limitsFor(chart, record.occurredAt, zone),
  }));
}

/** What is wrong by the latest reading of each sign. */
function standingConcerns(readings: Reading[]): Concern[] {
  return readings.flatMap((reading, index) => concernsIn(reading, readings.slice(index + 1)));
}

/**
 * What a set of vitals, or a new version of one, adds to what was known to be wrong. A back-dated value adds
 * nothing once the same sign has been measured again, and withdrawing a good reading brings back the bad one
 * before it. `chart.records` holds the patient's `vitals`, this set among them, and `prescribed-limits`.
 */
export function concernsFrom(set: ChartRecord<'vitals'>, chart: PatientRecords, zone: Zone): Concern[] {
  const without = { ...chart, records: chart.records.filter(({ id }) => id !== set.id) };
  const known = standingConcerns(readingsIn(without, zone));
  return standingConcerns(readingsIn(chart, zone))
    .filter(({ words, recordId }) => {
      const source = recordId === set.id ? set.correction?.of : recordId;
      return !known.some((concern) => concern.words === words && concern.recordId === source);
    })
    .map((concern) => {
      const before = known.findLast(({ type }) => type === concern.type);
      return { ...concern, isNews: !before || isWorse(concern, before) };
    });
}

/** What an alert still rests on once its reading has been replaced by `corrected`, if anything. */
export function concernAfterCorrection(
  type: string,
  corrected: ChartRecord<'vitals'>,
  chart: PatientRecords,
  zone: Zone,
): Concern | undefined {
  const readings = readingsIn(chart, zone);
  const own = readings.flatMap((reading) => (reading.record.id === corrected.id ? concernsIn(reading) : []));
  return [...own, ...standingConcerns(readings)]
    .filter((concern) => concern.type === type)
    .reduce<Concern | undefined>((worst, next) => (worst && !isWorse(next, worst) ? worst : next), undefined);
}
