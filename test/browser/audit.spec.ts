import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browser-test.ts';
import { giveDose } from '../support/give-dose.ts';
import { placeOrder } from '../support/place-order.ts';
import { bandOf } from '../support/samples.ts';
import { unscannedDose } from '../support/team.ts';

test('a charge nurse filters the audit trail and exports the result, with no MRN in any URL', async ({
  ward,
  openPhone,
}) => {
  const [patient, other] = [await ward.admit({ mrn: 'MRN-X1' }), await ward.admit()];
  const mismatch = { check: 'patient', cause: 'other-patient', scan: bandOf(other) } as const;
  await ward.as('nurse').record(patient, 'mismatch', mismatch);
  await ward.as('nurse').record(patient, 'chart-view', {});
  await ward.as('nurse').record(other, 'mismatch', mismatch);
  await ward.as('colleague').record(patient, 'mismatch', mismatch);
  const phone = await openPhone('charge');
  const urls: string[] = [];
  phone.page.on('request', (request) => urls.push(request.url()));

  await phone.openTab('More');
  await phone.tap('Audit trail');
  await phone.tap('Filter');
  await phone.field('Person').fill('amara');
  await phone.choose('Amara Okafor');
  await phone.field('Patient MRN').fill(patient.mrn);
  await phone.choose('Mismatch');
  await phone.choose('Today');
  await phone.expectAccessible();
  await phone.tap('Search');
  await expect(phone.byRole('article')).toHaveText([/Wrong patient stopped.*Amara Okafor.*MRN-X1/]);
  await phone.expectAccessible();

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export CSV')]);
  const [, ...lines] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines).toEqual([expect.stringContaining('"Amara Okafor","Wrong patient stopped","mismatch"')]);
  expect(urls.join()).not.toContain(patient.mrn);
});

test('the safety report compares the scan rate with the standard', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  await giveDose(ward, 'nurse', patient, await placeOrder(ward, patient));
  await ward.as('nurse').record(patient, 'dose', unscannedDose);
  const phone = await openPhone('charge');
  await phone.openTab('More');
  await expect(phone.byRole('heading')).toHaveText(['Chloe Nguyen', 'My shift', 'My unit', 'Safety']);
  await phone.expectAccessible();
  await phone.tap('Safety report');
  await expect(phone.byRole('group', 'Drug scan rate')).toContainText(
    /50%.*1 of 2.*1 week below the 95% standard/,
  );
  await phone.expectAccessible();
});
