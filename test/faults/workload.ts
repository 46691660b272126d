import type { Chart } from '@bedside/contract/patients';
import type { Fact } from '@bedside/clinical/records';
import { aDose } from '../support/doses.ts';
import { aFact, bandOf } from '../support/samples.ts';
import type { Random } from './random.ts';

export const RECORDS_PER_PATIENT = 50;
const RECORDS_PER_DOSE = 6;
const CRITICAL_READING_INDEX = 1;
const CRITICAL_SPO2 = 70;

/** A record, and what must become of it. It is worked out here, without the server's code. */
export interface ExpectedRecord {
  fact: Fact;
  userId: string;
  /** The value of each resource that the hospital must get for it. */
  hospitalValues: number[];
  isCritical?: boolean;
}

interface Bedside {
  chart: Chart;
  /** What has been confirmed for this patient so far. */
  history: ExpectedRecord[];
  userId: string;
  now: string;
  random: Random;
}

/** Each patient gets one dose of each order, one critical reading, and a seeded mix of other records. */
export function buildNextRecord({ chart, history, userId, now, random }: Bedside): ExpectedRecord {
  const envelope = { patientId: chart.patient.id, band: bandOf(chart.patient), occurredAt: now };

  const order = history.length % RECORDS_PER_DOSE === 0 && chart.orders[history.length / RECORDS_PER_DOSE];
  if (order) {
    const { id, body } = aDose(order, { ...chart, now, userId }, { indication: 'Requested' });
    const fact = aFact('dose', body, { ...envelope, id });
    return { fact, userId, hospitalValues: [Number(body.doseGiven)] };
  }
  if (history.length === CRITICAL_READING_INDEX) {
    const fact = aFact('vitals', { spo2: CRITICAL_SPO2 }, envelope);
    return { fact, userId, hospitalValues: [CRITICAL_SPO2], isCritical: true };
  }

  const vitals = { heartRate: random.drawInteger(60, 90), respiratoryRate: random.drawInteger(12, 20) };
  const previous = history.at(-1);
  const isCorrectable =
    previous?.fact.kind === 'vitals' &&
    previous.userId === userId &&
    !previous.isCritical &&
    !previous.fact.correction;
  if (isCorrectable && random.drawChance(30)) {
    const fact = aFact('vitals', vitals, {
      ...envelope,
      occurredAt: previous.fact.occurredAt,
      documentedAt: now,
      correction: { of: previous.fact.id, reason: 'Typo', enteredInError: false },
    });
    return { fact, userId, hospitalValues: Object.values(vitals) };
  }

  const volumeMl = random.drawInteger(50, 400);
  return random.drawItem<ExpectedRecord>([
    { fact: aFact('vitals', vitals, envelope), userId, hospitalValues: Object.values(vitals) },
    { fact: aFact('intake', { route: 'oral', volumeMl }, envelope), userId, hospitalValues: [volumeMl] },
    { fact: aFact('output', { route: 'urine', volumeMl }, envelope), userId, hospitalValues: [volumeMl] },
  ]);
}
