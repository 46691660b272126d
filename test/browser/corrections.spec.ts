import { addHours } from '@bedside/clinical/time';
import { expect, test } from '../support/browser-test.ts';
import { linkHospital } from '../support/hospital.ts';
import { NOW } from '../support/samples.ts';

async function openFluids(phone, patient) {
  await phone.openChart(patient);
  await phone.openTab('Vitals/I&O');
  await phone.choose('Fluids');
}

async function saveCorrection(phone) {
  await phone.tap('Save');
  await phone.choose('Typing mistake');
  await phone.tap('Save correction');
}

async function withdraw(phone) {
  await phone.tap('Entered in error');
  await phone.choose('Wrong patient');
  await phone.tap('Mark as entered in error');
}

test('a correction made offline strikes the old version through, and totals follow it and its withdrawal', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  await ward.as('nurse').record(patient, 'intake', { route: 'oral', volumeMl: 2400 });
  const phone = await openPhone('nurse');
  const intake = phone
    .byRole('row', /This shift/)
    .getByRole('cell')
    .first();
  await openFluids(phone, patient);
  await phone.setOffline(true);

  await phone.tap(/Intake 2,400 mL/);
  await phone.tap('Correct');
  await phone.field('Volume').fill('240');
  await saveCorrection(phone);
  await expect(phone.byRole('article', 'Record')).toContainText(
    /Intake 240 mL.*Corrected: Typing mistake.*Not yet/,
  );
  await expect(phone.text('Intake 2,400 mL')).toHaveCSS('text-decoration-line', 'line-through');
  await phone.expectAccessible();
  await phone.tap('Back');
  await expect(intake).toHaveText('240');

  await phone.tap(/Intake 240 mL/);
  await withdraw(phone);
  await expect(phone.text('Entered in error: Wrong patient')).toBeVisible();
  await phone.tap('Back');
  await expect(intake).toHaveText('0');

  await phone.setOffline(false);
  await expect(phone.byRole('article', 'Intake 240 mL')).toContainText('Sent');
  expect((await ward.auditTrail()).filter(({ action }) => action === 'correction')).toHaveLength(2);
});

test('a charge nurse adds an addendum to a record from last week, and it shows wherever the record does', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit({ nurse: 'charge' });
  await ward
    .as('charge')
    .record(patient, 'output', { route: 'drain', volumeMl: 900 }, { occurredAt: addHours(NOW, -150) });
  const phone = await openPhone('charge');
  await openFluids(phone, patient);
  await expect(phone.text('Nothing here from the last 48 hours.')).toBeVisible();
  await phone.tap('Show older');
  await phone.tap(/Output 900 mL/);
  await expect(phone.text("After 24 hours only a charge nurse's addendum")).toBeVisible();
  await expect(phone.button('Correct')).toBeHidden();

  await phone.tap('Add an addendum');
  await phone.field('Addendum').fill('The drain chart says 90 mL.');
  await phone.expectAccessible();
  await phone.tap('Save addendum');
  await expect(phone.byRole('article', 'Addendum')).toContainText('Sent');
  await phone.tap('Back');
  await expect(phone.byRole('article', 'Output 900 mL')).toContainText('The drain chart says 90 mL.');
});

test('the hospital gets a corrected pulse as amended, and a withdrawn one as entered in error', async ({
  ward,
  openPhone,
}) => {
  const hospital = await linkHospital(ward);
  const { patient } = await hospital.admit();
  await ward.as('nurse').record(patient, 'vitals', { heartRate: 87 });
  const there = expect.poll(() =>
    hospital.all('Observation').map(({ status, valueQuantity }) => `${valueQuantity.value} ${status}`),
  );
  const phone = await openPhone('nurse');
  await phone.openChart(patient);
  await phone.openTab('Vitals/I&O');
  await phone.byRole('region', 'Flowsheet').getByText('87').click();
  await expect(phone.byRole('article', 'Record')).toContainText('Sent · in the hospital record');

  await phone.tap('Correct');
  await phone.field('Pulse').fill('78');
  await saveCorrection(phone);
  await there.toEqual(['78 amended']);
  await withdraw(phone);
  await there.toEqual(['78 entered-in-error']);
});
