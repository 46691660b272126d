import type { Medication, Reference, Resource } from '@medplum/fhirtypes';
import type { Hospital } from '../../client/connect.ts';
import { unlessRefused } from '../../client/failure.ts';
import { ofType } from '../../client/fhir-client.ts';
import { referencedId } from '../../points-at.ts';

/** From the search's own results or, where the hospital ignored `_include`, by a read. */
export async function namedMedication(
  { fhir }: Hospital,
  reference: Reference | undefined,
  found: Resource[],
): Promise<Medication | undefined> {
  const id = referencedId('Medication', reference);
  if (id === undefined) return undefined;
  return (
    ofType('Medication', found).find((medication) => medication.id === id) ??
    fhir.session.remember(`Medication/${id}`, () => fhir.read('Medication', id)).catch(unlessRefused)
  );
}
