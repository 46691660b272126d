import { getFormulary } from '@bedside/contract/formulary';
import { expect, test } from '../support/browser-test.ts';
import { ofDrug, packOf } from '../support/doses.ts';
import { packCode } from '../support/drugs.ts';
import { stock } from '../support/give-dose.ts';
import { expectDoses, scanAtBedside } from '../support/med-pass.ts';
import type { Phone } from '../support/phone.ts';
import { placeOrder } from '../support/place-order.ts';

const STOCK = `Pharmacy stock

Name;NDC
Metoprolol tartrate 25 mg tablet;99999-0001-1
Hydromorphone 2 mg/mL 1 mL vial;99999-0002-1
`;

async function openFormulary(phone: Phone) {
  await phone.openTab('More');
  await phone.tap('Formulary');
}

async function chooseFile(phone: Phone, csv: string) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap(/^Choose/);
  await (await choosing).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
}

test("an administrator imports the pharmacy's file, then edits and removes a product", async ({
  ward,
  openPhone,
}) => {
  const phone = await openPhone('admin');
  await openFormulary(phone);
  await phone.tap('Import');
  await chooseFile(phone, `${STOCK}Warfarin 5 mg tablet;3.12E+11`);
  await expect(phone.text(/A spreadsheet has rounded this code/)).toBeVisible();
  await expect(phone.button('Import')).toHaveCount(0);
  await phone.expectAccessible();
  await chooseFile(phone, STOCK);
  await phone.tap('Import');
  await expect(phone.button(/HYDROmorphone/)).toContainText('High alert');
  await phone.expectAccessible();

  await phone.scan(packCode('99999-0001-1'));
  await expect(phone.button(/HYDROmorphone/)).toHaveCount(0);
  await phone.tap(/Metoprolol/);
  await phone.choose('Yes');
  await phone.scan(packCode('99999-0003-1'));
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.button(/Metoprolol/)).toContainText(/2 barcodes.*High alert/);

  await phone.tap(/Metoprolol/);
  await expect(phone.text('NDC 9999900031')).toBeVisible();
  await phone.tap('Remove from formulary');
  await phone.tap('Remove');
  await expect(phone.text('No product matches')).toBeVisible();
  expect((await ward.as('nurse').call(getFormulary, {})).products).toHaveLength(1);
});

/** Resolves once the phone has fetched a formulary that holds the text. */
const formularyWith = (phone: Phone, text: string) =>
  phone.page.waitForResponse(
    async (reply) => reply.url().includes('/api/formulary?') && (await reply.text()).includes(text),
  );

test('an unknown pack is stopped, approved by the charge nurse, and then given', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  await placeOrder(ward, patient, ofDrug('Amlodipine 5 mg tablet', '5 mg'));
  await stock(ward, 'Amlodipine besylate 5 mg tablet');
  const pack = packCode('99999-0777-1');
  const [nurse, charge] = [await openPhone('nurse'), await openPhone('charge')];
  await scanAtBedside(nurse, patient, pack);
  await expect(nurse.stop()).toContainText('Drug not recognised');
  await nurse.tap('Go back');

  await openFormulary(charge);
  await charge.openTab('Barcodes · 1');
  await charge.tap(/NDC 9999907771/);
  await charge.field('Search products').fill('norvasc');
  await charge.expectAccessible();
  await charge.tap(/^amLODIPine besylate/);
  await charge.expectAccessible();
  await Promise.all([formularyWith(nurse, '9999907771'), charge.tap('Approve')]);
  await expect(charge.text('No barcodes to review')).toBeVisible();

  await nurse.scan(pack);
  await nurse.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([{ flags: [] }]);
});

test('a misspelt allergy is explained once, and then stops the drug', async ({ ward, openPhone }) => {
  const patient = await ward.admit({
    allergies: [{ substance: 'Penicilin', category: 'medication', reaction: null }],
  });
  const pack = packOf(await placeOrder(ward, patient, ofDrug('Amoxicillin 500 mg capsule', '500 mg')));
  const phone = await openPhone('charge');
  await openFormulary(phone);
  await phone.openTab('Names · 1');
  await phone.tap(/^penicilin/);
  await phone.choose('penicillin');
  await phone.expectAccessible();
  await phone.tap('Save');
  await expect(phone.text('Means penicillin')).toBeVisible();
  await phone.tap('Back');

  await scanAtBedside(phone, patient, pack);
  await expect(phone.stop()).toContainText('Allergy: do not give');
});
