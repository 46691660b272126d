import { randomUUID } from 'node:crypto';
import { getPatientVersion } from '@bedside/clinical/admissions';
import { checkBand } from '@bedside/clinical/identification';
import { isOwnCode } from '@bedside/clinical/labels';
import {
  admitPatient,
  dischargePatient,
  editPatient,
  replaceBand,
  transferPatient,
} from '@bedside/contract/admissions';
import { getWorkingSet } from '@bedside/contract/patients';
import { describe, expect } from 'vitest';
import { test } from '../../../../../test/support/server-test.ts';
import type { Ward } from '../../../../../test/support/ward.ts';
import { loadPatient } from '../patients/queries.ts';

const details = {
  mrn: 'A100',
  name: 'Rivera, Ana',
  birthDate: '1948-03-07',
  sex: 'female',
  allergyStatus: 'none-known',
  allergies: [],
};
const penicillin = { substance: 'Penicillin', category: 'medication', reaction: 'Hives' };

const getVersioned = (patient) => ({ patientId: patient.id, version: getPatientVersion(patient) });
const reloadPatient = (ward: Ward, { id }) => ward.run((ctx) => loadPatient(ctx, id));

function requestAdmission(ward: Ward, changedDetails = {}, input = {}) {
  return ward.as('charge').call(admitPatient, {
    unitId: ward.facility.unitIds.medical,
    room: '412',
    bandCode: '',
    confirmedPatientId: null,
    details: { ...details, ...changedDetails },
    ...input,
  });
}

async function admitAndLoad(ward: Ward, changedDetails = {}, input = {}) {
  return reloadPatient(ward, (await requestAdmission(ward, changedDetails, input)).patient);
}

async function admitAndDischarge(ward: Ward, changedDetails = {}) {
  const patient = await admitAndLoad(ward, changedDetails);
  await ward.as('charge').call(dischargePatient, getVersioned(patient));
  return patient;
}

const linkHospital = (ward: Ward) =>
  ward.db.updateTable('facilities').set({ interfaceUrl: ward.url }).execute();
const declareDowntime = (ward: Ward) =>
  ward.db.updateTable('units').set({ downtimeSince: ward.clock.now() }).execute();

describe('admission', () => {
  test('puts the patient on the census with a generated band code', async ({ ward }) => {
    await requestAdmission(ward);
    const { census } = await ward.as('nurse').call(getWorkingSet, {});
    expect(census).toMatchObject([{ ...details, room: '412', isInfant: false }]);
    expect(isOwnCode('band', census[0].wristbandCode)).toBe(true);
  });

  test('marks a patient born today as an infant', async ({ ward }) => {
    expect(await admitAndLoad(ward, { birthDate: ward.clock.now().slice(0, 10) })).toMatchObject({
      isInfant: true,
    });
  });

  test.for([
    [{ birthDate: '2399-01-01' }, 'The birth date is in the future.'],
    [{ allergyStatus: 'listed' }, 'details.allergyStatus: Add at least one allergy'],
    [{ allergies: [penicillin] }, 'details.allergyStatus: Remove the listed allergies first'],
  ])('rejects %j', async ([changedDetails, message], { ward }) => {
    await expect(requestAdmission(ward, changedDetails)).rejects.toMatchObject({ status: 400, message });
  });

  test('accepts one of two simultaneous requests for an MRN, ignoring case', async ({ ward }) => {
    const results = await Promise.allSettled([
      requestAdmission(ward),
      requestAdmission(ward, { mrn: 'a100' }),
    ]);
    expect(results.flatMap((result) => result.reason?.message ?? [])).toEqual([
      'A patient with this MRN is already admitted: Rivera, Ana, room 412.',
    ]);
  });

  test("does not name another unit's patient who has the MRN", async ({ ward }) => {
    await ward.admit({ unit: 'maternity', mrn: details.mrn });
    await expect(requestAdmission(ward)).rejects.toThrow(
      'A patient with this MRN is already admitted on another unit.',
    );
  });

  test("rejects another patient's current or retired band code", async ({ ward }) => {
    const other = await ward.admit();
    await ward.as('charge').call(replaceBand, { ...getVersioned(other), reason: 'Lost' });
    for (const { wristbandCode: bandCode } of [other, await reloadPatient(ward, other)]) {
      await expect(requestAdmission(ward, {}, { bandCode })).rejects.toThrow(
        "That wristband code is another patient's",
      );
    }
  });

  test('with a hospital link needs downtime', async ({ ward }) => {
    await linkHospital(ward);
    await expect(requestAdmission(ward)).rejects.toThrow('Admit by hand only in downtime');
    await declareDowntime(ward);
    expect(await requestAdmission(ward)).toMatchObject({ status: 'admitted' });
  });
});

