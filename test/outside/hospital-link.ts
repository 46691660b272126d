import path from 'node:path';
import type { MedOrder } from '@bedside/clinical/orders';
import type { Patient } from '@bedside/clinical/patients';
import { addDays, addHours } from '@bedside/clinical/time';
import { addPatientByBand } from '@bedside/contract/hospital-link';
import { previewOrders, type PreviewRow } from '@bedside/server/hospital/orders/preview';
import { referencedId } from '@bedside/server/hospital/points-at';
import type { MedicationRequest, Resource } from '@medplum/fhirtypes';
import type { BehaviourName } from '../stand-ins/hospital/behaviours.ts';
import { aVisit } from '../stand-ins/hospital/resources.ts';
import { WEB_BUILD } from '../support/chromium.ts';
import { type LinkedHospital, linkHospital } from '../support/hospital.ts';
import { aPatient, bandOf, newYork, NOW } from '../support/samples.ts';
import { startWard, type Ward } from '../support/ward.ts';
import { type Check, commonest, type Measure } from './check.ts';
import { checkDoseRoundTrip } from './dose-round-trip.ts';
import { readResources } from './sources.ts';

/** 09:00 in New York, when daily doses are due. */
const MED_PASS_AT = addHours(NOW, -1);
const ADMITTED_AT = addHours(MED_PASS_AT, -48);
const AUTHORED_ON = addDays(MED_PASS_AT.slice(0, 10), -1);
const DAY_MS = 86_400_000;

interface DataSet {
  source: string;
  directory: string;
  behaviour: BehaviourName;
}

const dataSets: DataSet[] = [
  { source: 'HL7', directory: 'fhir/hl7-r4', behaviour: 'full' },
  { source: 'Epic', directory: 'fhir/epic-inpatient', behaviour: 'epic-like' },
];

/** Moves all of a request's dates by the same number of days, so that it was authored on `AUTHORED_ON`. */
function activateRequest(request: MedicationRequest): MedicationRequest {
  const authoredOn = request.authoredOn?.slice(0, 10) ?? AUTHORED_ON;
  const offsetDays = (Date.parse(AUTHORED_ON) - Date.parse(authoredOn)) / DAY_MS;
  const moved = JSON.stringify(request).replace(/(?<=")\d{4}-\d\d-\d\d(?=["T])/g, (day) =>
    addDays(day, offsetDays),
  );
  return { ...JSON.parse(moved), status: 'active' };
}

/** Adds a stay on the medical unit, and a Patient only where the data set has none. */
async function admitPatient(ward: Ward, hospital: LinkedHospital, externalId: string): Promise<Patient> {
  const details = aPatient({ admittedAt: ADMITTED_AT });
  const visit = aVisit('medical', details, externalId);
  if (!hospital.all('Patient').some(({ id }) => id === externalId)) await hospital.put(visit.person);
  await hospital.put(visit.room, visit.encounter);
  if (hospital.behaviour.isPerPatient) {
    await ward
      .as('nurse')
      .call(addPatientByBand, { unitId: ward.facility.unitIds.medical, scan: bandOf(details) });
  }
  await hospital.sync();
  const patient = await hospital.ours(visit);
  if (!patient) throw new Error(`Patient/${externalId} was not imported`);
  await ward.assign(patient, 'nurse');
  return patient;
}

/** The import stores nothing of a request that it skips, so the preview supplies that cause. */
function getOutcome(
  order: MedOrder | undefined,
  preview: PreviewRow,
): { outcome: string; cause?: string | null } {
  if (order) return order.review ? { outcome: 'review', cause: order.review.message } : { outcome: 'ready' };
  return preview.outcome === 'skipped' ? { outcome: 'skipped', cause: preview.reason } : { outcome: 'lost' };
}

function measureOutcomes(source: string, resources: Resource[], orders: MedOrder[]): Measure[] {
  const span = { from: MED_PASS_AT, to: addHours(MED_PASS_AT, 24) };
  const previews = previewOrders(
    resources.map((resource) => ({ resource })),
    span,
    newYork,
  );
  const rows = previews.map((preview) => {
    const order = orders.find(({ externalId }) => externalId === preview.id);
    return { preview, ...getOutcome(order, preview) };
  });
  const unexplained = rows.filter(
    ({ preview, outcome, cause }) => outcome !== preview.outcome || (outcome !== 'ready' && !cause),
  );
  const outcomeNames = { ready: 'ready', review: 'waiting for review', skipped: 'skipped' };
  return [
    {
      source,
      name: 'imported as `facility preview` predicts, with a cause unless ready',
      count: rows.length - unexplained.length,
      of: rows.length,
      target: { atLeast: 1 },
      notes: unexplained.map(
        ({ preview, outcome }) => `${preview.id}: ${outcome}, expected ${preview.outcome}`,
      ),
    },
    ...Object.entries(outcomeNames).map(([outcome, name]) => {
      const matching = rows.filter((row) => row.outcome === outcome);
      const notes = commonest(
        matching.flatMap(({ cause }) => cause ?? []),
        Infinity,
      );
      return { source, name, count: matching.length, of: rows.length, notes };
    }),
  ];
}

async function checkDataSet(
  ward: Ward,
  dataDirectory: string,
  { source, directory, behaviour }: DataSet,
): Promise<Measure[]> {
  ward.clock.set(MED_PASS_AT);
  const resources = (await readResources(path.join(dataDirectory, directory), /\.json$/)).map((resource) =>
    resource.resourceType === 'MedicationRequest' ? activateRequest(resource) : resource,
  );
  const hospital = await linkHospital(ward, { behaviour });
  await hospital.put(...resources);

  const subjectIds = hospital
    .all('MedicationRequest')
    .flatMap(({ subject }) => referencedId('Patient', subject) ?? []);
  const charts = [];
  for (const externalId of new Set(subjectIds)) {
    charts.push(await ward.as('nurse').chart(await admitPatient(ward, hospital, externalId)));
  }

  const measures = measureOutcomes(
    source,
    resources,
    charts.flatMap(({ orders }) => orders),
  );
  const acceptsDoses = hospital.behaviour.creates.includes('MedicationAdministration');
  return acceptsDoses
    ? [...measures, { source, ...(await checkDoseRoundTrip(ward, hospital, charts)) }]
    : measures;
}

export const checkHospitalLink: Check = async (dataDirectory) => {
  const measures: Measure[] = [];
  for (const dataSet of dataSets) {
    const ward = await startWard({ webRoot: WEB_BUILD });
    try {
      measures.push(...(await checkDataSet(ward, dataDirectory, dataSet)));
    } finally {
      await ward.close();
    }
  }
  return measures;
};
