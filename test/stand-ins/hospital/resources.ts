import { randomUUID } from 'node:crypto';
import type { Patient as OurPatient } from '@bedside/clinical/patients';
import type {
  AllergyIntolerance,
  Encounter,
  Location,
  MedicationRequest,
  Patient,
  Resource,
  ServiceRequest,
} from '@medplum/fhirtypes';
import { type UnitKey, units } from '../invented-facility.ts';

export const systems = {
  mrn: 'https://hospital.example/mrn',
  /** Of the Encounter. */
  band: 'https://hospital.example/visit',
  tube: 'https://hospital.example/tube',
};

export const wardLocations: Location[] = Object.values(units).map(({ name, externalId }) => ({
  resourceType: 'Location',
  id: externalId,
  name,
}));

export function referenceTo({ resourceType, id }: Resource) {
  return { reference: `${resourceType}/${id}` };
}

export function aRoom(unit: UnitKey, name: string): Location {
  const ward = units[unit].externalId;
  const id = `${ward}-${name.replace(/\W/g, '-')}`;
  return { resourceType: 'Location', id, name, partOf: { reference: `Location/${ward}` } };
}

export type Admitted = Pick<
  OurPatient,
  'mrn' | 'name' | 'birthDate' | 'sex' | 'wristbandCode' | 'room' | 'admittedAt'
>;

export interface Visit {
  person: Patient;
  encounter: Encounter;
  room: Location;
}

/** A patient in a room. Put `Object.values(visit)` into the hospital. */
export function aVisit(unit: UnitKey, admitted: Admitted, id: string = randomUUID()): Visit {
  const [family, given] = admitted.name.split(', ');
  const room = aRoom(unit, admitted.room);
  const person: Patient = {
    resourceType: 'Patient',
    id,
    identifier: [{ system: systems.mrn, value: admitted.mrn }],
    name: [{ use: 'official', family, given: given?.split(' ') }],
    gender: admitted.sex,
    birthDate: admitted.birthDate ?? undefined,
  };
  const encounter: Encounter = {
    resourceType: 'Encounter',
    id: randomUUID(),
    identifier: [{ system: systems.band, value: admitted.wristbandCode }],
    status: 'in-progress',
    class: { system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode', code: 'IMP' },
    subject: referenceTo(person),
    period: { start: admitted.admittedAt },
    location: [{ location: referenceTo(room), status: 'active' }],
  };
  return { room, person, encounter };
}

/** With no substance, "no known allergy". */
export function anAllergy(
  { person }: Visit,
  substance?: string,
  rest: Partial<AllergyIntolerance> = {},
): AllergyIntolerance {
  const status = {
    system: 'http://terminology.hl7.org/CodeSystem/allergyintolerance-clinical',
    code: 'active',
  };
  return {
    resourceType: 'AllergyIntolerance',
    id: randomUUID(),
    patient: referenceTo(person),
    clinicalStatus: { coding: [status] },
    code: substance
      ? { text: substance }
      : { coding: [{ system: 'http://snomed.info/sct', code: '716186003' }] },
    ...rest,
  };
}

function orderedDuring({ person, encounter }: Visit) {
  return {
    id: randomUUID(),
    status: 'active',
    intent: 'order',
    subject: referenceTo(person),
    encounter: referenceTo(encounter),
    authoredOn: encounter.period?.start,
  } as const;
}

/** One metoprolol tablet (NDC 12345-6789-0) by mouth, daily at 10:00. */
export function aMedicationRequest(
  visit: Visit,
  overrides: Partial<MedicationRequest> = {},
): MedicationRequest {
  const metoprolol = {
    text: 'metoprolol tartrate 25 mg tablet',
    coding: [{ system: 'http://hl7.org/fhir/sid/ndc', code: '12345-6789-0' }],
  };
  return {
    resourceType: 'MedicationRequest',
    ...orderedDuring(visit),
    medicationCodeableConcept: overrides.medicationReference ? undefined : metoprolol,
    dosageInstruction: [
      {
        route: { text: 'Oral' },
        timing: { repeat: { frequency: 1, period: 1, periodUnit: 'd', timeOfDay: ['10:00:00'] } },
        doseAndRate: [{ doseQuantity: { value: 25, unit: 'mg' } }],
      },
    ],
    ...overrides,
  };
}

export function aServiceRequest(
  visit: Visit,
  tubeCode: string,
  overrides: Partial<ServiceRequest> = {},
): ServiceRequest {
  return {
    resourceType: 'ServiceRequest',
    ...orderedDuring(visit),
    identifier: [{ system: systems.tube, value: tubeCode }],
    category: [{ coding: [{ system: 'http://snomed.info/sct', code: '108252007' }] }],
    code: { text: 'Complete blood count' },
    ...overrides,
  };
}
