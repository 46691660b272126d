import { containerKind, type LabOrder, MAX_LAB_TEXT, usualContainer } from '@bedside/clinical/specimens';
import type { CodeableConcept, Identifier, ServiceRequest, Specimen } from '@medplum/fhirtypes';
import type { HospitalLabOrder } from '../features/specimens/save-lab-orders.ts';
import { pointsAt } from './points-at.ts';
import { readInstant } from './read-instant.ts';

export interface LabSettings {
  /** The identifier system of the code on the hospital's tube labels. Null where it prints none. */
  tubeSystem: string | null;
  timeZone: string;
}

export interface SkippedRequest {
  externalId: string;
  cause: 'not-laboratory' | 'not-an-order' | 'has-child-orders';
}

const LAB_CATEGORY_CODES = new Set(['108252007', '15220000', 'laboratory', 'LAB']);
/** Anchored, since a cath lab and a sleep lab take no specimens. */
const LAB_CATEGORY_WORDS = /^(labs?|laboratory|microbiology|chemistry|ha?ematology|blood bank)\b/i;
const LAB_TEST_WORDS = /\bin (\w+ )?(serum|plasma|blood|urine|stool|sputum)\b|\bmutation analysis\b/i;

const requestStates = new Map<string, LabOrder['requestState']>([
  ['active', 'active'],
  ['completed', 'completed'],
  ['revoked', 'cancelled'],
  ['entered-in-error', 'cancelled'],
]);

function wordsOf(concept: CodeableConcept | undefined): string[] {
  const displays = (concept?.coding ?? []).map(({ display }) => display);
  return [concept?.text, ...displays].flatMap((words) => (words?.trim() ? [words.trim()] : []));
}

function isLaboratory({ category = [], code, specimen = [] }: ServiceRequest): boolean {
  if (category.length === 0) {
    return (
      specimen.length > 0 ||
      wordsOf(code).some((words) => LAB_TEST_WORDS.test(words) || usualContainer(words))
    );
  }
  return category.some(
    (concept) =>
      wordsOf(concept).some((words) => LAB_CATEGORY_WORDS.test(words)) ||
      concept.coding?.some((coding) => LAB_CATEGORY_CODES.has(coding.code ?? '')),
  );
}

function skipCause(request: ServiceRequest, all: ServiceRequest[]): SkippedRequest['cause'] | null {
  if (!isLaboratory(request)) return 'not-laboratory';
  if (request.status === 'draft' || !/order$/.test(request.intent)) return 'not-an-order';
  // Epic lists both the order as written and each draw that it released.
  const hasChild = all.some((other) => isLaboratory(other) && other.basedOn?.some(pointsAt(request)));
  return hasChild ? 'has-child-orders' : null;
}

function tubeCode(identifiers: (Identifier | undefined)[], { tubeSystem }: LabSettings): string | null {
  return identifiers.find((identifier) => identifier?.system === tubeSystem)?.value?.trim() ?? null;
}

function specimenCode(specimen: Specimen, settings: LabSettings): string | null {
  const onContainers = (specimen.container ?? []).flatMap(({ identifier = [] }) => identifier);
  return tubeCode([...onContainers, ...(specimen.identifier ?? []), specimen.accessionIdentifier], settings);
}

/** Our own collections point at their request too, but carry no code of the hospital's tube system. */
function tubesOf(request: ServiceRequest, specimens: Specimen[], settings: LabSettings): Specimen[] {
  const contained = (request.contained ?? []).filter((resource) => resource.resourceType === 'Specimen');
  const isNamed = (specimen: Specimen): boolean => (request.specimen ?? []).some(pointsAt(specimen));
  const isLabelledFor = (specimen: Specimen): boolean =>
    specimenCode(specimen, settings) !== null && (specimen.request ?? []).some(pointsAt(request));
  return [...contained, ...specimens.filter((specimen) => isNamed(specimen) || isLabelledFor(specimen))]
    .filter(({ status }) => status !== 'entered-in-error' && status !== 'unsatisfactory')
    .toSorted((a, b) => (a.id ?? '').localeCompare(b.id ?? ''));
}

