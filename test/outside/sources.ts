import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { addMinutes } from '@bedside/clinical/time';
import { readFhirFile } from '@bedside/server/hospital/orders/fhir-files';
import { readOrder } from '@bedside/server/hospital/orders/read-order';
import type { Dosage, Medication, MedicationRequest, Reference, Resource } from '@medplum/fhirtypes';
import Papa from 'papaparse';
import { NOW, sampleFacility } from '../support/samples.ts';

/** One hospital's orders, recast as the current FHIR orders that it would send. Spellings stay as they are. */
export interface Source {
  source: string;
  requests: MedicationRequest[];
  findMedication: (to: Reference) => Medication | undefined;
}

export function readTable(folder: string, file: string) {
  const text = gunzipSync(readFileSync(path.join(folder, file))).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export async function readResources(folder: string, wanted: RegExp): Promise<Resource[]> {
  const files = readdirSync(folder).filter((name) => wanted.test(name));
  const found = await Promise.all(files.map((name) => readFhirFile(path.join(folder, name))));
  return found.flat().map(({ resource }) => resource);
}

function toSource(source: string, resources: Resource[]): Source {
  const medications = new Map(
    resources.filter((one) => one.resourceType === 'Medication').map((one) => [`Medication/${one.id}`, one]),
  );
  const requests = resources
    .filter((one) => one.resourceType === 'MedicationRequest')
    .map((request) => ({ ...request, status: 'active' as const }));
  return { source, requests, findMedication: ({ reference = '' }) => medications.get(reference) };
}

/** This export keeps most frequencies on the pharmacy's dispense, so they are moved back to the order. */
async function mimicIv(folder: string) {
  const resources = await readResources(
    path.join(folder, 'fhir/mimic-iv-demo'),
    /Medication(Request|Dispense|Mix)?\./,
  );
  const timings = new Map(
    resources
      .filter((one) => one.resourceType === 'MedicationDispense')
      .map((dispense) => [
        dispense.authorizingPrescription?.[0]?.reference,
        dispense.dosageInstruction?.[0]?.timing,
      ]),
  );
  const source = toSource('MIMIC-IV', resources);
  for (const { id, dosageInstruction: [dosage] = [] } of source.requests) {
    if (dosage) dosage.timing ??= timings.get(`MedicationRequest/${id}`);
  }
  return source;
}

/** "1,000 ML" and "1-2 TAB" become quantities. Anything else stays text. */
export function toDosage(dose: string): Dosage {
  const [, low, high, unit] = /^([\d.,]+)(?:-([\d.,]+))? (.+)$/.exec(dose) ?? [];
  if (!low) return { text: dose.trim() || undefined };
  const quantity = (number: string) => ({ value: Number(number.replaceAll(',', '')), unit });
  return {
    doseAndRate: [
      high ? { doseRange: { low: quantity(low), high: quantity(high) } } : { doseQuantity: quantity(low) },
    ],
  };
}

function aRequest(
  id: string,
  drug: MedicationRequest['medicationCodeableConcept'],
  dosage: Dosage,
): MedicationRequest {
  const order = {
    resourceType: 'MedicationRequest',
    status: 'active',
    intent: 'order',
    subject: {},
  } as const;
  return { ...order, id, authoredOn: NOW, medicationCodeableConcept: drug, dosageInstruction: [dosage] };
}

export const MIMIC_III = 'drugs/orders-mimic-iii-demo/PRESCRIPTIONS.csv.gz';

/** The table has no frequency, so each row is made daily: it tests drug, dose and route alone. */
export function fromPrescription(row: Record<string, string>) {
  const coding = Number(row.ndc) > 0 ? [{ system: 'http://hl7.org/fhir/sid/ndc', code: row.ndc }] : undefined;
  return aRequest(
    String(row.row_id),
    { text: `${row.drug} ${row.prod_strength}`, coding },
    {
      ...toDosage(`${row.dose_val_rx} ${row.dose_unit_rx}`),
      route: { text: row.route },
      timing: { code: { text: 'daily' } },
    },
  );
}

function fromEicu(row: Record<string, string>) {
  const minutes = Number(row.drugstopoffset) - Number(row.drugstartoffset);
  return aRequest(String(row.medicationid), row.drugname ? { text: row.drugname } : undefined, {
    ...toDosage(String(row.dosage)),
    route: { text: row.routeadmin },
    asNeededBoolean: row.prn === 'Yes',
    timing: {
      code: row.frequency ? { text: row.frequency } : undefined,
      repeat: { boundsPeriod: { start: NOW, end: minutes >= 0 ? addMinutes(NOW, minutes) : undefined } },
    },
  });
}

export async function loadOrders(folder: string): Promise<Source[]> {
  return [
    await mimicIv(folder),
    toSource('MIMIC-III', readTable(folder, MIMIC_III).map(fromPrescription)),
    toSource('eICU', readTable(folder, 'drugs/orders-eicu-demo/medication.csv.gz').map(fromEicu)),
    toSource('Epic', await readResources(path.join(folder, 'fhir/epic-inpatient'), /\.json$/)),
    toSource('HL7', await readResources(path.join(folder, 'fhir/hl7-r4'), /^Medication(Request)?-/)),
  ];
}

const formulary = { products: [], terms: [] };

/** As a facility that has been taught nothing would read it. */
export function readOutsideOrder(
  request: MedicationRequest,
  findMedication: Source['findMedication'] = () => undefined,
) {
  return readOrder(request, {
    ...sampleFacility,
    spellings: [],
    formulary,
    firstSeenAt: NOW,
    findMedication,
  });
}
