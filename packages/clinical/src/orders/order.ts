import { z } from 'zod';
import { amountRangeSchema, amountSchema, decimalSchema } from '../amounts/index.ts';
import { drugSchema } from '../drugs/index.ts';
import { idSchema, text } from '../fields/index.ts';
import { causeSchema } from '../records/index.ts';
import { clockTimeSchema, instantSchema } from '../time/index.ts';

export const routeSchema = z.enum([
  'oral',
  'sublingual',
  'buccal',
  'enteral-tube',
  'intravenous',
  'intramuscular',
  'subcutaneous',
  'intradermal',
  'epidural',
  'intrathecal',
  'inhaled',
  'nasal',
  'ophthalmic',
  'otic',
  'topical',
  'transdermal',
  'rectal',
  'vaginal',
  'oromucosal',
  'intracatheter',
  'intra-arterial',
  'intra-articular',
  'intraosseous',
  'intraperitoneal',
  'perineural',
  'infiltration',
  'irrigation',
  'dialysis',
]);
export type Route = z.infer<typeof routeSchema>;

const dosingSchema = z.discriminatedUnion('kind', [
  /** One amount is a range whose ends are equal. */
  amountRangeSchema.extend({ kind: z.literal('amount') }),
  amountRangeSchema.extend({ kind: z.literal('per-kilogram') }),
  z.object({
    kind: z.literal('sliding-scale'),
    unit: text(40),
    /** Ascending. Each step holds from its glucose, in mg/dL, up to the next step's. */
    steps: z
      .array(z.object({ fromGlucose: z.int().min(0), dose: decimalSchema }))
      .min(1)
      .max(20),
    /** Above this the scale gives no dose, and the prescriber must be called. */
    toGlucose: z.int().positive().nullable(),
  }),
  /** `unit` is a rate's: mL/h, units/h, mcg/kg/min. */
  amountRangeSchema.extend({ kind: z.literal('infusion') }),
]);
export type Dosing = z.infer<typeof dosingSchema>;

const scheduleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('once') }),
  z.object({
    kind: z.literal('clock'),
    times: z.array(clockTimeSchema).min(1).max(48),
    /** Counted from the day of the first dose. */
    everyDays: z.int().min(1).max(366),
    /** Monday is 1. Empty means any day. */
    weekdays: z.array(z.int().min(1).max(7)).max(7),
  }),
  z.object({ kind: z.literal('interval'), everyMinutes: z.int().min(5) }),
  z.object({
    kind: z.literal('as-needed'),
    indication: text(500).nullable(),
    minIntervalMinutes: z.int().positive().nullable(),
    maxDosesPerDay: z.int().positive().nullable(),
  }),
  z.object({ kind: z.literal('continuous') }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;

/**
 * A stretch of an order with one dosing and one schedule. Most orders have one. A taper has several in
 * a row, and an order with a morning and an evening dose of different sizes has two side by side.
 */
export const phaseSchema = z.object({
  startsAt: instantSchema,
  /** No dose falls due after this. */
  endsAt: instantSchema.nullable(),
  /** The number of doses, where the order limits it. */
  count: z.int().min(1).max(10_000).nullable(),
  dosing: dosingSchema,
  schedule: scheduleSchema,
});
export type Phase = z.infer<typeof phaseSchema>;

export const spellingKindSchema = z.enum(['frequency', 'route']);

/** One of a hospital's own spellings, with what a charge nurse decided that it means. */
export const spellingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('frequency'), spelling: z.string(), meaning: scheduleSchema }),
  z.object({ kind: z.literal('route'), spelling: z.string(), meaning: z.array(routeSchema) }),
]);
export type Spelling = z.infer<typeof spellingSchema>;

/** What could be read of an order that waits for review, for the charge nurse to start from. */
const draftSchema = z.object({
  dosing: dosingSchema.nullable(),
  schedule: scheduleSchema.nullable(),
  startsAt: instantSchema.nullable(),
  endsAt: instantSchema.nullable(),
  count: phaseSchema.shape.count,
  /** The hospital's spellings that were not known, and that the facility can be taught. */
  unknown: z.partialRecord(spellingKindSchema, text(100)),
});
export type Draft = z.infer<typeof draftSchema>;

export const MOST_PHASES = 30;

/** An order as its source states it: the hospital link, or a charge nurse's form. */
export const orderContentSchema = z.object({
  drugName: text(300),
  drug: drugSchema,
  /** The ordered product's own code, as the source wrote it. */
  ndcBarcode: text(100).nullable(),
  /** Codes that a label made by the pharmacy for this order may carry. */
  labelCodes: z.array(text(100)).max(20),
  routes: z.array(routeSchema),
  /** The schedule in words: "Every 6 hours". */
  frequency: z.string().max(300),
  /** Empty for an order that waits for review. */
  phases: z.array(phaseSchema).max(MOST_PHASES),
  maxPerDay: amountSchema.nullable(),
  windowMinutes: z.int().positive(),
  status: z.enum(['active', 'on-hold', 'discontinued']),
  isStat: z.boolean(),
  highAlert: z.boolean(),
  instructions: z.string().nullable(),
  originalText: z.string(),
  /** Why the order could not be read with certainty. It cannot be given until a charge nurse completes it. */
  review: causeSchema.extend({ draft: draftSchema.optional() }).nullable(),
});
export type OrderContent = z.infer<typeof orderContentSchema>;

export const medOrderSchema = orderContentSchema.extend({
  id: idSchema,
  patientId: idSchema,
  /** Rises with each change. A dose names the version that the nurse saw. */
  version: z.int(),
  firstSeenAt: instantSchema,
  /** When this version took effect here. */
  changedAt: instantSchema,
  /** When it was put on hold or stopped. Null while it is active. */
  inactiveSince: instantSchema.nullable(),
  /** Holds that have ended. No dose fell due during them. */
  pauses: z.array(z.object({ from: instantSchema, to: instantSchema })),
  /** The hospital's id. Null for an order entered by hand. */
  externalId: z.string().nullable(),
});
export type MedOrder = z.infer<typeof medOrderSchema>;
