import { z } from 'zod';
import { idSchema, reasonSchema } from '../fields/index.ts';
import { scanSchema } from '../identification/scan.ts';
import { instantSchema } from '../time/index.ts';
import { causeSchema } from './judgement.ts';

/** Each kind of fact with its body. A feature adds its kinds by augmenting this interface. */
export interface FactBodies {}
export type FactKind = keyof FactBodies;
export type BodiesOf<Schemas> = { [Kind in keyof Schemas]: z.infer<Schemas[Kind]> };

const correctionSchema = z.object({
  /** The version that this one replaces. */
  of: idSchema,
  reason: reasonSchema,
  enteredInError: z.boolean(),
});

export const factEnvelopeSchema = z.object({
  /** Chosen by the phone, so that sending a fact twice stores it once. */
  id: idSchema,
  patientId: idSchema.nullable(),
  /** When the care was given. */
  occurredAt: instantSchema,
  documentedAt: instantSchema,
  /** The wristband scan under which the care was given. */
  band: scanSchema.nullable(),
  correction: correctionSchema.nullable(),
});

/** Something that happened at the bedside, as a phone reports it. */
export type Fact<Kind extends FactKind = FactKind> = {
  [K in Kind]: z.infer<typeof factEnvelopeSchema> & { kind: K; body: FactBodies[K] };
}[Kind];

/** How far a record has come on its two hops: phone to server, and server to hospital. */
const deliverySchema = z.object({
  hop: z.enum(['server', 'hospital']),
  syncState: z.enum(['pending', 'sent', 'failed']),
  cause: causeSchema.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const recordEnvelopeSchema = factEnvelopeSchema.extend({
  userId: idSchema,
  userName: z.string(),
  /** Null while the record is only on the phone. */
  receivedAt: instantSchema.nullable(),
  /** Rules that the record broke because the world changed under the nurse. */
  flags: z.array(causeSchema),
  delivery: deliverySchema,
});

/** A fact as a chart shows it, whether it came from the server or still waits in the phone's queue. */
export type ChartRecord<Kind extends FactKind = FactKind> = {
  [K in Kind]: z.infer<typeof recordEnvelopeSchema> & { kind: K; body: FactBodies[K] };
}[Kind];
