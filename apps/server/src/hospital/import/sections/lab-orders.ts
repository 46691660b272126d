import type { ServiceRequest, Specimen } from '@medplum/fhirtypes';
import { z } from 'zod';
import { saveLabOrders } from '../../../features/specimens/save-lab-orders.ts';
import { can } from '../../client/capabilities.ts';
import type { Hospital } from '../../client/connect.ts';
import { HospitalFailure, unlessRefused } from '../../client/failure.ts';
import { ofType } from '../../client/fhir-client.ts';
import { type LabSettings, readLabOrders } from '../../lab-orders.ts';
import { referencedId } from '../../points-at.ts';
import { searchOfPatient } from '../searches.ts';
import type { Section } from './section.ts';

async function specimensOf(
  hospital: Hospital,
  patientId: string,
  requests: ServiceRequest[],
): Promise<Specimen[]> {
  const { capabilities, fhir } = hospital;
  if (requests.length === 0) return [];
  if (can(capabilities, 'Specimen', '?patient')) {
    return ofType('Specimen', await searchOfPatient(hospital, 'Specimen', patientId));
  }
  if (!can(capabilities, 'Specimen', 'read')) return [];
  const ids = requests
    .flatMap(({ specimen = [] }) => specimen)
    .flatMap((to) => referencedId('Specimen', to) ?? []);
  const found = await Promise.all(
    [...new Set(ids)].map((id) => fhir.read('Specimen', id).catch(unlessRefused)),
  );
  return found.filter((specimen) => specimen !== undefined);
}

const references = z.array(z.object({ reference: z.string().optional() })).optional();

/** What is looked at when a request is read together with others. */
const linksSchema = z.object({ basedOn: references, specimen: references });

function isReadable(request: ServiceRequest, settings: LabSettings): boolean {
  try {
    readLabOrders([request], [], settings);
    return linksSchema.safeParse(request).success;
  } catch {
    return false;
  }
}

export const labOrders: Section = {
  isNeededForDoses: false,
  read: async (hospital, { facility, person, encounter }) => {
    if (!can(hospital.capabilities, 'ServiceRequest', 'search-type')) return undefined;
    const settings = { tubeSystem: hospital.settings.tubeSystem || null, timeZone: facility.zone.name };
    const ofThisStay = ofType(
      'ServiceRequest',
      await searchOfPatient(hospital, 'ServiceRequest', person.id),
    ).filter(
      (request) =>
        request.status === 'active' ||
        [undefined, encounter.id].includes(referencedId('Encounter', request.encounter)),
    );
    const requests = ofThisStay.filter((request) => isReadable(request, settings));
    const { orders } = readLabOrders(requests, await specimensOf(hospital, person.id, requests), settings);

    return async (ctx, patient) => {
      await saveLabOrders(ctx, patient, orders);
      if (requests.length === ofThisStay.length) return undefined;
      return new HospitalFailure('invalid-request', 'A ServiceRequest is not valid FHIR, and was left out.');
    };
  },
};
