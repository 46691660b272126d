import type { Dosage, MedicationRequest } from '@medplum/fhirtypes';
import { type Check, commonest, type Measure } from './check.ts';
import { loadOrders, readOutsideOrder, type Source } from './sources.ts';

// Whether an order states its four parts is judged here from its raw fields, and never by the reader.

/** "As directed", "see notes", and the entries that a dispensing cabinet makes for its stock. */
const SAYS_NOTHING = /as ?dir|^see |^(per )?protocol$|pyxis|stk|^\.?route$|^(misc|other|none|0)$/i;

const HL7_MISS = {
  minimumCount: 14,
  reason: 'the other examples contradict themselves, or need a body surface area or a clinical decision',
};

const spelled = (concept: Dosage['route']) => concept?.text || concept?.coding?.[0]?.code || '';

function statesAll({ medicationCodeableConcept, medicationReference, dosageInstruction }: MedicationRequest) {
  const { doseAndRate: [amounts] = [], route, timing, asNeededBoolean } = dosageInstruction?.[0] ?? {};
  const { doseQuantity, doseRange, rateQuantity, rateRatio } = amounts ?? {};
  const { period, count, timeOfDay } = timing?.repeat ?? {};
  return Boolean(
    (medicationCodeableConcept ?? medicationReference) &&
    (doseQuantity ?? doseRange?.high ?? rateQuantity ?? rateRatio?.numerator)?.value &&
    spelled(route) &&
    (spelled(timing?.code) || period || count || timeOfDay || asNeededBoolean || rateQuantity) &&
    ![route, timing?.code].some((concept) => SAYS_NOTHING.test(spelled(concept))),
  );
}

/** A drip that gives only the size of its bag, or a number whose unit is a local code, such as "25 3". */
function hasUnusableDose({ dosageInstruction }: MedicationRequest) {
  const { doseAndRate: [amounts] = [], timing } = dosageInstruction?.[0] ?? {};
  const unit = (amounts?.doseQuantity ?? amounts?.doseRange?.high)?.unit;
  const isDrip = /titrat|^cont|infusion|drip/i.test(spelled(timing?.code));
  return unit !== undefined && (/^\d+$/.test(unit) || (isDrip && !unit.includes('/')));
}

function measure({ source, requests, findMedication }: Source): Measure[] {
  const read = requests.map((request) => ({ request, ...readOutsideOrder(request, findMedication) }));
  const forWard = read.filter((one) => one.outcome !== 'skipped');
  const stating = forWard.filter(({ request }) => statesAll(request));
  const apart = forWard.filter(({ request }) => !statesAll(request));
  const usable = stating.filter(({ request }) => !hasUnusableDose(request));
  const ready = (some: typeof forWard) => ({
    source,
    count: some.filter(({ outcome }) => outcome === 'ready').length,
    of: some.length,
  });
  return [
    {
      ...ready(usable),
      name: 'ready, of orders that state a drug, dose, route and frequency',
      target: { atLeast: 0.95 },
      knownMiss: source === 'HL7' ? HL7_MISS : undefined,
      notes: commonest(usable.flatMap(({ content }) => content.review?.message ?? [])),
    },
    ...(usable.length < stating.length
      ? [
          {
            ...ready(stating),
            name: 'the same, if a drip with no rate or a number with no unit counts as a dose',
          },
        ]
      : []),
    {
      ...ready(apart),
      name: 'ready, of orders counted apart because a coded part is missing or says nothing',
    },
    { source, name: 'skipped as not for the ward', count: read.length - forWard.length, of: read.length },
  ];
}

export const checkOrders: Check = async (folder) => (await loadOrders(folder)).flatMap(measure);
