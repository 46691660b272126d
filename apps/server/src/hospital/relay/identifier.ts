import { type Id, idSchema } from '@bedside/clinical/fields';
import type { Identifier } from '@medplum/fhirtypes';

export const RECORD_SYSTEM = 'urn:bedside:record';

/** What marks one resource of one record at the hospital, through all of the record's versions. */
export function partIdentifier(originalId: Id, name: string): { system: string; value: string } {
  return { system: RECORD_SYSTEM, value: `${originalId}.${name}` };
}

export function ourIdentifierOf({ identifier }: { identifier?: Identifier[] }): string | undefined {
  return [identifier].flat().find((each) => each?.system === RECORD_SYSTEM)?.value;
}

/** The record that a resource at the hospital was made from, if it is one of ours. */
export function ourRecordIdOf(resource: { identifier?: Identifier[] }): Id | undefined {
  return idSchema.safeParse(String(ourIdentifierOf(resource)).split('.')[0]).data;
}
