import { isInfantOn } from '@bedside/clinical/patients';
import type { Encounter, Patient, RelatedPerson } from '@medplum/fhirtypes';
import { outsideTransaction, transact } from '../../../context.ts';
import { linkHospitalMother } from '../../../features/infants/link-mother.ts';
import { dischargePatient } from '../../../features/patients/stays.ts';
import { can } from '../../client/capabilities.ts';
import type { Hospital } from '../../client/connect.ts';
import { HospitalFailure, unlessRefused } from '../../client/failure.ts';
import { ofType, token } from '../../client/fhir-client.ts';
import { readMotherLink } from '../../mother-links.ts';
import { referencedId } from '../../points-at.ts';
import { readDemographics } from '../demographics.ts';
import { readAtOnce } from '../followed.ts';
import { findKnown, lockKnown } from '../known-patients.ts';
import { searchOfPatient } from '../searches.ts';
import { storeStay } from '../store-stay.ts';
import { readWhereabouts } from '../whereabouts.ts';
import type { Inpatient, Section } from './section.ts';

async function patientsWhoMayBe(
  { fhir, capabilities }: Hospital,
  relative: RelatedPerson,
): Promise<Patient[]> {
  const tokens = (relative.identifier ?? []).flatMap(({ system, value }) =>
    system && value ? token(system, value) : [],
  );
  const searches = [
    ...tokens.map((identifier) => ({ identifier })),
    ...(can(capabilities, 'Patient', '?link') ? [{ link: `RelatedPerson/${relative.id}` }] : []),
  ];
  const found = await Promise.all(
    searches.map((params) => fhir.search('Patient', params, { isPrivate: true }).catch(unlessRefused)),
  );
  return found.flatMap((patients) => patients ?? []);
}

/** Her milk needs her in our table, so a mother who is on none of our units is entered as discharged. */
async function bringIn(
  hospital: Hospital,
  baby: Inpatient,
  motherId: string,
  visit?: Encounter,
): Promise<void> {
  const { services, facilityId, settings, fhir } = hospital;
  if (await findKnown(outsideTransaction(services), facilityId, motherId)) return;
  const [person, { stay }] = await Promise.all([
    fhir.read('Patient', motherId),
    readWhereabouts(hospital, motherId),
  ]);
  const encounter: Encounter = visit ?? { resourceType: 'Encounter', status: 'unknown', class: {} };
  const away = { encounter, bed: { unitId: baby.bed.unitId, room: '' } };

  await transact(services, async (ctx) => {
    if (stay) await readAtOnce(ctx, facilityId, [person.id]);
    if (await lockKnown(ctx, facilityId, person.id)) return;
    const mother = await storeStay(ctx, { facility: baby.facility, settings, person, stay: stay ?? away });
    if (mother && !stay) await dischargePatient(ctx, mother);
  });
}

export const mother: Section = {
  isNeededForDoses: false,
  read: async (hospital, baby) => {
    const { facility, person, encounter } = baby;
    const { birthDate } = readDemographics(person, '');
    if (!isInfantOn(hospital.services.clock.now().slice(0, 10), birthDate)) return undefined;

    const relatedPersons = can(hospital.capabilities, 'RelatedPerson', '?patient')
      ? ofType('RelatedPerson', await searchOfPatient(hospital, 'RelatedPerson', person.id))
      : [];
    const patients = (
      await Promise.all(relatedPersons.map((each) => patientsWhoMayBe(hospital, each)))
    ).flat();
    const parentId = referencedId('Encounter', encounter.partOf);
    const parent = parentId
      ? await hospital.fhir.read('Encounter', parentId).catch(unlessRefused)
      : undefined;
    const encounters = parent ? [encounter, parent] : [encounter];

    const link = readMotherLink(person.id, { relatedPersons, patients, encounters });
    if ('cause' in link) {
      if (link.cause === 'no-mother') return undefined;
      throw new HospitalFailure(link.cause, 'The hospital names more than one mother for a baby.');
    }
    const isHers = referencedId('Patient', parent?.subject) === link.motherExternalId;
    await bringIn(hospital, baby, link.motherExternalId, isHers ? parent : undefined);
    return async (ctx, infant) =>
      void (await linkHospitalMother(ctx, facility.id, infant, link.motherExternalId));
  },
};
