import type { Instant } from '@bedside/clinical/time';
import { type Offer, offerSchema } from '@bedside/contract/hospital-link';
import type { ResourceType } from '@medplum/fhirtypes';
import { z } from 'zod';
import { HospitalFailure, unlessRefused } from './failure.ts';
import { type FhirClient, notFhir, type SearchParams, toQuery } from './fhir-client.ts';

const WRITTEN = ['MedicationAdministration', 'Observation', 'Specimen'] as const;
const USED: readonly string[] = [
  ...['Patient', 'Encounter', 'Location', 'RelatedPerson', 'AllergyIntolerance', 'Practitioner'],
  ...['MedicationRequest', 'Medication', 'ServiceRequest', ...WRITTEN],
];

/** An interaction, `conditional-create`, or a search parameter after a "?". */
type Ability = 'read' | 'search-type' | 'create' | 'update' | 'conditional-create' | `?${string}`;

/** The little that the link needs of a CapabilityStatement. */
export interface Capabilities {
  readAt: Instant;
  abilities: Partial<Record<string, string[]>>;
  /** How `_lastUpdated` can be used. No CapabilityStatement tells the first two apart. */
  changes: 'across-patients' | 'per-patient' | 'none';
}

const searchParams = z.array(z.object({ name: z.string() })).default([]);
const restSchema = z.object({
  mode: z.string(),
  searchParam: searchParams,
  resource: z
    .array(
      z.object({
        type: z.string(),
        interaction: z.array(z.object({ code: z.string() })).default([]),
        conditionalCreate: z.boolean().default(false),
        searchInclude: z.array(z.string()).default([]),
        searchParam: searchParams,
      }),
    )
    .default([]),
});
const statementSchema = z.object({
  resourceType: z.literal('CapabilityStatement'),
  fhirVersion: z.string(),
  rest: z.array(restSchema),
});

export function can(
  { abilities }: Pick<Capabilities, 'abilities'>,
  type: ResourceType,
  ability: Ability,
): boolean {
  return abilities[type]?.includes(ability) ?? false;
}

/** Those of the parameters that the hospital offers. They may only narrow a search that works without them. */
export function whereOffered(
  capabilities: Capabilities,
  type: ResourceType,
  params: SearchParams,
): SearchParams {
  return Object.fromEntries(Object.entries(params).filter(([name]) => can(capabilities, type, `?${name}`)));
}

function abilitiesOf({
  resource,
  searchParam: shared,
}: z.infer<typeof restSchema>): Capabilities['abilities'] {
  const entries = resource
    .filter(({ type }) => USED.includes(type))
    .map(({ type, interaction, conditionalCreate, searchInclude, searchParam }): [string, string[]] => [
      type,
      [
        ...interaction.map(({ code }) => code),
        ...[...shared, ...searchParam].map(({ name }) => `?${name}`),
        ...(conditionalCreate ? ['conditional-create'] : []),
        ...(searchInclude.some((include) => /(^\*|medication)$/.test(include)) ? ['?_include'] : []),
      ],
    ]);
  return Object.fromEntries(entries);
}

export async function readCapabilities(fhir: FhirClient, now: Instant): Promise<Capabilities> {
  const { data: statement } = statementSchema.safeParse(
    await fhir.get('metadata', 'its CapabilityStatement'),
  );
  const rest = statement?.rest.find(({ mode }) => mode === 'server');
  if (!statement || !rest) throw notFhir();
  if (!statement.fhirVersion.startsWith('4.')) {
    throw new HospitalFailure('not-r4', 'This address serves another version of FHIR. Bedside needs R4.');
  }
  const known = { readAt: now, abilities: abilitiesOf(rest) };
  if (!can(known, 'MedicationRequest', '?_lastUpdated')) return { ...known, changes: 'none' };
  const query = toQuery({ _lastUpdated: `ge${now}`, _count: '1' });
  const answer = await fhir
    .get(`MedicationRequest?${query.toString()}`, 'a search for changes')
    .catch(unlessRefused);
  return { ...known, changes: answer ? 'across-patients' : 'per-patient' };
}

export function offersOf(capabilities: Capabilities): Offer[] {
  const takes = (type: ResourceType): boolean => can(capabilities, type, 'create');
  const lists = (type: ResourceType): boolean => can(capabilities, type, 'search-type');
  const offered: Record<Offer, boolean> = {
    'ward-lists': can(capabilities, 'Encounter', '?location'),
    changes: capabilities.changes !== 'none',
    orders: lists('MedicationRequest'),
    allergies: lists('AllergyIntolerance'),
    'doses-elsewhere': lists('MedicationAdministration'),
    'lab-orders': lists('ServiceRequest'),
    doses: takes('MedicationAdministration'),
    observations: takes('Observation'),
    specimens: takes('Specimen'),
    corrections:
      WRITTEN.some(takes) && WRITTEN.filter(takes).every((type) => can(capabilities, type, 'update')),
  };
  return offerSchema.options.filter((offer) => offered[offer]);
}
