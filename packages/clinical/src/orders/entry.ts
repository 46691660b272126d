import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema } from '../amounts/index.ts';
import { noteSchema } from '../fields/index.ts';
import {
  type Dosing,
  type MedOrder,
  MOST_PHASES,
  orderContentSchema,
  phaseSchema,
  routeSchema,
  type Schedule,
} from './order.ts';

/** A review completes the directions. It can name the drug only where the hospital did not. */
export function lacksDrug({ review }: Pick<MedOrder, 'review'>): boolean {
  return review?.code === 'no-drug' || review?.code === 'medication-missing';
}

function isInOrder(dosing: Dosing): boolean {
  if (dosing.kind !== 'sliding-scale') {
    const { low, high } = dosing;
    return [low, high].every((end) => decimalSchema.safeParse(end).success) && new Big(low).lte(high);
  }
  const bounds = [...dosing.steps.map(({ fromGlucose }) => fromGlucose), dosing.toGlucose ?? Infinity];
  return bounds.every((bound, index) => bound > (bounds[index - 1] ?? -1));
}

const enteredPhaseSchema = phaseSchema
  .refine(({ dosing }) => dosing.kind === 'sliding-scale' || Number(dosing.high) > 0, {
    path: ['dosing', 'low'],
    message: 'The dose must be more than zero',
  })
  .refine(({ dosing }) => dosing.kind === 'sliding-scale' || isInOrder(dosing), {
    path: ['dosing', 'high'],
    message: 'The top of a range cannot be below its start',
  })
  .refine(({ dosing }) => dosing.kind !== 'sliding-scale' || isInOrder(dosing), {
    path: ['dosing', 'toGlucose'],
    message: 'Each glucose level must be higher than the one before it',
  })
  .refine(({ dosing, schedule }) => (dosing.kind === 'infusion') === (schedule.kind === 'continuous'), {
    path: ['schedule'],
    message: 'An infusion rate goes with a continuous schedule, and with no other',
  })
  .refine(({ startsAt, endsAt }) => endsAt === null || startsAt <= endsAt, {
    path: ['endsAt'],
    message: 'The end cannot be before the start',
  });

/** An order as a charge nurse enters or completes it. */
export const enteredOrderSchema = orderContentSchema
  .pick({ drugName: true, ndcBarcode: true, maxPerDay: true, isStat: true, highAlert: true })
  .extend({
    routes: z.array(routeSchema).min(1, 'Choose a route').max(5, 'At most 5 routes'),
    phases: z.array(enteredPhaseSchema).min(1).max(MOST_PHASES),
    windowMinutes: z.int().min(5, 'At least 5 minutes').max(720, 'At most 720 minutes'),
    instructions: noteSchema.nullable(),
  });
export type EnteredOrder = z.infer<typeof enteredOrderSchema>;

/** What the order's frequency means, leaving aside a STAT first dose. Undefined for an order with several steps. */
export function soleSchedule({ phases, isStat }: EnteredOrder): Schedule | undefined {
  const steps =
    isStat && phases.length === 2 && phases[0]?.schedule.kind === 'once' ? phases.slice(1) : phases;
  return steps.length === 1 ? steps[0]?.schedule : undefined;
}
