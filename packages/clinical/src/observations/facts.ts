import { z } from 'zod';
import { idSchema, noteSchema, text } from '../fields/index.ts';
import { assessmentSchema } from './assessments.ts';
import { measureSchema, roundTo } from './measures.ts';

const note = noteSchema.optional();

/** ACVPU. */
export const consciousnessSchema = z.enum(['alert', 'confused', 'voice', 'pain', 'unresponsive']);
export type Consciousness = z.infer<typeof consciousnessSchema>;

const vitalsSchema = z
  .object({
    heartRate: measureSchema('heartRate'),
    systolic: measureSchema('systolic'),
    diastolic: measureSchema('diastolic'),
    respiratoryRate: measureSchema('respiratoryRate'),
    spo2: measureSchema('spo2'),
    temperature: measureSchema('temperature'),
    pain: measureSchema('pain'),
    glucose: measureSchema('glucose'),
    weight: measureSchema('weight'),
    oxygen: z.enum(['air', 'oxygen']),
    oxygenFlow: measureSchema('oxygenFlow'),
    consciousness: consciousnessSchema,
    /** The nurse confirmed that the values outside their entry ranges are real. */
    confirmedReal: z.literal(true),
  })
  .partial();
export type Vitals = z.infer<typeof vitalsSchema>;

export const MAX_VOLUME_ML = 10_000;
const volumeMl = z
  .number()
  .min(0)
  .max(MAX_VOLUME_ML)
  .refine((value) => roundTo(value, 1) === value, 'At most 1 decimal place');

export const intakeRouteSchema = z.enum(['oral', 'iv', 'tube', 'blood', 'other']);
export const outputRouteSchema = z.enum(['urine', 'stool', 'emesis', 'drain', 'blood', 'other']);

export const roundingSchema = z.object({
  pain: z.enum(['comfortable', 'asleep', 'in-pain']),
  position: z.enum(['comfortable', 'left', 'right', 'back', 'chair']),
  potty: z.enum(['not-needed', 'assisted', 'changed']),
  possessions: z.enum(['in-reach', 'moved-closer']),
  note,
});
export type Rounding = z.infer<typeof roundingSchema>;

export const deviceSchema = z.enum([
  'peripheral-iv',
  'central-line',
  'picc',
  'arterial-line',
  'urinary-catheter',
  'gastric-tube',
  'wound-drain',
  'chest-drain',
]);
export type Device = z.infer<typeof deviceSchema>;

const placement = { device: deviceSchema, site: text(100), note };

const procedureSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('performed'), name: text(100), note }),
  z.object({ action: z.literal('placed'), ...placement }),
  z.object({ action: z.literal('removed'), placementId: idSchema, ...placement }),
]);
export type Procedure = z.infer<typeof procedureSchema>;

export const limitedMeasureSchema = z.enum([
  'heartRate',
  'systolic',
  'diastolic',
  'respiratoryRate',
  'spo2',
  'temperature',
  'glucose',
]);
export type LimitedMeasure = z.infer<typeof limitedMeasureSchema>;

const prescribedLimitsSchema = z.object({
  prescriber: text(100),
  spo2Scale: z.literal([1, 2]),
  /** An end that is left out stays as it is for the patient's group. */
  limits: z.partialRecord(limitedMeasureSchema, z.object({ low: z.number(), high: z.number() }).partial()),
});
export type PrescribedLimits = z.infer<typeof prescribedLimitsSchema>;

export const observationFacts = {
  vitals: vitalsSchema,
  intake: z.object({ route: intakeRouteSchema, volumeMl, note }),
  output: z.object({ route: outputRouteSchema, volumeMl, note }),
  rounding: roundingSchema,
  assessment: assessmentSchema,
  procedure: procedureSchema,
  /** Each replaces the one before, so one with no limits and scale 1 ends them. */
  'prescribed-limits': prescribedLimitsSchema,
  whereabouts: z.discriminatedUnion('state', [
    z.object({ state: z.literal('off-unit'), place: text(100) }),
    z.object({ state: z.literal('back') }),
  ]),
};

declare module '../records/fact.ts' {
  interface FactBodies extends BodiesOf<typeof observationFacts> {}
}
