import type { Patient } from '@bedside/clinical/patients';
import type { Resource } from '@medplum/fhirtypes';
import type { Context } from '../../../context.ts';
import { endVanishedOrders } from '../../../features/orders/store.ts';
import type { Hospital } from '../../client/connect.ts';
import { HospitalFailure } from '../../client/failure.ts';
import { isResourceId, ofType, type Stored } from '../../client/fhir-client.ts';
import { type HospitalOrder, importOrders } from '../../orders/import-orders.ts';
import { referencedId } from '../../points-at.ts';
import { searchOfPatient } from '../searches.ts';
import { namedMedication } from './named-medication.ts';
import type { Section } from './section.ts';

type Request = Stored<'MedicationRequest'>;

async function withMedications(
  hospital: Hospital,
  request: Request,
  found: Resource[],
): Promise<HospitalOrder> {
  const medication = await namedMedication(hospital, request.medicationReference, found);
  const ingredients = [medication?.ingredient].flat();
  const parts = await Promise.all(
    ingredients.map((each) => namedMedication(hospital, each?.itemReference, found)),
  );
  return { request, medication, parts: parts.filter((part) => part !== undefined) };
}

async function encountersOfEndedStays({ db }: Context, { id }: Patient): Promise<Set<string | undefined>> {
  const stays = await db
    .selectFrom('stays')
    .select('externalId')
    .where('patientId', '=', id)
    .where('dischargedAt', 'is not', null)
    .execute();
  return new Set(stays.flatMap(({ externalId }) => externalId ?? []));
}

export const orders: Section = {
  isNeededForDoses: true,
  read: async (hospital, { facility, person, encounter }) => {
    const found = await searchOfPatient(hospital, 'MedicationRequest', person.id, {
      status: 'active,on-hold,unknown',
      _include: 'MedicationRequest:medication',
    });
    const listed = ofType('MedicationRequest', found);
    const requests = listed.filter((request): request is Request => isResourceId(request.id));
    const read = await Promise.all(requests.map((request) => withMedications(hospital, request, found)));

    return async (ctx, patient) => {
      const earlier = await encountersOfEndedStays(ctx, patient);
      earlier.delete(encounter.id);
      for (const order of read)
        order.isFromEarlierStay = earlier.has(referencedId('Encounter', order.request.encounter));
      await importOrders(ctx, facility, patient, read);
      await endVanishedOrders(
        ctx,
        patient,
        requests.map(({ id }) => id),
      );
      if (requests.length === listed.length) return undefined;
      return new HospitalFailure(
        'order-without-id',
        'The hospital sent a MedicationRequest that has no valid id.',
      );
    };
  },
};
