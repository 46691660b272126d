import { drugSchema, type Formulary } from '@bedside/clinical/drugs';
import { describesPack, type Doubt } from '@bedside/clinical/orders';
import type { Medication, MedicationRequest, Reference } from '@medplum/fhirtypes';
import { type MedicationSources, type ReadMedication, readMedication } from '../medication.ts';
import type { Request } from './request.ts';

export interface DrugSetting {
  formulary: Formulary;
  findMedication: (to: Reference) => Medication | undefined;
}

export type OrderedDrug = ReadMedication & {
  doubt?: Extract<Doubt, 'no-drug' | 'unknown-drug-code' | 'medication-missing'>;
};

/** Adds the strength and form that some hospitals give only in the dosage's text: "20 mEq ER Tablet". */
function withPack(
  medication: Medication,
  pack: string | undefined,
  sources: MedicationSources,
): ReadMedication {
  const bare = readMedication(medication, sources);
  if (
    !pack ||
    !medication.code ||
    !describesPack(pack) ||
    bare.drug.ingredients.some(({ strength }) => strength)
  )
    return bare;
  const full = readMedication(
    { ...medication, code: { ...medication.code, text: `${bare.name} ${pack}` } },
    sources,
  );
  const isSameDrug =
    full.drug.ingredients.length === bare.drug.ingredients.length && full.drug.isFullyResolved;
  return isSameDrug ? full : bare;
}

/** A pharmacy's stock entry may name only a container: "Send Vial". */
const PACKAGING =
  /(?<![a-z])(send|empty|floor|stock|vial|bag|syringe|amp|bottle|soln?|solution|premix|ml)\b/gi;

function find(resource: MedicationRequest, request: Request | undefined, setting: DrugSetting): OrderedDrug {
  const {
    medicationCodeableConcept: code,
    medicationReference: { reference, display } = {},
    contained,
  } = resource;
  const resolve: MedicationSources['resolve'] = (to) =>
    to.startsWith('#')
      ? contained?.find(({ id }) => `#${id}` === to)
      : setting.findMedication({ reference: to });
  const sources = { ...setting.formulary, resolve, display };
  const medication = reference ? resolve(reference) : ({ resourceType: 'Medication', code } as const);
  if (medication?.resourceType !== 'Medication')
    return { ...readMedication({}, sources), doubt: 'medication-missing' };
  const read = withPack(medication, request?.dosageInstruction?.[0]?.text, sources);
  if (/\p{L}/u.test(read.name.replace(PACKAGING, ''))) return read;
  const hasCode = read.codes.length > 0 || read.drug.rxNormCodes.length > 0;
  return { ...read, doubt: hasCode ? 'unknown-drug-code' : 'no-drug' };
}

/** What JSON writes for a NUL or half of a surrogate pair, neither of which PostgreSQL can store. */
const UNSTORABLE = /\\u(0000|d[89a-f])/;

/** The drug of a request, whether its Medication is contained, referenced, only named or missing. */
export function readOrderedDrug(
  resource: MedicationRequest,
  request: Request | undefined,
  setting: DrugSetting,
): OrderedDrug {
  try {
    const ordered = find(resource, request, setting);
    if (!UNSTORABLE.test(JSON.stringify(ordered)))
      return { ...ordered, drug: drugSchema.parse(ordered.drug) };
  } catch {
    // A Medication that is not valid FHIR is no better than a missing one.
  }
  return { ...readMedication({}), doubt: 'medication-missing' };
}
