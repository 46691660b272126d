import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from '../support/browser-test.ts';
import { ofDrug, packOf } from '../support/doses.ts';
import { expectAudited, expectDoses, scanAtBedside } from '../support/med-pass.ts';
import { placeOrder } from '../support/place-order.ts';

test('Confirm tapped twice on a link with 3 s of delay makes one record', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient);
  await expectAudited(ward, { action: 'chart-view' });
  await phone.page.route('**/api/**', (route) => delay(3000).then(() => route.continue()));

  await phone.scan(packOf(order));
  await phone.button('Confirm').dblclick();
  await expectDoses(ward, patient).toHaveLength(1);
  await expect(phone.byRole('article', /^Given/)).toHaveText([/Sent/]);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('online, the second of two nurses sees who has the dose, and then who gave it', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const pack = packOf(await placeOrder(ward, patient));
  const [amara, ben] = [await openPhone('nurse'), await openPhone('colleague')];
  await scanAtBedside(amara, patient, pack);
  await expectAudited(ward, { action: 'claim-dose' });

  await scanAtBedside(ben, patient, pack);
  await expect(ben.stop()).toContainText(/Another nurse has this dose.*Amara Okafor scanned it at 10:0/s);
  await ben.tap('Go back');

  await amara.tap('Confirm');
  await expect(ben.text('No scheduled dose is due now.')).toBeVisible();
  await ben.scan(pack);
  await expect(ben.stop()).toContainText(/Already given.*Given by Amara Okafor at 10:0/s);
  await expectDoses(ward, patient).toHaveLength(1);
});

test('leaving the pass releases its doses', async ({ ward, openPhone }) => {
  const patient = await ward.admit();
  const order = await placeOrder(ward, patient);
  const phone = await openPhone('nurse');
  const expectClaims = () => expect.poll(async () => (await ward.as('colleague').chart(patient)).doseClaims);
  await scanAtBedside(phone, patient, packOf(order));
  await expectClaims().toHaveLength(1);
  await phone.tap('Back');
  await phone.tap('Discard');
  await expectClaims().toEqual([]);
});

test('offline, a dose that two nurses gave is kept twice, flagged and alerted', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const pack = packOf(await placeOrder(ward, patient));
  const [amara, ben] = [await openPhone('nurse'), await openPhone('colleague')];
  await amara.setOffline(true);
  await scanAtBedside(amara, patient, pack);
  await expect(amara.text('Offline: not checked with other nurses')).toBeVisible();
  await amara.tap('Confirm');
  await expect(amara.byRole('article', /^Given/)).toContainText('Pending');

  await scanAtBedside(ben, patient, pack);
  await ben.tap('Confirm');
  await expectDoses(ward, patient).toHaveLength(1);

  await amara.setOffline(false);
  await expectDoses(ward, patient).toMatchObject([
    { userName: 'Amara Okafor', flags: [{ code: 'double-dose' }] },
    { userName: 'Ben Castillo', flags: [] },
  ]);
  await expect(
    amara.byRole('article', /^Given/).filter({ hasText: 'This dose was given twice.' }),
  ).toBeVisible();
  expect(await ward.db.selectFrom('alerts').select('priority').execute()).toEqual([{ priority: 'high' }]);
});

test('a restart offline keeps a given dose, and gives no other until the time is verified', async ({
  ward,
  openPhone,
}) => {
  const patient = await ward.admit();
  const [first, second] = [
    await placeOrder(ward, patient),
    await placeOrder(ward, patient, ofDrug('lisinopril 10 mg tablet', '10 mg')),
  ];
  const phone = await openPhone('nurse');
  await scanAtBedside(phone, patient);
  await expect.poll(phone.rawStorage).toContain('chart/');
  await phone.page.route('**/api/**', (route) => route.abort());
  await phone.scan(packOf(first));
  await phone.tap('Confirm');
  await expect(phone.byRole('article', /^Given/)).toContainText('Pending');

  await phone.page.reload();
  await expect(phone.text('1 dose due')).toBeVisible();
  await scanAtBedside(phone, patient, packOf(second));
  await expect(phone.text('The app has restarted')).toBeVisible();
  await expect(phone.byRole('img', 'Right time: not checked yet')).toBeVisible();
  await expect(phone.button('Confirm')).toBeDisabled();

  await phone.page.unrouteAll();
  await expectDoses(ward, patient).toHaveLength(1);
  await phone.tap('Confirm');
  await expectDoses(ward, patient).toMatchObject([{ flags: [] }, { flags: [] }]);
});
