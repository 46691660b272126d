import { readUnit } from '@bedside/clinical/amounts';
import type { Facility } from '@bedside/clinical/facility';
import {
  clash,
  earlierEnd,
  endAfter,
  type EnteredOrder,
  enteredOrderSchema,
  lacksDrug,
  type MedOrder,
  type Phase,
  startAfter,
  withFirstDoseAtStart,
} from '@bedside/clinical/orders';
import { policy } from '@bedside/clinical/policy';
import type { Instant } from '@bedside/clinical/time';
import { type Control, type FieldErrors, type Resolver, set } from 'react-hook-form';
import {
  type Complain,
  dosingValues,
  emptyStep,
  readDecimal,
  readDosing,
  readSchedule,
  readWhole,
  scheduleValues,
  type StepValues,
} from './step-values';
import { t } from './strings';

/** The order form, as typed. */
export interface OrderValues extends Pick<EnteredOrder, 'drugName' | 'routes' | 'isStat' | 'highAlert'> {
  ndcBarcode: string;
  steps: StepValues[];
  startsAt: Instant | null;
  hasEnd: boolean;
  endsAt: Instant | null;
  maxPerDay: string;
  maxUnit: string;
  windowMinutes: string;
  instructions: string;
}

export type OrderControl = Control<OrderValues, unknown, EnteredOrder>;

export const emptyOrder: OrderValues = {
  drugName: '',
  ndcBarcode: '',
  routes: [],
  steps: [emptyStep],
  startsAt: null,
  hasEnd: false,
  endsAt: null,
  isStat: false,
  highAlert: false,
  maxPerDay: '',
  maxUnit: '',
  windowMinutes: String(policy.medications.windowMinutes),
  instructions: '',
};

/** Fills in only what was read with certainty. */
export function reviewValues(order: MedOrder, { wardTimes }: Facility): OrderValues {
  const { dosing, schedule, startsAt = null, endsAt = null, count } = order.review?.draft ?? {};
  const step: StepValues = {
    ...emptyStep,
    ...(schedule && scheduleValues(schedule, wardTimes)),
    ...(dosing && dosingValues(dosing)),
    ...(order.review?.code === 'sliding-scale' && { kind: 'sliding-scale' }),
    ...(count && { lasts: 'doses', length: String(count) }),
  };
  return {
    drugName: lacksDrug(order) && order.drug.ingredients.length === 0 ? '' : order.drugName,
    ndcBarcode: order.ndcBarcode ?? '',
    routes: order.routes,
    steps: [step],
    startsAt,
    hasEnd: endsAt !== null,
    endsAt,
    isStat: order.isStat,
    highAlert: order.highAlert,
    maxPerDay: order.maxPerDay?.value ?? '',
    maxUnit: order.maxPerDay?.unit ?? '',
    windowMinutes: String(order.windowMinutes),
    instructions: order.instructions ?? '',
  };
}

function readPhases(values: OrderValues, facility: Facility, now: Instant, complain: Complain): Phase[] {
  const orderEnd = values.hasEnd ? (values.endsAt ?? now) : null;
  const phases: Phase[] = [];
  for (const [index, step] of values.steps.entries()) {
    const here: Complain = (field, message) => complain(`steps.${index}.${field}`, message);
    const [dosing, schedule] = [readDosing(step, here), readSchedule(step, facility.wardTimes, here)];
    const previous = phases.at(-1);
    const beside = previous?.startsAt ?? values.startsAt ?? now;
    const start = previous && step.isAfterPrevious ? startAfter(previous, schedule, facility.zone) : beside;
    if (start === null || (previous && orderEnd && start > orderEnd)) {
      complain(`steps.${index - 1}.lasts`, t('stepNeverEnds'));
    }
    const startsAt = start ?? beside;
    const lasts = schedule.kind === 'once' ? 'open' : step.lasts;
    const length = lasts === 'open' ? 0 : readWhole(step.length, 'length', here, [1, 366]);
    const endsAt = earlierEnd(orderEnd, lasts === 'days' ? endAfter(startsAt, length * 24 * 60) : null);
    const phase = { startsAt, endsAt, count: lasts === 'doses' ? length : null, dosing, schedule };
    if (phases.some((other) => other.startsAt === startsAt && !step.isAfterPrevious && clash(other, phase))) {
      here('isAfterPrevious', t('stepsClash'));
    }
    phases.push(phase);
  }
  return phases;
}

function readDailyLimit({ maxPerDay, maxUnit }: OrderValues, complain: Complain): EnteredOrder['maxPerDay'] {
  if (maxPerDay.trim() === '') return null;
  const [value, unit] = [readDecimal(maxPerDay, 'maxPerDay', complain), readUnit(maxUnit)];
  if (unit === null) complain('maxUnit', t(maxUnit ? 'unitUnknown' : 'unitMissing'));
  return { value, unit: unit ?? maxUnit };
}

/** The form's field for a part of the order that the server's own rules found fault with. */
function fieldOf([top, index, ...inPhase]: PropertyKey[]): string {
  if (top !== 'phases') return String(top);
  const field = String(inPhase.at(-1));
  return field === 'endsAt' ? field : `steps.${String(index)}.${field}`;
}

export function orderResolver(
  facility: Facility,
  now: () => Instant,
): Resolver<OrderValues, unknown, EnteredOrder> {
  return (values) => {
    const problems = new Map<string, string>();
    const complain: Complain = (field, message) => problems.set(field, problems.get(field) ?? message);
    const { data: order, error } = enteredOrderSchema.safeParse({
      ...values,
      ndcBarcode: values.ndcBarcode.trim() || null,
      phases: readPhases(values, facility, now(), complain),
      maxPerDay: readDailyLimit(values, complain),
      windowMinutes: readWhole(values.windowMinutes, 'windowMinutes', complain, [5, 720]),
      instructions: values.instructions.trim() || null,
    });
    for (const { path, message } of error?.issues ?? []) complain(fieldOf(path), message);
    if (order && problems.size === 0) {
      const phases = order.phases.flatMap((phase, index) =>
        order.isStat && index === 0 ? withFirstDoseAtStart(phase, facility.zone) : [phase],
      );
      return { values: { ...order, phases }, errors: {} };
    }
    const errors: FieldErrors<OrderValues> = {};
    for (const [field, message] of problems) set(errors, field, { type: 'validate', message });
    return { values: {}, errors };
  };
}