function containerOf(request: ServiceRequest, specimen: Specimen | undefined, test: string): string | null {
  const [container] = specimen?.container ?? [];
  const named = [
    container?.type,
    { text: container?.description },
    container?.additiveCodeableConcept,
  ].flatMap(wordsOf);
  const details = (request.orderDetail ?? [])
    .flatMap(wordsOf)
    .filter((words) => /\b(tube|top|bottle)\b/i.test(words));
  const best = [...named, ...details].find((words) => containerKind(words)) ?? named[0];
  return best?.slice(0, MAX_LAB_TEXT) ?? usualContainer(test);
}

function priorityOf({ priority, occurrenceTiming }: ServiceRequest): LabOrder['priority'] {
  if (priority === 'stat' || /^stat$/i.test(occurrenceTiming?.code?.text ?? '')) return 'stat';
  return priority === 'urgent' || priority === 'asap' ? 'urgent' : 'routine';
}

function instructionsOf({ occurrenceTiming, patientInstruction, note = [] }: ServiceRequest): string | null {
  const { frequency = 1, period, periodUnit = '' } = occurrenceTiming?.repeat ?? {};
  const repeats =
    period && `Repeats: ${occurrenceTiming?.code?.text ?? `${frequency} per ${period} ${periodUnit}`}`;
  return [repeats, patientInstruction, ...note.map(({ text }) => text)].filter(Boolean).join('\n') || null;
}

function dueTime({ occurrenceTiming: timing, ...request }: ServiceRequest): string | undefined {
  const scheduled = timing?.event?.[0] ?? timing?.repeat?.boundsPeriod?.start;
  return request.occurrenceDateTime ?? request.occurrencePeriod?.start ?? scheduled ?? request.authoredOn;
}

function collectedTime({ collection, receivedTime }: Specimen): string | undefined {
  return collection?.collectedDateTime ?? collection?.collectedPeriod?.end ?? receivedTime;
}

function toLabOrders(
  request: ServiceRequest,
  specimens: Specimen[],
  settings: LabSettings,
): HospitalLabOrder[] {
  const name = wordsOf(request.code)[0] ?? `Laboratory test ${request.code?.coding?.[0]?.code ?? ''}`;
  const test = name.slice(0, MAX_LAB_TEXT).trim();
  const tubes = tubesOf(request, specimens, settings);
  return (tubes.length > 0 ? tubes : [undefined]).map((specimen, tube) => ({
    externalId: request.id ?? '',
    tube,
    test,
    container: containerOf(request, specimen, test),
    hospitalLabel:
      (specimen && specimenCode(specimen, settings)) ?? tubeCode(request.identifier ?? [], settings),
    priority: priorityOf(request),
    dueAt: readInstant(dueTime(request), settings.timeZone),
    instructions: instructionsOf(request),
    // A status that is not known to be active stays on the list, and cannot be collected.
    requestState: request.doNotPerform ? 'cancelled' : (requestStates.get(request.status) ?? 'on-hold'),
    hospitalCollectedAt: readInstant(specimen && collectedTime(specimen), settings.timeZone),
  }));
}

/** Reads all of one patient's ServiceRequests, of every status, into one lab order for each tube. */
export function readLabOrders(
  requests: ServiceRequest[],
  specimens: Specimen[],
  settings: LabSettings,
): { orders: HospitalLabOrder[]; skipped: SkippedRequest[] } {
  const orders: HospitalLabOrder[] = [];
  const skipped: SkippedRequest[] = [];
  for (const request of requests) {
    const cause = skipCause(request, requests);
    if (cause) skipped.push({ externalId: request.id ?? '', cause });
    else orders.push(...toLabOrders(request, specimens, settings));
  }
  return { orders, skipped };
}
