import type { ExtractResource, Patient, Reference, Resource, ResourceType } from '@medplum/fhirtypes';
import { whereOffered } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { HospitalFailure, unlessRefused } from '../client/failure.ts';
import type { SearchParams } from '../client/fhir-client.ts';
import { referencedId } from '../points-at.ts';

/** Keeps a URL under the 8 kB that proxies allow. */
const VALUES_PER_SEARCH = 40;

export async function searchAnyOf<Type extends ResourceType>(
  { fhir }: Hospital,
  type: Type,
  name: string,
  values: string[],
  params: SearchParams = {},
): Promise<ExtractResource<Type>[]> {
  const batches = Map.groupBy(values, (_, index) => Math.floor(index / VALUES_PER_SEARCH)).values();
  const searches = batches.map((batch) =>
    fhir.search(type, { ...params, [name]: batch.join() }, { mayShift: true }),
  );
  return (await Promise.all(searches)).flatMap((found) => found);
}

export function patientIdOf(resource: Resource): string | undefined {
  if (resource.resourceType === 'Patient') return resource.id;
  const { subject, patient } = resource as { subject?: Reference; patient?: Reference };
  return referencedId('Patient', subject ?? patient);
}

/** Whom this patient was merged into. Some servers say so by answering a read with the survivor. */
export function survivorOf(askedId: string, { id, link = [] }: Patient): string | undefined {
  const replacement = referencedId('Patient', link.find(({ type }) => type === 'replaced-by')?.other);
  return [replacement, id].find((other) => other !== undefined && other !== askedId);
}

export async function wasMergedInto(
  { fhir }: Hospital,
  otherId: string,
  survivorId: string,
): Promise<boolean> {
  const other = await fhir.read('Patient', otherId).catch(unlessRefused);
  return other !== undefined && survivorOf(otherId, other) === survivorId;
}

/**
 * One patient's resources, with any that `_include` brought. A server that ignores the parameter
 * answers with everyone's, so a single stranger makes the whole answer untrustworthy.
 */
export async function searchOfPatient(
  hospital: Hospital,
  type: ResourceType,
  patientId: string,
  narrowing: SearchParams = {},
): Promise<Resource[]> {
  const params = { patient: patientId, ...whereOffered(hospital.capabilities, type, narrowing) };
  const found = await hospital.fhir.searchWithIncludes(type, params);
  for (const named of new Set(found.map(patientIdOf))) {
    if (named === undefined || named === patientId || (await wasMergedInto(hospital, named, patientId)))
      continue;
    throw new HospitalFailure(
      'wrong-patient',
      `The hospital answered a search of ${type} with another patient's.`,
    );
  }
  return found;
}
