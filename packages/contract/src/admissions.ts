import { bandCodeSchema, patientDetailsSchema, roomSchema } from '@bedside/clinical/admissions';
import { idSchema, reasonSchema } from '@bedside/clinical/fields';
import { patientSchema } from '@bedside/clinical/patients';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';

export const admitPatient = endpoint({
  method: 'POST',
  path: '/api/units/:unitId/admissions',
  summary: 'Admit a patient by hand. The MRN of a discharged patient needs a second call that confirms them.',
  input: z.object({
    unitId: idSchema,
    room: roomSchema,
    details: patientDetailsSchema,
    bandCode: bandCodeSchema,
    /** The id from a `confirm-readmission` reply. */
    confirmedPatientId: idSchema.nullable(),
  }),
  output: z.object({
    status: z.enum(['admitted', 'confirm-readmission']),
    patient: patientSchema.pick({ id: true, name: true }),
  }),
});

/** `version` is `getPatientVersion` of the patient as the user saw them. */
const versionedPatient = z.object({ patientId: idSchema, version: z.string().max(64) });
export type VersionedPatient = z.infer<typeof versionedPatient>;

export const editPatient = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/details',
  summary: 'Correct the details of a patient who was admitted by hand.',
  input: versionedPatient.extend({ details: patientDetailsSchema }),
  output: nothing,
});

export const transferPatient = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/transfer',
  summary: 'Move a patient to another room, on any unit of the facility.',
  input: versionedPatient.extend({ targetUnitId: idSchema, room: roomSchema }),
  output: nothing,
});

export const dischargePatient = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/discharge',
  summary: "End a patient's stay, with its orders, rounding and assignments.",
  input: versionedPatient,
  output: nothing,
});

export const replaceBand = endpoint({
  method: 'POST',
  path: '/api/patients/:patientId/band',
  summary: 'Give a patient a new wristband code, and retire the old one.',
  input: versionedPatient.extend({ reason: reasonSchema }),
  output: nothing,
});
