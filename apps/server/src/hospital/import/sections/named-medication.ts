import type { Medication, Reference, Resource } from '@medplum/fhirtypes';
import type { Hospital } from '../../client/connect.ts';
import { unlessRefused } from '../../client/failure.ts';
import { ofType } from '../../client/fhir-client.ts';
import { referencedId } from '../../points-at.ts';

const LAST_COPY_MINUTES = 60;

/**
 * From the search's own results or, where the hospital ignored `_include`, by a read. A recent copy
 * covers for a passing failure, which would otherwise send a sound order to review.
 */
export async function namedMedication(
  { fhir }: Hospital,
  reference: Reference | undefined,
  found: Resource[],
): Promise<Medication | undefined> {
  const id = referencedId('Medication', reference);
  if (id === undefined) return undefined;
  const included = ofType('Medication', found).find((medication) => medication.id === id);
  if (included) return included;
  const read = fhir.session.remember(`Medication/${id}`, () => fhir.read('Medication', id));
  const lastCopy = fhir.session.remember(`last Medication/${id}`, () => read, LAST_COPY_MINUTES);
  return read.catch(unlessRefused).catch(() => lastCopy.catch(() => undefined));
}
