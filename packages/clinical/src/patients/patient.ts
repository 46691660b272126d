import { z } from 'zod';
import { idSchema, text } from '../fields/index.ts';
import { daySchema, instantSchema } from '../time/index.ts';

export const allergySchema = z.object({
  substance: text(200),
  category: z.enum(['medication', 'food', 'environment', 'unknown']),
  reaction: text(200).nullable(),
});
export type Allergy = z.infer<typeof allergySchema>;

export const patientSchema = z.object({
  id: idSchema,
  mrn: z.string(),
  /** "Family, Given". */
  name: z.string(),
  /** Null for a patient whom the hospital has not identified yet. */
  birthDate: daySchema.nullable(),
  sex: z.enum(['female', 'male', 'other', 'unknown']),
  wristbandCode: z.string(),
  retiredBands: z.array(z.object({ code: z.string(), retiredAt: instantSchema })),
  allergyStatus: z.enum(['not-assessed', 'none-known', 'listed']),
  /** Without those added at the bedside: `allergyList` gives both. */
  allergies: z.array(allergySchema),
  isInfant: z.boolean(),
  motherId: idSchema.nullable(),
  /** The birth date of this patient's youngest linked baby. */
  gaveBirthOn: daySchema.nullable(),

  /** The current stay or, after a discharge, the last one. */
  stayId: idSchema,
  unitId: idSchema,
  room: z.string(),
  admittedAt: instantSchema,
  /** When this server stored the stay. For an imported stay it can be days after `admittedAt`. */
  registeredAt: instantSchema,
  dischargedAt: instantSchema.nullable(),

  /** The hospital's id. Null for a patient who was admitted by hand. */
  externalId: z.string().nullable(),
  /** The server's last complete read of this patient's orders and allergies. */
  hospitalReadAt: instantSchema.nullable(),
  /** Set while a charge nurse has declared downtime for the patient's unit. */
  downtimeSince: instantSchema.nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

/** False for a patient admitted by hand, and for any patient of a unit in downtime. */
export function dependsOnHospital({ externalId, downtimeSince }: Patient): boolean {
  return externalId !== null && downtimeSince === null;
}

/** Medication and lab orders are entered by hand only where the hospital's cannot arrive. */
export function takesOrdersByHand(patient: Patient): boolean {
  return patient.dischargedAt === null && !dependsOnHospital(patient);
}
