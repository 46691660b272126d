import type { Id } from '@bedside/clinical/fields';
import type { Patient } from '@bedside/clinical/patients';
import type { Day, Instant } from '@bedside/clinical/time';

declare module '../../db/tables.ts' {
  interface Tables {
    patients: {
      id: Id;
      facilityId: Id;
      externalId: string | null;
      mrn: string;
      name: string;
      birthDate: Day | null;
      sex: Patient['sex'];
      wristbandCode: string;
      retiredBands: Json<Patient['retiredBands']>;
      allergyStatus: Patient['allergyStatus'];
      allergies: Json<Patient['allergies']>;
      isInfant: boolean;
      motherId: Id | null;
      /** The current stay or, after a discharge, the last one. */
      stayId: Id;
      hospitalReadAt: Instant | null;
    };
    stays: {
      id: Id;
      patientId: Id;
      /** The id of the hospital's Encounter. */
      externalId: string | null;
      unitId: Id;
      room: string;
      admittedAt: Instant;
      registeredAt: Instant;
      dischargedAt: Instant | null;
    };
    /** Each time that a patient left a unit, by transfer or by discharge. */
    departures: { patientId: Id; unitId: Id; at: Instant };
  }
}
