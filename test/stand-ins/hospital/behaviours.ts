import type { CapabilityStatement, Resource, ResourceType } from '@medplum/fhirtypes';

/** How one kind of hospital system behaves. The vendors' are modelled on their public documentation. */
export interface Behaviour {
  auth: 'none' | 'client-secret' | 'signed-assertion';
  /** Each type that it serves, with its search parameters. A type that has none can only be read. */
  searches: Partial<Record<ResourceType, string>>;
  creates: ResourceType[];
  updates: ResourceType[];
  hasLastUpdated: boolean;
  hasConditionalCreate: boolean;
  hasInclude: boolean;
  /** Refuses a search that names no patient and no identifier. */
  isPerPatient: boolean;
  answersCreateWithBody: boolean;
  nextLinks: 'absolute' | 'relative';
  /** How long a resource that Bedside created stays out of search results. */
  searchLagMs?: number;
  /** Why it refuses a resource that is valid R4, if it does. */
  objection?: (resource: Resource) => string | false;
  /** What it keeps of a resource. */
  stored?: (resource: Resource) => Resource;
}

const full: Behaviour = {
  auth: 'client-secret',
  searches: {
    Patient: 'identifier link',
    Encounter: 'patient identifier location status',
    Location: 'partof',
    RelatedPerson: 'patient',
    AllergyIntolerance: 'patient',
    MedicationRequest: 'patient status',
    Medication: '',
    MedicationAdministration: 'patient identifier effective-time',
    ServiceRequest: 'patient',
    Specimen: 'patient identifier',
    Observation: 'patient identifier code date',
    Practitioner: 'identifier',
  },
  creates: ['MedicationAdministration', 'Observation', 'Specimen', 'Practitioner'],
  updates: ['MedicationAdministration', 'Observation', 'Specimen'],
  hasLastUpdated: true,
  hasConditionalCreate: true,
  hasInclude: true,
  isPerPatient: false,
  answersCreateWithBody: true,
  nextLinks: 'absolute',
};

const vendor = {
  ...full,
  searches: {
    ...full.searches,
    Patient: 'identifier',
    Encounter: 'patient identifier',
    Location: '',
    MedicationAdministration: 'patient',
    Specimen: '',
    Observation: 'patient code date',
  },
  hasConditionalCreate: false,
  hasInclude: false,
  isPerPatient: true,
  answersCreateWithBody: false,
};

export const behaviours = {
  full,
  'epic-like': {
    ...vendor,
    auth: 'signed-assertion',
    creates: ['Observation'],
    updates: [],
    hasLastUpdated: false,
    objection: (sent) => {
      if (sent.resourceType !== 'Observation' || !sent.encounter) return 'Observation.encounter';
      const isVitalSign = sent.category?.some(({ coding }) =>
        coding?.some(({ code }) => code === 'vital-signs'),
      );
      return (!isVitalSign || sent.hasMember !== undefined) && 'Observation.category';
    },
    stored: (sent) => ({ ...sent, identifier: undefined }),
  },
  'oracle-like': {
    ...vendor,
    creates: ['Observation', 'Practitioner'],
    updates: ['Observation'],
    nextLinks: 'relative',
    objection: (sent) =>
      sent.resourceType === 'Observation' &&
      !sent.performer?.[0]?.reference?.startsWith('Practitioner/') &&
      'Observation.performer',
  },
} satisfies Record<string, Behaviour>;
export type BehaviourName = keyof typeof behaviours;

export function searchParamsOf({ searches, hasLastUpdated }: Behaviour, type: ResourceType): string[] {
  const names = searches[type];
  return names ? [...names.split(' '), ...(hasLastUpdated ? ['_lastUpdated'] : [])] : [];
}

export function capabilityStatement(behaviour: Behaviour): CapabilityStatement {
  const resource = (Object.keys(behaviour.searches) as ResourceType[]).map((type) => {
    const names = searchParamsOf(behaviour, type);
    const offered = {
      read: true,
      'search-type': names.length > 0,
      create: behaviour.creates.includes(type),
      update: behaviour.updates.includes(type),
    };
    return {
      type,
      interaction: Object.entries(offered).flatMap(([code, isOffered]) => (isOffered ? [{ code }] : [])),
      conditionalCreate: behaviour.hasConditionalCreate,
      searchInclude: behaviour.hasInclude && /^Medication./.test(type) ? [`${type}:medication`] : undefined,
      searchParam: names.length > 0 ? names.map((name) => ({ name, type: 'string' })) : undefined,
    };
  });
  return {
    resourceType: 'CapabilityStatement',
    status: 'active',
    date: '2027-01-01',
    kind: 'instance',
    implementation: { description: 'A stand-in hospital' },
    fhirVersion: '4.0.1',
    format: ['json'],
    rest: [{ mode: 'server', resource }],
  } as CapabilityStatement;
}
