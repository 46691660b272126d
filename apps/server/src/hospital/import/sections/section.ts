import type { Facility } from '@bedside/clinical/facility';
import type { Patient } from '@bedside/clinical/patients';
import type { Encounter } from '@medplum/fhirtypes';
import type { Context } from '../../../context.ts';
import type { Bed } from '../../../features/patients/stays.ts';
import type { Hospital } from '../../client/connect.ts';
import type { HospitalFailure } from '../../client/failure.ts';
import type { Stored } from '../../client/fhir-client.ts';

/** A patient who is on one of our units, as the hospital has them. */
export interface Inpatient {
  facility: Facility;
  person: Stored<'Patient'>;
  encounter: Encounter;
  bed: Bed;
}

/**
 * Stores what was read, with the patient locked. It gives a failure where it could store only a part, and
 * `incomplete` where doses must wait for another read that it has requested.
 */
export type SaveSection = (ctx: Context, patient: Patient) => Promise<HospitalFailure | 'incomplete' | void>;

/** One part of a chart that comes from the hospital. Each is read and stored apart from the others. */
export interface Section {
  /** The 15-minute rule counts from the last read in which every such section succeeded. */
  isNeededForDoses: boolean;
  /** Runs outside any transaction. */
  read: (hospital: Hospital, inpatient: Inpatient) => Promise<SaveSection | undefined>;
}
