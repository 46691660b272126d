import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { text } from '../fields/index.ts';
import { allergySchema, type Patient, patientSchema } from '../patients/index.ts';
import { daySchema } from '../time/index.ts';

export const roomSchema = text(20);

/** An empty code makes the server generate one. Label barcodes encode printable ASCII only. */
export const bandCodeSchema = z
  .string()
  .trim()
  .max(64, 'At most 64 characters')
  .regex(/^[ -~]*$/, 'Use only plain letters, digits and punctuation');

export const patientDetailsSchema = z
  .object({
    mrn: text(40),
    name: text(200),
    birthDate: daySchema.nullable(),
    sex: z.enum(patientSchema.shape.sex.options, 'Choose one'),
    allergyStatus: z.enum(patientSchema.shape.allergyStatus.options, 'Choose one'),
    allergies: z.array(allergySchema).max(50),
  })
  .refine(({ allergyStatus, allergies }) => allergyStatus !== 'listed' || allergies.length > 0, {
    path: ['allergyStatus'],
    message: 'Add at least one allergy',
  })
  .refine(({ allergyStatus, allergies }) => allergyStatus === 'listed' || allergies.length === 0, {
    path: ['allergyStatus'],
    message: 'Remove the listed allergies first',
  });
export type EnteredDetails = z.infer<typeof patientDetailsSchema>;

/** An entity tag that changes with the patient's details, band, bed or stay. */
export function getPatientVersion(patient: Patient): string {
  const { mrn, name, birthDate, sex, allergyStatus, wristbandCode, stayId, unitId, room } = patient;
  const allergies = patient.allergies.map(({ substance, category, reaction }) => [
    substance,
    category,
    reaction,
  ]);
  const fields = [mrn, name, birthDate, sex, allergyStatus, allergies, wristbandCode, stayId, unitId, room];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(fields))));
}

/** A readmission adds to the allergies of earlier stays and never drops one. */
export function mergeReadmissionDetails(previous: Patient, entered: EnteredDetails): EnteredDetails {
  const known = new Set(previous.allergies.map(({ substance }) => substance.toLowerCase()));
  const added = entered.allergies.filter(({ substance }) => !known.has(substance.toLowerCase()));
  const allergies = [...previous.allergies, ...added];
  return { ...entered, allergies, allergyStatus: allergies.length > 0 ? 'listed' : entered.allergyStatus };
}
