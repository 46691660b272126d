import { type Age, ageOn, isInfantOn, type Patient } from '../patients/index.ts';
import { policy } from '../policy/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import { addDays, type Day, type Instant, wallClock, type Zone } from '../time/index.ts';
import { type LimitedMeasure, limitedMeasureSchema, type PrescribedLimits } from './facts.ts';
import type { Measure, Range } from './measures.ts';

type Ranges = Partial<Record<Measure, Range>>;

interface Bands {
  /** Outside these a value is a high alert. */
  normal: Ranges;
  /** Outside these it is a critical one. */
  safe: Ranges;
}

/** What one patient's vital signs are held against at one time. */
export interface VitalLimits extends Bands {
  group: 'newborn' | 'child' | 'adult' | 'mother';
  /** True where the group is a guess, for want of a birth date. */
  isAgeUnknown: boolean;
  entry: Ranges;
  prescribed: PrescribedLimits | null;
}

export interface PatientRecords {
  patient: Patient;
  records: readonly ChartRecord[];
}

const rules = policy.vitals;
export const UNLIMITED: Range = [0, Infinity];

function groupOf({ gaveBirthOn, isInfant }: Patient, age: Age | null, day: Day): VitalLimits['group'] {
  if (gaveBirthOn && day >= gaveBirthOn && day <= addDays(gaveBirthOn, rules.motherDays)) return 'mother';
  if (!age) return isInfant ? 'newborn' : 'adult';
  if (age.days < rules.newbornDays) return 'newborn';
  return age.years < rules.adultYears ? 'child' : 'adult';
}

function childBands(years: number): Bands {
  const band = rules.children.find(({ underYears }) => years < underYears);
  if (!band) return rules.adult;
  const { base, perYear, atMost } = rules.childSystolic;
  const systolic: Range = [Math.min(base + perYear * years, atMost), Infinity];
  const slowestBreathing = Math.ceil((band.respirations[0] * 2) / 3);
  return {
    normal: { heartRate: band.pulse, respiratoryRate: band.respirations, systolic },
    safe: { heartRate: band.safePulse, respiratoryRate: [slowestBreathing, Infinity], systolic },
  };
}

function prescribedLimitsAt(records: readonly ChartRecord[], at: Instant): PrescribedLimits | null {
  const body = currentRecords(records, 'prescribed-limits').findLast(
    ({ occurredAt }) => occurredAt <= at,
  )?.body;
  return body && (body.spo2Scale === 2 || Object.keys(body.limits).length > 0) ? body : null;
}

function prescribedRange(measure: LimitedMeasure, usual: Range, prescribed: PrescribedLimits): Range {
  const { low, high } = prescribed.limits[measure] ?? {};
  const usualLow = measure === 'spo2' && prescribed.spo2Scale === 2 ? rules.scale2Spo2 : usual[0];
  return [low ?? usualLow, high ?? usual[1]];
}

/** The limits of the patient's group, with `prescribed` laid over them. */
export function limitsUnder(
  prescribed: PrescribedLimits | null,
  patient: Patient,
  at: Instant,
  zone: Zone,
): VitalLimits {
  const { day } = wallClock(at, zone);
  const age = patient.birthDate ? ageOn(day, patient.birthDate) : null;
  const group = groupOf(patient, age, day);
  const bands: Bands = group === 'child' ? childBands(age?.years ?? 0) : rules[group];

  const normal: Ranges = { ...rules.everyone.normal, ...bands.normal };
  if (prescribed) {
    for (const measure of limitedMeasureSchema.options) {
      normal[measure] = prescribedRange(measure, normal[measure] ?? UNLIMITED, prescribed);
    }
  }
  const isUnderOne = age ? isInfantOn(day, patient.birthDate) : patient.isInfant;
  return {
    group,
    isAgeUnknown: !age && group !== 'mother',
    entry: { ...rules.entry, ...(isUnderOne && rules.entryUnderOneYear) },
    normal,
    safe: { ...rules.everyone.safe, ...bands.safe },
    prescribed,
  };
}

/** `records` holds at least the patient's `prescribed-limits`. */
export function limitsFor({ patient, records }: PatientRecords, at: Instant, zone: Zone): VitalLimits {
  return limitsUnder(prescribedLimitsAt(records, at), patient, at, zone);
}