describe('readmission', () => {
  test('changes nothing until it is confirmed', async ({ ward }) => {
    const patient = await admitAndDischarge(ward);
    expect(await requestAdmission(ward, { name: 'Other, Name' })).toEqual({
      status: 'confirm-readmission',
      patient: { id: patient.id, name: details.name },
    });
    expect(await reloadPatient(ward, patient)).toMatchObject({ name: details.name, stayId: patient.stayId });
  });

  test('opens a new stay with a new band and the earlier allergies', async ({ ward }) => {
    const previous = await admitAndDischarge(ward, { allergyStatus: 'listed', allergies: [penicillin] });
    const patient = await admitAndLoad(ward, {}, { confirmedPatientId: previous.id });
    expect(patient).toMatchObject({
      id: previous.id,
      dischargedAt: null,
      allergyStatus: 'listed',
      allergies: [penicillin],
    });
    expect(patient.stayId).not.toBe(previous.stayId);
    expect(patient.wristbandCode).not.toBe(previous.wristbandCode);
  });

  test('is refused when the birth date differs', async ({ ward }) => {
    const { id } = await admitAndDischarge(ward);
    await expect(
      requestAdmission(ward, { birthDate: '1950-01-01' }, { confirmedPatientId: id }),
    ).rejects.toThrow('an earlier patient with another birth date');
  });
});

describe('changes', () => {
  test('an edit keeps the previous details in the audit trail', async ({ ward }) => {
    const patient = await admitAndLoad(ward);
    await ward
      .as('charge')
      .call(editPatient, { ...getVersioned(patient), details: { ...details, name: 'Rivera, Anna' } });
    expect(await reloadPatient(ward, patient)).toMatchObject({ name: 'Rivera, Anna' });
    expect((await ward.auditTrail()).at(-1)).toMatchObject({
      action: 'edit-patient',
      detail: { previous: details },
    });
  });

  test("an edit cannot take another patient's MRN", async ({ ward }) => {
    await requestAdmission(ward);
    const edit = ward.as('charge').call(editPatient, { ...getVersioned(await ward.admit()), details });
    await expect(edit).rejects.toMatchObject({
      message: 'Another patient has this MRN.',
      field: 'details.mrn',
    });
  });

  test('a transfer moves access to the target unit', async ({ ward }) => {
    const patient = await admitAndLoad(ward);
    const targetUnitId = ward.facility.unitIds.maternity;
    await ward.as('charge').call(transferPatient, { ...getVersioned(patient), targetUnitId, room: '201' });
    expect((await ward.as('maternityNurse').chart(patient)).patient.room).toBe('201');
    await expect(ward.as('nurse').chart(patient)).rejects.toMatchObject({ status: 403 });
  });

  test('a transfer needs a unit of this facility', async ({ ward }) => {
    const input = { ...getVersioned(await ward.admit()), targetUnitId: randomUUID(), room: '1' };
    await expect(ward.as('charge').call(transferPatient, input)).rejects.toMatchObject({ status: 404 });
  });

  test('a replaced band no longer identifies the patient', async ({ ward }) => {
    const patient = await ward.admit();
    await ward.as('charge').call(replaceBand, { ...getVersioned(patient), reason: 'Lost' });
    expect(checkBand(patient.wristbandCode, await reloadPatient(ward, patient), ward.clock.now())).toBe(
      'retired',
    );
  });

  test('a stale version is a conflict', async ({ ward }) => {
    const patient = await ward.admit();
    const { call } = ward.as('charge');
    await call(transferPatient, { ...getVersioned(patient), targetUnitId: patient.unitId, room: '499' });
    await expect(call(dischargePatient, getVersioned(patient))).rejects.toMatchObject({ status: 409 });
  });

  test("the hospital's patient is discharged by hand only in downtime", async ({ ward }) => {
    const patient = await ward.admit({ externalId: 'p1' });
    const { call } = ward.as('charge');
    await expect(call(dischargePatient, getVersioned(patient))).rejects.toThrow(
      "Change this in the hospital's record.",
    );
    await declareDowntime(ward);
    await call(dischargePatient, getVersioned(patient));
    expect((await ward.auditTrail()).at(-1)).toMatchObject({
      action: 'discharge-patient',
      patientId: patient.id,
    });
  });
});
