import { addHours } from '@bedside/clinical/time';
import { declareDowntime } from '@bedside/contract/hospital-link';
import { faults, startHospital } from '../stand-ins/hospital/index.ts';
import { aMedicationRequest, aVisit } from '../stand-ins/hospital/resources.ts';
import { expect, test } from '../support/browser-test.ts';
import { packCode } from '../support/drugs.ts';
import { linkHospital } from '../support/hospital.ts';
import { scanAtBedside } from '../support/med-pass.ts';
import { aPatient, NOW } from '../support/samples.ts';

test('an administrator links the hospital, mends a wrong secret, and patients arrive', async ({
  ward,
  openPhone,
}) => {
  const hospital = await startHospital({ clock: ward.clock });
  const rosa = aPatient();
  await hospital.put(...Object.values(aVisit('medical', rosa)));
  const { interfaceUrl, tokenUrl, clientId, clientSecret, bandSystem } = hospital.linkForm;

  const phone = await openPhone('admin');
  await phone.openTab('More');
  await phone.tap('Hospital link');
  await phone.tap('Set up the link');
  await phone.choose('Client secret');
  const entries = {
    'FHIR address': interfaceUrl,
    'Token address': tokenUrl,
    'Client ID': clientId,
    Secret: 'wrong',
    Wristband: bandSystem,
  };
  for (const [label, value] of Object.entries(entries)) await phone.field(label).fill(value);
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.text("The hospital did not accept Bedside's credentials.")).toBeVisible();

  await phone.tap(/Link settings/);
  await expect(phone.field('Secret')).toHaveValue('');
  await phone.field('Secret').fill(clientSecret);
  await phone.tap('Save');
  await phone.tap('Test connection');
  await expect(phone.text('Accepts doses')).toBeVisible();
  await expect(phone.text('just now')).toBeVisible();
  await expect(phone.text(rosa.name)).toBeHidden();
  await phone.expectAccessible();
  hospital.close();
});

test('offline, a cached link status is not shown as connected', async ({ ward, openPhone }) => {
  await (await linkHospital(ward)).sync();
  const admin = await openPhone('admin');
  await admin.tap('Hospital link');
  await expect(admin.text(/^Connected$/)).toBeVisible();

  await admin.setOffline(true);
  await expect(admin.text('Offline – this screen needs Wi-Fi')).toBeVisible();
  await expect(admin.text('The link cannot be checked now')).toBeVisible();
  await expect(admin.text(/^Connected$/)).toBeHidden();
});

test('the Admin tab reports an outage without a refresh', async ({ ward, openPhone }) => {
  const hospital = await linkHospital(ward);
  await hospital.admit();
  const admin = await openPhone('admin');
  hospital.fail(/./, faults.dropRequest);
  await hospital.sync();
  await expect(admin.text('Hospital link: Down since')).toBeVisible();
});

test('where the hospital cannot list a ward, a nurse adds a patient by scanning the band', async ({
  ward,
  openPhone,
}) => {
  const hospital = await linkHospital(ward, { behaviour: 'epic-like' });
  const rosa = aPatient();
  await hospital.put(...Object.values(aVisit('medical', rosa)));

  const phone = await openPhone('nurse', { camera: true });
  await phone.tap('Add a patient');
  await phone.scan('NOBODY-1');
  await expect(phone.text('The hospital has no current patient with this wristband.')).toBeVisible();
  await phone.expectAccessible();
  await phone.scan(rosa.wristbandCode);
  await expect(phone.text(rosa.name)).toBeVisible();
  await expect(phone.text(rosa.mrn)).toBeVisible();
});

test('a charge nurse declares downtime while the link is down, and ends it afterwards', async ({
  ward,
  openPhone,
}) => {
  const hospital = await linkHospital(ward);
  await hospital.admit();
  const mend = hospital.fail(/./, faults.dropRequest);
  await hospital.sync();
  ward.clock.advanceMinutes(2);

  const [charge, nurse] = [await openPhone('charge'), await openPhone('nurse')];
  await expect(nurse.text('Hospital link down since')).toBeVisible();
  await charge.tap('Declare downtime');
  await charge.choose('Unplanned outage');
  await charge.expectAccessible();
  await charge.tap('Declare downtime');
  await expect(nurse.text('Downtime since')).toBeVisible();
  await nurse.expectAccessible();

  await charge.byRole('tab', /^Unit/).click();
  mend();
  await hospital.sync();
  await expect(charge.text('The hospital link is back')).toBeVisible();
  await charge.tap('End downtime');
  await expect(nurse.text(/downtime/i)).toBeHidden();
});

test('downtime unblocks a dose on old orders, which reaches the hospital when it is back', async ({
  ward,
  openPhone,
}) => {
  const hospital = await linkHospital(ward);
  const visit = await hospital.admit({ admittedAt: addHours(NOW, -3) });
  await hospital.put(aMedicationRequest(visit));
  await hospital.sync();
  const removeFault = hospital.fail(/./, faults.status(503));
  ward.clock.advanceMinutes(20);
  await hospital.sync();

  const phone = await openPhone('nurse');
  await scanAtBedside(phone, visit.patient);
  await phone.tap('Start med pass');
  await expect(phone.text('Hospital link is behind')).toBeVisible();

  await ward.as('charge').call(declareDowntime, { unitId: visit.patient.unitId, reason: 'Unplanned outage' });
  await expect(phone.text(/Downtime: orders are from .* \(2\d min ago\)/)).toBeVisible();
  await phone.scan(packCode('12345-6789-0'));
  await phone.tap('Confirm');
  await expect(phone.byRole('article', /Given: metoprolol/)).toContainText('error 503');

  removeFault();
  await expect(phone.byRole('article', /Given: metoprolol/)).toContainText('Sent · in the hospital record');
  expect(hospital.all('MedicationAdministration')).toHaveLength(1);
});
