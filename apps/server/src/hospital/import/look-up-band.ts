import { can } from '../client/capabilities.ts';
import type { Hospital } from '../client/connect.ts';
import { HospitalFailure, unlessRefused } from '../client/failure.ts';
import { isResourceId, token } from '../client/fhir-client.ts';
import { identifierIn } from '../identifiers.ts';
import { patientIdOf } from './searches.ts';
import { isOpen } from './whereabouts.ts';

export interface Wearer {
  externalId: string;
  encounterId: string | null;
}

/** Whom the hospital knows by this code. Only an exact match counts, whatever else its search returns. */
export async function lookUpBand(
  { fhir, capabilities, settings }: Hospital,
  code: string,
): Promise<Wearer | undefined> {
  const system = settings.bandSystem || settings.mrnSystem;
  if (!system) {
    throw new HospitalFailure(
      'no-system',
      'An administrator must first set which identifier is on the wristband.',
    );
  }
  const searches = (['Encounter', 'Patient'] as const)
    .filter((type) => can(capabilities, type, '?identifier'))
    .map((type) => fhir.search(type, { identifier: token(system, code) }, { isPrivate: true }));
  // A server may refuse a system that belongs to the other type, but to refuse both is a fault.
  const answers = await Promise.all(searches.map((search) => search.catch(unlessRefused)));
  if (answers.every((answer) => answer === undefined)) await Promise.all(searches);

  const matches = answers
    .flatMap((answer) => answer ?? [])
    .filter((found) => identifierIn(found, system) === code)
    .filter((found) => (found.resourceType === 'Encounter' ? isOpen(found) : found.active !== false));
  const [externalId, another] = new Set(matches.map(patientIdOf).filter(isResourceId));
  if (another)
    throw new HospitalFailure('shared-band', 'The hospital has two patients with this wristband code.');
  const encounterId = matches.find((found) => found.resourceType === 'Encounter')?.id ?? null;
  return externalId ? { externalId, encounterId } : undefined;
}
