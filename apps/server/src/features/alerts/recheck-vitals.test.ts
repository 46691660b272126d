import { getPatientVersion } from '@bedside/clinical/admissions';
import { editPatient } from '@bedside/contract/admissions';
import { getAlerts } from '@bedside/contract/alerts';
import { expect } from 'vitest';
import { linkHospital } from '../../../../../test/support/hospital.ts';
import { test } from '../../../../../test/support/server-test.ts';

const NEWBORN_BIRTH_DATE = '2027-02-01';

async function listPulseAlerts(ward) {
  const { alerts } = await ward.as('nurse').call(getAlerts, {});
  return alerts.filter(({ type }) => type === 'pulse');
}

test("a birth date corrected by hand applies the new age's limits to the latest vitals", async ({ ward }) => {
  const patient = await ward.admit();
  await ward.as('nurse').record(patient, 'vitals', { heartRate: 70 });
  await ward.as('charge').call(editPatient, {
    patientId: patient.id,
    version: getPatientVersion(patient),
    details: { ...patient, birthDate: NEWBORN_BIRTH_DATE },
  });

  expect(await listPulseAlerts(ward)).toMatchObject([{ priority: 'critical' }]);
});

test("a birth date corrected at the hospital applies the new age's limits to the latest vitals", async ({
  ward,
}) => {
  const hospital = await linkHospital(ward);
  const { patient, person } = await hospital.admit();
  await ward.as('nurse').record(patient, 'vitals', { heartRate: 70 });
  await hospital.put({ ...person, birthDate: NEWBORN_BIRTH_DATE });
  await hospital.sync();

  expect(await listPulseAlerts(ward)).toMatchObject([{ priority: 'critical' }]);
});
