import { hash } from 'node:crypto';
import type { Instant } from '@bedside/clinical/time';
import type { Encounter, Resource } from '@medplum/fhirtypes';
import pLimit from 'p-limit';
import { can, whereOffered } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { HospitalFailure, unlessRefused } from '../client/failure.ts';
import { isResourceId } from '../client/fhir-client.ts';
import { addMs } from '../jobs.ts';
import { ourRecordIdOf } from '../relay/identifier.ts';
import { followedIds, readAtOnce } from './followed.ts';
import { loadWards, locationsWithin, placeOf } from './places.ts';
import { patientIdOf, searchAnyOf } from './searches.ts';
import { isOpen, OPEN_STATUSES } from './whereabouts.ts';

const WATCHED = [
  'MedicationRequest',
  'AllergyIntolerance',
  'Encounter',
  'Patient',
  'MedicationAdministration',
  'ServiceRequest',
] as const;

/** Half of a session's requests, which leaves room for reads and for the relay. */
const SEARCHES_AT_ONCE = 8;

/** An Encounter that cannot be understood counts as ours, so that reading its patient reports the fault. */
async function patientsOnOurUnits(hospital: Hospital, encounters: Encounter[]): Promise<Set<string>> {
  if (encounters.length === 0) return new Set();
  const wards = await loadWards(hospital);
  const areOurs = await Promise.all(
    encounters.filter(isOpen).map(async (encounter) => {
      const place = await placeOf(hospital, wards, encounter).catch((error: unknown) => {
        if (error instanceof HospitalFailure && !error.traits.status) throw error;
      });
      return place?.unitId === null ? undefined : patientIdOf(encounter);
    }),
  );
  return new Set(areOurs.filter(isResourceId));
}

/** Lists the wards, and has everyone read who is new on them or missing from them. */
export async function takeCensus(hospital: Hospital): Promise<void> {
  const { services, facilityId, capabilities } = hospital;
  if (!can(capabilities, 'Encounter', '?location')) return;
  const locations = (await locationsWithin(hospital, await loadWards(hospital))).map(
    (id) => `Location/${id}`,
  );
  const open = whereOffered(capabilities, 'Encounter', { status: OPEN_STATUSES.join() });
  const listed = await patientsOnOurUnits(
    hospital,
    await searchAnyOf(hospital, 'Encounter', 'location', locations, open),
  );
  await readAtOnce(services, facilityId, listed.symmetricDifference(await followedIds(services, facilityId)));
}

function versionKey({ resourceType, id, meta }: Resource): string {
  return hash('sha1', [resourceType, id, meta?.versionId, meta?.lastUpdated].join(), 'base64url').slice(
    0,
    12,
  );
}

/**
 * Has everyone read of whom something has changed. Polls overlap, since `_lastUpdated` is not the order
 * of commits, so this takes the versions that the last one saw and gives those that this one did.
 */
export async function noticeChanges(
  hospital: Hospital,
  since: Instant,
  seenBefore: Set<string>,
): Promise<string[]> {
  const { services, facilityId, capabilities, fhir } = hospital;
  if (capabilities.changes === 'none') return [];
  const followed = await followedIds(services, facilityId);
  const _lastUpdated = `ge${addMs(since, Math.min(fhir.session.skewMs, 0))}`;

  const look = async (type: (typeof WATCHED)[number], patient?: string): Promise<string[]> => {
    const search = fhir.search(type, { patient, _lastUpdated }, { mayShift: true });
    // Changes that are refused, or too many to list, are left to the complete reads.
    const changed = (await search.catch(unlessRefused)) ?? [];
    const news = changed.filter(
      (resource) => !seenBefore.has(versionKey(resource)) && !ourRecordIdOf(resource),
    );
    await readAtOnce(services, facilityId, followed.intersection(new Set(news.map(patientIdOf))));
    const encounters = news.filter((resource) => resource.resourceType === 'Encounter');
    await readAtOnce(
      services,
      facilityId,
      (await patientsOnOurUnits(hospital, encounters)).difference(followed),
    );
    return changed.map(versionKey);
  };

  const limit = pLimit(SEARCHES_AT_ONCE);
  const looks =
    capabilities.changes === 'per-patient'
      ? [...followed].map((patient) => limit(look, 'MedicationRequest', patient))
      : WATCHED.filter((type) => can(capabilities, type, '?_lastUpdated')).map((type) => look(type));
  await Promise.allSettled(looks);
  return (await Promise.all(looks)).flat();
}
