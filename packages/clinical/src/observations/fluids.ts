import Big from 'big.js';
import { feedingVolumeMl } from '../infants/index.ts';
import { type ChartRecord, currentRecords, type FactBodies } from '../records/index.ts';
import type { Instant } from '../time/index.ts';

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

/** A baby's measured feedings are its intake. */
type FluidKind = 'intake' | 'feeding' | 'output';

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
  const total = (...kinds: FluidKind[]): Big =>
    currentRecords(records, ...kinds)
      .filter(({ occurredAt }) => occurredAt >= startsAt && (!endsAt || occurredAt < endsAt))
      .reduce(
        (sum, { kind, body }) => sum.plus(kind === 'feeding' ? (feedingVolumeMl(body) ?? 0) : body.volumeMl),
        new Big(0),
      );
  const [intake, output] = [total('intake', 'feeding'), total('output')];
  return {
    intakeMl: intake.toNumber(),
    outputMl: output.toNumber(),
    balanceMl: intake.minus(output).toNumber(),
  };
}
