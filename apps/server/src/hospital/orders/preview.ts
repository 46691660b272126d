import { checkAllergies } from '@bedside/clinical/drugs';
import { type Dosing, phaseAt, type Route, scheduledDoses, type Span } from '@bedside/clinical/orders';
import { policy } from '@bedside/clinical/policy';
import type { Instant, Zone } from '@bedside/clinical/time';
import type { AllergyIntolerance, MedicationRequest, Reference, Resource } from '@medplum/fhirtypes';
import { readAllergies } from '../allergies.ts';
import { referencedId } from '../points-at.ts';
import type { FoundResource } from './fhir-files.ts';
import { readOrder, type ReadingSetting } from './read-order.ts';

export interface PreviewRow {
  id: string | null;
  outcome: 'ready' | 'review' | 'skipped';
  reason: string | null;
  drug: string;
  ingredients: string[];
  dose: { low: number; high: number; unit: string } | null;
  routes: Route[];
  asNeeded: boolean;
  dueAt: Instant[];
  allergy: 'clear' | 'caution' | 'stop' | 'unchecked';
}

function toDose(dosing: Dosing | null | undefined): PreviewRow['dose'] {
  if (!dosing || dosing.kind === 'sliding-scale') return null;
  const unit = dosing.kind === 'per-kilogram' ? `${dosing.unit}/kg` : dosing.unit;
  return { low: Number(dosing.low), high: Number(dosing.high), unit };
}

function toRow(
  request: MedicationRequest,
  allergies: AllergyIntolerance[],
  span: Span,
  setting: ReadingSetting,
): Omit<PreviewRow, 'id'> {
  const reading = readOrder(request, setting);
  const { drugName: name, drug } = reading.content;
  const { phases = [], routes = [], review = null } = reading.outcome === 'skipped' ? {} : reading.content;
  const isOnHold = request.status === 'on-hold';
  const doses = isOnHold
    ? []
    : scheduledDoses({ phases, firstSeenAt: span.from, pauses: [] }, span, setting.zone);
  const phase = doses[0]?.phase ?? phaseAt({ phases }, span.from) ?? phases[0];
  const { allergyStatus, allergies: listed } = readAllergies(allergies);
  const cause = reading.outcome === 'skipped' ? reading.cause : review;
  return {
    outcome: reading.outcome,
    reason: cause?.message ?? (isOnHold ? 'On hold, so no dose is due.' : null),
    drug: name,
    ingredients: [...drug.ingredients, ...(drug.diluents ?? [])].map((ingredient) => ingredient.name),
    dose: toDose(phase?.dosing),
    routes,
    asNeeded: (phase ?? review?.draft)?.schedule?.kind === 'as-needed',
    dueAt: doses.map(({ dueAt }) => dueAt),
    allergy: checkAllergies({ status: allergyStatus, allergies: listed }, [{ name, drug }]).result,
  };
}

/** What the import would make of each MedicationRequest, if it first saw them at the start of the span. */
export function previewOrders(found: FoundResource[], span: Span, zone: Zone): PreviewRow[] {
  const byAddress = new Map<string | undefined, Resource>();
  for (const { resource, fullUrl } of found) {
    if (fullUrl) byAddress.set(fullUrl, resource);
    if (typeof resource.id === 'string') byAddress.set(`${resource.resourceType}/${resource.id}`, resource);
  }
  /** The resource itself where the files hold it, and otherwise the plainest form of its address. */
  const resolve = (
    type: 'Patient' | 'Medication',
    to: Reference | undefined,
  ): Resource | string | undefined => {
    if (typeof to?.reference !== 'string') return undefined;
    const id = referencedId(type, to);
    const address = id === undefined ? to.reference.replace('urn:uuid:', `${type}/`) : `${type}/${id}`;
    return byAddress.get(to.reference) ?? byAddress.get(address) ?? address;
  };
  const allergies = Map.groupBy(
    found
      .map(({ resource }) => resource)
      .filter((resource) => resource.resourceType === 'AllergyIntolerance'),
    ({ patient }) => resolve('Patient', patient) ?? null,
  );
  const setting: ReadingSetting = {
    zone,
    wardTimes: policy.wardTimes,
    spellings: [],
    formulary: { products: [], terms: [] },
    firstSeenAt: span.from,
    findMedication: (to) => {
      const target = resolve('Medication', to);
      return typeof target === 'object' && target.resourceType === 'Medication' ? target : undefined;
    },
  };
  return found.flatMap(({ resource, fullUrl }) => {
    if (resource.resourceType !== 'MedicationRequest') return [];
    const own = allergies.get(resolve('Patient', resource.subject) ?? '') ?? [];
    return {
      id: typeof resource.id === 'string' ? resource.id : (fullUrl ?? null),
      ...toRow(resource, own, span, setting),
    };
  });
}
