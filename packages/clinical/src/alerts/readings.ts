import {
  causeByMeasure,
  consciousnessSchema,
  evaluateVitals,
  type Finding,
  type LimitedMeasure,
  limitedMeasureSchema,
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

/** The concern, if any, of the latest diastolic. A later systolic without a diastolic does not supersede it. */
function listDiastolicConcerns(readings: Reading[]): Concern[] {
  const latest = readings.findLast(({ record }) => record.body.diastolic !== undefined);
  if (!latest) return [];
  const record = { ...latest.record, body: { diastolic: latest.record.body.diastolic } };
  return concernsIn({ ...latest, record }).filter(({ type }) => type === causeByMeasure.diastolic);
}

/** What is wrong by the latest reading of each sign. */
function standingConcerns(readings: Reading[]): Concern[] {
  const concerns = readings.flatMap((reading, index) => concernsIn(reading, readings.slice(index + 1)));
  const diastolicConcerns = listDiastolicConcerns(readings).filter(
    ({ type, recordId }) => !concerns.some((other) => other.type === type && other.recordId === recordId),
  );
  return [...diastolicConcerns, ...concerns];
}

function findReading({ recordId }: Concern, readings: Reading[]): Reading | undefined {
  return readings.find(({ record }) => record.id === recordId);
}

/** The measures of `cause` that are outside their normal range, with the direction: `glucose-low`. */
function listDeviations(cause: string, reading: Reading | undefined): string[] {
  return limitedMeasureSchema.options.flatMap((measure) => {
    const value = reading?.record.body[measure];
    if (!reading || value === undefined || causeByMeasure[measure] !== cause) return [];
    const [low, high] = reading.limits.normal[measure] ?? UNLIMITED;
    if (value < low) return [`${measure}-low`];
    return value > high ? [`${measure}-high`] : [];
  });
}

/** Severity cannot compare opposite directions: glucose 60 is nearer its range than 450, and is a new danger. */
function hasNewDeviation(
  cause: string,
  reading: Reading | undefined,
  previous: Reading | undefined,
): boolean {
  const previousDeviations = listDeviations(cause, previous);
  return listDeviations(cause, reading).some((deviation) => !previousDeviations.includes(deviation));
}

function omitRecord(chart: PatientRecords, { id }: ChartRecord): PatientRecords {
  return { ...chart, records: chart.records.filter((record) => record.id !== id) };
}

/**
 * The concerns that `chart` has and `previousChart` did not, whether its readings or its limits changed.
 * The `records` of both hold the patient's `vitals` and `prescribed-limits`.
 */
export function findNewConcerns(previousChart: PatientRecords, chart: PatientRecords, zone: Zone): Concern[] {
  const previousReadings = readingsIn(previousChart, zone);
  const previousConcerns = standingConcerns(previousReadings);
  const knownConcerns = [...previousConcerns, ...listDiastolicConcerns(previousReadings)];
  const readings = readingsIn(chart, zone);
  return standingConcerns(readings).flatMap((concern) => {
    const reading = findReading(concern, readings);
    const versionIds = [concern.recordId, reading?.record.correction?.of];
    const isUnchanged = knownConcerns.some(
      ({ words, priority, recordId }) =>
        words === concern.words && priority === concern.priority && versionIds.includes(recordId),
    );
    if (isUnchanged) return [];
    const previous = previousConcerns.findLast(({ type }) => type === concern.type);
    const isNews =
      !previous ||
      isWorse(concern, previous) ||
      hasNewDeviation(concern.type, reading, findReading(previous, previousReadings));
    return [{ ...concern, isNews }];
  });
}

/**
 * What `record`, which is in `chart.records`, adds to what was known to be wrong. A back-dated value adds nothing
 * once the same sign has been measured again, and withdrawing a good reading brings back the bad one before it.
 */
export function concernsFrom(
  record: ChartRecord<'vitals' | 'prescribed-limits'>,
  chart: PatientRecords,
  zone: Zone,
): Concern[] {
  return findNewConcerns(omitRecord(chart, record), chart, zone);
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
  const remaining = [...own, ...standingConcerns(readings)]
    .filter((concern) => concern.type === type)
    .reduce<Concern | undefined>((worst, next) => (worst && !isWorse(next, worst) ? worst : next), undefined);
  if (!remaining) return undefined;
  const replaced = readingsIn(omitRecord(chart, corrected), zone).find(
    ({ record }) => record.id === corrected.correction?.of,
  );
  return { ...remaining, isNews: hasNewDeviation(type, findReading(remaining, readings), replaced) };
}
