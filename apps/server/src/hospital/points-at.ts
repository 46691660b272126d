import type { Reference, Resource } from '@medplum/fhirtypes';

/** The id in a relative, absolute or versioned reference to a resource of this type. */
export function referencedId(type: Resource['resourceType'], to: Reference | undefined): string | undefined {
  const [, foundType, id] = /(\w+)\/([^/]+?)(?:\/_history\/[^/]+)?$/.exec(to?.reference ?? '') ?? [];
  return foundType === type ? id : undefined;
}

export function pointsAt({ resourceType, id }: Resource): (reference: Reference | undefined) => boolean {
  return (reference) => id !== undefined && referencedId(resourceType, reference) === id;
}
