import type { Amount } from '../amounts/index.ts';
import type { Id } from '../fields/index.ts';
import { type ChartRecord, currentRecords } from '../records/index.ts';
import { compareInstants, type Instant } from '../time/index.ts';
import type { MedChart } from './chart.ts';
import type { Content, GivenDose } from './facts.ts';

export type GivenRecord = ChartRecord<'dose'> & { body: GivenDose };

export function givenRecords(records: readonly ChartRecord[]): GivenRecord[] {
  return currentRecords(records, 'dose').filter(
    (record): record is GivenRecord => record.body.status === 'given',
  );
}

/** The records that a dose given at `instant` is checked against. Two doses conflict in either order, so later doses stay. */
export function selectRecordsAsOf(records: readonly ChartRecord[], instant: Instant): ChartRecord[] {
  return records.filter(({ kind, occurredAt }) => occurredAt <= instant || kind === 'dose');
}

export function amountGiven({ doseGiven, doseUnit }: GivenDose): Amount {
  return { value: doseGiven, unit: doseUnit };
}

/** A dose that the patient has had, wherever it was charted. */
export interface DoseTaken {
  orderId: Id | null;
  /** Not known for a dose given elsewhere. */
  dueAt?: Instant | null;
  drugName: string;
  amount: Amount | null;
  contents: Content[];
  givenAt: Instant;
  givenBy: string | null;
  /** Scanned on the open pass, and not yet confirmed. */
  isPending?: true;
}

/** Oldest first: doses charted here, those still in this phone's queue, and those given elsewhere. */
export function dosesTaken({
  records,
  dosesElsewhere,
}: Pick<MedChart, 'records' | 'dosesElsewhere'>): DoseTaken[] {
  const here = givenRecords(records).map(({ body, occurredAt, userName }) => {
    const { orderId, dueAt, drugName, contents } = body;
    return {
      orderId,
      dueAt,
      drugName,
      contents,
      amount: amountGiven(body),
      givenAt: occurredAt,
      givenBy: userName,
    };
  });
  return [...here, ...dosesElsewhere].sort((a, b) => compareInstants(a.givenAt, b.givenAt));
}
