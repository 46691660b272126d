import type { Encounter, Patient, RelatedPerson } from '@medplum/fhirtypes';
import { pointsAt, referencedId } from './points-at.ts';

export interface FamilyResources {
  /** The baby's RelatedPersons. Other patients' are ignored. */
  relatedPersons: RelatedPerson[];
  /** Patients who may be the mother. */
  patients: Patient[];
  /** The baby's Encounter, and the one that it is `partOf`. */
  encounters: Encounter[];
}

export type MotherLink = { motherExternalId: string } | { cause: 'no-mother' | 'several-mothers' };

/** Mother and natural mother, in HL7's role codes and in SNOMED CT. */
const MOTHER_CODES = new Set(['MTH', 'NMTH', '72705000', '65656005']);

function isMother({ active, relationship = [] }: RelatedPerson): boolean {
  const codings = relationship.flatMap(({ coding = [] }) => coding);
  return active !== false && codings.some(({ code = '' }) => MOTHER_CODES.has(code));
}

/** By Patient.link or a shared identifier, and never by name. */
function isSamePerson(patient: Patient, person: RelatedPerson): boolean {
  const sharesIdentifier = (person.identifier ?? []).some(
    ({ system, value }) =>
      system && value && patient.identifier?.some((own) => own.system === system && own.value === value),
  );
  return sharesIdentifier || (patient.link ?? []).some(({ other }) => pointsAt(person)(other));
}

/** Who the hospital says is a baby's mother. Sources that disagree give nobody. */
export function readMotherLink(
  infantExternalId: string,
  { relatedPersons, patients, encounters }: FamilyResources,
): MotherLink {
  const mothers = relatedPersons.filter(
    (person) => referencedId('Patient', person.patient) === infantExternalId && isMother(person),
  );
  const byRelation = patients.filter((patient) => mothers.some((mother) => isSamePerson(patient, mother)));
  const parentEncounters = encounters
    .filter(({ subject }) => referencedId('Patient', subject) === infantExternalId)
    .flatMap(({ partOf }) => encounters.filter((parent) => pointsAt(parent)(partOf)));
  const ids = new Set([
    ...byRelation.map(({ id }) => id),
    ...parentEncounters.map(({ subject }) => referencedId('Patient', subject)),
  ]);
  // An Encounter can also be part of the same patient's longer one.
  const [motherExternalId, ...others] = [...ids].filter((id) => id !== undefined && id !== infantExternalId);
  if (motherExternalId === undefined) return { cause: 'no-mother' };
  return others.length > 0 ? { cause: 'several-mothers' } : { motherExternalId };
}
