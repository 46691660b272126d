import type { Identifier } from '@medplum/fhirtypes';

interface Identified {
  identifier?: Identifier[];
}

export function currentIdentifiers({ identifier = [] }: Identified): Identifier[] {
  return identifier
    .filter(({ use, value }) => use !== 'old' && value?.trim())
    .toSorted((a, b) => Number(Boolean(a.period?.end)) - Number(Boolean(b.period?.end)));
}

/** A resource's current identifier in one system. The empty system, which is "not set", has none. */
export function identifierIn(resource: Identified | undefined, system: string): string | undefined {
  if (!resource || !system) return undefined;
  return currentIdentifiers(resource)
    .find((identifier) => identifier.system === system)
    ?.value?.trim();
}
