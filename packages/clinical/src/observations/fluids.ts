import { type ChartRecord, currentRecords, type FactBodies } from '../records/index.ts';
import type { Instant } from '../time/index.ts';
import { roundTo } from './measures.ts';

export const intakeRouteNames: Record<FactBodies['intake']['route'], string> = {
  oral: 'Oral',
  iv: 'IV',
  tube: 'Tube feed',
  blood: 'Blood product',
  other: 'Other',
};

export const outputRouteNames: Record<FactBodies['output']['route'], string> = {
  urine: 'Urine',
  stool: 'Stool',
  emesis: 'Emesis',
  drain: 'Drain',
  blood: 'Blood loss',
  other: 'Other',
};

export interface FluidTotals {
  intakeMl: number;
  outputMl: number;
  balanceMl: number;
}

/** From `startsAt` up to, but without, `endsAt`, so that no entry counts in two shifts. */
export function fluidTotals(
  records: readonly ChartRecord[],
  { startsAt, endsAt }: { startsAt: Instant; endsAt?: Instant },
): FluidTotals {
  const total = (entries: ChartRecord<'intake' | 'output'>[]): number => {
    const inPeriod = entries.filter(
      ({ occurredAt }) => occurredAt >= startsAt && (!endsAt || occurredAt < endsAt),
    );
    return roundTo(
      inPeriod.reduce((sum, { body }) => sum + body.volumeMl, 0),
      2,
    );
  };
  const intakeMl = total(currentRecords(records, 'intake'));
  const outputMl = total(currentRecords(records, 'output'));
  return { intakeMl, outputMl, balanceMl: roundTo(intakeMl - outputMl, 2) };
}
