import type { Id } from '@bedside/clinical/fields';
import type { Practitioner, Reference } from '@medplum/fhirtypes';
import { type Placeholders, prepareQuery } from '../../db/prepared-query.ts';
import { can } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { unlessRefused } from '../client/failure.ts';
import { token } from '../client/fhir-client.ts';
import type { HospitalReferences } from '../exports/exporter.ts';
import { identifierIn } from '../identifiers.ts';

const STAFF_SYSTEM = 'urn:bedside:user';

type StaffIdentifier = { system: string; value: string };

/** The hospital's own Practitioner for this person or, where it has none and lets us, a minimal one. */
async function practitionerId(
  { fhir, capabilities }: Hospital,
  identifier: StaffIdentifier,
  displayName: string,
): Promise<string | undefined> {
  if (!can(capabilities, 'Practitioner', '?identifier')) return undefined;
  const search = { identifier: token(identifier.system, identifier.value) };
  const found = (await fhir.search('Practitioner', search)).find(
    (practitioner) => identifierIn(practitioner, identifier.system) === identifier.value,
  );
  if (found || !can(capabilities, 'Practitioner', 'create')) return found?.id;
  const words = displayName.split(/\s+/);
  const name = { text: displayName, family: words.pop(), given: words.length > 0 ? words : undefined };
  return fhir.create(
    { resourceType: 'Practitioner', active: true, identifier: [identifier], name: [name] },
    can(capabilities, 'Practitioner', 'conditional-create') ? search : undefined,
  );
}

async function performerOf(
  hospital: Hospital,
  user: { userId: Id; authSubject: string; displayName: string },
): Promise<Reference<Practitioner>> {
  const { staffSystem } = hospital.settings;
  const identifier = staffSystem
    ? { system: staffSystem, value: user.authSubject }
    : { system: STAFF_SYSTEM, value: user.userId };
  const id = await hospital.fhir.session.remember(`performer ${identifier.value}`, () =>
    practitionerId(hospital, identifier, user.displayName).catch(unlessRefused),
  );
  const display = user.displayName;
  return id ? { reference: `Practitioner/${id}`, display } : { type: 'Practitioner', identifier, display };
}

const selectExternalIds = prepareQuery((db, { originalId }: Placeholders<{ originalId: Id }>) =>
  db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'records.userId')
    .innerJoin('patients', 'patients.id', 'records.patientId')
    .innerJoin('stays', 'stays.id', 'records.stayId')
    .leftJoin('patientMerges', 'mergedId', 'patients.id')
    .leftJoin('patients as survivors', 'survivors.id', 'survivorId')
    .select(['records.userId', 'authSubject', 'displayName', 'stays.externalId as encounter'])
    .select(['patients.externalId as patient', 'survivors.externalId as survivor'])
    .where('records.id', '=', originalId),
);

/** The Encounter is that of the record's own stay, and the Patient is the one who survived any merge. */
export async function referencesFor(hospital: Hospital, originalId: Id): Promise<HospitalReferences> {
  const [row] = await selectExternalIds(hospital.services, { originalId });
  if (!row) throw new Error(`The record with originalId ${originalId} has no patient or stay`);
  const { patient, survivor, encounter, ...user } = row;
  return {
    subject: { reference: `Patient/${survivor ?? patient}` },
    encounter: encounter === null ? undefined : { reference: `Encounter/${encounter}` },
    performer: await performerOf(hospital, user),
  };
}
