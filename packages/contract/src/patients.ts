import { facilitySchema, unitSchema } from '@bedside/clinical/facility';
import { idSchema } from '@bedside/clinical/fields';
import { infantSections } from '@bedside/clinical/infants';
import { medicationSections } from '@bedside/clinical/medications';
import { patientSchema } from '@bedside/clinical/patients';
import { specimenSections } from '@bedside/clinical/specimens';
import { staffMemberSchema } from '@bedside/clinical/staff';
import { instantSchema } from '@bedside/clinical/time';
import { z } from 'zod';
import { endpoint, nothing } from './endpoint.ts';
import { chartRecordSchema } from './records.ts';

/** All that a phone needs to care for one patient without a network. */
const chartSchema = z.object({
  /** The server's time when it read this chart. The 15-minute rule counts from here. */
  readAt: instantSchema,
  patient: patientSchema,
  records: z.array(chartRecordSchema),
  ...medicationSections,
  ...specimenSections,
  ...infantSections,
});
export type Chart = z.infer<typeof chartSchema>;
export type ChartSections = Omit<Chart, 'readAt' | 'patient' | 'records'>;

const workingSetSchema = z.object({
  readAt: instantSchema,
  facility: facilitySchema,
  me: staffMemberSchema,
  /** The whole facility's. `me.unitIds` are the user's own. */
  units: z.array(unitSchema),
  /** Every admitted patient whom the user may see. */
  census: z.array(patientSchema),
  assignedPatientIds: z.array(idSchema),
});
export type WorkingSet = z.infer<typeof workingSetSchema>;

export const getWorkingSet = endpoint({
  method: 'GET',
  path: '/api/working-set',
  summary: "The user's facility, colleagues and patients, with the charts of those assigned to them.",
  input: nothing,
  output: workingSetSchema.extend({ charts: z.array(chartSchema) }),
});

export const getChart = endpoint({
  method: 'GET',
  path: '/api/patients/:patientId/chart',
  summary: "One patient's chart.",
  input: z.object({ patientId: idSchema }),
  output: chartSchema,
});
