import { expect, test } from '../support/browser-test.ts';
import { ofDrug } from '../support/doses.ts';
import { giveDose } from '../support/give-dose.ts';
import { expectAudited } from '../support/med-pass.ts';
import { placeOrder } from '../support/place-order.ts';
import { capturePrintedHtml } from '../support/printing.ts';

async function openPrintScreen(phone) {
  await phone.openTab('More');
  await phone.tap('Print medication record');
}

test("offline, a charge nurse prints the unit's medication record from the cache", async ({
  ward,
  openPhone,
  page: printout,
}) => {
  const patient = await ward.admit({
    name: 'Núñez, <b>Zoë',
    allergies: [{ substance: 'PCN', category: 'medication', reaction: null }],
  });
  await giveDose(ward, 'nurse', patient, await placeOrder(ward, patient));
  await placeOrder(ward, patient, ofDrug('amoxicillin 500 mg capsule', '500 mg'));
  await placeOrder(ward, patient, ofDrug('lisinopril 10 mg tablet', '10 mg', { status: 'on-hold' }));
  const phone = await openPhone('charge');
  await expect.poll(phone.rawStorage).toContain(`chart/${patient.id}`);
  await phone.setOffline(true);
  await phone.leaveIdle(7);

  await openPrintScreen(phone);
  await expect(phone.byRole('article', patient.name)).toContainText(/Read \d+ min ago/);
  await phone.expectAccessible();
  await printout.setContent(await capturePrintedHtml(phone, 'Print'));

  const findRow = (name) =>
    printout.getByRole('row').filter({ has: printout.getByRole('heading', { name }) });
  await expect(findRow(patient.name)).toContainText(/Allergies: PCN.*read .* 10:0\d \(\d+ min ago\)/s);
  await expect(findRow('metoprolol')).toContainText(/Given: .*25 mg.*Amara Okafor.*☐ .* 10:00 · 25 mg/);
  await expect(findRow('amoxicillin')).toContainText(/DO NOT GIVE\W+Allergy/);
  await expect(findRow('lisinopril')).toContainText(/DO NOT GIVE\W+Order on hold/);

  await phone.setOffline(false);
  await expectAudited(ward, { action: 'chart-print', patientId: patient.id });
});

test('the printout names a patient whose chart is not on the phone', async ({
  ward,
  openPhone,
  page: printout,
}) => {
  const cachedPatient = await ward.admit();
  const phone = await openPhone('charge');
  await expect.poll(phone.rawStorage).toContain(`chart/${cachedPatient.id}`);
  await phone.page.route(/\/charts?$/, (route) => route.abort());
  const missingPatient = await ward.admit();

  await openPrintScreen(phone);
  await expect(phone.byRole('article', missingPatient.name)).toContainText('Not on this phone');
  await printout.setContent(await capturePrintedHtml(phone, 'Print'));

  const headings = printout.getByRole('complementary').getByRole('heading');
  await expect(headings).toContainText(['1 patient is missing', missingPatient.name]);
});
