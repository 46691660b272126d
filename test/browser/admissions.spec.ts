import { expect, test } from '../support/browser-test.ts';
import type { Phone } from '../support/phone.ts';

async function submitAdmission(phone: Phone, { name, mrn, birthDate }) {
  await phone.openTab('More');
  await phone.tap('Admit a patient');
  await phone.field('Name').fill(name);
  await phone.field('MRN').fill(mrn);
  await phone.field('Birth date').fill(birthDate);
  await phone.choose('Female');
  await phone.choose('None known');
  await phone.field('Room').fill('412');
  await phone.tap('Admit');
}

async function openPatientMenu(phone: Phone, patient, item: string) {
  await phone.openTab('Whole unit');
  await phone.openChart(patient);
  await phone.tap('More for this patient');
  await phone.tap(item);
}

test('a duplicate MRN keeps the form, and the corrected admission leads to a band that scans', async ({
  ward,
  openPhone,
}) => {
  const other = await ward.admit();
  const phone = await openPhone('charge');
  await submitAdmission(phone, { name: 'Rivera, Ana', mrn: other.mrn, birthDate: '19480307' });
  await expect(phone.text(`already admitted: ${other.name}`)).toBeInViewport();
  await expect(phone.field('MRN')).toBeFocused();
  await phone.expectAccessible();

  await phone.field('MRN').fill('A100');
  await phone.tap('Admit');
  await expect(phone.button('Use another printer')).toBeVisible();
  await phone.tap('Back');
  const admitted = await ward.db
    .selectFrom('patients')
    .selectAll()
    .where('mrn', '=', 'A100')
    .executeTakeFirstOrThrow();
  await phone.scan(admitted.wristbandCode);
  await expect(phone.text('Band scanned')).toBeVisible();
  await expect(phone.text('7 Mar 1948')).toBeVisible();
});

test('a discharged patient is readmitted by MRN with their allergies', async ({ ward, openPhone }) => {
  const allergies = [{ substance: 'Penicillin', category: 'medication', reaction: null }];
  const patient = await ward.admit({ allergyStatus: 'listed', allergies });
  const phone = await openPhone('charge');
  await openPatientMenu(phone, patient, 'Discharge');
  await phone.tap('Discharge patient');
  await expect(phone.text('Nobody is admitted to your units')).toBeVisible();

  await submitAdmission(phone, patient);
  await phone.tap('Readmit');
  await expect(phone.text('Allergies: Penicillin')).toBeVisible();
});

test("a transfer puts the patient on the other unit's list without a refresh", async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [phone, targetPhone] = [await openPhone('charge'), await openPhone('maternityNurse')];
  await targetPhone.openTab('Whole unit');
  await openPatientMenu(phone, patient, 'Transfer');
  await phone.choose('2 East Mother-Baby');
  await phone.field('Room').fill('201');
  await phone.expectAccessible();
  await phone.tap('Transfer patient');
  await expect(targetPhone.text(patient.name)).toBeVisible();
  await expect(phone.text('Nobody is admitted to your units')).toBeVisible();
});

test('a replaced band is a stop, and the new one is ready to print', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const phone = await openPhone('charge');
  await openPatientMenu(phone, patient, 'Replace wristband');
  await phone.choose('Lost');
  await phone.expectAccessible();
  await phone.tap('Retire the old band');
  await expect(phone.button('Use another printer')).toBeVisible();
  const { wristbandCode } = (await ward.as('charge').chart(patient)).patient;
  await expect(phone.page.getByLabel(`Label ${wristbandCode}`)).toBeVisible();

  await phone.tap('Back');
  await phone.scan(patient.wristbandCode);
  await expect(phone.stop()).toContainText('This band was replaced');
});

test("the discharge screen shows the patient's open alerts", async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  await ward.as('nurse').record(patient, 'vitals', { spo2: 85 });
  const phone = await openPhone('charge');
  await openPatientMenu(phone, patient, 'Discharge');
  await expect(phone.byRole('heading', 'Open alerts')).toBeVisible();
  await expect(phone.text(/High: SpO2 85% ·/)).toBeVisible();
  await phone.expectAccessible();
});

test("a charge nurse corrects a patient's name", async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const phone = await openPhone('charge');
  await openPatientMenu(phone, patient, 'Edit details');
  await phone.field('Name').fill('Núñez, Zoë');
  await phone.expectAccessible();
  await phone.tap('Save details');
  await expect(phone.text('Núñez, Zoë').first()).toBeVisible();
});
