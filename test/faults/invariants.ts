import { isDeepStrictEqual } from 'node:util';
import type { MedicationAdministration, Observation } from '@medplum/fhirtypes';
import type { Site } from './scenario.ts';
import type { ExpectedRecord } from './workload.ts';

export interface InvariantResult {
  name: string;
  checkedCount: number;
  violations: string[];
}

type Row = { id: string | null | undefined } & Record<string, unknown>;

/** Compares the rows under each id in both directions, so a missing, repeated or stray row is a violation. */
function compareRows(name: string, expected: Row[], actual: Row[]): InvariantResult {
  const groupById = (rows: Row[]) => Map.groupBy(rows, ({ id }) => id);
  const [expectedById, actualById] = [groupById(expected), groupById(actual)];
  const formatRows = (rows: Row[] = []) =>
    `${rows.length} rows ${JSON.stringify(rows.map((row) => ({ ...row, id: undefined })))}`;
  const violations = [...new Set([...expectedById.keys(), ...actualById.keys()])]
    .filter((id) => !isDeepStrictEqual(expectedById.get(id), actualById.get(id)))
    .map(
      (id) =>
        `${id}\n\t    expected ${formatRows(expectedById.get(id))}\n\t    found ${formatRows(actualById.get(id))}`,
    );
  return { name, checkedCount: expectedById.size, violations };
}

function checkQueues({ phones }: Site, confirmed: ExpectedRecord[]): InvariantResult {
  const violations = phones
    .flatMap((phone) => phone.getUnsent())
    .map(({ fact, failure }) => `${fact.id}: ${fact.kind} is unsent: ${failure?.message}`);
  return { name: 'records that their phone shows as sent', checkedCount: confirmed.length, violations };
}

async function checkRecords({ ward }: Site, confirmed: ExpectedRecord[]): Promise<InvariantResult> {
  return compareRows(
    'records in the database once, with their patient, body and author',
    confirmed.map(({ fact: { id, patientId, body }, userId }) => ({
      id,
      patientId,
      userId,
      body: JSON.parse(JSON.stringify(body)),
    })),
    await ward.db.selectFrom('records').select(['id', 'patientId', 'userId', 'body']).execute(),
  );
}

async function checkAuditTrail({ ward }: Site, confirmed: ExpectedRecord[]): Promise<InvariantResult> {
  const entries = ward.db.selectFrom('auditEvents').where('recordId', 'is not', null);
  return compareRows(
    'records with one audit entry, under their author',
    confirmed.map(({ fact, userId }) => ({ id: fact.id, userId })),
    await entries.select(['recordId as id', 'userId']).execute(),
  );
}

function toHospitalRow(resource: Observation | MedicationAdministration) {
  const isDose = resource.resourceType === 'MedicationAdministration';
  return {
    id: resource.identifier?.[0]?.value?.split('.')[0],
    subject: resource.subject?.reference,
    performer: (isDose ? resource.performer?.[0]?.actor : resource.performer?.[0])?.reference,
    value: Number((isDose ? resource.dosage?.dose : resource.valueQuantity)?.value),
  };
}

/** A correction replaces the resources of the record that it corrects. */
async function checkHospital(
  { ward, hospital }: Site,
  confirmed: ExpectedRecord[],
): Promise<InvariantResult> {
  const patients = await ward.db.selectFrom('patients').select(['id', 'externalId']).execute();
  const externalIds = new Map(patients.map(({ id, externalId }) => [id, externalId]));
  const latestVersions = new Map(confirmed.map((one) => [one.fact.correction?.of ?? one.fact.id, one]));
  const expected = [...latestVersions].flatMap(([id, { fact, userId, hospitalValues }]) =>
    hospitalValues.map((value) => ({
      id,
      subject: `Patient/${externalIds.get(fact.patientId ?? '')}`,
      performer: `Practitioner/${userId}`,
      value,
    })),
  );
  const actual = [...hospital.all('Observation'), ...hospital.all('MedicationAdministration')];
  return compareRows(
    'records in the hospital once, at their latest version, with their patient and author',
    expected.sort((a, b) => a.value - b.value),
    actual.map(toHospitalRow).sort((a, b) => a.value - b.value),
  );
}

async function checkEscalations({ ward }: Site, confirmed: ExpectedRecord[]): Promise<InvariantResult> {
  const alerts = await ward.db.selectFrom('alerts').selectAll().where('priority', '=', 'critical').execute();
  const audited = (await ward.auditTrail()).filter(({ action }) => action === 'alert-escalated');
  return compareRows(
    'overdue critical alerts that escalated once',
    confirmed
      .filter(({ isCritical }) => isCritical)
      .map(({ fact }) => ({ id: fact.id, escalationCount: 1, auditCount: 1 })),
    alerts.map(({ id, recordId, history }) => ({
      id: recordId,
      escalationCount: history.filter(({ action }) => action === 'escalated').length,
      auditCount: audited.filter(({ detail }) => detail.alertId === id).length,
    })),
  );
}

export function checkInvariants(site: Site): Promise<InvariantResult[]> {
  const confirmed = site.phones.flatMap((phone) => phone.confirmed);
  const checks = [checkQueues, checkRecords, checkAuditTrail, checkHospital, checkEscalations];
  return Promise.all(checks.map((check) => check(site, confirmed)));
}
