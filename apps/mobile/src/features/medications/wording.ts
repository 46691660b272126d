import type { Amount } from '@bedside/clinical/amounts';
import { tallMan } from '@bedside/clinical/drugs';
import { type Dosing, type MedOrder, type Phase, phaseAt } from '@bedside/clinical/orders';
import type { Instant } from '@bedside/clinical/time';
import { writeDosing, writeRange, writeRoutes, writeSchedule } from '../orders/wording';
import { t } from './strings';

const fractions = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function writeAmount({ value, unit }: Amount): string {
  return writeRange({ low: value, high: value, unit });
}

/** "Draw up 0.25 mL" or "Give 1½ tablets" */
export function writeMeasure(measure: Amount): string {
  const amount = writeAmount(measure);
  if (measure.unit === 'mL') return t('drawUp', { amount });
  const fraction = measure.unit === 'tablet' ? fractions.get(Number(measure.value) % 1) : undefined;
  return t('give', { amount: fraction ? amount.replace(/(^0)?\.\d+/, fraction) : amount });
}

/** The phase that speaks for an order: the one in force, or else the next, or else the last. */
export function leadingPhase(order: MedOrder, now: Instant): Phase | undefined {
  return phaseAt(order, now) ?? order.phases.find(({ startsAt }) => startsAt > now) ?? order.phases.at(-1);
}

/** "25 mg · By mouth" */
export function writeOrdered(order: MedOrder, phase: Phase | null | undefined): string {
  return joinDetails(phase && writeDosing(phase.dosing), writeRoutes(order.routes));
}

function writeScale(dosing: Dosing): string[] {
  if (dosing.kind !== 'sliding-scale') return [];
  const { steps, unit, toGlucose } = dosing;
  return [
    ...steps.map(({ fromGlucose, dose }) =>
      t('scaleStep', { glucose: fromGlucose, dose: writeAmount({ value: dose, unit }) }),
    ),
    ...(toGlucose === null ? [] : [t('scaleTop', { glucose: toGlucose })]),
  ];
}

export function describePhase(
  order: MedOrder,
  phase: Phase,
  formatInstant: (instant: Instant) => string,
): { directions: string; scale: string[]; period: string } {
  return {
    directions: joinDetails(writeOrdered(order, phase), writeSchedule(phase.schedule)),
    scale: writeScale(phase.dosing),
    period: joinDetails(
      t('from', { when: formatInstant(phase.startsAt) }),
      phase.endsAt && t('until', { when: formatInstant(phase.endsAt) }),
      phase.count !== null && t('doses', { count: phase.count }),
    ),
  };
}

export function nameOf({ drugName }: { drugName: string }): string {
  return tallMan(drugName);
}
